// A client expects the time that she was booked at, whether or not a message went.
import assert from "node:assert/strict";
import { test } from "node:test";
import { answerOf } from "../../core/answers.js";
import { dayReminderDraft, remindedWith, reminderDraft } from "../../core/messaging/drafts.js";
import { likelyAnswer } from "../../core/requests.js";
import { setAnswer } from "../../data/edits/answers.js";
import { deleteAppointment, setStatus } from "../../data/edits/appointments.js";
import { callOffDay } from "../../data/edits/blocks.js";
import { saveClient } from "../../data/edits/clients.js";
import { acceptAsMove } from "../../data/edits/requests.js";
import { saveService } from "../../data/edits/setup.js";
import { requestsToDecide } from "../../data/queries/requests.js";
import { visitInContext } from "../../data/queries/situation.js";
import { openDesk } from "../support/desk.js";
import { pay } from "../support/money.js";
import { at } from "../support/samples.js";

/** Ana, booked in person an hour ago for Tuesday the 18th. */
async function bookedInPerson(time = "16:00") {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const id = await desk.add(ana, `2027-05-18 ${time}`);
    desk.wait(60);
    return { desk, ana, id };
}

const wordsIn = async (desk, title = "Avisos") =>
    (await desk.rows(title)).map(({ draft }) => desk.words(draft)).join("\n\n");

const cancel = (desk, id) => desk.book.write(setStatus, id, "cancelled");

for (const [what, change] of Object.entries({
    cancelled: cancel,
    deleted: (desk, id) => desk.book.write(deleteAppointment, id),
    moved: (desk, id) => desk.move(id, "2027-05-19 09:00"),
    "given away": (desk, id) => desk.edit(id, { client: { name: "Bia" } }),
})) {
    test(`a visit with no message that is ${what} waits in Avisos until Já sabe, unless it was just booked`, async () => {
        const { desk, ana, id } = await bookedInPerson();
        await change(desk, id);
        assert.match(await wordsIn(desk), /terça, 18\/05, às 16h/);
        await desk.skip((await desk.rows("Avisos"))[0].draft);
        const slip = await desk.add(ana, "2027-05-25 16:00");
        await (what === "moved" ? desk.move(slip, "2027-05-25 17:00") : change(desk, slip));
        assert.deepEqual([await desk.outline(), (await desk.list()).doneCount], [{ Puladas: ["Ana"] }, 0]);
    });
}

test("a corrected move names the time that she had, and a move back needs nothing", async () => {
    const { desk, id } = await bookedInPerson();
    for (const time of ["09:00", "19:00"]) await desk.move(id, `2027-05-19 ${time}`);
    assert.match(await wordsIn(desk), /era terça, 18\/05, às 16h, e agora é quarta, 19\/05, às 19h/);
    await desk.move(id, "2027-05-18 16:00");
    assert.deepEqual(await desk.outline(), {});
});

test("her answer shows that she knows the new time, also once the visit moves back", async () => {
    const { desk, id } = await bookedInPerson();
    await desk.move(id, "2027-05-18 09:00");
    await desk.book.write(setAnswer, [id], true);
    assert.deepEqual(await desk.outline(), {});
    await desk.move(id, "2027-05-18 16:00");
    assert.match(await wordsIn(desk), /era terça, 18\/05, às 9h/);
});

test("a cancellation still waits after her phone is corrected, even if it went to the wrong one", async () => {
    const { desk, ana, id } = await bookedInPerson();
    await desk.send(reminderDraft([await desk.visit(id)], desk.clock()));
    await cancel(desk, id);
    for (const phone of ["+5521999990000", "+5521999990001"]) {
        await desk.book.write(saveClient, { id: ana, phone });
        assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
        await desk.sendFirst("Avisos");
    }
});

