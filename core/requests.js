import { durationWords } from "./duration.js";
import { firstNamesMatch } from "./messaging/greeting.js";
import { formatMoney } from "./money.js";
import { minutesBetween, toIso } from "./time.js";

export const REQUEST_LABELS = {
    pending: "Pendente",
    accepted: "Aceito",
    rejected: "Recusado",
    expired: "Expirado",
};

/** Expiry is never stored: a pending request expires when its start passes. */
export const requestStatus = (request, now) =>
    request.status === "pending" && request.start <= toIso(now) ? "expired" : request.status;

/** "1h · R$ 40,00", for a service, or for the span of a request or a visit. */
export const termsWords = ({ start, end, durationMin = minutesBetween(start, end), priceCents }) =>
    `${durationWords(durationMin)} · ${formatMoney(priceCents)}`;

/** Whether a visit may be the one asked for, booked by hand: a client added in a hurry has a name and no phone. */
export const isForRequester = ({ client }, { clientName, clientPhone }) =>
    !client.deletedAt &&
    (client.phone ? client.phone === clientPhone : firstNamesMatch(client.name, clientName));

/** The answer that a pending request leads with: "move" a visit that she declined, "booked" by hand already, or "accept". */
export function likelyAnswer({ serviceId, inTheWay: { declined, booked } }) {
    if (booked?.serviceIds.includes(serviceId) && !declined) return "booked";
    return declined ? "move" : "accept";
}
