import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { changedValues } from "../../core/forms/changes";
import { explain } from "../../store/runtime/errors";

/**
 * A form whose rules are one of core/forms' schemas. `submit` gives `onSubmit` the parsed values; if that
 * fails, the reason shows at its field or above the button, and everything typed stays. With `isEdit` it gives
 * only what she changed, so that saving can't undo another phone's edit, and all the values as a second argument.
 * `submitTo(action)` does the same for a second button.
 */
export function useTypedForm({ schema, values, onSubmit, isEdit, mode }) {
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

    const submitTo = (action) =>
        form.handleSubmit((parsed) => {
            const opened = isEdit && schema.safeParse(form.formState.defaultValues).data;
            return perform(() => action(opened ? changedValues(opened, parsed) : parsed, parsed));
        })();

    return {
        ...form,
        perform,
        isWorking: () => working.current,
        submit: () => submitTo(onSubmit),
        submitTo,
    };
}
