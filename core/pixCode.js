// The BR Code: EMV fields of id, two-digit length and value. The payment page loads this file as it is,
// so it and its imports use no package.
import { LIMITS } from "./limits.js";
import { formatDotted, parseMoney } from "./money.js";
import { oneLine, twoDigits, withoutAccents } from "./text.js";

const PIX_DOMAIN = "br.gov.bcb.pix";

const field = (id, value) => `${id}${twoDigits(value.length)}${value}`;

/** CRC16-CCITT (polynomial 0x1021, from 0xFFFF) as four hex digits. */
export function crc16(text) {
    let crc = 0xffff;
    for (let index = 0; index < text.length; index++) {
        crc ^= text.charCodeAt(index) << 8;
        for (let bit = 0; bit < 8; bit++) crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
    return crc.toString(16).toUpperCase().padStart(4, "0");
}

/**
 * Plain ASCII, without the characters that WhatsApp would swallow as formatting marks,
 * nor "&" and "@", which are reported to fail the Banco Central's QR check.
 */
export const pixText = (text, length) =>
    oneLine(
        withoutAccents(text)
            .replace(/&/g, " e ")
            .replace(/@/g, " ")
            .replace(/[^\s -~]|[*_~`]/g, ""),
    )
        .slice(0, length)
        .trim();

export function buildPixCode({ key, name, city, amountCents, txid }) {
    const payload = [
        field("00", "01"),
        field("26", field("00", PIX_DOMAIN) + field("01", key)),
        field("52", "0000"),
        field("53", "986"),
        amountCents ? field("54", formatDotted(amountCents)) : "",
        field("58", "BR"),
        field("59", pixText(name, LIMITS.merchantName)),
        field("60", pixText(city, LIMITS.merchantCity)),
        field("62", field("05", txid?.replace(/[^A-Za-z0-9]/g, "").slice(0, 25) || "***")),
        "6304",
    ].join("");
    return payload + crc16(payload);
}

function readFields(text) {
    const fields = {};
    for (let at = 0; at < text.length;) {
        const [, id, length] = text.slice(at, at + 4).match(/^(\d\d)(\d\d)$/) ?? [];
        const end = at + 4 + Number(length);
        if (!id || end > text.length) return null;
        fields[id] = text.slice(at + 4, end);
        at = end;
    }
    return fields;
}

/** What a code charges, or null when it is damaged or isn't PIX. */
export function readPixCode(code) {
    if (!/^[ -~]{1,512}$/.test(code) || crc16(code.slice(0, -4)) !== code.slice(-4)) return null;
    const fields = readFields(code);
    const account = readFields(fields?.["26"] ?? "");
    if (account?.["00"]?.toLowerCase() !== PIX_DOMAIN || !fields["59"]) return null;
    const amountCents = parseMoney((fields["54"] ?? "0").replace(".", ","));
    return amountCents === null
        ? null
        : { key: account["01"], name: fields["59"], city: fields["60"], amountCents };
}

/** The sound code that a link's fragment opens with, or "". A chat may have stuck a "." or an emoji to its end. */
export function codeInFragment(fragment) {
    // A code is ASCII, so the other escapes, whole or cut short, can stay as they are.
    const text = fragment.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent);
    const candidates = [...text.matchAll(/(?=6304[0-9A-F]{4})/g)].map(({ index }) =>
        text.slice(0, index + 8),
    );
    return candidates.find(readPixCode) ?? "";
}
