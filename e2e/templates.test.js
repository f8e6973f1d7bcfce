import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, tomorrowAt } from "../tests/support/salon.js";
import { reminderText, showTomorrow } from "./support/journeys.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();
const preview = (her) => her.find("group", "Prévia");

async function editing(t, entry, records = booked()) {
    const { her, salon } = await owner(t, { records });
    await her.menu("Modelos de mensagem");
    await her.find("button", /^Lembrete/).waitFor();
    await her.tap(await her.scrollTo(entry));
    await preview(her).waitFor({ state: "attached" });
    return { her, salon };
}

test("the preview equals the text in the link, whatever she types", async (t) => {
    const records = [
        client("lu", "Lu", "+5521987654321", { greeting: `Lu $& "Bia" {valor}` }),
        appointment("a", "lu", tomorrowAt("14:00")),
    ];
    const { her } = await editing(t, /^Lembrete/, records);
    await her.fill({ Mensagem: "Oi, { CLIENTE }!\n\nUnha & pé #1: 100% + brinde? <b>'só'</b> {{valor}} 👩🏽‍🦱" });
    const expected = `Oi, Lu $& "Bia" {valor}!\n\nUnha & pé #1: 100% + brinde? <b>'só'</b> R$ 80,00 👩🏽‍🦱`;
    assert.equal(await preview(her).textContent(), expected);

    assert.deepEqual(await her.send("Testar comigo"), { phone: "5511912345678", text: expected });
    await her.tap("Salvar");
    await her.sees("Modelos de mensagem");
    await her.tap("Voltar");
    await showTomorrow(her);
    assert.deepEqual(await her.send(/^Lembrar: /), { phone: "5521987654321", text: expected });
});

test("chips insert at the cursor, marks are drawn, and the counter follows", async (t) => {
    const { her } = await editing(t, /^Aniversário/);
    assert.deepEqual(await her.find("button", /^Inserir/).allTextContents(), [
        "Cliente\nAna",
        "Bom dia\nou boa tarde, boa noite",
        "Salão\no nome do negócio",
        "Endereço\no do seu negócio",
        "Link de agendamento\npara pedir horário",
    ]);
    await her.fill({ Mensagem: "*Oi* !" });
    await her.page.keyboard.press("ArrowLeft");
    await her.tap(/^Inserir Cliente/);
    await her.page.keyboard.type(", do ");
    await her.tap(/^Inserir Salão/);
    assert.equal(await her.field("Mensagem").inputValue(), "*Oi* {cliente}, do {salão}!");
    await her.sees("27/1000");
    assert.equal(await preview(her).textContent(), "Oi Conceição, do Studio Bela!");
    assert.equal(
        await preview(her)
            .getByText("Oi", { exact: true })
            .evaluate((word) => getComputedStyle(word).fontWeight),
        "700",
    );
});

test("a mistake is named and blocks saving and testing; leaving and resetting ask first", async (t) => {
    const { her } = await editing(t, /^Lembrete/);
    await her.fill({ Mensagem: "Oi, {clinte}" });
    await her.sees("O campo {clinte} não existe. Você quis dizer {cliente}?");
    await her.tap("Testar comigo");
    await her.tap("Salvar");
    await her.tap("Voltar");
    await her.tap("Continuar editando");
    assert.deepEqual([await her.field("Mensagem").inputValue(), her.chats], ["Oi, {clinte}", []]);

    await her.fill({ Mensagem: "Outro texto" });
    await her.tap("Salvar");
    await her.tap(/^Lembrete Outro texto/);
    await her.tap("Restaurar padrão");
    await her.tap("Restaurar");
    await her.sees(/^Oi, Conceição!/);
    assert.equal(await preview(her).textContent(), reminderText("Conceição"));
    await her.tap("Voltar");
    await her.find("button", /^Lembrete Oi, Conceição/).waitFor();
});

