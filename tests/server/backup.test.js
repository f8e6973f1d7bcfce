// The restores here are the shell blocks of docs/hosting.md, run as they are written.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { ROOT } from "../../scripts/checkout.js";
import { documented } from "../support/hostingDoc.js";
import { booked, openSalon } from "../support/salon.js";
import { CLI, startTestServer } from "../support/server.js";
import { isPostgres, newStorage, tempFolder } from "../support/storage.js";

const COPY = isPostgres ? "copy.dump" : "copy.sqlite";
const RESTORE = documented(isPostgres ? "pg_restore" : "test -s copy.sqlite");

const runIn = (cwd, env, command, ...args) =>
    spawnSync(command, args, { cwd, env: { ...process.env, ...env }, encoding: "utf8" });
const backUp = (folder, env) => runIn(folder, env, process.execPath, CLI, "backup", COPY);

/** Storage as on a default install: only HOME says where SQLite is, since a blank DATA_DIR counts as unset. */
const defaultStorage = async () => ({ ...(await newStorage()), HOME: tempFolder(), DATA_DIR: " " });

test("a backup of a running server restores its book, over newer data or none", async (t) => {
    const folder = tempFolder();
    const server = await startTestServer(await defaultStorage());
    t.after(() => server.stop());
    const salon = await openSalon(server, { records: booked() });
    const { records } = await salon.sync();
    assert.match(backUp(folder, server.env).stdout, /1 account to .*copy/);
    assert.deepEqual(readdirSync(folder), [COPY]);
    if (process.platform !== "win32") assert.equal(statSync(join(folder, COPY)).mode & 0o777, 0o600);
    await salon.ask();
    await server.stop("SIGKILL");

    const lost = await defaultStorage();
    lost.DATABASE_URL = lost.DATABASE_URL.replace("/salon_", "/lost_");
    for (const env of [server.env, lost]) {
        const { status, stderr } = runIn(folder, { ...env, DATA_DIR: "" }, "sh", "-c", RESTORE);
        assert.equal(status, 0, stderr);
        const restored = await startTestServer(env);
        t.after(() => restored.stop());
        assert.deepEqual((await restored.call("POST /sync", {}, salon)).body.records, records);
    }
});

test("a backup fails and leaves nothing where there is no database, or a damaged one", async () => {
    const [folder, env] = [tempFolder(), await newStorage()];
    const fails = (cause) => {
        const { status, stderr } = backUp(folder, env);
        assert.deepEqual([status, readdirSync(folder)], [1, []]);
        assert.match(stderr, cause);
    };
    fails(isPostgres ? /no table of accounts/ : /^There is no database in DATA_DIR/);
    assert.deepEqual(readdirSync(env.DATA_DIR), []);
    if (isPostgres) return;
    for (const content of ["", "not a database"]) {
        writeFileSync(join(env.DATA_DIR, "salon.sqlite"), content);
        fails(/^Can't back up/);
    }
});

test("a backup never overwrites a file, and a restore without a good copy changes nothing", async (t) => {
    const folder = tempFolder();
    const server = await startTestServer();
    const owner = await server.signUp();
    await server.stop();
    writeFileSync(join(folder, COPY), "");
    assert.match(backUp(folder, server.env).stderr, /already exists/);
    assert.equal(readFileSync(join(folder, COPY), "utf8"), "");
    assert.notEqual(runIn(folder, server.env, "sh", "-c", RESTORE).status, 0);
    rmSync(join(folder, COPY));
    assert.notEqual(runIn(folder, server.env, "sh", "-c", RESTORE).status, 0);
    const again = await startTestServer(server.env);
    t.after(() => again.stop());
    assert.equal((await again.call("POST /sync", {}, owner)).status, 200);
});

test("a checkout has backup and reset-code as npm scripts", async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const { email } = await server.signUp();
    const npmRun = (...args) => runIn(ROOT, server.env, "npm", "run", ...args).stdout;
    assert.match(npmRun("backup", join(tempFolder(), COPY)), /Copied 1 account/);
    assert.match(npmRun("reset-code", email), /\d{8} \(valid/);
});

test("a folder gets a dated copy", async (t) => {
    const [folder, server] = [tempFolder(), await startTestServer()];
    t.after(() => server.stop());
    assert.equal(runIn(folder, server.env, process.execPath, CLI, "backup", ".").status, 0);
    assert.match(readdirSync(folder).join(), /^salon-\d{4}-\d\d-\d\dT\d{6}Z\.(sqlite|dump)$/);
});

test("git ignores a copy in the checkout", () => {
    const folder = tempFolder();
    writeFileSync(join(folder, ".gitignore"), readFileSync(join(ROOT, ".gitignore")));
    runIn(folder, {}, "git", "init");
    assert.equal(runIn(folder, {}, "git", "check-ignore", COPY).status, 0);
});
