// Avisos: whoever last heard something that is no longer true.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { confirmationDraft, missedDraft, thanksDraft } from "../../core/messaging/drafts.js";
import { settlingStamp } from "../../core/messaging/stamps.js";
import { ownDraft } from "../../core/messaging/templates.js";
import { setAnswer } from "../../data/edits/answers.js";
import { deleteAppointment, setStatus } from "../../data/edits/appointments.js";
import { saveTemplate } from "../../data/edits/setup.js";
import { openDesk } from "../support/desk.js";

/** Ana, reminded on the evening of the 13th for her visits on the 14th. */
async function reminded(...times) {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const ids = [];
    for (const time of times) ids.push(await desk.add(ana, `2027-05-14 ${time}`));
    await desk.sendFirst("Lembretes");
    return { desk, ana, ids };
}

const notices = async (desk) =>
    (await desk.rows("Avisos")).map(({ draft }) => desk.words(draft).split("\n")[0]);
const CANCELLED =
    "Oi, Ana! Vou precisar cancelar o seu horário (amanhã, 14/05, às 8h). Desculpe o transtorno!";

test("a move is one Remarcação from the time that she heard, which also serves as the reminder", async () => {
    const {
        desk,
        ids: [id],
    } = await reminded("08:00");
    await desk.move(id, "2027-05-14 09:00");
    await desk.move(id, "2027-05-14 09:30");
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
    assert.deepEqual(await notices(desk), [
        "Oi, Ana! Seu horário foi remarcado: era amanhã, 14/05, às 8h, e agora é amanhã, 14/05, às 9h30 (Manicure).",
    ]);
    await desk.sendFirst("Avisos");
    assert.deepEqual(
        [await desk.outline(), (await desk.list()).doneCount],
        [{ "Aguardando resposta": ["Ana"] }, 1],
    );
});

test("of two reminded visits, the cancelled one is a Cancelamento, and a Confirmação once it is back on", async () => {
    const {
        desk,
        ids: [id],
    } = await reminded("08:00", "15:00");
    await desk.book.write(setStatus, id, "cancelled");
    assert.deepEqual(await notices(desk), [CANCELLED]);
    await desk.sendFirst("Avisos");
    await desk.book.write(setStatus, id, "scheduled");
    assert.match((await notices(desk))[0], /está confirmado: sexta, 14\/05, às 8h/);
    assert.equal((await desk.list()).dueCount, 1);
    await desk.sendFirst("Avisos");
    assert.deepEqual((await desk.outline()).Lembretes, ["Ana"]);
});

for (const [what, change] of Object.entries({
    "given away": async (desk, id) =>
        desk.edit(id, { client: { id: await desk.addClient("Bia", "+5511987650000") } }),
    deleted: (desk, id) => desk.book.write(deleteAppointment, id),
    "moved, then cancelled": (desk, id) =>
        desk.move(id, "2027-05-20 10:00").then(() => desk.book.write(setStatus, id, "cancelled")),
})) {
    test(`a visit that is ${what} is cancelled for the time that she heard, until that time passes`, async () => {
        const {
            desk,
            ids: [id],
        } = await reminded("08:00");
        await change(desk, id);
        assert.deepEqual(await notices(desk), [CANCELLED]);
        desk.setClock("2027-05-14 08:00");
        assert.deepEqual(await notices(desk), []);
    });
}

test("a skip settles a notice, and so does the client's own cancelling", async () => {
    const { desk, ids } = await reminded("08:00", "15:00");
    await desk.book.write(setStatus, ids[0], "cancelled", { isByClient: true });
    await desk.book.write(setStatus, ids[1], "cancelled");
    const [{ draft }] = await desk.rows("Avisos");
    assert.deepEqual(
        draft.about.map(({ id }) => id),
        [ids[1]],
    );
    await desk.skip(draft);
    assert.deepEqual(await desk.outline(), { Puladas: ["Ana"] });
});

test("one of her own templates that gives the hour has told the client", async () => {
    const desk = await openDesk();
    const id = await desk.add(await desk.addClient("Ana", "+5521987654321"), "2027-05-20 08:00");
    const visit = await desk.visit(id);
    await desk.send(
        ownDraft({ kind: "own", name: "Até lá", body: "Até {próximo horário}!" }, visit.client, visit),
    );
    await desk.move(id, "2027-05-20 09:00");
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
});

test("with Avisos turned off, a client whose visit moved is still reminded", async () => {
    const { desk, ids } = await reminded("08:00");
    await desk.move(ids[0], "2027-05-14 09:00");
    assert.deepEqual(await desk.outline({ sectionsOff: ["notices"] }), { Lembretes: ["Ana"] });
    assert.equal((await desk.list({ sectionsOff: ["notices", "reminders"] })).dueCount, 0);
});

const giveToBia = async (desk, id) =>
    desk.edit(id, { client: { id: await desk.addClient("Bia", "+5511987650000") } });

test("a client who cancelled gets no apology when her visit is then given away or deleted", async () => {
    const { desk, ids } = await reminded("08:00", "15:00");
    for (const id of ids) await desk.book.write(setStatus, id, "cancelled", { isByClient: true });
    await giveToBia(desk, ids[0]);
    await desk.book.write(deleteAppointment, ids[1]);
    assert.deepEqual(await desk.outline(), { Lembretes: ["Bia"] });
});

