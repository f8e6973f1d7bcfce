// Two phones edit one record before either syncs, and both changes stand.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hoursForm, hoursValues, pixForm, pixValues } from "../../core/forms/business.js";
import { pick } from "../../core/lists.js";
import { guessZone } from "../../core/time.js";
import { completeVisit, saveAppointment, setStatus } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import { receivePayment } from "../../data/edits/payments.js";
import { openBusiness, updateBusiness } from "../../data/edits/setup.js";
import { searchClients } from "../../data/queries/clients.js";
import { readSetup } from "../../data/queries/setup.js";
import { visitById } from "../../data/queries/visits.js";
import { queueStatus } from "../../data/queue.js";
import { bookAt, contentsOf } from "../support/phone.js";
import { appointment, booked, client, openSalon, tomorrowAt } from "../support/salon.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

/** `onA`, then `onB`, then the sync. Returns the book, which is the same on both, with `find(type, id)`. */
async function rivals(onA, onB, records = booked()) {
    const salon = await openSalon(server, { records });
    const [a, b, syncBoth] = await twoPhones(server, salon);
    await onA(a);
    await onB(b);
    await syncBoth();
    const book = await contentsOf(a);
    assert.deepEqual(await contentsOf(b), book);
    assert.deepEqual([(await a.read(queueStatus)).unsent, (await b.read(queueStatus)).unsent], [0, 0]);
    return {
        ...book,
        salon,
        a,
        b,
        syncBoth,
        find: (type, id) => book[type].find((record) => record.id === id),
    };
}

const holdsAll = (record, expected) => assert.deepEqual(pick(record, Object.keys(expected)), expected);
const note = (phone) => phone.write(saveAppointment, { id: "visit", notes: "francesinha" });
const completePaid = (phone) => phone.write(completeVisit, "visit", { payment: { method: "pix" } });

test("a note undoes neither a payment nor a cancellation", async () => {
    const paid = await rivals(completePaid, note);
    holdsAll(await paid.b.read(visitById, "visit"), {
        status: "completed",
        heldCents: 8000,
        notes: "francesinha",
    });
    const cancelled = await rivals((a) => a.write(setStatus, "visit", "cancelled"), note);
    holdsAll(cancelled.appointment[0], { status: "cancelled", notes: "francesinha" });
});

test("a payment on one phone and a higher price on the other leave the difference owed", async () => {
    const { a, salon } = await rivals(completePaid, (b) =>
        b.write(saveAppointment, { id: "visit", priceCents: 10000 }),
    );
    holdsAll(await a.read(visitById, "visit"), { heldCents: 8000, priceCents: 10000 });
    holdsAll((await salon.stored("appointment"))[0].data, {
        paymentStatus: "unpaid",
        receivedCents: 8000,
        priceCents: 10000,
    });
});

test("a birthday keeps an allergy note, and the link's switch keeps a new PIX key", async () => {
    const { client, business } = await rivals(
        async (a) => {
            await a.write(saveClient, { id: "conceicao", notes: "alérgica" });
            await a.write(updateBusiness, { pixKeyType: "cpf", pixKey: "24681357928" });
        },
        async (b) => {
            await b.write(saveClient, { id: "conceicao", birthDay: 14, birthMonth: 5 });
            await b.write(updateBusiness, { bookingEnabled: false, maxDaysAhead: 9 });
        },
    );
    holdsAll(client[0], { notes: "alérgica", birthDay: 14 });
    holdsAll(business[0], {
        pixKeyType: "cpf",
        pixKey: "24681357928",
        bookingEnabled: false,
        maxDaysAhead: 9,
    });
});

test("a first run left at its defaults keeps the key and the week of another phone's", async () => {
    const [a, b, syncBoth] = await twoPhones(server, await server.signUp());
    const start = { name: "Studio Bela", whatsappPhone: "+5511912345678", timezone: guessZone() };
    const usual = { ...start, ...hoursForm.parse(hoursValues([])), ...pixForm({}).parse(pixValues(start)) };
    const days = usual.days.map((day) => ({ ...day, end: "20:00", closed: day.weekday === 1 }));
    const chosen = {
        pixKeyType: "email",
        pixKey: "a@example.com",
        merchantName: "Ana",
        merchantCity: "Recife",
        slotStepMin: 15,
    };
    await a.write(openBusiness, { ...usual, ...chosen, days });
    await b.write(openBusiness, usual);
    await syncBoth();
    const { business, hours } = await b.read(readSetup);
    holdsAll(business, chosen);
    for (const day of days)
        holdsAll(
            hours.find(({ weekday }) => weekday === day.weekday),
            day,
        );
});

const twins = () => [
    client("kept", "Ana Souza", "+5521987654321", { notes: "francesinha" }),
    client("twin", "Ana", "+5521987654321"),
    appointment("old", "twin", tomorrowAt("09:00")),
];

test("a visit and a note that reach a joined twin later still find the kept client", async () => {
    const { find, appointment: visits } = await rivals(
        (a) => a.write(mergeClient, "kept", { id: "twin" }),
        async (b) => {
            await bookAt(b, "2030-05-14 10:00", { client: { id: "twin" } });
            await b.write(saveClient, { id: "twin", notes: "alérgica", birthDay: 1, birthMonth: 2 });
        },
        twins(),
    );
    assert.deepEqual(
        visits.map(({ clientId }) => clientId),
        ["kept", "kept"],
    );
    holdsAll(find("client", "kept"), { notes: "francesinha\nalérgica", birthDay: 1 });
});

test("a visit given away on one phone isn't taken back by a later join on the other", async () => {
    const { appointment: visits } = await rivals(
        (a) => a.write(saveAppointment, { id: "old", client: { id: "bia" } }),
        (b) => b.write(mergeClient, "kept", { id: "twin" }),
        [...twins(), client("bia", "Bia")],
    );
    assert.equal(visits[0].clientId, "bia");
});

test("opposite joins leave one client, with everything", async () => {
    const { a, appointment: visits } = await rivals(
        (phone) => phone.write(mergeClient, "kept", { id: "twin" }),
        (phone) => phone.write(mergeClient, "twin", { id: "kept" }),
        twins(),
    );
    const left = await a.read(searchClients, "", 9);
    assert.deepEqual(
        left.map(({ id, notes }) => [id, notes]),
        [[visits[0].clientId, "francesinha"]],
    );
});

test("a program that sends back what it was given, edited, changes the whole record; unedited, nothing", async () => {
    const { salon } = await rivals(completePaid, note);
    const [given] = await salon.stored("appointment");
    const { changes: _unknownToIt, ...plain } = given;
    const { latest } = await salon.sync();
    assert.equal((await salon.sync([plain])).latest, latest);
    await salon.sync([
        { ...given, updatedAt: given.updatedAt + 1, data: { ...given.data, priceCents: 9000, notes: "" } },
    ]);
    holdsAll((await salon.stored("appointment"))[0].data, {
        priceCents: 9000,
        paymentStatus: "paid",
        notes: "",
    });
});

test("a plain upload can mark a visit paid and unpaid again, and her deposit stays", async () => {
    const deposit = (a) => a.write(receivePayment, ["visit"], { method: "pix", amountCents: 3000 });
    const { salon, b, syncBoth } = await rivals(deposit, note);
    for (const [changes, held] of [
        [{ notes: "outra", receivedCents: undefined }, 3000],
        [{ paymentStatus: "paid" }, 8000],
        [{ paymentStatus: "unpaid" }, 3000],
    ]) {
        await salon.edit("appointment", "visit", changes);
        await syncBoth();
        assert.equal((await b.read(visitById, "visit")).heldCents, held);
    }
});
