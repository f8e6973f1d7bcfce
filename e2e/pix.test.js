import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";
import { parsePix } from "pix-utils";
import { appointment, booked, openSalon, tomorrowAt } from "../tests/support/salon.js";
import { tempFolder } from "../tests/support/storage.js";
import { audit } from "./support/audit.js";
import { startHttpsProxy } from "./support/httpsProxy.js";
import { openTomorrows, tomorrowAsSaid, tomorrowWords } from "./support/journeys.js";
import { newUser } from "./support/user.js";
import { fromMore, offered } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { server, browser, owner } = await startWorld();
const PUBLIC_URL = await startHttpsProxy(server.url);
const opening = (price) =>
    `Oi, Conceição! Tudo bem? Ficou ${price} (Manicure – ${tomorrowWords}). Se já pagou, pode desconsiderar 😊\nChave Pix: studio.bela@example.com\nPix Copia e Cola:`;
const clipboardOf = ({ page }) => page.evaluate(() => navigator.clipboard.readText());

/** Reads the QR off a screenshot of the whole screen, as a bank's app would. */
async function scan(user) {
    await user.find("img", "QR Code do Pix").click({ trial: true });
    const path = join(tempFolder(), "screen.png");
    await user.page.screenshot({ path });
    return execFileSync("zbarimg", ["--quiet", "--raw", "--nodbus", "-Sdisable", "-Sqrcode.enable", path], {
        encoding: "utf8",
    }).trim();
}

function assertCharges(code, amount) {
    const { pixKey, transactionAmount, merchantCity } = parsePix(code);
    assert.deepEqual(
        [pixKey, transactionAmount, merchantCity],
        ["studio.bela@example.com", amount, "Sao Paulo"],
    );
}

test("acceptance check 8: the sheet's code and QR charge R$ 80,00, and an http server adds no link", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.tap("Copiar");
    await her.sees("Código Pix copiado.");
    const code = await clipboardOf(her);
    assert.match(code, /br\.gov\.bcb\.pix.*540580\.00/);
    assertCharges(code, 80);
    assert.equal(await scan(her), code);
    assert.equal((await her.send("Enviar pelo WhatsApp")).text, `${opening("R$ 80,00")}\n${code}`);
    assert.equal(
        (await her.send(her.find("dialog", /^Pix de/).getByRole("button", { name: "Enviar só o código" })))
            .text,
        code,
    );
    await her.tap("Fechar");
    await her.sees("Não pago");
});

test("with an https address the message links to a payment page with the same code and QR", async (t) => {
    const salon = await openSalon(server, { records: booked() });
    const her = await newUser(t, browser, { ignoreHTTPSErrors: true });
    await her.page.goto(PUBLIC_URL);
    await her.signIn(salon);
    await openTomorrows(her);
    const { text } = await her.send(await offered(her, /^Cobrança/));
    const [, link, code] = text.match(
        /\nChave Pix: studio\.bela@example\.com\nQR Code: (https:\S+)\nPix Copia e Cola:\n(.+)$/,
    );

    await her.tap("Voltar");
    await her.menu("Link de agendamento");
    assert.deepEqual(await her.send("Enviar pelo WhatsApp"), {
        text: `Oi! Quer marcar um horário? É só me chamar por aqui 😊\nSe preferir, escolha o seu pelo link: ${PUBLIC_URL}/agendar/${salon.slug}`,
    });

    const client = await newUser(t, browser, { ignoreHTTPSErrors: true });
    await client.page.goto(link);
    await client.sees("R$ 80,00");
    await client.sees("Para Studio Bela");
    assertCharges(code, 80);
    assert.equal(await scan(client), code);
    await client.tap("Copiar código");
    await client.sees("Código copiado!");
    assert.equal(await clipboardOf(client), code);
    assert.deepEqual(await audit(client.page, "public-pix"), []);
});

