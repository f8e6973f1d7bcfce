// A visit is an appointment with its `client`, `serviceNames` and the `messages` about it.
import { sum } from "./lists.js";
import { overlaps } from "./slots.js";
import { joinList } from "./text.js";
import { minutesBetween } from "./time.js";

export const STATUS_LABELS = {
    scheduled: "Agendado",
    completed: "Concluído",
    no_show: "Faltou",
    cancelled: "Cancelado",
};

export const PAYMENT_METHODS = { pix: "Pix", cash: "Dinheiro", card: "Cartão", other: "Outro" };

/** Cancelled and missed appointments free their time. */
export const holdsTime = ({ status }) => status === "scheduled" || status === "completed";

export const isPaid = (visit) => visit.paymentStatus === "paid";

/** A free visit is never charged. */
export const isChargeable = (visit) => !isPaid(visit) && visit.priceCents > 0;

export const isOwing = (visit) => visit.status === "completed" && isChargeable(visit);

export const findClash = (visit, others) =>
    holdsTime(visit)
        ? others.find((other) => other.id !== visit.id && holdsTime(other) && overlaps(visit, other))
        : undefined;

export const totalPrice = (items) => sum(items, (item) => item.priceCents);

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

export function paymentWords(visit) {
    if (isPaid(visit)) return visit.paymentMethod ? `Pago · ${PAYMENT_METHODS[visit.paymentMethod]}` : "Pago";
    if (visit.priceCents === 0) return "Sem cobrança";
    return isOwing(visit) ? "A receber" : "Não pago";
}
