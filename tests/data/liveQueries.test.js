import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { openBook } from "../../data/book.js";
import { saveClient } from "../../data/edits/clients.js";
import { liveQueries, QUIET_MS } from "../../data/liveQueries.js";
import { readsAnyOf } from "../../data/sources.js";
import { sqliteDatabase } from "../support/sqliteDatabase.js";

async function open(t) {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const book = await openBook(sqliteDatabase(), {
        ownerId: "owner",
        newId: randomUUID,
        onChange: ({ types }) => queries.noteChange(types),
    });
    const queries = liveQueries(book);
    const reads = [];
    async function count(sql, table, tag = table) {
        reads.push(tag);
        return (await sql.row(`SELECT count(*) AS n FROM ${table}`)).n;
    }
    function watch(args, isInView = true) {
        const watcher = {
            seen: [],
            isShown: isInView,
            isInView: () => watcher.isShown,
            onOutcome: ({ data }) => watcher.seen.push(data),
        };
        watcher.stop = queries.watch(count, JSON.stringify(args), watcher);
        return watcher;
    }
    async function addClient() {
        await book.write(saveClient, { name: "Ana" });
        await settle();
    }
    async function beQuiet() {
        await settle();
        t.mock.timers.tick(QUIET_MS);
        await settle();
    }
    return {
        queries,
        reads,
        watch,
        addClient,
        beQuiet,
        peek: (args) => queries.peek(count, JSON.stringify(args))?.data,
    };
}

test("a write reads again only what it touched, once for all who watch it", async (t) => {
    const { reads, watch, addClient, beQuiet } = await open(t);
    const [first, second] = [watch(["client"]), watch(["client"]), watch(["expense"])];
    await beQuiet();
    await addClient();
    await beQuiet();
    assert.deepEqual(reads, ["client", "expense", "client"]);
    assert.deepEqual(
        [first.seen, second.seen],
        [
            [0, 1],
            [0, 1],
        ],
    );
});

test("what is hidden is read after what is in view, and isn't handed out while outdated", async (t) => {
    const { reads, watch, addClient, beQuiet, peek } = await open(t);
    watch(["client", "hidden"], false);
    watch(["client", "shown"]);
    await beQuiet();
    assert.equal(peek(["client", "hidden"]), 0);
    await addClient();
    assert.equal(peek(["client", "hidden"]), undefined);
    await beQuiet();
    assert.equal(peek(["client", "hidden"]), 1);
    assert.deepEqual(reads, ["shown", "hidden", "shown", "hidden"]);
});

test("a screen that comes into view doesn't wait for quiet", async (t) => {
    const { queries, watch, addClient } = await open(t);
    const watcher = watch(["client"], false);
    await addClient();
    watcher.isShown = true;
    queries.refresh();
    await settle();
    assert.deepEqual(watcher.seen, [1]);
});

test("a change told during a read has it read again", async (t) => {
    const { queries, reads, watch } = await open(t);
    watch(["client"]);
    queries.noteChange(new Set(["client"]));
    await settle();
    assert.deepEqual(reads, ["client", "client"]);
});

test("nothing is read for a watcher that left, or after the book is closed", async (t) => {
    const { queries, reads, watch, beQuiet } = await open(t);
    watch(["client"], false).stop();
    await beQuiet();
    watch(["expense"], false);
    queries.stop();
    await beQuiet();
    assert.deepEqual(reads, []);
});

test("tables that belong to no record type follow the writes that fill them", () => {
    assert.ok(readsAnyOf(["SELECT 1 FROM messageSubject"], new Set(["messageLog"])));
    assert.ok(readsAnyOf(["SELECT 1 FROM ledger"], new Set(["expense"])));
    assert.ok(!readsAnyOf(["SELECT clientId FROM messageSubject"], new Set(["client"])));
});

test("a read whose last watcher leaves before its turn is not made", async (t) => {
    const { reads, watch, beQuiet } = await open(t);
    watch(["client"]);
    watch(["expense"]).stop();
    await beQuiet();
    assert.deepEqual(reads, ["client"]);
});
