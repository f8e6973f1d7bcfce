import { spanWords } from "../../core/dateWords.js";
import { withMoney, withoutPayments } from "../../core/payments.js";
import { Refusal } from "../../core/refusal.js";
import { addMinutes, toIso } from "../../core/time.js";
import { findClash, holdsTime, visitTotals } from "../../core/visits.js";
import { visitsDuring } from "../queries/visits.js";
import { mustFind, patch, put, remove } from "../writes.js";
import { clearAnswer } from "./answers.js";
import { saveClient } from "./clients.js";
import { receivePayment, returnPayments } from "./payments.js";

const BOOKED = { status: "scheduled", cancelledBy: null, cancelReason: null };

export const NEW_APPOINTMENT = {
    status: "scheduled",
    priceCents: 0,
    paymentStatus: "unpaid",
    paidAt: null,
    paymentMethod: null,
    notes: "",
    bookingRequestId: null,
};

/** Refuses, naming the other appointment, when this one's time is taken. */
export async function refuseClash(tx, appointment, lead = "Conflito de horário") {
    const others = await visitsDuring(tx, { from: appointment.start, to: appointment.end });
    const clash = findClash(appointment, others);
    if (!clash) return;
    const { timezone } = await tx.find("business", tx.ownerId);
    throw new Refusal(`${lead}: ${clash.client.name} já tem ${spanWords(timezone, clash)}.`);
}

/**
 * Books, or changes what is given of the appointment `id`. `client` without an id is a quick-add, and `isReturned`
 * gives back what was paid.
 */
export async function saveAppointment(tx, { id, client, priceCents, isReturned, ...fields }) {
    const saved = id ? await mustFind(tx, "appointment", id) : null;
    const appointment = {
        ...withMoney(isReturned ? withoutPayments(saved) : (saved ?? NEW_APPOINTMENT), { priceCents }),
        ...fields,
        ...(client && { clientId: client.id ?? (await saveClient(tx, client)) }),
    };
    const { durationMin } = visitTotals(
        appointment.serviceIds,
        await tx.records("SELECT data FROM service"),
        saved,
    );
    appointment.end = addMinutes(appointment.start, durationMin);
    const isNewTime = saved?.start !== appointment.start;
    if (saved && saved.clientId !== appointment.clientId) appointment.movedFrom = null;
    else if (saved && isNewTime) appointment.movedFrom = saved.start;
    if (saved && (isNewTime || saved.clientId !== appointment.clientId)) await clearAnswer(tx, id);
    // Giving a cancelled or missed visit a time that is ahead books it again.
    if (isNewTime && !holdsTime(appointment) && appointment.start > toIso(tx.now))
        Object.assign(appointment, BOOKED);
    // An overlap made offline on two phones mustn't stop her from editing a note.
    if (isNewTime || saved.end !== appointment.end) await refuseClash(tx, appointment);
    return put(tx, "appointment", appointment);
}

/**
 * With it she may take a `payment`, or say that what was paid `isReturned`. `cancelledBy` is "client", who needs no
 * notice, or "dayOff", when everyone gets one.
 */
export async function setStatus(
    tx,
    id,
    status,
    { payment, isReturned, cancelledBy = null, cancelReason = null } = {},
) {
    const current = await mustFind(tx, "appointment", id);
    if (!holdsTime(current)) {
        await refuseClash(tx, { ...current, status });
        await clearAnswer(tx, id);
    }
    await patch(tx, "appointment", id, { status, cancelledBy, cancelReason });
    if (payment) await receivePayment(tx, [id], payment);
    if (isReturned) await returnPayments(tx, id);
}

export const explainCancellation = (tx, id, details) => patch(tx, "appointment", id, details);

export const deleteAppointment = (tx, id) => remove(tx, "appointment", [id]);
