// A program uploads hours and templates under its own ids, or deletes the app's. Her edits must still take effect.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hoursValues } from "../../core/forms/business.js";
import { templateOf } from "../../core/messaging/templates.js";
import { workingPeriods } from "../../core/slots.js";
import { saveHours, saveTemplate } from "../../data/edits/setup.js";
import { readSetup } from "../../data/queries/setup.js";
import { onboard } from "../support/phone.js";
import { aBusiness, wire } from "../support/samples.js";
import { startTestServer } from "../support/server.js";
import { twoPhones } from "../support/twoPhones.js";

const server = await startTestServer();
after(() => server.stop());

const MONDAY = { weekday: 1, start: "09:00", end: "18:00", closed: false, breakStart: null, breakEnd: null };
const hours = (id, changes) => wire("workingHours", id, { ...MONDAY, ...changes });
const tombstone = (type, id) => wire(type, id, {}, { deleted: true });

/** The setup that a second phone has after the program's `records` and her `edit`. */
async function setupAfter(records, edit, { hasBusiness = true } = {}) {
    const owner = await server.signUp();
    await owner.sync([...(hasBusiness ? [wire("business", owner.ownerId, aBusiness())] : []), ...records]);
    const [a, b, syncBoth] = await twoPhones(server, owner);
    await edit(a);
    await syncBoth();
    return b.read(readSetup);
}

for (const [name, records] of Object.entries({
    "its own id": [hours("6f1c")],
    "two shifts": [hours("a", { end: "12:00" }), hours("b", { start: "14:00" })],
    "a closed record beside an open one": [hours("a", { closed: true }), hours("hours-1")],
    "the app's id deleted": [tombstone("workingHours", "hours-1")],
    "the app's id on another weekday": [hours("hours-1", { weekday: 2 })],
})) {
    test(`a weekday ends as she saved it, after a program's hours with ${name}`, async () => {
        const uploaded = records.map(({ data }) => data);
        for (const day of [
            { ...MONDAY, closed: true },
            { ...MONDAY, start: "10:00" },
        ]) {
            const { hours: saved } = await setupAfter(records, (a) => a.write(saveHours, { days: [day] }));
            assert.deepEqual(workingPeriods(saved, 1), workingPeriods([day], 1));
            assert.deepEqual(hoursValues(saved).days[0], hoursValues([day]).days[0]);
            assert.deepEqual(workingPeriods(saved, 2), workingPeriods(uploaded, 2));
        }
    });
}

test("the form shows a weekday as open while any of its records is", async () => {
    const setup = await setupAfter([hours("a", { closed: true }), hours("b")], () => {});
    assert.equal(hoursValues(setup.hours).days[0].open, true);
});

test("a first run adds no second record to a weekday that a program has set", async () => {
    const setup = await setupAfter([hours("6f1c", { closed: true })], onboard, { hasBusiness: false });
    assert.deepEqual([setup.hours.length, workingPeriods(setup.hours, 1)], [7, []]);
});

test("a template ends as she saved it, after a program added one of its kind or deleted the app's", async () => {
    const thanks = ({ templates }) => templateOf({ kind: "thanks" }, templates);
    for (const record of [
        wire("messageTemplate", "6f1c", { kind: "thanks", body: "Do programa" }),
        tombstone("messageTemplate", "template-thanks"),
    ]) {
        const setup = await setupAfter([record], async (a) =>
            a.write(saveTemplate, { id: thanks(await a.read(readSetup)).id, body: "Valeu!" }),
        );
        assert.equal(thanks(setup).body, "Valeu!");
    }
});
