// A draft is a message before it has words: its kind, who gets it and the visits that it names. `about` is what
// the log will keep it under, with the start that it tells as `when`. `dealtWith` has a list of the log's rows for
// each thing that it must say: the draft is done once none of those lists is empty.
import { isExpected } from "../answers.js";
import { addDays } from "../calendar.js";
import { ascending } from "../lists.js";
import { dateIn, instantAt, spanOfDays, toIso } from "../time.js";
import { isNotice, isOnNumberOf, messagesOf, stillTrue, subjectIn, wentTo } from "./heard.js";
import { openedStamp } from "./stamps.js";

export const REMINDER_DAYS = 4;
const WISH_DAYS = 7;

/** The end of the furthest day that she can remind for. */
export const remindersEnd = ({ zone, today }) => spanOfDays(zone, addDays(today, REMINDER_DAYS)).to;

export const ofKind = (kind) => (message) => message.kind === kind;

/** For a message that is never due. `visits` are there only to fill its fields. */
export const toClient = (kind, client, visits = []) => ({
    kind,
    client,
    visits,
    about: visits.map(({ id }) => ({ id })),
    dealtWith: [],
});

export const aboutVisits = (kind, visits, dealtWith) => ({
    ...toClient(kind, visits[0].client, visits),
    dealtWith,
});

/** For a message that is sent once for these visits, whichever of them it was for. A mention doesn't count. */
function onceFor(kind, visits) {
    const rowsFor = (visit) => messagesOf(visit).filter((message) => !subjectIn(message, visit).isMention);
    return aboutVisits(kind, visits, [visits.flatMap(rowsFor).filter(ofKind(kind))]);
}

/** Once for each time that she missed: a visit may get a new time and be missed again. */
export const missedDraft = (visit) => ({
    ...aboutVisits(
        "missed",
        [visit],
        [messagesOf(visit).filter((message) => subjectIn(message, visit).missed === visit.start)],
    ),
    about: [{ id: visit.id, missed: visit.start }],
});

/** With no client and no number: she picks the chat in WhatsApp. */
export const ANYONE = { name: "", phone: null, isPickedInChat: true };

const tellingTime = (kind, visits, counts) => ({
    ...aboutVisits(
        kind,
        visits,
        visits.map((visit) => stillTrue(visit).filter(counts)),
    ),
    about: visits.map(({ id, start }) => ({ id, when: start })),
});

/**
 * For visits of one day. An early reminder stays stamped, but lapses when the last four days begin. It counts only on
 * her present number: a twin's may be one that she no longer reads.
 */
export function reminderDraft(visits, { zone, now }) {
    const from = instantAt(zone, addDays(dateIn(zone, visits[0].start), -REMINDER_DAYS));
    const isReminder = ({ kind, skipped }) => kind === "reminder" || (kind === "reschedule" && !skipped);
    const isInTime = (message) => message.sentAt >= from || toIso(now) < from;
    return tellingTime(
        "reminder",
        visits,
        (message) => isReminder(message) && isInTime(message) && isOnNumberOf(visits[0].client, message),
    );
}

export const clientDayOf = (visit, zone) => `${visit.clientId} ${dateIn(zone, visit.start)}`;

/** A client gets one reminder a day, so it also names her other visits among `nearby`, unless she has declined them. */
export function dayReminderDraft(visit, nearby, clock) {
    const others = nearby.filter(
        (other) =>
            other.id !== visit.id &&
            other.clientId === visit.clientId &&
            isExpected(other, clock.now) &&
            clientDayOf(other, clock.zone) === clientDayOf(visit, clock.zone),
    );
    return reminderDraft([visit, ...others].sort(ascending((each) => each.start)), clock);
}

/** The visits that one "Confirmou" covers: this one, and those of its day that its reminder also named. */
export function remindedWith(visit, nearby, clock) {
    const stamp = openedStamp(reminderDraft([visit], clock));
    return dayReminderDraft(visit, nearby, clock).visits.filter(
        (each) => each === visit || (stamp && subjectIn(stamp, each)),
    );
}

/** It also gives the `repeats` of a series, each as `{ id, start }`. A Remarcação has confirmed the new time too. */
export function confirmationDraft(visit) {
    const times = [visit, ...(visit.repeats ?? [])];
    return {
        ...tellingTime("booking_accept", [visit], isNotice),
        times,
        about: times.map(({ id, start }) => ({ id, when: start })),
    };
}

export const thanksDraft = (visits) => onceFor("thanks", visits);

/** A Retorno that was sent before she was due back doesn't count. */
export function callBackDraft(lastVisit) {
    const { dealtWith, ...draft } = onceFor("call_back", [lastVisit]);
    return { ...draft, dealtWith: [dealtWith[0].filter(({ sentAt }) => sentAt >= lastVisit.dueBackAt)] };
}

/** Only wishes within a week of `date` count. `client.messages` are her recent rows. */
export function birthdayDraft(client, date, zone) {
    const { from, to } = spanOfDays(zone, addDays(date, -WISH_DAYS), addDays(date, WISH_DAYS));
    const wishes = client.messages
        .filter(ofKind("birthday"))
        .filter((message) => wentTo(client, message) && message.sentAt >= from && message.sentAt < to);
    return { ...toClient("birthday", client), date, dealtWith: [wishes] };
}

/** The answer to a decided or lapsed request; null if she chose none or its visit is gone. A rejected visitor is no client. */
export function replyDraft(request) {
    if (request.status === "accepted") {
        const { visit } = request;
        return visit?.status === "scheduled" && !visit.client.deletedAt ? confirmationDraft(visit) : null;
    }
    const kind = request.isReplyOwed ? "lapsed_request" : request.status === "rejected" && "booking_reject";
    if (!kind || request.isReplySkipped) return null;
    const asked = {
        ...request,
        heldCents: 0,
        client: { name: request.clientName, phone: request.clientPhone },
    };
    return { ...onceFor(kind, [asked]), reason: request.rejectReason };
}
