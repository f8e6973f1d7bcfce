// Which fields on the screen show an error, so that the form's button can name them and scroll to the first.
import { createContext, useContext, useLayoutEffect, useRef, useState } from "react";
import { createStore, useStore } from "zustand";
import { useScrollToView } from "../layout/Scroll";

export const FieldsInErrorContext = createContext(null);

export const createFieldsInError = () => createStore(() => ({ fields: [] }));

let mounted = 0;

/** Lists the field as `name` while it `isInError`, and returns the ref for its view. Outside a form it does nothing. */
export function useListedInError(name, isInError) {
    const store = useContext(FieldsInErrorContext);
    const [order] = useState(() => ++mounted);
    const view = useRef(null);
    const scrollTo = useScrollToView();
    useLayoutEffect(() => {
        if (!store || !isInError) return undefined;
        // A field can leave the screen between being listed and being shown.
        const field = { name, order, show: () => view.current && scrollTo(view.current) };
        store.setState(({ fields }) => ({ fields: [...fields, field].sort((a, b) => a.order - b.order) }));
        return () => store.setState(({ fields }) => ({ fields: fields.filter((each) => each !== field) }));
    }, [store, name, order, isInError, scrollTo]);
    return view;
}

/** `{ name, show() }` for each, from the top. */
export const useFieldsInError = () => useStore(useContext(FieldsInErrorContext)).fields;
