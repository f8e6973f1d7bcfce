import assert from "node:assert/strict";
import { test } from "node:test";
import { syncBook } from "../../data/syncClient.js";
import { bookAt, contentsOf, onboard, openPhone } from "../support/phone.js";
import { wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { standInApi } from "../support/standInApi.js";

test("the stand-in answers a sync as the real server does", async (t) => {
    const server = await startTestServer();
    t.after(() => server.stop());
    const [real, standIn] = [await server.signUp(), standInApi()];
    const comparable = (reply) => ({
        ...reply,
        linkSecret: typeof reply.linkSecret,
        serverTime: typeof reply.serverTime,
        syncCount: typeof reply.syncCount,
    });
    for (const changes of [{ updatedAt: 2000 }, { updatedAt: 1000 }, { deleted: true, data: {} }]) {
        const records = [wire("client", "c1", { name: "Ana" }, changes)];
        assert.deepEqual(
            comparable(await standIn.sync({ cursor: 0, records })),
            comparable(await real.sync(records)),
        );
    }
});

test("two phones share a book through the stand-in, whatever e-mail they give", async () => {
    const api = standInApi();
    const first = await openPhone(await api.signUp({ email: "a@example.com" }));
    const second = await openPhone(await api.signIn({ email: "b@example.com" }));
    await onboard(first);
    await bookAt(first, "2027-05-14 10:00");
    for (const phone of [first, second]) await syncBook(phone, api.sync);
    assert.equal((await contentsOf(second)).appointment.length, 1);
    assert.deepEqual(await contentsOf(second), await contentsOf(first));
});