test("she is asked about each pasted field, once, and the box shows the whole text", async (t) => {
    const { her } = await editing(t, /^Lembrete/);
    await eventually(async () =>
        assert.ok(await her.field("Mensagem").evaluate((box) => box.scrollHeight <= box.clientHeight)),
    );
    await her.fill({ Mensagem: "Oi, [clinte]! Responda com (horário) desejado. Cupom $MAE10" });
    await her.tap("Salvar");
    await auditWidths(her, "template-pasted");
    await her.tap("Trocar por {cliente}");
    await her.tap("Manter (horário) como texto");
    await her.tap("Manter $MAE como texto");
    await her.tap("Salvar");
    await her.tap(/^Lembrete Oi, Conceição! Responda com \(horário\) desejado\. Cupom \$MAE10/);
    await her.find("button", /^Inserir Quando/).waitFor();
    assert.equal(await her.find("button", /^Manter/).count(), 0);
});

test("a one-line template with a link is mended in a tap", async (t) => {
    const { her } = await editing(t, /^Lembrete/);
    await her.fill({ Mensagem: "Oi, {cliente}! Confirme aqui: {confirmar}" });
    await her.sees(/a linha inteira fica de fora/);
    await her.tap("Pôr {confirmar} em outra linha");
    await her.tap("Salvar");
    await her.find("button", /^Lembrete Oi, Conceição! Confirme aqui/).waitFor();
});

test("an unsaved template outlives the app, until she discards, restores or saves it", async (t) => {
    const { her } = await editing(t, /^Lembrete/);
    const original = await her.field("Mensagem").inputValue();
    const unsaved = () => her.page.evaluate(() => JSON.parse(localStorage.preferences).state.unsaved);
    const isForgotten = () => eventually(async () => assert.deepEqual(await unsaved(), {}));

    await her.fill({ Mensagem: "Rascunho" });
    await her.page.reload();
    await her.menu("Modelos de mensagem");
    await her.tap(/^Lembrete Oi/);
    await preview(her).getByText("Rascunho").waitFor();
    await her.tap("Voltar");
    await her.tap("Descartar");
    await isForgotten();

    await her.tap(/^Lembrete Oi/);
    assert.equal(await her.field("Mensagem").inputValue(), original);
    await her.fill({ Mensagem: "Rascunho" });
    await her.tap("Restaurar padrão");
    await her.tap("Restaurar");
    await isForgotten();

    await her.fill({ Mensagem: "Texto novo" });
    await her.tap("Salvar");
    await isForgotten();
});

test("the rejection sheet promises to send the reason only when the template has it", async (t) => {
    const { her, salon } = await editing(t, /^Recusa/, []);
    await her.fill({ Mensagem: "Hoje não dá." });
    await her.tap("Salvar");
    await her.find("button", /^Recusa/).waitFor();
    await salon.ask({ start: tomorrowAt("09:00") });
    await her.page.reload();
    await her.tap("Pedidos, 1 pendente");
    await her.tap("Recusar");
    await her.sees(/^Ele não vai na mensagem/);
});

test("she creates, renames and deletes a template of her own; a blank or repeated name loses nothing typed", async (t) => {
    const { her } = await editing(t, "Novo modelo");
    await her.fill({ Mensagem: "{saudação}, {nome}! Mão: R$ 35." });
    await her.tap("Salvar");
    await her.sees("Dê um nome ao modelo.");
    await her.fill({ Nome: " ENDERECO " });
    await her.sees("Você já tem um modelo com este nome.");
    await her.fill({ Nome: "Preços" });
    await her.tap("Salvar");
    await her.page.mouse.wheel(0, 3000);
    await her.tap(/^Preços Bo.*, Conceição! Mão: R\$ 35\./);
    await her.fill({ Nome: "Tabela" });
    await her.tap("Salvar");
    await her.tap(/^Tabela/);
    await her.tap("Excluir modelo");
    await her.tap("Excluir");
    await her.sees("Seus modelos");
    await her.seesNo("Tabela");
});
