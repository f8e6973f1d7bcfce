// The server's schema, the same on SQLite and PostgreSQL. A released step never changes: add one to the end.
// Times are milliseconds.
import { sql } from "kysely";

const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const owned = (column) => column.notNull().references("accounts.id").onDelete("cascade");

export const MIGRATIONS = {
    "001-accounts-and-records": {
        async up({ schema }) {
            await schema
                .createTable("accounts")
                .addColumn("id", "text", key)
                .addColumn("email", "text", (column) => column.notNull().unique())
                .addColumn("password_hash", "text", required)
                .addColumn("cursor", "bigint", required)
                .addColumn("slug", "text", (column) => column.unique())
                .execute();

            await schema
                .createTable("sessions")
                .addColumn("token_hash", "text", key)
                .addColumn("owner_id", "text", owned)
                .addColumn("sync_count", "bigint", required)
                .execute();
            await schema.createIndex("sessions_by_owner").on("sessions").column("owner_id").execute();

            await schema.createTable("retired_tokens").addColumn("token_hash", "text", key).execute();

            await schema
                .createTable("reset_codes")
                .addColumn("owner_id", "text", (column) => key(owned(column)))
                .addColumn("code_hash", "text", required)
                .addColumn("expires_at", "bigint", required)
                .addColumn("tries", "integer", required)
                .execute();

            await schema
                .createTable("attempts")
                .addColumn("id", "text", required)
                .addColumn("counter", "text", required)
                .addColumn("subject", "text", required)
                .addColumn("expires_at", "bigint", required)
                .addPrimaryKeyConstraint("attempts_key", ["id", "counter"])
                .execute();
            await schema.createIndex("attempts_by_counter").on("attempts").column("counter").execute();
            await schema.createIndex("attempts_by_expiry").on("attempts").column("expires_at").execute();

            await schema
                .createTable("records")
                .addColumn("owner_id", "text", owned)
                .addColumn("type", "text", required)
                .addColumn("id", "text", required)
                .addColumn("updated_at", "bigint", required)
                .addColumn("rev", "text", required)
                .addColumn("deleted", "integer", required)
                .addColumn("data", "text", required)
                .addColumn("seq", "bigint", required)
                .addColumn("busy_from", "bigint")
                .addColumn("busy_until", "bigint")
                .addColumn("released_by", "text")
                .addPrimaryKeyConstraint("records_key", ["owner_id", "type", "id"])
                .execute();
            await schema.createIndex("records_by_seq").on("records").columns(["owner_id", "seq"]).execute();
            await schema
                .createIndex("records_by_busy")
                .on("records")
                .columns(["owner_id", "busy_until"])
                .execute();
        },
    },
    "002-ended-sessions": {
        async up({ schema }) {
            await schema
                .createTable("ended_sessions")
                .addColumn("token_hash", "text", key)
                .addColumn("owner_id", "text", owned)
                .execute();
            await schema
                .createIndex("ended_sessions_by_owner")
                .on("ended_sessions")
                .column("owner_id")
                .execute();
        },
    },
    "003-changes-by-part": {
        up: ({ schema }) => schema.alterTable("records").addColumn("changes", "text").execute(),
    },
    "004-link-secrets": {
        up: ({ schema }) => schema.alterTable("accounts").addColumn("link_secret", "text").execute(),
    },
    "005-storage-use": {
        async up(db) {
            await db.schema
                .createTable("storage_use")
                .addColumn("owner_id", "text", owned)
                .addColumn("type", "text", required)
                .addColumn("live", "bigint", required)
                .addColumn("bytes", "bigint", required)
                .addPrimaryKeyConstraint("storage_use_key", ["owner_id", "type"])
                .execute();
            await sql`INSERT INTO storage_use
                SELECT owner_id, type, sum(1 - deleted), sum(octet_length(data) + coalesce(octet_length(changes), 0) + 200)
                FROM records GROUP BY owner_id, type`.execute(db);
        },
    },
    // upgrade.js fills these columns, account by account.
    "006-records-by-client": {
        async up({ schema }) {
            await schema
                .alterTable("accounts")
                .addColumn("format", "integer", (column) => column.notNull().defaultTo(2))
                .execute();
            for (const [name, type] of Object.entries({
                client_id: "text",
                visit_id: "text",
                cents: "integer",
                reference: "text",
            }))
                await schema.alterTable("records").addColumn(name, type).execute();
            await schema
                .createIndex("records_by_client")
                .on("records")
                .columns(["owner_id", "client_id", "visit_id", "cents"])
                .execute();
            await schema
                .createIndex("records_by_reference")
                .on("records")
                .columns(["owner_id", "reference"])
                .where("reference", "is not", null)
                .execute();
        },
    },
    "007-export-links": {
        up: ({ schema }) =>
            schema
                .createTable("export_links")
                .addColumn("token_hash", "text", key)
                .addColumn("owner_id", "text", owned)
                .addColumn("expires_at", "bigint", required)
                .execute(),
    },
};
