// Her words on the two sides of a field, mended for a value that is missing, brings its unit or must stand clear.
import { spellingOf, SPELLINGS } from "./placeholders.js";

const PAIRS = ["()", "[]", "<>", "«»", "“”", "‘’"];
const TWINS = "*_~`\"'";
const MARKS = "*_~";
const PAUSE_AT_END = /[\s,;|–—-]*$/;
/** The eyes of ":)" and ";D" are no pause. */
const PAUSE_AT_START = /^(?:[\s,|–—-]|[;:](?!-?[()DP3](?!\p{L})))*/u;
const OPEN_BRACKET = /[([«“]\s*$/;
const OPEN_MARK = /(?:^|\s)[*_~]+$/;
const CLOSING = /^(?:[.!?…)\]»”]|[*_~]+(?![\p{L}\p{N}*_~]))/u;
const WORD = /[\p{L}\p{N}]/u;
const COLON_AT_END = /:([*_~]*)$/;
/** A noun that opens a clause and only announces what follows: "*Motivo:*", "O motivo do cancelamento é". */
const LABEL =
    /(?<=(?:^|[^\p{L}\p{N}\s*_~])(?:[*_~]*\s+)?)[*_~]*(?:[oa] )?(\p{L}+)(?: d[aeo] (?:seu |sua )?\p{L}+)?[*_~]*(?: ?[:–—-]| (?:é|foi)(?: que)?:?)[\s*_~]*$/iu;

const isOpen = (mark, text) => Boolean(mark) && MARKS.includes(mark) && text.split(mark).length % 2 === 0;

/** The placeholder that the label at the end of `text` names, if any. */
export const fieldLabelledBy = (text) => SPELLINGS.get(spellingOf(text.match(LABEL)?.[1] ?? ""));

/** A mark that the label leaves open stays for its twin. The emoji or bullet that opens its line goes. */
function withoutLabel(text, isFirst) {
    const { 0: label, index } = text.match(LABEL);
    const rest = text.slice(0, index);
    const marks = [...label].filter((each) => isOpen(each, label)).join("");
    return (isFirst && !WORD.test(rest) ? rest.replace(/[^([]/g, "") : rest) + marks;
}

/** Without the brackets, quotes and marks that held only the field. */
function unwrapped(before, after) {
    const last = before.at(-1);
    const [stop] = after.match(/^[.,:!?…]*/);
    if (last && TWINS.includes(last) && after[stop.length] === last) {
        return unwrapped(before.slice(0, -1), stop + after.slice(stop.length + 1));
    }
    const [left, right] = [before.trimEnd(), after.trimStart()];
    return PAIRS.includes(`${left.at(-1)}${right[0]}`)
        ? unwrapped(left.slice(0, -1), right.slice(1))
        : [before, after];
}

const withCapital = (text) =>
    text.replace(/^([\s*_~]*)(?!https?:|www\.)(\p{Ll})/u, (_, marks, letter) => marks + letter.toUpperCase());

/** The two sides of the empty field `name` as one text. `isFirst` and `isLast` say that no other is on that side. */
export function closeGap(textBefore, textAfter, { name, isFirst, isLast }) {
    let [before, after] = unwrapped(textBefore, textAfter);
    if (name && fieldLabelledBy(before) === name)
        [before, after] = unwrapped(withoutLabel(before, isFirst), after);
    const [pauseBefore] = before.match(PAUSE_AT_END);
    const [pauseAfter] = after.match(PAUSE_AT_START);
    const left = before.slice(0, before.length - pauseBefore.length);
    const right = after.slice(pauseAfter.length);
    const sentence = left.replace(COLON_AT_END, "$1");

    if (isLast && right === "") return sentence;
    const opensSentence = (isFirst && !WORD.test(left)) || /[.!?…][^\p{L}\p{N}]*$/u.test(left);
    if (opensSentence && !OPEN_BRACKET.test(before)) {
        const rest = right.replace(/^[.!?…]+\s*/, "");
        if (CLOSING.test(rest) || (isLast && rest === "")) return left + rest;
        return before + (/(?:^|[\s*_~])$/.test(before) ? "" : " ") + withCapital(rest);
    }
    if (OPEN_BRACKET.test(before) || OPEN_MARK.test(before)) return before + right;
    if (CLOSING.test(right)) return sentence + right;
    if (/^[;:\p{Extended_Pictographic}]/u.test(right))
        return sentence + (pauseBefore || pauseAfter ? " " : "") + right;
    if (sentence !== left && /^\p{Lu}/u.test(right)) return `${sentence}. ${right}`;
    const pauses = sentence === left ? [pauseAfter, pauseBefore] : [];
    return left + (pauses.find((pause) => pause.trim()) ?? (pauseBefore || pauseAfter ? " " : "")) + right;
}

/** The two sides of a link or a code, with nothing left touching it. A chat would read that as part of it. */
export function clearAround(textBefore, textAfter, { isFirst, isLast }) {
    let [before, after] = unwrapped(textBefore, textAfter);
    after = after.replace(/^[.,;:!?…]+/, "");
    // A mark with a space on its inner side is shown as it is, so it moves to the words that it marks.
    if (isOpen(after[0], before)) {
        [before, after] = [before.trimEnd() + after[0], after.slice(1).replace(/^[.,;:!?…]+/, "")];
    } else if (isOpen(before.at(-1), before) && isOpen(before.at(-1), after)) {
        [before, after] = [before.slice(0, -1), before.at(-1) + after.trimStart()];
    }
    const needsSpaceBefore = before === "" ? !isFirst : /\S$/.test(before);
    const needsSpaceAfter = after === "" ? !isLast : /^\S/.test(after);
    return [
        needsSpaceBefore ? `${before} ` : before,
        needsSpaceAfter ? `${after ? " " : "\n"}${after}` : after,
    ];
}

/** For each shape of `value`, the unit that a template may write `before` or `after` it. Group 1 is marks, and stays. */
const UNITS = [
    {
        value: /^R\$ /,
        before: /(?:\*R\$:?\*|R\$[.:]?)\s*([*_~]*)$/i,
        after: /^(?:,00(?!\d))?([*_~]*)(?: ?reais(?!\p{L}))?/iu,
    },
    { value: /\dh(?:\d\d)?$/, after: /^(?::00)?([*_~]*)(?: ?(?:horas|hr?s?|h00)(?![\p{L}\p{M}\p{N}]))?/iu },
];

/** The two sides of a value, without the unit that it brings: "R$ [valor],00", "[hora]hs". */
export function withoutUnit(textBefore, textAfter, value) {
    const { before, after } = UNITS.find((unit) => unit.value.test(value)) ?? {};
    return [
        before ? textBefore.replace(before, "$1") : textBefore,
        after ? textAfter.replace(after, "$1") : textAfter,
    ];
}
