import { useNavigation } from "@react-navigation/native";
import { updateBusiness } from "../../store/salon/setup";
import { useTypedForm } from "../inputs/useTypedForm";
import FormScreen from "../layout/FormScreen";

/** A screen that saves one part of the business, then goes back. She stays if `maySave` resolves to false. */
export default function SetupForm({
    title,
    schema,
    values,
    maySave = () => true,
    onSave = updateBusiness,
    children,
}) {
    const navigation = useNavigation();
    const form = useTypedForm({
        schema,
        values,
        isEdit: true,
        async onSubmit(fields) {
            if (await maySave(fields)) await onSave(fields).then(navigation.goBack);
        },
    });
    return (
        <FormScreen title={title} form={form}>
            {children}
        </FormScreen>
    );
}
