import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import moment from "moment-timezone";
import { addDays, addMonths, firstOf, isDate, weekdayOf, weekOf } from "../../core/calendar.js";
import { BRAZIL_ZONES, dateIn, HOUR, instantAt, MINUTE, timeIn } from "../../core/time.js";
import { holds } from "../support/property.js";

const DATE = "YYYY-MM-DD";
const [min, max] = [Date.UTC(1980, 0), Date.UTC(2100, 0)];
const anyInstant = fc.integer({ min: min / MINUTE, max: max / MINUTE }).map((minutes) => minutes * MINUTE);

/** A zone with an instant, which is mostly within hours of one of its clock changes. */
const zoned = fc
    .oneof(fc.constantFrom(...Object.keys(BRAZIL_ZONES)), fc.constantFrom(...moment.tz.names()))
    .chain((zone) => {
        const changes = moment.tz.zone(zone).untils.filter((ms) => ms > min && ms < max);
        const nearChange = fc
            .tuple(fc.constantFrom(min, ...changes), fc.integer({ min: -12, max: 12 }))
            .map(([change, quarters]) => change + (quarters * HOUR) / 4);
        return fc.tuple(fc.constant(zone), fc.oneof(anyInstant, nearChange, nearChange));
    });

test("an instant falls on the date and time that moment-timezone gives", () =>
    holds(
        [zoned],
        ([zone, ms]) =>
            assert.equal(
                `${dateIn(zone, ms)} ${timeIn(zone, ms)}`,
                moment.tz(ms, zone).format(`${DATE} HH:mm`),
            ),
        3000,
    ));

test("a wall time is the instant that moment-timezone gives, also where the clocks skip or repeat it", () =>
    holds(
        [zoned, fc.constantFrom(-60, -30, 0, 30, 60)],
        ([zone, ms], shift) => {
            const wall = moment.utc(ms).add(moment.tz(ms, zone).utcOffset() + shift, "minutes");
            const date = wall.format(DATE);
            for (const time of [wall.format("HH:mm"), "00:00", "24:00"])
                assert.equal(instantAt(zone, date, time), moment.tz(`${date}T${time}`, zone).toISOString());
        },
        3000,
    ));

test("dates are counted as moment counts them", () =>
    holds([anyInstant, fc.integer({ min: -400, max: 400 })], (ms, count) => {
        const date = moment.utc(ms).format(DATE);
        const day = () => moment.utc(date);
        assert.equal(addDays(date, count), day().add(count, "days").format(DATE));
        assert.equal(addMonths(date, count), day().add(count, "months").format(DATE));
        assert.equal(weekdayOf(date), day().day());
        assert.equal(weekOf(date)[0], day().startOf("isoWeek").format(DATE));
        assert.equal(firstOf(date, "month"), day().startOf("month").format(DATE));
    }));

test("what is no date or no time is no instant", () => {
    for (const date of [
        "2027-02-29",
        "2027-13-01",
        "2027-04-00",
        "2027-4-1",
        "Invalid date",
        "",
        undefined,
    ]) {
        assert.equal(isDate(date), false);
        assert.equal(instantAt("America/Sao_Paulo", date), null);
    }
    for (const time of ["", "9", "24:01", "12:60", null])
        assert.equal(instantAt("America/Sao_Paulo", "2028-02-29", time), null);
    assert.ok(isDate("2028-02-29"));
});
