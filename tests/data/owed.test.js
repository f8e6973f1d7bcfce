// What she is owed, after every change of mind.
import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePix } from "pix-utils";
import { bareCodeDraft, standingCharge } from "../../core/messaging/charges.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { logMessage } from "../../data/edits/messages.js";
import { receivePayment, reprice } from "../../data/edits/payments.js";
import { visitInContext } from "../../data/queries/situation.js";
import { amounts, bookedAhead, chargeOf, figures, owing, pay, statesOf, undoable } from "../support/money.js";
import { at } from "../support/samples.js";

/** Ana has been asked for R$ 50 of a R$ 180 visit. */
async function askedForDeposit() {
    const booked = await bookedAhead();
    await booked.desk.send(await chargeOf(booked.desk, booked.id, 5000));
    return booked;
}

test("a deposit waits, is paid, and leaves the rest owed once the visit is completed", async () => {
    const { desk, ana } = await owing();
    const id = await desk.add(ana, "2027-05-25 10:00", { priceCents: 18000 });
    await desk.send(await chargeOf(desk, id, 5000));
    desk.setClock("2027-05-20 10:00");
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [5000]);
    await pay(desk, [id], 5000);
    assert.deepEqual(
        [await desk.outline(), await figures(desk, ana)],
        [{}, { owed: 0, credit: 0, revenue: 0 }],
    );
    await desk.book.write(setStatus, id, "completed");
    assert.deepEqual(await amounts(desk, "Cobranças"), [13000]);
    assert.deepEqual(await figures(desk, ana), { owed: 13000, credit: 0, revenue: 5000 });
});

test("a deposit is no longer asked for once its visit is cancelled", async () => {
    const { desk, id } = await askedForDeposit();
    await desk.book.write(setStatus, id, "cancelled");
    assert.equal(standingCharge(await desk.visit(id), []), null);
    assert.deepEqual(await desk.outline(), { Avisos: ["Ana"] });
});

test("a mistyped amount that she copied, sent or took back leaves the price alone", async () => {
    const { desk, id } = await bookedAhead();
    const slip = await desk.send({ ...(await chargeOf(desk, id, 50000)), isCopied: true });
    const deposit = await chargeOf(desk, id, 5000);
    assert.match(desk.words(deposit), /sinal .* R\$ 50,00\. O total é R\$ 180,00/);
    assert.equal(parsePix(desk.words(bareCodeDraft(deposit))).transactionAmount, 50);
    const sent = await desk.send(deposit);
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [5000]);
    await desk.takeBack({ ids: [slip, sent] });
    assert.equal((await desk.visit(id)).priceCents, 18000);
});

test("a part of a finished visit is no sinal, and is stamped until it is paid", async () => {
    const { desk, id } = await owing(8000);
    const part = await chargeOf(desk, id, 3000);
    assert.match(desk.words(part), /de uma parte: R\$ 30,00 .* faltando R\$ 50,00/);
    await desk.send(part);
    assert.deepEqual(await desk.outline(), { "Aguardando pagamento": ["Ana"] });
    await pay(desk, [id], 3000);
    assert.deepEqual(await amounts(desk, "Cobranças"), [5000]);
});

test("a no-show fee has its own words and a stamp, is no debt, and is kept once paid", async () => {
    const { desk, ana, id } = await bookedAhead();
    desk.setClock("2027-05-14 12:00");
    await desk.book.write(setStatus, id, "no_show");
    const fee = await chargeOf(desk, id, 3000);
    assert.match(desk.words(fee), /taxa de R\$ 30,00/);
    assert.doesNotMatch(desk.words(fee), /sinal|faltando/);
    await desk.send(fee);
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [3000]);
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 0 });
    await pay(desk, [id], 3000);
    assert.deepEqual(
        [await amounts(desk, "Aguardando pagamento"), await amounts(desk, "Cobranças")],
        [[], []],
    );
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 3000 });
});

test("who pays at the month's end is in Cobranças from its last day until she pays", async () => {
    const { desk, ana, ids } = await owing(8000, 7000);
    await desk.book.write(saveClient, { id: ana, paysMonthly: true });
    desk.setClock("2027-05-30 23:59");
    assert.deepEqual([await amounts(desk, "Cobranças"), (await figures(desk, ana)).owed], [[], 15000]);
    desk.setClock("2027-05-31 00:00");
    assert.deepEqual(await amounts(desk, "Cobranças"), [15000]);
    desk.setClock("2027-06-10 09:00");
    await desk.book.write(setStatus, await desk.add(ana, "2027-06-01 00:00"), "completed");
    assert.deepEqual(await amounts(desk, "Cobranças"), [15000]);
    await pay(desk, ids);
    assert.deepEqual(await amounts(desk, "Cobranças"), []);
});

