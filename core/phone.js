import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { withoutInvisibles } from "./text.js";

const LONGEST_INPUT = 200;
const CHAT_LINK = /(?:wa\.me\/|[?&]phone=)(?:\+|%2B)?(\d+)/i;
const DIGITS_AND_SEPARATORS = /^\+?[\d\s().\-\u2010-\u2015\u2212]+$/;
const NATIONWIDE_SERVICE = /^(?:[34]00\d|4020|4062)\d{4}$/;
const PERSONAL_TYPES = ["MOBILE", "FIXED_LINE", "FIXED_LINE_OR_MOBILE"];

/** The number alone: no label around it, no link, no "xx" standing for a carrier. */
function clean(typed) {
    const text = withoutInvisibles(typed.normalize("NFKC"));
    const link = text.match(CHAT_LINK);
    if (link) return `+${link[1]}`;
    return text
        .replace(/0\s*xx/i, "0")
        .replace(/^[^\d+]+|\D+$/g, "")
        .replace(/^(0?\d\d)\s*\//, "$1 ");
}

function validated(international) {
    const number = parsePhoneNumberFromString(`+${international}`);
    return number?.isValid() && PERSONAL_TYPES.includes(number.getType()) ? number.number : null;
}

/** Area code and subscriber, after any collect-call, trunk, carrier or country prefix. */
const withAreaCode = (digits) => digits.match(/^(?:0|0\d\d|90\d\d|550?|550\d\d)??([1-9]\d{9,10})$/)?.[1];

function brazilian(national, mayAddNine) {
    if (!national) return null;
    const isOldMobile = /^\d\d[6-9]\d{7}$/.test(national);
    if (isOldMobile && !mayAddNine) return null;
    return validated(isOldMobile ? `55${national.slice(0, 2)}9${national.slice(2)}` : `55${national}`);
}

function international(digits, mayAddNine) {
    if (!digits.startsWith("55")) return validated(digits);
    return digits.length < 12 ? null : brazilian(withAreaCode(digits), mayAddNine);
}

/** "00" may or may not be followed by a carrier. Two valid readings are no answer. */
function dialledAbroad(digits, mayAddNine) {
    const readings = [digits.slice(2), digits.slice(4)].map((rest) => international(rest, mayAddNine));
    if (readings[0]?.startsWith("+55")) return readings[0];
    return readings.every(Boolean) ? null : (readings[0] ?? readings[1]);
}

function read(typed, areaCode, completeOldMobile) {
    if (typed.length > LONGEST_INPUT) return null;
    const text = clean(typed);
    if (!DIGITS_AND_SEPARATORS.test(text)) return null;
    const digits = text.replace(/\D/g, "");
    // A last group of three or five digits is a slip of the finger, not an old number: a 9 would reach a stranger.
    const mayAddNine = completeOldMobile && !/\D(?:\d{3}|\d{5})$/.test(text);

    if (text.startsWith("+")) return international(digits, mayAddNine);
    if (digits.startsWith("00")) return dialledAbroad(digits, mayAddNine);
    const local = digits.match(/^(?:9090)?([1-9]\d{7,8})$/)?.[1];
    if (!local) return brazilian(withAreaCode(digits), mayAddNine);
    return areaCode && !NATIONWIDE_SERVICE.test(local) ? brazilian(areaCode + local, mayAddNine) : null;
}

/** E.164 or null. A missing area code is `areaCode`; an old eight-digit mobile gains its 9. */
export const normalizePhone = (typed, areaCode) => read(typed, areaCode, true);

/** E.164 or null, with nothing guessed: for a number that will receive money. */
export const exactPhone = (typed) => read(typed, null, false);

export const isBrazilianMobile = (phone) => /^\+55\d\d9\d{8}$/.test(phone);

export const isMobile = (phone) => parsePhoneNumberFromString(phone).getType() !== "FIXED_LINE";

export const areaCodeOf = (phone) => phone?.match(/^\+55(\d\d)/)?.[1];

export const formatPhone = (phone) => phone.replace(/^\+55(\d\d)(\d{4,5})(\d{4})$/, "($1) $2-$3");

export const phoneWords = (phone) => (phone ? formatPhone(phone) : "Sem telefone");
