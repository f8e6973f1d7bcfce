import * as edits from "../../data/edits/expenses";
import { expenseCategories, expensesOfMonth, readReport } from "../../data/queries/finance";
import { actionOf, useZone, writeBook } from "../runtime/book";
import { confirmThen } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

export const useExpenses = (date) => useQuery(expensesOfMonth, useZone(), date);

export const useExpenseCategories = () => useQuery(expenseCategories) ?? [];

export const useReport = (date, period) => useQuery(readReport, useZone(), date, period);

export const saveExpense = actionOf(edits.saveExpense);

export const deleteExpense = ({ id }) =>
    confirmThen(["Excluir esta despesa?", "Ela sai dos relatórios.", "Excluir"], () =>
        writeBook(edits.deleteExpense, id),
    );
