import { useContext, useEffect, useRef } from "react";
import { useFormState } from "react-hook-form";
import { tones } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Notice from "../Notice";
import { errorList } from "./errorList";
import { useFieldsInError } from "./fieldsInError";
import { SubmitContext } from "./Form";

export function FormProblem() {
    const { errors, isSubmitted, submitCount } = useFormState();
    const fields = useFieldsInError();
    // Once for each refusal: not again as she corrects one field after another.
    const shownFor = useRef(submitCount);
    useEffect(() => {
        if (fields.length === 0 || shownFor.current === submitCount) return;
        shownFor.current = submitCount;
        fields[0].show();
    }, [fields, submitCount]);

    if (errors.root || !isSubmitted) return <Notice tone="danger" text={errors.root?.message} />;
    // With nothing in red to point at, the error is said here.
    if (fields.length === 0) return <Notice tone="danger" text={errorList(errors)[0]?.message} />;
    return (
        <Notice tone="danger" text="Confira o que está em vermelho.">
            <AppText variant="label" color={tones.danger.ink} numberOfLines={2}>
                {fields.map(({ name }) => name).join(" · ")}
            </AppText>
        </Notice>
    );
}

/** Submits the form around it, and says above itself why that failed. */
export default function SubmitButton(props) {
    const submit = useContext(SubmitContext);
    return (
        <>
            <FormProblem />
            <Button kind="primary" isSlow onPress={submit} {...props} />
        </>
    );
}
