import { answerIdOf, answerRecord } from "../../core/answers.js";
import { mustFind, put } from "../writes.js";

/** Notes by hand whether the client of these visits is coming; null takes the answer back. */
export async function setAnswer(tx, ids, isComing) {
    for (const id of ids)
        await put(tx, "visitAnswer", answerRecord(await mustFind(tx, "appointment", id), isComing, tx.now));
}

/** An answer doesn't come back with a time or a client that the visit once had. */
export async function clearAnswer(tx, id) {
    if (await tx.find("visitAnswer", answerIdOf(id))) await setAnswer(tx, [id], null);
}
