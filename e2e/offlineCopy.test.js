import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { launchProfile } from "./support/browser.js";
import { newUser } from "./support/user.js";
import { startWorld } from "./support/world.js";

const { server, browser, owner } = await startWorld();
const WITH_WORKER = { serviceWorkers: "allow" };

const hasCopy = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** The real server's files behind an address whose build can be swapped, and which can go down. */
async function startHost(t) {
    const host = { replaced: {}, isDown: false };
    const proxy = createServer(async ({ url, socket }, response) => {
        if (host.isDown) return socket.destroy();
        const real = await fetch(server.url + url);
        response.writeHead(real.status, {
            "content-type": real.headers.get("content-type"),
            "cache-control": "no-store",
        });
        response.end(host.replaced[url] ?? Buffer.from(await real.arrayBuffer()));
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    t.after(() => proxy.close().closeAllConnections());
    return Object.assign(host, { url: `http://127.0.0.1:${proxy.address().port}` });
}

/** The page and the worker of a later build, which names itself on its body. */
async function buildNamed(name) {
    const page = (await server.call("GET /")).body.replace("<body>", `<body data-build="${name}">`);
    const worker = (await server.call("GET /sw.js")).body
        .replace(/(?<="name":")[^"]+/, name)
        .replace(/(?<="\/":"sha256-)[^"]+/, createHash("sha256").update(page).digest("base64"));
    return { "/": page, "/sw.js": worker };
}

async function visitHost(t) {
    const [host, her] = await Promise.all([startHost(t), newUser(t, browser, WITH_WORKER)]);
    await her.page.goto(host.url);
    await hasCopy(her);
    return { host, her };
}

async function buildWithServerDown(host, her) {
    host.isDown = true;
    await her.page.reload();
    await her.field("Senha").waitFor();
    host.isDown = false;
    return her.page.getAttribute("body", "data-build");
}

test("once loaded, her agenda opens with no network", async (t) => {
    const { her } = await owner(t, { browser: WITH_WORKER });
    await hasCopy(her);
    await (await her.context.newCDPSession(her.page)).send("Network.clearBrowserCache");
    await her.context.setOffline(true);
    await her.page.reload();
    await her.find("button", "Menu").waitFor();
});

test("the copy never answers for the API or the public pages", async (t) => {
    const { her, salon } = await owner(t, { browser: WITH_WORKER });
    await hasCopy(her);
    const isFromCopy = async (path) => (await her.page.goto(server.url + path)).fromServiceWorker();
    for (const path of [
        `/agendar/${salon.slug}`,
        `/public/${salon.slug}`,
        "/pix",
        "/c/x",
        "/paginas/style.css",
        "/core/money.js",
        "/account",
    ])
        assert.equal(await isFromCopy(path), false, path);
    assert.equal(await isFromCopy("/?de=atalho"), true);
});

test("an upgrade is announced, opens next time, and leaves only the build before it", async (t) => {
    const { host, her } = await visitHost(t);
    for (const name of ["second", "third"]) {
        host.replaced = await buildNamed(name);
        await her.page.reload();
        await her.sees(/Há uma versão nova/);
        assert.equal(await buildWithServerDown(host, her), name);
    }
    await eventually(async () =>
        assert.deepEqual(await her.page.evaluate(() => caches.keys()), ["second", "third"]),
    );
});

test("a build whose files change while it is fetched is not taken", async (t) => {
    const { host, her } = await visitHost(t);
    host.replaced = { ...(await buildNamed("second")), "/": (await buildNamed("third"))["/"] };
    await her.page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await eventually(async () =>
        assert.ok(await her.page.evaluate(async () => !(await navigator.serviceWorker.ready).installing)),
    );
    assert.equal(await buildWithServerDown(host, her), null);
});

test("the browser finds the app installable", async (t) => {
    const folder = mkdtempSync(join(tmpdir(), "profile-"));
    const profile = await launchProfile(folder);
    t.after(() => profile.close().then(() => rmSync(folder, { recursive: true })));
    const page = await profile.newPage();
    await page.goto(server.url);
    const devTools = await profile.newCDPSession(page);
    assert.deepEqual((await devTools.send("Page.getAppManifest")).errors, []);
    assert.deepEqual((await devTools.send("Page.getInstallabilityErrors")).installabilityErrors, []);
});
