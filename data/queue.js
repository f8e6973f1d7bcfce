// The changes that the server hasn't acknowledged yet.
import { SYNC_LIMITS } from "../core/limits.js";
import { keyOf } from "../core/merge.js";
import { toIso } from "../core/time.js";
import { IN_KEYS } from "./sql.js";
import { withData } from "./storage.js";
import { readSyncState } from "./writes.js";

const ENVELOPE_BYTES = 150;

/** The ledger's `queued`: her own changes go up before a copy of what the server should already have. */
const [CHANGED, COPIED] = [1, 2];

/** The body of the next `POST /sync`: the oldest queued changes that fit in a page. */
export async function nextUpload(sql, pageSize = SYNC_LIMITS.recordsUp) {
    const { cursor, syncCount } = await readSyncState(sql);
    const versions = await sql.rows(
        "SELECT * FROM ledger WHERE queued > 0 ORDER BY queued, updatedAt LIMIT ?",
        pageSize,
    );
    const encoder = new TextEncoder();
    let bytes = ENVELOPE_BYTES;
    const records = (await withData(sql, versions)).filter((record) => {
        bytes += encoder.encode(JSON.stringify(record)).length + 1;
        return bytes <= SYNC_LIMITS.bytesUp;
    });
    return { cursor, syncCount, records };
}

export const hasQueued = async (sql) =>
    Boolean(await sql.row("SELECT 1 FROM ledger WHERE queued > 0 LIMIT 1"));

/** Of these `{ type, id }`, the `keyOf` of each that is queued or was refused. */
export async function unsentKeys(sql, keys) {
    const rows = await sql.rows(
        `SELECT type, id FROM ledger WHERE ${IN_KEYS} AND (queued OR refusal IS NOT NULL)`,
        keys.map(({ type, id }) => ({ type, id })),
    );
    return new Set(rows.map(keyOf));
}

/** Takes sent records off the queue, each with its `refusal` if it has one, unless she has edited them since. */
export const markAnswered = (tx, answers) =>
    answers.length > 0 &&
    tx.run(
        `UPDATE ledger SET queued = 0, refusal = answer.value ->> 'refusal' FROM json_each(?) AS answer
         WHERE ledger.type = answer.value ->> 'type' AND ledger.id = answer.value ->> 'id'
           AND ledger.rev = answer.value ->> 'rev'`,
        answers.map(({ type, id, rev, refusal }) => ({ type, id, rev, refusal })),
    );

/** After a sign-in or a server restore: upload the whole book and pull from the start. */
export async function startOver(tx) {
    await retryRefused(tx);
    // A payment that goes up no longer stands in for the server's (totals.js).
    await tx.run("UPDATE ledger SET updatedAt = 1 WHERE type = 'payment' AND updatedAt = 0");
    await tx.run("UPDATE ledger SET queued = ? WHERE queued = 0", COPIED);
    await tx.run("UPDATE syncState SET cursor = 0, syncCount = 0");
}

export const retryRefused = (tx) =>
    tx.run("UPDATE ledger SET queued = ?, refusal = NULL WHERE refusal IS NOT NULL", CHANGED);

export async function queueStatus(sql) {
    const { syncedAt } = await readSyncState(sql);
    const { queued } = await sql.row("SELECT count(*) AS queued FROM ledger WHERE queued > 0");
    const refused = await sql.rows("SELECT * FROM ledger WHERE refusal IS NOT NULL ORDER BY updatedAt");
    const records = await withData(sql, refused);
    return {
        syncedAt,
        unsent: queued + refused.length,
        refused: records.map((record, index) => ({ ...record, refusal: refused[index].refusal })),
    };
}

/** A new account has nothing to pull, so its book needn't wait for a first sync. */
export const markPulled = (tx) => tx.run("UPDATE syncState SET syncedAt = ?", toIso(tx.now));
