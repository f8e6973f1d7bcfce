// A draft is a message before it has words: its kind, who gets it, the visits that it names, and `about`,
// the subjects under which the log will keep it. A subject's `when` ties it to one start or one year.
import { nearestBirthday } from "../birthday.js";
import { partsOf } from "../calendar.js";
import { ascending } from "../lists.js";
import { dateIn, toIso } from "../time.js";
import { totalPrice } from "../visits.js";

function ofVisits(kind, visits, subjectOf) {
    return {
        kind,
        client: visits[0].client,
        visits,
        about: visits.map(subjectOf),
        history: visits.flatMap((visit) => visit.messages),
    };
}

const atItsTime = ({ id, start }) => ({ id, when: start });
const whenever = ({ id }) => ({ id });

export const reminderDraft = (visits) => ofVisits("reminder", visits, atItsTime);

export const thanksDraft = (visits) => ofVisits("thanks", visits, whenever);

export const confirmationDraft = (visit) => ofVisits("booking_accept", [visit], atItsTime);

export const isUpcoming = (visit, now) => visit.status === "scheduled" && visit.start > toIso(now);

export const clientDayOf = (visit, zone) => `${visit.clientId} ${dateIn(zone, visit.start)}`;

/** A client gets one reminder a day, so it also names her other upcoming visits among `nearby`. */
export function dayReminderDraft(visit, nearby, { zone, now }) {
    const others = nearby.filter(
        (other) =>
            other.id !== visit.id &&
            other.clientId === visit.clientId &&
            isUpcoming(other, now) &&
            clientDayOf(other, zone) === clientDayOf(visit, zone),
    );
    return reminderDraft([visit, ...others].sort(ascending((each) => each.start)));
}

const isAbout = (message, subject) =>
    message.about.some(({ id, when }) => id === subject.id && (when ?? null) === (subject.when ?? null));

/** The log's rows that touch this draft, oldest first. */
export const messagesFor = ({ kind, about, history }) =>
    history
        .filter((message) => message.kind === kind && about.some((subject) => isAbout(message, subject)))
        .sort(ascending((message) => message.sentAt));

/** The latest row of the log for this draft, provided that every subject has been dealt with. */
export function settlingMessage(draft) {
    const messages = messagesFor(draft);
    const isCovered = draft.about.every((subject) => messages.some((message) => isAbout(message, subject)));
    return isCovered ? messages.at(-1) : undefined;
}

/** The latest chat that was really opened for this draft: its stamp. */
export const openedMessage = (draft) =>
    settlingMessage({ ...draft, history: draft.history.filter((message) => !message.skipped) });

/** For a single visit, the last charge that named it alone, whose amount she may have edited. */
export function lastOwnCharge(visits) {
    if (visits.length !== 1) return undefined;
    return messagesFor(ofVisits("pix", visits, whenever)).findLast(
        (message) => !message.skipped && message.about.length === 1,
    );
}

/** A charge repeats an edited amount until the visit's own price changes. */
function amountToCharge(visits) {
    const last = lastOwnCharge(visits);
    return last?.priceCents === totalPrice(visits) ? last.amountCents : totalPrice(visits);
}

export const chargeDraft = (visits, amountCents = amountToCharge(visits)) => ({
    ...ofVisits("pix", visits, whenever),
    amountCents,
});

export const bareCodeDraft = (charge) => ({ ...charge, isBareCode: true });

export const birthdayDraft = (client, today) => ({
    kind: "birthday",
    client,
    visits: [],
    about: [{ id: client.id, when: String(partsOf(nearestBirthday(client, today)).year) }],
    history: client.messages,
});

/** The answer to a decided request; null once its appointment is gone. A rejected visitor is no client. */
export function replyDraft(request) {
    if (request.status === "accepted") {
        return request.visit?.status === "scheduled" ? confirmationDraft(request.visit) : null;
    }
    if (request.status !== "rejected") return null;
    const client = { name: request.clientName, phone: request.clientPhone };
    return {
        ...ofVisits("booking_reject", [{ ...request, client }], whenever),
        reason: request.rejectReason,
    };
}
