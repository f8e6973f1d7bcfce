import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { booked } from "../tests/support/salon.js";
import { audit } from "./support/audit.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

test("changing the time zone first says what happens to her bookings", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    const storedZone = async () => (await salon.stored("business"))[0].data.timezone;
    await her.menu("Ajustes");
    await her.tap(/^Dados do negócio/);
    await her.tap(/^Amazonas/, "radio");
    await her.tap("Salvar");
    await her.sees(/o que está às 14h passa para 13h/);
    assert.deepEqual(await audit(her.page, "zone-warning"), []);
    await her.tap(her.find("button", "Voltar").last());
    await her.seesNo("Mudar o fuso horário?");
    assert.equal(await storedZone(), "America/Sao_Paulo");

    await her.tap("Salvar");
    await her.tap("Mudar o fuso");
    await eventually(async () => assert.equal(await storedZone(), "America/Manaus"));
});
