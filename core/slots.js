import { daysFrom, weekdayOf } from "./calendar.js";
import { dateIn, HOUR, instantAt, MINUTE, toIso, toMs } from "./time.js";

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

/**
 * The starts on `date` at which `durationMin` fits inside a working period and meets nothing `busy`.
 * Each period counts its steps from its own start.
 */
export function freeSlots({ business, hours, busy, date, durationMin, notBefore = -Infinity }) {
    const at = (time) => toMs(instantAt(business.timezone, date, time));
    const taken = busy.map(({ start, end }) => ({ start: toMs(start), end: toMs(end) }));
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

/** Today and each of the days ahead that the booking link offers. */
const bookableDates = (business, now) => daysFrom(dateIn(business.timezone, now), business.maxDaysAhead + 1);

/** What the booking link offers for one service: `[{ date, slots }]`, for every day ahead or for `onlyDate`. */
export function bookableDays({ business, hours, busy, durationMin, now, onlyDate }) {
    const offered = bookableDates(business, now);
    const notBefore = now + business.minNoticeHours * HOUR;
    return (onlyDate ? [onlyDate] : offered).map((date) => ({
        date,
        slots: offered.includes(date)
            ? freeSlots({ business, hours, busy, date, durationMin, notBefore })
            : [],
    }));
}

/** Her own free times on `dates`, as `[{ date, slots }]`: the link's notice, horizon and switch don't apply. */
export const freeDays = ({ dates, now, ...salon }) =>
    dates.map((date) => ({ date, slots: freeSlots({ ...salon, date, notBefore: now }) }));
