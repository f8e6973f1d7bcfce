// The `records` table: every owner's book, one row a record, in the order of the account's cursor.
import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { SYNC_LIMITS } from "../../core/limits.js";
import { chunksOf, groupBy, sum } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { columnsOf, INDEXED_COLUMNS } from "./columns.js";
import { addUse, growthOf, storedBytes, storeGrowth } from "./storageUse.js";

const REPLACED = ["updated_at", "rev", "changes", "deleted", "data", "seq", ...INDEXED_COLUMNS];

/** A record that the server itself writes or, without `data`, deletes. */
export const serverVersion = (type, id, data) => ({
    type,
    id,
    updatedAt: Date.now(),
    rev: randomUUID(),
    deleted: !data,
    data: data ?? {},
});

export const ownRecords = (db, ownerId) => db.selectFrom("records").where("owner_id", "=", ownerId);

const envelopeOf = ({ type, id, updated_at, rev, changes, deleted }) => ({
    type,
    id,
    updatedAt: updated_at,
    rev,
    ...(changes && { changes: JSON.parse(changes) }),
    deleted: deleted === 1,
});

export const fromRow = (row) => ({ ...envelopeOf(row), data: JSON.parse(row.data) });

const openJson = (object) => JSON.stringify(object).slice(0, -1);

/**
 * The JSON of `head` with the rows as its `records`. Their stored text is copied straight into one buffer: parsing a
 * page and writing it out as a string leaves megabytes that only a full garbage collection frees.
 */
export function jsonWithRecords(head, rows) {
    const records = rows.flatMap((row, index) => [
        `${index > 0 ? "," : ""}${openJson(envelopeOf(row))},"data":`,
        row.data,
        "}",
    ]);
    const pieces = [`${openJson(head)},"records":[`, ...records, "]}"];
    const json = Buffer.alloc(sum(pieces, (piece) => Buffer.byteLength(piece)));
    let written = 0;
    for (const piece of pieces) written += json.write(piece, written);
    return json;
}

/** The stored versions of these `{ type, id }`, by `keyOf`. */
export async function findRecords(db, ownerId, keys) {
    const found = new Map();
    for (const [type, ofType] of groupBy(keys, (key) => key.type)) {
        const ids = ofType.map((key) => key.id);
        const rows = await ownRecords(db, ownerId)
            .selectAll()
            .where("type", "=", type)
            .where("id", "in", ids)
            .execute();
        for (const row of rows) found.set(keyOf(row), fromRow(row));
    }
    return found;
}

/** Every live record of a type, a page at a time. SQLite answers at once, so other calls get a turn between pages. */
export async function* pagesOf(db, ownerId, type) {
    const live = ownRecords(db, ownerId).selectAll().where("type", "=", type).where("deleted", "=", 0);
    for (let after = ""; ; await setImmediate()) {
        const rows = await live.where("id", ">", after).orderBy("id").limit(SYNC_LIMITS.recordsUp).execute();
        if (rows.length === 0) return;
        yield rows.map(fromRow);
        after = rows.at(-1).id;
    }
}

/** The rows of one reply. Sizes are read first, so that what doesn't fit is never in memory. */
export async function pageAfter(db, ownerId, cursor) {
    const newer = ownRecords(db, ownerId).where("seq", ">", cursor).orderBy("seq");
    const sizes = await newer.select(storedBytes.as("bytes")).limit(SYNC_LIMITS.recordsDown).execute();
    let total = 0;
    const fitting = sizes.filter(({ bytes }) => (total += bytes) <= SYNC_LIMITS.bytesDown);
    return newer.selectAll().limit(Math.max(fitting.length, 1)).execute();
}

/**
 * Stores records under the account's lock, each at the next cursor value, and moves `account.cursor` on.
 * `replaced` is what `findRecords` gives for them, from a caller that has it already.
 */
export async function storeRecords(trx, account, records, replaced) {
    if (records.length === 0) return;
    const stored = replaced ?? (await findRecords(trx, account.id, records));
    const growth = new Map();
    for (const record of records) addUse(growth, record.type, growthOf(record, stored.get(keyOf(record))));
    await storeGrowth(trx, account.id, growth);

    const rows = records.map((record, index) => ({
        owner_id: account.id,
        type: record.type,
        id: record.id,
        updated_at: record.updatedAt,
        rev: record.rev,
        changes: record.changes ? JSON.stringify(record.changes) : null,
        deleted: Number(record.deleted),
        data: JSON.stringify(record.data),
        seq: account.cursor + index + 1,
        ...columnsOf(record),
    }));
    const replace = (row) =>
        Object.fromEntries(REPLACED.map((column) => [column, row.ref(`excluded.${column}`)]));
    for (const chunk of chunksOf(rows, SYNC_LIMITS.recordsUp)) {
        await trx
            .insertInto("records")
            .values(chunk)
            .onConflict((conflict) => conflict.columns(["owner_id", "type", "id"]).doUpdateSet(replace))
            .execute();
    }
    account.cursor += records.length;
    await trx.updateTable("accounts").set({ cursor: account.cursor }).where("id", "=", account.id).execute();
}
