import assert from "node:assert/strict";
import { after, test } from "node:test";
import { range, sortedBy } from "../../core/lists.js";
import { saveBlock } from "../../data/edits/blocks.js";
import { bookSeries, changeFollowing, renewSeries } from "../../data/edits/series.js";
import { contentsOf } from "../support/phone.js";
import { appointment, booked, dayFromNow, openSalon, tomorrowAt } from "../support/salon.js";
import { at } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

test("a series that is changed from the middle and renewed on two phones has no doubles, and the link never offers it", async () => {
    const salon = await openSalon(server, { business: { maxDaysAhead: 90 }, records: [booked()[0]] });
    const [a, b, syncBoth] = await twoPhones(server, salon);
    const weeksOn = (weeks, time = "00:00") => at(`${dayFromNow(1 + 7 * weeks)} ${time}`);
    await a.write(saveBlock, { span: { start: weeksOn(2), end: weeksOn(2, "23:00") } });
    // It began four months ago, so its end is within the link's reach.
    await a.write(bookSeries, {
        client: { id: "conceicao" },
        serviceIds: ["manicure"],
        priceCents: 8000,
        start: weeksOn(-18, "14:00"),
        everyWeeks: 1,
    });
    const visitsOn = async (phone) =>
        sortedBy((await contentsOf(phone)).appointment, ({ start }) => start).slice(1);
    await a.write(changeFollowing, (await visitsOn(a))[3].id, { start: weeksOn(4, "10:00") });
    await syncBoth();
    for (const phone of [a, b, a]) await phone.write(renewSeries);
    await syncBoth();

    const starts = (await visitsOn(b)).map(({ start }) => start);
    const hers = range(starts.length + 1).map((weeks) => weeksOn(weeks, weeks < 4 ? "14:00" : "10:00"));
    assert.ok(starts.length > 30 && starts.length < 36);
    assert.deepEqual(starts, hers.toSpliced(2, 1));
    const offered = (await server.call(`GET /public/${salon.slug}?serviceId=manicure`)).body.days.flatMap(
        ({ slots }) => slots,
    );
    assert.deepEqual(
        [offered.filter((start) => hers.includes(start)), offered.includes(weeksOn(5, "14:00"))],
        [[], true],
    );
});

test("a visit that holds no time leaves its slot on the link", async () => {
    const salon = await openSalon(server, {
        records: [appointment("now", "ana", tomorrowAt("09:00"), { status: "completed", holdsNoTime: true })],
    });
    assert.equal((await salon.ask()).status, 201);
});
