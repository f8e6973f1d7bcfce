import assert from "node:assert/strict";
import { after, test } from "node:test";
import { range } from "../../core/lists.js";
import { appointment, client, tomorrowAt } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { PASSWORD, startTestServer, withDatabase } from "../support/server.js";

const server = await startTestServer({ TRUST_PROXY: "true", NODE_OPTIONS: "--max-old-space-size=128" });
after(() => server.stop());

test("a record stuffed with faults is refused for its size, on a small heap", async () => {
    const owner = await server.signUp();
    const many = Array(170_000).fill({});
    const unknown = Object.fromEntries(range(40_000).map((index) => [index, {}]));
    const row = { kind: "own", text: "", sentAt: tomorrowAt("09:00") };
    for (const record of [
        { ...client("a", "Ana"), changes: many },
        {
            ...client("a", "Ana"),
            changes: [
                { at: 1, rev: "a" },
                { at: 2, rev: "b", fields: many },
            ],
        },
        client("a", "Ana", null, unknown),
        appointment("a", "a", row.sentAt, { serviceIds: many }),
        wire("messageLog", "a", { ...row, about: many }),
        wire("messageLog", "a", { ...row, about: [{ id: "a", ...unknown }] }),
        wire("messageList", "a", {
            kind: "own",
            name: "a",
            body: "a",
            clientIds: many,
            createdAt: row.sentAt,
        }),
    ])
        assert.match((await owner.sync([record])).refused[0].reason, /Too big|more than 500/);
});

test("past the queue, sign-ups are told that the server is busy, and a sign-in still gets through", async () => {
    const { email } = await server.signUp();
    const flood = range(150).map((index) =>
        server.call(
            "POST /auth/signup",
            { email: `flood${index}@example.com`, password: PASSWORD },
            { headers: { "x-forwarded-for": `203.0.113.${index}` } },
        ),
    );
    await Promise.race(flood);
    assert.equal((await server.call("POST /auth/signin", { email, password: PASSWORD })).status, 200);
    const busy = (await Promise.all(flood)).filter(({ status }) => status !== 200);
    assert.ok(
        busy.length > 0 && busy.every(({ status, body }) => status === 503 && /ocupado/.test(body.error)),
    );
});

test("while the database fails, /health says 503 and every public page is a page in Portuguese", async (t) => {
    const broken = await startTestServer();
    t.after(() => broken.stop());
    assert.equal((await broken.call("GET /health")).status, 200);
    await withDatabase(broken.env, (db) => db.schema.alterTable("accounts").renameTo("gone").execute());
    assert.equal((await broken.call("GET /health")).status, 503);
    for (const path of ["/agendar/bela", "/c/bela/1", "/p/bela/1"])
        assert.match((await broken.call(`GET ${path}`)).body, /^<!doctype html>[^]*O servidor falhou/);
});
