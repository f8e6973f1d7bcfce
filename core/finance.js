import { addMonths, daysFrom, firstOf, weekdayOf } from "./calendar.js";
import { range, sum } from "./lists.js";
import { fold } from "./text.js";
import { instantAt } from "./time.js";

export const EXPENSE_CATEGORIES = ["Aluguel", "Materiais", "Energia", "Água", "Internet", "Outros"];

/** "aluguel " is the category "Aluguel", not a new one. */
export const knownCategory = (typed, categories) =>
    categories.find((each) => fold(each) === fold(typed)) ?? typed;

/** From `first` up to `next`: as dates, for expenses, and as instants in the business's zone, for visits. */
const spanOf = (zone, first, next) => ({
    first,
    next,
    from: instantAt(zone, first),
    to: instantAt(zone, next),
});

export function monthSpan(zone, date) {
    const first = firstOf(date, "month");
    return spanOf(zone, first, addMonths(first, 1));
}

/** Weeks begin on Monday, and those at the month's ends are cut to it. */
function weekSpans(zone, date) {
    const { first, next } = monthSpan(zone, date);
    const starts = daysFrom(first, 31).filter((day) => day === first || (day < next && weekdayOf(day) === 1));
    return starts.map((start, index) => spanOf(zone, start, starts[index + 1] ?? next));
}

/** The parts of a report on `date`: a year's months, or a month's weeks. */
export const reportSpans = (zone, date, period) =>
    period === "year"
        ? range(12).map((offset) => monthSpan(zone, addMonths(firstOf(date, "year"), offset)))
        : weekSpans(zone, date);

const withProfit = (figures) => ({ ...figures, profit: figures.revenue - figures.expenses });

const FIGURES = ["revenue", "kept", "expenses"];

/** Adds profit and totals to `[{ first, next, revenue, kept, expenses }]`. What was `kept` is a part of the revenue. */
export const profitReport = (parts) => ({
    parts: parts.map(withProfit),
    total: withProfit(Object.fromEntries(FIGURES.map((name) => [name, sum(parts, (each) => each[name])]))),
});
