import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parseBirthday } from "../../core/birthday.js";
import { parseDuration } from "../../core/duration.js";
import { formatMoney, parseMoney } from "../../core/money.js";
import { formatQuantity, parseQuantity, replayStock } from "../../core/stock.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

const moreAmounts = [
    [" r$80 ", 8000],
    ["R$\u00a01.234,50", 123450],
    ["80 reais", 8000],
    ["1 200,00", 120000],
    ["1,234.56", 123456],
    ["0.500", null],
    ["1,200", null],
    ["80 50", null],
    ["1e3", null],
    ["R$", null],
    ["R$.80", 8000],
    ["R$. 80,50", 8050],
    ["R$: 1.200", 120000],
    [".80", 80],
    ["R$ .80", null],
    ["R$,80", null],
    [".80 reais", null],
    [". 80", null],
    ["9".repeat(30), null],
].map(([typed, expected]) => ({ typed, expected }));

for (const { typed, expected } of [...readCases("money").amounts, ...moreAmounts]) {
    test(`amount ${JSON.stringify(typed)} is ${expected}`, () => assert.equal(parseMoney(typed), expected));
}

test("money is shown with a comma and reads back as the same cents", () => {
    assert.deepEqual([123450, 5, -12000].map(formatMoney), ["R$ 1.234,50", "R$ 0,05", "-R$ 120,00"]);
    holds([fc.nat(99_999_999)], (cents) => assert.equal(parseMoney(formatMoney(cents)), cents));
});

test("durations are read in minutes or hours", () => {
    const typed = ["45", "45 min", "1h", "1H30", "1:30", "1,5 h", "2 horas e 15 minutos", "", "uma hora"];
    assert.deepEqual(typed.map(parseDuration), [45, 45, 60, 90, 90, 90, 135, null, null]);
});

test("a birthday is read with or without its year", () => {
    const read = (typed) => Object.values(parseBirthday(typed, "2027-01-06") ?? {}).join();
    for (const typed of ["14/05", " 14/5 ", "1405", "14 de Maio", "14-mai"])
        assert.equal(read(typed), "14,5,", typed);
    for (const typed of ["14/05/1990", "14.5.90", "14051990", "1990-05-14"])
        assert.equal(read(typed), "14,5,1990");
    assert.equal(read("29/02"), "29,2,");
    assert.equal(read("1 de março de 05"), "1,3,2005");
    for (const typed of ["31/04", "29/02/2001", "14/13", "145", "14/05/2030", "ontem"])
        assert.equal(read(typed), "", typed);
});

test("quantities add up without drift and stop at zero", () => {
    assert.equal(replayStock([0.1, 0.2]), 0.3);
    assert.equal(replayStock([1, -1, -1, 2]), 2);
    assert.deepEqual([0, 10, 0.5, 100.25].map(formatQuantity), ["0", "10", "0,5", "100,25"]);
    assert.deepEqual(["0,5", "0.5", "0.250", "-1", "1,2345"].map(parseQuantity), [
        0.5,
        0.5,
        0.25,
        null,
        null,
    ]);
    holds([fc.nat(1_000_000_000)], (thousandths) => {
        assert.equal(parseQuantity(formatQuantity(thousandths / 1000)), thousandths / 1000);
    });
});
