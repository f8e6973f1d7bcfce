import { useWatch } from "react-hook-form";
import { missingPhoneForm } from "../../core/forms/client";
import { normalizePhone } from "../../core/phone";
import { joinList } from "../../core/text";
import { usePhoneOwners } from "../../store/clients/clients";
import { useAreaCode } from "../../store/runtime/book";
import Button from "../Button";
import PhoneField from "../inputs/PhoneField";
import Notice from "../Notice";
import FormSheet from "./FormSheet";

/** Told while she types, because no question may come between the tap and the chat. */
function SharedPhoneNotice({ client, areaCode }) {
    const owners = usePhoneOwners(normalizePhone(useWatch({ name: "phone" }), areaCode));
    const names = joinList(owners.filter(({ id }) => id !== client.id).map(({ name }) => name));
    return <Notice text={names && `Este número também é de ${names}.`} />;
}

export default function PhoneSheet({ client, onPickChat, ...sheet }) {
    const areaCode = useAreaCode();
    return (
        <FormSheet
            title="Falta o telefone"
            message={`Qual é o WhatsApp de ${client.name}?`}
            schema={missingPhoneForm(areaCode)}
            values={{ phone: "" }}
            submit={{ title: "Salvar e abrir o WhatsApp", kind: "chat" }}
            after={
                onPickChat && (
                    <Button
                        title="Escolher a conversa no WhatsApp"
                        kind="plain"
                        onPress={() => onPickChat().then(sheet.answer)}
                    />
                )
            }
            {...sheet}
        >
            <PhoneField name="phone" areaCode={areaCode} autoFocus />
            <SharedPhoneNotice client={client} areaCode={areaCode} />
        </FormSheet>
    );
}
