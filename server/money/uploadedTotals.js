// Turns the totals on uploaded appointments into payments, so that nothing behind the server's door reads them.
// An upload with `changes` comes from release 1.1, and one without is plain: a program's, or release 1.0's.
import { randomUUID } from "node:crypto";
import { totalCents } from "../../core/holdings.js";
import { isSameValue, pick, sortedBy, without } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { paymentsInTotals, receivedOf, TOTAL_FIELDS } from "../../core/totals.js";
import { findRecords, serverVersion } from "../sync/records.js";
import { readMoney } from "./totals.js";

const NOTHING = { paymentStatus: "unpaid", priceCents: 0 };

export const hasTotals = ({ type, data }) =>
    type === "appointment" && (data.paymentStatus !== undefined || Number.isInteger(data.receivedCents));

/** The data to store for an appointment. Its totals are the server's own, but only an upload can call a free visit paid. */
export const withStoredTotals = (data, stored) => ({
    ...without(
        data,
        TOTAL_FIELDS.filter((field) => data[field] !== null),
    ),
    paymentStatus: "unpaid",
    ...pick(stored ?? {}, TOTAL_FIELDS),
    ...(data.priceCents === 0 && pick(data, ["paymentStatus"])),
});

/** A program may know nothing of part payments: a changed `paymentStatus` decides, and otherwise a deposit stays. */
function plainTotal({ paymentStatus, receivedCents, priceCents }, stored) {
    const isPaid = paymentStatus === "paid";
    if (!paymentStatus || paymentStatus === stored.paymentStatus)
        return receivedCents ?? (isPaid ? priceCents : receivedOf(stored));
    if (isPaid) return Math.max(priceCents, receivedCents ?? 0);
    return receivedCents < priceCents ? (receivedCents ?? 0) : 0;
}

/** Takes `cents` off the payments that uploads made, the latest first. An amount is never edited, so a rest is a new one. */
function lowered(payments, cents) {
    const records = [];
    let left = cents;
    for (const payment of sortedBy(payments, ({ paidAt }) => paidAt).reverse()) {
        if (!payment.isFromUpload || left <= 0) continue;
        left -= payment.cents;
        records.push(serverVersion("payment", payment.id));
        const rest = pick(payment, [
            "clientId",
            "appointmentId",
            "method",
            "paidAt",
            "isKept",
            "isFromUpload",
        ]);
        if (left < 0) records.push(paymentRecord({ ...rest, id: randomUUID(), cents: -left }));
    }
    return records;
}

/** Dated just after a phone's own conversion of the same total, and so before anything that she has done to it. */
export const paymentRecord = (payment) => ({
    ...serverVersion("payment", payment.id, payment),
    updatedAt: 2,
});

/** The payments to add and delete for a plain upload of `visit`, which was `stored` and has these `payments`. */
function plainChanges(visit, stored, payments) {
    const { timesLowered } = stored;
    const [total, held] = [plainTotal(visit, stored), receivedOf(stored)];
    const paid = Math.max(held, totalCents(payments));
    if (total < held) return lowered(payments, paid - total);
    // An old copy still shows a payment that she has removed since, and must not bring it back.
    const shown = isSameValue(visit.timesLowered, timesLowered) ? (visit.countedCents ?? 0) : 0;
    return paymentsInTotals({ ...visit, receivedCents: total, timesLowered }, Math.max(paid, shown)).map(
        (payment) => paymentRecord({ ...payment, isFromUpload: true }),
    );
}

/**
 * A function that gives the payment records which one of these `uploads` implies, given the version that it meets.
 * A payment that exists, or that she has removed, is left as it is.
 */
export async function readImpliedPayments(trx, ownerId, uploads) {
    const { payments: stored } = await readMoney(trx, ownerId, uploads.filter(hasTotals));
    const sent = uploads.filter(({ type }) => type === "payment").map(({ id, data }) => ({ ...data, id }));
    const payments = new Map([...stored, ...sent].map((payment) => [payment.id, payment]));
    return async (upload, rival) => {
        const visit = { ...upload.data, id: upload.id, businessId: ownerId };
        const implied = upload.changes
            ? paymentsInTotals(visit).map(paymentRecord)
            : plainChanges(
                  visit,
                  rival?.data ?? NOTHING,
                  [...payments.values()].filter(({ appointmentId }) => appointmentId === visit.id),
              );
        const known = await findRecords(trx, ownerId, implied);
        return implied.filter(
            (record) => record.deleted || !(known.has(keyOf(record)) || payments.has(record.id)),
        );
    };
}
