import assert from "node:assert/strict";
import { eventually } from "../../tests/support/eventually.js";

/** Runs in the page: what is drawn, or null while the database or an animation with an end is at work. */
function stillPicture() {
    const isMoving = document
        .getAnimations()
        .some(
            ({ effect, playState }) =>
                playState === "running" && effect.getComputedTiming().endTime < Infinity,
        );
    return isMoving || window.databaseCalls?.size ? null : document.body.innerHTML;
}

/** Resolves once the page is idle, and the same at two looks in a row. */
export function settled(page) {
    let last = null;
    return eventually(async () => {
        const before = last;
        last = await page.evaluate(stillPicture);
        assert.ok(last !== null && last === before, "the page keeps changing");
    });
}
