import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { after, test } from "node:test";
import { createApi } from "../../data/api.js";
import { PASSWORD, startTestServer } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());

/** The address of a proxy that gives every request the `{ status, body }` of `answer(request)`. */
async function proxy(t, answer) {
    const listener = createServer(async (request, response) => {
        const { status, body } = await answer(request);
        response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));
    }).listen(0, "127.0.0.1");
    await once(listener, "listening");
    t.after(() => listener.close().closeAllConnections());
    return `http://127.0.0.1:${listener.address().port}`;
}

test("no call believes a proxy or a portal, and each rejection carries the status", async (t) => {
    let reply;
    const api = createApi(await proxy(t, () => reply), "token");
    const bodies = [
        "<html>Wi-Fi</html>",
        "",
        "null",
        { error: "Gone" },
        { error: { code: 1 } },
        { token: "" },
    ];
    for (const status of [200, 401, 403, 404, 410, 413, 502, 511]) {
        const isOffline = ![413, 502].includes(status);
        for (const body of bodies) {
            reply = { status, body };
            for (const call of Object.values(api))
                await assert.rejects(call(), {
                    status,
                    isOffline,
                    answer: undefined,
                    isSessionEnded: false,
                    isAccountGone: false,
                });
        }
    }
});

test("a proxy's bare 204 is neither a deleted account nor a new password", async (t) => {
    const { token } = await server.signUp();
    const swallowsAll = () => ({ status: 204, body: "" });
    const letsSyncThrough = (request) =>
        request.url === "/sync" ? server.call("POST /sync", {}, { token }) : swallowsAll();
    for (const answer of [swallowsAll, letsSyncThrough]) {
        const api = createApi(await proxy(t, answer), token);
        await assert.rejects(api.deleteAccount(), { isOffline: true });
        await assert.rejects(api.changePassword(), { isOffline: true });
    }
});

test("the server's own new password and deletion are believed, and deleting again is no failure", async () => {
    const api = createApi(server.url, (await server.signUp()).token);
    await api.changePassword({ currentPassword: PASSWORD, password: "senha nova 123" });
    await api.deleteAccount();
    await api.deleteAccount();
});

test("a dropped connection is offline, with no status", async (t) => {
    const url = await proxy(t, (request) => new Promise(() => request.destroy()));
    await assert.rejects(createApi(url).sync(), { status: undefined, isOffline: true });
});

test("the server's own refusals are believed", async () => {
    const { email, token } = await server.signUp();
    await createApi(server.url, token).deleteAccount();
    await assert.rejects(createApi(server.url, token).sync(), { status: 410, isAccountGone: true });
    await assert.rejects(createApi(server.url, "unknown").sync(), { status: 401, isSessionEnded: true });
    const { answer } = await createApi(server.url)
        .signIn({ email, password: "errada" })
        .catch((error) => error);
    assert.deepEqual([answer.error, answer.field], ["E-mail ou senha incorretos.", "password"]);
});
