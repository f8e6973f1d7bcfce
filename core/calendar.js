// Calendar dates ("2027-05-14") and wall times ("14:30"), which belong to no zone.
import moment from "moment";
import { range } from "./lists.js";
import { twoDigits } from "./text.js";

const DATE = "YYYY-MM-DD";
const day = (date) => moment.utc(date, DATE, true);

export const isDate = (date) => day(date).isValid();

export const isTime = (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time);

export const dateOf = (year, month, dayOfMonth) => `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

export function partsOf(date) {
    const [year, month, dayOfMonth] = date.split("-").map(Number);
    return { year, month, day: dayOfMonth };
}

export const addDays = (date, days) => day(date).add(days, "days").format(DATE);

export const addMonths = (date, months) => day(date).add(months, "months").format(DATE);

export const daysFrom = (date, count) => range(count).map((offset) => addDays(date, offset));

/** 0 is Sunday. */
export const weekdayOf = (date) => day(date).day();

/** Monday to Sunday. */
export const weekOf = (date) => daysFrom(day(date).startOf("isoWeek").format(DATE), 7);

export const firstOf = (date, unit) => day(date).startOf(unit).format(DATE);

export const isLeapYear = (year) => moment.utc([year]).isLeapYear();
