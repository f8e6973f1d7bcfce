import assert from "node:assert/strict";
import { test } from "node:test";
import { hoursForm, hoursValues } from "../../core/forms/business.js";

function monday(changes) {
    const { days, ...values } = hoursValues([]);
    return hoursForm.safeParse({ ...values, days: [{ ...days[0], ...changes }] });
}

test("blank hours block saving only while they are shown", () => {
    const { start, end } = monday({ open: false, start: "08:00", end: "" }).data.days[0];
    assert.deepEqual([start, end], ["08:00", "18:00"]);
    assert.ok(monday({ hasBreak: false, breakEnd: "" }).success);
    assert.ok(monday({ open: false, hasBreak: true, breakEnd: "" }).success);
    assert.deepEqual(monday({ end: "" }).error.issues[0].path, ["days", 0, "end"]);
    assert.ok(!monday({ hasBreak: true, breakEnd: "" }).success);
});
