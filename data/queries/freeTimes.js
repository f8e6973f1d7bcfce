import { daysFrom } from "../../core/calendar.js";
import { offerableDays } from "../../core/slots.js";
import { dateIn, instantAt, spanOfDays } from "../../core/time.js";
import { holdsTime } from "../../core/visits.js";
import { blocksDuring } from "./blocks.js";
import { pendingRequests } from "./requests.js";
import { readHours } from "./setup.js";
import { appointmentsDuring } from "./visits.js";

const MOST_DAYS = 7;

/** Everything that keeps time from being offered on `dates`, as `{ id, clientId, start, end, what }`. */
export async function busyOn(sql, dates, { zone, now }) {
    const span = spanOfDays(zone, dates[0], dates.at(-1));
    const [visits, requests, blocks] = await Promise.all([
        appointmentsDuring(sql, span),
        pendingRequests(sql, now),
        blocksDuring(sql, span),
    ]);
    const spans = (records, what) =>
        records.map(({ id, clientId, start, end }) => ({ id, clientId, start, end, what }));
    return [
        ...spans(visits.filter(holdsTime), "outro agendamento"),
        ...spans(requests, "um pedido"),
        ...spans(blocks, "um bloqueio"),
    ];
}

/** What the slot rule needs to know of `dates`. */
export async function readSalonOn(sql, dates, clock) {
    const [business, hours, busy] = await Promise.all([
        sql.record("SELECT data FROM business"),
        readHours(sql),
        busyOn(sql, dates, clock),
    ]);
    return { business, hours, busy, dates, now: clock.now };
}

/** The times that she can offer between `from` and `to`, a week at most, as `[{ date, slots }]`. */
export async function readOfferableDays(sql, { from, to, durationMin }, clock) {
    const dates = daysFrom(dateIn(clock.zone, from), MOST_DAYS).filter(
        (date, index) => index === 0 || instantAt(clock.zone, date) < to,
    );
    return offerableDays({ ...(await readSalonOn(sql, dates, clock)), durationMin }).map(
        ({ date, slots }) => ({
            date,
            slots: slots.filter((start) => start >= from && start < to),
        }),
    );
}
