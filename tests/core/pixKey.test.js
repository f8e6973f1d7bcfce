import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { pixForm, pixValues } from "../../core/forms/business.js";
import { normalizePixKey, pixKeyDoubt } from "../../core/pixKey.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

for (const { type, typed, expected } of readCases("saved-and-pasted").keys) {
    test(`${type} key ${typed} is ${expected}`, () => assert.equal(normalizePixKey(type, typed), expected));
}

const written = (mask, digits) => [...digits].reduce((text, digit) => text.replace("#", digit), mask);
const AS_CPF = [
    "###.###.###-##",
    "### ### ### ##",
    "#########-##",
    "###.###.#####",
    "cpf###########",
    "Chave CPF: ###########",
    "########### (CPF)",
];
const AS_PHONE = [
    "(##) #####-####",
    "## #########",
    "##.#####.####",
    "#######-####",
    "## # #### ####",
    "+55###########",
    "Cel: ###########",
];

test("how the digits are written says which key they are, and one tap switches the type", () => {
    for (const [masks, right, wrong, question] of [
        [AS_CPF, "cpf", "phone", "Isso parece um CPF."],
        [AS_PHONE, "phone", "cpf", "Isso parece um celular."],
    ]) {
        for (const typed of masks.map((mask) => written(mask, "31987654390"))) {
            const doubt = pixKeyDoubt(wrong, typed);
            assert.equal(normalizePixKey(wrong, typed), null, typed);
            assert.deepEqual([doubt.question, doubt.answers.map(({ type }) => type)], [question, [right]]);
            assert.equal(pixKeyDoubt(right, typed), null);
        }
    }
});

test("nothing written as a CPF, even a mistyped one, or as an e-mail is ever a mobile", () => {
    holds(
        [fc.constantFrom(...AS_CPF, "###########@example.com"), fc.stringMatching(/^119\d{8}$/)],
        (mask, digits) => assert.equal(normalizePixKey("phone", written(mask, digits)), null),
    );
});

test("bare digits that are both wait for her answer, unless they are the key already saved", () => {
    const business = { name: "Bela", merchantCity: "Recife" };
    const parse = (values) => pixForm({ keyRequired: true }).safeParse(values);
    for (const [pixKeyType, key] of [
        ["phone", "+5531987654390"],
        ["cpf", "31987654390"],
    ]) {
        const typed = { ...pixValues(business), pixKeyType, pixKey: "31987654390" };
        const saved = { pixKeyType, pixKey: key, merchantName: "Bela", merchantCity: "Recife" };
        assert.match(parse(typed).error.issues[0].message, /um celular ou um CPF/);
        assert.deepEqual(parse({ ...typed, confirmedKey: key }).data, saved);
        assert.deepEqual(parse(pixValues(saved)).data, saved);
    }
    assert.equal(parse({ ...pixValues(business), pixKey: "11987654321" }).success, true);
});
