import PasswordField from "../../components/inputs/PasswordField";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import Note from "../../components/Note";
import { passwordChangeForm } from "../../core/forms/account";
import { changePassword } from "../../store/account/session";

export default function PasswordScreen({ navigation }) {
    const form = useTypedForm({
        schema: passwordChangeForm,
        values: { currentPassword: "", password: "" },
        onSubmit: (fields) => changePassword(fields).then(navigation.goBack),
    });
    return (
        <FormScreen title="Trocar senha" form={form}>
            <PasswordField name="currentPassword" label="Senha atual" autoFocus />
            <PasswordField label="Nova senha" isNew onSubmitEditing={form.submit} />
            <Note>Este aparelho continua conectado. Nos outros, você entra de novo com a nova senha.</Note>
        </FormScreen>
    );
}
