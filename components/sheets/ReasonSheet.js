import { reasonForm } from "../../core/forms/booking";
import { labelOf } from "../../core/messaging/kinds";
import { useSendsReason } from "../../store/messages/templates";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

/** Asks for the reason that a message of this `kind` gives. */
export default function ReasonSheet({ kind, reason, ...sheet }) {
    const unsent = `Ele não vai na mensagem, porque o seu modelo de ${labelOf({ kind }).toLowerCase()} não tem o campo {motivo}.`;
    const isSent = useSendsReason(kind);
    return (
        <FormSheet schema={reasonForm} values={{ reason: reason ?? "" }} {...sheet}>
            <TextField
                name="reason"
                label="Motivo (opcional)"
                hint={isSent ? "Ele vai na mensagem do WhatsApp." : unsent}
                multiline
            />
        </FormSheet>
    );
}
