import { LIMITS } from "../limits.js";
import { uniqueBy } from "../lists.js";
import { totalBalance } from "../payments.js";
import { cut } from "../text.js";
import { toIso } from "../time.js";
import { isUpcoming, totalPrice } from "../visits.js";
import { isCharge } from "./charges.js";
import { usesPlaceholder } from "./placeholders.js";

/** Any template that gives an upcoming visit's hour, or names her next visit, has told the client that time. */
function subjectsOf({ about, visits, client }, body, now) {
    const told = [
        ...(usesPlaceholder(body, "time") ? visits.filter((visit) => isUpcoming(visit, now)) : []),
        ...(usesPlaceholder(body, "next") && client.next ? [client.next] : []),
    ];
    return uniqueBy([...about, ...told.map(({ id }) => ({ id, isMention: true }))], ({ id }) => id).map(
        (subject) => {
            const when = told.find(({ id }) => id === subject.id)?.start;
            return when ? { when, ...subject } : subject;
        },
    );
}

/**
 * The log's row for a draft: opened with `text`, which `template` gave, or skipped when there is none. It is to be
 * dated `after` all that she has seen, so that another phone's fast clock can't change what was heard last.
 */
export function logEntry(draft, text, now, template = { body: "" }) {
    const { kind, client, visits, amountCents } = draft;
    const body = draft.isBareCode ? "" : template.body;
    const seen = visits.flatMap(({ messages, answers = [], bookedAt }) => [
        ...messages.map(({ sentAt }) => sentAt),
        ...answers.map(({ answeredAt }) => answeredAt),
        bookedAt ?? "",
    ]);
    return {
        kind,
        ...(template.name && { name: template.name }),
        clientId: client.id ?? null,
        phone: client.phone ?? null,
        about: subjectsOf(draft, body, now),
        text: cut(text ?? "", LIMITS.loggedText),
        sentAt: toIso(now),
        after: seen.sort().at(-1),
        skipped: text === null,
        ...(draft.isCopied && { isCopied: true }),
        ...(isCharge(draft) && {
            amountCents,
            priceCents: totalPrice(visits),
            owedCents: totalBalance(visits),
            isInAdvance: visits[0].status === "scheduled",
        }),
    };
}
