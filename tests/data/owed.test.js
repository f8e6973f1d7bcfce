// What she is owed, after every change of mind.
import assert from "node:assert/strict";
import { test } from "node:test";
import { bareCodeDraft, chargeDraft, standingCharge } from "../../core/messaging/charges.js";
import { paymentWords } from "../../core/payments.js";
import { readPixCode } from "../../core/pixCode.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { logMessage } from "../../data/edits/messages.js";
import { receivePayment, undoPayment } from "../../data/edits/payments.js";
import { clientById } from "../../data/queries/clients.js";
import { readReport } from "../../data/queries/finance.js";
import { visitInContext } from "../../data/queries/visits.js";
import { openDesk } from "../support/desk.js";
import { at, ZONE } from "../support/samples.js";

/** Ana, with a completed and unpaid visit at each price, the oldest first. */
async function owing(...prices) {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const ids = [];
    for (const [index, priceCents] of prices.entries()) {
        ids.push(await desk.add(ana, `2027-05-0${index + 1} 10:00`, { priceCents }));
        await desk.book.write(setStatus, ids.at(-1), "completed");
    }
    return { desk, ana, ids };
}

const amounts = async (desk, title) => (await desk.rows(title)).map(({ draft }) => draft.amountCents);
const pay = (desk, ids, amountCents, isDeposit = true, method = "pix") =>
    desk.book.write(receivePayment, ids, { method, amountCents, isDeposit });
const totals = async (desk) => {
    const { revenue, owed, held } = (await desk.book.read(readReport, ZONE, "2027-05-01", "month")).total;
    return { revenue, owed, held };
};

test("a deposit waits, is paid, and leaves the rest owed once the visit is completed", async () => {
    const { desk, ana } = await owing();
    const id = await desk.add(ana, "2027-05-25 10:00", { priceCents: 18000 });
    await desk.send(chargeDraft([await desk.visit(id)], { amountCents: 5000, isDeposit: true }));
    desk.setClock("2027-05-20 10:00");
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [5000]);
    await pay(desk, [id], 5000);
    assert.deepEqual([await desk.outline(), await totals(desk)], [{}, { revenue: 0, owed: 0, held: 5000 }]);
    await desk.book.write(setStatus, id, "completed");
    assert.deepEqual(await amounts(desk, "Cobranças"), [13000]);
    assert.equal((await desk.book.read(clientById, ana, "2027-05-20")).owedCents, 13000);
    assert.deepEqual(await totals(desk), { revenue: 0, owed: 13000, held: 5000 });
});

test("a deposit is no longer asked for once its visit is cancelled", async () => {
    const {
        desk,
        ids: [id],
    } = await owing(8000);
    await desk.send(chargeDraft([await desk.visit(id)], { amountCents: 5000, isDeposit: true }));
    await desk.book.write(setStatus, id, "cancelled");
    assert.equal(standingCharge(await desk.visit(id), []), null);
});

test("a discount or a higher amount changes the price when it is sent, and not before", async () => {
    for (const [amountCents, total] of [
        [6000, 14000],
        [9000, 17000],
    ]) {
        const { desk, ids } = await owing(8000, 8000);
        const charge = chargeDraft([await desk.visit(ids[0])], { amountCents, isDeposit: false });
        assert.deepEqual(await amounts(desk, "Cobranças"), [16000]);
        await desk.send(charge);
        assert.deepEqual(await amounts(desk, "Cobranças"), [total]);
    }
});

test("raising a paid visit's price leaves the difference owed, and lowering it shows the excess", async () => {
    const {
        desk,
        ids: [id],
    } = await owing(5000);
    await pay(desk, [id]);
    await desk.edit(id, { priceCents: 15000 });
    assert.deepEqual(await amounts(desk, "Cobranças"), [10000]);
    assert.deepEqual(await totals(desk), { revenue: 0, owed: 10000, held: 5000 });
    await desk.edit(id, { priceCents: 4000 });
    assert.equal(paymentWords(await desk.visit(id)), "Pago · R$ 10,00 a mais");
    assert.deepEqual(await totals(desk), { revenue: 4000, owed: 0, held: 1000 });
});

test("under a joint charge, each visit's bare code is that charge's, and the list settles all of it", async () => {
    const { desk, ids } = await owing(8000, 8000);
    await desk.sendFirst("Cobranças");
    const { visit, namedWith } = await desk.book.read(visitInContext, ids[1], ZONE);
    const bare = bareCodeDraft(standingCharge(visit, namedWith));
    assert.equal(readPixCode(desk.words(bare)).amountCents, 16000);
    await desk.send(bare);
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [16000]);
    await desk.takeBack((await desk.rows("Aguardando pagamento"))[0].stamp);
    assert.deepEqual(await amounts(desk, "Cobranças"), [16000]);
});

test("a charge is due again on the third day, and at once when the price changes", async () => {
    const {
        desk,
        ids: [id],
    } = await owing(8000);
    await desk.sendFirst("Cobranças");
    desk.setClock("2027-05-15 23:59");
    assert.deepEqual(await desk.outline(), { "Aguardando pagamento": ["Ana"] });
    desk.setClock("2027-05-16 00:00");
    await desk.sendFirst("Cobranças");
    await desk.edit(id, { priceCents: 10000 });
    assert.deepEqual(
        [await amounts(desk, "Cobranças"), standingCharge(await desk.visit(id), [])],
        [[10000], null],
    );
});

test("an amount edited under format 1 reads as a deposit, and the price stands", async () => {
    const {
        desk,
        ana,
        ids: [id],
    } = await owing(8000);
    const row = { kind: "pix", clientId: ana, about: [{ id }], text: "…", sentAt: at("2027-05-13 10:00") };
    await desk.book.write(logMessage, { ...row, amountCents: 6000, priceCents: 8000 });
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [6000]);
    desk.setClock("2027-05-16 10:00");
    assert.deepEqual(await amounts(desk, "Cobranças"), [8000]);
});

