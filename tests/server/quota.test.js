import assert from "node:assert/strict";
import { after, test } from "node:test";
import { QUOTAS } from "../../core/limits.js";
import { range } from "../../core/lists.js";
import { saveClient } from "../../data/edits/clients.js";
import { queueStatus, retryRefused } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { MIGRATIONS } from "../../server/migrations.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { client } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { startTestServer, withDatabase } from "../support/server.js";
import { postTo } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const PADDING = Object.fromEntries(range(49).map((index) => [`pad${index}`, "x".repeat(2000)]));
const tombstone = (type, id) => wire(type, id, {}, { deleted: true });
const hours = (id) => wire("workingHours", id, { weekday: 1, start: "09:00", end: "18:00" });
const idsOf = (records) => records.map(({ id }) => id);

/** Counts as used all but `room` bytes of the account, without uploading them. */
const leaveRoom = ({ ownerId }, room) =>
    withDatabase(server.env, async (db) => {
        const used = await db.selectFrom("storage_use").selectAll().where("owner_id", "=", ownerId).execute();
        const bytes = used.reduce((left, row) => left - row.bytes, QUOTAS.accountBytes - room);
        await db
            .insertInto("storage_use")
            .values({ owner_id: ownerId, type: "expense", live: 0, bytes })
            .execute();
    });

test("large records come down in replies of about 1 MB, and none is skipped", async () => {
    const { sync } = await server.signUp();
    const large = range(30).map((index) => client(`c${index}`, "Ana", null, PADDING));
    for (const batch of range(6)) await sync(large.slice(batch * 5, batch * 5 + 5));
    const pages = [await sync()];
    while (pages.at(-1).more && pages.length < 30) pages.push(await sync([], pages.at(-1).cursor));
    assert.deepEqual(
        pages.map((page) => JSON.stringify(page).length < 1_100_000),
        [true, true, true],
    );
    assert.deepEqual(idsOf(pages.flatMap((page) => page.records)), idsOf(large));
});

test("working hours past their quota are refused alone, and a delete makes room", async () => {
    const { sync } = await server.signUp();
    const { refused, records } = await sync([
        ...range(52).map((index) => hours(`h${index}`)),
        client("ana", "Ana"),
    ]);
    assert.deepEqual([idsOf(refused), records.length], [["h50", "h51"], 51]);
    assert.match(refused[0].reason, /limite de 50 registros/);
    assert.deepEqual((await sync([{ ...hours("h1"), updatedAt: 2000 }])).refused, []);
    assert.deepEqual(
        idsOf((await sync([hours("h50"), hours("h51"), tombstone("workingHours", "h0")])).refused),
        ["h51"],
    );
});

test("services, which every visitor's page reads, have a quota of bytes", async () => {
    const { sync } = await server.signUp();
    const service = (id) => wire("service", id, { name: "Pé", durationMin: 30, priceCents: 1, ...PADDING });
    const refused = [];
    for (const batch of range(5))
        refused.push(...(await sync(range(5).map((index) => service(`${batch}-${index}`)))).refused);
    assert.equal(refused.length, 4);
    assert.match(refused[0].reason, /2 MB/);
});

test("a full account still edits and deletes, and the refused record waits on the phone", async () => {
    const owner = await server.signUp();
    await owner.sync([client("large", "Ana", null, PADDING), client("bia", "Bia")]);
    await leaveRoom(owner, 0);
    const [phone, post] = [await openPhone(owner), postTo(server, owner)];
    await syncBook(phone, post);
    await phone.write(saveClient, { name: "Cris" });
    await phone.write(saveClient, { id: "bia", notes: "alérgica" });
    await syncBook(phone, post);
    const { refused } = await phone.read(queueStatus);
    assert.deepEqual(
        refused.map(({ data }) => data.name),
        ["Cris"],
    );
    assert.match(refused[0].refusal, /conta.*256 MB/);
    assert.equal((await contentsOf(phone)).client.length, 3);

    const unknown = await owner.sync([tombstone("client", "never-stored")]);
    assert.deepEqual([unknown.refused, unknown.records.length], [[], 2]);
    assert.deepEqual((await owner.sync([tombstone("client", "large")])).refused, []);
    await phone.write(retryRefused);
    await syncBook(phone, post);
    assert.equal((await phone.read(queueStatus)).unsent, 0);
});

test("what the migration counts in a stored book is what the writes counted", async () => {
    const { sync } = await server.signUp();
    await sync([client("ana", "Conceição 💅"), client("bia", "Bia"), hours("h")]);
    await sync([tombstone("client", "bia"), wire("client", "ana", { name: "Ção" }, { updatedAt: 2000 })]);
    await withDatabase(server.env, async (db) => {
        const read = () =>
            db
                .selectFrom("storage_use")
                .selectAll()
                .where("type", "!=", "expense")
                .orderBy("owner_id")
                .orderBy("type")
                .execute();
        const counted = await read();
        await db.schema.dropTable("storage_use").execute();
        await MIGRATIONS["005-storage-use"].up(db);
        assert.deepEqual(await read(), counted);
    });
});
