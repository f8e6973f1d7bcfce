import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";
import { range } from "../../core/lists.js";
import { aBusiness, wire } from "../support/samples.js";
import { dumpDatabase, PASSWORD, startTestServer, withDatabase } from "../support/server.js";

const server = await startTestServer({ TRUST_PROXY: "true" });
const { call } = server;
after(() => server.stop());

const signIn = (email, password, address = "192.0.2.1") =>
    call("POST /auth/signin", { email, password }, { headers: { "x-forwarded-for": address } });
const syncStatus = async (token) => (await call("POST /sync", { cursor: 0, records: [] }, { token })).status;

test("an e-mail is one account however it is typed, and secrets are stored hashed", async () => {
    const { ownerId, token } = await server.signUp(" Dona.Rosa@Example.com ");
    const again = await call("POST /auth/signup", { email: "dona.rosa@example.com", password: PASSWORD });
    assert.deepEqual([again.status, again.body.field], [409, "email"]);
    const session = await signIn("DONA.ROSA@example.com", PASSWORD);
    assert.deepEqual([session.status, session.body.ownerId], [200, ownerId]);
    const stored = JSON.stringify(await dumpDatabase(server.env));
    for (const secret of [PASSWORD, token, session.body.token]) assert.ok(!stored.includes(secret));
});

test("a bad sign-up names its field", async () => {
    const fieldOf = async (body) => (await call("POST /auth/signup", body)).body.field;
    assert.equal(await fieldOf({ email: "rosa", password: PASSWORD }), "email");
    assert.equal(await fieldOf({ email: "a@example.com", password: "curta" }), "password");
    assert.equal(await fieldOf({ email: "a@example.com", password: 12345678 }), "password");
    assert.equal((await call("POST /auth/signup", "null")).status, 400);
});

test("a wrong password and an unknown e-mail get the same answer", async () => {
    const { email } = await server.signUp();
    const wrong = await signIn(email, "outra senha");
    assert.equal(wrong.status, 401);
    assert.deepEqual(await signIn("ninguem@example.com", "outra senha"), wrong);
});

test("failed sign-ins are throttled by e-mail and address, and not for ever", async () => {
    const { email } = await server.signUp();
    for (const _ of range(10)) assert.equal((await signIn(email, "errada", "192.0.2.7")).status, 401);
    assert.equal((await signIn(email, PASSWORD, "192.0.2.7")).status, 429);
    assert.equal((await signIn(email, PASSWORD, "192.0.2.8")).status, 200);
    await withDatabase(server.env, (db) =>
        db.updateTable("attempts").set({ expires_at: Date.now() }).execute(),
    );
    assert.equal((await signIn(email, PASSWORD, "192.0.2.7")).status, 200);
});

test("signing out ends that session alone; an unknown or missing token gets 401", async () => {
    const { email, token } = await server.signUp();
    const other = (await signIn(email, PASSWORD)).body.token;
    assert.equal((await call("POST /auth/signout", {}, { token })).status, 204);
    assert.deepEqual(
        await Promise.all([token, other, "made-up", undefined].map(syncStatus)),
        [401, 200, 401, 401],
    );
});

test("one account can't read or write another's records", async () => {
    const [rosa, lia] = [await server.signUp(), await server.signUp()];
    const hers = await rosa.sync([
        wire("business", rosa.ownerId, aBusiness()),
        wire("client", "c1", { name: "Ana" }),
    ]);
    const reply = await lia.sync([
        wire("client", "c1", { name: "Outra", businessId: rosa.ownerId }, { updatedAt: 9000 }),
        wire("business", rosa.ownerId, aBusiness({ name: "Tomado" }), { updatedAt: 9000 }),
    ]);
    assert.deepEqual(
        reply.records.map((record) => record.data.name),
        ["Outra"],
    );
    assert.deepEqual(
        reply.refused.map((refused) => refused.type),
        ["business"],
    );
    await lia.sync([wire("client", "c1", {}, { deleted: true })]);
    assert.deepEqual((await rosa.sync()).records, hers.records);
});

