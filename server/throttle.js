// Limits that every server process shares, because they are counted in the database. Keys are stored hashed.
import { randomUUID } from "node:crypto";
import { Refusal } from "../core/refusal.js";
import { digest } from "./secrets.js";

export const forgetAttempt = (db, id) => db.deleteFrom("attempts").where("id", "=", id).execute();

export const forgetSubjects = (db, subjects) =>
    db.deleteFrom("attempts").where("subject", "in", subjects.map(digest)).execute();

/**
 * Counts one attempt against each of `limits` (`{ key, max, message }`) and returns its id, or refuses with 429.
 * It is stored before it is counted, so simultaneous attempts see each other. A refused one doesn't count.
 * `subject` is the e-mail or owner whose deletion takes the rows along.
 */
export async function countAttempt(db, { subject, windowMs, limits }) {
    const [id, now] = [randomUUID(), Date.now()];
    const row = { id, subject: digest(subject), expires_at: now + windowMs };
    await db.deleteFrom("attempts").where("expires_at", "<=", now).execute();
    await db
        .insertInto("attempts")
        .values(limits.map(({ key }) => ({ ...row, counter: digest(key) })))
        .execute();
    for (const { key, max, message } of limits) {
        const { count } = await db
            .selectFrom("attempts")
            .select(db.fn.countAll().as("count"))
            .where("counter", "=", digest(key))
            .executeTakeFirst();
        if (count > max) {
            await forgetAttempt(db, id);
            throw new Refusal(message, { status: 429 });
        }
    }
    return id;
}
