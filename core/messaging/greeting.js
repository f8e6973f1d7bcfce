import { fold, oneLine, withoutEmoji, withoutInvisibles } from "../text.js";
import {
    CLIENT,
    DESCRIPTION,
    DEVOTIONS,
    DOUBLE_NAMES,
    LABELS,
    NAME_OR_RELATION,
    NOT_HERS,
    PLACES,
    SHOP,
    STAFF,
    SURE_NAMES,
    SURNAMES,
    SURNAMES_OR_NAMES,
    TITLES,
    TRADE,
} from "./nameWords.js";

const ADDRESS = /@|:\/\/|^www\.|\.(?:com|net|org|br|me)\b/i;
const LEADING_NOTE = /^\s*[([][^)\]]*[)\]](?=.*\p{L})/u;
const NOTE_MARK = /[()[\],;|/•]|\s[-–—]|[-–—]\s/;
/** Read with its accents, since "Dé" and "Ná" are nicknames. */
const LINKING_WORD = /^(?:d[aeo]s?|d['’].*|n[ao]s?|em|que|q|com|para|por|pel[ao])$/i;
const OWNER_MARK = /^d[ao]$/i;
/** What makes a sentence of the word before it: "Deus é fiel". */
const PREDICATE = /^(?:é|está|te|me|nos|seja)$/i;
const HOUR = /\d(?:hr?s?|horas)(?!\p{L})/giu;
/** What moves a contact up or down the list ("Z", "AAA"), and the "e" of "Pé e mão". */
const FILLER = /^([a-z])\1*$/;

const key = (word = "") => fold(word).replace(/\.+$/, "");
const isInitial = (word) => /^\p{L}\.$/u.test(word);
const isStaff = (word) => STAFF.has(key(word));
const isShop = (word) => SHOP.test(word.toLowerCase());
const isFiling = (word) => LABELS.has(key(word)) || CLIENT.test(key(word));
const isLabel = (word) =>
    isFiling(word) ||
    TRADE.test(key(word)) ||
    (FILLER.test(key(word)) && !isInitial(word) && !TITLES.has(key(word)));

/** Mixed case was meant ("McKenna"); all capitals or all small letters were not. */
function inNormalCase(word) {
    if (word !== word.toUpperCase() && word !== word.toLowerCase()) return word;
    return word.toLowerCase().replace(/(?:^|[-'’])\p{L}/gu, (start) => start.toUpperCase());
}

/** "Cliente-Ana" is two words, and "Anne-Marie" one. */
function unhyphenated(word) {
    const pieces = word.split("-");
    return pieces.some((piece) => isFiling(piece) || NOT_HERS.has(key(piece))) ? pieces : [word];
}

const wordsOf = (part) =>
    (part.match(/\p{L}[\p{L}\p{M}]*(?:['’-]\p{L}[\p{L}\p{M}]*)*\.?/gu) ?? []).flatMap(unhyphenated);

/** Any word that isn't known to be something else, so that an unusual name is still a name. */
function startsWithName([word, next = ""]) {
    if (!word || isLabel(word) || isInitial(word) || LINKING_WORD.test(word)) return false;
    if (NAME_OR_RELATION.has(key(word))) return !LINKING_WORD.test(next);
    const hasNoVowel = /^[b-df-hj-np-tv-xz]+$/.test(key(word));
    return !hasNoVowel && !isShop(word) && !NOT_HERS.has(key(word)) && !TITLES.has(key(word));
}

/** "Doces da Ju" and "Amiguinha da Kethellyn" say whose; "Joana da Academia" and "Keila do Pilates" say which. */
function saysWhose(first, word) {
    const saysWhich =
        isShop(word) || [PLACES, SURNAMES, SURNAMES_OR_NAMES, DEVOTIONS].some((list) => list.has(key(word)));
    const isPerson = SURE_NAMES.has(key(word)) || TITLES.has(key(word));
    return !saysWhich && (isPerson || /(?:s|inh[ao])$/.test(key(first)));
}

/** Whether the words around `first` make it a thing, a relation or a description, should it be no known name. */
function isDoubtful([first, second = "", third], labels) {
    const isPlain = /^\p{Ll}/u.test(second) && startsWithName([second]);
    return (
        (labels.length > 0 && DESCRIPTION.test(key(first))) ||
        (OWNER_MARK.test(second) && Boolean(third) && saysWhose(first, third)) ||
        PREDICATE.test(second) ||
        // An abbreviation or a phrase that files the name after it: "Fornec. Marta", "Volume russo Ana".
        (first.endsWith(".") && /^\p{Lu}/u.test(second)) ||
        (isPlain && /^\p{Lu}/u.test(third ?? ""))
    );
}

function givenName([first, second, third]) {
    const name = inNormalCase(first.replace(/\.+$/, ""));
    if (DOUBLE_NAMES.get(key(first))?.has(key(second))) return `${name} ${inNormalCase(second)}`;
    if (key(first) === "maria" && /^d(e|a|o|as)$/.test(key(second)) && DEVOTIONS.has(key(third))) {
        return `${name} ${second.toLowerCase()} ${inNormalCase(third)}`;
    }
    return name;
}

/** The name that opens `words`, with its title. `labels` are the words before it. */
function ownName(words, labels) {
    const titles = words.slice(
        0,
        Math.max(
            0,
            words.findIndex((word) => !TITLES.has(key(word))),
        ),
    );
    const rest = words.slice(titles.length);
    // "Cliente exigente": where she used capitals, a word without one describes rather than names.
    const describes = /\p{Lu}/u.test(labels.join("")) && /^\p{Ll}/u.test(words[0]);
    if (!startsWithName(rest) || describes) return "";
    const isHers =
        titles.length > 0 ? !labels.some(isStaff) : SURE_NAMES.has(key(rest[0])) || !isDoubtful(rest, labels);
    if (!isHers) return "";
    return [...titles.map(inNormalCase), givenName(rest)].join(" ");
}

/**
 * What to call a client whose contact is saved as "Ana Cliente Unha 💅" or "MARIA SILVA".
 * A wrong name is worse than none, so "Amiga da Carla" and "Cliente 12" give "".
 */
export function greetingName(name) {
    const parts = withoutInvisibles(withoutEmoji(name))
        .replace(/\bM(?:\.?[ªº°]\.?|a\.)/gi, "Maria ")
        .replace(/\.ª/g, "ª")
        .normalize("NFKC")
        .replace(HOUR, " ")
        // After a word, a lone "d" is short for "de", not for "Dona".
        .replace(/(?<=\p{L} )d(?= )/giu, "de")
        .split(/\s+/)
        .filter((word) => !ADDRESS.test(word))
        .join(" ")
        .replace(LEADING_NOTE, "")
        .split(NOTE_MARK)
        .map(wordsOf);
    const words = parts.find((part) => !part.every(isLabel));
    if (!words) return "";
    const start = words.findIndex((word) => !isLabel(word));
    const labels = parts.slice(0, parts.indexOf(words)).flat().concat(words.slice(0, start));
    return ownName(words.slice(start), labels);
}

/** What a message calls her, which may be nothing. */
export const greetingOf = (client) => client.greeting || greetingName(client.name);

/** What the app's own screens call her, which is never nothing. */
export const shortNameOf = (client) => greetingOf(client) || oneLine(client.name);

const givenNameOf = (name) =>
    greetingName(name)
        .split(" ")
        .map(key)
        .filter((word) => !TITLES.has(word))
        .join(" ");

const namesIn = (name) =>
    wordsOf(name)
        .filter(
            (word) =>
                !isLabel(word) && !isInitial(word) && !LINKING_WORD.test(word) && !TITLES.has(key(word)),
        )
        .map(key);

/** The same given name, double or not, and nothing after it that tells two people apart. In doubt, false. */
export function firstNamesMatch(a, b) {
    const [shorter, longer] = [a, b].map(namesIn).sort((one, other) => one.length - other.length);
    return (
        Boolean(givenNameOf(a)) &&
        givenNameOf(a) === givenNameOf(b) &&
        shorter.every((word) => longer.includes(word))
    );
}
