import * as z from "zod";
import { SYNC_LIMITS } from "../../core/limits.js";
import { withAccountLock } from "../accounts/accounts.js";
import { requireSession } from "../accounts/sessions.js";
import { parseInput } from "../errors.js";
import { newToken } from "../secrets.js";
import { jsonWithRecords, pageAfter } from "./records.js";
import { takeUploads } from "./upload.js";

const syncRequest = z.object({
    cursor: z.int().min(0).default(0),
    syncCount: z.int().min(0).default(0),
    sentAt: z.int().optional(),
    records: z.array(z.unknown()).max(SYNC_LIMITS.recordsUp).default([]),
});

/** What the phone signs answer links with. It is given at the account's first sync, and never changes. */
async function linkSecretOf(trx, account) {
    if (account.link_secret) return account.link_secret;
    const secret = newToken();
    await trx.updateTable("accounts").set({ link_secret: secret }).where("id", "=", account.id).execute();
    return secret;
}

/** A phone that has seen more than this database remembers means that it came from an older backup. */
const isRestored = (account, session, request) =>
    request.syncCount > session.sync_count || request.cursor > account.cursor;

function replyOf({ latest, rows = [], refused = [], restored = false, syncCount, linkSecret }) {
    const cursor = rows.at(-1)?.seq ?? latest;
    const head = {
        cursor,
        more: cursor < latest,
        latest,
        syncCount,
        restored,
        linkSecret,
        serverTime: Date.now(),
        refused,
    };
    return jsonWithRecords(head, rows);
}

/**
 * The reply to a poll with nothing to send or fetch, or null. It teaches the phone nothing that a restore could lose,
 * so it isn't counted and writes nothing.
 */
async function emptyPoll(db, session, request) {
    if (request.records.length > 0) return null;
    const account = await db
        .selectFrom("accounts")
        .select(["cursor", "link_secret"])
        .where("id", "=", session.owner_id)
        .executeTakeFirst();
    if (!account?.link_secret || request.cursor < account.cursor || isRestored(account, session, request))
        return null;
    return replyOf({
        latest: account.cursor,
        syncCount: session.sync_count,
        linkSecret: account.link_secret,
    });
}

async function sync(trx, account, session, request, receivedAt) {
    const restored = isRestored(account, session, request);
    // After a restore the count stands still, so that a phone which misses this reply is told again.
    const syncCount = session.sync_count + (restored ? 0 : 1);
    await trx
        .updateTable("sessions")
        .set({ sync_count: syncCount })
        .where("token_hash", "=", session.token_hash)
        .execute();

    const refused = await takeUploads(trx, account, request, receivedAt);
    const rows = await pageAfter(trx, account.id, restored ? 0 : request.cursor);
    return replyOf({
        latest: account.cursor,
        rows,
        refused,
        restored,
        syncCount,
        linkSecret: await linkSecretOf(trx, account),
    });
}

export async function syncRoutes(app, { db }) {
    app.post(
        "/sync",
        { onRequest: requireSession(db), bodyLimit: SYNC_LIMITS.bytesUp },
        async ({ session, body }, reply) => {
            const request = parseInput(syncRequest, body);
            const receivedAt = Date.now();
            const json =
                (await emptyPoll(db, session, request)) ??
                (await withAccountLock(db, session.owner_id, (trx, account) =>
                    sync(trx, account, session, request, receivedAt),
                ));
            return reply.type("application/json; charset=utf-8").send(json);
        },
    );
}
