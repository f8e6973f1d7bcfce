// The pieces of every form: each reads what was typed, or says in Portuguese what is wrong with it.
import * as z from "zod";
import { isDate, isTime } from "../calendar.js";
import { formatMoney, MAX_CENTS, parseMoney } from "../money.js";
import { normalizePhone } from "../phone.js";
import { HALF_EMOJI_PROBLEM, hasHalfEmoji, oneLine, withoutInvisibles } from "../text.js";

const isBlank = (text) => withoutInvisibles(text).trim() === "";

/** A text field. `read` returns its value, or calls `refuse` with the reason. */
export const typed = (read) =>
    z.string("Preencha este campo.").transform((text, context) =>
        read(text, (message) => {
            context.addIssue(message);
            return z.NEVER;
        }),
    );

/** As `typed`, but a blank field is refused with `missing` or, without that message, reads as `blank`. */
export const filledIn = ({ missing, blank = null }, read) =>
    typed((text, refuse) => {
        if (!isBlank(text)) return read(text, refuse);
        return missing ? refuse(missing) : blank;
    });

export const words = (max, { missing, multiline } = {}) =>
    filledIn({ missing, blank: "" }, (text, refuse) => {
        const tidy = multiline ? text.trim() : oneLine(text);
        if (tidy.length > max) return refuse(`Use até ${max} caracteres (há ${tidy.length}).`);
        return hasHalfEmoji(tidy) ? refuse(HALF_EMOJI_PROBLEM) : tidy;
    });

export const phone = (areaCode, { missing } = {}) =>
    filledIn({ missing }, (text, refuse) => {
        const hasTwo = /\d{4}\D?\d{4}.*\d{4}\D\d{4}/.test(text.slice(0, 200));
        return (
            normalizePhone(text, areaCode) ??
            refuse(
                hasTwo
                    ? "Digite um telefone só."
                    : "Telefone inválido. Confira o DDD e os números: (11) 98765-4321.",
            )
        );
    });

export const money = ({ missing, min = 0 } = {}) =>
    filledIn({ missing, blank: 0 }, (text, refuse) => {
        const cents = parseMoney(text);
        if (cents === null) return refuse("Valor inválido. Escreva como 80 ou 80,50, com até duas casas.");
        if (cents < min) return refuse("O valor precisa ser maior que zero.");
        return cents > MAX_CENTS ? refuse(`O valor vai até ${formatMoney(MAX_CENTS)}.`) : cents;
    });

export const wholeNumber = ([min, max], unit, { isOptional } = {}) =>
    typed((text, refuse) => {
        if (isOptional && isBlank(text)) return null;
        const number = Number(text.match(/^\s*(\d+)\s*\p{L}*\s*$/u)?.[1]);
        return number >= min && number <= max ? number : refuse(`Use um número de ${min} a ${max} ${unit}.`);
    });

export const date = typed((text, refuse) =>
    isDate(text) && text >= "2000" && text < "2100" ? text : refuse("Escolha uma data válida."),
);

export const time = typed((text, refuse) => (isTime(text) ? text : refuse("Escolha um horário válido.")));

/** For a form's own cross-field rule: puts `message` at the field `path`. */
export function refuseField(context, path, message) {
    context.addIssue({ code: "custom", path: [path].flat(), message });
    return z.NEVER;
}

/** A hidden field must not block saving, so `schema` reads `standIns(values)` in place of what such fields hold. */
export const skippingHidden = (standIns, schema) =>
    z.preprocess((values) => ({ ...values, ...standIns(values) }), schema);
