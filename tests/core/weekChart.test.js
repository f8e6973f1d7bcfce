import assert from "node:assert/strict";
import { test } from "node:test";
import { agendaDay } from "../../core/agenda.js";
import { weekOf } from "../../core/calendar.js";
import { weekChart } from "../../core/weekChart.js";
import { aBusiness, at, aVisit, clockAt, everyDay } from "../support/samples.js";

function chartOf(book) {
    const salon = {
        business: aBusiness({ slotStepMin: 60 }),
        hours: everyDay({ breakStart: "12:00", breakEnd: "13:00" }),
        visits: [],
        blocks: [],
        requests: [],
        now: clockAt("2027-05-10 00:00"),
        ...book,
    };
    const week = weekOf("2027-05-10").map((date) => agendaDay({ ...salon, date }));
    const { from, to, columns } = weekChart(week, 60);
    const words = (piece) => `${piece.isFree ? "free" : piece.key} ${piece.from / 60}-${piece.to / 60}`;
    return { scale: [from / 60, to / 60], days: columns.map(({ pieces }) => pieces.map(words)) };
}

test("a gap ends at a visit, a request and her break, and a cancelled visit leaves one", () => {
    const { days } = chartOf({
        visits: [aVisit("a", "2027-05-10 10:00"), aVisit("off", "2027-05-10 14:00", { status: "cancelled" })],
        requests: [aVisit("b", "2027-05-10 17:00")],
    });
    assert.deepEqual(days[0], ["free 9-10", "free 11-12", "free 13-17", "request b 17-18", "a 10-11"]);
});

test("the scale stretches to a visit outside her hours, and a long block is cut to it", () => {
    const { scale, days } = chartOf({
        visits: [aVisit("late", "2027-05-10 23:30")],
        blocks: [{ id: "trip", start: at("2027-05-11 00:00"), end: at("2027-05-12 15:00") }],
    });
    assert.deepEqual(scale, [9, 24]);
    assert.deepEqual(days.slice(1, 3), [["block trip 9-24"], ["free 15-18", "block trip 9-15"]]);
});

test("a week with no working hours still has a scale", () => {
    assert.deepEqual(chartOf({ hours: [] }).scale, [9, 18]);
});
