import assert from "node:assert/strict";
import { test } from "node:test";
import { answerOf } from "../../core/answers.js";
import { setAnswer } from "../../data/edits/answers.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { saveService } from "../../data/edits/setup.js";
import { openDesk } from "../support/desk.js";

async function reminded() {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const id = await desk.add(ana, "2027-05-14 08:00");
    await desk.sendFirst("Lembretes");
    return { desk, ana, id };
}

test("a reminded visit waits for an answer, uncounted; a no is shown and cancels nothing", async () => {
    const { desk, id } = await reminded();
    assert.deepEqual(
        [await desk.outline(), (await desk.list()).dueCount],
        [{ "Aguardando resposta": ["Ana"] }, 0],
    );
    await desk.book.write(setAnswer, [id], true);
    assert.deepEqual(await desk.outline(), { "Feitas hoje": ["Ana"] });
    await desk.book.write(setAnswer, [id], false);
    assert.deepEqual(
        [await desk.outline(), (await desk.visit(id)).status],
        [{ "Não vão poder": ["Ana"] }, "scheduled"],
    );
});

for (const [what, change] of Object.entries({
    "a move, even back again": (desk, id) =>
        desk.move(id, "2027-05-14 09:00").then(() => desk.move(id, "2027-05-14 08:00")),
    "another client": async (desk, id) => desk.edit(id, { client: { id: await desk.addClient("Bia") } }),
    "a cancellation that is undone": (desk, id) =>
        desk.book.write(setStatus, id, "cancelled").then(() => desk.book.write(setStatus, id, "scheduled")),
})) {
    test(`a confirmation doesn't outlast ${what}`, async () => {
        const { desk, id } = await reminded();
        await desk.book.write(setAnswer, [id], true);
        await change(desk, id);
        assert.equal(answerOf(await desk.visit(id)), null);
    });
}

test("a confirmation outlasts a note and a join", async () => {
    const { desk, ana, id } = await reminded();
    await desk.book.write(setAnswer, [id], true);
    await desk.edit(id, { notes: "gel" });
    await desk.book.write(mergeClient, await desk.addClient("Ana Souza"), { id: ana });
    assert.equal(answerOf(await desk.visit(id)), true);
});

test("a no from a wrong number goes when the phone is corrected, and the reminder is due again", async () => {
    const { desk, ana, id } = await reminded();
    await desk.book.write(setAnswer, [id], false);
    await desk.book.write(saveClient, { id: ana, phone: "+5521999990000" });
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"] });
});

test("a confirmation outlasts a client's first phone and another service", async () => {
    const desk = await openDesk();
    const bia = await desk.addClient("Bia", null);
    const id = await desk.add(bia, "2027-05-14 08:00");
    await desk.book.write(setAnswer, [id], true);
    await desk.book.write(saveClient, { id: bia, phone: "+5521999990000" });
    const pedicure = await desk.book.write(saveService, { name: "Pé", durationMin: 30, priceCents: 3000 });
    await desk.edit(id, { serviceIds: [desk.serviceId, pedicure] });
    assert.equal(answerOf(await desk.visit(id)), true);
});

test("a join keeps the twin's answer, whatever her number", async () => {
    const desk = await openDesk();
    const [kept, twin] = [
        await desk.addClient("Ana Souza", "+5521987654321"),
        await desk.addClient("Ana", "+5521999990000"),
    ];
    const id = await desk.add(twin, "2027-05-14 14:00");
    await desk.book.write(setAnswer, [id], false);
    await desk.book.write(mergeClient, kept, { id: twin });
    assert.equal(answerOf(await desk.visit(id)), false);
});
