// Para enviar after a change of mind: what is undone, and what is in view.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../core/lists.js";
import { QUIET_MS } from "../data/liveQueries.js";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at } from "../tests/support/samples.js";
import { openTomorrows, showTomorrow } from "./support/journeys.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const debt = (id, clientId, days) =>
    appointment(id, clientId, at(`${dayFromNow(-days)} 10:00`), { status: "completed" });

test("Desfazer undoes whatever she last did to a row, and the bar can be put away", async (t) => {
    const { her } = await owner(t, {
        records: [...booked(), debt("a", "conceicao", 5), debt("b", "conceicao", 6)],
    });
    await her.tab("Mensagens");
    await her.send(her.find("button", /^Enviar para/).first());
    await her.tap("Marcar como pago");
    await her.tap("Pix");
    await her.sees("Você recebeu R$ 160,00 de Conceição D'Ávila");
    await auditWidths(her, "desk-undo");
    await her.tap("Desfazer");
    await her.sees("R$ 160,00 · 2 atendimentos");

    await her.tap(/^Confirmou/);
    await her.sees("Conceição D'Ávila confirmou");
    await her.tap("Desfazer");
    await her.tap(/^Desmarcou/);
    await her.tap("Fechar");
    await her.sees("Você cancelou o horário de Conceição D'Ávila");
    await her.tap("Desfazer");
    await her.sees("Aguardando resposta");

    await her.tap(/^Pular/);
    await her.tap("Fechar aviso");
    await her.seesNo("Desfazer");
});

test("after a day off, its notices are at the top, wherever she had left the list", async (t) => {
    const debtors = range(12).flatMap((index) => [
        client(`c${index}`, `Bia ${index}`),
        debt(`d${index}`, `c${index}`, 5 + index),
    ]);
    const { her } = await owner(t, { records: [...booked(), ...debtors] });
    await her.tab("Mensagens");
    await her.sees("Cobranças");
    await her.page.mouse.move(200, 500);
    await her.page.mouse.wheel(0, 600);
    await her.tab("Agenda");
    await showTomorrow(her);
    await her.sees("Amanhã");
    await her.tap("Bloquear horário");
    await her.tap("Salvar");
    await her.tap("Desmarcar e avisar");
    await eventually(async () => {
        const { y } = await her.text("Avisos").boundingBox();
        assert.ok(y > 0 && y < 250, `at ${y}`);
    });
});

test("a deposit that she copies waits like one that she sends", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.fill({ "Valor da cobrança (R$)": "30" });
    await her.tap("Copiar");
    await her.tap("Fechar");
    await her.sees(/^Você copiou o código/);
    await her.tap("Voltar");
    await her.tab("Mensagens");
    await her.sees("Aguardando pagamento");
    await her.sees(/^Sinal de R\$\s30,00/);
});

test("a visit given away with its deposit kept offers the first client's Cancelamento", async (t) => {
    const records = [
        booked()[0],
        client("bia", "Bia"),
        appointment("visit", "conceicao", tomorrowAt("14:00"), { receivedCents: 3000 }),
    ];
    const { her } = await owner(t, { records });
    await openTomorrows(her);
    await her.tap("Editar");
    await her.tap("Trocar cliente");
    await her.tap("Bia");
    await her.tap("Salvar");
    await her.tap("Fiquei com o valor");
    await her.sees("Não pago");
    assert.match((await her.send("Avisar pelo WhatsApp")).text, /^Oi, Conceição! Vou precisar cancelar/);
});

test("a message in her history is taken back however many times she opened it", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.send("Enviar lembrete");
    await her.send("Reenviar");
    await her.tap("Voltar");
    await her.tab("Clientes");
    await her.tap(/^Conceição/);
    await her.tap("Mensagens", "tab");
    await her.tap(her.find("button", "Não enviei").first());
    await her.sees("Nenhuma mensagem ainda");
});

test("a notice made just before she opens the tab is first, not under the row that used to be", async (t) => {
    const { her } = await owner(t, {
        records: [
            ...booked(),
            client("bia", "Bia", "+5521900000001"),
            appointment("early", "bia", tomorrowAt("09:00")),
        ],
    });
    await her.tab("Mensagens, 2 para enviar");
    await her.tab("Agenda");
    await openTomorrows(her);
    await her.tap("Remarcar");
    await her.fill({ Início: "16:00" });
    // Screens out of view are read again on a timer, which a slow phone may not have reached.
    await her.page.evaluate((quiet) => {
        const start = setTimeout;
        window.setTimeout = (work, ms, ...rest) => start(work, ms === quiet ? 60_000 : ms, ...rest);
    }, QUIET_MS);
    await her.tap("Salvar");
    await her.find("button", "Avisar pelo WhatsApp").waitFor();
    await her.tap("Voltar");
    await her.tab("Mensagens");
    await her.sees("Avisos");
    assert.match((await her.send(her.find("button", /^Enviar para/).first())).text, /foi remarcado/);
});
