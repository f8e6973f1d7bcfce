// Para enviar: which messages are due, worked out from the book and the log.
import { addDays } from "../calendar.js";
import { groupBy } from "../lists.js";
import { isOwing } from "../payments.js";
import { dateIn, instantAt, spanOfDays, toIso } from "../time.js";
import { isUpcoming } from "../visits.js";
import { chargeDraft, DAYS_BETWEEN_CHARGES, standingCharge } from "./charges.js";
import { birthdayDraft, clientDayOf, reminderDraft, replyDraft, thanksDraft } from "./drafts.js";
import { settlingStamp } from "./stamps.js";

const isReachable = ({ client }) => !client.deletedAt;
const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];
const perClientDay = (visits, zone) => groupsOf(visits, (visit) => clientDayOf(visit, zone));

/** `stamp` is what takes the item off the list; without one the item is due. */
const item = (draft) => ({
    key: [draft.kind, ...draft.about.map(({ id }) => id)].join(" "),
    draft,
    stamp: settlingStamp(draft),
});

export const reminderItems = (visits, clock) =>
    perClientDay(
        visits.filter((visit) => isUpcoming(visit, clock.now) && isReachable(visit)),
        clock.zone,
    ).map((group) => item(reminderDraft(group, clock)));

function thanksItems(visits, { zone, today }) {
    const { from, to } = spanOfDays(zone, addDays(today, -1), today);
    const done = visits.filter(
        (visit) =>
            visit.status === "completed" && visit.start >= from && visit.start < to && isReachable(visit),
    );
    return perClientDay(done, zone).map(thanksDraft).map(item);
}

/** One client's rows: a single charge for all that she owes or, while those sent still hold, each of them. */
function chargeItems(visits, restingSince) {
    const owing = visits.filter(isOwing);
    const resting = owing.map((visit) =>
        standingCharge(visit, visits, ({ sentAt }) => sentAt >= restingSince),
    );
    const deposits = visits.filter((visit) => !isOwing(visit)).map((visit) => standingCharge(visit, visits));
    const drafts = [
        ...(resting.every(Boolean) ? resting : [chargeDraft(owing)]),
        ...deposits.filter(Boolean),
    ];
    return groupsOf(drafts.map(item), ({ key }) => key).map(([first]) => first);
}

const replyItems = (requests, { now }) =>
    requests
        .map(replyDraft)
        .filter((draft) => draft && draft.visits[0].start > toIso(now))
        .map(item);

/**
 * `visits` run from yesterday to the last day that she reminds for, `unpaid` are the debts and the visits charged
 * in advance, `celebrating` are the last days' birthday clients and `requests` the ones still ahead.
 */
export function dueList({ visits, unpaid, celebrating, requests, zone, now }) {
    const clock = { zone, now, today: dateIn(zone, now) };
    const restingSince = instantAt(zone, addDays(clock.today, 1 - DAYS_BETWEEN_CHARGES));
    const charges = groupsOf(unpaid.filter(isReachable), (visit) => visit.clientId).flatMap((own) =>
        chargeItems(own, restingSince),
    );
    const all = [
        { title: "Respostas", data: replyItems(requests, clock) },
        { title: "Lembretes", data: reminderItems(visits, clock) },
        {
            title: "Aniversários",
            data: celebrating.map((client) => item(birthdayDraft(client, client.birthdayOn, zone))),
        },
        { title: "Agradecimentos", data: thanksItems(visits, clock) },
        { title: "Cobranças", data: charges },
    ];
    const items = all.flatMap((section) => section.data);
    const startOfToday = instantAt(zone, clock.today);
    const handledToday = items.filter(({ stamp }) => stamp?.sentAt >= startOfToday);
    const sections = [
        ...all.map(({ title, data }) => ({ title, data: data.filter(({ stamp }) => !stamp) })),
        { title: "Aguardando pagamento", data: charges.filter(({ stamp }) => stamp && !stamp.skipped) },
        { title: "Puladas", data: items.filter(({ stamp }) => stamp?.skipped) },
        {
            title: "Feitas hoje",
            data: handledToday.filter((each) => !each.stamp.skipped && !charges.includes(each)),
        },
    ];
    return {
        sections: sections.filter((section) => section.data.length > 0),
        dueCount: items.filter(({ stamp }) => !stamp).length,
        doneCount: handledToday.length,
    };
}
