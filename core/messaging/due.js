// Para enviar: which messages are due, worked out from the book and the log.
import { answerOf } from "../answers.js";
import { ascending, groupsOf } from "../lists.js";
import { dateIn, instantAt, toIso } from "../time.js";
import { isUpcoming } from "../visits.js";
import { isCharge } from "./charges.js";
import { clientDayOf, reminderDraft, replyDraft } from "./drafts.js";
import { lastUntrue } from "./heard.js";
import { MESSAGE_KINDS } from "./kinds.js";
import { noticesFor } from "./notices.js";
import { SECTIONS } from "./sections.js";
import { isStampOf, openedStamp, settlingStamp } from "./stamps.js";

const isReachable = ({ client }) => !client.deletedAt;

/** `stamp` is what takes the item off the list; without one the item is due. */
const itemOf = (draft) => ({
    key: [draft.kind, draft.client.id, ...draft.about.map(({ id }) => id)].join(" "),
    draft,
    stamp: settlingStamp(draft),
});

const uniqueBy = (items, keyOf) => groupsOf(items, keyOf).map(([first]) => first);

/** Every item of one section, due or not, earliest first. */
export function sectionItems(id, book, clock) {
    const drafts = Object.values(MESSAGE_KINDS).flatMap(({ due }) => due?.[id]?.(book, clock) ?? []);
    const items = drafts
        .filter(isReachable)
        .sort(ascending(({ visits }) => visits[0]?.start))
        .map(itemOf);
    return uniqueBy(items, ({ key }) => key);
}

/** Nobody is listed twice for one change: a visit that waits for a notice is in no other section meanwhile. */
function bookFrom({ visits, changed, requests, ...rest }, now, sectionsOff) {
    const notices = sectionsOff.includes("notices") ? [] : noticesFor(changed, now);
    const waiting = notices.filter((draft) => !settlingStamp(draft)).flatMap((draft) => draft.visits);
    const isClear = (visit) =>
        !waiting.some(({ id, client }) => id === visit.id && client.id === visit.client.id);
    // A client who has since been told of a change needs no first answer.
    const isUnanswered = ({ visits: [visit] }) => visit.start > toIso(now) && !lastUntrue(visit);
    return {
        ...rest,
        notices,
        visits: visits.filter(isClear),
        changed: changed.filter(isClear),
        replies: requests.map(replyDraft).filter(Boolean).filter(isUnanswered),
    };
}

/** Of the reminders for these visits, those that were opened and that the client hasn't answered. */
const awaitingAnswer = (visits, clock) =>
    sectionItems("reminders", { visits }, clock)
        .map((item) => ({
            ...item,
            key: `awaiting ${item.key}`,
            stamp: openedStamp(item.draft),
            asksAnswer: true,
        }))
        .filter(({ draft, stamp }) => stamp && draft.visits.some((visit) => answerOf(visit) === null));

const declined = (visits, clock) =>
    groupsOf(
        visits.filter(
            (visit) => isUpcoming(visit, clock.now) && answerOf(visit) === false && isReachable(visit),
        ),
        (visit) => clientDayOf(visit, clock.zone),
    ).map((group) => ({
        ...itemOf(reminderDraft(group, clock)),
        key: `declined ${group[0].id}`,
        stamp: undefined,
        asksAnswer: true,
    }));

/**
 * `visits` run from yesterday to the last day that she reminds for, and `changed` are those that may need a notice or an answer.
 * `unpaid` are the debts and the visits charged in advance, `celebrating` the last days' birthday clients and
 * `requests` the ones still ahead. `lapsed` and `called` are the last visits of the clients to call back and of those
 * just called. Nothing is due in the sections in `sectionsOff`.
 */
export function dueList({ zone, now, sectionsOff = [], ...read }) {
    const clock = { zone, now, today: dateIn(zone, now) };
    const book = bookFrom(read, now, sectionsOff);
    const itemsOf = (id) =>
        sectionItems(id, book, clock).filter(({ stamp }) => stamp || !sectionsOff.includes(id));
    const bySection = Object.fromEntries(Object.keys(SECTIONS).map((id) => [id, itemsOf(id)]));
    const { callBacks, ...counted } = bySection;
    const items = Object.values(counted).flat();
    const [awaiting, notComing] = [awaitingAnswer(book.changed, clock), declined(book.changed, clock)];

    const handled = uniqueBy(
        [...items, ...callBacks].filter(({ draft, stamp }) => isStampOf(draft, stamp)),
        ({ key }) => key,
    );
    const startOfToday = instantAt(zone, clock.today);
    const isToday = ({ stamp }) => stamp.sentAt >= startOfToday;
    const opened = handled.filter(
        ({ stamp }) => !stamp.skipped && !awaiting.some((each) => each.stamp.id === stamp.id),
    );
    const past = {
        declined: notComing,
        awaitingAnswer: awaiting,
        awaitingPayment: opened.filter(({ draft }) => isCharge(draft)),
        skipped: handled.filter(({ stamp }) => stamp.skipped),
        done: opened.filter((item) => isToday(item) && !isCharge(item.draft)),
    };
    const sections = Object.entries(SECTIONS).map(([id, section]) => ({
        ...section,
        id,
        data: past[id] ?? bySection[id].filter(({ stamp }) => !stamp),
    }));
    return {
        sections: sections.filter(({ data }) => data.length > 0),
        dueCount: items.filter(({ stamp }) => !stamp).length,
        doneCount: handled.filter((item) => isToday(item) && !callBacks.includes(item)).length,
        declinedCount: notComing.length,
    };
}

/**
 * The sections with the row that she was about to send still first or, once it is done, the next of its section.
 * `head` is `{ section, key }`. Whatever an undo or a sync brings in goes after it.
 */
export function withHeadKept(sections, head) {
    const section = sections.find(({ id, isDue }) => isDue && id === head?.section);
    if (!section) return sections;
    const data = [...section.data].sort(ascending(({ key }) => key !== head.key));
    return [{ ...section, data }, ...sections.filter((each) => each !== section)];
}
