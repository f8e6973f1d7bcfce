// Vagou: a free time for someone who asked for that day. A wish has its `client`, `service` and `messages`.
import { offerableDays, overlaps } from "../slots.js";
import { addMinutes, HOUR, instantAt, timeIn, toMs } from "../time.js";
import { aboutVisits } from "./drafts.js";
import { messagesOf, subjectIn } from "./heard.js";

export const PERIODS = {
    any: { title: "Qualquer hora", hours: ["00:00", "24:00"] },
    morning: { title: "De manhã", hours: ["00:00", "12:00"] },
    afternoon: { title: "À tarde", hours: ["12:00", "24:00"] },
};

export function isWished({ date, period }, start, zone) {
    const [from, to] = PERIODS[period].hours.map((time) => instantAt(zone, date, time));
    return start >= from && start < to;
}

/** The log keeps the time that was `offered` and all that were `free`, so that only a new one is news to her. */
function vacancyDraft(wish, start, { slots, zone, rows }) {
    const { id, client, service, messages } = wish;
    const offer = {
        id,
        client,
        messages,
        start,
        serviceIds: [service.id],
        serviceNames: [service.name],
        priceCents: service.priceCents,
        heldCents: 0,
    };
    return {
        ...aboutVisits("vacancy", [offer], [rows]),
        about: [{ id, offered: start, free: slots.map((slot) => timeIn(zone, slot)).join(" ") }],
    };
}

/**
 * The drafts for these wishes, taken in the order of asking. A time is one person's while her offer is due, and for an
 * hour after it was sent. `salon` is as for `offerableDays`, and `freed` has `{ start, at }` for each time given up.
 */
export function vacanciesFor({ wishes, salon, freed }, { zone, now }) {
    const onOffer = [];
    return wishes.flatMap((wish) => {
        const { durationMin } = wish.service;
        const spanAt = (start) => ({ start, end: addMinutes(start, durationMin) });
        const [day] = offerableDays({ ...salon, dates: [wish.date], durationMin });
        const slots = day.slots.filter((slot) => isWished(wish, slot, zone));
        const rows = messagesOf(wish);
        const last = rows.at(-1);
        const { offered, free } = last ? subjectIn(last, wish) : {};
        const isStillFree = slots.includes(offered);
        const isAwaited = isStillFree && !last.skipped && now - toMs(last.sentAt) < HOUR;
        const isNews = (slot) =>
            !free?.includes(timeIn(zone, slot)) ||
            freed.some(({ start, at }) => start === slot && at > last.sentAt);
        const start =
            !isAwaited &&
            slots.find((slot) => isNews(slot) && !onOffer.some((span) => overlaps(span, spanAt(slot))));
        if (start || isAwaited) onOffer.push(spanAt(start || offered));
        return start || isStillFree
            ? [vacancyDraft(wish, start || offered, { slots, zone, rows: start ? [] : rows })]
            : [];
    });
}
