// A client's answer to "are you coming?": a mark for that client and that time, not a status.
import { ascending } from "./lists.js";
import { toIso, toMs } from "./time.js";
import { isUpcoming } from "./visits.js";

/** A visit may have many `answers`, under any ids. The one that stands is the latest for its present client and time. */
const standingAnswer = ({ answers = [], clientId, start }) =>
    answers
        .filter((answer) => answer.clientId === clientId && answer.start === start)
        .sort(ascending(({ answeredAt, id }) => `${answeredAt} ${id}`))
        .at(-1);

/**
 * The record to store, with no id when it is a new one. A change of mind replaces her answer. Clearing it doesn't,
 * since the answer still shows that she knew the time. `now` is the server's clock.
 */
export function nextAnswer(visit, isComing, now) {
    const answer = standingAnswer(visit);
    return {
        ...(answer && (answer.isComing === null) === (isComing === null) && answer),
        appointmentId: visit.id,
        clientId: visit.clientId,
        phone: visit.client?.phone ?? null,
        start: visit.start,
        isComing,
        answeredAt: toIso(answer ? Math.max(now, toMs(answer.answeredAt) + 1) : now),
    };
}

/** True or false by a scheduled visit's standing answer, otherwise null. */
export const answerOf = (visit) =>
    visit.status === "scheduled" ? (standingAnswer(visit)?.isComing ?? null) : null;

/** It is still ahead, and she hasn't said that she can't come. */
export const isExpected = (visit, now) => isUpcoming(visit, now) && answerOf(visit) !== false;
