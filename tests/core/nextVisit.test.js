import assert from "node:assert/strict";
import { test } from "node:test";
import { insteadOf } from "../../core/nextVisit.js";
import { timeIn } from "../../core/time.js";
import { aBusiness, at, clockAt, everyDay, ZONE } from "../support/samples.js";

const salon = {
    business: aBusiness(),
    hours: everyDay({ breakStart: "12:00", breakEnd: "13:00" }),
    busy: [{ start: at("2027-05-28 15:00"), end: at("2027-05-28 16:00") }],
    durationMin: 60,
    now: clockAt("2027-05-13 18:00"),
};
const instead = (time) => insteadOf(at(`2027-05-28 ${time}`), salon)?.map((start) => timeIn(ZONE, start));

test("the next visit may take any time at which it fits, on her steps or between them", () => {
    for (const time of ["09:00", "11:00", "13:10", "17:00"]) assert.equal(instead(time), undefined, time);
});

test("outside her hours, in her break or over something else, it gets the nearest free times", () => {
    for (const time of ["08:30", "11:30", "12:00", "14:30", "17:30", "19:00"]) assert.ok(instead(time), time);
    assert.deepEqual(instead("12:00"), ["10:00", "10:30", "11:00", "13:00", "13:30", "14:00"]);
});
