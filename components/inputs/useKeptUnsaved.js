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

/**
 * Keeps the unsaved changes of a screen's `useTypedForm` on this phone, under `name`. If the app is closed
 * meanwhile, the screen reopens with them, still unsaved. Leaving it, by saving or discarding, forgets them.
 */
export function useKeptUnsaved(name, form) {
    const key = `${useSetup().business.id}/${name}`;
    const navigation = useNavigation();
    const values = useWatch({ control: form.control });
    // The screen also goes away when her session ends or the app crashes, and that is not her leaving.
    const isLeaving = useRef(false);

    const bringBack = useEffectEvent(() => {
        for (const [field, value] of Object.entries(preferences().unsaved[key] ?? {}))
            form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    });
    const keepChanges = useEffectEvent(() => {
        isLeaving.current = false;
        const typed = form.getValues();
        keep(
            key,
            pick(
                typed,
                Object.keys(typed).filter((field) => form.getFieldState(field).isDirty),
            ),
        );
    });

    useEffect(() => {
        bringBack();
        const stopListening = navigation.addListener("beforeRemove", () => (isLeaving.current = true));
        return () => {
            stopListening();
            if (isLeaving.current) keep(key, {});
        };
    }, [key, navigation]);

    useEffect(() => keepChanges(), [values]);
}
