// Finds, in a template, what looks like another app's field. Only the editor and the conversion of stored templates
// ask: when a message is made, only braces are fields.
import { fillsBlank, PASTED, pastedFieldReader } from "./pastedFields.js";
import { BRACED, PLACEHOLDERS, spellingOf, SPELLINGS } from "./placeholders.js";

const readPasted = pastedFieldReader(SPELLINGS);

const ANY_FIELD = new RegExp(`${BRACED}|${PASTED}`, "gu");

/** One word that is no everyday one, a mask, or somebody's name: "(data)", "(dd/mm)", "(nome da cliente)". */
const isPlainlyField = (written, name) =>
    /^\(\(|^\(nome [^,]*$/i.test(written) || (!/\S \S/.test(written) && !PLACEHOLDERS[name]?.isEverydayWord);

/**
 * Round brackets that explain rather than ask: "R$ 50 (valor)", "{valor} (valor)", "(Pix)" and, unless her text
 * `hasRoundFields`, "Aceito cartão (valor total)".
 */
function isAside(written, name, { isBlank, textBefore, nameBefore, hasRoundFields }) {
    if (!written.startsWith("(")) return false;
    const followsItsValue =
        textBefore.trim() === "" ? name && nameBefore === name : /\dh? ?$/.test(textBefore);
    const isField =
        isBlank || isPlainlyField(written, name) || (hasRoundFields && !PLACEHOLDERS[name]?.isEverydayWord);
    return followsItsValue || spellingOf(written) === "pix" || !isField;
}

function search(body, hasRoundFields) {
    const found = [];
    let from = 0;
    for (const { 0: written, index } of body.matchAll(ANY_FIELD)) {
        const isBraced = written.endsWith("}");
        const isBlank = !isBraced && fillsBlank(body.slice(0, index), body.slice(index + written.length));
        const names = isBraced ? [SPELLINGS.get(spellingOf(written))] : readPasted(written, isBlank);
        const place = {
            isBlank,
            textBefore: body.slice(from, index),
            nameBefore: found.at(-1)?.names.at(-1),
            hasRoundFields,
        };
        if (names.length === 0 || isAside(written, names[0], place)) continue;
        found.push({ written, index, names, isBraced });
        from = index + written.length;
    }
    return found.filter(({ isBraced }) => !isBraced);
}

/**
 * `{ written, index, names }` for each suspect that isn't a line of `ownWords`, which she has said are her words.
 * "[data e hora]" has two names, and a field that this app lacks has `[undefined]`.
 */
export function suspectedFields(body, ownWords) {
    const plain = search(body, false);
    const suspects = plain.some(({ written }) => written.startsWith("(")) ? search(body, true) : plain;
    return suspects.filter(({ written }) => !ownWords?.split("\n").includes(written));
}

/** The body with these suspects as fields, each name written as `spell` gives it. */
export const withFields = (body, suspects, spell = (name) => PLACEHOLDERS[name].tag) =>
    suspects.reduceRight(
        (text, { written, index, names }) =>
            text.slice(0, index) +
            names.map((name) => spell(name, written)).join(", ") +
            text.slice(index + written.length),
        body,
    );
