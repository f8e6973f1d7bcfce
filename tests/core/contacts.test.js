import assert from "node:assert/strict";
import { test } from "node:test";
import { importCandidates } from "../../core/contacts.js";

test("an import prefers mobiles, merges spellings of one phone, and counts entries without one", () => {
    const { candidates, skipped } = importCandidates(
        [
            {
                name: "Zélia",
                numbers: ["3456-7890", "(21) 98765-4321"],
                birthday: { day: 29, month: 2, year: 1604 },
            },
            { name: "Érica", numbers: ["+55 31 8765-4321"] },
            {
                name: "Erica Trabalho",
                numbers: ["031 98765-4321"],
                birthday: { day: 3, month: 4, year: 1990 },
            },
            { name: "Ana", numbers: ["11 97777-0000", "11 3333-4444"] },
            { name: " ", numbers: ["96666-0000"] },
            { name: "Polícia", numbers: ["190"] },
            { name: "Só e-mail", numbers: [] },
        ],
        { areaCode: "11", knownPhones: new Set(["+551133334444"]), today: "2027-01-06" },
    );
    assert.equal(skipped, 2);
    assert.deepEqual(
        candidates.map(({ name, phone, birthday, knownPhone }) => [
            name,
            phone,
            Object.values(birthday).join(),
            knownPhone,
        ]),
        [
            ["(11) 96666-0000", "+5511966660000", ",,", undefined],
            ["Ana", "+5511977770000", ",,", "+551133334444"],
            ["Érica", "+5531987654321", "3,4,1990", undefined],
            ["Zélia", "+5521987654321", "29,2,", undefined],
        ],
    );
});
