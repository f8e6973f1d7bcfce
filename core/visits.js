// A visit is an appointment with its `client`, `serviceNames` and the `messages` about it.
import { sum } from "./lists.js";
import { totalPrice } from "./payments.js";
import { overlaps } from "./slots.js";
import { joinList } from "./text.js";
import { addMinutes, minutesBetween, toIso } from "./time.js";

export const STATUS_LABELS = {
    scheduled: "Agendado",
    completed: "Concluído",
    no_show: "Faltou",
    cancelled: "Cancelado",
};

/** Cancelled and missed appointments free their time. */
export const holdsTime = ({ status }) => status === "scheduled" || status === "completed";

export const isUpcoming = (visit, now) => visit.status === "scheduled" && visit.start > toIso(now);

export const findClash = (visit, others) =>
    holdsTime(visit)
        ? others.find((other) => other.id !== visit.id && holdsTime(other) && overlaps(visit, other))
        : undefined;

export const serviceWords = (...visits) => joinList(visits.flatMap((visit) => visit.serviceNames));

const sameServices = (a, b) => a.length === b.length && a.every((id) => b.includes(id));

/** Price and length follow the services only when the services change; otherwise the `saved` ones stand. */
export function visitTotals(serviceIds, services, saved) {
    if (saved && sameServices(serviceIds, saved.serviceIds)) {
        return { priceCents: saved.priceCents, durationMin: minutesBetween(saved.start, saved.end) };
    }
    const chosen = services.filter((service) => serviceIds.includes(service.id));
    return { priceCents: totalPrice(chosen), durationMin: sum(chosen, (service) => service.durationMin) };
}

export const endOf = ({ start, serviceIds }, services, saved) =>
    addMinutes(start, visitTotals(serviceIds, services, saved).durationMin);

/** `client.booked` holds the starts of all her scheduled visits. */
export const nextStartOf = (client, now) => client.booked?.filter((start) => start > toIso(now)).sort()[0];
