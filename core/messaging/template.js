import { PLACEHOLDERS, splitPlaceholders, usesPlaceholder } from "./placeholders.js";
import { clearAround, closeGap, fieldLabelledBy, withoutUnit } from "./seams.js";

/** Whether a client would find a word, a number or an emoji in it. */
export const saysSomething = (text) =>
    /[\p{L}\p{N}\p{Extended_Pictographic}\p{Regional_Indicator}]/u.test(text);

/** `texts` are her words around `fields`: field 0 lies between texts 0 and 1. */
function readLine(line, values) {
    const parts = splitPlaceholders(line);
    return {
        texts: parts.filter((part) => !part.written).map((part) => part.text),
        fields: parts
            .filter((part) => part.written)
            .map(({ name }) => {
                const value = String(values[name] ?? "");
                return { ...PLACEHOLDERS[name], name, value, isEmpty: value.trim() === "" };
            }),
    };
}

const placeOf = (at, fields) => ({
    name: fields[at].name,
    isFirst: at === 0,
    isLast: at === fields.length - 1,
});

/** The filled line, or null when empty values take it along. */
function fillLine(line, values) {
    const { texts, fields } = readLine(line, values);
    if (fields.length === 0) return line;
    const holdsPayment = fields.some((field) => field.isPayment && !field.isEmpty);
    if (!holdsPayment && fields.some((field) => (field.isLink || field.takesLine) && field.isEmpty))
        return null;

    for (let at; (at = fields.findIndex((field) => field.isEmpty)) >= 0; fields.splice(at, 1)) {
        texts.splice(at, 2, closeGap(texts[at], texts[at + 1], placeOf(at, fields)));
    }
    if (fields.length === 0) return saysSomething(texts[0]) ? texts[0] : null;

    for (const [at, { value, isLink, isPayment }] of fields.entries()) {
        if (isLink || isPayment)
            texts.splice(at, 2, ...clearAround(texts[at], texts[at + 1], placeOf(at, fields)));
        else texts.splice(at, 2, ...withoutUnit(texts[at], texts[at + 1], value));
    }
    return texts.map((text, at) => text + (fields[at]?.value ?? "")).join("");
}

/** Whether `line` is only the label of a field on the line `below`. */
function isHeading(line, below) {
    const name = fieldLabelledBy(line);
    return (
        Boolean(name) &&
        usesPlaceholder(below, name) &&
        !saysSomething(closeGap(line, "", { name, isFirst: true, isLast: true }))
    );
}

function fillLines(body, values) {
    const lines = body.split(/\r?\n/);
    const filled = lines.map((line) => fillLine(line, values));
    return filled.map((line, at) =>
        filled[at + 1] === null && isHeading(lines[at], lines[at + 1]) ? null : line,
    );
}

/** Puts each value in once, as it is. A placeholder without a value leaves nothing, not even its punctuation. */
export function fillTemplate(body, values) {
    const kept = [];
    let followsGap = false;
    for (const line of fillLines(body, values)) {
        // A paragraph that goes takes one of its two blank lines along.
        const isSpare = followsGap && line?.trim() === "" && !kept.at(-1)?.trim();
        if (line !== null && !isSpare) kept.push(line);
        followsGap = line === null;
    }
    if (followsGap && kept.at(-1)?.trim() === "") kept.pop();
    return kept.join("\n");
}
