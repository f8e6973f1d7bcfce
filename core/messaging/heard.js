// What a client knows of a visit. It is read from facts: the time that she was booked at, the log's rows in
// `visit.messages`, and her `visit.answers`.
import { ascending, uniqueBy } from "../lists.js";

/** The kind of the row that keeps a visit's time as it was, when the visit moves or leaves its client. */
export const CHANGED = "changed";

/** The kind of the row that says that the client herself called a visit off. It is hers, whoever gets the visit next. */
export const CALLED_OFF = "called_off";

/** Skipping one of these is "Já sabe". */
export const isNotice = ({ kind }) => ["reschedule", "cancellation", "booking_accept"].includes(kind);

export const inOrder = (messages) => [...messages].sort(ascending((message) => message.sentAt));

/** A row without a number counts for the client's present one. */
export const isOnNumberOf = (client, message) => (message.phone ?? client.phone) === client.phone;

/** A skip went to no number, and what a joined twin was told still counts on whichever number it went to. */
export const wentTo = (client, message) =>
    (message.clientId ?? null) === (client.id ?? null) &&
    (message.skipped || message.isFromTwin || isOnNumberOf(client, message));

/** The rows about a visit that reached its client, oldest first. */
export const messagesOf = (visit) =>
    inOrder(visit.messages.filter((message) => wentTo(visit.client, message)));

/** What a row keeps about one visit. */
export const subjectIn = (message, visit) => message.about.find(({ id }) => id === visit.id);

/** A format-1 wish has a year there, under the client's id, which an accepted request's visit shares. */
export const startTold = (visit, message) =>
    message.kind === "birthday" ? undefined : subjectIn(message, visit)?.when;

export const changesTo = (visit) => messagesOf(visit).filter(({ kind }) => kind === CHANGED);

/** The first change after each booking shows the time that she was booked at, so it is dated at that booking. */
function bookingsOf(visit) {
    const dated = changesTo(visit).map((row) => ({ ...row, sentAt: subjectIn(row, visit).bookedAt ?? "" }));
    return uniqueBy(dated, ({ sentAt }) => sentAt);
}

const answersOf = ({ id, client, answers = [] }) =>
    answers
        .filter((answer) => typeof answer.isComing === "boolean" && wentTo(client, answer))
        .map((answer) => ({
            ...answer,
            kind: "answer",
            about: [{ id, when: answer.start }],
            sentAt: answer.answeredAt,
        }));

/** Everything that names a time for the visit or calls it off, oldest first, in the shape of the log's rows. */
const historyOf = (visit) =>
    inOrder([
        ...bookingsOf(visit),
        ...messagesOf(visit).filter(
            (row) => row.kind !== CHANGED && (row.kind === CALLED_OFF || startTold(visit, row)),
        ),
        ...answersOf(visit),
    ]);

/** Whether she learnt from the row. A skipped reminder told her nothing. */
export const informs = (row) => !row.skipped || isNotice(row) || [CHANGED, CALLED_OFF].includes(row.kind);

export const heardOf = (visit) => historyOf(visit).filter(informs);

export function saysOff(visit, row) {
    const { replacedBy, isMention } = subjectIn(row, visit);
    return Boolean(replacedBy) || (["cancellation", CALLED_OFF].includes(row.kind) && !isMention);
}

const isTrue = (visit, row) =>
    visit.status === "cancelled"
        ? saysOff(visit, row)
        : !saysOff(visit, row) && startTold(visit, row) === visit.start;

const misleads = (visit) => (row) => informs(row) && !isTrue(visit, row);

/** The last thing that she learnt and that the book now contradicts. */
export const lastUntrue = (visit) => historyOf(visit).findLast(misleads(visit));

/** The rows since then that agree with the book. No earlier one counts. */
export function stillTrue(visit) {
    const history = historyOf(visit);
    return history.slice(history.findLastIndex(misleads(visit)) + 1).filter((row) => isTrue(visit, row));
}
