import { addDays, partsOf, weekdayOf } from "./calendar.js";
import { groupBy } from "./lists.js";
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

/** "9h e 15h" for the starts of one day. Where days have different hours, "9h (14/05) e 15h (21/05)". */
export function hoursWords(zone, visits) {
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
    const dates = [...new Set(visits.map(({ start }) => dateIn(zone, start)))];
    return dates.length > 1
        ? `${dates.length} vezes: ${shortDatesWords(dates)}`
        : visits[0] && wordsFor(visits[0].start);
}
