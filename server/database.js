import { existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as after } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { Kysely, Migrator, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import { MIGRATIONS } from "./migrations.js";
import { SetupError } from "./settings.js";

export const sqliteFile = (folder) => join(folder, "salon.sqlite");

export const placeOf = ({ DATABASE_URL, DATA_DIR }) =>
    DATABASE_URL ? "at DATABASE_URL" : `in DATA_DIR (${DATA_DIR})`;

/** For an operator's commands: given the wrong folder, they must not start an empty database there. */
export function mustHaveDatabase(settings) {
    if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings.DATA_DIR)))
        throw new SetupError(
            `There is no database ${placeOf(settings)}. Use the server's own user and settings.`,
        );
}

export function openSqlite(file, options) {
    try {
        return new Sqlite(file, options);
    } catch (error) {
        if (!/bindings file|NODE_MODULE_VERSION/.test(error.message)) throw error;
        throw new Error(
            "SQLite's driver isn't built for this Node. Install again, letting npm run the script of better-sqlite3 as docs/hosting.md shows",
        );
    }
}

function sqliteDialect(folder) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    const database = openSqlite(sqliteFile(folder));
    // An acknowledged write survives a power cut, and a deleted account leaves no bytes behind.
    database.exec("PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON");
    // Kysely prepares every query anew, and a statement's native memory is freed only at a full garbage collection.
    const statements = new LRUCache({ max: 40, memoMethod: (text) => database.prepare(text) });
    return new SqliteDialect({
        database: { prepare: (text) => statements.memo(text), close: () => database.close() },
    });
}

async function postgresDialect(connectionString) {
    const { default: pg } = await import("pg");
    // Every bigint here is milliseconds or a counter, well inside a JavaScript number.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);
    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
    // A dropped connection fails its query and is replaced. It also emits an event, on the pool when idle and on
    // itself when in use, which would end the process if unheard.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    return new PostgresDialect({ pool });
}

const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

async function refuseNewer(db) {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    if (!tables.some((table) => table.name === "kysely_migration")) return;
    const applied = await db.selectFrom("kysely_migration").select("name").execute();
    if (applied.some(({ name }) => !MIGRATIONS[name])) {
        throw new Error("it was written by a newer release, and was left untouched. Upgrade this server");
    }
}

async function migrate(db) {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    // Kysely wraps migrations in a transaction only on PostgreSQL.
    if (isSqlite(db)) await sql`BEGIN IMMEDIATE`.execute(db);
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    if (isSqlite(db)) await sql`COMMIT`.execute(db);
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }) {
    let db;
    try {
        db = new Kysely({
            dialect: DATABASE_URL ? await postgresDialect(DATABASE_URL) : sqliteDialect(DATA_DIR),
        });
        await refuseNewer(db);
        if (isSqlite(db)) await sql`PRAGMA journal_mode = WAL`.execute(db);
        await migrate(db);
        return db;
    } catch (error) {
        await db?.destroy();
        throw new SetupError(
            `Can't open the database ${placeOf({ DATABASE_URL, DATA_DIR })}: ${error.message || error.code}.`,
        );
    }
}

/** Empties SQLite's write-ahead log, which would otherwise keep old copies of deleted rows. */
export async function dropDeletedPages(db) {
    if (isSqlite(db)) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}

/** Whether the database answers a query within three seconds. */
export const isAnswering = (db) =>
    Promise.race([
        db
            .selectFrom("accounts")
            .select("id")
            .limit(1)
            .execute()
            .then(
                () => true,
                () => false,
            ),
        after(3000, false, { ref: false }),
    ]);
