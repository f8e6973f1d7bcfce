import * as z from "zod";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { formatQuantity, MOVEMENT_REASONS, parseQuantity } from "../stock.js";
import { filledIn, money, words } from "./fields.js";

const amountOfStock = (missing) =>
    filledIn({ missing, blank: 0 }, (text, refuse) => {
        const amount = parseQuantity(text);
        if (amount === null) return refuse("Quantidade inválida. Escreva como 2 ou 0,5, com até três casas.");
        return amount > LIMITS.quantity ? refuse("A quantidade vai até um milhão.") : amount;
    });
const quantity = amountOfStock();

export const productForm = z.object({
    name: words(LIMITS.name, { missing: "Digite o nome do produto." }),
    unit: words(LIMITS.label, { missing: "Digite a unidade: un, ml, g…" }),
    quantity,
    minQuantity: quantity,
    unitCostCents: money(),
});

/** A new product may start with none, but a cleared field must not throw away a count. */
export const savedProductForm = productForm.extend({
    quantity: amountOfStock("Digite a quantidade, ou 0 se acabou."),
});

export const productValues = (product) => ({
    name: product?.name ?? "",
    unit: product?.unit ?? "un",
    quantity: product ? formatQuantity(product.quantity) : "",
    minQuantity: product ? formatQuantity(product.minQuantity) : "",
    unitCostCents: product ? formatAmount(product.unitCostCents) : "",
});

export const movementForm = z
    .object({
        sign: z.literal([-1, 1]),
        amount: quantity.refine((amount) => amount > 0, "Digite uma quantidade maior que zero."),
        reason: z.enum(Object.keys(MOVEMENT_REASONS)),
    })
    .transform(({ sign, amount, reason }) => ({ delta: sign * amount, reason }));
