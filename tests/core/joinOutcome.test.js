import assert from "node:assert/strict";
import { test } from "node:test";
import { joinOutcome } from "../../core/joins.js";

const ANA = { name: "Ana", phone: "+5521987654321", birthDay: 14, birthMonth: 5, visitCount: 1 };

test("a join names everything that it drops, and nothing that it keeps", () => {
    for (const [kept, twin, dropped] of [
        [{}, { birthYear: 1990, notes: "alérgica", greeting: "Aninha" }, []],
        [{ birthYear: 1990 }, { phone: null }, []],
        [{ birthYear: 1990 }, { birthYear: 1991 }, ["14/05/1991"]],
        [{}, { birthDay: 15, birthYear: 1990 }, ["15/05/1990"]],
        [{}, { name: "Ana Unha", phone: "+5511912345678" }, ["Ana Unha", "(11) 91234-5678"]],
        [{ greeting: "Dona Ana" }, { greeting: "Aninha", isNotCalledBack: true }, ["Aninha", "não chamar"]],
    ]) {
        const { goes } = joinOutcome({ ...ANA, ...kept }, { ...ANA, ...twin });
        assert.deepEqual(
            goes.map(({ text }) => text),
            dropped,
        );
    }
});
