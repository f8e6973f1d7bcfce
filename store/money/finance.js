import * as edits from "../../data/edits/expenses";
import {
    debtors,
    expenseCategories,
    expensesOfMonth,
    readReport,
    readTakings,
} from "../../data/queries/finance";
import { actionOf, useZone, writeBook } from "../runtime/book";
import { confirmThen } from "../runtime/sheets";
import { usePagedQuery, usePaging, useQuery } from "../runtime/useQuery";

export const useExpenses = (date) => useQuery(expensesOfMonth, useZone(), date);

export const useExpenseCategories = () => useQuery(expenseCategories) ?? [];

export const useReport = (date, period) => useQuery(readReport, useZone(), date, period);

export const useDebtors = () => usePagedQuery(debtors);

export function useTakings(date, period) {
    const [limit, moreAfter] = usePaging();
    const takings = useQuery(readTakings, useZone(), date, period, limit);
    return { ...takings, loadMore: () => moreAfter(takings?.payments) };
}

export const saveExpense = actionOf(edits.saveExpense);

export const deleteExpense = ({ id }) =>
    confirmThen(["Excluir esta despesa?", "Ela sai dos relatórios.", "Excluir"], () =>
        writeBook(edits.deleteExpense, id),
    );
