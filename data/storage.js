// Where records land, whether she made them or the server sent them: a table per type for the live ones,
// and the ledger for every version, tombstones included, with its place in the queue.
import { groupBy } from "../core/lists.js";
import { keyOf } from "../core/merge.js";
import { fold, withoutEmoji } from "../core/text.js";
import { IN_KEYS, IN_LIST } from "./sql.js";

const searchKeyOf = ({ name, phone }) => (name ? `${fold(withoutEmoji(name))} ${phone ?? ""}` : null);

/** The whole records for these rows of the ledger. */
export async function withData(sql, versions) {
    const found = new Map();
    for (const [type, ofType] of groupBy(versions, (version) => version.type)) {
        const records = await sql.records(
            `SELECT data FROM ${type} WHERE id ${IN_LIST}`,
            ofType.map(({ id }) => id),
        );
        for (const data of records) found.set(keyOf({ type, id: data.id }), data);
    }
    return versions.map(({ type, id, updatedAt, rev, changes, deleted }) => ({
        type,
        id,
        updatedAt,
        rev,
        ...(changes && { changes: JSON.parse(changes) }),
        deleted: Boolean(deleted),
        data: found.get(keyOf({ type, id })) ?? {},
    }));
}

/** What this phone has of these `{ type, id }`, tombstones included, by `keyOf`. */
export async function storedRecords(sql, keys) {
    const versions = await sql.rows(
        `SELECT * FROM ledger WHERE ${IN_KEYS}`,
        keys.map(({ type, id }) => ({ type, id })),
    );
    return new Map((await withData(sql, versions)).map((record) => [keyOf(record), record]));
}

/** Stores any number of records in three statements a type. */
export async function storeRecords(tx, records, { queued }) {
    for (const [type, ofType] of groupBy(records, (record) => record.type)) {
        const live = ofType.filter((record) => !record.deleted);
        await tx.run(
            `DELETE FROM ${type} WHERE id ${IN_LIST}`,
            ofType.map((record) => record.id),
        );
        await tx.run(
            `INSERT INTO ${type} (id, data, searchKey) SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
            live.map(({ id, data }) => [id, JSON.stringify({ ...data, id }), searchKeyOf(data)]),
        );
        await tx.run(
            `REPLACE INTO ledger (type, id, updatedAt, rev, changes, deleted, queued)
             SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ? FROM json_each(?)`,
            type,
            Number(queued),
            ofType.map(({ id, updatedAt, rev, changes, deleted }) => [id, updatedAt, rev, changes, deleted]),
        );
        tx.noteChange(type, queued);
    }
}
