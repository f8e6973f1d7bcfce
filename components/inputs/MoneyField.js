import TextField from "./TextField";

export default function MoneyField({ label, ...props }) {
    return (
        <TextField
            label={`${label} (R$)`}
            icon="cash-outline"
            inputMode="decimal"
            selectTextOnFocus
            {...props}
        />
    );
}
