import assert from "node:assert/strict";
import { test } from "node:test";
import { sum } from "../core/lists.js";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, dayFromNow, openSalon } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { audit } from "./support/audit.js";
import { startHttpsProxy } from "./support/httpsProxy.js";
import { goOffline, reminderText, showTomorrow, tomorrowWords } from "./support/journeys.js";
import { newUser } from "./support/user.js";
import { startWorld } from "./support/world.js";

const { server, browser, owner } = await startWorld();
const PUBLIC_URL = await startHttpsProxy(server.url);
const TRUSTING = { ignoreHTTPSErrors: true };

/** She reminds Conceição, offline, and Conceição opens the link on a small phone. */
async function reminded(t) {
    const salon = await openSalon(server, { records: booked() });
    const her = await newUser(t, browser, TRUSTING);
    await her.page.goto(PUBLIC_URL);
    await her.signIn(salon);
    await showTomorrow(her);
    await goOffline(her);
    const { text } = await her.send(/^Lembrar: /);
    const link = text.split(" ").at(-1);
    assert.equal(text, `${reminderText("Conceição")}\nSe preferir, responda por aqui: ${link}`);
    await her.sees("Sem resposta");

    const guest = await newUser(t, browser, { ...TRUSTING, viewport: { width: 320, height: 568 } });
    const requests = [];
    guest.page.on("requestfinished", (request) => requests.push(request));
    await guest.page.goto(link, { waitUntil: "networkidle" });
    const sizes = await Promise.all(requests.map((request) => request.sizes()));
    assert.ok(sum(sizes, (size) => size.responseBodySize + size.responseHeadersSize) < 50_000);
    her.taps = 0;
    return { her, guest, link };
}

test("the client confirms by link, the mark reaches the agenda with no tap, and a move to another day makes the link harmless", async (t) => {
    const { her, guest, link } = await reminded(t);
    assert.deepEqual(await audit(guest.page, "public-answer"), []);
    await guest.tap("Confirmo");
    await guest.sees("Horário confirmado. Até lá!");
    await her.context.setOffline(false);
    await her.find("button", /^14h.*Confirmou/).waitFor();
    assert.equal(her.taps, 0);

    await her.tap(/^14h/);
    await her.tap("Editar");
    await her.fill({ Data: dayFromNow(2) });
    await her.tap("Salvar");
    await her.find("button", /^Confirmou: /).waitFor();
    await eventually(async () => assert.equal((await guest.page.goto(link)).status(), 404));
    await guest.find("link", "Falar no WhatsApp").waitFor();
    assert.deepEqual(
        [await guest.page.getByRole("button").count(), await audit(guest.page, "public-answer-old")],
        [0, []],
    );
});

test("Não vou poder cancels nothing; she sees it, cancels, and offers the time", async (t) => {
    const { her, guest } = await reminded(t);
    await guest.tap("Não vou poder");
    await guest.find("link", "Escolher outro horário").waitFor();
    assert.deepEqual(await audit(guest.page, "public-answer-no"), []);
    await her.context.setOffline(false);
    await her.sees("Não vai poder");
    await her.tap("Mensagens, 1 para enviar", "tab");
    await her.sees("Não vão poder");
    await her.tap(/^Desmarcou/);
    assert.match(
        (await her.send("Escolher a conversa no WhatsApp")).text,
        new RegExp(`^Oi! Tenho estes horários livres:\n${tomorrowWords}: 14h e 14h30\n.*\n.*/agendar/`),
    );
    await her.sees("Tudo em dia");
});

test("by hand, Confirmou is one tap in Para enviar, on the visit and on the agenda row", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await showTomorrow(her);
    await her.tab("Mensagens");
    await her.send(/^Enviar para/);
    await her.sees("Aguardando resposta");
    assert.deepEqual(await audit(her.page, "awaiting"), []);
    await her.tap(/^Confirmou: /);
    await her.seesNo("Aguardando resposta");
    await her.tab("Agenda");
    await her.tap(/^14h.*Confirmou/);
    await her.tap("Desfazer confirmação");
    await her.tap(/^Confirmou: /);
    await her.tap("Desfazer confirmação");
    await her.tap("Voltar");
    await her.tap(/^Confirmou: /);
    await her.find("button", /^14h.*Confirmou/).waitFor();
});

const came = (id, days, more) =>
    appointment(id, "conceicao", at(`${dayFromNow(days)} 14:00`), {
        status: "completed",
        paymentStatus: "paid",
        ...more,
    });

test("a lapsed client is called back from the last section, outside the badge", async (t) => {
    const { her } = await owner(t, { records: [booked()[0], came("old", -50)] });
    await her.tap("Mensagens", "tab");
    await her.sees("Hora de voltar");
    assert.deepEqual(await audit(her.page, "call-back"), []);
    assert.equal(
        (await her.send(/^Enviar para/)).text,
        "Oi, Conceição! Tudo bem? Já faz um tempinho desde a última vez. Vamos marcar o seu próximo horário? 😊",
    );
    await her.tap("Desfazer");
    await her.tap("Não chamar mais");
    await her.seesNo("Hora de voltar");
});

test("a regular's next visit takes three taps, and a time that is taken offers the nearest", async (t) => {
    const rival = appointment("rival", "bia", at(`${dayFromNow(7)} 14:00`));
    const { her, salon } = await owner(t, {
        records: [booked()[0], came("today", 0), client("bia", "Bia"), rival],
    });
    const starts = async () => (await salon.stored("appointment")).slice(2).map(({ data }) => data.start);
    her.taps = 0;
    await her.tap(/^14h/);
    await her.tap("Agendar a próxima");
    await her.tap(/^14 dias/);
    await her.sees("Horário marcado");
    assert.equal(her.taps, 3);

    await her.tap("Ir para hoje");
    await her.tap(/^14h/);
    await her.tap("Agendar a próxima");
    await her.tap(/^7 dias/);
    await her.sees(/mais próximos/);
    assert.deepEqual(await audit(her.page, "next-visit"), []);
    await her.tap(/, às 15h$/);
    await eventually(async () =>
        assert.deepEqual(await starts(), [at(`${dayFromNow(14)} 14:00`), at(`${dayFromNow(7)} 15:00`)]),
    );
});

const REMOVED = wire("service", "gel", { name: "Gel", durationMin: 60, priceCents: 100, active: false });

async function askNext(t, serviceIds) {
    const { her, salon } = await owner(t, {
        records: [booked()[0], REMOVED, came("today", 0, { serviceIds })],
    });
    await her.tap(/^14h/);
    await her.tap("Agendar a próxima");
    await her.sees("Gel saiu dos seus serviços e não entra na próxima.");
    const seesBooked = () =>
        eventually(async () => {
            const { serviceIds, priceCents } = (await salon.stored("appointment"))[1].data;
            assert.deepEqual([serviceIds, priceCents], [["manicure"], 8000]);
        });
    return { her, seesBooked };
}

test("the next visit leaves out a service that she has removed, and says so", async (t) => {
    const { her, seesBooked } = await askNext(t, ["gel", "manicure"]);
    assert.deepEqual(await audit(her.page, "next-visit-removed"), []);
    await her.tap(/^7 dias/);
    await seesBooked();
});

test("with none of its services left, the next visit is booked in the form", async (t) => {
    const { her, seesBooked } = await askNext(t, ["gel"]);
    assert.equal(await her.find("button", /^7 dias/).count(), 0);
    await her.tap("Escolher o serviço");
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    await seesBooked();
});
