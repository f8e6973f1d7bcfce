import { useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import FieldFrame from "./FieldFrame";
import PillInput from "./PillInput";

export default function TextField({ name, label, hint, onTyped, inputRef, ...props }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name });

    const input = useRef(null);
    useImperativeHandle(ref, () => input.current, []);
    useImperativeHandle(inputRef, () => input.current, []);

    function change(text) {
        onChange(text);
        onTyped?.(text, value);
    }

    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <PillInput
                ref={input}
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
