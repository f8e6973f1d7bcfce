import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { client } from "../support/salon.js";
import { PASSWORD, startTestServer, withDatabase } from "../support/server.js";
import { isPostgres, newStorage } from "../support/storage.js";

const syncFrom = (server, owner, { cursor, syncCount }, records) =>
    server.call("POST /sync", { cursor, syncCount, records }, owner);

/** Stands in for a full disk: the tables that a sync writes can still be read. */
const refuseWrites = (settings) =>
    withDatabase(settings, async (db) => {
        const action = isPostgres ? "EXECUTE FUNCTION no_room()" : "BEGIN SELECT RAISE(FAIL, 'no room'); END";
        if (isPostgres)
            await sql`CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END'`.execute(
                db,
            );
        for (const table of ["accounts", "sessions"])
            await sql.raw(`CREATE TRIGGER full_${table} BEFORE UPDATE ON ${table} ${action}`).execute(db);
    });

test("an empty poll works when nothing can be written", async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const owner = await server.signUp();
    const last = await owner.sync([client("ana", "Ana")]);
    await refuseWrites(server.env);
    const { body } = await syncFrom(server, owner, last);
    assert.deepEqual(body, { ...last, records: [], serverTime: body.serverTime });
    assert.equal((await syncFrom(server, owner, last, [client("bia", "Bia")])).status, 500);
});

test("a phone that only pulled since the backup learns of a restore, even at the same cursor", async (t) => {
    const original = await startTestServer();
    const owner = await original.signUp();
    const other = (await original.call("POST /auth/signin", { email: owner.email, password: PASSWORD })).body;
    const before = await owner.sync([client("ana", "Ana")]);
    await original.stop();
    const backup = await newStorage(original.env);

    const later = await startTestServer(original.env);
    await syncFrom(later, other, {}, [client("lost", "Bia")]);
    const pulled = (await syncFrom(later, owner, before)).body;
    await later.stop();

    const restored = await startTestServer(backup);
    t.after(() => restored.stop());
    assert.equal((await syncFrom(restored, other, {}, [client("new", "Cris")])).body.latest, pulled.cursor);
    assert.equal((await syncFrom(restored, owner, pulled)).body.restored, true);
});
