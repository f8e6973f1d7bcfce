// Where a client's money is. All that she has paid, less refunds, is either held by one of her visits or is her credit.
// The phone and the server both work this out from the payments, so the same credit can't be spent twice.
import { ascending, groupBy, sum } from "./lists.js";
import { isOn } from "./visits.js";

export const totalCents = (payments) => sum(payments, ({ cents }) => cents);

/** What a visit holds of the `payments` made for it. A cancelled or missed one holds only what she chose to keep. */
export function ownHolding(visit, payments) {
    const keepable = isOn(visit) ? Infinity : totalCents(payments.filter(({ isKept }) => isKept));
    return Math.max(0, Math.min(visit.priceCents, keepable, totalCents(payments)));
}

/**
 * For one client's visits and payments: her `creditCents`, and `holdings`, a Map from each visit's id to
 * `{ heldCents, fromCreditCents }`. Each visit takes its own payments first, and what is left covers her completed
 * visits, oldest first. The credit is negative only when two phones have each refunded the same money.
 */
export function settle(visits, payments) {
    const byVisit = groupBy(payments, ({ appointmentId }) => appointmentId);
    const ownOf = (visit) => ownHolding(visit, byVisit.get(visit.id) ?? []);
    let creditCents = totalCents(payments) - sum(visits, ownOf);
    const holdings = new Map();
    for (const visit of [...visits].sort(ascending(({ start, id }) => `${start} ${id}`))) {
        const own = ownOf(visit);
        const lacking = visit.status === "completed" ? visit.priceCents - own : 0;
        const fromCreditCents = Math.min(lacking, Math.max(0, creditCents));
        creditCents -= fromCreditCents;
        holdings.set(visit.id, { heldCents: own + fromCreditCents, fromCreditCents });
    }
    return { holdings, creditCents };
}
