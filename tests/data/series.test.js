import assert from "node:assert/strict";
import { test } from "node:test";
import { confirmationDraft } from "../../core/messaging/drafts.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveBlock } from "../../data/edits/blocks.js";
import { bookSeries, cancelFollowing, changeFollowing } from "../../data/edits/series.js";
import { applyNewPrice, saveService } from "../../data/edits/setup.js";
import { seriesToRenew } from "../../data/queries/series.js";
import { clientVisits } from "../../data/queries/visits.js";
import { openDesk } from "../support/desk.js";
import { figures, pay, undoable } from "../support/money.js";
import { bookAt, contentsOf } from "../support/phone.js";
import { at, clockAt } from "../support/samples.js";

/** Ana, every Thursday at 14h from 14 January, with Carnival week's Thursday blocked. */
async function everyThursday() {
    const desk = await openDesk("2027-01-10 10:00");
    const ana = await desk.addClient("Ana", "+5521987654321");
    await desk.book.write(saveBlock, { span: { start: at("2027-02-11"), end: at("2027-02-12") } });
    const first = await desk.book.write(bookSeries, {
        client: { id: ana },
        serviceIds: [desk.serviceId],
        priceCents: 8000,
        start: at("2027-01-14 14:00"),
        everyWeeks: 1,
    });
    const visits = async () => (await desk.book.read(clientVisits, ana, 99)).reverse();
    return {
        desk,
        first,
        visits,
        notices: async () => (await desk.rows("Avisos")).map(({ draft }) => desk.words(draft).split("\n")[0]),
    };
}

test("a series is six months of visits, less blocked dates, with one Confirmação", async () => {
    const { desk, first, visits } = await everyThursday();
    assert.deepEqual([(await visits()).length, (await visits()).at(-1).start], [25, at("2027-07-08 14:00")]);
    const draft = confirmationDraft(await desk.visit(first));
    assert.match(
        desk.words(draft),
        /confirmado: toda quinta, às 14h, a partir de 14\/01, menos 11\/02 \(Manicure\)/,
    );
    await desk.send(draft);
    assert.deepEqual(await desk.outline(), {});
});

test("changing it from the middle is one notice, and leaves what is finished, moved singly or taken", async () => {
    const { desk, visits, notices } = await everyThursday();
    const before = await visits();
    await desk.move(before[7].id, "2027-03-10 09:00");
    await desk.book.write(setStatus, before[8].id, "no_show");
    await bookAt(desk.book, "2027-03-26 10:00");
    desk.wait(60);
    await desk.book.write(changeFollowing, before[5].id, { start: at("2027-02-26 10:00") });
    assert.deepEqual(
        (await visits()).slice(4, 11).map(({ start }) => start),
        [
            "02-18 14:00",
            "02-26 10:00",
            "03-05 10:00",
            "03-10 09:00",
            "03-18 14:00",
            "03-25 14:00",
            "04-02 10:00",
        ].map((start) => at(`2027-${start}`)),
    );
    assert.deepEqual(await notices(), [
        "Oi, Ana! Seu horário foi remarcado: era toda quinta, às 14h, a partir de 25/02, menos 11, 18 e 25/03, e agora é toda sexta, às 10h, a partir de 26/02, menos 12, 19 e 26/03 (Manicure).",
    ]);
});

test("a series can move by a whole week, into its own times", async () => {
    const { desk, visits } = await everyThursday();
    await desk.book.write(changeFollowing, (await visits())[5].id, { start: at("2027-03-04 14:00") });
    assert.equal((await visits()).at(-1).start, at("2027-07-15 14:00"));
});

test("cancelling the rest is one notice, makes a deposit credit, ends the series, and can be undone", async () => {
    const { desk, visits, notices } = await everyThursday();
    const { id, clientId } = (await visits())[5];
    await pay(desk, [id], 3000);
    desk.wait(60);
    const toRenew = async () => (await desk.book.read(seriesToRenew, clockAt("2027-06-01"))).length;
    const desfazer = await undoable(desk, cancelFollowing, id);
    assert.match((await notices()).join(), /^[^(]*\(toda quinta, às 14h, a partir de 25\/02\)[^(]*$/);
    assert.deepEqual([(await figures(desk, clientId)).credit, await toRenew()], [3000, 0]);
    await desfazer();
    assert.deepEqual([await notices(), await toRenew()], [[], 1]);
});

test("a new price reaches the visits from the chosen date that had the list price", async () => {
    const { desk, visits } = await everyThursday();
    await desk.edit((await visits())[2].id, { priceCents: 7000 });
    const { service: before } = await contentsOf(desk.book);
    await desk.book.write(saveService, { id: desk.serviceId, priceCents: 9000 });
    await desk.book.write(applyNewPrice, desk.serviceId, before, at("2027-01-20"));
    assert.deepEqual(
        (await visits()).slice(0, 4).map(({ priceCents }) => priceCents),
        [8000, 9000, 7000, 9000],
    );
});
