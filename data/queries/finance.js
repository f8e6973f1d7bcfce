import { EXPENSE_CATEGORIES, monthSpan, profitReport, reportSpans } from "../../core/finance.js";
import { IS_EARNED, IS_OWING, RECEIVED } from "./visits.js";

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

/** SQL for a sum over the visits that start in the span `value`. */
const ofVisits = (amount, condition) => `(SELECT total(${amount}) FROM appointment
    WHERE ${condition} AND start >= value ->> 'from' AND start < value ->> 'to')`;

/**
 * Revenue is what was completed and paid, dated by its start. `owed` is what completed visits still lack, and
 * `held` is all that she has received outside the revenue. `period` is "month" or "year".
 */
export async function readReport(sql, zone, date, period) {
    const parts = await sql.rows(
        `SELECT value ->> 'first' AS first, value ->> 'next' AS next,
            ${ofVisits("priceCents", IS_EARNED)} AS revenue,
            ${ofVisits(`priceCents - ${RECEIVED}`, IS_OWING)} AS owed,
            ${ofVisits(`${RECEIVED} - iif(${IS_EARNED}, priceCents, 0)`, "TRUE")} AS held,
            (SELECT total(amountCents) FROM expense
                WHERE date >= value ->> 'first' AND date < value ->> 'next') AS expenses
         FROM json_each(?) ORDER BY key`,
        reportSpans(zone, date, period),
    );
    return { period, ...profitReport(parts) };
}
