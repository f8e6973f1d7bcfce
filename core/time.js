// Instants (ISO strings in UTC, or milliseconds) and how they fall in the business's zone.
import moment from "moment-timezone";
import { addDays } from "./calendar.js";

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

export const dateIn = (zone, instant) => moment.tz(toMs(instant), zone).format("YYYY-MM-DD");

export const timeIn = (zone, instant) => moment.tz(toMs(instant), zone).format("HH:mm");

export const instantAt = (zone, date, time = "00:00") => moment.tz(`${date}T${time}`, zone).toISOString();

/** From the start of `first` up to, and not including, the day after `last`. */
export const spanOfDays = (zone, first, last = first) => ({
    from: instantAt(zone, first),
    to: instantAt(zone, addDays(last, 1)),
});
