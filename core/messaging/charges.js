// Charges. What is owed lives in the visits; the log only keeps what each message asked for.
import { sum } from "../lists.js";
import { isChargeable, shareOut, totalBalance, totalPrice } from "../payments.js";
import { DAY, toMs } from "../time.js";
import { aboutVisits } from "./drafts.js";
import { messagesOf } from "./heard.js";

export const DAYS_BETWEEN_CHARGES = 3;

/** A charge opened again before it could be due again is the same message. */
const REPEAT_MS = (DAYS_BETWEEN_CHARGES - 1) * DAY;

/** Asks for what is owed, or for `amountCents`. `prices` are those that a discount or a higher amount changes. */
export function chargeDraft(visits, asked) {
    const shares = shareOut(visits, asked);
    const priced = shares.map(({ visit }) => visit);
    return {
        ...aboutVisits("pix", priced, []),
        amountCents: sum(shares, ({ cents }) => cents),
        prices: priced
            .filter((visit) => !visits.includes(visit))
            .map(({ id, priceCents }) => ({ id, priceCents })),
    };
}

export const bareCodeDraft = (charge) => ({ ...charge, isBareCode: true });

/** Nothing was paid or repriced since the row asked. Format 1 has no `owedCents`: it knew no part payments. */
function stillHolds(message, visits) {
    const { priceCents, owedCents } = message;
    return (
        visits.every(
            (visit) => visit && isChargeable(visit) && messagesOf(visit).some(({ id }) => id === message.id),
        ) &&
        (priceCents ?? totalPrice(visits)) === totalPrice(visits) &&
        (owedCents ?? priceCents ?? totalBalance(visits)) === totalBalance(visits) &&
        (message.amountCents ?? 0) <= totalBalance(visits)
    );
}

/**
 * The last charge that named this visit, as a draft that repeats it, while it is still true; otherwise null.
 * `others` must hold any visit that it also named. Only the rows that `counts` accepts are looked at.
 */
export function standingCharge(visit, others, counts = (message) => !message.skipped) {
    const charges = messagesOf(visit).filter((message) => message.kind === "pix" && counts(message));
    const last = charges.at(-1);
    const named = last?.about.map(({ id }) => [visit, ...others].find((each) => each.id === id));
    if (!last || !stillHolds(last, named)) return null;
    return {
        ...chargeDraft(named, { amountCents: last.amountCents ?? undefined, isDeposit: true }),
        dealtWith: [charges.filter(({ sentAt }) => toMs(last.sentAt) - toMs(sentAt) < REPEAT_MS)],
    };
}
