import assert from "node:assert/strict";
import { test } from "node:test";
import { daysFrom } from "../../core/calendar.js";
import { callBackDraft } from "../../core/messaging/drafts.js";
import { completeVisit, setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { saveService } from "../../data/edits/setup.js";
import { lastVisitOf } from "../../data/queries/callBacks.js";
import { openDesk } from "../support/desk.js";

async function came(desk, clientId, wallClock, money = { payment: { method: "pix" } }) {
    const id = await desk.add(clientId, wallClock);
    await desk.book.write(completeVisit, id, money);
    return id;
}

async function calledOn(desk, date) {
    desk.setClock(`${date} 09:00`);
    return (await desk.outline())["Hora de voltar"] ?? [];
}

test("a client is called back once, not once she has booked, and again after her next absence", async () => {
    const desk = await openDesk("2027-01-01 09:00");
    const ana = await desk.addClient("Ana", "+5521987654321");
    await came(desk, ana, "2027-01-01 23:00");
    assert.deepEqual([await calledOn(desk, "2027-02-14"), await calledOn(desk, "2027-02-15")], [[], ["Ana"]]);
    assert.equal((await desk.list()).dueCount, 0);

    const booked = await desk.add(ana, "2027-03-01 10:00");
    assert.deepEqual(await calledOn(desk, "2027-02-16"), []);
    await desk.book.write(setStatus, booked, "no_show");
    assert.deepEqual([await calledOn(desk, "2027-03-15"), await calledOn(desk, "2027-03-16")], [[], ["Ana"]]);
    await desk.sendFirst("Hora de voltar");
    assert.deepEqual(
        [await desk.outline(), await calledOn(desk, "2027-04-20")],
        [{ "Feitas hoje": ["Ana"] }, []],
    );

    await came(desk, ana, "2027-05-01 10:00");
    await desk.book.write(saveService, { id: desk.serviceId, returnDays: 15 });
    assert.deepEqual([await calledOn(desk, "2027-05-15"), await calledOn(desk, "2027-05-16")], [[], ["Ana"]]);
});

test("never someone with no visit, with a debt, gone over six months, or left out for good", async () => {
    const desk = await openDesk();
    await desk.addClient("Nova");
    await came(desk, await desk.addClient("Deve"), "2027-03-01 10:00", {});
    await came(desk, await desk.addClient("Sumiu"), "2026-11-12 10:00");
    await came(desk, await desk.addClient("Fora", null, { isNotCalledBack: true }), "2027-03-02 10:00");
    await came(desk, await desk.addClient("Volta"), "2026-11-13 10:00");
    assert.deepEqual(await calledOn(desk, "2027-05-13"), ["Volta"]);
});

test("ten a day at most, and skips count", async () => {
    const desk = await openDesk();
    for (const day of daysFrom("2027-03-01", 13)) await came(desk, await desk.addClient(day), `${day} 10:00`);
    assert.equal((await calledOn(desk, "2027-05-13")).length, 10);
    for (const { draft } of await desk.rows("Hora de voltar")) await desk.skip(draft);
    assert.deepEqual(
        [(await calledOn(desk, "2027-05-13")).length, (await calledOn(desk, "2027-05-14")).length],
        [0, 3],
    );
});

test("a call to a wrong number is due again once it is corrected, but not after she has booked", async () => {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    await came(desk, ana, "2027-03-01 10:00");
    await desk.sendFirst("Hora de voltar");
    await desk.book.write(saveClient, { id: ana, phone: "+5521987650000" });
    assert.deepEqual(
        [await calledOn(desk, "2027-05-14"), await calledOn(desk, "2027-05-20")],
        [["Ana"], ["Ana"]],
    );
    await desk.add(ana, "2027-05-25 10:00");
    assert.deepEqual(await calledOn(desk, "2027-05-14"), []);
});

test("her page has Retorno whenever Hora de voltar lists her, even if her last visit was left open", async () => {
    const desk = await openDesk();
    const clientId = await desk.addClient("Ana", "+5521987654321");
    await desk.add(clientId, "2027-03-01 10:00");
    assert.deepEqual(await calledOn(desk, "2027-05-13"), ["Ana"]);
    assert.ok((await desk.offeredTo(clientId)).includes("call_back"));
});

test("a Retorno sent early doesn't count, and a cancellation or a pending request holds the call back", async () => {
    const desk = await openDesk("2027-01-01 09:00");
    const ana = await desk.addClient("Ana", "+5521987654321");
    await came(desk, ana, "2027-01-01 10:00");
    desk.setClock("2027-01-10 10:00");
    await desk.send(callBackDraft(await desk.book.read(lastVisitOf, ana, desk.clock())));
    assert.deepEqual(await calledOn(desk, "2027-02-20"), ["Ana"]);
    const id = await desk.add(ana, "2027-05-01 10:00");
    desk.wait(60);
    await desk.book.write(setStatus, id, "cancelled");
    assert.deepEqual([await calledOn(desk, "2027-02-21"), await calledOn(desk, "2027-03-08")], [[], ["Ana"]]);
    await desk.request("2027-03-20 10:00");
    assert.deepEqual(await calledOn(desk, "2027-03-08"), []);
});
