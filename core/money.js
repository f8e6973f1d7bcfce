import { parseDecimal, splitDecimal } from "./decimal.js";
import { fold } from "./text.js";

export const MAX_CENTS = 99_999_999;

const CURRENCY = /^r? ?\$[.:]? ?| ?(?:reais|real|r\$)$/g;

/** Cents from an amount as typed ("80", "R$ 80,5", "R$.80", "1.234,56"), or null. */
export function parseMoney(typed) {
    const text = fold(typed);
    const number = text.replace(CURRENCY, "");
    // ",75" is centavos, but the mark in "R$ .80" or ". 80" may as well be punctuation.
    const isAmbiguous = /^[.,]/.test(number) && !/^[.,]\d+$/.test(text);
    return isAmbiguous ? null : parseDecimal(number, 2);
}

/** "1.234,50", as a money field shows it. */
export function formatAmount(cents) {
    const [reais, centavos] = splitDecimal(cents, 2);
    return `${reais.replace(/\B(?=(\d{3})+$)/g, ".")},${centavos}`;
}

export const formatMoney = (cents) => `${cents < 0 ? "-" : ""}R$ ${formatAmount(cents)}`;

/** "1234.50", as a PIX code carries it. */
export const formatDotted = (cents) => splitDecimal(cents, 2).join(".");
