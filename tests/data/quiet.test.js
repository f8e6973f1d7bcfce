// What Para enviar and Mensagem leave out, and what they put first.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { completeVisit, setStatus } from "../../data/edits/appointments.js";
import { plannedAlerts } from "../../data/queries/due.js";
import { openDesk } from "../support/desk.js";

test("tomorrow's reminders come before notices for later dates", async () => {
    const desk = await openDesk();
    const ids = [];
    for (const [name, start] of [
        ["Ana", "06-04 10:00"],
        ["Bia", "05-14 10:00"],
        ["Cris", "05-14 11:00"],
    ])
        ids.push(await desk.add(await desk.addClient(name), `2027-${start}`));
    desk.wait(10);
    for (const id of ids.slice(0, 2)) await desk.book.write(setStatus, id, "cancelled");
    assert.deepEqual(Object.entries(await desk.outline()), [
        ["Avisos", ["Bia"]],
        ["Lembretes", ["Cris"]],
        ["Avisos (outros dias)", ["Ana"]],
    ]);
});

test("a thank-you is outside the badge, and due once in 60 days", async () => {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const due = [];
    for (const date of ["2027-05-13", "2027-05-20", "2027-07-13"]) {
        desk.setClock(`${date} 18:00`);
        await desk.book.write(completeVisit, await desk.add(ana, `${date} 10:00`), {
            payment: { method: "pix" },
        });
        due.push((await desk.rows("Agradecimentos")).length);
        assert.deepEqual([(await desk.list()).dueCount, (await desk.offeredTo(ana))[0]], [0, "thanks"]);
        if (due.at(-1)) await desk.sendFirst("Agradecimentos");
    }
    assert.deepEqual(due, [1, 0, 1]);
});

test("the 18:00 alert counts what Para enviar would show", async () => {
    const desk = await openDesk("2027-05-13 09:00");
    const id = await desk.add(await desk.addClient("Ana"), "2027-05-14 10:00");
    const alerts = async (sectionsOff) =>
        (
            await desk.book.read(plannedAlerts, {
                ...desk.clock(),
                remindersOn: true,
                reminderTime: "18:00",
                sectionsOff,
            })
        ).length;
    assert.deepEqual([await alerts([]), await alerts(["reminders"])], [1, 0]);
    desk.wait(10);
    await desk.move(id, "2027-05-14 11:00");
    assert.deepEqual([await alerts([]), await alerts(["notices"])], [0, 1]);
});

test("Mensagem offers nothing absurd to last week's client", async () => {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", null, { birthDay: 20, birthMonth: 7 });
    await desk.add(ana, "2027-05-05 10:00");
    assert.deepEqual(await desk.offeredTo(ana), ["free_times", "chat"]);
    desk.setClock("2027-07-20 10:00");
    assert.deepEqual(await desk.offeredTo(ana), ["birthday", "free_times", "call_back", "chat"]);
});

test("a long Cobranças is counted whole, and read a few rows at a time", async () => {
    const desk = await openDesk();
    for (const day of range(14))
        await desk.book.write(
            completeVisit,
            await desk.add(await desk.addClient(`Ana ${day}`), `2027-04-${10 + day} 10:00`),
        );
    await desk.sendFirst("Cobranças");
    const {
        sections: [{ data, unread }],
        dueCount,
    } = await desk.list();
    assert.deepEqual([data[0].draft.client.name, data.length, unread, dueCount], ["Ana 1", 10, 3, 13]);
});
