import { colors } from "../../theme";
import AppText from "../AppText";
import Column from "../layout/Column";
import Note from "../Note";

/** A field's label above it, and its error or hint below. */
export default function FieldFrame({ label, error, hint, style, children }) {
    return (
        <Column gap="xs" style={style}>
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
