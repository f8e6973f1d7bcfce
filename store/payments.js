import { lastOwnCharge } from "../core/messaging/drafts";
import { formatMoney } from "../core/money";
import { PAYMENT_METHODS, totalPrice } from "../core/visits";
import * as edits from "../data/edits/appointments";
import { updateBusiness } from "../data/edits/setup";
import { actionOf, currentSetup, writeBook } from "./book";
import { ask, choose } from "./sheets";

export const STILL_OWING = "owing";

/**
 * Asks what a payment needs: its method, unless given, and which amount is final when the one charged isn't
 * the price. Resolves to the payment, to STILL_OWING if `mayOwe`, or to undefined when she backs out.
 */
export async function askPayment(
    visits,
    { method, amountCents = lastOwnCharge(visits)?.amountCents, mayOwe } = {},
) {
    const price = totalPrice(visits);
    const options = Object.entries(PAYMENT_METHODS).map(([value, label]) => ({ value, label }));
    if (mayOwe) options.push({ value: STILL_OWING, label: "Ainda não pagou", kind: "plain" });
    const chosen = method ?? (await choose("Como foi pago?", formatMoney(price), options));
    if (!chosen || chosen === STILL_OWING) return chosen;
    if ((amountCents ?? price) === price) return { method: chosen };

    const priceCents = await choose(
        "Qual é o valor final?",
        "A cobrança saiu com um valor diferente do atendimento.",
        [
            { value: amountCents, label: `${formatMoney(amountCents)} (cobrado)` },
            { value: price, label: `${formatMoney(price)} (atendimento)` },
        ],
    );
    return priceCents === undefined ? undefined : { method: chosen, priceCents };
}

/** Resolves to whether the visits were marked. */
export async function markPaid(visits, known) {
    const payment = await askPayment(visits, known);
    if (payment)
        await writeBook(
            edits.markPaid,
            visits.map((visit) => visit.id),
            payment,
        );
    return Boolean(payment);
}

export const undoPayment = actionOf(edits.undoPayment);

/** The PIX sheet, after asking for a key if there is none. */
export async function chargeWithPix(visit) {
    if (currentSetup().business.pixKey || (await ask("pixKey", { onSave: actionOf(updateBusiness) }))) {
        await ask("charge", { visitId: visit.id });
    }
}
