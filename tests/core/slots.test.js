import assert from "node:assert/strict";
import { test } from "node:test";
import { agendaDay } from "../../core/agenda.js";
import { hoursForm, hoursValues } from "../../core/forms/business.js";
import { bookableDays, freeSlots } from "../../core/slots.js";
import { timeIn } from "../../core/time.js";
import { holds } from "../support/property.js";
import { aBusiness, aVisit, clockAt, everyDay, ZONE } from "../support/samples.js";
import { anySalon, bruteForce, inProductTerms } from "../support/slotModel.js";

test("the booking link's slots equal those found by brute force", () => {
    holds([anySalon], (given) => {
        const { visits, blocks, ...salon } = inProductTerms(given);
        assert.deepEqual(bookableDays({ ...salon, busy: [...visits, ...blocks] }), bruteForce(given));
    });
});

test("she can close at midnight, and its last hour can be booked", () => {
    const closingAt = (end) =>
        hoursForm.safeParse({
            slotStepMin: 60,
            days: [{ ...hoursValues([]).days[0], end, hasBreak: true }],
        });
    const { days: hours } = closingAt("00:00").data;
    assert.equal(hours[0].end, "00:00");
    const slots = freeSlots({ business: aBusiness(), hours, busy: [], date: "2027-05-10", durationMin: 60 });
    assert.equal(timeIn(ZONE, slots.at(-1)), "23:00");
    assert.equal(closingAt("00:30").error.issues[0].message, "Feche depois de abrir.");
});

test("the agenda shows free time between visits, frees a cancelled one and flags an overlap", () => {
    const { rows } = agendaDay({
        business: aBusiness({ slotStepMin: 60 }),
        hours: everyDay({ end: "17:00", breakStart: "12:00", breakEnd: "13:00" }),
        visits: [
            aVisit("a", "2027-05-14 10:00"),
            aVisit("b", "2027-05-14 10:30"),
            aVisit("off", "2027-05-14 14:00", { status: "cancelled" }),
        ],
        blocks: [],
        requests: [aVisit("asked", "2027-05-14 16:00")],
        date: "2027-05-14",
        now: clockAt("2027-05-14 09:20"),
    });
    const described = rows.map(({ slots, visit, clash, request }) =>
        slots
            ? slots.map((slot) => timeIn(ZONE, slot)).join()
            : `${(visit ?? request).id}${clash ? "!" : ""}`,
    );
    assert.deepEqual(described, ["09:00", "a!", "b!", "13:00", "off", "14:00,15:00", "asked"]);
});
