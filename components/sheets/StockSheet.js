import { useFormContext } from "react-hook-form";
import { movementForm } from "../../core/forms/product";
import { MOVEMENT_REASONS, quantityWords } from "../../core/stock";
import ChoiceField from "../inputs/ChoiceField";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

const SIGNS = [
    [-1, "Saída (−)"],
    [1, "Entrada (+)"],
];
const SIGN_OF_REASON = { use: -1, purchase: 1 };

/** A use always goes out and a purchase always comes in, so choosing one sets the other. */
function MovementFields({ unit }) {
    const { setValue, getValues } = useFormContext();
    const followSign = (sign) =>
        getValues("reason") !== "adjust" && setValue("reason", sign > 0 ? "purchase" : "use");
    const followReason = (reason) => setValue("sign", SIGN_OF_REASON[reason] ?? getValues("sign"));
    return (
        <>
            <ChoiceField name="sign" label="Movimento" options={SIGNS} onChosen={followSign} />
            <TextField
                name="amount"
                label={`Quantidade (${unit})`}
                icon="cube-outline"
                inputMode="decimal"
                selectTextOnFocus
            />
            <ChoiceField
                name="reason"
                label="Motivo"
                options={Object.entries(MOVEMENT_REASONS)}
                onChosen={followReason}
            />
        </>
    );
}

export default function StockSheet({ product, ...sheet }) {
    return (
        <FormSheet
            title="Ajustar estoque"
            message={`${product.name}: ${quantityWords(product)}`}
            schema={movementForm}
            values={{ sign: -1, amount: "1", reason: "use" }}
            submit={{ title: "Registrar" }}
            {...sheet}
        >
            <MovementFields unit={product.unit} />
        </FormSheet>
    );
}
