// Avisos: whoever knows something that the book contradicts, while either time is ahead.
// A change is `{ kind, visit, before, replaced }`: the notice that one visit needs, or has had.
import { ascending, groupsOf } from "../lists.js";
import { DAY, toIso, toMs } from "../time.js";
import { isUpcoming } from "../visits.js";
import { aboutVisits, ofKind } from "./drafts.js";
import {
    changesTo,
    heardOf,
    informs,
    lastUntrue,
    saysOff,
    startTold,
    stillTrue,
    subjectIn,
} from "./heard.js";
import { settlingStamp } from "./stamps.js";

/** The visit as each of its clients knows it. It is off for one from whom it was taken, and once its time has passed. */
const viewsOf = (visit, now) =>
    [
        ...(visit.client && visit.status !== "completed"
            ? [isUpcoming(visit, now) ? visit : { ...visit, status: "cancelled" }]
            : []),
        ...visit.formerClients.map((client) => ({
            ...visit,
            client,
            status: "cancelled",
            cancelReason: null,
        })),
    ].filter(({ client }) => !client.deletedAt);

/** Whether another of her visits has taken over the time that she knows, and so has all her news of it. */
function isTakenOver(visit, known, hers) {
    const start = startTold(visit, known);
    const givesItAgain = (other) =>
        (other.status === "scheduled" && other.start === start) ||
        heardOf(other).some(
            (row) => row.sentAt > known.sentAt && !saysOff(other, row) && startTold(other, row) === start,
        );
    return hers.some((other) => other.id !== visit.id && givesItAgain(other));
}

function changeOf(visit, hers, now) {
    const known = lastUntrue(visit);
    if (!known) return null;
    if (saysOff(visit, known)) return { kind: "booking_accept", visit };
    const start = startTold(visit, known);
    if (visit.status === "scheduled") return { kind: "reschedule", visit, before: start };
    const expectsIt = start > toIso(now) && known.isComing !== false && !isTakenOver(visit, known, hers);
    return expectsIt ? { kind: "cancellation", visit: { ...visit, start } } : null;
}

const rowsSettling = (visit) => stillTrue(visit).filter(informs);

/** Whether `booked` is the new time of the cancelled visit `off`. Once she has been told, it is if that message said so. */
function replaces(booked, off) {
    const told = rowsSettling(off).at(-1);
    if (told) return told.kind === "reschedule" && subjectIn(told, off).replacedBy === booked.id;
    const left = changesTo(off).at(-1);
    if (!left || !booked.bookedAt || booked.seriesId) return false;
    const { bookedAt, services = "" } = subjectIn(left, off);
    const gapTo = (instant) => Math.abs(toMs(booked.bookedAt) - toMs(instant ?? 0));
    // One that was booked together with the cancelled visit, or that she had already been told of, is a second visit.
    const isNew =
        gapTo(left.sentAt) < Math.min(DAY, gapTo(bookedAt)) &&
        !heardOf(booked).some(({ sentAt }) => sentAt < left.sentAt);
    return isNew && booked.serviceIds.some((id) => services.split("\n").includes(id));
}

/** One client's changes. A cancelled visit and the one new visit that replaces it are a single move. */
function changesOf(hers, now) {
    const changes = hers.map((visit) => changeOf(visit, hers, now)).filter(Boolean);
    const unchanged = hers.filter((visit) => visit.status === "scheduled" && !lastUntrue(visit));
    const pairs = changes
        .filter(ofKind("cancellation"))
        .flatMap(({ visit: off }) =>
            unchanged.filter((booked) => replaces(booked, off)).map((booked) => ({ off, booked })),
        );
    return changes.map((change) => {
        const { off, booked } = pairs.find((pair) => pair.off === change.visit) ?? {};
        const isOneToOne = pairs.filter((pair) => pair.off === off || pair.booked === booked).length === 1;
        return isOneToOne ? { kind: "reschedule", visit: booked, before: off.start, replaced: off } : change;
    });
}

/** One message for one client's changes of one kind. */
function noticeDraft(changes) {
    const visits = changes.map(({ visit }) => visit).sort(ascending(({ start }) => start));
    return {
        ...aboutVisits(
            changes[0].kind,
            visits,
            changes.map(({ visit, replaced }) => rowsSettling(replaced ?? visit)),
        ),
        about: changes.flatMap(({ visit, replaced }) => [
            { id: visit.id, when: visit.start },
            ...(replaced ? [{ id: replaced.id, when: replaced.start, replacedBy: visit.id }] : []),
        ]),
        before: changes.flatMap(({ before }) => before ?? []).sort(),
        reason: [...new Set(visits.map(({ cancelReason }) => cancelReason))].filter(Boolean).join("\n"),
    };
}

export const cancellationDraft = (visit) => noticeDraft([{ kind: "cancellation", visit }]);

/** The notices that these visits need or have had: one for each client and kind, and one for each message already sent. */
export function noticesFor(visits, now) {
    const views = visits.flatMap((visit) => viewsOf(visit, now));
    return groupsOf(views, ({ client }) => client.id)
        .flatMap((hers) =>
            groupsOf(
                changesOf(hers, now),
                (change) => `${change.kind} ${settlingStamp(noticeDraft([change]))?.id}`,
            ),
        )
        .map(noticeDraft);
}

/** A function that tells whether a visit's client still waits for one of these notices about it. */
export function waitsForNotice(notices) {
    const waiting = notices.filter((draft) => !settlingStamp(draft)).flatMap((draft) => draft.visits);
    const keys = new Set(waiting.map(({ id, client }) => `${id} ${client.id}`));
    return ({ id, clientId }) => keys.has(`${id} ${clientId}`);
}
