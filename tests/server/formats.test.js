// Databases written by each release must open whole in this one. Never edit a fixture: add a folder.
import assert from "node:assert/strict";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { pick } from "../../core/lists.js";
import { reminderDraft } from "../../core/messaging/drafts.js";
import { openedStamp } from "../../core/messaging/stamps.js";
import { readReport } from "../../data/queries/finance.js";
import { allProducts } from "../../data/queries/stock.js";
import { visitById } from "../../data/queries/visits.js";
import { nextUpload } from "../../data/queue.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { ZONE } from "../support/samples.js";
import { PASSWORD, startTestServer, withDatabase } from "../support/server.js";
import { isPostgres, newStorage, tempFolder } from "../support/storage.js";

const FIXTURES = fileURLToPath(new URL("../fixtures/", import.meta.url));

function copyOf(fixture, name, folder = tempFolder()) {
    copyFileSync(join(FIXTURES, fixture, name), join(folder, name));
    return join(folder, name);
}

async function serverStorageFrom(fixture) {
    const storage = await newStorage();
    if (isPostgres) {
        const client = new pg.Client(storage.DATABASE_URL);
        await client.connect();
        await client
            .query(readFileSync(join(FIXTURES, fixture, "postgres.sql"), "utf8"))
            .finally(() => client.end());
    } else copyOf(fixture, "salon.sqlite", storage.DATA_DIR);
    return storage;
}

for (const fixture of readdirSync(FIXTURES)) {
    const expected = JSON.parse(readFileSync(join(FIXTURES, fixture, "expected.json")));

    test(`the phone's database of ${fixture} opens whole, with its queue`, async () => {
        const book = await openPhone({ path: copyOf(fixture, "phone.db"), ownerId: expected.ownerId });
        assert.deepEqual(pick(await contentsOf(book), Object.keys(expected.phone)), expected.phone);
        assert.deepEqual(
            (await book.read(nextUpload)).records.map(({ data }) => data.name),
            ["Ainda não enviada"],
        );
        assert.equal((await book.read(visitById, expected.remindedId)).messages[0].text, "Oi, Ceição!");
        assert.equal((await book.read(readReport, ZONE, "2027-01-01", "month")).total.profit, 5000);
        assert.equal((await book.read(allProducts))[0].quantity, 1.5);
    });

    test(`the server's database of ${fixture} opens whole, with its password and link`, async (t) => {
        const server = await startTestServer(await serverStorageFrom(fixture));
        t.after(() => server.stop());
        const { token } = (
            await server.call("POST /auth/signin", { email: expected.email, password: PASSWORD })
        ).body;
        assert.deepEqual(
            (await server.call("POST /sync", { cursor: 0 }, { token })).body.records,
            expected.server,
        );
        assert.equal((await server.call(`GET /public/${expected.slug}`)).body.name, "Studio Bela");
    });
}

test("format 1 is pulled again from the start, and its reminder still counts", async () => {
    const { ownerId, remindedId } = JSON.parse(readFileSync(join(FIXTURES, "format-1/expected.json")));
    const book = await openPhone({ path: copyOf("format-1", "phone.db"), ownerId });
    assert.equal((await book.read(nextUpload)).cursor, 0);
    assert.ok(openedStamp(reminderDraft([await book.read(visitById, remindedId)], { zone: ZONE, now: 0 })));
});

test("a phone database from a newer release is refused, untouched", async () => {
    const path = copyOf("format-1", "phone.db");
    new Sqlite(path).exec("PRAGMA user_version = 999").close();
    const before = readFileSync(path);
    await assert.rejects(openPhone({ path }), /versão mais nova do aplicativo/);
    assert.deepEqual(readFileSync(path), before);
});

test("a server database from a newer release is refused, untouched", async () => {
    const storage = await serverStorageFrom("format-1");
    await withDatabase(storage, (db) =>
        db.insertInto("kysely_migration").values({ name: "999-future", timestamp: "2999" }).execute(),
    );
    const files = () =>
        readdirSync(storage.DATA_DIR).map((name) => readFileSync(join(storage.DATA_DIR, name)));
    const before = files();
    await assert.rejects(startTestServer(storage), /written by a newer release, and was left untouched/);
    assert.deepEqual(files(), before);
});
