import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { LIMITS } from "./limits.js";
import { exactPhone, formatPhone, isBrazilianMobile } from "./phone.js";
import { withoutInvisibles } from "./text.js";

const LONGEST_INPUT = 300;
const EMAIL =
    /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9](?:[a-z0-9-]*[a-z0-9])?(?:\.[a-z0-9](?:[a-z0-9-]*[a-z0-9])?)+$/;
const RANDOM = /^([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

const unmasked = (text) => text.replace(/^(?:cpf|cnpj)[:\s]|[\s./\-\u2010-\u2015]/gi, "");

const CPF_LABEL = /^\D*c\.?p\.?f\D*|\W*cpf\W*$/i;

/** After how many digits each separator comes: 3, 6 and 9 in "319.876.543-90". */
function breaksIn(text) {
    const groups = text.match(/\d+/g) ?? [];
    return groups.slice(1).map((_, index) => groups.slice(0, index + 1).join("").length);
}

/** Eleven digits can be both a CPF and a mobile; how she grouped or labelled them says which. */
function isWrittenAsCpf(text) {
    if (CPF_LABEL.test(text)) return true;
    const breaks = breaksIn(text);
    return (
        text.replace(/\D/g, "").length === 11 &&
        breaks.some((at) => at > 3) &&
        breaks.every((at) => at % 3 === 0)
    );
}

function cleanPhone(text) {
    return isWrittenAsCpf(text) || /@|cnpj/i.test(text) ? null : exactPhone(text);
}

function cleanCpf(text) {
    const isWrittenAsPhone = breaksIn(text).some((at) => at === 2 || at === 7) && cleanPhone(text);
    return isWrittenAsPhone ? null : unmasked(text.replace(CPF_LABEL, ""));
}

/** Each type cleans what was typed, then checks it. Nothing is guessed: a wrong key pays a stranger. */
export const PIX_KEY_TYPES = {
    phone: {
        label: "Celular",
        noun: "um celular",
        problem: "Digite o celular completo, com DDD e nove dígitos.",
        clean: cleanPhone,
        written: formatPhone,
        isValid: isBrazilianMobile,
    },
    cpf: {
        label: "CPF",
        noun: "um CPF",
        problem: "Este CPF não é válido. Confira os 11 números.",
        clean: cleanCpf,
        written: (key) => key.replace(/(...)(...)(...)/, "$1.$2.$3-"),
        isValid: (key) => /^\d{11}$/.test(key) && isValidCpf(key),
    },
    cnpj: {
        label: "CNPJ",
        noun: "um CNPJ",
        problem: "Este CNPJ não é válido. Confira os 14 caracteres.",
        clean: (text) => unmasked(text).toUpperCase(),
        isValid: (key) => /^[0-9A-Z]{14}$/.test(key) && isValidCnpj(key, { version: 2 }),
    },
    email: {
        label: "E-mail",
        noun: "um e-mail",
        problem: "Digite o e-mail como está no banco, sem acentos nem espaços.",
        clean: (text) => text.toLowerCase(),
        isValid: (key) => key.length <= LIMITS.pixKey && EMAIL.test(key),
    },
    random: {
        label: "Aleatória",
        noun: "uma chave aleatória",
        problem: "Copie a chave aleatória inteira no aplicativo do banco e cole aqui.",
        clean: (text) => unmasked(text).toLowerCase().match(RANDOM)?.slice(1).join("-"),
        isValid: () => true,
    },
};

/** The key as the PIX directory holds it, or null. */
export function normalizePixKey(type, typed) {
    const rules = PIX_KEY_TYPES[type];
    const key = rules?.clean(withoutInvisibles(typed).trim().slice(0, LONGEST_INPUT));
    return key && rules.isValid(key) ? key : null;
}

/** A key as a person would write it. */
export const pixKeyWords = (type, key) => PIX_KEY_TYPES[type].written?.(key) ?? key;

/**
 * What to ask before taking `typed` as a key of `type`, or null: it is a key of another type, or of two.
 * Each of `answers` is a `{ type, key, title }` that settles it, as `confirmedKey`.
 */
export function pixKeyDoubt(type, typed, confirmedKey) {
    const readings = Object.entries(PIX_KEY_TYPES)
        .map(([each, { label, noun }]) => ({ type: each, label, noun, key: normalizePixKey(each, typed) }))
        .filter(({ key }) => key);
    const chosen = readings.find((reading) => reading.type === type);
    if (readings.length > 1 && !(chosen && chosen.key === confirmedKey)) {
        return {
            question: `Esses números podem ser ${readings.map(({ noun }) => noun).join(" ou ")}. Qual é a sua chave?`,
            answers: readings.map((each) => ({
                ...each,
                title: `${each.label} ${pixKeyWords(each.type, each.key)}`,
            })),
        };
    }
    if (chosen || readings.length === 0) return null;
    const [only] = readings;
    return {
        question: `Isso parece ${only.noun}.`,
        answers: [{ ...only, title: `Trocar para ${only.label}` }],
    };
}
