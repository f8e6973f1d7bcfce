import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parsePix } from "pix-utils";
import { bareCodeDraft, chargeDraft } from "../../core/messaging/charges.js";
import { composeMessage } from "../../core/messaging/compose.js";
import { pixCodeFor } from "../../core/messaging/values.js";
import { buildPixCode, crc16 } from "../../core/pixCode.js";
import { normalizePixKey } from "../../core/pixKey.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";
import { aBusiness, aSalon, aVisit, saying } from "../support/samples.js";

const { published, keys, builds } = readCases("pix");

for (const { code, source } of published) {
    test(`the CRC matches: ${source}`, () => {
        assert.equal(crc16(code.slice(0, -4)), code.slice(-4));
    });
}

for (const { type, typed, expected } of keys) {
    test(`${type} key ${typed} is ${expected}`, () => assert.equal(normalizePixKey(type, typed), expected));
}

for (const { expected, ...charge } of builds) {
    test(`builds the code for ${charge.name}`, () => assert.equal(buildPixCode(charge), expected));
}

test("any valid charge gives a code that an independent parser reads back", () => {
    const key = fc.constantFrom(...keys.map((each) => each.expected).filter(Boolean));
    const name = fc.string({ unit: "grapheme" }).map((text) => `Zé${text}`);
    holds(
        [key, name, name, fc.integer({ min: 1, max: 99_999_999 }), fc.uuid()],
        (pixKey, payee, city, amountCents, txid) => {
            const code = buildPixCode({ key: pixKey, name: payee, city, amountCents, txid });
            const parsed = parsePix(code);
            assert.equal(parsed.pixKey, pixKey);
            assert.equal(Math.round(parsed.transactionAmount * 100), amountCents);
            assert.ok(parsed.merchantName.length <= 25 && parsed.merchantCity.length <= 15);
        },
    );
});

const charge = chargeDraft([aVisit("7d3f-2a9c", "2027-05-14 14:00", { priceCents: 7050 })], aSalon().now);
const code = pixCodeFor(charge, aSalon().business);
const opening =
    "Oi, Ana! Tudo bem? Ficou R$ 70,50 (Manicure – sexta, 14/05). Se já pagou, pode desconsiderar 😊\nChave Pix: studio.bela@example.com\nPix Copia e Cola:";

test("the message and its code carry the same amount, and no bold marks", () => {
    assert.equal(composeMessage(charge, aSalon()), `${opening}\n${code}`);
    assert.equal(parsePix(code).transactionAmount, 70.5);
    assert.doesNotMatch(code, /\*/);
    assert.equal(composeMessage(bareCodeDraft(charge), aSalon()), code);
});

test("the payment link appears only with an https address; otherwise the code takes its place", () => {
    const business = aBusiness({ bookingSlug: "bela", linkSecret: "s" });
    const secure = aSalon({ serverUrl: "https://agenda.example", business });
    const [link] = composeMessage(charge, secure).match(/https:\/\/agenda\.example\/p\/bela\/\w{28}$/m);
    assert.equal(
        composeMessage(charge, { ...secure, business: { ...business, isUnsent: true } }),
        `${opening}\n${code}`,
    );
    assert.equal(composeMessage(saying(charge, "Pague: {pixlink}"), secure), `Pague: ${link}`);
    assert.equal(composeMessage(saying(charge, "Pague: {pixlink}"), aSalon()), `Pague: ${code}`);
});

test("the name and the city carry no & or @, while an e-mail key keeps its own", () => {
    const read = parsePix(
        buildPixCode({ key: "a@example.com", name: "Pé&Mão @bela", city: "Lá & Cá", amountCents: 630412 }),
    );
    assert.deepEqual(
        [read.pixKey, read.merchantName, read.merchantCity],
        ["a@example.com", "Pe e Mao bela", "La e Ca"],
    );
});
