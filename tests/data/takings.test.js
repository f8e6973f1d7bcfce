import assert from "node:assert/strict";
import { test } from "node:test";
import { setStatus } from "../../data/edits/appointments.js";
import { deleteClient, saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { addCredit, markChecked, receivePayment, returnCredit } from "../../data/edits/payments.js";
import { clientPayments, debtors, readReport, readTakings } from "../../data/queries/finance.js";
import { put } from "../../data/writes.js";
import { bookAt, onboard, openPhone } from "../support/phone.js";
import { at, ZONE } from "../support/samples.js";

async function salon() {
    let now = at("2027-01-20 10:00");
    const book = await openPhone({ now: () => Date.parse(now) });
    await onboard(book);
    const ana = await book.write(saveClient, { name: "Ana", phone: "+5511987654321" });
    return {
        book,
        ana,
        setClock: (wallClock) => (now = at(wallClock)),
        takings: (date, period, limit = 30) => book.read(readTakings, ZONE, date, period, limit),
        async owe(wallClock, clientId = ana) {
            const id = await bookAt(book, wallClock, { client: { id: clientId } });
            await book.write(setStatus, id, "completed");
            return id;
        },
    };
}

const amounts = (payments) => payments.map(({ cents }) => cents);

test("a deposit in January for February is in January's Entradas, by the salon's clock", async () => {
    const { book, ana, setClock, takings } = await salon();
    const visit = await bookAt(book, "2027-02-10 10:00", { client: { id: ana } });
    setClock("2027-01-31 23:30");
    await book.write(receivePayment, [visit], { method: "pix", amountCents: 3000 });

    const january = await takings("2027-01-05", "month");
    assert.deepEqual(january.byMethod.map(Object.values), [["pix", 3000]]);
    assert.equal(january.payments[0].clientName, "Ana");
    assert.deepEqual(await takings("2027-01-31", "day"), january);
    assert.deepEqual((await takings("2027-01-30", "day")).payments, []);
    assert.deepEqual((await takings("2027-02-10", "month")).payments, []);
    assert.equal((await book.read(readReport, ZONE, "2027-01-05", "year")).total.revenue, 0);
});

test("a page counts a payment for two visits once, and the totals cover every page, less refunds", async () => {
    const { book, ana, setClock, takings, owe } = await salon();
    await book.write(receivePayment, [await owe("2027-01-04 10:00")], { method: "card" });
    setClock("2027-01-20 11:00");
    const both = [await owe("2027-01-05 10:00"), await owe("2027-01-06 10:00")];
    await book.write(receivePayment, both, { method: "pix", amountCents: 20000 });
    setClock("2027-01-20 12:00");
    await book.write(returnCredit, ana, { method: "cash", amountCents: 4000 });

    const page = await takings("2027-01-20", "day", 2);
    assert.deepEqual(amounts(page.payments), [-4000, 20000]);
    assert.deepEqual(
        page.byMethod.map(({ method, cents }) => `${method} ${cents}`),
        ["pix 20000", "card 8000", "cash -4000"],
    );
    assert.deepEqual(amounts(await book.read(clientPayments, ana, 3)), [-4000, 20000, 8000]);
});

test("a repeat is doubted on its own day, until she says that it is right", async () => {
    const { book, ana, takings, owe } = await salon();
    const payment = {
        clientId: ana,
        appointmentId: await owe("2027-01-04 10:00"),
        cents: 8000,
        method: "pix",
    };
    await book.write(put, "payment", { ...payment, paidAt: at("2027-01-04 11:00") });
    const repeat = await book.write(put, "payment", { ...payment, paidAt: at("2027-01-05 11:00") });
    const doubts = async (...period) =>
        (await takings(...period)).payments.map(({ isDoubtful }) => isDoubtful);

    assert.deepEqual(await doubts("2027-01-05", "month"), [true, false]);
    assert.deepEqual(await doubts("2027-01-05", "day"), [true]);
    await book.write(markChecked, repeat);
    assert.deepEqual(await doubts("2027-01-05", "month"), [false, false]);
});

test("A receber is what current clients owe, whatever the period, the oldest debt first", async () => {
    const { book, ana, owe } = await salon();
    const [bia, gone] = [
        await book.write(saveClient, { name: "Bia" }),
        await book.write(saveClient, { name: "Lia" }),
    ];
    await owe("2027-01-04 10:00");
    await owe("2027-01-05 10:00");
    await owe("2026-11-04 10:00", bia);
    await owe("2026-10-05 10:00", gone);
    await book.write(addCredit, ana, { method: "pix", amountCents: 3000 });
    await book.write(deleteClient, gone);

    assert.equal((await book.read(readReport, ZONE, "2025-03-01", "month")).owedCents, 21000);
    assert.deepEqual(
        (await book.read(debtors, 30)).map(
            ({ name, owedCents, visitCount }) => `${name} ${owedCents} ${visitCount}`,
        ),
        ["Bia 8000 1", "Ana 13000 2"],
    );
});

test("a deleted client who only ever left credit keeps her details and her payment", async () => {
    const { book, ana, takings } = await salon();
    await book.write(addCredit, ana, { method: "pix", amountCents: 3000 });
    await book.write(deleteClient, ana);
    assert.equal((await book.read((sql) => sql.find("client", ana))).phone, "+5511987654321");
    assert.equal((await takings("2027-01-20", "day")).payments[0].clientName, "Ana");
});

test("paying by the month survives a join either way, and can be switched off after it", async () => {
    for (const isOnTwin of [true, false]) {
        const { book } = await salon();
        const kept = await book.write(saveClient, { name: "Bia", paysMonthly: !isOnTwin });
        const twin = await book.write(saveClient, { name: "Bia Reis", paysMonthly: isOnTwin });
        const paysMonthly = async () => (await book.read((sql) => sql.find("client", kept))).paysMonthly;
        await book.write(mergeClient, kept, { id: twin });
        assert.equal(await paysMonthly(), true);
        await book.write(saveClient, { id: kept, paysMonthly: false });
        assert.equal(await paysMonthly(), false);
    }
});
