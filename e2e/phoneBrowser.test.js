// What a phone's browser does differently, imitated in Chromium.
import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, tomorrowAt } from "../tests/support/salon.js";
import { openTomorrows, showTomorrow } from "./support/journeys.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner, visitor } = await startWorld();

/** As Safari's keyboard does: only the visual viewport shrinks. */
const raiseKeyboard = ({ page }) =>
    page.evaluate(() => {
        Object.defineProperty(visualViewport, "height", { value: 420, configurable: true });
        visualViewport.dispatchEvent(new Event("resize"));
    });

const isAboveKeyboard = (button) =>
    eventually(async () => {
        const { y, height } = await button.boundingBox();
        assert.ok(y + height <= 420, `it ends at ${y + height}`);
    });

test("Salvar and a sheet's button stay above the keyboard", async (t) => {
    const { her } = await owner(t, {
        records: [client("ana", "Ana"), appointment("a", "ana", tomorrowAt("14:00"))],
    });
    await openTomorrows(her);
    await her.tap("Enviar lembrete");
    await raiseKeyboard(her);
    await isAboveKeyboard(her.find("button", "Salvar e abrir o WhatsApp"));
    await her.tap("Fechar");
    await her.tap("Editar");
    await isAboveKeyboard(her.find("button", "Salvar"));
});

test("installed on an iPhone, a message opens no window, and installing isn't offered", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.page.addInitScript(() => {
        navigator.standalone = true;
        window.navigation.addEventListener("navigate", (event) => {
            if (!event.destination.url.startsWith("whatsapp:")) return;
            event.preventDefault();
            window.caughtLink = event.destination.url;
        });
    });
    await her.page.reload();
    await her.sees("Nenhum agendamento hoje");
    assert.equal(await her.text("Instale o aplicativo").count(), 0);
    await showTomorrow(her);
    await her.tap(/^Lembrar: /);
    await her.sees("Sem resposta");
    assert.match(
        await her.page.evaluate(() => window.caughtLink),
        /^whatsapp:\/\/send\?phone=5521987654321&text=Oi/,
    );
    assert.equal(her.context.pages().length, 1);
});

test("a browser that won't promise to keep the book gets the steps to install", async (t) => {
    const { her } = await owner(t);
    await her.tap(/^Instale o aplicativo/);
    await her.sees(/Adicionar à Tela de Início/);
    await auditWidths(her, "install");
    await her.tap("Entendi");
    await her.seesNo("Instale o aplicativo");
});

test("a browser that can't parse the app is told that it is too old", async (t) => {
    const her = await visitor(t, "/health");
    her.page.removeAllListeners("pageerror");
    await her.context.route("**/_expo/**/index-*.js", (route) =>
        route.fulfill({ contentType: "text/javascript", body: "/(?<?a)/" }),
    );
    await her.page.goto(new URL("/", her.page.url()).href);
    await her.sees(/antigo demais/);
});
