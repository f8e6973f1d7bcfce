import { LIMITS } from "../limits.js";
import { totalBalance } from "../payments.js";
import { cut } from "../text.js";
import { toIso, toMs } from "../time.js";
import { isUpcoming, nextStartOf, totalPrice } from "../visits.js";
import { isCharge } from "./charges.js";
import { usesPlaceholder } from "./placeholders.js";

/** Any template that gives an upcoming visit's hour has told the client its time. */
const subjectsOf = ({ about, visits }, body, now) =>
    about.map((subject, index) =>
        isUpcoming(visits[index], now) && usesPlaceholder(body, "time")
            ? { when: visits[index].start, ...subject }
            : subject,
    );

/**
 * The log's row for a draft: opened with `text`, which `template` gave, or skipped when there is none.
 * `nextStart` is that of her next visit, if the text names it.
 */
export function logEntry(draft, text, now, template = { body: "" }) {
    const { kind, client, visits, amountCents } = draft;
    const body = draft.isBareCode ? "" : template.body;
    // Dated after the rows that she has seen, so that another phone's fast clock can't change what was heard last.
    const latest = Math.max(
        0,
        ...visits.flatMap((visit) => visit.messages).map(({ sentAt }) => toMs(sentAt)),
    );
    return {
        kind,
        ...(template.name && { name: template.name }),
        clientId: client.id ?? null,
        phone: client.phone ?? null,
        about: subjectsOf(draft, body, now),
        ...(usesPlaceholder(body, "next") && { nextStart: nextStartOf(client, now) }),
        text: cut(text ?? "", LIMITS.loggedText),
        sentAt: toIso(Math.max(now, latest + 1)),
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
