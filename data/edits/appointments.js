import { spanWords } from "../../core/dateWords.js";
import { LIMITS } from "../../core/limits.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { endOf, findClash, holdsTime, isOn } from "../../core/visits.js";
import { visitsDuring } from "../queries/visits.js";
import { byServerClock, mustFind, patch, put, remove } from "../writes.js";
import { clearAnswer } from "./answers.js";
import { clientIdOf } from "./clients.js";
import { keepExpectedTime, logCalledOff } from "./messages.js";
import { decideMoney, receivePayment, reprice } from "./payments.js";

const BOOKED = { status: "scheduled", cancelledBy: null, cancelReason: null, holdsNoTime: undefined };

export const NEW_APPOINTMENT = {
    status: "scheduled",
    priceCents: 0,
    notes: "",
    bookingRequestId: null,
};

/** Refuses, naming the other appointment, when this one's time is taken. */
export async function refuseClash(tx, appointment, lead = "Conflito de horário") {
    const others = await visitsDuring(tx, { from: appointment.start, to: appointment.end });
    const clash = findClash(appointment, others);
    if (!clash) return;
    const { timezone } = await tx.find("business", tx.ownerId);
    throw new Refusal(`${lead}: ${clash.client.name} já tem horário ${spanWords(timezone, clash)}.`);
}

/** A new time or client books a visit again if it is still to happen: a completed one, only if it has yet to start. */
export const isBookedAgain = ({ status, start, end }, now) =>
    (status === "completed" ? start : end) > toIso(now);

/** Money that she keeps needs a cancelled or missed visit to stay on. */
const keepMoney = (tx, { id, status }) =>
    isOn({ status }) ? setStatus(tx, id, "cancelled", { money: "kept" }) : undefined;

/**
 * Books, or changes what is given of the appointment `id`, and returns the id that the booking has. `client` without
 * an id is a quick-add. `money` is the fate of what a former client paid, as for `decideMoney`. Kept money stays on her
 * cancelled visit, and the new client gets one of her own.
 */
export async function saveAppointment(tx, { id, client, money, ...fields }) {
    const saved = id ? await mustFind(tx, "appointment", id) : null;
    if (money === "kept") await keepMoney(tx, saved);
    const appointment = {
        ...(saved ?? NEW_APPOINTMENT),
        ...(money === "kept" && { id: tx.newId(), bookingRequestId: null }),
        ...fields,
        ...(client && { clientId: await clientIdOf(tx, client) }),
    };
    appointment.end = endOf(appointment, await tx.records("SELECT data FROM service"), saved);
    const isNewTime = saved?.start !== appointment.start;
    const isNewClient = saved?.clientId !== appointment.clientId;
    if (saved && (isNewTime || isNewClient)) {
        await keepExpectedTime(tx, id);
        // A visit that is given away singly leaves its client's series.
        if (isNewClient && saved.seriesId && !fields.seriesId) appointment.seriesId = null;
        if (isNewClient && money !== "kept") await decideMoney(tx, id, money, appointment.clientId);
        await clearAnswer(tx, id);
        if (isBookedAgain(appointment, tx.now)) Object.assign(appointment, BOOKED);
    }
    if (isNewClient || (isNewTime && saved.status !== "scheduled"))
        appointment.bookedAt = toIso(await byServerClock(tx, tx.now));
    // An overlap made offline on two phones mustn't stop her from editing a note.
    if (isNewTime || saved.end !== appointment.end || !holdsTime(saved)) await refuseClash(tx, appointment);
    return put(tx, "appointment", appointment);
}

/**
 * `money` is the fate of what was paid for it, as for `decideMoney`. A cancellation that `isByClient`
 * needs no notice.
 */
export async function setStatus(
    tx,
    id,
    status,
    { money, isByClient, cancelledBy = null, cancelReason = null } = {},
) {
    const current = await mustFind(tx, "appointment", id);
    if (!holdsTime(current)) {
        await refuseClash(tx, { ...current, status });
        await clearAnswer(tx, id);
    }
    if (status === "cancelled") await keepExpectedTime(tx, id);
    if (isByClient) await logCalledOff(tx, id);
    await decideMoney(tx, id, money);
    await patch(tx, "appointment", id, { status, cancelledBy, cancelReason });
}

/** Concluir. She may take a `payment` with it, or say that what it lacks `isForgiven`. */
export async function completeVisit(tx, id, { payment, isForgiven } = {}) {
    await setStatus(tx, id, "completed");
    if (payment) await receivePayment(tx, [id], payment);
    if (isForgiven) await reprice(tx, [id], 0);
}

/** Adds a service that was done, with its price. The visit keeps its hours. */
export async function addDoneService(tx, id, serviceId) {
    const { serviceIds, priceCents } = await mustFind(tx, "appointment", id);
    if (serviceIds.length >= LIMITS.servicesPerVisit)
        throw new Refusal(`Um atendimento vai até ${LIMITS.servicesPerVisit} serviços.`);
    const service = await mustFind(tx, "service", serviceId);
    await patch(tx, "appointment", id, {
        serviceIds: [...serviceIds, serviceId],
        priceCents: priceCents + service.priceCents,
    });
}

export const explainCancellation = (tx, id, cancelReason) => patch(tx, "appointment", id, { cancelReason });

/** A visit whose `money` she keeps is cancelled instead. */
export async function deleteAppointment(tx, id, money) {
    if (money === "kept") return keepMoney(tx, await mustFind(tx, "appointment", id));
    await decideMoney(tx, id, money);
    await keepExpectedTime(tx, id);
    await remove(tx, "appointment", [id]);
}
