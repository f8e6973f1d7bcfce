// Instants (ISO strings in UTC, or milliseconds) and how they fall in the business's zone.
import moment from "moment-timezone";
import { addDays, isTime, utcDate, utcMidnight } from "./calendar.js";
import { twoDigits } from "./text.js";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const BRAZIL_ZONES = {
    "America/Sao_Paulo": "Horário de Brasília",
    "America/Manaus": "Amazonas (−1h)",
    "America/Rio_Branco": "Acre (−2h)",
    "America/Noronha": "Noronha (+1h)",
};

export const isZone = (zone) => moment.tz.zone(zone) !== null;

export const guessZone = () => moment.tz.guess();

export const zoneLabel = (zone) => BRAZIL_ZONES[zone] ?? zone.split("/").at(-1).replace(/_/g, " ");

export const toMs = (instant) => new Date(instant).getTime();

export const toIso = (instant) => new Date(instant).toISOString();

export const addMinutes = (instant, minutes) => toIso(toMs(instant) + minutes * MINUTE);

export const minutesBetween = (start, end) => (toMs(end) - toMs(start)) / MINUTE;

/** What the zone's clocks show, as a UTC clock's milliseconds. Asking the zone's table spares building a moment. */
function wallClock(zone, instant) {
    const ms = toMs(instant);
    return ms - (moment.tz.zone(zone)?.utcOffset(ms) ?? 0) * MINUTE;
}

export const dateIn = (zone, instant) => utcDate(wallClock(zone, instant));

export function timeIn(zone, instant) {
    const wall = new Date(wallClock(zone, instant));
    return `${twoDigits(wall.getUTCHours())}:${twoDigits(wall.getUTCMinutes())}`;
}

/** A time that the clocks skip moves forward, and one that they repeat is the first. NaN for no date or time. */
export function msAt(zone, date, time = "00:00") {
    if (!isTime(time) && time !== "24:00") return NaN;
    const wall = utcMidnight(date) + Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
    return wall + (moment.tz.zone(zone)?.parse(wall) ?? 0) * MINUTE;
}

/** Null while a form's date or time is incomplete. */
export const instantAt = (zone, date, time) => new Date(msAt(zone, date, time)).toJSON();

/** From the start of `first` up to, and not including, the day after `last`. */
export const spanOfDays = (zone, first, last = first) => ({
    from: instantAt(zone, first),
    to: instantAt(zone, addDays(last, 1)),
});