test("a deposit waits for its payment, and the rest is owed once the visit is completed", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.fill({ "Valor da cobrança (R$)": "30,505" });
    await her.sees(/^Valor inválido/);
    assert.equal(await her.find("img", "QR Code do Pix").count(), 0);
    await her.fill({ "Valor da cobrança (R$)": "r$ 30,5" });
    await her.sees("Ainda faltam R$ 49,50.");
    assert.deepEqual(await audit(her.page, "deposit"), []);
    const code = await scan(her);
    assertCharges(code, 30.5);
    assert.equal(
        (await her.send("Enviar pelo WhatsApp")).text,
        `Oi, Conceição! O sinal do seu horário de ${tomorrowAsSaid}, às 14h, fica em R$ 30,50. O total é R$ 80,00, e depois deste Pix ficam faltando R$ 49,50.\nChave Pix: studio.bela@example.com\nPix Copia e Cola:\n${code}`,
    );

    await her.page.reload();
    await her.tab("Mensagens");
    await her.sees("Aguardando pagamento");
    assert.equal((await her.send("Enviar só o código")).text, code);
    await her.tap("Marcar como pago (R$ 30,50)");
    await her.tap("Pix");
    await her.tab("Agenda");
    await openTomorrows(her);
    await her.sees("Sinal de R$ 30,50");
    await fromMore(her, "Concluir");
    await her.tap("Ainda não pagou");
    await her.sees("Faltam R$ 49,50");
    await her.tap("Ver cliente");
    await her.find("group", "Deve: R$ 49,50").waitFor();
    await fromMore(her, "Excluir");
    await her.sees(/^Ainda há R\$ 49,50 a receber/);
});

test("a discount changes the price on its own tap and can be undone, and a debt is marked paid from its row", async (t) => {
    const debt = appointment("visit", "conceicao", tomorrowAt("14:00"), { status: "completed" });
    const { her } = await owner(t, { records: [booked()[0], debt] });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.fill({ "Valor da cobrança (R$)": "60" });
    await her.tap("Desconto de R$ 20,00");
    await her.tap("Desfazer");
    await her.sees("Manicure · R$ 80,00");
    await her.tap("Desconto de R$ 20,00");
    await her.sees("Manicure · R$ 60,00");
    assert.deepEqual(await audit(her.page, "discount"), []);
    await her.tap("Fechar");
    await her.tap("Voltar");
    await her.tab("Mensagens");
    await her.tap("Marcar como pago");
    assert.equal(await her.field("Valor recebido (R$)").inputValue(), "60,00");
    assert.deepEqual(await audit(her.page, "payment"), []);
    await her.tap("Dinheiro");
    await her.sees("Tudo em dia");
});

test("clearing the key on another phone leaves an open PIX sheet asking for one", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await salon.edit("business", salon.ownerId, { pixKey: null });
    await her.context.setOffline(true);
    await her.context.setOffline(false);
    await her.sees("Falta a sua chave Pix.");
    assert.equal(await her.find("img", "QR Code do Pix").count(), 0);
});

test("charging is blocked until a valid key is set, then goes on", async (t) => {
    const { her } = await owner(t, { records: booked(), business: { pixKey: null } });
    await openTomorrows(her);
    await her.tap("Cobrar com Pix");
    await her.sees("Falta a sua chave Pix");
    await her.tap("Fechar");
    await her.tap(await offered(her, /^Cobrança/));
    await her.tap("CPF", "radio");
    await her.fill({ "Chave Pix": "246.813.579-29" });
    await her.tap("Salvar e continuar");
    await her.sees(/CPF não é válido/);
    await her.fill({ "Chave Pix": "246.813.579-28" });
    const { text } = await her.send("Salvar e continuar");
    assert.equal(parsePix(text.split("\n").at(-1)).pixKey, "24681357928");

    await her.tap("Cobrar com Pix");
    await her.tap(her.find("dialog", /^Pix de/).getByRole("button", { name: "Marcar como pago" }));
    await her.sees("Pago · Pix");
});
