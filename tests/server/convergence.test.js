// Three phones with wrong clocks and a bad network make rival edits to every type of record, then must agree.
import assert from "node:assert/strict";
import { join } from "node:path";
import { after, test } from "node:test";
import { isSameValue, pick, range } from "../../core/lists.js";
import { RECORD_SHAPES } from "../../core/records.js";
import { DAY } from "../../core/time.js";
import { queueStatus, startOver } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { patch, put, remove } from "../../data/writes.js";
import { seededRandom } from "../../scripts/random.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { newRecord, PARTS } from "../support/rivalEdits.js";
import { startTestServer } from "../support/server.js";
import { tempFolder } from "../support/storage.js";
import { postTo } from "../support/twoPhones.js";

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 4);
const STEPS = 300;
const CLOCK_ERRORS = [0, 400 * DAY, -3 * DAY];
const TYPES = Object.keys(RECORD_SHAPES);
const REMOVABLE = ["appointment", "payment", "expense", "product", "messageLog"];

class NetworkFault extends Error {}

const server = await startTestServer();
after(() => server.stop());

/** `expected` maps each record to its fields after the last change to each part, or to null once it is removed. */
function editsOf(random, expected) {
    let count = 0;
    async function create({ book }, type, id = `${type}-${++count}`) {
        const data = newRecord(type, ++count);
        await book.write(put, type, { ...data, id });
        expected.set(id, { type, data });
    }
    const onAny = (edit) => async (phone) => {
        const [id, record] = random.pick([...expected]);
        const seen = await phone.book.read((sql) => sql.find(record.type, id));
        if (seen) await edit(phone.book, id, record, seen);
    };
    const changePart = onAny(async (book, id, record, seen) => {
        const part = random.pick(PARTS[record.type])(++count);
        await book.write(patch, record.type, id, part);
        // Saving what this phone already shows is no change.
        if (record.data && !isSameValue(pick(seen, Object.keys(part)), part))
            Object.assign(record.data, part);
    });
    const removeOne = onAny(async (book, id, record) => {
        if (!REMOVABLE.includes(record.type)) return;
        await book.write(remove, record.type, [id]);
        record.data = null;
    });
    const any = (phone) => {
        if (random.chance(4)) return create(phone, random.pick(REMOVABLE));
        return (random.chance(4) ? removeOne : changePart)(phone);
    };
    return { create, any };
}

async function simulate(seed) {
    const random = seededRandom(seed);
    const owner = await server.signUp();
    const expected = new Map();
    const edits = editsOf(random, expected);
    const phones = CLOCK_ERRORS.map((clockError) => ({ clockError, path: join(tempFolder(), "book.db") }));
    // The true time, a second a step, is what the server's replies tell. So "later" is the order of the steps.
    let trueTime = Date.now();
    const post = async (body) => ({ ...(await postTo(server, owner)(body)), serverTime: trueTime });
    const edit = (phone) => (trueTime += 1000) && edits.any(phone);

    async function restart(phone) {
        await phone.book?.close();
        phone.book = await openPhone({ ...owner, path: phone.path, now: () => trueTime + phone.clockError });
        if (random.chance(30)) await phone.book.write(startOver);
    }
    const syncBadly = (phone) =>
        syncBook(phone.book, async (body) => {
            if (random.chance(20)) throw new NetworkFault("request lost");
            const reply = await post(body);
            if (random.chance(40)) await edit(phone);
            if (random.chance(25)) throw new NetworkFault("reply lost");
            return { ...reply, serverTime: trueTime };
        }).catch((error) => assert.ok(error instanceof NetworkFault, error));
    async function settle() {
        for (const { book } of [...phones, ...phones]) await syncBook(book, post);
    }

    for (const phone of phones) await restart(phone);
    await settle();
    for (const type of TYPES)
        await edits.create(phones[0], type, type === "business" ? owner.ownerId : undefined);
    await settle();
    for (const _ of range(STEPS)) {
        await (random.chance(3) ? restart : random.chance(12) ? syncBadly : edit)(random.pick(phones));
    }

    // A clock that jumps back still edits after what its phone has seen.
    await settle();
    phones[2].clockError -= DAY;
    for (const _ of range(10)) await edit(phones[2]);
    await settle();
    return { phones, expected };
}

for (const seed of range(RUNS).map((index) => FIRST_SEED + index)) {
    test(`each part of each record ends as its last change, on three phones (seed ${seed})`, async () => {
        const { phones, expected } = await simulate(seed);
        const book = await contentsOf(phones[0].book);
        for (const phone of phones) {
            assert.deepEqual(await contentsOf(phone.book), book);
            assert.equal((await phone.book.read(queueStatus)).unsent, 0);
        }
        for (const [id, { type, data }] of expected) {
            const found = book[type].find((record) => record.id === id);
            assert.deepEqual(found ? pick(found, Object.keys(data)) : null, data);
        }
    });
}
