import { LIMITS } from "../limits.js";
import { totalBalance, totalPrice } from "../payments.js";
import { cut } from "../text.js";
import { toIso, toMs } from "../time.js";

/** The log's row for a draft: opened with `text`, or skipped when there is none. */
export function logEntry(draft, text, now) {
    const { kind, client, visits, about, amountCents } = draft;
    // Dated after the rows that she has seen, so that another phone's fast clock can't change what was heard last.
    const latest = Math.max(
        0,
        ...visits.flatMap((visit) => visit.messages).map(({ sentAt }) => toMs(sentAt)),
    );
    return {
        kind,
        clientId: client.id ?? null,
        phone: client.phone ?? null,
        about,
        text: cut(text ?? "", LIMITS.loggedText),
        sentAt: toIso(Math.max(now, latest + 1)),
        skipped: text === null,
        ...(kind === "pix" && {
            amountCents,
            priceCents: totalPrice(visits),
            owedCents: totalBalance(visits),
        }),
    };
}
