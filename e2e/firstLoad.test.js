import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { firstVisit } from "../bench/firstLoad.js";
import { openSalon } from "../tests/support/salon.js";
import { PASSWORD } from "../tests/support/server.js";
import { newUser } from "./support/user.js";
import { startWorld } from "./support/world.js";

const { server, browser, owner } = await startWorld();

test("the first screen takes at most 850 KB", async () => {
    const { kilobytes } = await firstVisit(browser, server.url);
    assert.ok(kilobytes > 300 && kilobytes <= 850, `${kilobytes} KB`);
});

test("the script is sent as the build compressed it", async () => {
    const [path] = (await server.call("GET /")).body.match(/\/_expo\/[^"]+\.js/);
    for (const [encoding, ending] of [
        ["br", ".br"],
        ["gzip", ".gz"],
        ["identity", ""],
    ]) {
        const { headers } = await fetch(server.url + path, {
            method: "HEAD",
            headers: { "accept-encoding": encoding },
        });
        const file = readFileSync(new URL(`../dist${path}${ending}`, import.meta.url));
        assert.equal(Number(headers.get("content-length")), file.length);
        assert.match(headers.get("cache-control"), /immutable/);
        assert.match(headers.get("vary"), /accept-encoding/);
    }
});

test("a splash shows until the script arrives, and the form doesn't wait for fonts", async (t) => {
    const her = await newUser(t, browser);
    await her.context.route("**/*.woff2", () => {});
    const script = new Promise((resolve) => her.context.route("**/index-*.js", resolve));
    await her.page.goto(server.url, { waitUntil: "commit" });
    await her.sees("Abrindo sua agenda…");
    await (await script).continue();
    await her.field("Senha").waitFor({ timeout: 10_000 });
    await her.seesNo("Abrindo sua agenda…");
});

const DATABASE_FAILED = /não carregou o banco de dados/;

for (const [part, url] of [
    ["worker", "**/worker-*.js"],
    ["WebAssembly", "**/*.wasm"],
]) {
    test(`she is told when the database's ${part} fails to load, and trying again opens her agenda`, async (t) => {
        const { her } = await owner(t);
        await her.context.route(url, (route) => route.abort());
        await her.page.reload();
        await her.sees(DATABASE_FAILED);
        await her.context.unroute(url);
        await her.tap("Tentar de novo");
        await her.find("button", "Menu").waitFor();
    });
}

test("she is told when the database fails to load as she signs in", async (t) => {
    const { email } = await openSalon(server);
    const her = await newUser(t, browser);
    await her.context.route("**/worker-*.js", (route) => route.abort());
    await her.page.goto(server.url);
    await her.goToSignIn();
    await her.fill({ "E-mail": email, Senha: PASSWORD });
    await her.tap("Entrar");
    await her.sees(DATABASE_FAILED);
});
