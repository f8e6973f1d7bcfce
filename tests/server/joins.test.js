// One phone joins two clients while another, not yet synced, edits or deletes one of them.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LIMITS } from "../../core/limits.js";
import { pick } from "../../core/lists.js";
import { deleteClient, saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { queueStatus } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { bookAt, contentsOf } from "../support/phone.js";
import { appointment, client, openSalon, tomorrowAt } from "../support/salon.js";
import { startTestServer } from "../support/server.js";
import { postTo, twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const [PHONE, OTHER_PHONE, NEW_PHONE] = ["+5521987654321", "+5521911110000", "+5521999990000"];

/** "kept" and "twin" on two phones. `settled()` syncs, and gives the clients that both show and the visits' clients. */
async function salonWith(kept, twin, others = []) {
    const records = [client("kept", "Ana Souza", PHONE, kept), client("twin", "Ana", PHONE, twin), ...others];
    const salon = await openSalon(server, { records });
    const [a, b, syncBoth] = await twoPhones(server, salon);
    async function settled() {
        await syncBoth();
        const book = await contentsOf(a);
        assert.deepEqual(await contentsOf(b), book);
        for (const phone of [a, b]) assert.equal((await phone.read(queueStatus)).unsent, 0);
        const clients = book.client.filter(({ deletedAt }) => !deletedAt);
        return {
            ...clients[0],
            ids: clients.map(({ id }) => id),
            visitsOf: book.appointment.map(({ clientId }) => clientId),
        };
    }
    return { a, b, salon, settled, sync: (phone) => syncBook(phone, postTo(server, salon)) };
}

const join = (phone, id = "twin", keptId = "kept") => phone.write(mergeClient, keptId, { id });
const save = (phone, id, fields) => phone.write(saveClient, { id, ...fields });
const holdsAll = (record, expected) => assert.deepEqual(pick(record, Object.keys(expected)), expected);

test("a note on the kept client and the twin's note both stay, whichever came first", async () => {
    for (const isJoinFirst of [true, false]) {
        const { a, b, settled } = await salonWith({}, { notes: "Francesinha" });
        if (isJoinFirst) await join(a);
        await save(b, "kept", { notes: "Alergia a acetona" });
        if (!isJoinFirst) await join(a);
        assert.equal((await settled()).notes, "Alergia a acetona\nFrancesinha");
    }
});

test("two twins joined on two phones both give their notes", async () => {
    const third = client("third", "Aninha", null, { notes: "Gel" });
    const { a, b, settled } = await salonWith({}, { notes: "Alergia" }, [third]);
    await join(a);
    await join(b, "third");
    assert.deepEqual((await settled()).notes.split("\n").sort(), ["Alergia", "Gel"]);
});

test("what a join fills in gives way to an earlier edit of the kept client", async () => {
    const { a, b, settled } = await salonWith({ phone: null }, {});
    await save(b, "kept", { phone: NEW_PHONE });
    await join(a);
    assert.equal((await settled()).phone, NEW_PHONE);
});

test("the twin's late corrections reach the kept client, and what the join dropped doesn't", async () => {
    const late = { phone: NEW_PHONE, isNotCalledBack: true, birthDay: 3, birthMonth: 4 };
    const { a, b, settled } = await salonWith({ greeting: "Dona Ana", birthDay: 1, birthMonth: 1 }, {});
    await save(a, "twin", { greeting: "Aninha", phone: OTHER_PHONE });
    await settled();
    await join(a);
    await save(b, "twin", late);
    holdsAll(await settled(), { ...late, greeting: "Dona Ana", name: "Ana Souza" });
});

test("a late correction on the twin gives way to a later one on the kept client", async () => {
    const { a, b, settled } = await salonWith({}, {});
    await join(a);
    await save(b, "twin", { phone: OTHER_PHONE });
    await a.write((tx) => tx.run("UPDATE syncState SET clockOffset = clockOffset + 5000"));
    await save(a, "kept", { phone: NEW_PHONE });
    assert.equal((await settled()).phone, NEW_PHONE);
});

test("what she removed after the join doesn't come back with the twin's late edits", async () => {
    const { a, b, settled } = await salonWith({}, { notes: "Deve R$ 20", greeting: "Aninha" });
    await join(a);
    await save(a, "kept", { notes: "", greeting: null });
    await save(b, "twin", { birthDay: 3, birthMonth: 4, notes: "Deve R$ 20\nAlergia" });
    holdsAll(await settled(), { notes: "Alergia", greeting: null, birthDay: 3 });
});

test("a late note that doesn't fit waits for room, and holds nothing else back", async () => {
    const { a, b, settled } = await salonWith({ notes: "a".repeat(LIMITS.notes) }, {});
    await join(a);
    await save(b, "twin", { notes: "Alergia", phone: NEW_PHONE });
    assert.equal((await settled()).phone, NEW_PHONE);
    await save(a, "kept", { notes: "Curta" });
    assert.equal((await settled()).notes, "Curta\nAlergia");
});

const herVisit = () => appointment("visit", "twin", tomorrowAt("14:00"));

test("deleting the duplicate that the other phone kept leaves the twin, with every visit", async () => {
    const { a, b, settled, sync } = await salonWith({}, { notes: "Alergia" }, [herVisit()]);
    await join(a);
    await sync(a);
    await b.write(deleteClient, "kept");
    await sync(b);
    await bookAt(a, "2099-05-14 10:00", { client: { id: "kept" } });
    holdsAll(await settled(), { ids: ["twin"], visitsOf: ["twin", "twin"], phone: PHONE, notes: "Alergia" });
    await a.write(deleteClient, "twin");
    assert.deepEqual((await settled()).ids, []);
});

test("of several twins of a client deleted unawares one is left, and she can be joined again", async () => {
    const others = [herVisit(), client("third", "Aninha"), client("bia", "Bia")];
    const { a, b, settled } = await salonWith({}, {}, others);
    await join(a);
    await join(a, "third");
    await b.write(deleteClient, "kept");
    holdsAll(await settled(), { ids: ["bia", "third"], visitsOf: ["third"] });
    await join(b, "third", "bia");
    holdsAll(await settled(), { ids: ["bia"], visitsOf: ["bia"] });
});

test("the twin who is left gains the details of the others", async () => {
    const { a, b, settled } = await salonWith({ phone: null }, { notes: "Gel" }, [client("third", "Aninha")]);
    await join(a);
    await join(a, "third");
    await b.write(deleteClient, "kept");
    holdsAll(await settled(), { ids: ["third"], phone: PHONE, notes: "Gel" });
});

test("deleting a client who is known to be joined deletes her twin too, whatever reaches it late", async () => {
    for (const visits of [[], [herVisit()]]) {
        const { a, b, settled } = await salonWith({}, {}, visits);
        await join(a);
        await a.write(deleteClient, "kept");
        await save(b, "twin", { notes: "Gel" });
        assert.deepEqual((await settled()).ids, []);
    }
});

test("deleting the twin on the other phone leaves the kept client with her visit", async () => {
    const { a, b, settled } = await salonWith({}, {}, [herVisit()]);
    await join(a);
    await b.write(deleteClient, "twin");
    holdsAll(await settled(), { ids: ["kept"], visitsOf: ["kept"] });
});

test("a program edits the notes of a joined client, and deletes her, like any other", async () => {
    const { a, salon, settled } = await salonWith({}, { notes: "Deve R$ 20" });
    await join(a);
    await settled();
    await salon.edit("client", "kept", { notes: "Deve R$ 10" });
    assert.equal((await settled()).notes, "Deve R$ 10");
    await salon.edit("client", "kept", { deletedAt: new Date().toISOString() });
    assert.deepEqual((await settled()).ids, []);
});
