// Databases written by each release must open whole in this one. Never edit a fixture: add a folder.
import assert from "node:assert/strict";
import { copyFileSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { pick, without } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { reminderDraft } from "../../core/messaging/drafts.js";
import { kindOf } from "../../core/messaging/kinds.js";
import { openedStamp } from "../../core/messaging/stamps.js";
import { isOwn } from "../../core/messaging/templates.js";
import { toIso } from "../../core/time.js";
import { TOTAL_FIELDS } from "../../core/totals.js";
import { removePayment } from "../../data/edits/payments.js";
import { takeIncoming } from "../../data/incoming.js";
import { readReport } from "../../data/queries/finance.js";
import { allProducts } from "../../data/queries/stock.js";
import { visitById } from "../../data/queries/visits.js";
import { nextUpload } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { appointment } from "../support/salon.js";
import { at, ZONE } from "../support/samples.js";
import { PASSWORD, startTestServer, withDatabase } from "../support/server.js";
import { isPostgres, newStorage, tempFolder } from "../support/storage.js";
import { postTo } from "../support/twoPhones.js";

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

/** The amounts that each fixture's totals or payments stand for. */
const AMOUNTS = {
    "format-1": [8000],
    "format-2": [1000, 2000, 8000],
    "format-3": [-1500, 1000, 16000, 2000, 2500, 3500, 4000, 4500, 8000, 8000],
};

const amountsOn = async (book) => (await contentsOf(book)).payment.map(({ cents }) => cents).sort();

/** The fixture's phone, on which its own release has changed the `totals` of a visit and not yet sent that. */
function withUnsent(fixture, id, totals) {
    const path = copyOf(fixture, "phone.db");
    const database = new Sqlite(path);
    database
        .prepare("UPDATE appointment SET data = json_patch(data, ?) WHERE id = ?")
        .run(JSON.stringify(totals), id);
    database.prepare("UPDATE ledger SET queued = 1 WHERE type = 'appointment' AND id = ?").run(id);
    database.close();
    return path;
}

for (const fixture of ["format-1", "format-2"]) {
    test(`${fixture}: an unsent payment and a phone that upgrades later lose and double nothing`, async (t) => {
        const { email, ownerId, remindedId, phone } = JSON.parse(
            readFileSync(join(FIXTURES, fixture, "expected.json")),
        );
        const {
            receivedCents = 0,
            paidAt,
            earlierPayments,
        } = phone.appointment.find(({ id }) => id === remindedId);
        const path = withUnsent(fixture, remindedId, {
            paymentStatus: "paid",
            receivedCents: null,
            paidAt: toIso(Date.now()),
            earlierPayments: earlierPayments && `${earlierPayments}\n${receivedCents},pix,${paidAt}`,
        });
        const first = await openPhone({ path, ownerId });
        const all = [...AMOUNTS[fixture], 8000 - receivedCents].sort();
        assert.deepEqual(await amountsOn(first), all);

        const server = await startTestServer(await serverStorageFrom(fixture));
        t.after(() => server.stop());
        const post = postTo(
            server,
            (await server.call("POST /auth/signin", { email, password: PASSWORD })).body,
        );
        await syncBook(first, post);
        assert.deepEqual(await amountsOn(first), all);

        const mistake = (await contentsOf(first)).payment.find(
            ({ appointmentId }) => appointmentId !== remindedId,
        );
        await first.write(removePayment, mistake.id);
        await syncBook(first, post);
        const late = await openPhone({ path: copyOf(fixture, "phone.db"), ownerId });
        for (const book of [late, first]) await syncBook(book, post);
        assert.deepEqual(await amountsOn(late), all.slice(0, -1));
        assert.deepEqual((await contentsOf(late)).payment, (await contentsOf(first)).payment);
    });
}

test("a total that a 1.1 server sends stands as a payment until the server says otherwise", async () => {
    const book = await openPhone();
    const pull = (data, updatedAt) =>
        book.write(takeIncoming, [
            { ...appointment("visit", "ana", at("2027-01-05 10:00"), data), updatedAt },
        ]);
    await pull({ receivedCents: 5000, status: "no_show" }, 1000);
    assert.equal((await book.read(readReport, ZONE, "2027-01-01", "month")).total.kept, 5000);
    await pull({}, 2000);
    assert.deepEqual([await amountsOn(book), (await book.read(nextUpload)).records], [[], []]);
});

/** Without the fields that only serve to convert totals. */
const byKey = (records) =>
    Object.fromEntries(
        records.map((record) => [
            keyOf(record),
            { ...record, data: without(record.data, ["earlierPayments", "countedCents"]) },
        ]),
    );

for (const fixture of readdirSync(FIXTURES)) {
    const expected = JSON.parse(readFileSync(join(FIXTURES, fixture, "expected.json")));

    // She has rewritten the thank-you. The other templates are her own, or the defaults of their release.
    const onServer = expected.server.filter(({ type }) => type === "messageTemplate");
    for (const template of [...expected.phone.messageTemplate, ...onServer.map(({ data }) => data)])
        if (template.body && !isOwn(template) && template.kind !== "thanks")
            template.body = kindOf(template).body;

    test(`the phone's database of ${fixture} opens whole, with its queue`, async () => {
        const book = await openPhone({ path: copyOf(fixture, "phone.db"), ownerId: expected.ownerId });
        assert.deepEqual(pick(await contentsOf(book), Object.keys(expected.phone)), {
            ...expected.phone,
            appointment: expected.phone.appointment.map((visit) => without(visit, TOTAL_FIELDS)),
        });
        assert.deepEqual(await amountsOn(book), AMOUNTS[fixture]);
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
        const { records } = (await server.call("POST /sync", { cursor: 0 }, { token })).body;

        const payments = records.filter(({ type, deleted }) => type === "payment" && !deleted);
        assert.deepEqual(byKey(records), { ...byKey(payments), ...byKey(expected.server) });
        assert.deepEqual(payments.map(({ data }) => data.cents).sort(), AMOUNTS[fixture]);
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
