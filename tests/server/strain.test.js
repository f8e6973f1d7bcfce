// The server when its database or its process is taken away.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { range } from "../../core/lists.js";
import { client } from "../support/salon.js";
import { startTestServer, withDatabase } from "../support/server.js";
import { isPostgres } from "../support/storage.js";

const DROP_OTHERS = sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`;
const WAITING = sql`SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND NOT granted`;

test("syncs that lose PostgreSQL get errors, and the next ones work", { skip: !isPostgres }, async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const owner = await server.signUp();
    const upload = (index) => server.call("POST /sync", { records: [client(`c${index}`, "Ana")] }, owner);
    const statuses = async () => (await Promise.all(range(4).map(upload))).map(({ status }) => status);
    const cut = await withDatabase(server.env, (db) =>
        db.transaction().execute(async (trx) => {
            await sql`LOCK TABLE accounts`.execute(trx);
            const answers = statuses();
            for (const _try of range(400)) if ((await WAITING.execute(trx)).rows.length < 4) await sleep(50);
            await sql`SELECT pg_stat_clear_snapshot()`.execute(trx);
            await DROP_OTHERS.execute(trx);
            return answers;
        }),
    );
    assert.deepEqual(cut, [500, 500, 500, 500]);
    assert.deepEqual(await statuses(), [200, 200, 200, 200]);
});
