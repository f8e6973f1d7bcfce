// Installs the package as an operator would, outside the checkout, and runs the main job on it.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { ROOT } from "../../scripts/checkout.js";
import { spawnServer } from "../../tests/support/serverProcess.js";
import { tempFolder } from "../../tests/support/storage.js";
import { launchBrowser } from "../support/browser.js";
import { addAndBookConceicao, reminderText, signUpAndOnboard } from "../support/journeys.js";
import { newUser } from "../support/user.js";

const npm = (cwd, ...args) => execFileSync("npm", args, { cwd, encoding: "utf8" });

const SOURCES = {
    tarball: (folder) =>
        join(folder, JSON.parse(npm(ROOT, "pack", "--json", "--pack-destination", folder))[0].filename),
    git: () => `git+${pathToFileURL(ROOT)}`,
};

/** `FROM=git` installs the last commit from a git URL instead, which builds everything and takes minutes. */
const source = process.env.FROM ?? "tarball";

test(`installed from the ${source}, the command serves sign-up to reminder and keeps its data in the home folder`, async (t) => {
    const [folder, home] = [tempFolder(), tempFolder()];
    writeFileSync(join(folder, "package.json"), "{}");
    npm(folder, "install", SOURCES[source](folder));
    const command = join(folder, "node_modules/.bin/salon-booking-finance");
    assert.match(execFileSync(command, ["--help"], { encoding: "utf8" }), /^Usage:/);

    const server = await spawnServer(command, [], { cwd: folder, env: { HOME: home, DATA_DIR: "" } });
    const browser = await launchBrowser();
    const her = await newUser(t, browser);
    t.after(() => Promise.all([server.stop(), browser.close()]));
    const failed = [];
    her.page.on("response", (response) => response.status() >= 400 && failed.push(response.url()));

    await her.page.goto(server.url);
    await signUpAndOnboard(her);
    await addAndBookConceicao(her);
    assert.deepEqual(await her.send(/^Lembrar: /), {
        phone: "5521987654321",
        text: reminderText("Conceição"),
    });
    assert.deepEqual(failed, []);
    assert.ok(existsSync(join(home, ".salon-booking-finance/salon.sqlite")));
});
