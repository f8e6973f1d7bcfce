// A client's answer to "are you coming?": a mark for that client and that time, not a status.
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { ascending } from "./lists.js";
import { DAY, toIso, toMs } from "./time.js";

const TOKEN_DIGITS = 16;

/**
 * A visit may have many answers, under any ids. The one that stands is the latest for its present client and time.
 */
export const standingAnswer = (visit, answers) =>
    answers
        .filter(
            ({ appointmentId, clientId, start }) =>
                appointmentId === visit.id && clientId === visit.clientId && start === visit.start,
        )
        .sort(ascending(({ answeredAt, id }) => `${answeredAt} ${id}`))
        .at(-1);

/** The record to store: the visit's standing `answer` changed or, with no id, a new one. `now` is the server's clock. */
export const nextAnswer = ({ id, clientId, start, answer }, isComing, now) => ({
    ...answer,
    appointmentId: id,
    clientId,
    start,
    isComing,
    answeredAt: toIso(answer ? Math.max(now, toMs(answer.answeredAt) + 1) : now),
});

/** True or false by a scheduled visit's standing `answer`, otherwise null. */
export const answerOf = ({ answer, status }) => (status === "scheduled" ? (answer?.isComing ?? null) : null);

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
