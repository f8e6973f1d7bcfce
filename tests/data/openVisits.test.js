import assert from "node:assert/strict";
import { test } from "node:test";
import { setStatus } from "../../data/edits/appointments.js";
import { openTotals, openVisits } from "../../data/queries/openVisits.js";
import { openDesk } from "../support/desk.js";
import { at } from "../support/samples.js";

test("a visit is left open from its end until it has an outcome", async () => {
    const { book, add, addClient } = await openDesk();
    const ana = await addClient("Ana");
    const first = await add(ana, "2027-05-14 09:00");
    const second = await add(ana, "2027-05-14 11:00", { priceCents: 4500 });
    const totalsAt = (time) => book.read(openTotals, at(`2027-05-14 ${time}`));

    assert.deepEqual(await totalsAt("09:59"), { count: 0, totalCents: 0 });
    assert.deepEqual(await totalsAt("12:00"), { count: 2, totalCents: 12500 });
    const listed = await book.read(openVisits, at("2027-05-14 12:00"), 30);
    assert.deepEqual(
        listed.map(({ id }) => id),
        [second, first],
    );
    await book.write(setStatus, first, "no_show");
    assert.deepEqual(await totalsAt("12:00"), { count: 1, totalCents: 4500 });
});

test("counting them reads none of the finished visits", async () => {
    const { book } = await openDesk();
    const plan = await book.read((sql) =>
        openTotals(
            { record: (text, now) => sql.rows(`EXPLAIN QUERY PLAN ${text}`, now) },
            at("2027-05-14 12:00"),
        ),
    );
    assert.match(plan[0].detail, /^SEARCH a USING (COVERING )?INDEX appointmentOpen/);
});
