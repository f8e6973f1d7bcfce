import { createContext, useState } from "react";
import { FormProvider } from "react-hook-form";
import ErrorRecheck from "./ErrorRecheck";
import { createFieldsInError, FieldsInErrorContext } from "./fieldsInError";

export const SubmitContext = createContext(null);

/** Gives a form from `useTypedForm` to the fields and the SubmitButton inside. */
export default function Form({ form, children }) {
    const [fieldsInError] = useState(createFieldsInError);
    return (
        <FormProvider {...form}>
            <ErrorRecheck />
            <FieldsInErrorContext value={fieldsInError}>
                <SubmitContext value={form.submit}>{children}</SubmitContext>
            </FieldsInErrorContext>
        </FormProvider>
    );
}
