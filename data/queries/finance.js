import { EXPENSE_CATEGORIES, monthSpan, profitReport, reportSpans } from "../../core/finance.js";
import { markedTwice } from "../../core/payments.js";
import { spanOfDays } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { MONEY_OF_VISIT, paymentsAsEntered } from "./payments.js";

export function expensesOfMonth(sql, zone, date) {
    const { first, next } = monthSpan(zone, date);
    return sql.records(
        "SELECT data FROM expense WHERE date >= ? AND date < ? ORDER BY date DESC, id",
        first,
        next,
    );
}

/** The usual categories, then her own. */
export async function expenseCategories(sql) {
    const used = await sql.rows("SELECT DISTINCT category FROM expense ORDER BY category");
    return [...new Set([...EXPENSE_CATEGORIES, ...used.map((row) => row.category)])];
}

/** A deleted client's debts are no longer charged, so they aren't counted either. */
export const DEBTS = `holding h INDEXED BY holdingOwed CROSS JOIN client c ON c.id = h.clientId
    WHERE h.owedCents > 0 AND c.deletedAt IS NULL`;

/** Who owes, how much, for how many visits and `since` when: the oldest debt first. */
export const debtors = (sql, limit) =>
    sql.rows(
        `SELECT c.id, c.data ->> 'name' AS name, total(h.owedCents) AS owedCents, count(*) AS visitCount,
            min(h.start) AS since
         FROM ${DEBTS} GROUP BY c.id ORDER BY since, c.id LIMIT ?`,
        limit,
    );

/** SQL for a sum over the visits that start in the span `value`. */
const ofVisits = (amount, table, condition) =>
    `(SELECT total(${amount}) FROM ${table} WHERE ${condition} AND start >= value ->> 'from' AND start < value ->> 'to')`;

const PRICED = ofVisits("priceCents", "appointment", "status = 'completed'");
const OWED = ofVisits("owedCents", "holding", "owedCents > 0");
const KEPT = ofVisits("keptCents", "holding", "keptCents > 0");

/**
 * Revenue is what completed visits hold, with what she `kept` of cancelled and missed ones, dated by their start.
 * `period` is "month" or "year". `owedCents` is all that is owed, whatever the period.
 */
export async function readReport(sql, zone, date, period) {
    const parts = await sql.rows(
        `SELECT value ->> 'first' AS first, value ->> 'next' AS next,
            ${PRICED} - ${OWED} + ${KEPT} AS revenue,
            ${KEPT} AS kept,
            (SELECT total(amountCents) FROM expense
                WHERE date >= value ->> 'first' AND date < value ->> 'next') AS expenses
         FROM json_each(?) ORDER BY key`,
        reportSpans(zone, date, period),
    );
    const { owedCents } = await sql.row(`SELECT total(h.owedCents) AS owedCents FROM ${DEBTS}`);
    return { period, owedCents, ...profitReport(parts) };
}

/** The ids, among those of these payments' visits, that may have been marked twice. */
async function doubtfulIds(sql, payments) {
    const visits = await sql.records(
        `SELECT json_set(a.data, ${MONEY_OF_VISIT}) AS data FROM appointment a WHERE a.id IN (
            SELECT appointmentId FROM payment CROSS JOIN holding USING (appointmentId) WHERE payment.id ${IN_LIST})`,
        payments.flatMap(({ ids }) => ids),
    );
    return new Set(visits.flatMap((visit) => markedTwice(visit)?.ids ?? []));
}

/** The latest payments that meet `condition`, as she entered them. One for several visits counts once in `limit`. */
async function latestPayments(sql, condition, params, limit) {
    const latest = await sql.rows(
        `SELECT min(id) AS firstId FROM payment WHERE ${condition}
         GROUP BY paidAt, coalesce(data ->> 'groupId', id) ORDER BY paidAt DESC, firstId DESC LIMIT ?`,
        ...params,
        limit,
    );
    const payments = await paymentsAsEntered(
        sql,
        latest.map(({ firstId }) => firstId),
    );
    const doubtful = await doubtfulIds(sql, payments);
    return payments
        .reverse()
        .map((payment) => ({ ...payment, isDoubtful: payment.ids.some((id) => doubtful.has(id)) }));
}

export const clientPayments = (sql, clientId, limit) =>
    latestPayments(sql, "clientId = ?", [clientId], limit);

const PAID_DURING = "paidAt >= ? AND paidAt < ?";

/** Entradas: the latest payments of a "day" or a "month", and the whole period's `{ method, cents }`, less refunds. */
export async function readTakings(sql, zone, date, period, limit) {
    const { from, to } = period === "day" ? spanOfDays(zone, date) : monthSpan(zone, date);
    const [byMethod, payments] = await Promise.all([
        sql.rows(
            `SELECT method, total(cents) AS cents FROM payment WHERE ${PAID_DURING} GROUP BY method ORDER BY 2 DESC`,
            from,
            to,
        ),
        latestPayments(sql, PAID_DURING, [from, to], limit),
    ]);
    const payers = await sql.rows(
        `SELECT id, data ->> 'name' AS name FROM client WHERE id ${IN_LIST}`,
        payments.map(({ clientId }) => clientId),
    );
    const names = new Map(payers.map(({ id, name }) => [id, name]));
    return {
        byMethod,
        payments: payments.map((payment) => ({ ...payment, clientName: names.get(payment.clientId) })),
    };
}
