// The messages of her whole day, offline, with the taps that each takes.
import assert from "node:assert/strict";
import { test } from "node:test";
import { appointment, booked, client, tomorrowAt } from "../tests/support/salon.js";
import { wire } from "../tests/support/samples.js";
import { audit } from "./support/audit.js";
import {
    goOffline,
    openTomorrows,
    reminderText,
    showTomorrow,
    tomorrowAsSaid,
    tomorrowWords,
} from "./support/journeys.js";
import { fromMore } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();
const HER = "5521987654321";
const offer = (her, name) => her.find("dialog", /^Mensagem para/).getByRole("button", { name });

test("any template reaches a client in two taps from her page or her visit, and is in her log", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await goOffline(her);
    await her.tap("Mensagem");
    assert.deepEqual(await her.send(offer(her, /^Atraso/)), {
        phone: HER,
        text: "Oi, Conceição! Vou atrasar uns 15 minutinhos, me desculpa. Já já te atendo 🙏",
    });
    assert.equal(her.taps, 2);

    await her.tap("Ver cliente");
    her.taps = 0;
    await her.tap("Mensagem");
    await offer(her, /^Lembrete/).waitFor();
    assert.deepEqual(await audit(her.page, "messages-sheet"), []);
    const names = await offer(her, /./).allInnerTexts();
    assert.deepEqual(
        [names[1].includes("Lembrete"), names.at(-1).includes("Só abrir a conversa")],
        [true, true],
    );
    assert.deepEqual(await her.send(offer(her, /^Lembrete/)), {
        phone: HER,
        text: reminderText("Conceição"),
    });
    assert.equal(her.taps, 2);

    await her.tap("Mensagem");
    assert.deepEqual(await her.send(offer(her, "Só abrir a conversa")), { phone: HER });
    await her.tap("Mensagens", "tab");
    for (const name of ["Lembrete", "Atraso"]) await her.sees(name);
    assert.equal(await her.find("button", "Não enviei").count(), 2);
});

test("the address is asked for once, and a template that needs a visit says so", async (t) => {
    const needsVisit = wire("messageTemplate", "t", {
        kind: "own",
        name: "Até lá",
        body: "Te espero às {hora}!",
    });
    const { her } = await owner(t, { records: [client("bia", "Bia", `+${HER}`), needsVisit] });
    await her.tab("Clientes");
    await her.tap(/^Bia/);
    await her.tap("Mensagem");
    await her.tap(offer(her, /^Até lá/));
    await her.sees("Esta mensagem precisa de um horário marcado.");
    await her.tap(offer(her, /^Endereço/));
    await her.tap("Salvar e continuar");
    await her.sees("Digite o endereço.");
    await her.fill({ Endereço: "Rua das Flores, 12" });
    const chat = {
        phone: HER,
        text: "Oi, Bia! O endereço é: Rua das Flores, 12\nQualquer dúvida no caminho, me chama 😊",
    };
    assert.deepEqual(await her.send("Salvar e continuar"), chat);
    await her.tap("Mensagem");
    await her.tap("Ver o texto de Endereço");
    await her.sees(/Rua das Flores/);
    assert.deepEqual(await her.send(offer(her, /^Endereço/)), chat);
    assert.equal(her.chats.length, 2);
});

test("a move, a cancellation and a no-show are each told in one tap", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await goOffline(her);
    async function tells(text) {
        her.taps = 0;
        assert.deepEqual([await her.send("Avisar pelo WhatsApp"), her.taps], [{ phone: HER, text }, 1]);
        await her.find("button", "Avisar pelo WhatsApp").waitFor({ state: "hidden" });
    }
    await her.tap("Editar");
    await her.fill({ Início: "15:30" });
    await her.tap("Salvar");
    await her.sees("Horário alterado");
    assert.deepEqual(await audit(her.page, "moved"), []);
    await tells(
        `Oi, Conceição! Seu horário foi remarcado: era ${tomorrowAsSaid}, às 14h, e agora é ${tomorrowAsSaid}, às 15h30 (Manicure).\nQualquer coisa, é só me avisar 😊`,
    );

    await fromMore(her, "Cancelar horário");
    await her.tap("Dizer o motivo");
    await her.fill({ "Motivo (opcional)": "Fiquei gripada." });
    await her.tap("Salvar");
    await her.sees(/transtorno!\s+Fiquei gripada/);
    assert.deepEqual(await audit(her.page, "cancelled"), []);
    await tells(
        `Oi, Conceição! Vou precisar cancelar o seu horário (${tomorrowAsSaid}, às 15h30). Desculpe o transtorno!\nFiquei gripada.\nQuando quiser marcar um novo horário, é só me chamar.`,
    );

    await fromMore(her, "Voltar para agendado");
    await her.sees("Horário de volta");
    await fromMore(her, "Faltou");
    await her.seesNo("Horário de volta");
    assert.equal(await her.find("button", "Avisar pelo WhatsApp").count(), 0);
    await her.page.clock.setFixedTime(tomorrowAt("16:00"));
    await her.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await tells(
        `Oi, Conceição! Não te vi no horário de hoje, ${tomorrowWords.slice(-5)}, às 15h30. Está tudo bem?\nQuando quiser marcar um novo horário, é só me chamar.`,
    );
});

test("a day's free times take three taps to a chat that she picks, and can go to a client", async (t) => {
    const busy = (id, from, to) => appointment(id, "conceicao", tomorrowAt(from), { end: tomorrowAt(to) });
    const records = [...booked(), busy("a", "10:00", "14:00"), busy("b", "16:00", "18:00")];
    const { her, salon } = await owner(t, {
        records,
        business: { bookingEnabled: false, minNoticeHours: 72 },
    });
    await goOffline(her);
    const times = `Tenho estes horários livres:\n${tomorrowWords}: 9h e 15h\nQual fica melhor para você? 😊`;
    await showTomorrow(her);
    her.taps = 1;
    await her.tap("Horários livres");
    await her.sees(/9h e 15h/);
    assert.deepEqual(await audit(her.page, "free-times"), []);
    assert.deepEqual(
        [await her.send("Escolher a conversa no WhatsApp"), her.taps],
        [{ text: `Oi! ${times}` }, 3],
    );

    await her.tap("Horários livres");
    await her.fill({ "Enviar para cliente": "conc" });
    assert.deepEqual(await her.send("Enviar para Conceição D'Ávila"), {
        phone: HER,
        text: `Oi, Conceição! ${times}`,
    });

    await salon.edit("service", "manicure", { durationMin: 90 });
    await her.context.setOffline(false);
    await her.tap("Horários livres");
    await her.sees("Não há horário livre nesse período.");
});

test("without the client's phone she can pick the chat in WhatsApp, and the reminder is done", async (t) => {
    const { her } = await owner(t, {
        records: [client("ana", "Ana"), appointment("a", "ana", tomorrowAt("14:00"))],
    });
    await her.tab("Mensagens");
    await her.tap("Enviar para Ana");
    assert.deepEqual(await her.send("Escolher a conversa no WhatsApp"), { text: reminderText("Ana") });
    await her.sees("Tudo em dia");
});
