// Installs the package as an operator would, outside the checkout, and runs the main job on it.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { ROOT } from "../../scripts/checkout.js";
import { documented } from "../../tests/support/hostingDoc.js";
import { callerOf, PASSWORD } from "../../tests/support/server.js";
import { spawnServer } from "../../tests/support/serverProcess.js";
import { tempFolder } from "../../tests/support/storage.js";
import { launchBrowser } from "../support/browser.js";
import { addAndBookConceicao, reminderText, signUpAndOnboard } from "../support/journeys.js";
import { newUser } from "../support/user.js";

const shell = (script, cwd, env) =>
    execFileSync("sh", ["-ec", script], { cwd, env: { ...process.env, ...env }, encoding: "utf8" });

/** Each installs into `folder` with the lines of docs/hosting.md, and returns where the command is. */
const SOURCES = {
    tarball(folder) {
        const [pack, install] = documented("npm pack").split("\n");
        shell(pack, ROOT, { npm_config_pack_destination: folder });
        shell(install, folder, { npm_config_prefix: folder });
        return join(folder, "bin");
    },
    git(folder) {
        writeFileSync(join(folder, "package.json"), "{}");
        shell(documented("git+file").replace("file:///path/to/checkout", pathToFileURL(ROOT).href), folder);
        return join(folder, "node_modules/.bin");
    },
};

/** `FROM=git` installs the last commit from a git URL instead, which builds everything and takes minutes. */
const source = process.env.FROM ?? "tarball";

test(`installed from the ${source}, the command serves sign-up to reminder, and its home folder is backed up and restored`, async (t) => {
    const [folder, home] = [tempFolder(), tempFolder()];
    const bin = SOURCES[source](folder);
    const command = join(bin, "salon-booking-finance");
    const env = { HOME: home, DATA_DIR: "", DATABASE_URL: "", PATH: `${bin}:${process.env.PATH}` };
    assert.match(execFileSync(command, ["--help"], { encoding: "utf8" }), /^Usage:/);

    const server = await spawnServer(command, [], { cwd: folder, env });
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

    const rosa = { email: "restored@example.com", password: PASSWORD };
    await callerOf(server.url)("POST /auth/signup", rosa);
    assert.match(shell(documented("salon-booking-finance backup"), folder, env), /Copied 2 accounts/);
    await server.stop();
    rmSync(join(home, ".salon-booking-finance"), { recursive: true });
    shell(documented("test -s copy.sqlite"), folder, env);
    const restored = await spawnServer(command, [], { cwd: folder, env });
    t.after(() => restored.stop());
    assert.equal((await callerOf(restored.url)("POST /auth/signin", rosa)).status, 200);
});
