import { useEffect, useEffectEvent } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { errorList } from "./errorList";

/**
 * After any change to the form around it, drops the errors that its rules no longer find, a failed save's included.
 * The form library alone checks only the field that she typed in, and none that `setValue` changed.
 */
export default function ErrorRecheck() {
    const { trigger } = useFormContext();
    const { errors } = useFormState();
    const values = JSON.stringify(useWatch());

    const recheck = useEffectEvent(() => {
        const paths = errorList(errors).map(({ path }) => path);
        if (paths.length > 0) trigger(paths);
    });
    useEffect(() => recheck(), [values]);

    return null;
}
