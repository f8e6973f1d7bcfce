import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import { LIMITS } from "./limits.js";
import { exactPhone, isBrazilianMobile } from "./phone.js";
import { withoutInvisibles } from "./text.js";

const EMAIL =
    /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9](?:[a-z0-9-]*[a-z0-9])?(?:\.[a-z0-9](?:[a-z0-9-]*[a-z0-9])?)+$/;
const RANDOM = /^([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

const unmasked = (text) => text.replace(/^(?:cpf|cnpj)[:\s]|[\s./\-\u2010-\u2015]/gi, "");

/** Each type cleans what was typed, then checks it. Nothing is guessed: a wrong key pays a stranger. */
export const PIX_KEY_TYPES = {
    phone: {
        label: "Celular",
        problem: "Digite o celular completo, com DDD e nove dígitos.",
        clean: exactPhone,
        isValid: isBrazilianMobile,
    },
    cpf: {
        label: "CPF",
        problem: "Este CPF não é válido. Confira os 11 números.",
        clean: unmasked,
        isValid: (key) => /^\d{11}$/.test(key) && isValidCpf(key),
    },
    cnpj: {
        label: "CNPJ",
        problem: "Este CNPJ não é válido. Confira os 14 caracteres.",
        clean: (text) => unmasked(text).toUpperCase(),
        isValid: (key) => /^[0-9A-Z]{14}$/.test(key) && isValidCnpj(key, { version: 2 }),
    },
    email: {
        label: "E-mail",
        problem: "Digite o e-mail como está no banco, sem acentos nem espaços.",
        clean: (text) => text.toLowerCase(),
        isValid: (key) => key.length <= LIMITS.pixKey && EMAIL.test(key),
    },
    random: {
        label: "Aleatória",
        problem: "Copie a chave aleatória inteira no aplicativo do banco e cole aqui.",
        clean: (text) => unmasked(text).toLowerCase().match(RANDOM)?.slice(1).join("-"),
        isValid: () => true,
    },
};

/** The key as the PIX directory holds it, or null. */
export function normalizePixKey(type, typed) {
    const rules = PIX_KEY_TYPES[type];
    const key = rules?.clean(withoutInvisibles(typed).trim());
    return key && rules.isValid(key) ? key : null;
}
