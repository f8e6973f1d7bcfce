import assert from "node:assert/strict";
import { test } from "node:test";
import { expenseForm, expenseValues, OWN_CATEGORY } from "../../core/forms/expense.js";

test("an own category is checked only while it is the one chosen", () => {
    const typed = {
        ...expenseValues({ amountCents: 100, date: "2027-05-14" }),
        ownCategory: "x".repeat(500),
    };
    const read = (category) => expenseForm([]).safeParse({ ...typed, category });
    assert.equal(read("Aluguel").data.category, "Aluguel");
    assert.deepEqual(read(OWN_CATEGORY).error.issues[0].path, ["ownCategory"]);
});
