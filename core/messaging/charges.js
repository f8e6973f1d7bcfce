// Charges. What is owed follows from the payments; a message only asks, and the log keeps what it asked for.
import { addDays, firstOf } from "../calendar.js";
import { ascending, groupsOf } from "../lists.js";
import { balanceOf, isChargeable, isOwing, totalBalance } from "../payments.js";
import { instantAt } from "../time.js";
import { isOn, isUpcoming, totalPrice } from "../visits.js";
import { aboutVisits } from "./drafts.js";
import { inOrder, messagesOf } from "./heard.js";

const DAYS_BETWEEN_CHARGES = 3;

export const CHARGE_KINDS = ["pix", "deposit", "part", "fee"];

export const isCharge = ({ kind }) => CHARGE_KINDS.includes(kind);

function chargeKind(visits, amountCents, now) {
    if (!visits.every(isOn)) return "fee";
    if (amountCents >= totalBalance(visits)) return "pix";
    return visits.every((visit) => isUpcoming(visit, now)) ? "deposit" : "part";
}

/** Asks for `amountCents`, or for all that is owed. */
export const chargeDraft = (visits, now, amountCents = totalBalance(visits)) => ({
    ...aboutVisits(
        chargeKind(visits, amountCents, now),
        [...visits].sort(ascending(({ start }) => start)),
        [],
    ),
    amountCents,
});

export const bareCodeDraft = (charge) => ({ ...charge, isBareCode: true });

/** Nothing was paid, repriced or called off since the row asked. A row may not say what was owed then. */
function stillHolds(message, visits) {
    const { priceCents, owedCents, amountCents } = message;
    const owed = totalBalance(visits);
    function isStillOn(visit) {
        if (message.kind === "deposit" && message.isInAdvance) return visit.status === "scheduled";
        return isOn(visit) !== (message.kind === "fee");
    }
    const isAsked = (visit) =>
        visit &&
        isChargeable(visit) &&
        isStillOn(visit) &&
        messagesOf(visit).some(({ id }) => id === message.id);
    return (
        visits.every(isAsked) &&
        (priceCents ?? totalPrice(visits)) === totalPrice(visits) &&
        (owedCents ?? priceCents ?? Math.max(amountCents ?? 0, owed)) === owed
    );
}

/**
 * The last charge that named this visit, as a draft that repeats it, while it is still true; otherwise null.
 * `others` must hold any visit that it also named. Only the rows that `counts` accepts are looked at.
 */
export function standingCharge(visit, others, now, counts = (message) => !message.skipped) {
    const charges = messagesOf(visit).filter((message) => isCharge(message) && counts(message));
    const last = charges.at(-1);
    const named = last?.about.map(({ id }) => [visit, ...others].find((each) => each.id === id));
    if (!last || !named.every(Boolean) || !stillHolds(last, named)) return null;
    return {
        ...chargeDraft(named, now, last.amountCents ?? undefined),
        dealtWith: [charges],
    };
}

/**
 * For a visit that she charged before it was due: that charge or, if its price or her number has changed and nothing
 * has been paid since, the same again.
 */
function earlyCharge(visit, others, now) {
    const standing = standingCharge(visit, others, now, () => true);
    if (standing || !isUpcoming(visit, now)) return standing;
    const last = inOrder(visit.messages).findLast(
        (message) => isCharge(message) && message.clientId === visit.clientId,
    );
    const isUnpaid =
        last?.isInAdvance &&
        !last.skipped &&
        last.priceCents - last.owedCents === visit.priceCents - balanceOf(visit);
    if (!isUnpaid || !isChargeable(visit)) return null;
    return chargeDraft(
        [visit],
        now,
        Math.min(last.kind === "deposit" ? last.amountCents : Infinity, balanceOf(visit)),
    );
}

/** A charge opened since this instant isn't due again yet. */
export const chargesRestSince = ({ zone, today }) =>
    instantAt(zone, addDays(today, 1 - DAYS_BETWEEN_CHARGES));

/** For one client's unpaid visits: a single charge for all that is due or, while those sent still hold, each of them. */
function chargesOfClient(visits, { zone, today, now }) {
    const restingSince = chargesRestSince({ zone, today });
    // Someone who pays by the month is charged for a month's visits from its last day on.
    const isDue = (visit) =>
        isOwing(visit) &&
        (!visit.client.paysMonthly || visit.start < instantAt(zone, firstOf(addDays(today, 1), "month")));
    const due = visits.filter(isDue);
    const resting = due.map((visit) =>
        standingCharge(visit, visits, now, ({ sentAt }) => sentAt >= restingSince),
    );
    const early = visits.filter((visit) => !isDue(visit)).map((visit) => earlyCharge(visit, visits, now));
    return [...(resting.every(Boolean) ? resting : [chargeDraft(due, now)]), ...early.filter(Boolean)];
}

export const chargesFor = (unpaid, clock) =>
    groupsOf(unpaid, (visit) => visit.clientId).flatMap((own) => chargesOfClient(own, clock));
