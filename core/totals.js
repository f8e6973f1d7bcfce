// An appointment's totals: how programs, and phones before 1.2, read and write its money. The app's own rules read
// the payments, so totals are turned into payments where they come in.
import { digestOf } from "./digest.js";
import { asEntered } from "./payments.js";
import { instant } from "./records.js";
import { isOn } from "./visits.js";

/**
 * `countedCents` is the part of the total that is payments already. The server writes it with the total, so a copy
 * that comes back shows what its sender added. `timesLowered` counts the uploads that took payments away.
 */
export const TOTAL_FIELDS = [
    "paymentStatus",
    "receivedCents",
    "paidAt",
    "paymentMethod",
    "countedCents",
    "timesLowered",
    "earlierPayments",
    "priceBeforePayment",
];

/** Release 1.1 kept up to twenty lines of "cents,method,instant": the total after each payment but the last. */
const EARLIER_TOTAL = /^(\d{1,8}),(pix|cash|card|other|),(.*)$/gm;
const MOST_EARLIER = 20;

export const receivedOf = ({ receivedCents, paymentStatus, priceCents }) =>
    receivedCents ?? (paymentStatus === "paid" ? priceCents : 0);

/**
 * A payment for each rise of a visit's total above `fromCents`. The ids are derived, so the server and each phone make
 * the same ones. Once the server has counted the visit, the date is part of the id, since an equal amount may have
 * been entered and removed before.
 */
export function paymentsInTotals(visit, fromCents = visit.countedCents ?? 0) {
    const received = receivedOf(visit);
    const earlier = [...String(visit.earlierPayments).matchAll(EARLIER_TOTAL)]
        .slice(-MOST_EARLIER)
        .map(([, cents, method, paidAt]) => [Number(cents), method, instant.safeParse(paidAt).data])
        .filter(([total]) => total < received);
    const payments = [];
    let counted = fromCents;
    for (const [total, method, paidAt] of [...earlier, [received, visit.paymentMethod, visit.paidAt]]) {
        if (total <= counted) continue;
        const occasion = [Number.isInteger(visit.countedCents) ? paidAt : null, visit.timesLowered];
        payments.push({
            id: digestOf(["total", visit.id, total, ...occasion], 32),
            businessId: visit.businessId,
            clientId: visit.clientId,
            appointmentId: visit.id,
            cents: total - counted,
            method: method || "other",
            paidAt: paidAt ?? visit.start,
            ...(!isOn(visit) && { isKept: true }),
        });
        counted = total;
    }
    return payments;
}

/** The totals of a visit that holds `heldCents`, given the `payments` made for it. Credit has no date or method. */
export function totalsFor(visit, heldCents, payments) {
    const isPaid = heldCents === visit.priceCents && (heldCents > 0 || visit.paymentStatus === "paid");
    const last = asEntered(payments).findLast(({ cents }) => cents > 0);
    const hasMoney = heldCents > 0 || isPaid;
    return {
        paymentStatus: isPaid ? "paid" : "unpaid",
        receivedCents: hasMoney && !isPaid ? heldCents : undefined,
        paidAt: hasMoney ? (last?.paidAt ?? visit.start) : null,
        paymentMethod: hasMoney ? (last?.method ?? "other") : null,
        countedCents: hasMoney || Number.isInteger(visit.countedCents) ? heldCents : undefined,
    };
}
