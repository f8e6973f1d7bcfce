// A client's answer to "are you coming?": a mark for that client and that time, not a status.
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { digestOf } from "./digest.js";
import { DAY, toIso, toMs } from "./time.js";

const TOKEN_DIGITS = 16;

/** One record for each visit, whoever writes it. */
export const answerIdOf = (appointmentId) => `answer-${digestOf(appointmentId, 32)}`;

export const answerRecord = (visit, isComing, now) => ({
    id: answerIdOf(visit.id),
    appointmentId: visit.id,
    clientId: visit.clientId,
    start: visit.start,
    isComing,
    answeredAt: toIso(now),
});

/** True or false once the visit's present client has answered for its present time, otherwise null. */
export const answerOf = ({ answer, clientId, start, status }) =>
    status === "scheduled" && answer?.clientId === clientId && answer.start === start
        ? (answer.isComing ?? null)
        : null;

/**
 * The end of the link for a client's scheduled `starts` on one date. Its first three characters are the date, so that
 * the server knows where to look; the rest can't be made without the salon's secret.
 */
export function answerToken(secret, { clientId, date, starts }) {
    const signature = hmac(
        sha256,
        utf8ToBytes(secret),
        utf8ToBytes(JSON.stringify([clientId, [...starts].sort()])),
    );
    return (toMs(date) / DAY).toString(36) + bytesToHex(signature).slice(0, TOKEN_DIGITS);
}

/** `{ token, date }` from the end of a link, whatever got stuck after it, or null. */
export function readAnswerToken(text) {
    const [token, day] =
        text.toLowerCase().match(new RegExp(`^([0-9a-z]{3})[0-9a-f]{${TOKEN_DIGITS}}`)) ?? [];
    return token ? { token, date: toIso(parseInt(day, 36) * DAY).slice(0, 10) } : null;
}
