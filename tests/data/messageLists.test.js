import assert from "node:assert/strict";
import { test } from "node:test";
import { pick, range } from "../../core/lists.js";
import { GROUPS } from "../../core/messaging/messageLists.js";
import { deleteAppointment } from "../../data/edits/appointments.js";
import { deleteClient, saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { endList, resumeList, startList } from "../../data/edits/messageLists.js";
import { listCandidates } from "../../data/queries/messageLists.js";
import { samplePhone } from "../../scripts/sampleBook.js";
import { openDesk } from "../support/desk.js";
import { bookAt } from "../support/phone.js";
import { at } from "../support/samples.js";

const PRICES = { kind: "own", name: "Preços", body: "Oi, {cliente}! Os preços mudam em junho." };

async function withClients(count) {
    const desk = await openDesk();
    const clientIds = [];
    for (const index of range(count))
        clientIds.push(await desk.addClient(`Ana ${index}`, samplePhone(index)));
    return {
        desk,
        clientIds,
        start: (list) => desk.book.write(startList, { ...PRICES, clientIds, ...list }),
    };
}

const listOf = async (desk) => (await desk.list()).sections.find(({ list }) => list)?.list;

test("a list pauses once a day, after thirty, and is outside the badge", async () => {
    const { desk, start } = await withClients(70);
    const id = await start();
    const sendSome = async (count) => {
        for (const _ of range(count)) await desk.sendFirst("Preços");
        return (await listOf(desk)).stop;
    };
    assert.deepEqual([await sendSome(29), await sendSome(1)], [null, "paused"]);
    await desk.book.write(resumeList, id, desk.clock().today);
    assert.deepEqual([await sendSome(5), (await desk.list()).dueCount], [null, 0]);
    desk.wait(24 * 60);
    assert.equal(await sendSome(30), "paused");
    await desk.book.write(endList, id);
    assert.deepEqual(await desk.outline(), {});
});

test("mid-list, a deleted or unwilling client is counted out, and a joined one gets it once", async () => {
    const {
        desk,
        clientIds: [sent, twin, deleted, unwilling, joined],
        start,
    } = await withClients(5);
    await start();
    await desk.sendFirst("Preços");
    await desk.book.write(mergeClient, twin, { id: sent });
    await desk.book.write(deleteClient, deleted);
    await desk.book.write(saveClient, { id: unwilling, wantsNoNews: true });
    await desk.book.write(mergeClient, await desk.addClient("Bia"), { id: joined });
    assert.deepEqual((await desk.outline()).Preços, ["Bia"]);
    assert.deepEqual(pick(await listOf(desk), ["sent", "total", "leftOut"]), {
        sent: 1,
        total: 2,
        leftOut: "1 com cadastro excluído e 1 com “Não quer novidades”",
    });
});

test("words that name a visit go only to those who still have one", async () => {
    const { desk, clientIds, start } = await withClients(2);
    const ids = [
        await desk.add(clientIds[0], "2027-06-01 10:00"),
        await desk.add(clientIds[1], "2027-06-01 11:00"),
    ];
    await start({ body: "Te espero às {hora}", needsVisit: true });
    await desk.book.write(deleteAppointment, ids[0]);
    assert.deepEqual(
        (await desk.rows("Preços")).map(({ draft }) => desk.words(draft)),
        ["Te espero às 11h"],
    );
});

test("free times are those of each tap, whoever books drops out, and the list ends with them", async () => {
    const { desk, clientIds, start } = await withClients(3);
    await start({
        kind: "free_times",
        body: "{horários}",
        from: at("2027-05-18 16:00"),
        to: at("2027-05-19"),
        durationMin: 60,
    });
    const texts = async () => (await desk.rows("Preços")).map(({ draft }) => desk.words(draft));
    assert.equal((await texts())[0], "terça, 18/05: 16h, 16h30 e 17h");
    await desk.add(clientIds[1], "2027-05-18 16:00");
    assert.deepEqual(await texts(), ["terça, 18/05: 17h", "terça, 18/05: 17h"]);
    await bookAt(desk.book, "2027-05-18 17:00");
    assert.equal((await listOf(desk)).stop, "noTimes");
});

test("an empty list and one past the limit are refused in words", async () => {
    const { start } = await withClients(0);
    await assert.rejects(start(), /Não há ninguém/);
    await assert.rejects(start({ clientIds: range(1001).map(String) }), /vai até 1000 pessoas/);
});

test("each group has the clients that its name says", async () => {
    const { desk, clientIds } = await withClients(4);
    for (const [index, date] of ["2026-09-01", "2027-05-01", "2027-06-01"].entries())
        await desk.add(clientIds[index], `${date} 10:00`);
    const clients = await desk.book.read(listCandidates, PRICES, desk.serviceId, desk.clock());
    assert.deepEqual(
        Object.values(GROUPS).map(({ has }) =>
            clients
                .filter(has)
                .map(({ name }) => name.at(-1))
                .join(""),
        ),
        ["1", "2", "013", "01", "0123"],
    );
});
