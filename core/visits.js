// A visit is an appointment with its `client`, `serviceNames` and the `messages` about it.
import { sum } from "./lists.js";
import { overlaps } from "./slots.js";
import { joinList } from "./text.js";
import { addMinutes, minutesBetween, toIso } from "./time.js";

export const STATUS_LABELS = {
    scheduled: "Agendado",
    completed: "Concluído",
    no_show: "Faltou",
    cancelled: "Cancelado",
};

/** It has happened, or is to: it wasn't cancelled or missed. */
export const isOn = ({ status }) => status === "scheduled" || status === "completed";

/** Cancelled and missed appointments free their time, and a walk-in never had any. */
export const holdsTime = (visit) => isOn(visit) && !visit.holdsNoTime;

/** The hidden client of the walk-ins who gave no name. */
export const NAMELESS = { id: "walk-in", name: "Sem cadastro" };

export const isUpcoming = (visit, now) => visit.status === "scheduled" && visit.start > toIso(now);

export const isMissed = (visit, now) => visit.status === "no_show" && visit.start <= toIso(now);

export const findClash = (visit, others) =>
    holdsTime(visit)
        ? others.find((other) => other.id !== visit.id && holdsTime(other) && overlaps(visit, other))
        : undefined;

export const serviceWords = (...visits) => joinList(visits.flatMap((visit) => visit.serviceNames));

export const totalPrice = (items) => sum(items, (item) => item.priceCents);

/**
 * The price and length of a visit with these services. A `saved` visit's price moves by that of each service added or
 * removed, so that an agreed discount stays; when removing leaves nothing of it, the price is null and she types one.
 * Its own length stands while its services stay, and any new service adds to it.
 */
export function visitTotals(serviceIds, services, saved) {
    const had = saved?.serviceIds ?? [];
    const chosen = services.filter(({ id }) => serviceIds.includes(id));
    const added = chosen.filter(({ id }) => !had.includes(id));
    const removed = services.filter(({ id }) => had.includes(id) && !serviceIds.includes(id));
    const priceCents = (saved?.priceCents ?? 0) + totalPrice(added) - totalPrice(removed);
    const lengthOf = (some) => sum(some, (service) => service.durationMin);
    return {
        priceCents: priceCents <= 0 && totalPrice(removed) > 0 ? null : priceCents,
        durationMin:
            saved && had.every((id) => serviceIds.includes(id))
                ? minutesBetween(saved.start, saved.end) + lengthOf(added)
                : lengthOf(chosen),
    };
}

export const endOf = ({ start, serviceIds }, services, saved) =>
    addMinutes(start, visitTotals(serviceIds, services, saved).durationMin);
