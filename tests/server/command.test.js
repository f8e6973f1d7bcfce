import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { CLI, startTestServer } from "../support/server.js";
import { tempFolder } from "../support/storage.js";

const run = (env, ...args) =>
    spawnSync(process.execPath, [CLI, ...args], {
        env: { DATA_DIR: tempFolder(), PORT: "0", ...env },
        encoding: "utf8",
        timeout: 20_000,
    });

test("--help lists the settings", () => {
    const { status, stdout } = run({}, "--help");
    assert.equal(status, 0);
    assert.match(stdout, /PORT[^]*DATABASE_URL[^]*RATE_LIMIT/);
});

test("a taken port, a wrong setting or an unknown command gets one clear line", async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    for (const [env, line, ...args] of [
        [{ PORT: new URL(server.url).port }, /^Port \d+ is taken/],
        [{ PORT: "abc" }, /^PORT must be a whole number/],
        [{ RATE_LIMIT: "-1" }, /^RATE_LIMIT must/],
        [
            { DATABASE_URL: "mysql://user:secret@127.0.0.1/db" },
            /^DATABASE_URL must be a URL that starts with postgres/,
        ],
        [{ SMTP_URL: "mail" }, /^SMTP_URL must/],
        [{ TRUST_PROXY: "maybe" }, /^TRUST_PROXY must/],
        [{ DATA_DIR: CLI }, /^Can't open the database in DATA_DIR/],
        [{}, /^Unknown command "serv"/, "serv"],
        [{}, /^backup needs the name/, "backup"],
        [{}, /^There is no database in DATA_DIR/, "reset-code", "a@example.com"],
        [server.env, /^No account has that e-mail/, "reset-code", "a@example.com"],
    ]) {
        const { status, stderr } = run(env, ...args);
        assert.deepEqual([status, stderr.trim().split("\n").length], [1, 1], stderr);
        assert.match(stderr, line);
        assert.doesNotMatch(stderr, /secret/);
    }
});
