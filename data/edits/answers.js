import { nextAnswer } from "../../core/answers.js";
import { toIso } from "../../core/time.js";
import { visitById } from "../queries/visits.js";
import { byServerClock, mustFind, put } from "../writes.js";

/** Notes by hand whether the client of these visits is coming; null takes the answer back. */
export async function setAnswer(tx, ids, isComing) {
    const now = await byServerClock(tx, tx.now);
    for (const id of ids) {
        await mustFind(tx, "appointment", id);
        await put(tx, "visitAnswer", nextAnswer(await visitById(tx, id), isComing, now));
    }
}

/**
 * An answer doesn't come back with a time or a client that the visit once had. This writes even where the phone knows
 * of none, since one may be waiting on the server.
 */
export const clearAnswer = (tx, id) => setAnswer(tx, [id], null);

/** For a client whose number was wrong: whoever answered may not have been her. */
export async function clearAnswersOf(tx, clientId) {
    const visits = await tx.rows(
        "SELECT id FROM appointment WHERE clientId = ? AND status = 'scheduled' AND start > ?",
        clientId,
        toIso(tx.now),
    );
    await setAnswer(
        tx,
        visits.map(({ id }) => id),
        null,
    );
}
