import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { booked, dayFromNow } from "../tests/support/salon.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const CHECK = "Confira o que está em vermelho.";

test("the fields in error are named above the button, and go once corrected or hidden", async (t) => {
    const { her } = await owner(t);
    await her.menu("Ajustes");
    await her.tap(/^Horários/);
    await her.fill({ "Abre, segunda": "20:00", "Fecha, sábado": "" });
    await her.tap("Salvar");
    await her.sees("Fecha, segunda · Fecha, sábado");
    await auditWidths(her, "form-errors");
    await her.fill({ "Abre, segunda": "08:00" });
    await her.seesNo("Feche depois de abrir.");
    await her.sees("Fecha, sábado");
    await her.tap("Sábado", "switch");
    await her.seesNo(CHECK);
    await her.tap("Salvar");
    await her.find("button", "Salvar").waitFor({ state: "hidden" });
});

test("a refused save's error goes when she changes anything, and a dropped phone blocks nothing", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.fill({ "Ir para a data": dayFromNow(1) });
    await her.tap(/^Agendar às 9h$/);
    await her.fill({ Cliente: "Con" });
    await her.tap("Adicionar “Con”");
    await her.fill({ "Telefone (WhatsApp)": "12" });
    await her.tap("Salvar");
    await her.sees(/Serviços · |· Serviços/);
    await her.tap("Trocar cliente");
    await her.tap("Conceição D'Ávila");
    await her.tap("Manicure", "checkbox");
    await her.seesNo(CHECK);
    await her.fill({ Início: "14:00" });
    await her.tap("Salvar");
    const alert = her.page.getByRole("alert").filter({ visible: true }).first();
    await alert.waitFor();
    await her.fill({ Data: dayFromNow(2) });
    await alert.waitFor({ state: "hidden" });
});

test("a refused form scrolls to its first field in error", async (t) => {
    const { her } = await owner(t, { records: booked(), browser: { viewport: { width: 320, height: 568 } } });
    await her.tap("Agendar");
    await her.tap("Conceição D'Ávila");
    await her.fill({ Observações: "Francesinha" });
    await her.tap("Salvar");
    await eventually(async () => {
        const { y } = await her.text("Escolha pelo menos um serviço.").first().boundingBox();
        assert.ok(y > 60 && y < 400, `at ${y}`);
    });
});
