import assert from "node:assert/strict";
import { test } from "node:test";
import { createTapJudge } from "../../core/doubleTap.js";

/** Plays touches in turn, and returns which were ignored. */
function ignored(touches) {
    const judge = createTapJudge();
    return touches.map(({ time, x = 0, target = "button", dragged = 0, isQuick }) => {
        const isIgnored = judge.down({ x, y: 0, time, target });
        judge.up({ x, y: dragged, time, target });
        if (isQuick && !isIgnored) judge.allowRepeat();
        return isIgnored;
    });
}

for (const [title, first, second, expected] of [
    ["a near, quick tap is ignored", {}, { time: 500, x: 40 }, true],
    ["a later tap counts", {}, { time: 501 }, false],
    ["a tap further off counts", {}, { time: 100, x: 41 }, false],
    ["a tap after a drag counts", { dragged: 30 }, { time: 100 }, false],
    ["a quick control takes its own second tap", { isQuick: true }, { time: 100 }, false],
    ["what replaces a quick control does not", { isQuick: true }, { time: 100, target: "new" }, true],
    ["nor a quick control that replaces a button", {}, { time: 100, target: "chip", isQuick: true }, true],
]) {
    test(title, () => assert.deepEqual(ignored([{ time: 0, ...first }, second]), [false, expected]));
}

test("an ignored tap doesn't extend the wait", () => {
    assert.deepEqual(ignored([{ time: 0 }, { time: 300 }, { time: 600 }]), [false, true, false]);
});
