// Single fields of the records' JSON, read by the database. A record may be 100 KB long and an account may hold
// thousands, so a public call never loads whole records that it hasn't asked for by id.
import { sql, SqliteAdapter } from "kysely";

const SQLITE = {
    field: (name) => sql`data ->> ${sql.lit(name)}`,
    fields: (names) =>
        sql`json_object(${sql.join(names.map((name) => sql`${sql.lit(name)}, data -> ${sql.lit(name)}`))})`,
};

// PostgreSQL reads no field of a text that has an escaped NUL or half an emoji anywhere.
const READABLE = sql`regexp_replace(data, ${"\\\\u(0000|d[89a-f]..)"}, ${"\\\\ufffd"}, 'g')::json`;

const POSTGRES = {
    field: (name) => sql`${READABLE} ->> ${sql.lit(name)}`,
    fields: (names) =>
        sql`(SELECT json_object_agg(key, value)::text FROM json_each(${READABLE}) WHERE key IN (${sql.join(names)}))`,
};

const dialectOf = (db) => (db.getExecutor().adapter instanceof SqliteAdapter ? SQLITE : POSTGRES);

/** SQL for a text field of a record. */
export const fieldOf = (db, name) => dialectOf(db).field(name);

/** The `id` and the fields `names` of each live record that `query` finds, with any column that it selects. */
export async function readFields(db, query, names) {
    const rows = await query.select(["id", dialectOf(db).fields(names).as("fields")]).execute();
    return rows.map(({ fields, ...columns }) => ({ ...JSON.parse(fields), ...columns }));
}
