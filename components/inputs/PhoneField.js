import { useWatch } from "react-hook-form";
import { formatPhone, normalizePhone } from "../../core/phone";
import TextField from "./TextField";

/** Shows the number that will be saved, since a missing area code or ninth digit is filled in. */
export default function PhoneField({ name, areaCode, ...props }) {
    const typed = useWatch({ name });
    const phone = typed && normalizePhone(typed, areaCode);
    return (
        <TextField
            name={name}
            label="Telefone (WhatsApp)"
            icon="logo-whatsapp"
            inputMode="tel"
            hint={phone && `Será salvo como ${formatPhone(phone)}`}
            {...props}
        />
    );
}
