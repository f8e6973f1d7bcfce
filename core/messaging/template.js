import { splitPlaceholders } from "./placeholders.js";

/** The filled line, or null when empty values leave it blank. */
function fillLine(line, values) {
    const parts = splitPlaceholders(line).map(({ text, name }) => {
        const value = text ?? String(values[name] ?? "");
        return { value, isGap: text === undefined && value === "" };
    });
    const lastWords = parts.findLastIndex((part) => part.value.trim() !== "");
    const filled = parts.map((part) => part.value).join("");
    const endsInGap = parts.slice(lastWords + 1).some((part) => part.isGap);
    return endsInGap ? filled.trimEnd() || null : filled;
}

/** Puts each value in once, as it is. A placeholder without a value leaves nothing. */
export const fillTemplate = (body, values) =>
    body
        .split(/\r?\n/)
        .map((line) => fillLine(line, values))
        .filter((line) => line !== null)
        .join("\n");
