// A change dated in the future would beat every later one, so the server stores none far ahead of its own clock.
import { redated } from "../../core/merge.js";
import { MINUTE } from "../../core/time.js";

/** Clocks that are kept in time differ by less. */
const LEEWAY_MS = 10 * MINUTE;

/** An upload whose sender took `now` for `sentAt`. What it dated in the future goes back by that error. */
export const byOwnClock = (upload, now, sentAt = now) =>
    sentAt - now > LEEWAY_MS ? redated(upload, now + LEEWAY_MS, (at) => at - (sentAt - now)) : upload;

/** Whatever is still in the future counts as changed now. */
export const notAhead = (version, now) => redated(version, now + LEEWAY_MS, () => now);
