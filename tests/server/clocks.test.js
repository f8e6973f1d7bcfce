// A change dated in the server's future would beat every later one, so the app's are brought back.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { chargeDraft } from "../../core/messaging/charges.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { DAY, MINUTE } from "../../core/time.js";
import { saveClient } from "../../data/edits/clients.js";
import { logMessage } from "../../data/edits/messages.js";
import { readDueList } from "../../data/queries/due.js";
import { visitById } from "../../data/queries/visits.js";
import { queueStatus } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { appointment, booked, client, dayFromNow, openSalon } from "../support/salon.js";
import { at, wire, ZONE } from "../support/samples.js";
import { startTestServer, withDatabase } from "../support/server.js";
import { postTo } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const YEARS = 3 * 365 * DAY;

/** Two phones and one client. `a` last synced with its clock three years slow, and the clock has since been set. */
async function afterClockFix() {
    const salon = await openSalon(server, { records: [client("ana", "Ana")] });
    const errors = { a: -YEARS, b: 0 };
    const a = await openPhone({ ...salon, now: () => Date.now() + errors.a });
    const b = await openPhone({ ...salon, now: () => Date.now() + errors.b });
    const post = postTo(server, salon);
    for (const phone of [a, b]) await syncBook(phone, post);
    errors.a = 0;
    return {
        a,
        b,
        post,
        /** Saves as if it had been `minutes` ago. */
        async save(name, minutes, fields) {
            errors[name] -= minutes * MINUTE;
            await { a, b }[name].write(saveClient, { id: "ana", ...fields });
            errors[name] += minutes * MINUTE;
        },
        /** Syncs in this order and then all round, and gives the client that all agree on. */
        async settled(...first) {
            for (const phone of [...first, a, b, a]) await syncBook(phone, post);
            const stored = await salon.stored("client");
            for (const { updatedAt } of stored) assert.ok(updatedAt < Date.now() + MINUTE);
            assert.deepEqual(await contentsOf(a), await contentsOf(b));
            assert.equal((await a.read(queueStatus)).unsent, 0);
            const ana = await a.read((sql) => sql.find("client", "ana"));
            assert.deepEqual(stored.find(({ id }) => id === "ana").data, ana);
            return ana;
        },
    };
}

test("edits made after a clock was set count from when they were made, whoever syncs first", async () => {
    for (const first of ["a", "b"]) {
        const phones = await afterClockFix();
        await phones.save("b", 4, { name: "Antes" });
        await phones.save("a", 3, { name: "Do meio", greeting: "do meio" });
        await phones.save("b", 2, { greeting: "depois" });
        await phones.a.write(saveClient, { name: "Nova" });
        const { name, greeting } = await phones.settled(phones[first]);
        assert.deepEqual([name, greeting], ["Do meio", "depois"]);
    }
});

test("such an edit gives way on its own phone too, when it loses or its reply is lost", async () => {
    const { a, b, post, save, settled } = await afterClockFix();
    await save("a", 3, { greeting: "antes" });
    const loseReply = (body) => post(body).then(() => Promise.reject(new Error("lost")));
    await assert.rejects(syncBook(a, loseReply), /lost/);
    await save("b", 2, { greeting: "depois" });
    assert.equal((await settled(b)).greeting, "depois");
});

test("an edit made while such an edit is on its way is kept", async () => {
    const { a, post, save, settled } = await afterClockFix();
    await save("a", 3, { name: "Primeira", notes: "primeira" });
    let isEdited = false;
    await syncBook(a, async (body) => {
        if (!isEdited) await save("a", 0, { notes: "segunda" });
        isEdited = true;
        return post(body);
    });
    const { name, notes } = await settled();
    assert.deepEqual([name, notes], ["Primeira", "segunda"]);
});

const named = (name, updatedAt) => wire("client", "ana", { name }, { updatedAt, rev: name });

test("a plain upload keeps its date, however far ahead", async () => {
    const { sync } = await server.signUp();
    const far = named("futura", Date.now() + YEARS);
    await sync([far]);
    assert.deepEqual((await sync([named("antes", Date.now() + MINUTE)])).records, [far]);
});

test("a record that was stored in the future comes back with its next edit", async () => {
    const salon = await openSalon(server, { records: [client("ana", "Ana")] });
    await withDatabase(server.env, (db) =>
        db
            .updateTable("records")
            .set({ updated_at: Date.now() + YEARS })
            .where("owner_id", "=", salon.ownerId)
            .execute(),
    );
    const [a, b] = [await openPhone(salon), await openPhone(salon)];
    for (const phone of [a, b]) await syncBook(phone, postTo(server, salon));
    await a.write(saveClient, { id: "ana", name: "Ana Souza" });
    for (const phone of [a, b]) await syncBook(phone, postTo(server, salon));
    assert.equal((await contentsOf(b)).client[0].name, "Ana Souza");
    assert.ok((await salon.stored("client"))[0].updatedAt < Date.now() + MINUTE);
});

for (const hasSynced of [true, false]) {
    test(`a charge sent with the clock a month ahead is due again on the third day, ${hasSynced ? "with" : "without"} a sync before it`, async () => {
        const debt = appointment("visit", "conceicao", at(`${dayFromNow(-5)} 10:00`), {
            status: "completed",
        });
        const salon = await openSalon(server, { records: [booked()[0], debt] });
        let ahead = hasSynced ? 30 * DAY : 0;
        const book = await openPhone({ ...salon, now: () => Date.now() + ahead });
        await syncBook(book, postTo(server, salon));
        ahead = 30 * DAY;
        await book.write(
            logMessage,
            logEntry(chargeDraft([await book.read(visitById, "visit")], book.now()), "Pix", book.now()),
        );
        await syncBook(book, postTo(server, salon));
        const dueIn = async (days) =>
            (await book.read(readDueList, { zone: ZONE, now: Date.now() + days * DAY })).dueCount;
        assert.deepEqual([await dueIn(2), await dueIn(3)], [0, 1]);
    });
}
