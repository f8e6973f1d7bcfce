import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parsePix } from "pix-utils";
import { bareCodeDraft, chargeDraft } from "../../core/messaging/charges.js";
import { composeMessage } from "../../core/messaging/compose.js";
import { pixCodeFor } from "../../core/messaging/values.js";
import { buildPixCode, crc16, readPixCode } from "../../core/pixCode.js";
import { normalizePixKey } from "../../core/pixKey.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";
import { aSalon, aVisit, saying } from "../support/samples.js";

const { published, keys, builds } = readCases("pix");

for (const { code, source } of published) {
    test(`the CRC matches, and the code is read: ${source}`, () => {
        assert.equal(crc16(code.slice(0, -4)), code.slice(-4));
        assert.equal(readPixCode(code).city, "BRASILIA");
    });
}

for (const { type, typed, expected } of keys) {
    test(`${type} key ${typed} is ${expected}`, () => assert.equal(normalizePixKey(type, typed), expected));
}

for (const { expected, ...charge } of builds) {
    test(`builds the code for ${charge.name}`, () => assert.equal(buildPixCode(charge), expected));
}

test("any valid charge gives a code that an independent parser reads back, and one wrong character spoils", () => {
    const key = fc.constantFrom(...keys.map((each) => each.expected).filter(Boolean));
    const name = fc.string({ unit: "grapheme" }).map((text) => `Zé${text}`);
    holds(
        [key, name, name, fc.integer({ min: 1, max: 99_999_999 }), fc.uuid(), fc.nat()],
        (pixKey, payee, city, amountCents, txid, spot) => {
            const code = buildPixCode({ key: pixKey, name: payee, city, amountCents, txid });
            const parsed = parsePix(code);
            assert.equal(parsed.pixKey, pixKey);
            assert.equal(Math.round(parsed.transactionAmount * 100), amountCents);
            assert.ok(parsed.merchantName.length <= 25 && parsed.merchantCity.length <= 15);
            assert.equal(readPixCode(code).amountCents, amountCents);
            const index = spot % code.length;
            assert.equal(
                readPixCode(code.slice(0, index) + (code[index] === "0" ? "1" : "0") + code.slice(index + 1)),
                null,
            );
        },
    );
});

const charge = chargeDraft([aVisit("7d3f-2a9c", "2027-05-14 14:00", { priceCents: 7050 })], aSalon().now);
const code = pixCodeFor(charge, aSalon().business);
const opening =
    "Oi, Ana! Tudo bem? Ficou R$ 70,50 (Manicure – sexta, 14/05). Se já pagou, pode desconsiderar 😊\nSegue o Pix:";

test("the message and its code carry the same amount, and no bold marks", () => {
    assert.equal(composeMessage(charge, aSalon()), `${opening}\n${code}`);
    assert.equal(parsePix(code).transactionAmount, 70.5);
    assert.doesNotMatch(code, /\*/);
    assert.equal(composeMessage(bareCodeDraft(charge), aSalon()), code);
});

test("the payment link appears only with an https address; otherwise the code takes its place", () => {
    const link = `https://agenda.example/pix#${encodeURIComponent(code)}`;
    const secure = aSalon({ serverUrl: "https://agenda.example" });
    assert.equal(composeMessage(charge, secure), `${opening}\n${link}\n${code}`);
    assert.equal(composeMessage(saying(charge, "Pague: {pixlink}"), secure), `Pague: ${link}`);
    assert.equal(composeMessage(saying(charge, "Pague: {pixlink}"), aSalon()), `Pague: ${code}`);
});
