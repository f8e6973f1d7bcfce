import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { NAMELESS } from "../../core/visits.js";
import { putBorn, remove } from "../writes.js";
import { saveAppointment } from "./appointments.js";
import { receivePayment } from "./payments.js";

/** "Atender agora": a finished visit that holds no time. Without a `client` it needs a `method`, and is paid in full. */
export async function serveNow(tx, { client, serviceIds, priceCents, method }) {
    if (!client && !method) throw new Refusal("Para deixar a receber, escolha quem foi atendido.");
    const start = toIso(tx.now);
    // Deleted from the start, so that she is in no list and gets no message.
    if (!client) await putBorn(tx, "client", [{ ...NAMELESS, deletedAt: start }]);
    const id = await saveAppointment(tx, {
        client: client ?? NAMELESS,
        serviceIds,
        priceCents,
        start,
        status: "completed",
        holdsNoTime: true,
    });
    if (method && priceCents > 0) await receivePayment(tx, [id], { method });
    return id;
}

/** Nobody could use a nameless visit's money as credit, so its payments go with it. */
export async function deleteNamelessVisit(tx, id) {
    const payments = await tx.rows(
        "SELECT id FROM payment WHERE clientId = ? AND appointmentId = ?",
        NAMELESS.id,
        id,
    );
    await remove(
        tx,
        "payment",
        payments.map((payment) => payment.id),
    );
    await remove(tx, "appointment", [id]);
}
