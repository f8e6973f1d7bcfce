// A regular's fixed time is ordinary visits that share a `seriesId`. Each keeps its place in the series as
// `seriesStart`, so one that was moved singly is known by its `start` being another.
import { addDays, addMonths, daysBetween } from "./calendar.js";
import { range } from "./lists.js";
import { dateIn, DAY, instantAt, timeIn, toIso } from "./time.js";

export const REPEATS = [
    [1, "Toda semana"],
    [2, "A cada 2 semanas"],
    [3, "A cada 3"],
    [4, "A cada 4"],
];

const MONTHS_BOOKED = 6;
const DAYS_TO_RENEW = 15;

/** The starts that follow `start` for six months, at the same hour in the salon. */
export function startsAfter(start, everyWeeks, zone) {
    const [first, time] = [dateIn(zone, start), timeIn(zone, start)];
    const count = Math.floor(daysBetween(first, addMonths(first, MONTHS_BOOKED)) / (7 * everyWeeks));
    return range(count).map((index) => instantAt(zone, addDays(first, 7 * everyWeeks * (index + 1)), time));
}

/** Where a place in a series goes when its place `from` moves `to` another day and hour. */
export const shiftedStart = (start, { from, to }, zone) =>
    instantAt(
        zone,
        addDays(dateIn(zone, start), daysBetween(dateIn(zone, from), dateIn(zone, to))),
        timeIn(zone, to),
    );

/** "Este e os próximos" leaves alone a visit that is finished, cancelled or was moved singly. */
export const followsSeries = ({ status, start, seriesStart }) =>
    status === "scheduled" && start === seriesStart;

/** A series that ends before this is offered for renewal, while her link can't yet reach the weeks after it. */
export const renewalHorizon = ({ maxDaysAhead }, now) => toIso(now + (maxDaysAhead + DAYS_TO_RENEW) * DAY);
