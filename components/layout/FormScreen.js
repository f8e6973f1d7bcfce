import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useAskBeforeClosing } from "../../store/runtime/leaving";
import { confirm } from "../../store/runtime/sheets";
import Button from "../Button";
import Form from "../inputs/Form";
import SubmitButton from "../inputs/SubmitButton";
import Notice from "../Notice";
import Scroll from "./Scroll";
import StackScreen from "./StackScreen";

/**
 * A form from `useTypedForm` as a whole screen. Leaving with unsaved changes asks first.
 * `removal` is `{ title, action }`; its action resolves to whether the record is gone. `pinned` stays in view above,
 * and `notice` is a sentence beside Salvar.
 */
export default function FormScreen({ title, form, removal, pinned, notice, children }) {
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });

    useAskBeforeClosing(isDirty);
    usePreventRemove(isDirty, async ({ data }) => {
        const question = [
            "Sair sem salvar?",
            "O que você mudou será perdido.",
            "Descartar",
            "Continuar editando",
        ];
        if (form.isWorking() || (await confirm(...question))) navigation.dispatch(data.action);
    });

    const remove = () => form.perform(async () => (await removal.action()) && navigation.goBack());

    return (
        <Form form={form}>
            <StackScreen
                title={title}
                footer={
                    <>
                        <Notice text={notice} />
                        <SubmitButton title="Salvar" />
                    </>
                }
            >
                {pinned}
                <Scroll>
                    {children}
                    {removal && (
                        <Button title={removal.title} kind="danger" icon="trash-outline" onPress={remove} />
                    )}
                </Scroll>
            </StackScreen>
        </Form>
    );
}
