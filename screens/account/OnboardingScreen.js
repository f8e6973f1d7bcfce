import { useState } from "react";
import BusinessFields from "../../components/business/BusinessFields";
import CommonServicesField from "../../components/business/CommonServicesField";
import HoursFields from "../../components/business/HoursFields";
import PixFields from "../../components/business/PixFields";
import Button from "../../components/Button";
import Form from "../../components/inputs/Form";
import SubmitButton from "../../components/inputs/SubmitButton";
import { forgetUnsaved, useKeptChanges } from "../../components/inputs/useKeptUnsaved";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import HeroScreen from "../../components/layout/HeroScreen";
import { hoursForm, hoursValues, pixForm, pixValues } from "../../core/forms/business";
import { firstBusinessForm, firstBusinessValues } from "../../core/forms/firstRun";
import { range } from "../../core/lists";
import { normalizePixKey } from "../../core/pixKey";
import { guessZone } from "../../core/time";
import { signOut, useSession } from "../../store/account/session";
import { openBusiness } from "../../store/salon/setup";

/** What the Pix step took from her first answers doesn't outlive their correction. */
function followOnPix(pix, before, after) {
    const { merchantName, pixKeyType, pixKey } = pix.getValues();
    if (["", pixValues(before).merchantName].includes(merchantName))
        pix.setValue("merchantName", pixValues(after).merchantName);
    const isOldPhone = normalizePixKey(pixKeyType, pixKey) === before.whatsappPhone;
    if (isOldPhone && after.whatsappPhone !== before.whatsappPhone) pix.setValue("pixKey", "");
}

/** Three forms in a row. All stay alive, so going back loses nothing, and nor does closing the app. */
export default function OnboardingScreen() {
    const [step, setStep] = useState(0);
    const [answers, setAnswers] = useState({});
    const email = useSession((state) => state.email);
    const keys = range(3).map((index) => `${email}/first-run-${index}`);

    function goOn(values) {
        setAnswers({ ...answers, ...values });
        setStep(step + 1);
    }

    const pix = useTypedForm({
        schema: pixForm({ keyRequired: false }),
        values: pixValues({}),
        onSubmit: (values) => openBusiness({ ...answers, ...values }).then(() => keys.forEach(forgetUnsaved)),
    });
    const hours = useTypedForm({ schema: hoursForm, values: hoursValues([]), onSubmit: goOn });
    const business = useTypedForm({
        schema: firstBusinessForm,
        values: firstBusinessValues(guessZone()),
        onSubmit(values) {
            followOnPix(pix, answers, values);
            goOn(values);
        },
    });

    useKeptChanges(keys[0], business);
    useKeptChanges(keys[1], hours);
    useKeptChanges(keys[2], pix);

    const steps = [
        {
            form: business,
            fields: (
                <BusinessFields>
                    <CommonServicesField />
                </BusinessFields>
            ),
            title: "Seu negócio",
            text: "É assim que você aparece nas mensagens.",
        },
        {
            form: hours,
            fields: <HoursFields />,
            title: "Seus horários",
            text: "Dá para mudar depois, em Ajustes.",
        },
        {
            form: pix,
            fields: <PixFields ownPhone={answers.whatsappPhone} />,
            title: "Seu Pix",
            text: "A chave pode ficar para a primeira cobrança.",
        },
    ];
    const { form, fields, title, text } = steps[step];

    return (
        <Form key={step} form={form}>
            <HeroScreen
                title={title}
                subtitle={`Passo ${step + 1} de ${steps.length}. ${text}`}
                compact
                footer={<SubmitButton title={step < steps.length - 1 ? "Continuar" : "Abrir minha agenda"} />}
            >
                {fields}
                <Button
                    title={step > 0 ? "Voltar" : "Sair"}
                    kind="plain"
                    small
                    onPress={step > 0 ? () => setStep(step - 1) : signOut}
                />
            </HeroScreen>
        </Form>
    );
}
