// Calendar dates ("2027-05-14") and wall times ("14:30"), which belong to no zone.
import moment from "moment";
import { range } from "./lists.js";
import { twoDigits } from "./text.js";

const DAY_MS = 86_400_000;

/** The date that a UTC clock shows at `ms`. Screens ask for hundreds, and moment's parsing and formatting are slow. */
export function utcDate(ms) {
    if (Number.isNaN(ms)) return "Invalid date";
    const day = new Date(ms);
    return dateOf(String(day.getUTCFullYear()).padStart(4, "0"), day.getUTCMonth() + 1, day.getUTCDate());
}

/** The date's midnight on a UTC clock, or NaN. Some engines would read 30 February as a day of March. */
export function utcMidnight(date) {
    const ms = /^\d{4}-\d\d-\d\d$/.test(date) ? Date.parse(date) : NaN;
    return utcDate(ms) === date ? ms : NaN;
}

export const isDate = (date) => !Number.isNaN(utcMidnight(date));

export const isTime = (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);

export const dateOf = (year, month, dayOfMonth) => `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

export function partsOf(date) {
    const [year, month, dayOfMonth] = date.split("-").map(Number);
    return { year, month, day: dayOfMonth };
}

export const addDays = (date, days) => utcDate(utcMidnight(date) + days * DAY_MS);

export const daysBetween = (first, last) => (utcMidnight(last) - utcMidnight(first)) / DAY_MS;

export const addMonths = (date, months) => utcDate(+moment.utc(utcMidnight(date)).add(months, "months"));

export const daysFrom = (date, count) => range(count).map((offset) => addDays(date, offset));

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(utcMidnight(date)).getUTCDay();

/** Monday to Sunday. */
export const weekOf = (date) => daysFrom(addDays(date, -((weekdayOf(date) + 6) % 7)), 7);

export const firstOf = (date, unit) => utcDate(+moment.utc(utcMidnight(date)).startOf(unit));

export const isLeapYear = (year) => moment.utc([year]).isLeapYear();
