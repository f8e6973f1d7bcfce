import { useFormState } from "react-hook-form";
import { BRAZIL_ZONES, zoneLabel } from "../../core/time";
import ChoiceField from "../inputs/ChoiceField";
import PhoneField from "../inputs/PhoneField";
import TextField from "../inputs/TextField";

/** `children` go between her phone and her time zone. */
export default function BusinessFields({ children }) {
    const { defaultValues } = useFormState();
    const zones = [...new Set([defaultValues.timezone, ...Object.keys(BRAZIL_ZONES)])];
    return (
        <>
            <TextField name="name" label="Nome do negócio" icon="storefront-outline" autoCapitalize="words" />
            <PhoneField name="whatsappPhone" label="Seu WhatsApp, com DDD" autoComplete="tel" />
            {children}
            <ChoiceField
                name="timezone"
                label="Fuso horário"
                hint="A agenda e as mensagens seguem este horário, onde quer que você esteja."
                options={zones.map((zone) => [zone, zoneLabel(zone)])}
            />
        </>
    );
}
