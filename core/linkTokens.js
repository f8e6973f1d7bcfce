// The ends of the links that a client gets. The phone makes them offline, and the server checks them, with the
// account's secret. A chat may stick anything to the end of a link, so each has a fixed length.
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { utcDate } from "./calendar.js";
import { digestOf } from "./digest.js";
import { DAY, toMs } from "./time.js";

const SIGNATURE_DIGITS = 14;

const signatureOf = (secret, values) =>
    bytesToHex(hmac(sha256, utf8ToBytes(secret), utf8ToBytes(JSON.stringify(values)))).slice(
        0,
        SIGNATURE_DIGITS,
    );

/** Eight characters that stand for an id of any length. */
export const referenceOf = (id) => digestOf(id, 8);

/** Stands for a client, her number and a date. */
export const answerToken = (secret, { id, phone }, date) =>
    (toMs(date) / DAY).toString(36) + referenceOf(id) + signatureOf(secret, ["answer", id, phone, date]);

/** Stands for an amount and a txid of eight characters. */
export const paymentToken = (secret, { amountCents, txid }) =>
    amountCents.toString(36).padStart(6, "0") + txid + signatureOf(secret, ["payment", amountCents, txid]);

/** `{ token, number, reference }` for a token that starts with a number of `length` characters, or null. */
function readToken(text, length) {
    const [token, number, reference] =
        text.match(new RegExp(`^([0-9a-z]{${length}})([0-9a-f]{8})[0-9a-f]{${SIGNATURE_DIGITS}}`)) ?? [];
    return token ? { token, number: parseInt(number, 36), reference } : null;
}

export function readAnswerToken(text) {
    const read = readToken(text, 3);
    return read && { token: read.token, date: utcDate(read.number * DAY), reference: read.reference };
}

export function readPaymentToken(text) {
    const read = readToken(text, 6);
    return read && { token: read.token, amountCents: read.number, txid: read.reference };
}
