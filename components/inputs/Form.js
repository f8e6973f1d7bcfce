import { createContext } from "react";
import { FormProvider } from "react-hook-form";

export const SubmitContext = createContext(null);

/** Gives a form from `useTypedForm` to the fields and the SubmitButton inside. */
export default function Form({ form, children }) {
    return (
        <FormProvider {...form}>
            <SubmitContext value={form.submit}>{children}</SubmitContext>
        </FormProvider>
    );
}
