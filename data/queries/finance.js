import { EXPENSE_CATEGORIES, monthSpan, profitReport, reportSpans } from "../../core/finance.js";
import { IS_EARNED } from "./visits.js";

export function expensesOfMonth(sql, zone, date) {
    const { month, nextMonth } = monthSpan(zone, date);
    return sql.records(
        "SELECT data FROM expense WHERE date >= ? AND date < ? ORDER BY date DESC, id",
        month,
        nextMonth,
    );
}

/** The usual categories, then her own. */
export async function expenseCategories(sql) {
    const used = await sql.rows("SELECT DISTINCT category FROM expense ORDER BY category");
    return [...new Set([...EXPENSE_CATEGORIES, ...used.map((row) => row.category)])];
}

/** Revenue is what was completed and paid, dated by its start. `period` is "month" or "year". */
export async function readReport(sql, zone, date, period) {
    const months = await sql.rows(
        `SELECT value ->> 'month' AS month,
            (SELECT total(priceCents) FROM appointment WHERE ${IS_EARNED}
                AND start >= value ->> 'from' AND start < value ->> 'to') AS revenue,
            (SELECT total(amountCents) FROM expense
                WHERE date >= value ->> 'month' AND date < value ->> 'nextMonth') AS expenses
         FROM json_each(?) ORDER BY month`,
        reportSpans(zone, date, period),
    );
    return profitReport(months);
}
