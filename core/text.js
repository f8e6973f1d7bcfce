const EMOJI_PARTS =
    /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u20E3|\u200D/gu;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

export const withoutAccents = (text) => text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "");

export const withoutEmoji = (text) => text.replace(EMOJI_PARTS, " ");

/** Drops the direction marks and zero-width characters that come along with pasted text. */
export const withoutInvisibles = (text) => text.replace(/\p{Cf}/gu, "");

/** Drops lone surrogates, which no link or database can carry. */
export const withoutHalfEmoji = (text) =>
    text.replace(SURROGATES, (found) => (found.length === 2 ? found : ""));

export const hasHalfEmoji = (text) => withoutHalfEmoji(text) !== text;

export const HALF_EMOJI_PROBLEM = "Há um emoji pela metade (�). Apague-o e digite de novo.";

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim();

/** The form in which two spellings of the same words are equal. */
export const fold = (text) =>
    oneLine(withoutInvisibles(withoutAccents(text.replace(/['’‘`´]/g, "")))).toLowerCase();

/** What a search looks for: each word of a name, or the digits of a phone however it is spaced. */
export function searchWords(typed) {
    const text = fold(withoutEmoji(typed.slice(0, 200)));
    const isPhone = /^[\d ()+.-]+$/.test(text);
    if (!isPhone) return text.split(" ").filter(Boolean);
    // An old mobile lacks the 9 after its area code, so the two halves are looked for apart.
    const digits = text.replace(/^\W*0|\D/g, "");
    return (digits.match(/^((?:55)?\d\d)(\d{8})$/)?.slice(1) ?? [digits]).filter(Boolean);
}

export const cut = (text, length) => withoutHalfEmoji(text.slice(0, length));

export const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const joinAll = (items) =>
    items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} e ${items.at(-1)}`;

/** "Manicure, Pedicure e Escova", each item once. */
export const joinList = (items) => joinAll([...new Set(items)]);

export const countOf = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const twoDigits = (number) => String(number).padStart(2, "0");

/** Splits text so that every odd piece is an amount or a phone number, which must not break across lines. */
export const splitUnbreakable = (text) => text.split(/(-?R\$ [\d.,]*\d|\(\d\d\) \d{4,5}-\d{4})/);
