// "Agendar a próxima": the same hour, some days after a visit.
import { addDays, daysFrom } from "./calendar.js";
import { dateWords, hourWords, shortDatesWords } from "./dateWords.js";
import { ascending } from "./lists.js";
import { freeDays, overlaps } from "./slots.js";
import { addMinutes, dateIn, instantAt, timeIn, toIso, toMs } from "./time.js";

const USUAL_GAPS = [7, 14, 21, 28];
const DAYS_AROUND = 3;
const NEAREST_SHOWN = 6;

/** The services of a visit that she still offers, and those that she has since removed. */
export function servicesToRepeat(visit, services) {
    const had = visit.serviceIds.flatMap((id) => services.filter((service) => service.id === id));
    return { kept: had.filter(({ active }) => active), removed: had.filter(({ active }) => !active) };
}

/** `{ days, start }` for the `services`' own interval and then the usual ones, leaving out those already past. */
export function nextVisitChoices(visit, services, { zone, now }) {
    const own = services.map(({ returnDays }) => returnDays).filter(Boolean);
    return [...new Set([...(own.length > 0 ? [Math.min(...own)] : []), ...USUAL_GAPS])]
        .map((days) => ({
            days,
            start: instantAt(zone, addDays(dateIn(zone, visit.start), days), timeIn(zone, visit.start)),
        }))
        .filter(({ start }) => start > toIso(now));
}

export const datesAround = (date) => daysFrom(addDays(date, -DAYS_AROUND), 2 * DAYS_AROUND + 1);

/** Why the client can't be booked at `start` with one tap, in words; or null. As in the form, her hours don't matter. */
export function whyNotAt(start, { clientId, busy, durationMin, zone }) {
    const date = dateIn(zone, start);
    const hers = busy.find((span) => span.clientId === clientId && dateIn(zone, span.start) === date);
    if (hers)
        return {
            isHers: true,
            words: `Já tem horário em ${shortDatesWords([date])}, às ${hourWords(zone, hers.start)}.`,
        };
    const taken = busy.find((span) => overlaps(span, { start, end: addMinutes(start, durationMin) }));
    return taken
        ? {
              words: `Não dá ${dateWords(date)}, às ${hourWords(zone, start)}: há ${taken.what} nesse horário.`,
          }
        : null;
}

/** The free starts nearest to `start`, in order. `salon` is as for `freeDays`. */
export function nearestTo(start, salon) {
    const date = dateIn(salon.business.timezone, start);
    return freeDays({ ...salon, dates: datesAround(date) })
        .flatMap(({ slots }) => slots)
        .sort(ascending((slot) => Math.abs(toMs(slot) - toMs(start))))
        .slice(0, NEAREST_SHOWN)
        .sort();
}
