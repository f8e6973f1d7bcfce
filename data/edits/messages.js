import { toClient } from "../../core/messaging/drafts.js";
import { CALLED_OFF, CHANGED, heardOf } from "../../core/messaging/heard.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { minutesBetween, toIso, toMs } from "../../core/time.js";
import { visitById } from "../queries/visits.js";
import { byServerClock, putAll, readSyncState, remove } from "../writes.js";

const CORRECTION_MINUTES = 10;

/** Stores `logEntry`s, dated by the server's clock, and returns their ids. */
export async function logMessages(tx, entries) {
    const { clockOffset } = await readSyncState(tx);
    return putAll(
        tx,
        "messageLog",
        entries.map(({ after, ...entry }) => ({
            ...entry,
            sentAt: toIso(Math.max(toMs(entry.sentAt) + clockOffset, toMs(after || 0) + 1)),
        })),
    );
}

export const logMessage = async (tx, entry) => (await logMessages(tx, [entry]))[0];

export const removeMessages = (tx, ids) => remove(tx, "messageLog", ids);

const logFact = (tx, kind, visit, subject) =>
    logMessage(tx, {
        ...logEntry(toClient(kind, visit.client, [visit]), null, tx.now),
        phone: null,
        about: [{ id: visit.id, when: visit.start, ...subject }],
    });

/** Notes that the visit's client called it off herself, and so needs no notice. */
export async function logCalledOff(tx, id) {
    const visit = await visitById(tx, id);
    if (visit) await logFact(tx, CALLED_OFF, visit);
}

/**
 * Call before a visit moves or leaves its client, to keep the time that she expects. A change just after booking by
 * hand, with nothing said to her yet, is only a correction.
 */
export async function keepExpectedTime(tx, id) {
    const visit = await visitById(tx, id);
    if (visit?.status !== "scheduled") return;
    const { bookedAt = null, bookingRequestId, serviceIds } = visit;
    const isCorrection =
        bookedAt &&
        !bookingRequestId &&
        minutesBetween(bookedAt, await byServerClock(tx, tx.now)) < CORRECTION_MINUTES &&
        !heardOf(visit).some(({ sentAt }) => sentAt >= bookedAt);
    if (!isCorrection) await logFact(tx, CHANGED, visit, { bookedAt, services: serviceIds.join("\n") });
}
