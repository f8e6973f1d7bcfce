import { rejectionForm } from "../../core/forms/booking";
import { usesPlaceholder } from "../../core/messaging/placeholders";
import { useSetup } from "../../store/book";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

export default function RejectionSheet({ request, ...sheet }) {
    const isSent = usesPlaceholder(useSetup().templates.booking_reject, "reason");
    return (
        <FormSheet
            title="Recusar este pedido?"
            message={request.clientName}
            schema={rejectionForm}
            values={{ reason: "" }}
            submit={{ title: "Recusar pedido" }}
            {...sheet}
        >
            <TextField
                name="reason"
                label="Motivo (opcional)"
                hint={
                    isSent
                        ? "Ele vai na mensagem do WhatsApp."
                        : "Ele não vai na mensagem, porque o seu modelo de recusa não tem o campo {motivo}."
                }
                multiline
            />
        </FormSheet>
    );
}
