import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { sharingEqualParts } from "../../core/lists.js";
import { holds } from "../support/property.js";

test("an answer that shares parts with the last one is still equal to itself, and an equal one is the last one", () => {
    const answer = fc.array(
        fc.oneof(
            fc.record({ id: fc.nat(3), name: fc.constantFrom("a", null, [], {}) }, { requiredKeys: [] }),
            fc.nat(2),
        ),
    );
    const plain = (value) => JSON.parse(JSON.stringify(value));
    holds([answer.map(plain), answer.map(plain)], (last, next) => {
        assert.deepEqual(sharingEqualParts(last, next), next);
        assert.equal(sharingEqualParts(last, plain(last)), last);
    });
});
