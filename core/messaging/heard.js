// What a client has heard about a visit, read from the log's rows in `visit.messages`.
import { ascending } from "../lists.js";

export const inOrder = (messages) => [...messages].sort(ascending((message) => message.sentAt));

/** A row without a number counts for the client's present one. */
export const isOnNumberOf = (client, message) => (message.phone ?? client.phone) === client.phone;

/** What a joined twin was told still counts, on whichever number it went to. */
export const wentTo = (client, message) =>
    (message.clientId ?? null) === (client.id ?? null) &&
    (message.isFromTwin || isOnNumberOf(client, message));

/** The rows about a visit that reached its client, oldest first. */
export const messagesOf = (visit) =>
    inOrder(visit.messages.filter((message) => wentTo(visit.client, message)));

/** What a row keeps about one visit. */
export const subjectIn = (message, visit) => message.about.find(({ id }) => id === visit.id);

/** A format-1 wish has a year there, under the client's id, which an accepted request's visit shares. */
export const startTold = (visit, message) =>
    message.kind === "birthday" ? undefined : subjectIn(message, visit)?.when;

/** The rows that gave her the visit's time, or called it off. */
const tellingsOf = (visit) => messagesOf(visit).filter((message) => startTold(visit, message));

/** The kind of the row that says that the client herself called a visit off. It is hers, whoever gets the visit next. */
export const CALLED_OFF = "called_off";

/** Whether she did, and has been given no time for it since. */
export const hasCalledOff = (visit) =>
    messagesOf(visit).findLast(
        (message) =>
            message.kind === CALLED_OFF ||
            (!message.skipped && message.kind !== "cancellation" && startTold(visit, message)),
    )?.kind === CALLED_OFF;

const isTrue = (visit, message) =>
    message.kind === "cancellation"
        ? visit.status === "cancelled"
        : visit.status !== "cancelled" && startTold(visit, message) === visit.start;

/** The last opened row that the book now contradicts. */
export const lastUntrue = (visit) =>
    tellingsOf(visit).findLast((message) => !message.skipped && !isTrue(visit, message));

/** The rows since then that agree with the book. No earlier one counts. */
export function stillTrue(visit) {
    const tellings = tellingsOf(visit);
    return tellings
        .slice(tellings.indexOf(lastUntrue(visit)) + 1)
        .filter((message) => isTrue(visit, message));
}
