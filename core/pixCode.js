// The BR Code: EMV fields of id, two-digit length and value.
import { LIMITS } from "./limits.js";
import { formatDotted } from "./money.js";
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

/** The code that charges `amountCents` for a business. */
export const chargeCode = (business, { amountCents, txid }) =>
    buildPixCode({
        key: business.pixKey,
        name: business.merchantName || business.name,
        city: business.merchantCity || "Brasil",
        amountCents,
        txid,
    });
