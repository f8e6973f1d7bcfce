import * as z from "zod";
import { PAYMENT_METHODS } from "../payments.js";
import { money } from "./fields.js";

export const amountField = money({ missing: "Digite o valor.", min: 1 });

/** Credit that is left or returned, or a visit's refund. */
export const moneyForm = z.object({
    amountCents: amountField,
    method: z.enum(Object.keys(PAYMENT_METHODS), "Escolha a forma de pagamento."),
    isStillOwed: z.boolean(),
});
