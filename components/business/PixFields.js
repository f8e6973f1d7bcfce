import { useFormContext, useWatch } from "react-hook-form";
import { formatPhone } from "../../core/phone";
import { normalizePixKey, PIX_KEY_TYPES, pixKeyDoubt } from "../../core/pixKey";
import { useSetup } from "../../store/runtime/book";
import Button from "../Button";
import ChoiceField from "../inputs/ChoiceField";
import TextField from "../inputs/TextField";
import Column from "../layout/Column";
import Note from "../Note";

const KEYPADS = { phone: "tel", cpf: "numeric", email: "email" };
const TYPES = Object.entries(PIX_KEY_TYPES).map(([type, { label }]) => [type, label]);

/** `ownPhone` is her WhatsApp number, for when the business isn't saved yet. */
export default function PixFields({ ownPhone }) {
    const { business } = useSetup();
    const ownKey = normalizePixKey("phone", formatPhone(ownPhone ?? business.whatsappPhone));
    const { setValue } = useFormContext();
    const [type, typed, confirmedKey] = useWatch({ name: ["pixKeyType", "pixKey", "confirmedKey"] });
    const doubt = pixKeyDoubt(type, typed, confirmedKey);

    function settle(answer) {
        setValue("pixKeyType", answer.type, { shouldDirty: true });
        setValue("confirmedKey", answer.key);
    }

    function fillOwnKey() {
        setValue("pixKey", formatPhone(ownKey), { shouldDirty: true });
        settle({ type: "phone", key: ownKey });
    }

    return (
        <>
            {ownKey && !typed && (
                <Column gap="xs">
                    <Button title="Usar meu celular" icon="phone-portrait-outline" onPress={fillOwnKey} />
                    <Note centered>{formatPhone(ownKey)}, se ele já é sua chave no banco.</Note>
                </Column>
            )}
            <ChoiceField name="pixKeyType" label="Tipo da chave" options={TYPES} />
            <TextField
                name="pixKey"
                label="Chave Pix"
                icon="key-outline"
                inputMode={KEYPADS[type]}
                autoCapitalize="none"
                autoCorrect={false}
                hint={doubt?.question}
            />
            {doubt?.answers.map((answer) => (
                <Button key={answer.type} title={answer.title} small onPress={() => settle(answer)} />
            ))}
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