test("a Desconto changes the price then and there, with Desfazer", async () => {
    const { desk, id } = await owing(8000, 8000);
    const desfazer = await undoable(desk, reprice, [id], 6000);
    assert.deepEqual(await amounts(desk, "Cobranças"), [14000]);
    await desfazer();
    assert.deepEqual(await amounts(desk, "Cobranças"), [16000]);
});

test("raising a paid visit's price leaves the difference owed, and lowering it leaves credit", async () => {
    const { desk, ana, id } = await owing(5000);
    await pay(desk, [id]);
    await desk.edit(id, { priceCents: 15000 });
    assert.deepEqual(await amounts(desk, "Cobranças"), [10000]);
    assert.deepEqual(await figures(desk, ana), { owed: 10000, credit: 0, revenue: 5000 });
    await desk.edit(id, { priceCents: 4000 });
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 1000, revenue: 4000 });
});

test("under a joint charge, each visit's bare code is that charge's, and the list settles all of it", async () => {
    const { desk, ids } = await owing(8000, 8000);
    await desk.sendFirst("Cobranças");
    const { visit, namedWith } = await desk.book.read(visitInContext, ids[1], desk.clock());
    const bare = bareCodeDraft(standingCharge(visit, namedWith, desk.clock().now));
    assert.equal(parsePix(desk.words(bare)).transactionAmount, 160);
    await desk.send(bare);
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [16000]);
    await desk.takeBack((await desk.rows("Aguardando pagamento"))[0].stamp);
    assert.deepEqual(await amounts(desk, "Cobranças"), [16000]);
});

test("a charge is due again on the third day, and at once when the price changes", async () => {
    const { desk, id } = await owing(8000);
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

test("an amount edited under format 1 reads as a part, and the price stands", async () => {
    const { desk, ana, id } = await owing(8000);
    const row = { kind: "pix", clientId: ana, about: [{ id }], text: "…", sentAt: at("2027-05-13 10:00") };
    await desk.book.write(logMessage, { ...row, amountCents: 6000, priceCents: 8000 });
    assert.deepEqual(await amounts(desk, "Aguardando pagamento"), [6000]);
    desk.setClock("2027-05-16 10:00");
    assert.deepEqual(await amounts(desk, "Cobranças"), [8000]);
});

test("a joint payment fills the oldest visit first, and Desfazer takes back the last payment only", async () => {
    const { desk, ana, ids } = await owing(8000, 8000);
    await pay(desk, ids.toReversed(), 10000, { method: "cash" });
    assert.deepEqual(await statesOf(desk, ids), ["Pago · Dinheiro", "Faltam R$ 60,00"]);
    const desfazer = await undoable(desk, receivePayment, ids, {
        method: "pix",
        amountCents: 5000,
        changesPrice: true,
    });
    assert.deepEqual(await statesOf(desk, ids), ["Pago · Dinheiro", "Pago · Dinheiro + Pix"]);
    assert.deepEqual(await figures(desk, ana), { owed: 0, credit: 0, revenue: 15000 });
    await assert.rejects(pay(desk, ids, 5000), /já está marcado/);
    await desfazer();
    assert.deepEqual(await statesOf(desk, ids), ["Pago · Dinheiro", "Faltam R$ 60,00"]);
});

test("a deposit is due again when the price or her phone changes, until it is sent or skipped", async () => {
    const { desk, ana, id } = await askedForDeposit();
    await desk.edit(id, { priceCents: 20000 });
    assert.deepEqual(await amounts(desk, "Cobranças"), [5000]);
    await desk.sendFirst("Cobranças");
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"], "Aguardando pagamento": ["Ana"] });
    await desk.book.write(saveClient, { id: ana, phone: "+5521987650000" });
    await desk.skip((await desk.rows("Cobranças"))[0].draft);
    assert.deepEqual(await desk.outline(), { Lembretes: ["Ana"], Puladas: ["Ana"] });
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
    assert.deepEqual(await desk.outline({ sectionsOff: ["charges"] }), {
        Lembretes: ["Ana"],
        "Aguardando pagamento": ["Ana"],
    });
});

test("Desfazer after a Desconto over two debts leaves the earlier payment, and R$ 130 owed", async () => {
    const { desk, ids } = await owing(8000, 8000);
    await pay(desk, [ids[1]], 3000);
    const desfazer = await undoable(desk, receivePayment, ids, {
        method: "pix",
        amountCents: 8000,
        changesPrice: true,
    });
    assert.deepEqual(await amounts(desk, "Cobranças"), []);
    await desfazer();
    assert.deepEqual(await amounts(desk, "Cobranças"), [13000]);
});
