// How much each account stores, by type. It is kept beside the records, since adding them up would read a whole book.
import { sql } from "kysely";

/** What a row costs beside its JSON: its keys, version and indexes. */
const ROW_BYTES = 200;

/** A stored row's size, which neither database needs to read the text for. */
export const storedBytes = sql`octet_length(data) + coalesce(octet_length(changes), 0) + ${sql.lit(ROW_BYTES)}`;

const jsonBytes = (value) => (value ? Buffer.byteLength(JSON.stringify(value)) : 0);

const footprintOf = (record) =>
    record
        ? {
              live: Number(!record.deleted),
              bytes: jsonBytes(record.data) + jsonBytes(record.changes) + ROW_BYTES,
          }
        : { live: 0, bytes: 0 };

/** The `{ live, bytes }` that storing `record` adds, in place of `replaced` if there is one. */
export function growthOf(record, replaced) {
    const [is, was] = [footprintOf(record), footprintOf(replaced)];
    return { live: is.live - was.live, bytes: is.bytes - was.bytes };
}

/** Adds to a Map from each type to its `{ live, bytes }`. */
export function addUse(use, type, growth) {
    const { live = 0, bytes = 0 } = use.get(type) ?? {};
    use.set(type, { live: live + growth.live, bytes: bytes + growth.bytes });
}

export async function readUse(db, ownerId) {
    const rows = await db.selectFrom("storage_use").selectAll().where("owner_id", "=", ownerId).execute();
    return new Map(rows.map((row) => [row.type, row]));
}

export const storeGrowth = (trx, ownerId, growth) =>
    trx
        .insertInto("storage_use")
        .values([...growth].map(([type, { live, bytes }]) => ({ owner_id: ownerId, type, live, bytes })))
        .onConflict((conflict) =>
            conflict.columns(["owner_id", "type"]).doUpdateSet({
                live: sql`storage_use.live + excluded.live`,
                bytes: sql`storage_use.bytes + excluded.bytes`,
            }),
        )
        .execute();
