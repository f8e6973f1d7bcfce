import { create } from "zustand";
import { dateIn, MINUTE } from "../../core/time";
import { onForeground } from "../../device/signals";
import { currentSetup, useZone } from "./book";

const useClock = create(() => ({ now: Date.now() }));

/** Ticks as each minute turns, so that every list is right after midnight. Returns a function that stops it. */
export function startClock() {
    let timer;
    function tick() {
        const now = Date.now();
        useClock.setState({ now });
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE - (now % MINUTE));
    }
    tick();
    const stopListening = onForeground(tick);
    return () => {
        clearTimeout(timer);
        stopListening();
    };
}

const clockIn = (zone, now) => ({ now, zone, today: dateIn(zone, now) });

/** The time in the salon: `{ now, zone, today }`. */
export const salonClock = () => clockIn(currentSetup().business.timezone, Date.now());

let shared = {};

/** Every row of a list asks, so the date is worked out once for all. */
function sharedClock(zone, now) {
    if (shared.zone !== zone || shared.now !== now) shared = clockIn(zone, now);
    return shared;
}

/** The clock as the screens have it, to read ahead what one of them will ask for. */
export const shownClock = () => sharedClock(currentSetup().business.timezone, useClock.getState().now);

export function useSalonClock() {
    const now = useClock((state) => state.now);
    return sharedClock(useZone(), now);
}
