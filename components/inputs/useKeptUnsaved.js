import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWatch } from "react-hook-form";
import { pick } from "../../core/lists";
import { useSetup } from "../../store/runtime/book";
import { preferences, setPreferences } from "../../store/runtime/preferences";

function keep(key, changes) {
    const { [key]: kept, ...others } = preferences().unsaved;
    if (Object.keys(changes).length > 0) setPreferences({ unsaved: { ...others, [key]: changes } });
    else if (kept) setPreferences({ unsaved: others });
}

export const forgetUnsaved = (key) => keep(key, {});

/** Keeps the changes to a `useTypedForm` on this phone, under `key`, and brings them back if the app was closed. */
export function useKeptChanges(key, form) {
    const values = useWatch({ control: form.control });

    const bringBack = useEffectEvent(() => {
        for (const [field, value] of Object.entries(preferences().unsaved[key] ?? {}))
            form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    });
    const keepChanges = useEffectEvent(() => {
        const typed = form.getValues();
        keep(
            key,
            pick(
                typed,
                Object.keys(typed).filter((field) => form.getFieldState(field).isDirty),
            ),
        );
    });

    useEffect(() => bringBack(), [key]);
    useEffect(() => keepChanges(), [values]);
    return values;
}

/** The same for a screen's form, under `name`. Leaving the screen, by saving or discarding, forgets the changes. */
export function useKeptUnsaved(name, form) {
    const key = `${useSetup().business.id}/${name}`;
    const navigation = useNavigation();
    const values = useKeptChanges(key, form);
    // The screen also goes away when her session ends or the app crashes, and that is not her leaving.
    const isLeaving = useRef(false);
    useEffect(() => {
        isLeaving.current = false;
    }, [values]);
    useEffect(() => {
        const stopListening = navigation.addListener("beforeRemove", () => (isLeaving.current = true));
        return () => {
            stopListening();
            if (isLeaving.current) forgetUnsaved(key);
        };
    }, [key, navigation]);
}
