// The timing of a person's taps. A script is faster than any finger: it would aim at a row that is about to move,
// and the app would take its taps for a double tap.
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { DOUBLE_TAP } from "../../core/doubleTap.js";

const MARGIN = { ms: 20, points: 10 };
const HELD_MS = 30;
const LOOK_AGAIN_MS = 10;
const MOST_LOOKS = 2000;

/** Runs in the page, so that taps are timed by the page's clock even when a test fakes it. */
function rememberTaps() {
    const remember = ({ clientX, clientY, timeStamp }) =>
        (window.lastTap = { x: clientX, y: clientY, time: timeStamp });
    document.addEventListener("pointerup", remember, true);
}

/** Runs in the page. While a call to the database's worker has no reply, the screen may be about to change. */
function trackDatabaseCalls() {
    const waiting = (window.databaseCalls = new Set());
    let hasAnswered = false;
    function noteReply({ data }) {
        hasAnswered = true;
        waiting.delete(data.id);
    }
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (call, ...rest) {
        // A worker that fails to load never answers.
        if (hasAnswered) waiting.add(call.id);
        this.addEventListener("message", noteReply);
        postMessage.call(this, call, ...rest);
    };
}

/** Where a tap will land, once the target has stopped moving. An `{ x, y }` is its own spot. */
export async function spotOf(locator) {
    if (!locator.hover) return locator;
    await locator.hover();
    const box = await locator.boundingBox();
    // It was drawn again between the two calls.
    if (!box) return spotOf(locator);
    const { x, y, width, height } = box;
    return { x: x + width / 2, y: y + height / 2 };
}

const mouseEvent = (isDown, spot) => [
    "Input.dispatchMouseEvent",
    { type: isDown ? "mousePressed" : "mouseReleased", button: "left", ...spot },
];
const touchEvent = (isDown, { x, y, timestamp }) => [
    "Input.dispatchTouchEvent",
    { type: isDown ? "touchStart" : "touchEnd", touchPoints: isDown ? [{ x, y }] : [], timestamp },
];

export function fingerOn(page) {
    const isWatching = Promise.all([
        page.addInitScript(rememberTaps),
        page.addInitScript(trackDatabaseCalls),
    ]);

    /** The last tap, with the milliseconds `left` in which another would be its second half. */
    const lastTap = () =>
        page.evaluate(
            (ms) => ({ ...window.lastTap, left: window.lastTap?.time + ms - performance.now() }),
            DOUBLE_TAP.ms + MARGIN.ms,
        );

    async function waitOutDoubleTap(locator) {
        if (!((await lastTap()).left > 0)) return;
        const spot = await spotOf(locator);
        const { x, y, left } = await lastTap();
        if (!(left > 0) || Math.hypot(spot.x - x, spot.y - y) > DOUBLE_TAP.points + MARGIN.points) return;
        await sleep(Math.min(left, DOUBLE_TAP.ms) + 2 * MARGIN.ms);
        // Time is still left only on a faked clock that stands still or lags.
        const still = (await lastTap()).left;
        if (still > 0) await page.clock.runFor(Math.ceil(still));
    }

    async function takeAim(locator) {
        await isWatching;
        await locator.waitFor?.();
        for (let looks = 0; await page.evaluate(() => window.databaseCalls?.size); looks++) {
            assert.ok(looks < MOST_LOOKS, "the database never answered");
            await sleep(LOOK_AGAIN_MS);
        }
        await waitOutDoubleTap(locator);
    }

    return {
        async tap(locator) {
            await takeAim(locator);
            await locator.click();
        },
        /** Each event carries its own time, so the gap holds on a slow machine. It needs the page's real clock. */
        async tapInTurn(locators, gapMs, clicksEach = 1) {
            await takeAim(locators[0]);
            const taps = [];
            for (const locator of locators) {
                const spot = await spotOf(locator);
                for (let clickCount = 1; clickCount <= clicksEach; clickCount++)
                    taps.push({ ...spot, clickCount });
            }
            const eventOf = (await page.evaluate(() => navigator.maxTouchPoints)) ? touchEvent : mouseEvent;
            const input = await page.context().newCDPSession(page);
            let time = Date.now();
            for (const tap of taps) {
                if (tap !== taps[0]) await sleep(gapMs);
                await input.send(...eventOf(true, { ...tap, timestamp: time / 1000 }));
                await sleep(HELD_MS);
                await input.send(...eventOf(false, { ...tap, timestamp: (time + HELD_MS) / 1000 }));
                time += HELD_MS + gapMs;
            }
            await input.detach();
        },
    };
}
