// Para enviar: which messages are due, worked out from the book and the log.
import { addDays } from "../calendar.js";
import { groupBy } from "../lists.js";
import { dateIn, instantAt, toIso } from "../time.js";
import { isOwing } from "../visits.js";
import {
    birthdayDraft,
    chargeDraft,
    clientDayOf,
    isUpcoming,
    messagesFor,
    reminderDraft,
    replyDraft,
    settlingMessage,
    thanksDraft,
} from "./drafts.js";

const DAYS_BETWEEN_CHARGES = 3;

const isReachable = ({ client }) => !client.deletedAt;
const perClientDay = (visits, zone) => [...groupBy(visits, (visit) => clientDayOf(visit, zone)).values()];

/** `message` is the log's row that takes the item off the list; without one the item is due. */
const item = (draft, message = settlingMessage(draft)) => ({
    key: `${draft.kind} ${draft.about[0].id}`,
    draft,
    message,
});

export const reminderItems = (visits, { zone, now }) =>
    perClientDay(
        visits.filter((visit) => isUpcoming(visit, now) && isReachable(visit)),
        zone,
    ).map((group) => item(reminderDraft(group)));

function thanksItems(visits, { zone, today }) {
    const since = instantAt(zone, addDays(today, -1));
    const done = visits.filter(
        (visit) => visit.status === "completed" && visit.start >= since && isReachable(visit),
    );
    return perClientDay(done, zone)
        .map(thanksDraft)
        .map((draft) => item(draft, messagesFor(draft).at(-1)));
}

/** `charged` holds the visits that the client's last opened charge named: those that "Marcar como pago" settles. */
function debtItems(debts, { zone, today }) {
    const restingSince = instantAt(zone, addDays(today, 1 - DAYS_BETWEEN_CHARGES));
    const owing = debts.filter((visit) => isOwing(visit) && isReachable(visit));
    return [...groupBy(owing, (visit) => visit.clientId).values()].map((visits) => {
        const draft = chargeDraft(visits);
        const recent = draft.history.filter((message) => message.sentAt >= restingSince);
        const lastCharge = messagesFor(draft).findLast((message) => !message.skipped);
        return {
            ...item(draft, settlingMessage({ ...draft, history: recent }) ?? null),
            charged: visits.filter((visit) => lastCharge?.about.some(({ id }) => id === visit.id)),
        };
    });
}

const replyItems = (requests, { now }) =>
    requests
        .map(replyDraft)
        .filter((draft) => draft && isReachable(draft) && draft.visits[0].start > toIso(now))
        .map((draft) => item(draft));

/**
 * `visits` run from yesterday to the last day that she reminds for, `debts` are all the unpaid visits,
 * `celebrating` are today's birthday clients and `requests` the ones still ahead.
 */
export function dueList({ visits, debts, celebrating, requests, zone, now }) {
    const clock = { zone, now, today: dateIn(zone, now) };
    const charges = debtItems(debts, clock);
    const all = [
        { title: "Respostas", data: replyItems(requests, clock) },
        { title: "Lembretes", data: reminderItems(visits, clock) },
        {
            title: "Aniversários",
            data: celebrating.map((client) => item(birthdayDraft(client, clock.today))),
        },
        { title: "Agradecimentos", data: thanksItems(visits, clock) },
        { title: "Cobranças", data: charges },
    ];
    const items = all.flatMap((section) => section.data);
    const startOfToday = instantAt(zone, clock.today);
    const handledToday = items.filter(({ message }) => message && message.sentAt >= startOfToday);
    const sections = [
        ...all.map(({ title, data }) => ({ title, data: data.filter(({ message }) => !message) })),
        { title: "Aguardando pagamento", data: charges.filter(({ message }) => message) },
        { title: "Feitas hoje", data: handledToday.filter((each) => !charges.includes(each)) },
    ];
    return {
        sections: sections.filter((section) => section.data.length > 0),
        dueCount: items.filter(({ message }) => !message).length,
        doneCount: handledToday.length,
    };
}
