import assert from "node:assert/strict";
import { test } from "node:test";
import { nearestTo, whyNotAt } from "../../core/nextVisit.js";
import { timeIn } from "../../core/time.js";
import { aBusiness, at, clockAt, everyDay, ZONE } from "../support/samples.js";

const salon = {
    business: aBusiness(),
    hours: everyDay({ breakStart: "12:00", breakEnd: "13:00" }),
    busy: [
        {
            start: at("2027-05-28 15:00"),
            end: at("2027-05-28 16:00"),
            clientId: "bia",
            what: "outro agendamento",
        },
    ],
    durationMin: 60,
    now: clockAt("2027-05-13 18:00"),
};
const why = (time, clientId = "ana") =>
    whyNotAt(at(`2027-05-28 ${time}`), { ...salon, clientId, zone: ZONE })?.words;

test("the next visit may take any time that the form would, past closing too", () => {
    for (const time of ["09:00", "12:00", "13:10", "17:30"]) assert.equal(why(time), undefined, time);
});

test("a time that is taken says by what, and has the nearest free ones", () => {
    assert.equal(why("14:30"), "Não dá sexta, 28/05, às 14h30: há outro agendamento nesse horário.");
    assert.equal(why("09:00", "bia"), "Já tem horário em 28/05, às 15h.");
    assert.deepEqual(
        nearestTo(at("2027-05-28 12:00"), salon).map((start) => timeIn(ZONE, start)),
        ["10:00", "10:30", "11:00", "13:00", "13:30", "14:00"],
    );
});
