import { useController } from "react-hook-form";
import SwitchRow from "./SwitchRow";

export default function SwitchField({ name, ...props }) {
    const { field } = useController({ name });
    return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
