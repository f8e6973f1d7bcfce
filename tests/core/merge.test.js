import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { edited, isSameVersion, merge } from "../../core/merge.js";
import { changedFields } from "../../core/parts.js";
import { checkRecord } from "../../core/records.js";
import { addMinutes } from "../../core/time.js";
import { holds } from "../support/property.js";
import { anAppointment, at, wire } from "../support/samples.js";

const START = at("2027-05-14 10:00");
const EDITS = [
    (visit, n) => ({ ...visit, notes: `nota ${n}` }),
    (visit, n) => ({ ...visit, start: addMinutes(START, n * 90), end: addMinutes(START, n * 90 + 30) }),
    (visit, n) => ({ ...visit, priceCents: n * 2000 }),
    (visit, n) => ({ ...visit, clientId: `client ${n}` }),
    (visit, n) => ({ ...visit, status: n % 2 ? "completed" : "cancelled" }),
    (visit, n) => ({ ...visit, [`fromANewerRelease${n % 2}`]: n }),
];

/** Each step edits an earlier version in the app, or uploads it plain, or deletes it. Times often tie. */
const steps = fc.array(fc.tuple(fc.nat(), fc.nat(EDITS.length - 1), fc.nat(6), fc.nat(3), fc.nat(39)), {
    minLength: 2,
    maxLength: 9,
});

function versionsFrom(history) {
    const versions = [wire("appointment", "v", anAppointment(START))];
    for (const [index, [from, edit, n, wait, how]] of history.entries()) {
        const parent = versions[from % versions.length];
        const data = !parent.deleted && EDITS[edit](parent.data, n);
        const fields = data && changedFields("appointment", parent.data, data);
        if (!fields?.length) continue;
        const [updatedAt, rev] = [parent.updatedAt + 1 + wait, `rev${index}`];
        if (how === 0) versions.push(wire("appointment", "v", {}, { updatedAt, rev, deleted: true }));
        else if (how < 8) versions.push(wire("appointment", "v", data, { updatedAt, rev }));
        else versions.push(edited(parent, data, { at: updatedAt, rev, fields }));
    }
    return versions;
}

const mergedInHalves = (versions) =>
    versions.length === 1
        ? versions[0]
        : merge(
              mergedInHalves(versions.slice(versions.length >> 1)),
              mergedInHalves(versions.slice(0, versions.length >> 1)),
          );

test("any order, grouping or repetition of the same versions gives the same valid record", () => {
    holds(
        [steps, fc.array(fc.nat())],
        (history, picks) => {
            const versions = versionsFrom(history);
            const expected = versions.reduce(merge);
            const again = [
                ...picks.map((index) => versions[index % versions.length]),
                ...versions.toReversed(),
            ];
            assert.deepEqual(again.reduce(merge), expected);
            assert.deepEqual(mergedInHalves(again), expected);
            assert.deepEqual(checkRecord(expected).record, expected);
        },
        1000,
    );
});

test("a merged record is a newer version to whoever had only a part of it, even by release 1.0's rule", () => {
    holds([steps], (history) => {
        const versions = versionsFrom(history).filter(({ deleted }) => !deleted);
        fc.pre(new Set(versions.map(({ updatedAt }) => updatedAt)).size === versions.length);
        const merged = versions.reduce(merge);
        for (const { updatedAt, rev } of versions.filter((version) => !isSameVersion(version, merged)))
            assert.ok(merged.updatedAt > updatedAt || (merged.updatedAt === updatedAt && merged.rev > rev));
    });
});

test("a plain copy of any version that went into a record changes nothing", () => {
    holds([steps], (history) => {
        const versions = versionsFrom(history);
        const merged = versions.reduce(merge);
        for (const { changes: _dropped, ...copy } of [...versions, merged])
            assert.equal(merge(merged, copy), merged);
    });
});