for (const [what, callOff] of Object.entries({
    "her own cancelling": (desk, id) => desk.book.write(setStatus, id, "cancelled", { isByClient: true }),
    async "a skipped notice"(desk, id) {
        await desk.book.write(setStatus, id, "cancelled");
        await desk.skip((await desk.rows("Avisos"))[0].draft);
    },
})) {
    test(`${what} doesn't settle the next cancellation of a visit that was back on`, async () => {
        const { desk, ids } = await reminded("08:00");
        await callOff(desk, ids[0]);
        await desk.book.write(setStatus, ids[0], "scheduled");
        assert.match((await notices(desk))[0], /está confirmado/);
        await desk.sendFirst("Avisos");
        await desk.book.write(setStatus, ids[0], "cancelled");
        assert.deepEqual(await notices(desk), [CANCELLED]);
    });
}

test("booked again at the very time that she heard, she is told of no cancellation", async () => {
    const { desk, ana, ids } = await reminded("08:00", "15:00");
    await desk.book.write(setStatus, ids[0], "cancelled");
    await desk.book.write(deleteAppointment, ids[1]);
    for (const time of ["08:00", "15:00"]) await desk.add(ana, `2027-05-14 ${time}`);
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"] });
});

test("one Cancelamento for several days says which hour is on which", async () => {
    const { desk, ana, ids } = await reminded("08:00");
    ids.push(await desk.add(ana, "2027-05-21 09:00"));
    desk.wait(10);
    for (const id of ids) await desk.book.write(setStatus, id, "cancelled", { cancelledBy: "dayOff" });
    assert.match((await notices(desk))[0], /2 vezes: 14 e 21\/05, às 8h \(14\/05\) e 9h \(21\/05\)/);
});

test("a thank-you that names her next visit has told its time, and doesn't thank for it", async () => {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const [past, next] = [await desk.add(ana, "2027-05-13 10:00"), await desk.add(ana, "2027-05-20 10:00")];
    const template = { kind: "thanks", body: "Obrigada! Te espero {próximo horário}." };
    await desk.send({ ...thanksDraft([await desk.visit(past)]), template });
    await desk.move(next, "2027-05-21 10:00");
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
    assert.equal(settlingStamp(thanksDraft([await desk.visit(next)])), undefined);
});

test("a visit that is missed again after a new time offers Falta again", async () => {
    const { desk, ids } = await reminded("08:00");
    const missed = async () => missedDraft(await desk.visit(ids[0]));
    await desk.book.write(setStatus, ids[0], "no_show");
    await desk.send(await missed());
    assert.ok(settlingStamp(await missed()));
    await desk.move(ids[0], "2027-05-21 10:00");
    await desk.book.write(setStatus, ids[0], "no_show");
    assert.equal(settlingStamp(await missed()), undefined);
});

test("Mensagem on her page leads with a Cancelamento for as long as it is due", async () => {
    const { desk, ana, ids } = await reminded("08:00");
    await desk.book.write(setStatus, ids[0], "cancelled");
    assert.equal((await desk.offeredTo(ana))[0], "cancellation");
    await desk.sendFirst("Avisos");
    assert.equal((await desk.offeredTo(ana)).includes("cancellation"), false);
});

test("she can have fifty templates of her own, and is told of the limit", async () => {
    const { book } = await openDesk();
    for (const index of range(46)) await book.write(saveTemplate, { name: `Modelo ${index}`, body: "Oi" });
    await assert.rejects(
        book.write(saveTemplate, { name: "Mais um", body: "Oi" }),
        /50 modelos, que é o limite/,
    );
});

test("a client who said that she can't come gets no apology, however her visit leaves her", async () => {
    const { desk, ids } = await reminded("08:00", "10:00", "15:00");
    await desk.book.write(setAnswer, ids, false);
    await giveToBia(desk, ids[0]);
    await desk.book.write(deleteAppointment, ids[1]);
    await desk.book.write(setStatus, ids[2], "cancelled");
    assert.deepEqual(await desk.outline(), { Lembretes: ["Bia"] });
});

test("her own cancelling doesn't settle what another phone tells her afterwards", async () => {
    const { desk, ids } = await reminded("08:00");
    const unsynced = await desk.visit(ids[0]);
    await desk.book.write(setStatus, ids[0], "cancelled", { isByClient: true });
    await desk.send(confirmationDraft(unsynced));
    assert.deepEqual(await notices(desk), [CANCELLED]);
});

test("once she is told of the visit that replaced a deleted one, only that one's changes are news", async () => {
    const { desk, ana, ids } = await reminded("08:00");
    await desk.book.write(deleteAppointment, ids[0]);
    const again = await desk.add(ana, "2027-05-14 08:00");
    await desk.sendFirst("Lembretes");
    await desk.move(again, "2027-05-14 16:00");
    assert.deepEqual(
        (await desk.rows("Avisos")).map(({ draft }) => draft.kind),
        ["reschedule"],
    );
});