test("a joint payment fills the oldest visit first, and Desfazer takes back the last payment only", async () => {
    const { desk, ids } = await owing(8000, 8000);
    const states = () => Promise.all(ids.map(async (id) => paymentWords(await desk.visit(id))));
    await pay(desk, ids.toReversed(), 10000, true, "cash");
    assert.deepEqual(await states(), ["Pago · Dinheiro", "Faltam R$ 60,00"]);
    await pay(desk, ids, 5000, false);
    assert.deepEqual(
        [await states(), (await totals(desk)).revenue],
        [["Pago · Dinheiro", "Pago · Pix"], 15000],
    );
    await assert.rejects(pay(desk, ids, 5000), /já está marcado/);
    await desk.book.write(undoPayment, ids[1]);
    assert.deepEqual(
        [(await states())[1], (await desk.visit(ids[1])).paymentMethod],
        ["Faltam R$ 60,00", "cash"],
    );
    await desk.book.write(undoPayment, ids[1]);
    assert.equal((await states())[1], "A receber");
});

test("money kept from a missed visit is held, and money returned is gone", async () => {
    const { desk, ids } = await owing(8000, 3000);
    await pay(desk, ids);
    await desk.book.write(setStatus, ids[0], "no_show", { isReturned: false });
    await desk.book.write(setStatus, ids[1], "cancelled", { isReturned: true });
    assert.deepEqual(await totals(desk), { revenue: 0, owed: 0, held: 8000 });
});

test("a deposit kept from one client doesn't pay for the one who gets her time", async () => {
    const { desk, ana } = await owing();
    const id = await desk.add(ana, "2027-05-25 10:00", { priceCents: 18000 });
    await pay(desk, [id], 5000);
    const given = await desk.edit(id, { client: { id: await desk.addClient("Bia") }, isKept: true });
    const states = [await desk.visit(id), await desk.visit(given)].map((visit) => [
        visit.client.name,
        visit.status,
        paymentWords(visit),
    ]);
    assert.deepEqual(states, [
        ["Ana", "cancelled", "Sinal de R$ 50,00"],
        ["Bia", "scheduled", "Não pago"],
    ]);
    await desk.book.write(setStatus, given, "completed");
    assert.deepEqual(await totals(desk), { revenue: 0, owed: 18000, held: 5000 });
});

test("Não enviei gives back the price that a charge changed, unless it was edited, paid or charged again since", async () => {
    for (const [meanwhile, expected] of [
        [() => {}, 8000],
        [(desk, id) => desk.edit(id, { priceCents: 7000 }), 7000],
        [(desk, id) => pay(desk, [id], 3000), 6000],
        [(desk) => desk.sendFirst("Aguardando pagamento"), 6000],
    ]) {
        const { desk, ids } = await owing(8000);
        const rows = [];
        for (const amountCents of [80000, 6000])
            rows.push(
                await desk.send(chargeDraft([await desk.visit(ids[0])], { amountCents, isDeposit: false })),
            );
        await meanwhile(desk, ids[0]);
        await desk.takeBack({ ids: rows });
        assert.equal((await desk.visit(ids[0])).priceCents, expected);
    }
});

test("undoing a payment of a mistyped amount gives the price back, unless she has edited it since", async () => {
    const { desk, ids } = await owing(8000, 8000);
    for (const id of ids) await pay(desk, [id], 80000);
    await desk.edit(ids[1], { priceCents: 9000 });
    for (const id of ids) await desk.book.write(undoPayment, id);
    assert.deepEqual(await totals(desk), { revenue: 0, owed: 17000, held: 0 });
});

/** Ana has been asked for R$ 50 of a R$ 180 visit. */
async function askedForDeposit() {
    const { desk, ana } = await owing();
    const id = await desk.add(ana, "2027-05-15 10:00", { priceCents: 18000 });
    await desk.send(chargeDraft([await desk.visit(id)], { amountCents: 5000, isDeposit: true }));
    return { desk, ana, id };
}

test("a deposit is due again when the price or her phone changes, until it is sent or skipped", async () => {
    const { desk, ana, id } = await askedForDeposit();
    await desk.edit(id, { priceCents: 20000 });
    assert.deepEqual(await amounts(desk, "Cobranças"), [5000]);
    await desk.sendFirst("Cobranças");
    assert.deepEqual(await desk.outline(), { "Aguardando pagamento": ["Ana"] });
    await desk.book.write(saveClient, { id: ana, phone: "+5521987650000" });
    await desk.skip((await desk.rows("Cobranças"))[0].draft);
    assert.deepEqual(await desk.outline(), { Puladas: ["Ana"] });
});

test("a deposit that was never paid doesn't put off the charge for the completed visit", async () => {
    const { desk, id } = await askedForDeposit();
    desk.setClock("2027-05-15 11:00");
    await desk.book.write(setStatus, id, "completed");
    assert.deepEqual(
        [await amounts(desk, "Cobranças"), await amounts(desk, "Aguardando pagamento")],
        [[18000], []],
    );
});

test("what she has asked for still waits while Cobranças is turned off", async () => {
    const { desk } = await askedForDeposit();
    assert.deepEqual(await desk.outline({ sectionsOff: ["Cobranças"] }), { "Aguardando pagamento": ["Ana"] });
});

test("a joint discount that covers a whole visit can be undone on that visit too", async () => {
    const { desk, ids } = await owing(8000, 8000);
    await pay(desk, ids, 8000, false);
    for (const id of ids) await desk.book.write(undoPayment, id);
    assert.deepEqual(await amounts(desk, "Cobranças"), [16000]);
});
