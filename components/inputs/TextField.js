import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import PillInput from "./PillInput";

export default function TextField({ name, label, hint, onTyped, frameStyle, ...props }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name });

    function change(text) {
        onChange(text);
        onTyped?.(text, value);
    }

    return (
        <FieldFrame label={label} error={error} hint={hint} style={frameStyle}>
            <PillInput
                ref={ref}
                label={label}
                value={value}
                isInvalid={Boolean(error)}
                onChangeText={change}
                onBlur={onBlur}
                {...props}
            />
        </FieldFrame>
    );
}
