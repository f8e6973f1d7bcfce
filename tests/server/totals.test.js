// An appointment's totals, as programs and phones before 1.2 read and write them.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { edited } from "../../core/merge.js";
import { toIso } from "../../core/time.js";
import { appointment, booked, client, openSalon, tomorrowAt } from "../support/salon.js";
import { wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());

const PAID_AT = "2027-01-05T15:00:00.000Z";
const hers = (id, cents, more) =>
    wire("payment", id, {
        clientId: "conceicao",
        appointmentId: "visit",
        cents,
        method: "cash",
        paidAt: PAID_AT,
        ...more,
    });
const removal = (id) => wire("payment", id, {}, { deleted: true });

/** A salon with an R$ 80 visit. */
async function salonWith(...records) {
    const salon = await openSalon(server, { records: [...booked(), ...records] });
    const live = async () => (await salon.stored("payment")).filter(({ deleted }) => !deleted);
    let updatedAt = Date.now();
    return {
        ...salon,
        live,
        amounts: async () => (await live()).map(({ data }) => data.cents).sort(),
        visit: async () => (await salon.stored("appointment"))[0],
        plain: (data) =>
            salon.sync([
                { ...appointment("visit", "conceicao", tomorrowAt("14:00"), data), updatedAt: ++updatedAt },
            ]),
        /** As release 1.1 edits its copy of the visit. */
        onOldPhone: (copy, data) =>
            edited(
                copy,
                { ...copy.data, ...data },
                { at: ++updatedAt, rev: "old", fields: Object.keys(data) },
            ),
    };
}

const totalsOf = ({ data }) => [data.paymentStatus, data.receivedCents, data.paymentMethod, data.paidAt];

test("the totals follow payments, their removal and credit", async () => {
    const salon = await salonWith(hers("first", 3000));
    assert.deepEqual(totalsOf(await salon.visit()), ["unpaid", 3000, "cash", PAID_AT]);
    await salon.sync([hers("credit", 9000, { appointmentId: null })]);
    await salon.edit("appointment", "visit", { status: "completed" });
    assert.deepEqual(totalsOf(await salon.visit()), ["paid", undefined, "cash", PAID_AT]);
    await salon.edit("appointment", "visit", { notes: "francesinha" });
    await salon.sync([removal("first"), removal("credit")]);
    assert.deepEqual(totalsOf(await salon.visit()), ["unpaid", undefined, null, null]);
});

test("a plain upload raises and lowers a total, any number of times, and repeating it changes nothing", async () => {
    const salon = await salonWith();
    for (const [data, amounts] of [
        [{ receivedCents: 3000 }, [3000]],
        [{ paymentStatus: "paid" }, [3000, 5000]],
        [{ paymentStatus: "unpaid" }, []],
        [{ paymentStatus: "paid" }, [8000]],
        [{ receivedCents: 2000 }, [2000]],
        [{ paymentStatus: "paid" }, [2000, 6000]],
        [{ paymentStatus: "paid", status: "cancelled" }, [2000, 6000]],
    ]) {
        await salon.plain(data);
        await salon.plain(data);
        assert.deepEqual(await salon.amounts(), amounts);
    }
});

test("a stale copy neither erases her payment nor brings back one that she removed", async () => {
    const salon = await salonWith(hers("hers", 8000));
    const paid = await salon.visit();
    await salon.plain({ paymentStatus: "unpaid" });
    assert.deepEqual([await salon.amounts(), totalsOf(await salon.visit())], [[8000], totalsOf(paid)]);
    await salon.sync([removal("hers")]);
    await salon.plain({ ...paid.data, notes: "cópia antiga" });
    await salon.sync([salon.onOldPhone(paid, { notes: "outra" })]);
    assert.deepEqual(await salon.amounts(), []);
});

test("giving a paid visit to someone else by a plain upload invents no money", async () => {
    const salon = await salonWith(hers("hers", 8000), client("bia", "Bia"));
    await salon.edit("appointment", "visit", { clientId: "bia" });
    assert.deepEqual([await salon.amounts(), totalsOf(await salon.visit())[0]], [[8000], "unpaid"]);
});

for (const hasSeenHers of [true, false]) {
    test(`R$ 50 on a 1.1 phone that has ${hasSeenHers ? "" : "not "}seen R$ 30 from a new one counts once`, async () => {
        const salon = await salonWith();
        const unpaid = await salon.visit();
        await salon.sync([hers("hers", 3000)]);
        const marked = { paidAt: toIso(Date.now()), paymentMethod: "pix" };
        const upload = hasSeenHers
            ? salon.onOldPhone(await salon.visit(), {
                  ...marked,
                  paymentStatus: "paid",
                  receivedCents: undefined,
                  earlierPayments: `3000,cash,${PAID_AT}`,
              })
            : salon.onOldPhone(unpaid, { ...marked, receivedCents: 5000 });
        await salon.sync([upload]);
        await salon.sync([upload, salon.onOldPhone(await salon.visit(), { notes: "depois" })]);
        assert.deepEqual([await salon.amounts(), totalsOf(await salon.visit())[0]], [[3000, 5000], "paid"]);
    });
}

test("a 1.1 phone can mark again an amount that was removed", async () => {
    const salon = await salonWith();
    for (const paidAt of [PAID_AT, toIso(Date.now())]) {
        await salon.sync((await salon.live()).map(({ id }) => removal(id)));
        await salon.sync([salon.onOldPhone(await salon.visit(), { paymentStatus: "paid", paidAt })]);
        assert.deepEqual(await salon.amounts(), [8000]);
    }
});

test("a payment of the wrong shape is refused alone", async () => {
    const salon = await salonWith();
    const wrong = [
        hers("zero", 0),
        hers("huge", 1e9),
        hers("half", 0.5),
        hers("gold", 1, { method: "gold" }),
    ];
    const { refused } = await salon.sync([...wrong, hers("right", 1000)]);
    assert.deepEqual(
        [refused.map(({ id }) => id), await salon.amounts()],
        [["zero", "huge", "half", "gold"], [1000]],
    );
});
