import { addDays, daysFrom, weekdayOf } from "./calendar.js";
import { dateIn, HOUR, MINUTE, msAt, toIso, toMs } from "./time.js";

/** Back-to-back is no overlap. Works on ISO strings and on milliseconds. */
export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Midnight is stored as "00:00", which every release reads. As the end of a day it comes after every other time. */
export const asClosingTime = (time) => (time === "00:00" ? "24:00" : time);

/** The stretches of wall time in which she works on a weekday: none, one, or two around a break. */
export function workingPeriods(hours, weekday) {
    return hours
        .filter((day) => day.weekday === weekday && !day.closed)
        .flatMap(({ start, end, breakStart, breakEnd }) =>
            breakStart && breakEnd
                ? [
                      { start, end: breakStart },
                      { start: breakEnd, end: asClosingTime(end) },
                  ]
                : [{ start, end: asClosingTime(end) }],
        );
}

const inMilliseconds = (busy) => busy.map(({ start, end }) => ({ start: toMs(start), end: toMs(end) }));

function startsOn(date, taken, { business, hours, durationMin, notBefore = -Infinity }) {
    const at = (time) => msAt(business.timezone, date, time);
    const length = durationMin * MINUTE;
    const starts = new Set();
    for (const period of workingPeriods(hours, weekdayOf(date))) {
        const open = { start: at(period.start), end: at(period.end) };
        const inTheWay = taken.filter((span) => overlaps(span, open));
        for (let start = open.start; start + length <= open.end; start += business.slotStepMin * MINUTE) {
            const slot = { start, end: start + length };
            if (start >= notBefore && !inTheWay.some((span) => overlaps(span, slot))) starts.add(start);
        }
    }
    return [...starts].sort((a, b) => a - b).map(toIso);
}

/**
 * The starts on `date` at which `durationMin` fits inside a working period and meets nothing `busy`.
 * Each period counts its steps from its own start.
 */
export const freeSlots = ({ date, busy, ...rules }) => startsOn(date, inMilliseconds(busy), rules);

function slotsByDay(dates, { busy, ...rules }) {
    const taken = inMilliseconds(busy);
    return dates.map((date) => ({ date, slots: startsOn(date, taken, rules) }));
}

/** What the booking link offers for one service: `[{ date, slots }]`, for today and every day ahead or for `onlyDate`. */
export function bookableDays({ now, onlyDate, ...salon }) {
    const { timezone, maxDaysAhead, minNoticeHours } = salon.business;
    const today = dateIn(timezone, now);
    if (onlyDate && (onlyDate < today || onlyDate > addDays(today, maxDaysAhead)))
        return [{ date: onlyDate, slots: [] }];
    const dates = onlyDate ? [onlyDate] : daysFrom(today, maxDaysAhead + 1);
    return slotsByDay(dates, { ...salon, notBefore: now + minNoticeHours * HOUR });
}

/** Her own free times on `dates`, as `[{ date, slots }]`: the link's notice, horizon and switch don't apply. */
export const freeDays = ({ dates, now, ...salon }) => slotsByDay(dates, { ...salon, notBefore: now });

/** Those of her free times that a client who is offered one now could still reach. */
export const offerableDays = ({ now, ...salon }) => freeDays({ ...salon, now: now + 30 * MINUTE });

/** The minutes that a free time must have while no service is chosen. */
export function shortestVisit({ business, services }) {
    const lengths = services.filter(({ active }) => active).map(({ durationMin }) => durationMin);
    return lengths.length > 0 ? Math.min(...lengths) : business.slotStepMin;
}
