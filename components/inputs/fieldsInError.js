// Which fields on the screen show an error, so that the form's button can name the ones that are out of view.
import { createContext, useContext, useLayoutEffect, useState } from "react";
import { createStore, useStore } from "zustand";

export const FieldsInErrorContext = createContext(null);

export const createFieldsInError = () => createStore(() => ({ fields: [] }));

let mounted = 0;

/** Lists the field as `name` while it `isInError`. Outside a form it does nothing. */
export function useListedInError(name, isInError) {
    const store = useContext(FieldsInErrorContext);
    const [order] = useState(() => ++mounted);
    useLayoutEffect(() => {
        if (!store || !isInError) return undefined;
        const field = { name, order };
        store.setState(({ fields }) => ({ fields: [...fields, field].sort((a, b) => a.order - b.order) }));
        return () => store.setState(({ fields }) => ({ fields: fields.filter((each) => each !== field) }));
    }, [store, name, order, isInError]);
}

export const useNamesInError = () =>
    useStore(useContext(FieldsInErrorContext)).fields.map(({ name }) => name);
