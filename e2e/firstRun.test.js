import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { PASSWORD } from "../tests/support/server.js";
import { startWorld } from "./support/world.js";

const { server, visitor } = await startWorld();

async function startFirstRun(t, phone) {
    const account = await server.signUp();
    const her = await visitor(t);
    await her.goToSignIn();
    await her.fill({ "E-mail": account.email, Senha: PASSWORD });
    await her.tap("Entrar");
    await her.fill({ "Nome do negócio": "Studio Bela", "Seu WhatsApp, com DDD": phone });
    const stored = async (type) =>
        (await account.sync()).records.filter((record) => record.type === type).map(({ data }) => data);
    return { her, stored };
}

async function goOnToPix(her) {
    await her.tap("Continuar");
    await her.sees("Seus horários");
    await her.tap("Continuar");
    await her.sees("Seu Pix");
}

test("one tap makes her mobile the key, even when its digits are also a CPF", async (t) => {
    const { her, stored } = await startFirstRun(t, "11987654374");
    await goOnToPix(her);
    await her.tap("Usar meu celular");
    await her.fill({ Cidade: "Santos" });
    await her.tap("Abrir minha agenda");
    await eventually(async () => assert.equal((await stored("business"))[0].pixKey, "+5511987654374"));
});

test("a landline isn't offered as the key", async (t) => {
    const { her } = await startFirstRun(t, "11 3123-4567");
    await goOnToPix(her);
    assert.equal(await her.find("button", "Usar meu celular").count(), 0);
});

test("the services that she ticks are saved at the prices that she sees or types", async (t) => {
    const { her, stored } = await startFirstRun(t, "11 91234-5678");
    await her.tap(/^Manicure/, "checkbox");
    await her.fill({ "Preço de Pedicure (R$)": "", "Preço de Corte (R$)": "" });
    await her.tap(/^Corte ·/, "checkbox");
    await her.tap("Continuar");
    await her.sees("Digite o preço, ou 0 se for de graça.");
    await her.fill({ "Preço de Pedicure (R$)": "47,50" });
    await goOnToPix(her);
    await her.tap("Abrir minha agenda");
    await eventually(async () =>
        assert.deepEqual((await stored("service")).map(({ name, priceCents }) => [name, priceCents]).sort(), [
            ["Manicure", 3500],
            ["Pedicure", 4750],
        ]),
    );
});

test("a corrected name and number are followed on the Pix step, and what she typed there stays", async (t) => {
    const { her } = await startFirstRun(t, "11 91234-5670");
    await goOnToPix(her);
    await her.tap("Usar meu celular");
    await her.fill({ Cidade: "Santos" });
    for (const _ of [1, 2]) await her.tap("Voltar");
    await her.fill({ "Nome do negócio": "Studio Linda", "Seu WhatsApp, com DDD": "11 91234-5678" });
    await goOnToPix(her);
    await her.tap("Usar meu celular");
    const typed = ["Chave Pix", "Nome de quem recebe", "Cidade"].map((label) =>
        her.field(label).inputValue(),
    );
    assert.deepEqual(await Promise.all(typed), ["(11) 91234-5678", "Studio Linda", "Santos"]);
});

test("the first run keeps its answers when the app closes", async (t) => {
    const her = await visitor(t);
    await her.fill({ "E-mail": "barbearia@example.com", Senha: PASSWORD });
    await her.tap("Criar conta");
    await her.fill({
        "Nome do negócio": "Barbearia do Zé",
        "Seu WhatsApp, com DDD": "11 91234-5678",
        "Preço de Barba (R$)": "30",
    });
    await her.tap("Continuar");
    await her.tap("15 min", "radio");
    await her.page.reload();
    assert.equal(await her.field("Nome do negócio").inputValue(), "Barbearia do Zé");
    assert.equal(await her.find("checkbox", "Barba · 30 min").isChecked(), true);
    await her.tap("Continuar");
    assert.equal(await her.find("radio", "15 min").isChecked(), true);
});
