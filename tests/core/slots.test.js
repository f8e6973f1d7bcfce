import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { agendaDay } from "../../core/agenda.js";
import { hoursForm, hoursValues } from "../../core/forms/business.js";
import { bookableDays, freeSlots } from "../../core/slots.js";
import { twoDigits } from "../../core/text.js";
import { timeIn } from "../../core/time.js";
import { holds } from "../support/property.js";
import { aBusiness, aVisit, clockAt, everyDay, ZONE } from "../support/samples.js";

const UTC_OFFSETS = {
    "America/Noronha": -2,
    "America/Sao_Paulo": -3,
    "America/Manaus": -4,
    "America/Rio_Branco": -5,
};
const EPOCH = Date.UTC(2027, 11, 28) / 60_000;
const iso = (minute) => new Date(minute * 60_000).toISOString();
const wall = (minute) => `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

/** Tries every minute of every day, with fixed offsets and none of the product's date code. */
function bruteForce({ zone, step, notice, ahead, week, busy, duration, now }) {
    const offset = UTC_OFFSETS[zone] * 60;
    const taken = new Set(
        busy.flatMap(([start, length]) => Array.from({ length }, (_, index) => start + index)),
    );
    const today = Math.floor((now + offset) / 1440);
    return Array.from({ length: ahead + 1 }, (_, index) => {
        const midnight = (today + index) * 1440;
        const { closed, lunch, marks } = week[new Date(midnight * 60_000).getUTCDay()];
        const [opens, breaks, resumes, closes] = marks;
        const works = (minute) =>
            !closed && minute >= opens && minute < closes && !(lunch && minute >= breaks && minute < resumes);
        const slots = [];
        for (let minute = 0; minute < 1440; minute++) {
            const start = midnight + minute - offset;
            let fits =
                (minute - (lunch && minute >= resumes ? resumes : opens)) % step === 0 &&
                start >= now + notice * 60;
            for (let into = 0; fits && into < duration; into++)
                fits = works(minute + into) && !taken.has(start + into);
            if (fits) slots.push(iso(start));
        }
        return { date: iso(midnight).slice(0, 10), slots };
    });
}

test("the booking link's slots equal those found by brute force", () => {
    const fives = (min, max) => fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
    const marks = fc
        .uniqueArray(fc.oneof(fives(0, 1435), fc.constant(1440)), { minLength: 4, maxLength: 4 })
        .map((list) => list.sort((a, b) => a - b));
    const salon = fc.record({
        zone: fc.constantFrom(...Object.keys(UTC_OFFSETS)),
        step: fc.constantFrom(15, 30, 60),
        notice: fc.nat(72),
        ahead: fc.integer({ min: 1, max: 8 }),
        week: fc.array(fc.record({ closed: fc.nat(5).map((n) => n === 0), lunch: fc.boolean(), marks }), {
            minLength: 7,
            maxLength: 7,
        }),
        busy: fc.array(fc.tuple(fives(EPOCH, EPOCH + 9 * 1440), fives(5, 480)), {
            maxLength: 25,
            size: "max",
        }),
        duration: fives(5, 240),
        now: fc.integer({ min: EPOCH, max: EPOCH + 2 * 1440 }),
    });
    holds([salon], (given) => {
        const offered = bookableDays({
            business: {
                timezone: given.zone,
                slotStepMin: given.step,
                minNoticeHours: given.notice,
                maxDaysAhead: given.ahead,
            },
            hours: given.week.map(
                ({ closed, lunch, marks: [start, breakStart, breakEnd, end] }, weekday) => ({
                    weekday,
                    closed,
                    start: wall(start),
                    end: wall(end),
                    ...(lunch && { breakStart: wall(breakStart), breakEnd: wall(breakEnd) }),
                }),
            ),
            busy: given.busy.map(([start, length]) => ({ start: iso(start), end: iso(start + length) })),
            durationMin: given.duration,
            now: given.now * 60_000,
        });
        assert.deepEqual(offered, bruteForce(given));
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
