import { rejectionForm } from "../../core/forms/booking";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

export default function RejectionSheet({ request, ...sheet }) {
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
                hint="Ele vai na mensagem do WhatsApp."
                multiline
            />
        </FormSheet>
    );
}
