// Limits that every server process shares, because they are counted in the database. Keys are stored hashed.
import { randomUUID } from "node:crypto";
import { Refusal } from "../core/refusal.js";
import { digest } from "./secrets.js";

export const forgetAttempt = (db, id) => db.deleteFrom("attempts").where("id", "=", id).execute();

export const forgetSubjects = (db, subjects) =>
    db.deleteFrom("attempts").where("subject", "in", subjects.map(digest)).execute();

/** The refusal of the first of `limits` that the live attempts, and `more` of them, go over. */
async function refusalBy(db, limits, now, more) {
    for (const limit of limits) {
        const { count } = await db
            .selectFrom("attempts")
            .select(db.fn.countAll().as("count"))
            .where("counter", "=", digest(limit.key))
            .where("expires_at", ">", now)
            .executeTakeFirst();
        if (count + more > limit.max) return new Refusal(limit.message, { status: 429 });
    }
    return null;
}

/**
 * Counts one attempt against each of `limits` (`{ key, max, message }`) and returns its id, or refuses with 429.
 * It is counted before it is stored, so a flood costs no writes, and again after, so simultaneous attempts see each
 * other. A refused one doesn't count. `subject` is the e-mail or owner whose deletion takes the rows along.
 */
export async function countAttempt(db, { subject, windowMs, limits }) {
    const [id, now] = [randomUUID(), Date.now()];
    const early = await refusalBy(db, limits, now, 1);
    if (early) throw early;
    const row = { id, subject: digest(subject), expires_at: now + windowMs };
    await db.deleteFrom("attempts").where("expires_at", "<=", now).execute();
    await db
        .insertInto("attempts")
        .values(limits.map(({ key }) => ({ ...row, counter: digest(key) })))
        .execute();
    const late = await refusalBy(db, limits, now, 0);
    if (!late) return id;
    await forgetAttempt(db, id);
    throw late;
}

/** Counts an attempt and runs `work(id)`. One that the server was too busy to try doesn't count. */
export async function asAttempt(db, limits, work) {
    const id = await countAttempt(db, limits);
    return work(id).catch(async (error) => {
        if (error.status === 503) await forgetAttempt(db, id);
        throw error;
    });
}
