import { useAskBeforeClosing } from "../../store/runtime/leaving";
import Form from "../inputs/Form";
import SubmitButton from "../inputs/SubmitButton";
import { useTypedForm } from "../inputs/useTypedForm";
import SheetFrame from "./SheetFrame";

/** A sheet that answers true once `onSave` has taken its values, and stays open if that fails. */
export default function FormSheet({ schema, values, onSave, submit, after, children, ...frame }) {
    const form = useTypedForm({
        schema,
        values,
        onSubmit: (parsed) => onSave(parsed).then(() => frame.answer(true)),
    });
    useAskBeforeClosing(form.formState.isDirty);
    return (
        <Form form={form}>
            <SheetFrame {...frame}>
                {children}
                <SubmitButton {...submit} />
                {after}
            </SheetFrame>
        </Form>
    );
}