test("deleting an account leaves nothing of its owner, and tells her other phones with 410", async (t) => {
    const own = await startTestServer();
    t.after(() => own.stop());
    const [owner, neighbour] = [await own.signUp("apagada@example.com"), await own.signUp()];
    await neighbour.sync([wire("client", "c1", { name: "Vizinha" })]);
    const before = await dumpDatabase(own.env);
    await owner.sync([
        wire("business", owner.ownerId, aBusiness({ name: "Apagado" })),
        wire("client", "c1", { name: "Segredo" }),
    ]);
    const second = (await own.call("POST /auth/signin", { email: owner.email, password: PASSWORD })).body;
    await own.call("POST /auth/signin", { email: owner.email, password: "errada" });

    assert.equal((await own.call("DELETE /account", undefined, owner)).status, 204);

    assert.equal((await own.call("POST /sync", {}, second)).status, 410);
    const files = readdirSync(own.env.DATA_DIR).map((name) =>
        readFileSync(join(own.env.DATA_DIR, name), "latin1"),
    );
    const left = await dumpDatabase(own.env);
    assert.doesNotMatch(
        files.join() + JSON.stringify(left),
        new RegExp(`apagad|Segredo|${owner.ownerId}`, "i"),
    );
    assert.deepEqual([left.attempts, left.records, left.sessions.length], [[], before.records, 1]);
    assert.deepEqual(left.retired_tokens.map(Object.keys), [["token_hash"], ["token_hash"]]);
});

test("requests past RATE_LIMIT get 429", async (t) => {
    const limited = await startTestServer({ RATE_LIMIT: "3" });
    t.after(() => limited.stop());
    const statuses = [];
    for (const _ of range(4)) statuses.push((await limited.call("GET /public/nada")).status);
    assert.deepEqual(statuses, [404, 404, 404, 429]);
});

const changePassword = (token, currentPassword, password = "senha nova 123") =>
    call(
        "POST /account/password",
        { currentPassword, password },
        { token, headers: { "x-forwarded-for": "192.0.2.9" } },
    );

test("changing the password keeps this session and ends her others, which still learn of a deletion", async () => {
    const [{ email, token }, neighbour] = [await server.signUp(), await server.signUp()];
    const other = (await signIn(email, PASSWORD)).body.token;
    assert.equal((await changePassword(undefined, PASSWORD)).status, 401);
    assert.equal((await changePassword(token, PASSWORD, "curta")).body.field, "password");
    assert.equal((await changePassword(token, PASSWORD)).status, 200);
    assert.deepEqual(await Promise.all([token, other, neighbour.token].map(syncStatus)), [200, 401, 200]);
    assert.equal((await signIn(email, PASSWORD)).status, 401);
    assert.equal((await signIn(email, "senha nova 123")).status, 200);
    await call("DELETE /account", undefined, { token });
    assert.equal(await syncStatus(other), 410);
});

test("a wrong current password changes nothing, and counts as a failed sign-in", async () => {
    const { email, token } = await server.signUp();
    for (const _ of range(10)) {
        const { status, body } = await changePassword(token, "errada");
        assert.deepEqual([status, body.field], [400, "currentPassword"]);
    }
    assert.equal((await changePassword(token, PASSWORD)).status, 429);
    assert.equal((await signIn(email, PASSWORD, "192.0.2.9")).status, 429);
    assert.equal((await signIn(email, PASSWORD)).status, 200);
    assert.equal(await syncStatus(token), 200);
});

test("of two phones that change the password at once, one wins and stays signed in", async () => {
    const { email, token } = await server.signUp();
    const tokens = [token, (await signIn(email, PASSWORD)).body.token];
    const replies = await Promise.all(tokens.map((each) => changePassword(each, PASSWORD)));
    const winners = tokens.filter((_, index) => replies[index].status === 200);
    assert.deepEqual(await Promise.all(winners.map(syncStatus)), [200]);
});
