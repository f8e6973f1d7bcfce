// What a visit still lacks, and how its money reads. `holdings.js` gives a visit its `heldCents` and `fromCreditCents`,
// and its client her `creditCents`.
import { totalCents } from "./holdings.js";
import { ascending, groupsOf, sum } from "./lists.js";
import { formatMoney } from "./money.js";
import { isOn, isUpcoming } from "./visits.js";

export const PAYMENT_METHODS = { pix: "Pix", cash: "Dinheiro", card: "Cartão", other: "Outro" };

/** The credit that a scheduled visit will take once it is completed. */
export const creditToUse = ({ status, priceCents, heldCents, client }) =>
    status === "scheduled" && client.creditCents > 0
        ? Math.min(client.creditCents, priceCents - heldCents)
        : 0;

/** What the client can still be asked for. Nobody is asked for what her credit covers. */
export const balanceOf = (visit) => visit.priceCents - visit.heldCents - creditToUse(visit);

export const totalBalance = (visits) => sum(visits, balanceOf);

export const isChargeable = (visit) => balanceOf(visit) > 0;

export const isOwing = (visit) => visit.status === "completed" && isChargeable(visit);

/** Pours `amountCents` into each item in turn, up to `roomOf(item)`, as `{ item, cents }`. The last takes any excess. */
export function pourInto(items, amountCents, roomOf) {
    let left = amountCents;
    return items.map((item, index) => {
        const cents = index === items.length - 1 ? left : Math.min(left, Math.max(0, roomOf(item)));
        left -= cents;
        return { item, cents };
    });
}

/**
 * Payments as she entered them, oldest first. One for several visits is stored as a record for each, with one
 * `groupId`; here it is a single payment again, with the `ids` of its records.
 */
export const asEntered = (payments) =>
    groupsOf(payments, ({ groupId, id }) => groupId ?? id)
        .map((parts) => ({ ...parts[0], cents: totalCents(parts), ids: parts.map(({ id }) => id) }))
        .sort(ascending(({ paidAt, id }) => `${paidAt} ${id}`));

/**
 * The later of two equal payments that take a visit past its price, or of two equal refunds that take it below nothing:
 * it may have been marked on two phones. Undefined when there is none, or when she has said that it is right.
 */
export function markedTwice({ payments, priceCents }) {
    const total = totalCents(payments);
    const isSuspect = ({ cents }) => (cents > 0 ? total > priceCents : total < 0);
    return groupsOf(asEntered(payments).filter(isSuspect), ({ cents }) => cents)
        .flatMap(([, ...repeats]) => repeats)
        .findLast(({ isChecked }) => !isChecked);
}

function paidWithWords({ payments, heldCents, fromCreditCents }) {
    const own = heldCents > fromCreditCents ? payments.filter(({ cents }) => cents > 0) : [];
    const methods = new Set(own.map(({ method }) => PAYMENT_METHODS[method]));
    return [...methods, ...(fromCreditCents > 0 ? ["Crédito"] : [])].join(" + ");
}

export function paymentWords(visit, now) {
    const held = formatMoney(visit.heldCents);
    if (visit.priceCents === 0) return "Sem cobrança";
    if (visit.heldCents === 0) return isOwing(visit) ? "A receber" : "Não pago";
    if (!isOn(visit)) return `Você ficou com ${held}`;
    if (visit.heldCents === visit.priceCents) return `Pago · ${paidWithWords(visit)}`;
    return isUpcoming(visit, now)
        ? `Sinal de ${held}`
        : `Faltam ${formatMoney(visit.priceCents - visit.heldCents)}`;
}
