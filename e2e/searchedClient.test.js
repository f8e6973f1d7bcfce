import assert from "node:assert/strict";
import { test } from "node:test";
import { booked } from "../tests/support/salon.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("a number that finds nobody becomes the new client's phone, and a name her name", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.tab("Clientes");
    for (const [searched, expected] of [
        ["(11) 95555-0000", ["", "(11) 95555-0000"]],
        ["Bia 2", ["Bia 2", ""]],
    ]) {
        await her.fill({ "Buscar cliente": searched });
        await her.sees("Ninguém com esse nome ou telefone");
        await her.tap("Adicionar cliente");
        const fields = ["Nome", "Telefone (WhatsApp)"].map((label) => her.field(label).inputValue());
        assert.deepEqual(await Promise.all(fields), expected);
        await her.tap("Voltar");
    }
});

test("a number searched for in the booking form becomes the new client's phone too", async (t) => {
    const { her } = await owner(t);
    await her.tap("Agendar");
    await her.fill({ Cliente: "21 98765-4321" });
    await her.tap(/^Adicionar “/);
    await her.field("Telefone (WhatsApp)").waitFor();
    const fields = ["Cliente", "Telefone (WhatsApp)"].map((label) => her.field(label).inputValue());
    assert.deepEqual(await Promise.all(fields), ["", "21 98765-4321"]);
});
