import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "../core/lists.js";
import { eventually } from "../tests/support/eventually.js";
import { booked, tomorrowAt } from "../tests/support/salon.js";
import { wire } from "../tests/support/samples.js";
import { openTomorrows } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

/** Her phone pulls what another has just done. */
async function pull(her) {
    const reply = her.page.waitForResponse("**/sync");
    await her.context.setOffline(true);
    await her.context.setOffline(false);
    await reply;
}

const ends = (salon, type, id, expected) =>
    eventually(async () => {
        const { data } = (await salon.stored(type)).find((record) => record.id === id);
        assert.deepEqual(pick(data, Object.keys(expected)), expected);
    });

test("a form that was open while another phone edited saves only what she changed", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    const moved = { start: tomorrowAt("16:00"), end: tomorrowAt("17:00") };
    await openTomorrows(her);
    await her.tap("Editar");
    await salon.edit("appointment", "visit", moved);
    await pull(her);
    await her.fill({ Observações: "francesinha" });
    await her.tap("Salvar");
    await ends(salon, "appointment", "visit", { ...moved, notes: "francesinha" });

    await her.tap("Ver cliente");
    await her.tap("Editar");
    await salon.edit("client", "conceicao", { phone: "+5511987650000" });
    await pull(her);
    await her.fill({ Aniversário: "1405" });
    await her.tap("Salvar");
    await ends(salon, "client", "conceicao", { phone: "+5511987650000", birthDay: 14 });

    await her.page.reload();
    await her.menu("Ajustes");
    await her.tap(/^Horários/);
    await salon.edit("workingHours", "hours-6", { closed: true });
    await pull(her);
    await her.fill({ "Fecha, segunda": "19:00" });
    await her.tap("Salvar");
    await ends(salon, "workingHours", "hours-1", { end: "19:00" });
    await ends(salon, "workingHours", "hours-6", { closed: true });
});

test("what a newer release made is kept aside or shown plainly, and never sent with a hole", async (t) => {
    const logged = {
        kind: "gift",
        clientId: "conceicao",
        about: [],
        text: "Seu vale chegou",
        sentAt: tomorrowAt("00:00"),
    };
    const template = wire("messageTemplate", "template-reminder", {
        kind: "reminder",
        body: "O sinal é {sinal}.",
    });
    const { her } = await owner(t, { records: [...booked(), wire("messageLog", "m", logged), template] });
    await her.context.route(
        "**/sync",
        async (route) => {
            const reply = await (await route.fetch()).json();
            await route.fulfill({
                json: { ...reply, records: [...reply.records, wire("giftCard", "g", {})] },
            });
        },
        { times: 1 },
    );
    await her.page.reload();
    await her.sees(/^Atualize o aplicativo/);
    await her.tab("Mensagens");
    await her.tap(/^Enviar para/);
    await her.sees(/^O modelo usa \{sinal\}/);
    assert.deepEqual(her.chats, []);
    await her.tab("Clientes");
    await her.tap(/^Conceição/);
    await her.tap("Mensagens", "tab");
    await her.sees("Seu vale chegou");
});
