/**
 * Reads a number as Brazilians type it into an integer of `places` decimal places, or null.
 * A dot before exactly three digits marks thousands; any other dot is a keypad's decimal mark.
 */
export function parseDecimal(typed, places) {
    const grouped =
        typed.match(/^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/) ??
        typed.match(/^([1-9]\d{0,2}(?:,\d{3})+)\.(\d+)$/);
    const [, whole = "", fraction = ""] = grouped ?? typed.match(/^(\d*) ?(?:[.,] ?(\d*))?$/) ?? [];
    if (whole + fraction === "" || fraction.length > places) return null;
    const scaled = Number(whole.replace(/\D/g, "") + fraction.padEnd(places, "0"));
    return Number.isSafeInteger(scaled) ? scaled : null;
}

/** The whole and fractional digits of a scaled integer, without its sign. */
export function splitDecimal(scaled, places) {
    const digits = String(Math.abs(scaled)).padStart(places + 1, "0");
    return [digits.slice(0, -places), digits.slice(-places)];
}
