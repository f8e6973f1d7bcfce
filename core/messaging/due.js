// Para enviar: which messages are due, worked out from the book and the log.
import { answerOf } from "../answers.js";
import { addDays } from "../calendar.js";
import { ascending, groupsOf, sum, uniqueBy } from "../lists.js";
import { dateIn, spanOfDays, toIso } from "../time.js";
import { isUpcoming } from "../visits.js";
import { isCharge } from "./charges.js";
import { clientDayOf, reminderDraft, remindersEnd, replyDraft } from "./drafts.js";
import { lastUntrue } from "./heard.js";
import { MESSAGE_KINDS } from "./kinds.js";
import { noticesFor, waitsForNotice } from "./notices.js";
import { partsOfSection, SECTIONS } from "./sections.js";
import { isStampOf, openedStamp, settlingStamp } from "./stamps.js";

const isReachable = ({ client }) => Boolean(client) && !client.deletedAt;

/** `stamp` is what takes the item off the list; without one the item is due. */
const itemOf = (draft) => ({
    key: [draft.kind, draft.client.id, ...draft.about.map(({ id }) => id)].join(" "),
    draft,
    stamp: settlingStamp(draft),
});

/** Every item of one section, due or not, earliest first. */
function sectionItems(id, book, clock) {
    const drafts = Object.values(MESSAGE_KINDS).flatMap(({ due }) => due?.[id]?.(book, clock) ?? []);
    const items = drafts
        .filter(isReachable)
        .sort(ascending(({ visits }) => visits[0]?.start))
        .map(itemOf);
    return uniqueBy(items, ({ key }) => key)
        .filter(({ stamp }) => stamp || !book.sectionsOff.includes(id))
        .map((item) => ({ ...item, sectionId: id }));
}

/** Nobody is listed twice for one change: a visit that waits for a notice is in no other section meanwhile. */
function bookFrom({ visits, requests = [], sectionsOff = [], ...rest }, now) {
    const notices = sectionsOff.includes("notices") ? [] : noticesFor(visits, now);
    const isWaiting = waitsForNotice(notices);
    // A client who has since been told of a change needs no first answer.
    const isUnanswered = ({ kind, visits: [visit] }) =>
        kind === "lapsed_request" || (visit.start > toIso(now) && !lastUntrue(visit) && !isWaiting(visit));
    return {
        ...rest,
        sectionsOff,
        notices,
        visits: visits.filter((visit) => isReachable(visit) && !isWaiting(visit)),
        replies: requests.map(replyDraft).filter(Boolean).filter(isUnanswered),
    };
}

/** The reminders that Para enviar would list, given the same `visits`, `remindUntil` and `sectionsOff`. */
export const dueReminders = (read, clock) =>
    sectionItems("reminders", bookFrom(read, clock.now), clock).filter(({ stamp }) => !stamp);

/** Who has been reminded and hasn't answered. Where a Remarcação served as the reminder, the row has that message. */
const awaitingAnswer = (book, clock) =>
    sectionItems("reminders", { ...book, remindUntil: remindersEnd(clock) }, clock)
        .map(({ key, draft }) => ({
            key: `awaiting ${key}`,
            draft,
            stamp: openedStamp(draft),
            toAnswer: draft.visits,
        }))
        .filter(({ stamp, toAnswer }) => stamp && toAnswer.some((visit) => answerOf(visit) === null))
        .map((item) => ({
            ...item,
            draft:
                book.notices.find(
                    (draft) => isStampOf(draft, item.stamp) && openedStamp(draft)?.id === item.stamp.id,
                ) ?? item.draft,
        }));

const declined = ({ visits }, clock) =>
    groupsOf(
        visits.filter((visit) => isUpcoming(visit, clock.now) && answerOf(visit) === false),
        (visit) => clientDayOf(visit, clock.zone),
    ).map((group) => ({
        key: `declined ${group[0].id}`,
        draft: reminderDraft(group, clock),
        toAnswer: group,
    }));

/** Each list is a section. One that has stopped has a single row, which says why. */
const listSections = (lists, dueItems) =>
    lists.map(({ entries: _entries, ...list }) => ({
        ...SECTIONS.lists,
        id: "lists",
        key: list.id,
        title: list.name,
        list,
        unread: list.unread,
        data: list.stop
            ? [{ key: `stop ${list.id}`, stopped: list }]
            : dueItems.filter(({ draft }) => draft.listId === list.id),
    }));

/**
 * `visits` are those from yesterday to `remindUntil`, with any other that may need a notice or an answer. `unpaid` are
 * debts and the visits charged in advance, `celebrating` the last days' birthday clients and `requests` the ones still
 * ahead. `lapsed` and `called` are the last visits of the clients to call back and of those just called, and
 * `thankedIds` the clients who were thanked lately. `unread` counts, by section, the due rows that weren't read.
 * `lists` are her open lists, and `vacancies` the drafts of Vagou. Nothing is due in the sections in `sectionsOff`.
 */
export function dueList({ zone, now, unread = {}, ...read }) {
    const clock = { zone, now, today: dateIn(zone, now) };
    const { from: todayStarts, to: tomorrowEnds } = spanOfDays(zone, clock.today, addDays(clock.today, 1));
    const book = bookFrom(read, now);
    const items = Object.keys(SECTIONS).flatMap((id) => sectionItems(id, book, clock));
    const handled = uniqueBy(
        items.filter(({ draft, stamp }) => isStampOf(draft, stamp)),
        ({ key }) => key,
    );
    const awaiting = awaitingAnswer(book, clock);
    const opened = handled.filter(({ stamp }) => !stamp.skipped);
    const openedToday = opened.filter(({ stamp }) => stamp.sentAt >= todayStarts);
    const notDue = {
        declined: declined(book, clock),
        awaitingAnswer: awaiting,
        awaitingPayment: opened.filter(({ draft }) => isCharge(draft)),
        skipped: handled.filter(({ stamp }) => stamp.skipped),
        done: openedToday.filter(
            ({ draft, stamp }) => !isCharge(draft) && !awaiting.some((each) => each.stamp.id === stamp.id),
        ),
    };
    const rowsOf = (id) => notDue[id] ?? items.filter(({ sectionId, stamp }) => sectionId === id && !stamp);
    const isSoon = ({ draft: { visits, before = [] } }) =>
        [...before, ...visits.map(({ start }) => start)].some(
            (start) => start < tomorrowEnds && start > toIso(now),
        );
    const sections = Object.keys(SECTIONS)
        .flatMap((id) =>
            id === "lists"
                ? listSections(book.lists, rowsOf(id))
                : partsOfSection(id, rowsOf(id), isSoon, unread[id]),
        )
        .filter(({ data }) => data.length > 0)
        .sort(ascending((section) => !section.isSoon));
    return {
        sections,
        dueCount: sum(
            sections.filter(({ isDue, isCounted }) => isDue && isCounted),
            (section) => section.data.length + section.unread,
        ),
        doneCount: openedToday.filter(({ sectionId }) => SECTIONS[sectionId].isCounted).length,
        declinedCount: notDue.declined.length,
    };
}
