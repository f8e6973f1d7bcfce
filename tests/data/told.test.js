// Who was told, after every change of mind.
import assert from "node:assert/strict";
import { test } from "node:test";
import { chargeDraft, standingCharge } from "../../core/messaging/charges.js";
import { composeMessage, previewDraft } from "../../core/messaging/compose.js";
import { birthdayDraft, confirmationDraft, reminderDraft, thanksDraft } from "../../core/messaging/drafts.js";
import { openedStamp } from "../../core/messaging/stamps.js";
import { DEFAULT_TEMPLATES } from "../../core/messaging/templates.js";
import { completeVisit, setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { logMessage } from "../../data/edits/messages.js";
import { clientById } from "../../data/queries/clients.js";
import { plannedAlerts } from "../../data/queries/due.js";
import { exampleVisit } from "../../data/queries/situation.js";
import { openDesk } from "../support/desk.js";
import { aSalon, ZONE } from "../support/samples.js";

const [PHONE, OTHER_PHONE] = ["+5521987654321", "+5511987650000"];

/** Ana, reminded on the evening of the 13th for 8h on the 14th. */
async function reminded() {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", PHONE);
    const id = await desk.add(ana, "2027-05-14 08:00");
    await desk.sendFirst("Lembretes");
    return { desk, ana, id };
}

const isDone = async (desk) => (await desk.list()).dueCount === 0;

test("a visit given to another client brings her no stamp, and her undo leaves the first one's message", async () => {
    const { desk, ana, id } = await reminded();
    await desk.send(thanksDraft([await desk.visit(id)]));
    await desk.send(chargeDraft([await desk.visit(id)], desk.clock().now));
    await desk.edit(id, { client: { id: await desk.addClient("Bia", OTHER_PHONE) } });
    const visit = await desk.visit(id);
    assert.deepEqual((await desk.outline()).Lembretes, ["Bia"]);
    assert.deepEqual([openedStamp(thanksDraft([visit])), standingCharge(visit, [])], [undefined, null]);

    await desk.sendFirst("Lembretes");
    await desk.takeBack((await desk.rows("Aguardando resposta"))[0].stamp);
    assert.deepEqual(await desk.history(ana), ["pix", "thanks", "reminder"]);
});

test("a visit moved back is due again when she last heard the other time, and not otherwise", async () => {
    const { desk, id } = await reminded();
    await desk.send(confirmationDraft(await desk.visit(id)));
    await desk.move(id, "2027-05-14 09:30");
    await desk.move(id, "2027-05-14 08:00");
    assert.equal(await isDone(desk), true);

    await desk.move(id, "2027-05-14 09:30");
    await desk.send(reminderDraft([await desk.visit(id)], desk.clock()));
    await desk.move(id, "2027-05-14 08:00");
    assert.equal(await isDone(desk), false);
    assert.equal(openedStamp(confirmationDraft(await desk.visit(id))), undefined);
});

test("a corrected phone is due again, but a row without a number counts for the present one", async () => {
    const { desk, ana, id } = await reminded();
    await desk.book.write(saveClient, { id: ana, phone: OTHER_PHONE });
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"] });
    const { phone: _phone, ...formatOne } = (await desk.visit(id)).messages[0];
    await desk.book.write(logMessage, { ...formatOne, id: "old" });
    assert.equal(await isDone(desk), true);
});

test("a phone with a fast clock doesn't decide what she heard last", async () => {
    const { desk, id } = await reminded();
    await desk.move(id, "2027-05-14 09:30");
    desk.setClock("2027-05-13 17:00");
    await desk.send(reminderDraft([await desk.visit(id)], desk.clock()));
    assert.equal(await isDone(desk), true);
});

test("an early reminder or a confirmation doesn't replace the one on the eve; one from four days before does", async () => {
    const desk = await openDesk("2027-03-10 10:00");
    const id = await desk.add(await desk.addClient("Ana", PHONE), "2027-05-14 08:00");
    const reminder = async () => reminderDraft([await desk.visit(id)], desk.clock());
    assert.deepEqual(await desk.outline({ remindThrough: "2027-05-14" }), {});
    assert.equal((await desk.list()).furtherDate, null);
    await desk.send(await reminder());
    assert.ok(openedStamp(await reminder()));

    desk.setClock("2027-05-13 18:00");
    await desk.send(confirmationDraft(await desk.visit(id)));
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"] });

    const later = await desk.add(await desk.addClient("Bia", OTHER_PHONE), "2027-05-17 08:00");
    await desk.send(reminderDraft([await desk.visit(later)], desk.clock()));
    desk.setClock("2027-05-16 18:00");
    assert.equal(await isDone(desk), true);
});

test("Não enviei takes back a message however many times she opened it, and no other", async () => {
    const { desk, ana, id } = await reminded();
    await desk.move(id, "2027-05-14 09:30");
    for (const _ of [1, 2, 3]) await desk.send(reminderDraft([await desk.visit(id)], desk.clock()));
    await desk.takeBack((await desk.rows("Aguardando resposta"))[0].stamp);
    assert.deepEqual([await isDone(desk), await desk.history(ana)], [false, ["reminder"]]);
});

test("a skip can still be undone after midnight", async () => {
    const desk = await openDesk();
    await desk.add(await desk.addClient("Ana", PHONE), "2027-05-14 08:00");
    await desk.skip((await desk.rows("Lembretes"))[0].draft);
    desk.setClock("2027-05-14 00:10");
    await desk.takeBack((await desk.rows("Puladas"))[0].stamp);
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"] });
});

test("a visit completed ahead of its day isn't thanked from the list until then", async () => {
    const { desk, id } = await reminded();
    await desk.book.write(completeVisit, id, { payment: { method: "pix" } });
    assert.deepEqual(await desk.outline(), {});
});

test("a wish counts only within a week of the birthday, and a missed birthday waits three days", async () => {
    const desk = await openDesk("2027-01-10 10:00");
    const ana = await desk.addClient("Ana", PHONE, { birthDay: 14, birthMonth: 3 });
    const wish = async () =>
        birthdayDraft(await desk.book.read(clientById, ana, desk.clock().today), desk.clock().today, ZONE);
    await desk.send(await wish());
    assert.ok(openedStamp(await wish()));
    for (const [wallClock, expected] of [
        ["2027-03-13 10:00", {}],
        ["2027-03-14 10:00", { Aniversários: ["Ana"] }],
        ["2027-03-17 23:00", { Aniversários: ["Ana"] }],
        ["2027-03-18 00:00", {}],
    ]) {
        desk.setClock(wallClock);
        assert.deepEqual(await desk.outline(), expected, wallClock);
    }
});

test("the 09:00 alert leaves out those already greeted", async () => {
    const desk = await openDesk();
    const birthday = { birthDay: 14, birthMonth: 5 };
    const ana = await desk.addClient("Ana", PHONE, birthday);
    await desk.addClient("Bia", OTHER_PHONE, birthday);
    await desk.send(birthdayDraft(await desk.book.read(clientById, ana, "2027-05-13"), "2027-05-13", ZONE));
    const [alert] = await desk.book.read(plannedAlerts, { ...desk.clock(), birthdaysOn: true });
    assert.equal(alert.body, "Mande os parabéns para Bia.");
});

test("joining two clients keeps what each was told", async () => {
    const desk = await openDesk();
    const birthday = { birthDay: 13, birthMonth: 5 };
    const [kept, twin] = [
        await desk.addClient("Ana Souza", PHONE),
        await desk.addClient("Ana", PHONE, birthday),
    ];
    await desk.add(twin, "2027-05-14 08:00");
    await desk.sendFirst("Lembretes");
    await desk.sendFirst("Aniversários");
    await desk.book.write(mergeClient, kept, { id: twin, ...birthday });
    assert.deepEqual(await desk.outline(), {
        "Aguardando resposta": ["Ana Souza"],
        "Feitas hoje": ["Ana Souza"],
    });
});

test("the preview of a reminder names the client's whole day, as the real one does", async () => {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", PHONE);
    for (const time of ["09:00", "15:00"]) await desk.add(ana, `2027-05-14 ${time}`);
    const example = await desk.book.read(exampleVisit, desk.clock());
    assert.equal(
        desk.words(previewDraft(DEFAULT_TEMPLATES[0], example, desk.clock())),
        desk.words((await desk.rows("Lembretes"))[0].draft),
    );
});

test("a wish that went to a wrong number is due again once it is corrected", async () => {
    const desk = await openDesk();
    const id = await desk.addClient("Ana", PHONE, { birthDay: 13, birthMonth: 5 });
    await desk.sendFirst("Aniversários");
    await desk.book.write(saveClient, { id, phone: OTHER_PHONE });
    assert.deepEqual(await desk.outline(), { Aniversários: ["Ana"] });
});

test("a join with another number keeps the twin's wish and notice, and asks for the reminder again", async () => {
    const desk = await openDesk();
    const kept = await desk.addClient("Ana Souza", OTHER_PHONE);
    const twin = await desk.addClient("Ana", PHONE, { birthDay: 13, birthMonth: 5 });
    const [off] = [await desk.add(twin, "2027-05-14 08:00"), await desk.add(twin, "2027-05-14 15:00")];
    for (const title of ["Lembretes", "Aniversários"]) await desk.sendFirst(title);
    await desk.book.write(setStatus, off, "cancelled");
    await desk.book.write(mergeClient, kept, { id: twin });
    assert.deepEqual(await desk.outline(), {
        Avisos: ["Ana Souza"],
        Lembretes: ["Ana Souza"],
        "Feitas hoje": ["Ana Souza"],
    });
});

test("the answer link of a preview or a test isn't the real client's", async () => {
    const { desk, id } = await reminded();
    const visit = await desk.visit(id);
    const salon = aSalon({ now: desk.clock().now, serverUrl: "https://salao.example" });
    Object.assign(salon.business, { bookingSlug: "bela", linkSecret: "secret" });
    const drafts = [
        reminderDraft([visit], desk.clock()),
        previewDraft(DEFAULT_TEMPLATES[0], { visit }, desk.clock()),
    ];
    const [real, tested] = drafts.map((draft) => composeMessage(draft, salon).match(/https:\S+/)[0]);
    assert.notEqual(tested, real);
});
