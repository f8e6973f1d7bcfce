import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, tomorrowAt } from "../tests/support/salon.js";
import {
    addAndBookConceicao,
    openTomorrows,
    reminderText,
    showTomorrow,
    signUpAndOnboard,
    tomorrowWords,
} from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { visitor, owner } = await startWorld();
const STAMP = /^Você abriu o WhatsApp às \d+h/;

for (const [where, timezoneId, isOffline] of [
    ["in the salon's zone", "America/Sao_Paulo"],
    ["with the browser in Tokyo", "Asia/Tokyo"],
    ["with the network cut", "America/Sao_Paulo", true],
]) {
    test(`from sign-up to the client's chat, ${where}`, async (t) => {
        const her = await visitor(t, "/", { timezoneId });
        await signUpAndOnboard(her);
        await her.context.setOffline(Boolean(isOffline));
        await addAndBookConceicao(her);
        assert.deepEqual(await her.send(/^Lembrar: Conceição/), {
            phone: "5521987654321",
            text: reminderText("Conceição"),
        });
        await her.sees("Sem resposta");

        await her.context.setOffline(false);
        await her.page.reload();
        await showTomorrow(her);
        await her.sees("Sem resposta");

        await her.context.setOffline(Boolean(isOffline));
        await her.menu("Modelos de mensagem");
        await her.tap(/^Lembrete/);
        await her.fill({ Mensagem: "Olá, {cliente} 💅 Te espero {data} às {hora}!" });
        await her.tap("Salvar");
        await her.sees("Modelos de mensagem");
        await her.tap("Voltar");
        await her.tap(/^14h · /);
        await her.sees(STAMP);
        assert.equal(
            (await her.send("Reenviar")).text,
            `Olá, Conceição 💅 Te espero ${tomorrowWords} às 14h!`,
        );
    });
}

test("acceptance check 2: a clash blocks saving, names the other appointment and keeps the form", async (t) => {
    const { her } = await owner(t, {
        records: [client("ana", "Ana Souza"), appointment("a", "ana", tomorrowAt("10:00"))],
    });
    await showTomorrow(her);
    await her.tap("Agendar às 11h");
    await her.fill({ Cliente: "Bia Lima", Início: "10:30" });
    await her.tap("Adicionar “Bia Lima”");
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    await her.sees("Conflito de horário: Ana Souza já tem horário das 10h às 11h.");
    assert.equal(await her.field("Cliente").inputValue(), "Bia Lima");

    await her.fill({ Início: "11:00" });
    await her.tap("Salvar");
    await her.sees("11h · Bia Lima");
});

test("acceptance check 3: Send reminder opens her chat with name, date and time, and is stamped", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await openTomorrows(her);
    assert.deepEqual(await her.send("Enviar lembrete"), {
        phone: "5521987654321",
        text: reminderText("Conceição"),
    });
    await her.sees(STAMP);
    const { data } = await eventually(async () => (await salon.stored("messageLog"))[0] ?? assert.fail());
    assert.deepEqual([data.kind, data.about], ["reminder", [{ id: "visit", when: tomorrowAt("14:00") }]]);
    assert.equal((await salon.stored("appointment"))[0].rev, "a");
});

test("acceptance check 4: without a phone she is asked for one, and WhatsApp stays shut until she saves it", async (t) => {
    const { her } = await owner(t, {
        records: [
            client("ana", "Ana Souza"),
            appointment("a", "ana", tomorrowAt("14:00"), { status: "completed" }),
        ],
    });
    await openTomorrows(her);
    await her.tap("Enviar agradecimento");
    await her.sees("Falta o telefone");
    await her.tap("Fechar");
    await her.tap("Enviar agradecimento");
    await her.fill({ "Telefone (WhatsApp)": "9876" });
    await her.tap("Salvar e abrir o WhatsApp");
    await her.sees(/^Telefone inválido/);
    assert.deepEqual([her.chats, await her.text(STAMP).count()], [[], 0]);

    await her.fill({ "Telefone (WhatsApp)": "8765-4321" });
    await her.sees("Será salvo como (11) 98765-4321");
    const chat = await her.send("Salvar e abrir o WhatsApp");
    assert.equal(chat.phone, "5511987654321");
    assert.match(chat.text, /^Oi, Ana! Foi um prazer te atender/);
    await her.sees("(11) 98765-4321");
});

test("a blocked tab copies the text, says so and stamps nothing", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.page.evaluate(() => (window.open = () => null));
    await showTomorrow(her);
    await her.tap(/^Lembrar: /);
    await her.sees(/bloqueou a abertura do WhatsApp\. A mensagem foi copiada/);
    assert.equal(await her.page.evaluate(() => navigator.clipboard.readText()), reminderText("Conceição"));
    await her.seesNo("Sem resposta");
});

test("a second tab is told that the book is open elsewhere, and gets it once the first closes", async (t) => {
    const { her } = await owner(t);
    const second = await her.context.newPage();
    await second.goto(her.page.url());
    await second.getByText("A agenda já está aberta em outra aba").waitFor();
    await her.page.close();
    await second.getByRole("button", { name: "Tentar de novo" }).click();
    await second.getByText("Nenhum agendamento hoje").waitFor();
});
