import assert from "node:assert/strict";
import { test } from "node:test";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const comeBackAt = ({ page }, instant) =>
    page.evaluate((then) => {
        const [now, ahead] = [Date.now, Date.parse(then) - Date.now()];
        Date.now = () => now() + ahead;
        document.dispatchEvent(new Event("visibilitychange"));
    }, instant);

test("left open over a month's end, a new expense is dated today", async (t) => {
    const { her } = await owner(t);
    await comeBackAt(her, "2040-05-31T15:00:00Z");
    await her.tab("Finanças");
    await her.tab("Despesas");
    await her.tap("Adicionar despesa");
    await her.fill({ "Valor (R$)": "30" });
    await her.tap("Materiais", "radio");
    await her.tap("Salvar");
    await her.sees("31/05");

    await comeBackAt(her, "2040-06-02T15:00:00Z");
    await her.sees("Junho de 2040");
    await her.tap("Adicionar despesa");
    assert.equal(await her.field("Data").inputValue(), "2040-06-02");
});
