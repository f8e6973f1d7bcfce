import { useController } from "react-hook-form";
import Choices from "./Choices";
import FieldFrame from "./FieldFrame";

/** One of a few. `options` are `[value, title]` pairs. */
export default function ChoiceField({ name, label, hint, options, onChosen }) {
    const { field, fieldState } = useController({ name });

    function choose(value) {
        field.onChange(value);
        onChosen?.(value);
    }

    return (
        <FieldFrame label={label} hint={hint} error={fieldState.error}>
            <Choices label={label} options={options} value={field.value} onChange={choose} />
        </FieldFrame>
    );
}
