import { Refusal } from "../../core/refusal.js";
import { REQUEST_LABELS, requestStatus } from "../../core/requests.js";
import { toIso } from "../../core/time.js";
import { inTheWayOf, pendingRequests, requestById } from "../queries/requests.js";
import { byServerClock, mustFind, patch, putBorn } from "../writes.js";
import { clearAnswer } from "./answers.js";
import { NEW_APPOINTMENT, refuseClash, saveAppointment } from "./appointments.js";
import { newClient } from "./clients.js";

async function mustBePending(tx, id) {
    const request = await requestById(tx, id);
    if (!request) throw new Refusal("Este pedido foi retirado.");
    const status = requestStatus(request, await byServerClock(tx, tx.now));
    if (status !== "pending")
        throw new Refusal(`Este pedido já está ${REQUEST_LABELS[status].toLowerCase()}.`);
    return request;
}

const markAccepted = (tx, id, appointmentId) =>
    patch(tx, "bookingRequest", id, { status: "accepted", decidedAt: toIso(tx.now), appointmentId });

/**
 * Books the request for the client `clientId`, or for a new one. The appointment and the new client take the
 * request's id, so two phones that both accept make one of each.
 */
export async function acceptRequest(tx, id, clientId, messagesTo) {
    const request = await mustBePending(tx, id);
    const service = await mustFind(tx, "service", request.serviceId);
    const appointment = {
        ...NEW_APPOINTMENT,
        id,
        clientId: clientId ?? id,
        start: request.start,
        end: request.end,
        serviceIds: [service.id],
        priceCents: request.priceCents,
        bookingRequestId: id,
        bookedAt: toIso(await byServerClock(tx, tx.now)),
    };
    await refuseClash(tx, appointment, "Horário não está mais livre");
    if (!clientId) {
        await putBorn(tx, "client", [
            newClient(tx, "booking", {
                id,
                name: request.clientName,
                phone: request.clientPhone,
                ...(messagesTo && { messagesTo }),
            }),
        ]);
    }
    await putBorn(tx, "appointment", [appointment]);
    await markAccepted(tx, id, id);
}

/** "Já agendei": the visit that she booked by hand answers the request, and gives its phone to a client without one. */
export async function acceptAsBooked(tx, id) {
    const request = await mustBePending(tx, id);
    const { booked } = await inTheWayOf(tx, request);
    if (!booked) throw new Refusal("Esse agendamento não está mais neste dia.");
    await patch(tx, "client", booked.clientId, { phone: request.clientPhone });
    await patch(tx, "appointment", booked.id, { bookingRequestId: id });
    await markAccepted(tx, id, booked.id);
}

/** "Remarcar": the visit that she declined moves to the time that she has asked for, with its money. */
export async function acceptAsMove(tx, id) {
    const request = await mustBePending(tx, id);
    const { declined } = await inTheWayOf(tx, request);
    if (!declined) throw new Refusal("Esse agendamento já foi alterado.");
    await saveAppointment(tx, { id: declined.id, start: request.start, bookingRequestId: id });
    await clearAnswer(tx, declined.id);
    await markAccepted(tx, id, declined.id);
}

const markRejected = (tx, id, how) =>
    patch(tx, "bookingRequest", id, { status: "rejected", decidedAt: toIso(tx.now), ...how });

export async function rejectRequest(tx, id, reason) {
    await mustBePending(tx, id);
    await markRejected(tx, id, { rejectReason: reason || null });
}

/** Rejects those of the requests she was shown that are still pending. One that has come since stays. */
export async function rejectWithoutReply(tx, ids) {
    const shown = new Set(ids);
    for (const { id } of await pendingRequests(tx, tx.now))
        if (shown.has(id)) await markRejected(tx, id, { isReplySkipped: true });
}
