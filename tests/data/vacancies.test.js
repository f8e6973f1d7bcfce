import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { twoDigits } from "../../core/text.js";
import { spanOfDays } from "../../core/time.js";
import { setStatus } from "../../data/edits/appointments.js";
import { saveWish } from "../../data/edits/wishes.js";
import { likelyTakers } from "../../data/queries/wishes.js";
import { samplePhone } from "../../scripts/sampleBook.js";
import { openDesk } from "../support/desk.js";
import { bookAt } from "../support/phone.js";
import { ZONE } from "../support/samples.js";

/** A full Saturday, the 15th, with Ana and then Bia waiting for it, and Cris only for its morning. */
async function fullSaturday() {
    const desk = await openDesk();
    const visits = {};
    for (const hour of range(9).map((index) => 9 + index))
        visits[hour] = await bookAt(desk.book, `2027-05-15 ${twoDigits(hour)}:00`);
    const wish = (id, period) =>
        desk.book.write(saveWish, { client: { id }, date: "2027-05-15", serviceId: desk.serviceId, period });
    const ids = [];
    for (const [name, period] of Object.entries({ Ana: "any", Bia: "afternoon", Cris: "morning" })) {
        ids.push(await desk.addClient(name, samplePhone(ids.length)));
        await wish(ids.at(-1), period);
        desk.wait(10);
    }
    const offers = async () =>
        (await desk.rows("Vagou")).map(({ draft }) =>
            desk
                .words(draft)
                .match(/Oi, (\w+).* às (\w+)/)
                .slice(1)
                .join(" "),
        );
    return {
        desk,
        visits,
        ids,
        wish,
        offers,
        free: (id) => desk.book.write(setStatus, id, "cancelled", { isByClient: true }),
    };
}

test("a freed time is the first one's, and the next one's an hour after it was sent, until it is taken", async () => {
    const { desk, visits, offers, free } = await fullSaturday();
    assert.deepEqual(await offers(), []);
    await free(visits[14]);
    assert.deepEqual(await offers(), ["Ana 14h"]);
    await desk.sendFirst("Vagou");
    desk.wait(59);
    assert.deepEqual(await offers(), []);
    desk.wait(1);
    assert.deepEqual(await offers(), ["Bia 14h"]);
    const stranger = await bookAt(desk.book, "2027-05-15 14:00");
    assert.deepEqual(await offers(), []);
    desk.wait(10);
    await free(stranger);
    assert.deepEqual(await offers(), ["Ana 14h"]);
});

test("a skip passes the time on at once, however the time came to be free", async () => {
    const { desk, visits, offers } = await fullSaturday();
    await desk.move(visits[10], "2027-06-01 10:00");
    await desk.skip((await desk.rows("Vagou"))[0].draft);
    assert.deepEqual(await offers(), ["Cris 10h"]);
});

test("a wish ends for good once she is booked, and no time under half an hour away is offered", async () => {
    const { desk, visits, ids, wish, offers, free } = await fullSaturday();
    await free(visits[14]);
    const hers = await desk.add(ids[0], "2027-05-15 14:00");
    await assert.rejects(wish(ids[0], "afternoon"), /já tem horário/);
    desk.wait(10);
    await free(hers);
    assert.deepEqual(await offers(), ["Bia 14h"]);
    desk.setClock("2027-05-15 13:31");
    assert.deepEqual(await offers(), []);
});

test("Horários livres suggests those who wait, then those who are due back", async () => {
    const { desk } = await fullSaturday();
    await desk.add(await desk.addClient("Lia"), "2027-03-01 10:00");
    const takers = await desk.book.read(likelyTakers, spanOfDays(ZONE, "2027-05-15"), desk.clock(), 4);
    assert.deepEqual(
        takers.map(({ client }) => client.name),
        ["Ana", "Bia", "Cris", "Lia"],
    );
});

test("a request that lapsed unanswered has a reply for two days, unless she was booked by hand", async () => {
    const desk = await openDesk();
    await desk.request("2027-05-14 10:00");
    await desk.request("2027-05-14 11:00", { clientName: "Bia", clientPhone: samplePhone(1) });
    await desk.add(await desk.addClient("Bia", samplePhone(1)), "2027-05-14 11:00");
    desk.setClock("2027-05-16 09:59");
    assert.deepEqual(await desk.outline(), { Respostas: ["Ana"] });
    assert.match(
        desk.words((await desk.rows("Respostas"))[0].draft),
        /Só vi agora o seu pedido para sexta, 14\/05, às 10h/,
    );
    desk.wait(1);
    assert.deepEqual(await desk.outline(), {});
});
