// Bottom sheets, as questions that an action can await. components/sheets/SheetHost.js draws them.
import { Keyboard } from "react-native";
import { create } from "zustand";

export const useSheets = create(() => ({ sheets: [] }));

let opened = 0;

/** Opens the sheet `name` over any other, and resolves to its answer, or to undefined when she closes it. */
export function ask(name, props) {
    if (useSheets.getState().sheets.some((sheet) => sheet.name === name)) return Promise.resolve(undefined);
    if (useSheets.getState().sheets.length === 0) Keyboard.dismiss();
    return new Promise((resolve) => {
        function answer(value) {
            useSheets.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.name !== name) }));
            resolve(value);
        }
        useSheets.setState(({ sheets }) => ({ sheets: [...sheets, { key: ++opened, name, props, answer }] }));
    });
}

export const dismissSheets = () => useSheets.getState().sheets.forEach((sheet) => sheet.answer(undefined));

/** Returns whether there was one. */
export function closeTopSheet() {
    const top = useSheets.getState().sheets.at(-1);
    top?.answer(undefined);
    return Boolean(top);
}

/** `options` are `{ label, value, kind }`, where `kind` is a Button's. */
export const choose = (title, message, options) => ask("choice", { title, message, options });

export const confirm = (title, message, label, wayBack = "Voltar") =>
    choose(title, message, [
        { label, value: true, kind: "danger" },
        { label: wayBack, value: false },
    ]);

/** Asks first; resolves to whether `action` then ran. */
export async function confirmThen(question, action) {
    if (!(await confirm(...question))) return false;
    await action();
    return true;
}
