import { useWatch } from "react-hook-form";
import Icon from "../../components/Icon";
import ChoiceField from "../../components/inputs/ChoiceField";
import ClockPicker from "../../components/inputs/ClockPicker";
import PhoneField from "../../components/inputs/PhoneField";
import SwitchField from "../../components/inputs/SwitchField";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import Notice from "../../components/Notice";
import { birthdayIn, parseBirthday } from "../../core/birthday";
import { clientForm, clientValues, newClientValues } from "../../core/forms/client";
import { greetingName } from "../../core/messaging/greeting";
import { registerAgain, saveClient, usePhoneOwners } from "../../store/clients/clients";
import { useAreaCode } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";

const PICKER_YEAR = 1992;

/** For a client whose number someone else has too. */
function RecipientField({ client }) {
    const others = usePhoneOwners(client.phone ?? null).filter(
        ({ id, messagesTo }) => id !== client.id && !messagesTo,
    );
    return (
        others.length > 0 && (
            <ChoiceField
                name="messagesTo"
                label="Quem lê as mensagens deste número"
                options={[[null, client.name], ...others.map(({ id, name }) => [id, name])]}
            />
        )
    );
}

/** Edits `client`, or adds one, starting from the name or number that she `searched` for, or from a deleted `former` record. */
export default function ClientFormScreen({ navigation, route }) {
    const { client, former, searched = "" } = route.params;
    const areaCode = useAreaCode();
    const { today } = useSalonClock();

    const form = useTypedForm({
        schema: clientForm({ areaCode, today }),
        values: client || former ? clientValues(client ?? former) : newClientValues(searched),
        isEdit: Boolean(client),
        async onSubmit(fields) {
            const id = await (former ? registerAgain(fields, former) : saveClient(fields, client));
            if (id) navigation.popTo("Client", { id });
        },
    });
    const birthday = parseBirthday(useWatch({ control: form.control, name: "birthday" }), today) ?? {
        birthDay: 1,
        birthMonth: 1,
    };

    /** The greeting follows the name until she writes her own. */
    function followName(typed, before) {
        if (form.getValues("greeting") === greetingName(before))
            form.setValue("greeting", greetingName(typed));
    }

    const calendar = (
        <ClockPicker
            mode="date"
            label="Escolher no calendário"
            value={birthdayIn(birthday.birthYear ?? PICKER_YEAR, birthday)}
            onChange={(date) =>
                form.setValue("birthday", date.split("-").reverse().join("/"), { shouldDirty: true })
            }
        >
            <Icon name="calendar-outline" />
        </ClockPicker>
    );

    return (
        <FormScreen title={client ? "Editar cliente" : "Adicionar cliente"} form={form}>
            <Notice
                text={
                    former &&
                    "Os horários e os pagamentos passam para este novo cadastro. Preencha o que foi apagado."
                }
            />
            <TextField
                name="name"
                label="Nome"
                icon="person-outline"
                autoCapitalize="words"
                autoFocus={!client}
                onTyped={followName}
            />
            <PhoneField name="phone" areaCode={areaCode} />
            {client && <RecipientField client={client} />}
            <TextField
                name="greeting"
                label="Chamar de"
                icon="happy-outline"
                autoCapitalize="words"
                hint="É o nome que vai nas mensagens."
            />
            <TextField
                name="birthday"
                label="Aniversário"
                icon="gift-outline"
                inputMode="numeric"
                hint="Dia e mês, como 14/05 ou 1405. O ano é opcional."
                trailing={calendar}
            />
            <TextField name="notes" label="Observações" multiline />
            <SwitchField
                name="paysMonthly"
                title="Paga no fim do mês"
                detail="Só entra em Cobranças no último dia do mês."
            />
            <SwitchField
                name="wantsNoNews"
                title="Não quer novidades"
                detail="Fica fora de Enviar para várias."
            />
            {client && (
                <SwitchField
                    name="isNotCalledBack"
                    title="Não chamar de volta"
                    detail="Fica fora de Hora de voltar."
                />
            )}
        </FormScreen>
    );
}
