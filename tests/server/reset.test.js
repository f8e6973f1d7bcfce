import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { after, test } from "node:test";
import { range } from "../../core/lists.js";
import { startMailbox } from "../support/mailbox.js";
import { CLI, dumpDatabase, PASSWORD, startTestServer, withDatabase } from "../support/server.js";

const mailbox = await startMailbox();
const server = await startTestServer({ SMTP_URL: mailbox.url });
after(() => Promise.all([server.stop(), mailbox.stop()]));

const reset = (body) => server.call("POST /auth/reset", body);
const complete = async (email, code) => (await reset({ email, code, password: "senha nova 123" })).status;
const signIn = async (email, password) =>
    (await server.call("POST /auth/signin", { email, password })).status;

async function mailedCode(email) {
    const [mail] = await Promise.all([mailbox.next(), reset({ email })]);
    assert.equal(mail.to, email);
    return mail.code;
}

test("the mailed code sets a new password once, and ends the other sessions", async () => {
    const { email, token } = await server.signUp();
    const code = await mailedCode(email);
    assert.equal(await complete(email, ` ${code.slice(0, 4)} ${code.slice(4)}`), 200);
    assert.deepEqual([await signIn(email, PASSWORD), await signIn(email, "senha nova 123")], [401, 200]);
    assert.equal((await server.call("POST /sync", {}, { token })).status, 401);
    assert.equal(await complete(email, code), 400);
});

test("a token that a reset ended gets 401, then 410 once the account is deleted, which nothing names", async () => {
    const { email, ownerId, token } = await server.signUp();
    const resetAgain = async () =>
        (await reset({ email, code: await mailedCode(email), password: PASSWORD })).body;
    const [second, third] = [await resetAgain(), await resetAgain()];
    const statuses = () =>
        Promise.all(
            [{ token }, second].map(async (session) => (await server.call("POST /sync", {}, session)).status),
        );
    assert.deepEqual(await statuses(), [401, 401]);
    await server.call("DELETE /account", undefined, third);
    assert.deepEqual(await statuses(), [410, 410]);
    assert.doesNotMatch(JSON.stringify(await dumpDatabase(server.env)), new RegExp(`${ownerId}|${email}`));
});

test("the answer is the same for any address, and a password without a code changes nothing", async () => {
    const { email } = await server.signUp();
    const [known] = await Promise.all([reset({ email, password: "senha nova 123" }), mailbox.next()]);
    assert.deepEqual(await reset({ email: "ninguem@example.com" }), known);
    assert.equal(await signIn(email, PASSWORD), 200);
});

test("a code dies after five wrong tries, or fifteen minutes", async () => {
    const { email } = await server.signUp();
    const code = await mailedCode(email);
    for (const _ of range(5))
        assert.equal(await complete(email, code === "00000000" ? "00000001" : "00000000"), 400);
    assert.equal(await complete(email, code), 400);

    const second = await mailedCode(email);
    const age = (row) => ({ expires_at: row("expires_at", "-", 15 * 60_000) });
    await withDatabase(server.env, (db) => db.updateTable("reset_codes").set(age).execute());
    assert.equal(await complete(email, second), 400);
});

test("without SMTP_URL the answer says so, and the operator's command issues the code", async (t) => {
    const mailless = await startTestServer();
    t.after(() => mailless.stop());
    const { email } = await mailless.signUp();
    assert.deepEqual((await mailless.call("POST /auth/reset", { email })).body, { mail: false });
    const printed = execFileSync(process.execPath, [CLI, "reset-code", email.toUpperCase()], {
        env: mailless.env,
        encoding: "utf8",
    });
    const answer = await mailless.call("POST /auth/reset", {
        email,
        code: printed.slice(0, 8),
        password: "senha nova 123",
    });
    assert.equal(answer.status, 200);
});

test("changing the password cancels a code that was on its way", async () => {
    const owner = await server.signUp();
    const code = await mailedCode(owner.email);
    await server.call(
        "POST /account/password",
        { currentPassword: PASSWORD, password: "outra senha boa" },
        owner,
    );
    assert.equal(await complete(owner.email, code), 400);
});
