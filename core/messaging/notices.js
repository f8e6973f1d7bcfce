// Avisos: what to tell someone who last heard something that is no longer true.
import { groupsOf } from "../lists.js";
import { toIso } from "../time.js";
import { isUpcoming } from "../visits.js";
import { missedDraft, ofKind, tellingTime } from "./drafts.js";
import { hasCalledOff, lastUntrue, messagesOf, startTold } from "./heard.js";
import { settlingStamp } from "./stamps.js";

/** The visit as each of its clients knows it. For one from whom it was taken, it is cancelled. */
export const viewsOf = (visit) =>
    [
        visit,
        ...visit.formerClients.map((client) => ({
            ...visit,
            client,
            status: "cancelled",
            cancelledBy: null,
            cancelReason: null,
        })),
    ].filter(({ client }) => !client.deletedAt);

/** Any opened row that tells the truth settles a notice, and so does skipping the notice itself. */
const notice = (kind, visits) =>
    tellingTime(kind, visits, (message) => !message.skipped || message.kind === kind);

function startHeard(visit) {
    const wrong = lastUntrue(visit);
    return wrong && startTold(visit, wrong);
}

/** The time that she knows, which a move that she never heard of may have changed, unless it has passed. */
function startKnown(visit, now) {
    const heard = startHeard(visit);
    return heard > toIso(now) || !visit.start ? heard : visit.start;
}

export const cancellationDraft = (visits, now) => ({
    ...notice(
        "cancellation",
        visits.map((visit) => ({ ...visit, start: startKnown(visit, now) })),
    ),
    reason: visits[0].cancelReason,
});

/** It isn't when she called it off herself, or has been booked again at that very time. */
const isCancellationNews = (visit, now) =>
    !hasCalledOff(visit) && !visit.client.booked?.includes(startKnown(visit, now));

const rescheduleDraft = (visit) => ({
    ...notice("reschedule", [visit]),
    before: startHeard(visit) ?? visit.movedFrom,
});

/** The notice that a view of a visit needs or has had, while the time that she heard or the new one is ahead. */
function noticeDraft(visit, now) {
    const isAhead = (start) => start > toIso(now);
    if (visit.status === "cancelled") {
        const isOwed = isAhead(startHeard(visit)) || (visit.cancelledBy === "dayOff" && isAhead(visit.start));
        return isOwed && isCancellationNews(visit, now) ? cancellationDraft([visit], now) : null;
    }
    const wrong = lastUntrue(visit);
    if (visit.status !== "scheduled" || !wrong) return null;
    if (wrong.kind === "cancellation") return isAhead(visit.start) ? notice("booking_accept", [visit]) : null;
    return isAhead(visit.start) || isAhead(startHeard(visit)) ? rescheduleDraft(visit) : null;
}

/** What follows from the last change to a view of a visit, even if she never told the client of it. */
export function followUpDraft(visit, now) {
    if (visit.status === "no_show") return missedDraft(visit);
    const isCalledOff =
        visit.status === "cancelled" && visit.clientId === visit.client.id && isCancellationNews(visit, now);
    return (
        noticeDraft(visit, now) ??
        ((isCalledOff && visit.end > toIso(now) && cancellationDraft([visit], now)) ||
            (visit.movedFrom && isUpcoming(visit, now) && rescheduleDraft(visit)) ||
            null)
    );
}

/** Whether its client has since been given the same time for another visit, which then has all her news. */
function isReplaced(visit, views) {
    const wrong = visit.status === "cancelled" && lastUntrue(visit);
    const saysItAgain = (other) =>
        messagesOf(other).some(
            (message) =>
                !message.skipped &&
                message.sentAt > wrong.sentAt &&
                startTold(other, message) === startTold(visit, wrong),
        );
    return (
        Boolean(wrong) &&
        views.some(
            (other) => other.id !== visit.id && other.client.id === visit.client.id && saysItAgain(other),
        )
    );
}

/** The notices for these visits. A client's cancellations with one reason and one stamp make one message. */
export function noticesFor(visits, now) {
    const views = visits.flatMap(viewsOf);
    const drafts = views
        .filter((visit) => !isReplaced(visit, views))
        .map((visit) => noticeDraft(visit, now))
        .filter(Boolean);
    const cancellations = groupsOf(drafts.filter(ofKind("cancellation")), (draft) =>
        JSON.stringify([draft.client.id, draft.reason ?? null, settlingStamp(draft)?.id]),
    );
    return [
        ...drafts.filter(({ kind }) => kind !== "cancellation"),
        ...cancellations.map((group) =>
            cancellationDraft(
                group.flatMap((draft) => draft.visits),
                now,
            ),
        ),
    ];
}
