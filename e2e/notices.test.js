import assert from "node:assert/strict";
import { test } from "node:test";
import { toIso } from "../core/time.js";
import { booked, tomorrowAt } from "../tests/support/salon.js";
import { wire } from "../tests/support/samples.js";
import { openTomorrows, showTomorrow } from "./support/journeys.js";
import { fromMore } from "./support/visit.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("a visit with no message waits in Avisos once cancelled, and a new booking makes it one Remarcação", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await fromMore(her, "Cancelar horário");
    await her.find("button", "Já sabe").waitFor();
    await her.tap("Voltar");
    await her.tab("Mensagens");
    await her.sees(/Vou precisar cancelar/);
    await her.tap(/^Já sabe/);
    await her.sees("Tudo em dia");
    await her.tap("Desfazer");
    await her.tab("Agenda");
    await her.tap("Agendar às 17h");
    await her.tap("Conceição D'Ávila");
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    await her.sees(/foi remarcado/);
    assert.match(
        (await her.send("Avisar pelo WhatsApp")).text,
        /era amanhã.*às 14h, e agora é amanhã.*às 17h/,
    );
});

test("after she declines, her request leads with Remarcar; a day off rejects the others", async (t) => {
    const answer = {
        appointmentId: "visit",
        clientId: "conceicao",
        start: tomorrowAt("14:00"),
        isComing: false,
        answeredAt: toIso(Date.now()),
    };
    const { her, salon } = await owner(t, { records: [...booked(), wire("visitAnswer", "no", answer)] });
    await salon.ask({ name: "Conceição", start: tomorrowAt("10:00") });
    await salon.ask({ phone: "(21) 99999-0000", start: tomorrowAt("16:00") });
    await her.tap(/^Pedidos/);
    await her.sees(/avisou que não vai poder amanhã, às 14h/);
    await auditWidths(her, "request-move");
    await her.tap("Remarcar");
    await her.sees("Pedido aceito");
    await her.tap("Voltar");
    await showTomorrow(her);
    await her.sees(/^1 horário/);
    await her.tap("Bloquear horário");
    await her.tap("Salvar");
    await her.sees(/às 10h · Conceição D'Ávila\s+Amanhã, às 16h · Lia Reis \(pedido\)/);
    await her.tap("Desmarcar e avisar");
    await her.sees("Recusado: amanhã, às 16h");
});

test("a section that was turned off under its title stays off", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.page.evaluate(() => {
        localStorage.preferences = JSON.stringify({
            state: { ...JSON.parse(localStorage.preferences).state, sectionsOff: ["Lembretes"] },
            version: 0,
        });
    });
    await her.page.reload();
    await her.tab("Mensagens");
    await her.tap("Ligar a seção Lembretes");
    await her.sees("0 de 1 feitas hoje");
});
