// The server when its database or its process is taken away.
import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { sql } from "kysely";
import { range } from "../../core/lists.js";
import { eventually } from "../support/eventually.js";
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
            await eventually(async () => assert.equal((await WAITING.execute(trx)).rows.length, 4));
            await sql`SELECT pg_stat_clear_snapshot()`.execute(trx);
            await DROP_OTHERS.execute(trx);
            return answers;
        }),
    );
    assert.deepEqual(cut, [500, 500, 500, 500]);
    assert.deepEqual(await statuses(), [200, 200, 200, 200]);
});

/** A sync on a kept-alive connection, which the server has begun and whose body is still to come. */
async function beginSync(t, { url }, { token }) {
    const socket = connect(new URL(url).port, "127.0.0.1").on("error", () => {});
    t.after(() => socket.destroy());
    socket.write(
        `POST /sync HTTP/1.1\r\nhost: salon\r\nauthorization: Bearer ${token}\r\nexpect: 100-continue\r\n` +
            "content-type: application/json\r\ncontent-length: 2\r\n\r\n",
    );
    await once(socket, "data");
    return socket;
}

test(
    "SIGTERM answers a request under way, and doesn't wait for one that never ends",
    { timeout: 40_000 },
    async (t) => {
        const server = await startTestServer();
        t.after(() => server.stop("SIGKILL"));
        const owner = await server.signUp();
        const slow = await beginSync(t, server, owner);
        await beginSync(t, server, owner);
        const stopped = server.stop();
        await eventually(() => assert.rejects(server.call("GET /health")));
        slow.write("{}");
        assert.match(await text(slow), /^HTTP\/1.1 200/);
        assert.equal(await stopped, 0);
    },
);
