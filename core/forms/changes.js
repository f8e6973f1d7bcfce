import { isSameValue } from "../lists.js";
import { BIRTHDAY, PIX_KEY } from "../parts.js";

const isListOfRecords = (value) => Array.isArray(value) && typeof value[0] === "object";

/** Of a form's parsed values, those that differ from what it opened with; of a list of records, the ones that do. */
export function changedValues(opened, parsed) {
    const names = Object.keys(parsed)
        .filter((name) => !isSameValue(opened[name], parsed[name]))
        .flatMap((name) => [PIX_KEY, BIRTHDAY].find((part) => part.includes(name)) ?? [name]);
    const changeIn = (name) =>
        isListOfRecords(parsed[name])
            ? parsed[name].filter((item, index) => !isSameValue(item, opened[name]?.[index]))
            : parsed[name];
    return Object.fromEntries(names.map((name) => [name, changeIn(name)]));
}
