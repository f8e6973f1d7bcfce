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
import { change, mustFind } from "../writes.js";

const mustFindAll = (tx, ids) => Promise.all(ids.map((id) => mustFind(tx, "appointment", id)));

/** Takes `amountCents`, or all that is owed, for these visits. `shareOut` says what another amount means. */
export async function receivePayment(tx, ids, { method, ...amount }) {
    const unpaid = (await mustFindAll(tx, ids)).filter(isChargeable);
    if (unpaid.length === 0) throw new Refusal("Este valor já está marcado como pago.");
    for (const { visit, cents } of shareOut(unpaid, amount)) {
        const paid = cents > 0 ? withPayment(visit, { cents, method, paidAt: toIso(tx.now) }) : visit;
        await change(tx, "appointment", visit.id, () => paid);
    }
}

export const undoPayment = (tx, id) => change(tx, "appointment", id, withoutLastPayment);

export const returnPayments = (tx, id) => change(tx, "appointment", id, withoutPayments);

/** `prices` are `{ id, priceCents }`. */
export async function setPrices(tx, prices) {
    for (const { id, priceCents } of prices)
        await change(tx, "appointment", id, (visit) => withMoney(visit, { priceCents }));
}
