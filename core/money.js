import { parseDecimal, splitDecimal } from "./decimal.js";
import { fold } from "./text.js";

export const MAX_CENTS = 99_999_999;

/** Cents from an amount as typed ("80", "R$ 80,5", "1.234,56"), or null. */
export const parseMoney = (typed) =>
    parseDecimal(fold(typed).replace(/^r? ?\$ ?| ?(reais|real|r\$)$/g, ""), 2);

/** "1.234,50", as a money field shows it. */
export function formatAmount(cents) {
    const [reais, centavos] = splitDecimal(cents, 2);
    return `${reais.replace(/\B(?=(\d{3})+$)/g, ".")},${centavos}`;
}

export const formatMoney = (cents) => `${cents < 0 ? "-" : ""}R$ ${formatAmount(cents)}`;

/** "1234.50", as a PIX code carries it. */
export const formatDotted = (cents) => splitDecimal(cents, 2).join(".");
