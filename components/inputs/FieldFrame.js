import { colors } from "../../theme";
import AppText from "../AppText";
import Column from "../layout/Column";
import Note from "../Note";
import { useListedInError } from "./fieldsInError";

/** A field's label above it, and its error or hint below. `spoken` is a fuller name, for away from the field. */
export default function FieldFrame({ label, spoken = label, error, hint, style, children }) {
    const view = useListedInError(spoken, Boolean(error));
    return (
        <Column ref={view} gap="xs" style={style}>
            <AppText variant="label" color={colors.accent}>
                {label}
            </AppText>
            {children}
            {error ? (
                <Note color={colors.danger} role="alert" aria-live="polite">
                    {error.message}
                </Note>
            ) : (
                Boolean(hint) && <Note>{hint}</Note>
            )}
        </Column>
    );
}
