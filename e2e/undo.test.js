// The undo bar stands for her last action, and for nothing older.
import assert from "node:assert/strict";
import { test } from "node:test";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at } from "../tests/support/samples.js";
import { openTomorrows } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("Desfazer after a reminder and then Não chamar mais brings Lia back, and leaves the reminder", async (t) => {
    const lapsed = appointment("old", "lia", at(`${dayFromNow(-60)} 10:00`), {
        status: "completed",
        paymentStatus: "paid",
    });
    const { her } = await owner(t, {
        records: [...booked(), client("lia", "Lia", "+5521987650000"), lapsed],
    });
    await her.tab("Mensagens");
    await her.send(/^Enviar para Conceição/);
    await her.tap("Não chamar mais");
    await her.seesNo("Hora de voltar");
    await her.tap("Desfazer");
    await her.sees("Hora de voltar");
    await her.sees("Aguardando resposta");
});

test("Desmarcou, Devolvi and Desfazer on a visit's own screen leave its deposit", async (t) => {
    const visit = appointment("visit", "conceicao", tomorrowAt("14:00"), { receivedCents: 3000 });
    const { her } = await owner(t, { records: [booked()[0], visit] });
    await openTomorrows(her);
    await her.tap(/^Desmarcou/);
    await her.tap("Devolvi");
    await her.find("dialog", "Horários livres").waitFor();
    await her.tap("Fechar");
    await her.sees("Não pago");
    await her.tap("Desfazer");
    await her.sees("Sinal de R$ 30,00");
    await her.seesNo(/^Devolução/);
});

test("the PIX sheet offers no Desfazer for what she did before opening it", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.send("Enviar lembrete");
    await her.find("button", "Desfazer").waitFor();
    await her.tap("Cobrar com Pix");
    await her.find("button", /^Copiar/).waitFor();
    assert.equal(await her.find("button", "Desfazer").count(), 0);
});
