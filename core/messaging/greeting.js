import { fold, oneLine, withoutEmoji, withoutInvisibles } from "../text.js";

const words = (list) => new Set(list.split(" "));

const LABELS = words(
    "cliente clientes cli cl clt nova novo vip salao studio unha unhas manicure pedicure cabelo escova corte " +
        "barba cilios lash sobrancelha sobrancelhas depilacao progressiva contato zap whats whatsapp insta " +
        "instagram amiga amigo vizinha vizinho de da do das dos",
);
const TITLES = words(
    "dona d seu sr sra srta senhor senhora dr dra doutor doutora prof profa professor professora tia tio vo " +
        "vovo irma irmao pastor pastora pr pra padre",
);
/** For each first name, the second names that are said along with it. */
const DOUBLE_NAMES = new Map(
    [
        [
            "ana anna",
            "paula clara julia luiza luisa carolina beatriz maria laura lucia claudia cristina flavia livia rita vitoria cecilia alice helena leticia rosa carla",
        ],
        [
            "maria",
            "clara eduarda luiza luisa fernanda julia helena alice cecilia jose lucia rita laura vitoria antonia isabel paula cristina teresa tereza aparecida eugenia flor ines valentina carolina beatriz",
        ],
        [
            "joao",
            "pedro paulo vitor victor gabriel carlos lucas miguel batista guilherme marcos henrique felipe",
        ],
        ["jose", "carlos luiz luis roberto antonio maria eduardo henrique augusto"],
        ["luiz luis", "carlos felipe fernando henrique gustavo otavio eduardo antonio miguel paulo"],
        ["pedro", "henrique paulo lucas"],
        ["paulo", "henrique cesar roberto sergio"],
        ["carlos", "eduardo alberto henrique"],
        ["marco marcos", "antonio aurelio vinicius paulo"],
        ["julio", "cesar"],
        ["vitor victor", "hugo"],
        ["vera", "lucia"],
        ["rosa", "maria"],
    ].flatMap(([firsts, seconds]) => firsts.split(" ").map((first) => [first, words(seconds)])),
);
/** "Maria de Lourdes" and the like. */
const DEVOTIONS = words("lourdes fatima carmo socorro gracas graca dores");

const NOTE_MARK = /[()[\],;|/]|\s[-–—]|[-–—]\s/;
const key = (word = "") => fold(word).replace(/\.$/, "");

/** Mixed case was meant ("McKenna"); all capitals or all small letters were not. */
function inNormalCase(word) {
    if (word !== word.toUpperCase() && word !== word.toLowerCase()) return word;
    return word.toLowerCase().replace(/(?:^|[-'’])\p{L}/gu, (start) => start.toUpperCase());
}

function nameWords(part) {
    const all = part
        .replace(/([.:_])(?=\p{L})/gu, "$1 ")
        .split(/\s+/)
        .map((word) => word.replace(/^["'“”*~_.:#@\-\d]+|["'“”*~_:!?\-\d]+$/g, ""))
        .filter((word) => /\p{L}/u.test(word));
    const first = all.findIndex((word) => !LABELS.has(key(word)));
    return first < 0 ? [] : all.slice(first);
}

function givenName([first, second, third]) {
    const name = inNormalCase(first.replace(/\.+$/, ""));
    if (DOUBLE_NAMES.get(key(first))?.has(key(second))) return `${name} ${inNormalCase(second)}`;
    if (key(first) === "maria" && /^d(e|a|o|as)$/.test(key(second)) && DEVOTIONS.has(key(third))) {
        return `${name} ${second.toLowerCase()} ${inNormalCase(third)}`;
    }
    return name;
}

/** What to call a client whose contact is saved as "Ana Cliente Unha 💅" or "MARIA SILVA". */
export function greetingName(name) {
    const parts = withoutInvisibles(withoutEmoji(name)).split(NOTE_MARK).map(nameWords);
    const found = parts.find((part) => part.length > 0);
    if (!found) return oneLine(name);
    const [first, ...rest] = found;
    return TITLES.has(key(first)) && rest.length > 0
        ? `${inNormalCase(first)} ${givenName(rest)}`
        : givenName(found);
}

export const greetingOf = (client) => client.greeting || greetingName(client.name);

export const firstNamesMatch = (a, b) =>
    key(greetingName(a).split(" ")[0]) === key(greetingName(b).split(" ")[0]);
