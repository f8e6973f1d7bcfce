import { moneyForm } from "../../core/forms/payment";
import { formatAmount } from "../../core/money";
import { PAYMENT_METHODS } from "../../core/payments";
import ChoiceField from "../inputs/ChoiceField";
import MoneyField from "../inputs/MoneyField";
import SwitchField from "../inputs/SwitchField";
import FormSheet from "./FormSheet";

/** Asks for an amount and its method: credit that is left or returned, or a visit's refund. */
export default function MoneySheet({ amountCents, mayStayOwed, ...sheet }) {
    const values = {
        amountCents: amountCents ? formatAmount(amountCents) : "",
        method: "pix",
        isStillOwed: false,
    };
    return (
        <FormSheet schema={moneyForm} values={values} {...sheet}>
            <MoneyField name="amountCents" label="Valor" autoFocus={!amountCents} />
            <ChoiceField name="method" label="Forma" options={Object.entries(PAYMENT_METHODS)} />
            {mayStayOwed && (
                <SwitchField
                    name="isStillOwed"
                    title="Continua devendo"
                    detail="Se não, o preço baixa o mesmo tanto."
                />
            )}
        </FormSheet>
    );
}
