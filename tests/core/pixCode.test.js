import assert from "node:assert/strict";
import { test } from "node:test";
import { buildPixCode, codeInFragment, readPixCode } from "../../core/pixCode.js";

const code = buildPixCode({
    key: "a@example.com",
    name: "Pé&Mão @bela",
    city: "Lá & Cá",
    amountCents: 630412,
});

test("the name and the city carry no & or @, while an e-mail key keeps its own", () => {
    assert.deepEqual(readPixCode(code), {
        key: "a@example.com",
        name: "Pe e Mao bela",
        city: "La e Ca",
        amountCents: 630412,
    });
});

test("a link is read whatever is stuck to its end, unless it is damaged", () => {
    for (const stuck of ["", ".", ")", "*", "),obrigada", "💅", "%F0%9F%92%85", "%F0%9F", "%", code]) {
        assert.equal(codeInFragment(encodeURIComponent(code) + stuck), code);
        for (const damaged of [code.slice(0, -1), code.slice(1), code.replace("bela", "bola")])
            assert.equal(codeInFragment(encodeURIComponent(damaged) + stuck), "");
    }
});
