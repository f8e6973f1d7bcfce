import { addMonths, firstOf } from "./calendar.js";
import { range, sum } from "./lists.js";
import { fold } from "./text.js";
import { instantAt } from "./time.js";

export const EXPENSE_CATEGORIES = ["Aluguel", "Materiais", "Energia", "Água", "Internet", "Outros"];

/** "aluguel " is the category "Aluguel", not a new one. */
export const knownCategory = (typed, categories) =>
    categories.find((each) => fold(each) === fold(typed)) ?? typed;

/** A calendar month as dates, for expenses, and as instants in the business's zone, for visits. */
export function monthSpan(zone, date) {
    const month = firstOf(date, "month");
    const nextMonth = addMonths(month, 1);
    return { month, nextMonth, from: instantAt(zone, month), to: instantAt(zone, nextMonth) };
}

/** The one month or the twelve that a report on `date` covers. */
export const reportSpans = (zone, date, period) =>
    range(period === "year" ? 12 : 1).map((offset) =>
        monthSpan(zone, addMonths(firstOf(date, period), offset)),
    );

const withProfit = (figures) => ({ ...figures, profit: figures.revenue - figures.expenses });

const FIGURES = ["revenue", "expenses", "owed", "held"];

/** Adds profit and totals to `[{ month, revenue, expenses, owed, held }]`. */
export const profitReport = (months) => ({
    months: months.map(withProfit),
    total: withProfit(Object.fromEntries(FIGURES.map((name) => [name, sum(months, (each) => each[name])]))),
});
