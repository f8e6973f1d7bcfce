import { useState } from "react";
import Button from "../../components/Button";
import EmailField from "../../components/inputs/EmailField";
import Form from "../../components/inputs/Form";
import PasswordField from "../../components/inputs/PasswordField";
import SubmitButton from "../../components/inputs/SubmitButton";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import HeroScreen from "../../components/layout/HeroScreen";
import Row from "../../components/layout/Row";
import Notice from "../../components/Notice";
import { signInForm, signUpForm } from "../../core/forms/account";
import { signIn, signUp, useSession } from "../../store/account/session";
import { preferences } from "../../store/runtime/preferences";

/** Sign-in and sign-up share their two fields, so what she typed stays when she switches. */
export default function CredentialsScreen({ navigation }) {
    const { email, notice } = useSession();
    const [isNew, setNew] = useState(!email && !preferences().hasHadAccount);
    const form = useTypedForm({
        schema: isNew ? signUpForm : signInForm,
        values: { email, password: "" },
        onSubmit: isNew ? signUp : signIn,
    });

    function switchMode() {
        form.clearErrors();
        setNew(!isNew);
    }

    return (
        <Form form={form}>
            <HeroScreen
                title={isNew ? "Vamos começar?" : "Que bom te ver!"}
                subtitle="Sua agenda, com o WhatsApp a um toque."
            >
                <Notice text={notice} />
                <EmailField />
                <PasswordField isNew={isNew} onSubmitEditing={form.submit} />
                <SubmitButton title={isNew ? "Criar conta" : "Entrar"} />
                <Row wrap style={{ justifyContent: "space-around" }}>
                    <Button
                        title={isNew ? "Já tenho conta" : "Criar uma conta"}
                        kind="plain"
                        small
                        onPress={switchMode}
                    />
                    {!isNew && (
                        <Button
                            title="Esqueci a senha"
                            kind="plain"
                            small
                            onPress={() => navigation.navigate("Reset", { email: form.getValues("email") })}
                        />
                    )}
                </Row>
            </HeroScreen>
        </Form>
    );
}
