import { remove, save } from "../writes.js";

export const saveExpense = (tx, expense) => save(tx, "expense", expense);

export const deleteExpense = (tx, id) => remove(tx, "expense", [id]);
