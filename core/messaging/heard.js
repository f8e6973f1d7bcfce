// What a client has heard about a visit, read from the log's rows in `visit.messages`.
import { ascending } from "../lists.js";

export const inOrder = (messages) => [...messages].sort(ascending((message) => message.sentAt));

/** A row without a number counts for the client's present one. */
const wentTo = (client, message) =>
    (message.clientId ?? null) === (client.id ?? null) && (message.phone ?? client.phone) === client.phone;

/** The rows about a visit that went to its client, on her present number, oldest first. */
export const messagesOf = (visit) =>
    inOrder(visit.messages.filter((message) => wentTo(visit.client, message)));

const startTold = (visit, message) => message.about.find(({ id }) => id === visit.id)?.when;

/** The rows that gave the visit's present time, since the last opened one that gave another. */
export function stillTrue(visit) {
    const isTrue = (message) => startTold(visit, message) === visit.start;
    const tellings = messagesOf(visit).filter((message) => startTold(visit, message));
    return tellings
        .slice(tellings.findLastIndex((message) => !message.skipped && !isTrue(message)) + 1)
        .filter(isTrue);
}
