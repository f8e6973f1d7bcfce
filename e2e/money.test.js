// A visit's money, on its screen.
import assert from "node:assert/strict";
import { test } from "node:test";
import { appointment, booked, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { openTomorrows } from "./support/journeys.js";
import { fromMore } from "./support/visit.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const [conceicao] = booked();
const yesterdays = (hour, more) =>
    appointment(`at-${hour}`, "conceicao", at(`${dayFromNow(-1)} ${hour}:00`), more);
const payment = (id, appointmentId, cents) =>
    wire("payment", id, {
        clientId: "conceicao",
        appointmentId,
        cents,
        method: "pix",
        paidAt: at(`${dayFromNow(-1)} 15:00`),
    });
const showYesterday = (her) => her.fill({ "Ir para a data": dayFromNow(-1) });

test("R$ 260 paid ahead covers four R$ 70 visits, with R$ 20 to forgive at the last", async (t) => {
    const visits = [10, 11, 12, 13].map((hour) => yesterdays(hour, { priceCents: 7000 }));
    const { her } = await owner(t, { records: [conceicao, ...visits] });
    await showYesterday(her);
    await her.tap(/^Concluir.*10h/);
    await her.sees("Conceição D'Ávila · Manicure");
    for (const [typed, sentence] of [
        ["0", /maior que zero/],
        ["1.000.000", /vai até/],
    ]) {
        await her.fill({ "Valor recebido (R$)": typed });
        await her.sees(sentence);
    }
    await her.fill({ "Valor recebido (R$)": "260" });
    assert.ok(await her.find("button", "Pix").isDisabled());
    await auditWidths(her, "payment-more");
    await her.tap("Crédito", "radio");
    await her.tap("Pix");
    await her.tap(/^Concluir.*11h/);
    await her.sees(/Pago com o crédito; sobram R\$ 120,00/);
    await auditWidths(her, "agenda-undo");
    await her.tap(/^Concluir.*12h/);
    await her.sees(/sobram R\$ 50,00/);
    await her.tap(/^Concluir.*13h/);
    await her.sees("O crédito paga R$ 50,00, e faltam R$ 20,00.");
    await auditWidths(her, "payment-short");
    await her.tap("Desconto de R$ 20,00");
    await her.tap(/^13h · /);
    await her.sees("Manicure · R$ 50,00");
    await her.sees("Pago · Crédito");
});

test("copying a mistyped R$ 500 changes nothing, and R$ 50 is then a deposit on R$ 180", async (t) => {
    const visit = appointment("visit", "conceicao", tomorrowAt("14:00"), { priceCents: 18000 });
    const { her } = await owner(t, { records: [conceicao, visit] });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.fill({ "Valor da cobrança (R$)": "500" });
    await her.tap("Copiar");
    await her.fill({ "Valor da cobrança (R$)": "50" });
    assert.match((await her.send("Enviar pelo WhatsApp")).text, /sinal.*R\$ 50,00.*total é R\$ 180,00/);
});

test("a part of a finished visit and a no-show's fee each have their words, a folded stamp and one way to be paid", async (t) => {
    const visits = [yesterdays(10, { status: "completed" }), yesterdays(11, { status: "no_show" })];
    const { her } = await owner(t, { records: [conceicao, ...visits] });
    await showYesterday(her);
    for (const [hour, words, outcome] of [
        [10, /parte.*R\$ 30,00.*R\$ 50,00/, "Faltam R$ 50,00"],
        [11, /taxa de R\$ 30,00/, "Você ficou com R$ 30,00"],
    ]) {
        await her.tap(new RegExp(`^${hour}h · `));
        await (hour === 10 ? her.tap("Cobrar com Pix") : fromMore(her, "Cobrar com Pix"));
        await her.fill({ "Valor da cobrança (R$)": "30" });
        const { text } = await her.send("Enviar pelo WhatsApp");
        assert.match(text, words);
        assert.doesNotMatch(text, /sinal/i);
        await her.tap("Fechar");
        await her.sees(/^Você abriu o WhatsApp/);
        await her.seesNo("Reenviar");
        await auditWidths(her, `visit-charged-${hour}`);
        await her.tap(/^Marcar como pago/);
        await her.tap("Pix");
        await her.sees(outcome);
        await her.tap("Voltar");
    }
});

test("a payment marked twice is asked about, and a refund can't pass what is left", async (t) => {
    const records = [
        conceicao,
        yesterdays(10, { status: "completed" }),
        payment("a", "at-10", 8000),
        payment("b", "at-10", 8000),
    ];
    const { her } = await owner(t, { records });
    await showYesterday(her);
    await her.tap(/^10h · /);
    await her.sees("Marcado duas vezes?");
    await auditWidths(her, "visit-paid-twice");
    await her.tap("Sim, remover um");
    await her.seesNo("Marcado duas vezes?");
    await her.tap("Desfazer");
    await her.tap("Sim, remover um");
    await fromMore(her, "Devolver valor");
    await her.fill({ "Valor (R$)": "90" });
    await her.tap("Devolver");
    await her.sees(/Não dá para devolver mais/);
    assert.equal(await her.field("Valor (R$)").inputValue(), "90");
    await auditWidths(her, "refund");
    await her.fill({ "Valor (R$)": "30" });
    await her.tap("Devolver");
    await her.sees("Manicure · R$ 50,00");
    await her.sees("Pago · Pix");
});

test("unticking a service shows the new price beside Salvar, and asks for one when nothing is left", async (t) => {
    const both = (hour, priceCents) =>
        appointment(`at-${hour}`, "conceicao", tomorrowAt(`${hour}:00`), {
            serviceIds: ["manicure", "brows"],
            priceCents,
        });
    const brows = wire("service", "brows", { name: "Sobrancelha", durationMin: 30, priceCents: 4000 });
    const { her } = await owner(t, { records: [conceicao, brows, both(10, 10000), both(14, 2000)] });
    await openTomorrows(her, /^10h · /);
    await her.tap("Editar");
    await her.tap("Sobrancelha", "checkbox");
    await her.sees("O valor passa de R$ 100,00 para R$ 60,00.");
    await auditWidths(her, "price-change");
    await her.tap("Salvar");
    await her.sees("Manicure · R$ 60,00");
    await her.tap("Voltar");
    await her.tap(/^14h · /);
    await her.tap("Editar");
    await her.tap("Sobrancelha", "checkbox");
    await her.sees(/^O valor era R\$ 20,00/);
    await her.tap("Salvar");
    await her.sees(/^Digite o valor/);
});
