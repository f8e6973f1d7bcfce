import * as z from "zod";
import { knownCategory } from "../finance.js";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { date, money, refuseField, skippingHidden, words } from "./fields.js";

/** The choice that stands for a category of her own, typed in `ownCategory`. */
export const OWN_CATEGORY = "";

const unusedOwnCategory = ({ category }) => category !== OWN_CATEGORY && { ownCategory: "" };

export const expenseForm = (categories) =>
    skippingHidden(
        unusedOwnCategory,
        z.object({
            amountCents: money({ missing: "Digite o valor.", min: 1 }),
            category: z.string("Escolha uma categoria."),
            ownCategory: words(LIMITS.label),
            date,
            description: words(LIMITS.description),
        }),
    ).transform(({ category, ownCategory, ...expense }, context) => {
        const name = category || knownCategory(ownCategory, categories);
        return name
            ? { ...expense, category: name }
            : refuseField(context, "ownCategory", "Digite o nome da categoria.");
    });

export const expenseValues = (expense) => ({
    amountCents: expense.amountCents ? formatAmount(expense.amountCents) : "",
    category: expense.category ?? null,
    ownCategory: "",
    date: expense.date,
    description: expense.description ?? "",
});
