// This release beside a newer one: a copy of its code with one more type, a fifth status and a new field.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { cpSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { pick } from "../../core/lists.js";
import { holeIn } from "../../core/messaging/compose.js";
import { toClient } from "../../core/messaging/drafts.js";
import { labelOf } from "../../core/messaging/kinds.js";
import { toIso } from "../../core/time.js";
import { saveClient } from "../../data/edits/clients.js";
import { hasParked } from "../../data/incoming.js";
import { clientMessages } from "../../data/queries/messages.js";
import { readSetup } from "../../data/queries/setup.js";
import { queueStatus, retryRefused } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { ROOT } from "../../scripts/checkout.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { booked, openSalon } from "../support/salon.js";
import { startTestServer } from "../support/server.js";
import { sqliteDatabase } from "../support/sqliteDatabase.js";
import { tempFolder } from "../support/storage.js";
import { postTo } from "../support/twoPhones.js";

const ADDITIONS = [
    ["core/records.js", "export const RECORD_SHAPES = {", "$& giftCard: shape({ name: filled(80) }),"],
    ["core/records.js", '"rejected", "expired"', '$&, "waitlisted"'],
    ["core/merge.js", "pending: 0,", "$& waitlisted: 1,"],
    ["data/migrations.js", /^\];$/m, 'recordTable("giftCard"), $&'],
];

const newer = tempFolder();
for (const room of ["core", "data", "server"])
    cpSync(join(ROOT, room), join(newer, room), { recursive: true });
symlinkSync(join(ROOT, "node_modules"), join(newer, "node_modules"));
for (const [file, place, addition] of ADDITIONS)
    writeFileSync(join(newer, file), readFileSync(join(newer, file), "utf8").replace(place, addition));

const ofNewer = (file) => import(pathToFileURL(join(newer, file)));
const [{ openBook }, { syncBook: syncNewer }, { put, patch }] = await Promise.all(
    ["data/book.js", "data/syncClient.js", "data/writes.js"].map(ofNewer),
);
const openNewer = ({ ownerId }, path) => openBook(sqliteDatabase(path), { ownerId, newId: randomUUID });
const giftCards = (sql) => sql.rows("SELECT data ->> 'name' AS name FROM giftCard");

test("an older phone keeps aside what it can't read, syncs the rest, and finds everything after its upgrade", async (t) => {
    const server = await startTestServer({}, join(newer, "server/cli.js"));
    t.after(() => server.stop());
    const salon = await openSalon(server, { records: booked() });
    const { id: requestId } = (await salon.ask()).body;
    const [post, path] = [postTo(server, salon), join(tempFolder(), "book.db")];
    const [recent, old] = [await openNewer(salon), await openPhone({ ...salon, path })];
    await syncNewer(recent, post);
    await recent.write(put, "giftCard", { name: "Natal" });
    await recent.write(patch, "bookingRequest", requestId, { status: "waitlisted" });
    await recent.write(patch, "client", "conceicao", { pronouns: "ela" });
    await recent.write(put, "messageLog", {
        kind: "gift",
        clientId: "conceicao",
        about: [],
        text: "Oi",
        sentAt: toIso(0),
    });
    await recent.write(put, "messageTemplate", { kind: "reminder", body: "Oi! O sinal é {sinal}." });
    await syncNewer(recent, post);

    await syncBook(old, post);
    await old.write(saveClient, { id: "conceicao", notes: "alérgica" });
    await syncBook(old, post);
    assert.equal(await old.read(hasParked), true);
    assert.deepEqual((await old.read(clientMessages, "conceicao", 9)).map(labelOf), ["Mensagem"]);
    assert.match(
        holeIn(toClient("reminder", { name: "Ana" }), await old.read(readSetup)),
        /\{sinal\}.*Atualize o aplicativo/,
    );
    await old.close();

    const upgraded = await openNewer(salon, path);
    await syncNewer(recent, post);
    assert.deepEqual(
        [await upgraded.read(giftCards), await upgraded.read(hasParked)],
        [[{ name: "Natal" }], false],
    );
    assert.deepEqual(await contentsOf(upgraded), await contentsOf(recent));
    assert.deepEqual(pick((await contentsOf(recent)).client[0], ["pronouns", "notes"]), {
        pronouns: "ela",
        notes: "alérgica",
    });
});

test("a record that an older server refused goes up once the server is upgraded", async (t) => {
    const older = await startTestServer();
    const owner = await older.signUp();
    const phone = await openNewer(owner);
    await phone.write(put, "giftCard", { name: "Natal" });
    await syncNewer(phone, postTo(older, owner));
    assert.equal((await phone.read(queueStatus)).refused.length, 1);
    await older.stop();

    const upgraded = await startTestServer(older.env, join(newer, "server/cli.js"));
    t.after(() => upgraded.stop());
    await phone.write(retryRefused);
    await syncNewer(phone, postTo(upgraded, owner));
    assert.equal((await postTo(upgraded, owner)({})).records[0].data.name, "Natal");
});