test("cancelling her 11h and booking her at 17h is one Remarcação, and Reenviar repeats it", async () => {
    const { desk, ana, id } = await bookedInPerson("11:00");
    desk.setClock("2027-05-17 18:00");
    await cancel(desk, id);
    await desk.add(ana, "2027-05-18 17:00");
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
    const words = await wordsIn(desk);
    assert.match(words, /era amanhã, 18\/05, às 11h, e agora é amanhã, 18\/05, às 17h/);
    await desk.sendFirst("Avisos");
    assert.deepEqual([(await desk.list()).dueCount, await wordsIn(desk, "Aguardando resposta")], [0, words]);
});

test("a cancellation names her next visit, and only otherwise invites her to book", async () => {
    const { desk, ana, id } = await bookedInPerson();
    const next = await desk.add(ana, "2027-05-25 16:00");
    desk.setClock("2027-05-16 10:00");
    await cancel(desk, id);
    assert.match(await wordsIn(desk), /transtorno!\nSeu próximo horário é terça, 25\/05, às 16h\.$/);
    await cancel(desk, next);
    assert.match(await wordsIn(desk), /2 vezes: 18 e 25\/05, às 16h.*\nQuando quiser marcar[^\n]*$/);
});

test("Não enviei after the next day's Reenviar leaves the first reminder", async () => {
    const { desk, ana } = await bookedInPerson();
    desk.setClock("2027-05-17 18:00");
    await desk.sendFirst("Lembretes");
    desk.setClock("2027-05-18 08:00");
    await desk.sendFirst("Aguardando resposta");
    await desk.takeBack((await desk.rows("Aguardando resposta"))[0].stamp);
    assert.deepEqual(
        [await desk.outline(), await desk.history(ana)],
        [{ "Aguardando resposta": ["Ana"] }, ["reminder"]],
    );
});

const leadingAnswers = async (desk) =>
    (await desk.book.read(requestsToDecide, desk.clock().now)).map(likelyAnswer);

test("a request after she declined leads with Remarcar, which moves the visit with its deposit", async () => {
    const { desk, id } = await bookedInPerson("15:00");
    await pay(desk, [id], 3000);
    const serviceId = await desk.book.write(saveService, {
        name: "Corte",
        durationMin: 30,
        priceCents: 5000,
    });
    const request = await desk.request("2027-05-18 10:00");
    await desk.request("2027-05-18 12:00", { serviceId });
    assert.deepEqual(await leadingAnswers(desk), ["booked", "accept"]);
    await desk.book.write(setAnswer, [id], false);
    assert.deepEqual(await leadingAnswers(desk), ["move", "accept"]);
    await desk.book.write(acceptAsMove, request);
    const visit = await desk.visit(id);
    assert.deepEqual([visit.start, visit.heldCents, answerOf(visit)], [at("2027-05-18 10:00"), 3000, null]);
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
});

test("a visit that she declined is in no reminder, and no Confirmou for another covers it", async () => {
    const { desk, ana, id } = await bookedInPerson("15:00");
    await desk.book.write(setAnswer, [id], false);
    const others = [await desk.add(ana, "2027-05-18 10:00"), await desk.add(ana, "2027-05-18 11:00")];
    desk.setClock("2027-05-17 18:00");
    const context = () => desk.book.read(visitInContext, others[0], desk.clock());
    const { visit, sameDay } = await context();
    const reminder = dayReminderDraft(visit, sameDay, desk.clock());
    assert.match(desk.words(reminder), /às 10h e 11h \(/);
    await desk.send(reminder);
    const sent = await context();
    assert.deepEqual(
        remindedWith(sent.visit, sent.sameDay, desk.clock()).map((each) => each.id),
        others,
    );
});

test("a day off rejects that day's pending requests with its reason", async () => {
    const desk = await openDesk();
    const requestIds = [await desk.request("2027-05-18 10:00"), await desk.request("2027-05-19 10:00")];
    const span = { start: at("2027-05-18"), end: at("2027-05-19") };
    await desk.book.write(callOffDay, { span }, { visitIds: [], requestIds, reason: "É feriado." });
    assert.match(await wordsIn(desk, "Respostas"), /^[^\n]*18\/05, às 10h\.\nÉ feriado\.\n[^\n]*$/);
});
