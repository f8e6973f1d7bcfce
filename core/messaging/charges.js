// Charges. What is owed lives in the visits; the log only keeps what each message asked for.
import { addDays } from "../calendar.js";
import { groupsOf, sum } from "../lists.js";
import {
    balanceOf,
    isChargeable,
    isOwing,
    receivedOf,
    shareOut,
    totalBalance,
    totalPrice,
} from "../payments.js";
import { DAY, instantAt, toMs } from "../time.js";
import { holdsTime, isUpcoming } from "../visits.js";
import { aboutVisits } from "./drafts.js";
import { inOrder, messagesOf } from "./heard.js";

const DAYS_BETWEEN_CHARGES = 3;

/** A charge opened again before it could be due again is the same message. */
const REPEAT_MS = (DAYS_BETWEEN_CHARGES - 1) * DAY;

const CHARGE_KINDS = ["pix", "deposit"];

export const isCharge = ({ kind }) => CHARGE_KINDS.includes(kind);

/** Asks for what is owed, or for `amountCents`. `prices` are those that a discount or a higher amount changes. */
export function chargeDraft(visits, asked) {
    const shares = shareOut(visits, asked);
    const priced = shares.map(({ visit }) => visit);
    const amountCents = sum(shares, ({ cents }) => cents);
    return {
        ...aboutVisits(amountCents < totalBalance(priced) ? "deposit" : "pix", priced, []),
        amountCents,
        prices: priced
            .filter((visit) => !visits.includes(visit))
            .map(({ id, priceCents }) => ({ id, priceCents })),
    };
}

export const bareCodeDraft = (charge) => ({ ...charge, isBareCode: true });

/** Nothing was paid or repriced since the row asked. Format 1 has no `owedCents`: it knew no part payments. */
function stillHolds(message, visits) {
    const { priceCents, owedCents } = message;
    const isStillOn = (visit) => (message.isInAdvance ? visit.status === "scheduled" : holdsTime(visit));
    const isAsked = (visit) =>
        visit && isChargeable(visit) && (message.kind !== "deposit" || isStillOn(visit));
    return (
        visits.every((visit) => isAsked(visit) && messagesOf(visit).some(({ id }) => id === message.id)) &&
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
    const charges = messagesOf(visit).filter((message) => isCharge(message) && counts(message));
    const last = charges.at(-1);
    const named = last?.about.map(({ id }) => [visit, ...others].find((each) => each.id === id));
    if (!last || !stillHolds(last, named)) return null;
    return {
        ...chargeDraft(named, { amountCents: last.amountCents ?? undefined, isDeposit: true }),
        dealtWith: [charges.filter(({ sentAt }) => toMs(last.sentAt) - toMs(sentAt) < REPEAT_MS)],
    };
}

/**
 * For a visit that was charged in advance: that charge or, if its price or her number has changed and nothing has been
 * paid since, the same again.
 */
function advanceCharge(visit, others, now) {
    const standing = standingCharge(visit, others, () => true);
    if (standing || !isUpcoming(visit, now)) return standing;
    const last = inOrder(visit.messages).findLast(
        (message) => isCharge(message) && message.clientId === visit.clientId,
    );
    const isUnpaid =
        last?.isInAdvance && !last.skipped && last.priceCents - last.owedCents === receivedOf(visit);
    if (!isUnpaid || !isChargeable(visit)) return null;
    const amountCents = Math.min(last.kind === "deposit" ? last.amountCents : Infinity, balanceOf(visit));
    return chargeDraft([visit], { amountCents, isDeposit: true });
}

/** For one client's unpaid visits: a single charge for all that she owes or, while those sent still hold, each of them. */
function chargesOfClient(visits, restingSince, now) {
    const owing = visits.filter(isOwing);
    const resting = owing.map((visit) =>
        standingCharge(visit, visits, ({ sentAt }) => sentAt >= restingSince),
    );
    const deposits = visits
        .filter((visit) => !isOwing(visit))
        .map((visit) => advanceCharge(visit, visits, now));
    return [...(resting.every(Boolean) ? resting : [chargeDraft(owing)]), ...deposits.filter(Boolean)];
}

export function chargesFor(unpaid, { zone, today, now }) {
    const restingSince = instantAt(zone, addDays(today, 1 - DAYS_BETWEEN_CHARGES));
    return groupsOf(unpaid, (visit) => visit.clientId).flatMap((own) =>
        chargesOfClient(own, restingSince, now),
    );
}
