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
