import { useController } from "react-hook-form";
import ClockInput from "./ClockInput";

export default function ClockField({ name, ...props }) {
    const { field, fieldState } = useController({ name });
    return <ClockInput value={field.value} onChange={field.onChange} error={fieldState.error} {...props} />;
}
