import assert from "node:assert/strict";
import { test } from "node:test";
import { appointment, client, tomorrowAt } from "../tests/support/salon.js";
import { fromMore } from "./support/visit.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const records = () => [
    client("souza", "Ana Souza", "+5521987654321", { birthDay: 14, birthMonth: 5, notes: "Francesinha" }),
    client("unha", "Ana Unha", null, { birthDay: 15, birthMonth: 5, birthYear: 1990, notes: "Alérgica" }),
    client("filha", "Bia", "+5521987654321"),
    client("mariana", "Mariana", null),
    appointment("first", "souza", tomorrowAt("09:00")),
    appointment("second", "unha", tomorrowAt("14:00")),
];

test("two clients are joined from one's page, after she sees what stays and chooses whose", async (t) => {
    const { her } = await owner(t, { records: records() });
    await her.tab("Clientes");
    await her.tap(/Ana Souza/);
    await auditWidths(her, "join-client");
    await fromMore(her, "Juntar com outro cadastro");
    await her.sees("Mesmo telefone ou nome parecido");
    assert.deepEqual(await her.text(/^(Bia|Ana Unha|Mariana)$/).allTextContents(), ["Bia", "Ana Unha"]);
    await auditWidths(her, "join-list");
    await her.fill({ "Buscar o outro cadastro": "ana" });
    await her.sees("Mariana");
    await her.tap(/Ana Unha/);
    const stays = her.find("group", "O que fica");
    await her.sees("Aniversário: 15/05/1990");
    assert.match(await stays.innerText(), /Ana Souza.*98765-4321.*14\/05\n.*Francesinha\nAlérgica.*: 2/s);
    await auditWidths(her, "join-sheet");
    await her.tap(/^Manter o cadastro de /);
    await stays.getByText("15/05/1990").waitFor();
    await her.tap("Juntar");
    await her.sees("Aniversário: 15/05/1990");
    await her
        .find("button", /Manicure/)
        .nth(1)
        .waitFor();
    await her.tap("Voltar");
    await her.sees("Mariana");
    await her.seesNo("Ana Souza");
});

test("saying that it is the same person shows a birthday that would be lost, and she can back out", async (t) => {
    const { her } = await owner(t, { records: records() });
    await her.tab("Clientes");
    await her.tap("Adicionar cliente");
    await her.fill({ Nome: "Aninha", "Telefone (WhatsApp)": "21987654321", Aniversário: "15/05/1990" });
    for (const answer of ["Fechar", "Juntar"]) {
        await her.tap("Salvar");
        await her.tap("Sim, é Ana Souza");
        await her.sees("Aniversário: 15/05/1990");
        await her.tap(her.find("dialog", "Juntar os dois cadastros?").getByRole("button", { name: answer }));
    }
    await her.sees("Total gasto");
    await her.sees("Aniversário: 14/05");
});
