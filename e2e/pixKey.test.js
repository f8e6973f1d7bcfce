import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePix } from "pix-utils";
import { booked } from "../tests/support/salon.js";
import { openTomorrows } from "./support/journeys.js";
import { offered } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("a CPF typed as a mobile is noticed, and digits that are both wait for her answer", async (t) => {
    const { her } = await owner(t, { records: booked(), business: { pixKey: null } });
    await openTomorrows(her);
    await her.tap(await offered(her, /^Cobrança/));
    await her.tap("Celular", "radio");
    await her.fill({ "Chave Pix": "319.876.543-90" });
    await her.sees("Isso parece um CPF.");
    await her.tap("Trocar para CPF");
    await her.seesNo("Isso parece um CPF.");

    await her.fill({ "Chave Pix": "11987654374" });
    await her.tap("Salvar e continuar");
    await her.sees("Confira o que está em vermelho.");
    await her.tap("Celular (11) 98765-4374");
    await her.seesNo("Confira o que está em vermelho.");
    const { text } = await her.send("Salvar e continuar");
    assert.equal(parsePix(text.split("\n").at(-1)).pixKey, "+5511987654374");
});
