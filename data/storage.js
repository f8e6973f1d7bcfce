// Where records land, whether she made them or the server sent them: a table per type for the live ones,
// and the ledger for every version, tombstones included, with its place in the queue.
import { groupBy } from "../core/lists.js";
import { keyOf, rankOf } from "../core/merge.js";
import { fold, withoutEmoji } from "../core/text.js";
import { IN_KEYS, IN_LIST } from "./sql.js";

const searchKeyOf = ({ name, phone }) => (name ? `${fold(withoutEmoji(name))} ${phone ?? ""}` : null);

/** The ledger's rows for these records, by `keyOf`. */
export async function storedVersions(sql, records) {
    const keys = records.map(({ type, id }) => ({ type, id }));
    const rows = await sql.rows(`SELECT * FROM ledger WHERE ${IN_KEYS}`, keys);
    return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Stores any number of records in three statements a type, and notes their types in `tx.changed`. */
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
            `REPLACE INTO ledger (type, id, updatedAt, rev, rank, deleted, queued)
             SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ? FROM json_each(?)`,
            type,
            Number(queued),
            ofType.map((record) => [record.id, record.updatedAt, record.rev, rankOf(record), record.deleted]),
        );
        tx.changed.add(type);
    }
    tx.hasQueued ||= queued && records.length > 0;
}
