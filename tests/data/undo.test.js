import assert from "node:assert/strict";
import { test } from "node:test";
import { answerOf } from "../../core/answers.js";
import { range } from "../../core/lists.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { twoDigits } from "../../core/text.js";
import { setAnswer } from "../../data/edits/answers.js";
import { setStatus } from "../../data/edits/appointments.js";
import { logMessage, removeMessages } from "../../data/edits/messages.js";
import { readReport, readTakings } from "../../data/queries/finance.js";
import { seededRandom } from "../../scripts/random.js";
import { openDesk } from "../support/desk.js";
import { bookedAhead, figures, undoable } from "../support/money.js";
import { allVisits, bookRegulars, possibleActions, unlessRefused } from "../support/moneyActions.js";
import { bookAt } from "../support/phone.js";
import { seeds } from "../support/property.js";
import { ZONE } from "../support/samples.js";

test("Desmarcou, Devolvi and Desfazer leave the deposit and her answer", async () => {
    const { desk, id } = await bookedAhead(5000);
    await desk.book.write(setAnswer, [id], false);
    const before = await desk.visit(id);
    const desfazer = await undoable(desk, setStatus, id, "cancelled", {
        money: "returned",
        isByClient: true,
    });
    await desfazer();
    const after = await desk.visit(id);
    assert.deepEqual([after.heldCents, answerOf(after), after.payments.length], [5000, false, 1]);
    assert.deepEqual(after.messages, before.messages);
});

test("Desfazer after Confirmou for two visits leaves confirmed only the one that already was", async () => {
    const { desk, ana, id } = await bookedAhead();
    const second = await desk.add(ana, "2027-05-14 15:00");
    await desk.book.write(setAnswer, [id], true);
    const desfazer = await undoable(desk, setAnswer, [id, second], true);
    await desfazer();
    assert.deepEqual([answerOf(await desk.visit(id)), answerOf(await desk.visit(second))], [true, null]);
});

test("Desfazer refuses, whole, when the time is taken or a part has changed", async () => {
    const { desk, ana, id } = await bookedAhead(5000);
    const desfazer = await undoable(desk, setStatus, id, "cancelled", { money: "kept" });
    await bookAt(desk.book, "2027-05-14 10:00");
    await assert.rejects(desfazer(), /Não dá para desfazer: Ana Souza já tem horário/);
    await desk.book.write(setStatus, id, "no_show", { money: "kept" });
    await assert.rejects(desfazer(), /já foi alterado depois/);
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 5000 });
});

/** The agenda, Para enviar, the clients and Finanças, without ids: a removed row returns under a new one. */
async function whatSheSees(desk) {
    const { book } = desk;
    const { payments } = await book.read(readTakings, ZONE, "2027-05-13", "month", 999);
    return {
        visits: (await allVisits(book)).map((visit) => [
            visit.client.name,
            visit.client.creditCents,
            Boolean(visit.client.isNotCalledBack),
            visit.status,
            visit.priceCents,
            visit.heldCents,
            answerOf(visit),
        ]),
        desk: await desk.outline(),
        report: await book.read(readReport, ZONE, "2027-05-13", "month"),
        takings: payments
            .map(({ clientName, cents, method, paidAt }) => [clientName, cents, method, paidAt].join())
            .sort(),
    };
}

for (const seed of seeds(6)) {
    test(`any action and then its Desfazer leave what she sees as it was (seed ${seed})`, async () => {
        const [desk, random] = [await openDesk(), seededRandom(seed)];
        await bookRegulars(desk.book);
        let undone = 0;
        for (const step of range(50)) {
            desk.setClock(`2027-05-13 19:${twoDigits(step)}`);
            const actions = await possibleActions(desk.book, random);
            const rows = (await desk.list()).sections.flatMap(({ data }) => data);
            const onRows = rows
                .slice(0, 4)
                .map(({ draft, stamp }) =>
                    stamp
                        ? [removeMessages, stamp.ids]
                        : [logMessage, logEntry(draft, random.pick(["Oi!", null]), desk.clock().now)],
                );
            const action = random.pick([...actions.undoable, ...onRows]);
            const before = await whatSheSees(desk);
            const desfazer = await undoable(desk, ...action).catch(unlessRefused);
            if (desfazer) await desfazer().then(() => undone++);
            assert.deepEqual(await whatSheSees(desk), before, `step ${step}: ${action[0].name}`);
            await desk.book
                .write(...(random.chance(10) ? random.pick(actions.final) : action))
                .catch(unlessRefused);
        }
        assert.ok(undone > 25);
    });
}
