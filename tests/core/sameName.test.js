import assert from "node:assert/strict";
import { test } from "node:test";
import { firstNamesMatch } from "../../core/messaging/greeting.js";

for (const [a, b, isSame] of [
    ["Ana Clara", "Ana Paula", false],
    ["Ana Sofia", "Ana Gabriela", false],
    ["Ana Souza", "Ana Paula Souza", false],
    ["Maria das Dores", "Maria das Graças", false],
    ["Lia Reis", "Lia Souza", false],
    ["ana paula", "Ana Paula Souza 💅", true],
    ["Lia Reis", "LIA unha", true],
    ["Lia Reis", "Lia de Souza Reis", true],
]) {
    test(`${a} and ${b} are ${isSame ? "" : "not "}plainly one person`, () => {
        assert.deepEqual([firstNamesMatch(a, b), firstNamesMatch(b, a)], [isSame, isSame]);
    });
}
