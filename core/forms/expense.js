import * as z from "zod";
import { knownCategory } from "../finance.js";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { date, money, words } from "./fields.js";

export const expenseForm = (categories) =>
    z.object({
        amountCents: money({ missing: "Digite o valor.", min: 1 }),
        category: words(LIMITS.label, { missing: "Escolha ou escreva uma categoria." }).transform((typed) =>
            knownCategory(typed, categories),
        ),
        date,
        description: words(LIMITS.description),
    });

export const expenseValues = (expense) => ({
    amountCents: expense.amountCents ? formatAmount(expense.amountCents) : "",
    category: expense.category ?? "",
    date: expense.date,
    description: expense.description ?? "",
});
