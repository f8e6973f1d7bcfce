import {
    isChargeable,
    isPaid,
    shareOut,
    withMoney,
    withoutLastPayment,
    withoutPayments,
    withPayment,
} from "../../core/payments.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { change, mustFind } from "../writes.js";

const mustFindAll = (tx, ids) => Promise.all(ids.map((id) => mustFind(tx, "appointment", id)));

/** Takes `amountCents`, or all that is owed, for these visits. `shareOut` says what another amount means. */
export async function receivePayment(tx, ids, { method, ...amount }) {
    const unpaid = (await mustFindAll(tx, ids)).filter(isChargeable);
    if (unpaid.length === 0) throw new Refusal("Este valor já está marcado como pago.");
    for (const { visit, cents } of shareOut(unpaid, amount)) {
        const payment = { cents, method, paidAt: toIso(tx.now) };
        await change(tx, "appointment", visit.id, ({ priceCents }) =>
            cents > 0 ? withPayment(visit, { ...payment, priceBefore: priceCents }) : visit,
        );
    }
}

export const undoPayment = (tx, id) => change(tx, "appointment", id, withoutLastPayment);

export const returnPayments = (tx, id) => change(tx, "appointment", id, withoutPayments);

const setPrice = (tx, id, priceCents) =>
    change(tx, "appointment", id, (visit) => withMoney(visit, { priceCents }));

/** `prices` are `{ id, priceCents }`. Returns what `restorePrices` needs: `{ id, priceBefore, priceSet }` for each. */
export async function setPrices(tx, prices) {
    const changes = [];
    for (const { id, priceCents } of prices) {
        changes.push({
            id,
            priceBefore: (await mustFind(tx, "appointment", id)).priceCents,
            priceSet: priceCents,
        });
        await setPrice(tx, id, priceCents);
    }
    return changes;
}

/** Leaves alone a price that has been changed, or paid, since. */
export async function restorePrices(tx, changes) {
    for (const { id, priceBefore, priceSet } of changes) {
        const visit = await tx.find("appointment", id);
        if (visit && visit.priceCents === priceSet && !isPaid(visit)) await setPrice(tx, id, priceBefore);
    }
}
