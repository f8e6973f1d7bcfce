import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { explain } from "../../store/errors";

/**
 * A form whose rules are one of core/forms' schemas. `submit` gives `onSubmit` the parsed values; if that
 * fails, the reason shows at its field or above the button, and everything typed stays.
 */
export function useTypedForm({ schema, values, onSubmit, mode }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: values, mode });
    const working = useRef(false);

    async function perform(action) {
        if (working.current) return;
        working.current = true;
        try {
            await action();
        } catch (error) {
            const { message, field } = explain(error);
            form.setError(field in values ? field : "root", { message }, { shouldFocus: true });
        }
        working.current = false;
    }

    return {
        ...form,
        perform,
        /** The parsed values of the fields that she changed, so that saving can't undo another phone's edit. */
        onlyChanged: (parsed) =>
            Object.fromEntries(Object.entries(parsed).filter(([name]) => form.getFieldState(name).isDirty)),
        isWorking: () => working.current,
        submit: () => form.handleSubmit((parsed) => perform(() => onSubmit(parsed)))(),
    };
}
