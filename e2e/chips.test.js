import assert from "node:assert/strict";
import { test } from "node:test";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("ticking a chip moves no chip", async (t) => {
    const { her } = await owner(t);
    await her.tab("Finanças");
    await her.tap("Despesas", "tab");
    await her.tap(/^(Nova|Adicionar) despesa/);
    const chips = her.page.getByRole("radio");
    const boxes = () =>
        chips.evaluateAll((all) =>
            all.map((chip) => [chip.offsetLeft, chip.offsetTop, chip.offsetWidth, chip.offsetHeight]),
        );
    await her.spotOf(chips.nth(1));
    const before = await boxes();
    await her.tap(chips.first());
    await her.page.getByRole("radio", { checked: true }).waitFor();
    assert.deepEqual(await boxes(), before);
    await auditWidths(her, "chips");
});
