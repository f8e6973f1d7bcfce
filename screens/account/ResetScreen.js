import { useState } from "react";
import Button from "../../components/Button";
import EmailField from "../../components/inputs/EmailField";
import Form from "../../components/inputs/Form";
import PasswordField from "../../components/inputs/PasswordField";
import SubmitButton from "../../components/inputs/SubmitButton";
import TextField from "../../components/inputs/TextField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import HeroScreen from "../../components/layout/HeroScreen";
import Notice from "../../components/Notice";
import { resetForm, resetRequestForm } from "../../core/forms/account";
import { requestResetCode, resetPassword } from "../../store/account/session";

const MAILED = "Se este e-mail tiver conta, o código chega em instantes e vale por 15 minutos.";
const HELD = "Digite o último código que você recebeu. Ele vale por 15 minutos.";
const NO_MAIL = "Este servidor não envia e-mails. Peça o código a quem cuida dele e digite-o aqui.";

export default function ResetScreen({ navigation, route }) {
    const [notice, setNotice] = useState(null);
    const askForCode = async ({ email }) => setNotice((await requestResetCode(email)) ? MAILED : NO_MAIL);
    const form = useTypedForm({
        schema: notice ? resetForm : resetRequestForm,
        values: { email: route.params.email, code: "", password: "" },
        onSubmit: notice ? resetPassword : askForCode,
    });

    function askAgain() {
        form.reset({ ...form.getValues(), code: "" });
        setNotice(null);
    }

    function typeHeldCode() {
        form.reset(form.getValues());
        setNotice(HELD);
    }

    return (
        <Form form={form}>
            <HeroScreen title="Nova senha" subtitle="Você recebe um código e escolhe outra senha." compact>
                <EmailField />
                {notice && (
                    <>
                        <Notice text={notice} />
                        <TextField
                            name="code"
                            label="Código"
                            icon="keypad-outline"
                            inputMode="numeric"
                            autoComplete="one-time-code"
                        />
                        <PasswordField label="Nova senha" isNew />
                    </>
                )}
                <SubmitButton title={notice ? "Salvar senha e entrar" : "Pedir código"} />
                <Button
                    title={notice ? "Pedir outro código" : "Já tenho um código"}
                    kind="plain"
                    small
                    onPress={notice ? askAgain : typeHeldCode}
                />
                <Button title="Voltar" kind="plain" small onPress={() => navigation.goBack()} />
            </HeroScreen>
        </Form>
    );
}
