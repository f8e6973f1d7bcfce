import { addressForm } from "../../core/forms/business";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

export default function AddressSheet(sheet) {
    return (
        <FormSheet
            title="Falta o seu endereço"
            message="Escreva uma vez, e ele já vai nas próximas mensagens."
            schema={addressForm}
            values={{ address: "" }}
            submit={{ title: "Salvar e continuar" }}
            {...sheet}
        >
            <TextField
                name="address"
                label="Endereço"
                icon="location-outline"
                autoComplete="street-address"
                autoFocus
            />
        </FormSheet>
    );
}
