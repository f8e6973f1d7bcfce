import { useController } from "react-hook-form";
import Row from "../layout/Row";
import Chip from "./Chip";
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
            <Row wrap role="radiogroup" aria-label={label}>
                {options.map(([value, title]) => (
                    <Chip
                        key={value}
                        role="radio"
                        title={title}
                        isOn={value === field.value}
                        onPress={() => choose(value)}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}
