// A change dated in the future would beat every later one, so the server brings it back.
// That takes the upload's `sentAt`: a program that sends none keeps the dates that it gave.
import { redated } from "../../core/merge.js";
import { MINUTE, toIso, toMs } from "../../core/time.js";

/** Clocks that are kept in time differ by less. */
const LEEWAY_MS = 10 * MINUTE;

/** The field of each type that says when it happened. */
const MOMENTS = {
    messageLog: "sentAt",
    payment: "paidAt",
    visitAnswer: "answeredAt",
    appointment: "bookedAt",
};

/** An upload whose sender took `now` for `sentAt`. What it dated in the future goes back by that error. */
export function byOwnClock(upload, now, sentAt) {
    const corrected = (at) => at - (sentAt - now);
    const version = sentAt - now > LEEWAY_MS ? redated(upload, now + LEEWAY_MS, corrected) : upload;
    const field = MOMENTS[upload.type];
    const moment = toMs(upload.data[field]);
    if (sentAt === undefined || upload.updatedAt <= now + LEEWAY_MS || !(moment > now + LEEWAY_MS))
        return version;
    return { ...version, data: { ...version.data, [field]: toIso(Math.min(now, corrected(moment))) } };
}

/** Whatever is still in the future counts as changed now. */
export const notAhead = (version, now, sentAt) =>
    sentAt === undefined ? version : redated(version, now + LEEWAY_MS, () => now);
