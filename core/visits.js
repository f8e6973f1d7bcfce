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

/** While the services of the `saved` visit stay, its own price and length stand, and any new service adds to them. */
export function visitTotals(serviceIds, services, saved) {
    const base = saved?.serviceIds.every((id) => serviceIds.includes(id)) ? saved : undefined;
    const added = services.filter(({ id }) => serviceIds.includes(id) && !base?.serviceIds.includes(id));
    return {
        priceCents: (base?.priceCents ?? 0) + totalPrice(added),
        durationMin:
            (base ? minutesBetween(base.start, base.end) : 0) + sum(added, (service) => service.durationMin),
    };
}

export const endOf = ({ start, serviceIds }, services, saved) =>
    addMinutes(start, visitTotals(serviceIds, services, saved).durationMin);

/** `client.booked` holds the starts of all her scheduled visits. */
export const nextStartOf = (client, now) => client.booked?.filter((start) => start > toIso(now)).sort()[0];
