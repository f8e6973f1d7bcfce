import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { formatPhone, normalizePhone } from "../../core/phone.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

const more = [
    ["Cel: 11 98765 4321 (zap)", "+5511987654321"],
    ["(+55) 11 98765-4321", "+5511987654321"],
    ["11/98765-4321", "+5511987654321"],
    ["１１９８７６５４３２１", "+5511987654321"],
    ["11\u00a098765\u20134321", "+5511987654321"],
    ["https://api.whatsapp.com/send?phone=5521987654321&text=Oi%20123", "+5521987654321"],
    ["wa.me/553187654321?text=9", "+5531987654321"],
    ["055 3221-4321", "+555532214321"],
    ["00351 912 345 678", "+351912345678"],
    ["+351 912 345 678", "+351912345678"],
    ["(11) 4033-1234", "+551140331234"],
    ["98765-43210", null],
    ["11 9 8765-432", null],
    ["3456-7890/91", null],
    ["0300 123 4567", null],
    ["3003-1234", null],
    ["11 9876S-4321", null],
    ["9".repeat(5000), null],
].map(([typed, expected]) => ({ typed, areaCode: "11", expected }));

for (const { typed, areaCode, expected } of [...readCases("phones").phones, ...more]) {
    test(`phone ${JSON.stringify(typed.slice(0, 60))} is ${expected}`, () => {
        assert.equal(normalizePhone(typed, areaCode), expected);
    });
}

test("a number without an area code is refused when hers is unknown", () => {
    assert.equal(normalizePhone("98765-4321", undefined), null);
});

test("every way of dialling a mobile gives one number, which survives being shown and typed again", () => {
    const area = fc.constantFrom("11", "21", "31", "47", "55", "68", "99");
    const prefix = fc.constantFrom("", "0", "55", "+55", "+55 0", "0055", "015", "0xx", "9021");
    const gap = fc.constantFrom("", " ", "-", ".", " - ");
    holds(
        [area, fc.integer({ min: 6000_0000, max: 9999_9999 }), prefix, gap, fc.constantFrom("9", "")],
        (ddd, line, before, between, nine) => {
            const [head, tail] = String(line).match(/\d{4}/g);
            const phone = normalizePhone([before, `(${ddd})`, nine + head, tail].join(between), "19");
            assert.equal(phone, `+55${ddd}9${line}`);
            assert.equal(normalizePhone(formatPhone(phone), "19"), phone);
        },
    );
});
