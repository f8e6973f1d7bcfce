// Money on phones that haven't synced.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { totalCents } from "../../core/holdings.js";
import { range, sum } from "../../core/lists.js";
import { markedTwice } from "../../core/payments.js";
import { receivedOf } from "../../core/totals.js";
import { deleteAppointment, saveAppointment } from "../../data/edits/appointments.js";
import { receivePayment, removePayment } from "../../data/edits/payments.js";
import { clientById } from "../../data/queries/clients.js";
import { readDueList } from "../../data/queries/due.js";
import { visitById } from "../../data/queries/visits.js";
import { syncBook } from "../../data/syncClient.js";
import { seededRandom } from "../../scripts/random.js";
import { figures } from "../support/money.js";
import { allVisits, bookRegulars, possibleActions, unlessRefused } from "../support/moneyActions.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { seeds } from "../support/property.js";
import { appointment, client, openSalon } from "../support/salon.js";
import { at, ZONE } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { postTo, twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

/** Ana's completed R$ 100 visit, after each of two phones has made its edit. */
async function afterBoth(onA, onB) {
    const salon = await openSalon(server, {
        records: [
            client("ana", "Ana", "+5521987650001"),
            client("bia", "Bia", "+5521987650002"),
            appointment("visit", "ana", at("2020-05-12 10:00"), { priceCents: 10000, status: "completed" }),
        ],
    });
    const [a, b, syncBoth] = await twoPhones(server, salon);
    await a.write(...onA);
    await b.write(...onB);
    await syncBoth();
    assert.deepEqual(await contentsOf(a), await contentsOf(b));
    return { salon, book: b, visit: await b.read(visitById, "visit") };
}

const paying = (amountCents, method = "pix") => [receivePayment, ["visit"], { method, amountCents }];

test("R$ 30 on one phone and R$ 70 on the other pay R$ 100, and nobody is charged", async () => {
    const { salon, book, visit } = await afterBoth(paying(3000), paying(7000, "cash"));
    assert.equal(visit.heldCents, 10000);
    assert.equal((await book.read(readDueList, { zone: ZONE, now: Date.now() })).dueCount, 0);
    assert.equal((await salon.stored("appointment"))[0].data.paymentStatus, "paid");
});

test("the same payment on both is credit, and is asked about", async () => {
    const { visit } = await afterBoth(paying(), paying());
    assert.deepEqual([visit.client.creditCents, markedTwice(visit).cents], [10000, 10000]);
});

test("Ana's payment is her credit when the other phone gave her time to Bia", async () => {
    const both = await afterBoth(paying(), [saveAppointment, { id: "visit", client: { id: "bia" } }]);
    assert.deepEqual(
        [(await figures(both, "ana")).credit, (await figures(both, "bia")).owed],
        [10000, 10000],
    );
    assert.equal((await both.salon.stored("appointment"))[0].data.paymentStatus, "unpaid");
});

test("a payment for a visit that the other phone deleted stays, as credit", async () => {
    const both = await afterBoth(paying(), [deleteAppointment, "visit"]);
    assert.deepEqual([both.visit, (await figures(both, "ana")).credit], [null, 10000]);
});

for (const seed of seeds(5)) {
    test(`on three phones every payment stays until it is removed, and each client's money adds up (seed ${seed})`, async () => {
        const [salon, random] = [await openSalon(server), seededRandom(seed)];
        const phones = await Promise.all(range(3).map(() => openPhone(salon)));
        const sync = (phone) => syncBook(phone, postTo(server, salon));
        await sync(phones[0]);
        await bookRegulars(phones[0]);
        for (const phone of phones) await sync(phone);

        const listed = async (phone) =>
            (await contentsOf(phone)).payment.map(({ id, cents, method }) => [id, cents, method].join());
        const [entered, removed] = [[], []];
        while (entered.length < 20) {
            const phone = random.pick(phones);
            const actions = await possibleActions(phone, random);
            const action = random.pick(random.chance(15) ? actions.final : actions.undoable);
            const before = await listed(phone);
            await phone.write(...action).catch(unlessRefused);
            const now = await listed(phone);
            entered.push(...now.filter((each) => !before.includes(each)));
            if (action[0] === removePayment) removed.push(...before.filter((each) => !now.includes(each)));
            if (random.chance(30)) await sync(phone);
        }
        for (const phone of [...phones, ...phones, ...phones]) await sync(phone);

        const totals = await salon.stored("appointment");
        for (const phone of phones) {
            assert.deepEqual(
                (await listed(phone)).sort(),
                entered.filter((each) => !removed.includes(each)).sort(),
            );
            const [{ client: clients, payment: payments }, visits] = [
                await contentsOf(phone),
                await allVisits(phone),
            ];
            let accounted = 0;
            for (const { id } of clients.filter(({ deletedAt }) => !deletedAt)) {
                const isHers = ({ clientId }) => clientId === id;
                const { creditCents } = await phone.read(clientById, id, "2027-05-13");
                const hers = sum(visits.filter(isHers), ({ heldCents }) => heldCents) + creditCents;
                assert.equal(hers, totalCents(payments.filter(isHers)));
                accounted += hers;
            }
            assert.equal(accounted, totalCents(payments));
            for (const visit of visits)
                assert.equal(receivedOf(totals.find(({ id }) => id === visit.id).data), visit.heldCents);
        }
    });
}
