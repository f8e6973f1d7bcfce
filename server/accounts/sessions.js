import { Refusal } from "../../core/refusal.js";
import { digest, newToken } from "../secrets.js";

export async function startSession(db, ownerId) {
    const token = newToken();
    await db
        .insertInto("sessions")
        .values({ token_hash: digest(token), owner_id: ownerId, sync_count: 0 })
        .execute();
    return { token, ownerId };
}

export const endSession = (db, session) =>
    db.deleteFrom("sessions").where("token_hash", "=", session.token_hash).execute();

/** Their phones still hold the book, so the tokens are remembered for `retireTokens`. */
export async function endOtherSessions(trx, ownerId, keptSession) {
    const isOther = (row) =>
        row("owner_id", "=", ownerId).and("token_hash", "!=", keptSession?.token_hash ?? "");
    const sessions = trx.selectFrom("sessions").select(["token_hash", "owner_id"]).where(isOther);
    await trx.insertInto("ended_sessions").columns(["token_hash", "owner_id"]).expression(sessions).execute();
    await trx.deleteFrom("sessions").where(isOther).execute();
}

/** Keeps an ownerless hash of every token that a phone may still hold, so that each gets 410. */
export async function retireTokens(trx, ownerId) {
    for (const table of ["sessions", "ended_sessions"]) {
        const tokens = trx.selectFrom(table).select("token_hash").where("owner_id", "=", ownerId);
        await trx.insertInto("retired_tokens").columns(["token_hash"]).expression(tokens).execute();
    }
}

export const accountGone = () => new Refusal("Esta conta foi excluída.", { status: 410 });

/**
 * A route hook that sets `request.session`. Only the token of a deleted account gets 410, on which a phone
 * wipes its book; any other unknown token gets 401, so a server that lost its data wipes nothing.
 */
export const requireSession = (db) => async (request) => {
    const hash = digest(request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? "");
    const lookUp = (table) =>
        db.selectFrom(table).selectAll().where("token_hash", "=", hash).executeTakeFirst();
    request.session = await lookUp("sessions");
    if (request.session) return;
    throw (await lookUp("retired_tokens"))
        ? accountGone()
        : new Refusal("Entre de novo para continuar.", { status: 401 });
};
