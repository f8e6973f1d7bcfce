import { addDays, dateOf, daysFrom, isDate, isLeapYear, partsOf } from "./calendar.js";
import { dayAndMonth, MONTHS } from "./dateWords.js";
import { fold } from "./text.js";

const A_LEAP_YEAR = 2000;

export const NO_BIRTHDAY = { birthDay: null, birthMonth: null, birthYear: null };

/** The client's birthday fields, or null when there is no such date. The year may be missing. */
export function birthdayFields({ day, month, year = null }, today) {
    const date = dateOf(year ?? A_LEAP_YEAR, month, day);
    const isPossible = isDate(date) && date >= "1900" && date <= today;
    return isPossible ? { birthDay: day, birthMonth: month, birthYear: year } : null;
}

function fullYear(digits, today) {
    if (digits.length === 4) return Number(digits);
    const year = 2000 + Number(digits);
    return year > partsOf(today).year ? year - 100 : year;
}

/** Reads "14/05", "14/5/90", "14051990", "1990-05-14" or "14 de maio"; null when it is no date. */
export function parseBirthday(typed, today) {
    const text = fold(typed)
        .replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3/$2/$1")
        .replace(/ de /g, " ")
        .replace(/[a-z]{3,}/, (word) => ` ${MONTHS.findIndex((month) => fold(month).startsWith(word)) + 1} `)
        .trim();
    const [, day, month, year] =
        text.match(/^(\d\d?)[ /.-]+(\d\d?)(?:[ /.-]+(\d\d|\d{4}))?[/.]?$/) ??
        text.match(/^(\d\d)(\d\d)(\d\d|\d{4})?$/) ??
        [];
    if (!day) return null;
    return birthdayFields(
        { day: Number(day), month: Number(month), year: year && fullYear(year, today) },
        today,
    );
}

export function formatBirthday({ birthDay, birthMonth, birthYear }) {
    if (!birthDay || !birthMonth) return "";
    return dayAndMonth({ day: birthDay, month: birthMonth }) + (birthYear ? `/${birthYear}` : "");
}

/** The day on which a birthday is kept in `year`: 29 February falls on the 28th in other years. */
export function birthdayIn(year, { birthDay, birthMonth }) {
    const isMissingDay = birthMonth === 2 && birthDay === 29 && !isLeapYear(year);
    return dateOf(year, birthMonth, isMissingDay ? 28 : birthDay);
}

/** The birthdays that she can still greet today: a missed one waits three days, past a Sunday and a Monday off. */
export const wishDates = (today) => daysFrom(addDays(today, -3), 4);

/** The `[month, day]` pairs of the birthdays that are kept on `date`. */
export function birthdaysKeptOn(date) {
    const { year, month, day } = partsOf(date);
    const leapDay = { birthMonth: 2, birthDay: 29 };
    return day === 28 && birthdayIn(year, leapDay) === date
        ? [
              [month, day],
              [2, 29],
          ]
        : [[month, day]];
}
