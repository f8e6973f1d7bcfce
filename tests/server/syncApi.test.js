import assert from "node:assert/strict";
import { after, test } from "node:test";
import { range } from "../../core/lists.js";
import { aBusiness, anAppointment, at, wire } from "../support/samples.js";
import { PASSWORD, startTestServer, withDatabase } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());

const client = (name, changes) => wire("client", "c1", { name }, changes);
const clients = (count, prefix) =>
    range(count).map((index) => wire("client", `${prefix}-${index}`, { name: "Ana" }));

test("the last write wins, rev breaks ties, and a tombstone is emptied and final", async () => {
    const { sync } = await server.signUp();
    const standing = async (...records) => (await sync(records)).records[0];
    await sync([client("segunda", { updatedAt: 2000 })]);
    assert.equal((await standing(client("primeira", { updatedAt: 1000, rev: "z" }))).data.name, "segunda");
    assert.equal((await standing(client("empate", { updatedAt: 2000, rev: "b" }))).data.name, "empate");
    assert.equal(
        (await standing(client("de 2099", { updatedAt: 4e12 }), client("antiga"))).data.name,
        "de 2099",
    );
    await sync([client("apagada", { updatedAt: 5, deleted: true })]);
    const { deleted, data } = await standing(client("de volta", { updatedAt: 5e12 }));
    assert.deepEqual([deleted, data], [true, {}]);
});

test("a pull comes in pages of 500, and a sync with nothing new is empty", async () => {
    const { sync } = await server.signUp();
    for (const batch of range(3)) await sync(clients(200, batch));
    const first = await sync();
    const second = await sync([], first.cursor);
    const third = await sync([], second.cursor);
    assert.deepEqual(
        [first, second, third].map(({ records, more }) => [records.length, more]),
        [
            [500, true],
            [100, false],
            [0, false],
        ],
    );
    assert.equal(third.cursor, second.cursor);
});

test("the business gets its slug and booking defaults at once, and no upload changes the slug", async () => {
    const { sync, ownerId } = await server.signUp();
    const { name, whatsappPhone, timezone, slotStepMin } = aBusiness({ name: "Salão da Conceição 💅" });
    const [{ data }] = (
        await sync([wire("business", ownerId, { name, whatsappPhone, timezone, slotStepMin })])
    ).records;
    assert.match(data.bookingSlug, /^salao-da-conceicao-[a-z2-9]{5}$/);
    assert.deepEqual([data.bookingEnabled, data.minNoticeHours, data.maxDaysAhead], [true, 2, 30]);
    const [renamed] = (
        await sync([wire("business", ownerId, aBusiness({ bookingSlug: "outro" }), { updatedAt: 2000 })])
    ).records;
    assert.deepEqual([renamed.data.name, renamed.data.bookingSlug], ["Studio Bela", data.bookingSlug]);
});

test("a bad record is refused with its cause, and doesn't block the rest", async () => {
    const { sync } = await server.signUp();
    const { records, refused } = await sync([
        wire("spaceship", "s1", {}),
        wire("__proto__", "s2", {}),
        wire("client", "c1", { name: "" }),
        wire("client", "c\u0000", { name: "Ana" }),
        wire("client", "c2", { name: "Ana", extra: { nested: true } }),
        wire("appointment", "a1", anAppointment(at("2027-05-14 10:00"), { end: "ontem" })),
        null,
        wire("client", "ok", { name: "Nul\u0000 \ud83d", newField: 7 }),
    ]);
    assert.deepEqual(
        records.map((record) => record.data),
        [{ name: "Nul\u0000 \ud83d", newField: 7 }],
    );
    const causes = [/unknown record type/, /unknown record type/, /name/, /^id/, /extra/, /end/, /object/];
    assert.equal(refused.length, causes.length);
    causes.forEach((cause, index) => assert.match(refused[index].reason, cause));
});

test("a malformed or oversized request gets a 4xx that names the cause", async () => {
    const owner = await server.signUp();
    const deep = `{"cursor":0,"records":[{"type":"client","id":"d","updatedAt":1,"rev":"a","data":{"name":"A","x":${"[".repeat(50_000)}${"]".repeat(50_000)}}}]}`;
    for (const [body, status, cause] of [
        ['{"cursor":', 400, /JSON/],
        ["[]", 400, /object/],
        [{ cursor: -1, records: [] }, 400, /cursor/],
        [{ cursor: 0, records: clients(201, "c") }, 400, /records.*200/],
        [{ cursor: 0, records: [client("a".repeat(530_000))] }, 413, /too large/],
        [deep, 200, /data: x/],
    ]) {
        const answer = await server.call("POST /sync", body, owner);
        assert.equal(answer.status, status);
        assert.match(answer.body.error ?? answer.body.refused[0].reason, cause);
    }
});

test("a server killed mid-write keeps all that it acknowledged", async (t) => {
    const doomed = await startTestServer();
    const { sync, token } = await doomed.signUp();
    const acknowledged = [];
    const writers = range(4).map(async (writer) => {
        for (const batch of range(50)) {
            const records = clients(5, `${writer}-${batch}`);
            await sync(records);
            acknowledged.push(...records.map((record) => record.id));
            if (acknowledged.length === 200) await doomed.stop("SIGKILL");
        }
    });
    assert.ok((await Promise.allSettled(writers)).every(({ status }) => status === "rejected"));

    const revived = await startTestServer(doomed.env);
    t.after(() => revived.stop());
    const kept = (await revived.call("POST /sync", { cursor: 0 }, { token })).body.records.map(
        (record) => record.id,
    );
    assert.deepEqual(
        acknowledged.filter((id) => !kept.includes(id)),
        [],
    );
    assert.equal(kept.length % 5, 0);
});

test("even a failure logs no password, token, name or phone", async (t) => {
    const failing = await startTestServer();
    t.after(() => failing.stop());
    const owner = await failing.signUp("rosa@example.com");
    await failing.call("POST /auth/signin", `{"password":"${PASSWORD}"`);
    await failing.call("GET /agendar/Conceicao");
    await withDatabase(failing.env, (db) => db.schema.dropTable("records").execute());
    const answer = await failing.call(
        "POST /sync",
        { records: [wire("client", "c", { name: "Conceicao", phone: "+5521987654321" })] },
        owner,
    );
    await failing.stop();
    assert.equal(answer.status, 500);
    assert.match(failing.output(), /request failed/);
    assert.doesNotMatch(
        failing.output(),
        new RegExp([PASSWORD, owner.token, "rosa@", "Conceicao", "987654321"].join("|")),
    );
});
