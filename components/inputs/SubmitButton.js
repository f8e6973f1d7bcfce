import { useContext } from "react";
import { useFormState } from "react-hook-form";
import Button from "../Button";
import Notice from "../Notice";
import { SubmitContext } from "./Form";

/** Submits the form around it, and says above itself why that failed. */
export default function SubmitButton(props) {
    const submit = useContext(SubmitContext);
    const { errors, isSubmitted } = useFormState();
    const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
    return (
        <>
            <Notice
                tone="danger"
                text={errors.root?.message ?? (hasFieldErrors && "Confira o que está em vermelho.")}
            />
            <Button kind="primary" isSlow onPress={submit} {...props} />
        </>
    );
}
