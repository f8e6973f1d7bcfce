import {
    isChargeable,
    shareOut,
    withMoney,
    withoutLastPayment,
    withoutPayments,
    withPayment,
} from "../../core/payments.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { change, mustFind, put } from "../writes.js";

const mustFindAll = (tx, ids) => Promise.all(ids.map((id) => mustFind(tx, "appointment", id)));

/**
 * Takes `amountCents`, or all that is owed, for these visits, and returns the ids of those that it reached.
 * `shareOut` says what another amount means.
 */
export async function receivePayment(tx, ids, { method, ...amount }) {
    const unpaid = (await mustFindAll(tx, ids)).filter(isChargeable);
    if (unpaid.length === 0) throw new Refusal("Este valor já está marcado como pago.");
    const shares = shareOut(unpaid, amount).filter(
        ({ visit, cents }) => cents > 0 || !unpaid.includes(visit),
    );
    for (const { visit, cents } of shares) {
        const payment = { cents, method, paidAt: toIso(tx.now) };
        await change(tx, "appointment", visit.id, ({ priceCents }) =>
            withPayment(visit, { ...payment, priceBefore: priceCents }),
        );
    }
    return shares.map(({ visit }) => visit.id);
}

export const undoPayment = (tx, id) => change(tx, "appointment", id, withoutLastPayment);

export const returnPayments = (tx, id) => change(tx, "appointment", id, withoutPayments);

/** `prices` are `{ id, priceCents }`. Returns `{ id, priceBefore, priceSet }` for each. */
export async function setPrices(tx, prices) {
    const changes = [];
    for (const { id, priceCents } of prices) {
        const visit = await mustFind(tx, "appointment", id);
        changes.push({ id, priceBefore: visit.priceCents, priceSet: priceCents });
        await put(tx, "appointment", withMoney(visit, { priceCents }));
    }
    return changes;
}
