// A change dated in the future would beat every later one, so the server brings it back.
// That takes the upload's `sentAt`: a program that sends none keeps the dates that it gave.
import { redated } from "../../core/merge.js";
import { MINUTE } from "../../core/time.js";

/** Clocks that are kept in time differ by less. */
const LEEWAY_MS = 10 * MINUTE;

/** An upload whose sender took `now` for `sentAt`. What it dated in the future goes back by that error. */
export const byOwnClock = (upload, now, sentAt) =>
    sentAt - now > LEEWAY_MS ? redated(upload, now + LEEWAY_MS, (at) => at - (sentAt - now)) : upload;

/** Whatever is still in the future counts as changed now. */
export const notAhead = (version, now, sentAt) =>
    sentAt === undefined ? version : redated(version, now + LEEWAY_MS, () => now);
