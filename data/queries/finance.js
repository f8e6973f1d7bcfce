import { EXPENSE_CATEGORIES, monthSpan, profitReport, reportSpans } from "../../core/finance.js";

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
const ofVisits = (amount, table, condition) =>
    `(SELECT total(${amount}) FROM ${table} WHERE ${condition} AND start >= value ->> 'from' AND start < value ->> 'to')`;

const PRICED = ofVisits("priceCents", "appointment", "status = 'completed'");
const OWED = ofVisits("owedCents", "holding", "owedCents > 0");
const KEPT = ofVisits("keptCents", "holding", "keptCents > 0");

/**
 * Revenue is what completed visits hold, with what she `kept` of cancelled and missed ones, dated by their start.
 * `period` is "month" or "year".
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
    return { period, ...profitReport(parts) };
}
