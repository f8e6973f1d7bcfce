import { hourWords } from "../../core/dateWords.js";
import { Refusal } from "../../core/refusal.js";
import { addMinutes, toIso } from "../../core/time.js";
import { findClash, holdsTime, visitTotals } from "../../core/visits.js";
import { visitsDuring } from "../queries/visits.js";
import { mustFind, patch, put, remove } from "../writes.js";
import { saveClient } from "./clients.js";

const UNPAID = { paymentStatus: "unpaid", paidAt: null, paymentMethod: null };

export const NEW_APPOINTMENT = { status: "scheduled", ...UNPAID, notes: "", bookingRequestId: null };

/** Refuses, naming the other appointment, when this one's time is taken. */
export async function refuseClash(tx, appointment, lead = "Conflito de horário") {
    const others = await visitsDuring(tx, { from: appointment.start, to: appointment.end });
    const clash = findClash(appointment, others);
    if (!clash) return;
    const { timezone } = await tx.find("business", tx.ownerId);
    const [from, to] = [clash.start, clash.end].map((instant) => hourWords(timezone, instant));
    throw new Refusal(`${lead}: ${clash.client.name} já tem das ${from} às ${to}.`);
}

/** Books or edits. `client` without an id is a quick-add. `isNewTime` tells whether the client should be told. */
export async function saveAppointment(tx, { id, client, ...fields }) {
    const saved = id ? await mustFind(tx, "appointment", id) : null;
    const { durationMin } = visitTotals(
        fields.serviceIds,
        await tx.records("SELECT data FROM service"),
        saved,
    );
    const changes = {
        ...fields,
        end: addMinutes(fields.start, durationMin),
        clientId: client.id ?? (await saveClient(tx, client)),
    };
    const appointment = { ...(saved ?? NEW_APPOINTMENT), ...changes };
    const isNewTime = saved?.start !== appointment.start;
    // An overlap made offline on two phones mustn't stop her from editing a note.
    if (isNewTime || saved.end !== appointment.end) await refuseClash(tx, appointment);
    return {
        isNewTime,
        id: saved ? await patch(tx, "appointment", id, changes) : await put(tx, "appointment", appointment),
    };
}

/** `priceCents`, when given, is the amount that she settled on for a single visit. */
export async function markPaid(tx, ids, { method, priceCents }) {
    const payment = { paymentStatus: "paid", paidAt: toIso(tx.now), paymentMethod: method };
    for (const id of ids)
        await patch(tx, "appointment", id, priceCents === undefined ? payment : { ...payment, priceCents });
}

export const undoPayment = (tx, id) => patch(tx, "appointment", id, UNPAID);

export async function setStatus(tx, id, status, payment) {
    const current = await mustFind(tx, "appointment", id);
    if (!holdsTime(current)) await refuseClash(tx, { ...current, status });
    await patch(tx, "appointment", id, { status });
    if (payment) await markPaid(tx, [id], payment);
}

export const deleteAppointment = (tx, id) => remove(tx, "appointment", [id]);
