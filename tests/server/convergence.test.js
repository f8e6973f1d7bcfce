// Three phones with wrong clocks and a bad network edit one book at random, then must agree.
import assert from "node:assert/strict";
import { join } from "node:path";
import { after, test } from "node:test";
import { addDays } from "../../core/calendar.js";
import { range } from "../../core/lists.js";
import { reminderDraft } from "../../core/messaging/drafts.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { DAY } from "../../core/time.js";
import { createApi } from "../../data/api.js";
import { setStatus } from "../../data/edits/appointments.js";
import { deleteClient, saveClient } from "../../data/edits/clients.js";
import { deleteExpense, saveExpense } from "../../data/edits/expenses.js";
import { logMessage } from "../../data/edits/messages.js";
import { saveHours } from "../../data/edits/setup.js";
import { visitById } from "../../data/queries/visits.js";
import { queueStatus } from "../../data/queue.js";
import { syncBook } from "../../data/syncClient.js";
import { seededRandom } from "../../scripts/random.js";
import { bookAt, contentsOf, onboard, openPhone } from "../support/phone.js";
import { ZONE } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { tempFolder } from "../support/storage.js";

const FIRST_SEED = Number(process.env.SEED ?? 1);
const RUNS = Number(process.env.RUNS ?? 6);
const STEPS = 150;
const CLOCK_ERRORS = [0, 400 * DAY, -3 * DAY];

class NetworkFault extends Error {}

const server = await startTestServer();
after(() => server.stop());

const setMonday = (phone, closed) =>
    phone.book.write(saveHours, {
        slotStepMin: 30,
        days: [{ weekday: 1, closed, start: "09:00", end: "18:00" }],
    });

/** The edits that a phone may make. Each notes in `expected` what must be true of the book in the end. */
function editsOf(random, expected) {
    const anyOf = async ({ book }, type) => {
        // Ids are random, so they are put in order of creation to keep the run repeatable.
        const present = new Set((await contentsOf(book))[type].map(({ id }) => id));
        const ids = expected.created.filter((id) => present.has(id));
        return ids.length > 0 ? random.pick(ids) : null;
    };
    const on = (type, edit) => async (phone) => {
        const id = await anyOf(phone, type);
        if (id) await edit(phone, id);
    };
    const create = (make) => async (phone) => expected.created.push(await make(phone));
    let day = 0;
    return [
        create(({ book }) => book.write(saveClient, { name: "Nova" })),
        create(({ book }) =>
            book.write(saveExpense, { date: "2027-05-01", category: "Água", amountCents: 100 }),
        ),
        create(({ book }) => bookAt(book, `${addDays("2027-05-01", day++)} 10:00`)),
        // Only its own phone edits this client, so none of these edits has a rival.
        async (phone) => {
            phone.notes = `nota ${random.between(0, 1e9)}`;
            await phone.book.write(saveClient, { id: phone.clientId, notes: phone.notes });
        },
        on("expense", ({ book }, id) =>
            book.write(saveExpense, { id, amountCents: random.between(1, 9999) }),
        ),
        on("client", ({ book }, id) =>
            book.write(saveClient, { id, name: `Nome ${random.between(0, 999)}` }),
        ),
        on("expense", ({ book }, id) => book.write(deleteExpense, id).then(() => expected.deleted.add(id))),
        on("client", ({ book }, id) => book.write(deleteClient, id).then(() => expected.deleted.add(id))),
        on("appointment", ({ book }, id) =>
            book.write(setStatus, id, "cancelled").then(() => expected.cancelled.add(id)),
        ),
        on("appointment", async ({ book }, id) => {
            const entry = logEntry(
                reminderDraft([await book.read(visitById, id)], { zone: ZONE, now: 0 }),
                "Oi",
                Date.now(),
            );
            expected.messages.push(await book.write(logMessage, entry));
        }),
        (phone) => setMonday(phone, random.chance(50)),
    ];
}

async function simulate(seed) {
    const random = seededRandom(seed);
    const owner = await server.signUp();
    const post = createApi(server.url, owner.token).sync;
    const expected = { created: [], deleted: new Set(), cancelled: new Set(), messages: [] };
    const edits = editsOf(random, expected);
    const phones = CLOCK_ERRORS.map((clockError) => ({
        clockError,
        path: join(tempFolder(), "book.db"),
        notes: "",
    }));

    async function restart(phone) {
        await phone.book?.close();
        phone.book = await openPhone({
            ...owner,
            path: phone.path,
            now: () => Date.now() + phone.clockError,
        });
    }
    const syncBadly = (phone) =>
        syncBook(phone.book, async (body) => {
            if (random.chance(20)) throw new NetworkFault("request lost");
            const reply = await post(body);
            if (random.chance(40)) await random.pick(edits)(phone);
            if (random.chance(25)) throw new NetworkFault("reply lost");
            return reply;
        }).catch((error) => assert.ok(error instanceof NetworkFault, error));
    async function settle() {
        for (const { book } of [...phones, ...phones]) await syncBook(book, post);
    }

    for (const phone of phones) await restart(phone);
    await onboard(phones[0].book);
    for (const phone of phones) phone.clientId = await phone.book.write(saveClient, { name: "Própria" });
    await settle();

    for (const _ of range(STEPS)) {
        const phone = random.pick(phones);
        if (random.chance(5)) phone.clockError = random.pick(CLOCK_ERRORS);
        await (random.chance(5) ? restart : random.chance(30) ? syncBadly : random.pick(edits))(phone);
    }
    // The fastest clock closes Monday; the slowest, having seen that, reopens it.
    for (const [index, closed] of [
        [1, true],
        [2, false],
    ]) {
        await settle();
        phones[index].clockError += closed ? DAY : -DAY;
        await setMonday(phones[index], closed);
    }
    await settle();
    return { phones, expected };
}

for (const seed of range(RUNS).map((index) => FIRST_SEED + index)) {
    test(`three phones converge and lose nothing (seed ${seed})`, async () => {
        const { phones, expected } = await simulate(seed);
        const book = await contentsOf(phones[0].book);
        const byId = new Map(
            Object.values(book).flatMap((records) => records.map((record) => [record.id, record])),
        );

        for (const phone of phones) {
            assert.deepEqual(await contentsOf(phone.book), book);
            assert.equal((await phone.book.read(queueStatus)).unsent, 0);
            assert.equal(byId.get(phone.clientId).notes, phone.notes);
        }
        for (const id of [...expected.created, ...expected.messages]) {
            assert.equal(byId.has(id) && !byId.get(id).deletedAt, !expected.deleted.has(id));
        }
        for (const id of expected.cancelled) assert.equal(byId.get(id).status, "cancelled");
        assert.equal(byId.get("hours-1").closed, false);
        assert.ok(expected.deleted.size > 0 && expected.cancelled.size > 0 && expected.messages.length > 0);
    });
}
