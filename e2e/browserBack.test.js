import assert from "node:assert/strict";
import { test } from "node:test";
import { startWorld } from "./support/world.js";

const { owner, server } = await startWorld();

async function back({ page }) {
    await page.evaluate(
        () =>
            new Promise((resolve) => {
                addEventListener("popstate", () => history.state && resolve());
                history.back();
            }),
    );
}

async function typeClient(her) {
    await her.tab("Clientes");
    await her.tap("Adicionar cliente");
    await her.fill({ Nome: "Bia" });
}

test("Back closes a sheet or the drawer, asks at a changed form, and leaves only from the agenda", async (t) => {
    const { her } = await owner(t);
    await typeClient(her);
    await back(her);
    await her.sees("Sair sem salvar?");
    await back(her);
    await her.seesNo("Sair sem salvar?");
    assert.equal(await her.field("Nome").inputValue(), "Bia");
    await back(her);
    await her.tap("Descartar");
    await her.tap("Menu");
    await her.find("button", /^Ajustes/).hover();
    await back(her);
    await her.find("button", /^Ajustes/).waitFor({ state: "hidden" });
    await her.sees("Sua lista ainda está vazia");
    await back(her);
    await her
        .find("tab", /^Agenda/)
        .and(her.page.locator("[aria-selected=true]"))
        .waitFor();
    assert.equal(her.page.url(), `${server.url}/`);
    await her.page.evaluate(() => history.back());
    await her.page.waitForURL("about:blank");
});

test("a reload asks only while a form has changes, and opens on the agenda", async (t) => {
    const { her } = await owner(t);
    const asked = [];
    her.page.on("dialog", (dialog) => asked.push(dialog.type()) && dialog.accept());
    await typeClient(her);
    await her.page.reload();
    await her.field("Ir para a data").waitFor();
    await her.menu("Ajustes");
    await back(her);
    await her.field("Ir para a data").waitFor();
    await her.page.reload();
    assert.deepEqual(asked, ["beforeunload"]);
});
