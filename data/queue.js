// The changes that the server hasn't acknowledged yet.
import { SYNC_LIMITS } from "../core/limits.js";
import { groupBy } from "../core/lists.js";
import { keyOf } from "../core/merge.js";
import { toIso } from "../core/time.js";
import { IN_LIST } from "./sql.js";
import { readSyncState } from "./writes.js";

const ENVELOPE_BYTES = 100;

async function withData(sql, versions) {
    const found = new Map();
    for (const [type, ofType] of groupBy(versions, (version) => version.type)) {
        const records = await sql.records(
            `SELECT data FROM ${type} WHERE id ${IN_LIST}`,
            ofType.map(({ id }) => id),
        );
        for (const data of records) found.set(keyOf({ type, id: data.id }), data);
    }
    return versions.map((version) => ({
        ...version,
        deleted: Boolean(version.deleted),
        data: found.get(keyOf(version)) ?? {},
    }));
}

/** The body of the next `POST /sync`: the oldest queued changes that fit in a page. */
export async function nextUpload(sql) {
    const { cursor, syncCount } = await readSyncState(sql);
    const versions = await sql.rows(
        "SELECT type, id, updatedAt, rev, deleted FROM ledger WHERE queued = 1 ORDER BY updatedAt LIMIT ?",
        SYNC_LIMITS.recordsUp,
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
    Boolean(await sql.row("SELECT 1 FROM ledger WHERE queued = 1 LIMIT 1"));

/** Takes sent records off the queue, each with its `refusal` if it has one, unless she has edited them since. */
export const markAnswered = (tx, answers) =>
    tx.run(
        `UPDATE ledger SET queued = 0, refusal = answer.value ->> 'refusal' FROM json_each(?) AS answer
         WHERE ledger.type = answer.value ->> 'type' AND ledger.id = answer.value ->> 'id'
           AND ledger.rev = answer.value ->> 'rev'`,
        answers.map(({ type, id, rev, refusal }) => ({ type, id, rev, refusal })),
    );

/** After a sign-in or a server restore: upload the whole book and pull from the start. */
export async function startOver(tx) {
    await tx.run("UPDATE ledger SET queued = 1, refusal = NULL");
    await tx.run("UPDATE syncState SET cursor = 0, syncCount = 0");
}

export const retryRefused = (tx) =>
    tx.run("UPDATE ledger SET queued = 1, refusal = NULL WHERE refusal IS NOT NULL");

export async function queueStatus(sql) {
    const { syncedAt } = await readSyncState(sql);
    const { queued } = await sql.row("SELECT count(*) AS queued FROM ledger WHERE queued = 1");
    const refused = await sql.rows(
        "SELECT type, id, deleted, refusal FROM ledger WHERE refusal IS NOT NULL ORDER BY updatedAt",
    );
    return { syncedAt, unsent: queued + refused.length, refused: await withData(sql, refused) };
}

/** A new account has nothing to pull, so its book needn't wait for a first sync. */
export const markPulled = (tx) => tx.run("UPDATE syncState SET syncedAt = ?", toIso(tx.now));
