import { useWatch } from "react-hook-form";
import { PIX_KEY_TYPES } from "../../core/pixKey";
import ChoiceField from "../inputs/ChoiceField";
import TextField from "../inputs/TextField";

const KEYPADS = { phone: "tel", cpf: "numeric", email: "email" };
const TYPES = Object.entries(PIX_KEY_TYPES).map(([type, { label }]) => [type, label]);

export default function PixFields() {
    const type = useWatch({ name: "pixKeyType" });
    return (
        <>
            <ChoiceField name="pixKeyType" label="Tipo da chave" options={TYPES} />
            <TextField
                name="pixKey"
                label="Chave Pix"
                icon="key-outline"
                inputMode={KEYPADS[type]}
                autoCapitalize="none"
                autoCorrect={false}
            />
            <TextField
                name="merchantName"
                label="Nome de quem recebe"
                icon="person-outline"
                autoCapitalize="words"
                hint="O código Pix leva as primeiras 25 letras."
            />
            <TextField name="merchantCity" label="Cidade" icon="location-outline" autoCapitalize="words" />
        </>
    );
}
