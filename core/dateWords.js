import { addDays, daysBetween, partsOf, weekdayOf } from "./calendar.js";
import { groupBy, range } from "./lists.js";
import { joinAll, joinList, twoDigits } from "./text.js";
import { dateIn, timeIn } from "./time.js";

export const WEEKDAYS = ["domingo", "segunda", "terça", "quarta", "quinta", "sexta", "sábado"];
export const MONTHS =
    "janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro".split(" ");

export const dayAndMonth = ({ day, month }) => `${twoDigits(day)}/${twoDigits(month)}`;

/** "terça, 14/05" */
export const dateWords = (date) => `${WEEKDAYS[weekdayOf(date)]}, ${dayAndMonth(partsOf(date))}`;

/** "terça, 14/05/2027" */
export const fullDateWords = (date) => `${dateWords(date)}/${partsOf(date).year}`;

/** "hoje", "amanhã", "ontem", or the date, with its year when that isn't this one. */
export function nearDateWords(date, today) {
    const near = { [today]: "hoje", [addDays(today, 1)]: "amanhã", [addDays(today, -1)]: "ontem" };
    return near[date] ?? (partsOf(date).year === partsOf(today).year ? dateWords(date) : fullDateWords(date));
}

/** "maio de 2027" */
export const monthWords = (date) => `${MONTHS[partsOf(date).month - 1]} de ${partsOf(date).year}`;

/** "14h", "9h30" */
const timeWords = (time) => time.replace(/^0?(\d+):(?:00|(\d\d))$/, "$1h$2");

export const hourWords = (zone, instant) => timeWords(timeIn(zone, instant));

/** Fewer dates than this are easier to read as a list. */
const LEAST_FOR_RHYTHM = 6;

/** For visits at one hour, whole weeks apart: `{ everyWeeks, first, skipped }`, the last two as dates. Otherwise null. */
function rhythmOf(zone, visits) {
    if (visits.length < LEAST_FOR_RHYTHM) return null;
    const dates = visits.map(({ start }) => dateIn(zone, start));
    const gaps = dates.slice(1).map((date, index) => daysBetween(dates[index], date));
    const step = Math.min(...gaps);
    const hasOneHour = new Set(visits.map(({ start }) => timeIn(zone, start))).size === 1;
    if (!hasOneHour || step % 7 !== 0 || gaps.some((gap) => gap % step !== 0)) return null;
    const all = range(daysBetween(dates[0], dates.at(-1)) / step).map((index) =>
        addDays(dates[0], index * step),
    );
    return { everyWeeks: step / 7, first: dates[0], skipped: all.filter((date) => !dates.includes(date)) };
}

/**
 * How a fixed time reads, or null: its `days` ("toda quinta") and its `hours` ("14h, a partir de 14/01, menos 11/02").
 * Visits that she has been to are always listed.
 */
function rhythmWords(zone, visits) {
    const rhythm = visits[0]?.status !== "completed" && rhythmOf(zone, visits);
    if (!rhythm) return null;
    const { everyWeeks, first, skipped } = rhythm;
    const weekday = WEEKDAYS[weekdayOf(first)];
    return {
        days:
            everyWeeks === 1
                ? `${weekday.endsWith("o") ? "todo" : "toda"} ${weekday}`
                : `${weekday}, a cada ${everyWeeks} semanas`,
        hours: `${hourWords(zone, visits[0].start)}, a partir de ${shortDatesWords([first])}${skipped.length > 0 ? `, menos ${shortDatesWords(skipped)}` : ""}`,
    };
}

/** "9h e 15h" for the starts of one day. Where days have different hours, "9h (14/05) e 15h (21/05)". */
export function hoursWords(zone, visits) {
    const fixed = rhythmWords(zone, visits);
    if (fixed) return fixed.hours;
    const days = [...groupBy(visits, ({ start }) => dateIn(zone, start))].map(([date, ofDay]) => ({
        date,
        hours: joinList(ofDay.map(({ start }) => hourWords(zone, start))),
    }));
    const isAlike = days.every(({ hours }) => hours === days[0].hours);
    return joinList(
        days.map(({ date, hours }) => (isAlike ? hours : `${hours} (${dayAndMonth(partsOf(date))})`)),
    );
}

/** "amanhã, às 14h" */
export const momentWords = (zone, instant, today) =>
    `${nearDateWords(dateIn(zone, instant), today)}, às ${hourWords(zone, instant)}`;

/** "das 9h às 11h" */
export const spanWords = (zone, { start, end }) => `das ${hourWords(zone, start)} às ${hourWords(zone, end)}`;

/** "às 18h05" for today, "ontem, às 18h05" otherwise. */
export const stampWords = (zone, instant, today) => momentWords(zone, instant, today).replace(/^hoje, /, "");

/** "hoje, 06/01", "amanhã, 07/01" or "sexta, 08/01" */
export function whenWords(instant, zone, now) {
    const [date, today] = [dateIn(zone, instant), dateIn(zone, now)];
    const near = { [today]: "hoje", [addDays(today, 1)]: "amanhã" }[date];
    return near ? `${near}, ${dayAndMonth(partsOf(date))}` : dateWords(date);
}

export function salutationAt(zone, now) {
    const time = timeIn(zone, now);
    if (time < "05:00" || time >= "18:00") return "Boa noite";
    return time < "12:00" ? "Bom dia" : "Boa tarde";
}

/** "14, 21 e 28/01", for dates in order. */
export const shortDatesWords = (dates) =>
    joinAll(
        dates.map((date, index) =>
            dates[index + 1]?.slice(0, 7) === date.slice(0, 7) ? date.slice(8) : dayAndMonth(partsOf(date)),
        ),
    );

/** The visits' day, as `wordsFor(start)` says it, or "3 vezes: 14, 21 e 28/01". */
export function daysWords(zone, visits, wordsFor) {
    const fixed = rhythmWords(zone, visits);
    if (fixed) return fixed.days;
    const dates = [...new Set(visits.map(({ start }) => dateIn(zone, start)))];
    return dates.length > 1
        ? `${dates.length} vezes: ${shortDatesWords(dates)}`
        : visits[0] && wordsFor(visits[0].start);
}
