import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { saveClient } from "../../data/edits/clients.js";
import { PAGES_A_COMMIT, syncBook } from "../../data/syncClient.js";
import { readSyncState } from "../../data/writes.js";
import { contentsOf, openPhone } from "../support/phone.js";
import { wire } from "../support/samples.js";

const PAGES = 2 * PAGES_A_COMMIT + 5;

/** A server with one client a page. `onPost` may fail the call or change its reply. */
const serverOf =
    (onPost = () => {}) =>
    async (body) => {
        const cursor = Math.min(body.cursor + 1, PAGES);
        const records = [wire("client", `client-${cursor}`, { name: "Ana", source: "manual" })];
        return {
            cursor,
            latest: PAGES,
            more: cursor < PAGES,
            syncCount: body.syncCount + 1,
            serverTime: 0,
            records,
            refused: [],
            ...(await onPost(body)),
        };
    };

test("a long pull asks for each page once, and commits several at a time", async () => {
    const [book, asked, commits] = [await openPhone(), [], []];
    await syncBook(
        book,
        serverOf(({ cursor, syncCount }) => void asked.push([cursor, syncCount])),
        (progress) => commits.push(progress),
    );
    assert.deepEqual(
        asked,
        range(PAGES).map((index) => [index, index]),
    );
    assert.equal(commits.length, 4);
    assert.equal((await contentsOf(book)).client.length, PAGES);
});

test("a pull that is cut keeps every page that came, and carries on from there", async () => {
    for (const cutAt of [1, 4, PAGES_A_COMMIT + 1]) {
        const book = await openPhone();
        await assert.rejects(
            syncBook(
                book,
                serverOf(({ cursor }) => assert.ok(cursor < cutAt, "cut")),
            ),
            /cut/,
        );
        const { cursor, syncedAt } = await book.read(readSyncState);
        assert.deepEqual([cursor, syncedAt, (await contentsOf(book)).client.length], [cutAt, null, cutAt]);
        await syncBook(book, serverOf());
        assert.equal((await contentsOf(book)).client.length, PAGES);
    }
});

test("an edit made during a long pull goes up before the pull ends", async () => {
    const book = await openPhone();
    let sentAt;
    await syncBook(
        book,
        serverOf(async ({ cursor, records }) => {
            if (cursor === 2) await book.write(saveClient, { name: "Bia" });
            if (records.length > 0) sentAt = cursor;
        }),
    );
    assert.equal(sentAt, PAGES_A_COMMIT + 1);
});

test("the server's clock is compared with the phone's when the page came, not when it is stored", async () => {
    let time = 1000;
    const book = await openPhone({ now: () => time });
    const slowlyCut = serverOf(({ cursor }) => {
        if (cursor < 3) return { serverTime: time + 50 };
        time += 30_000;
        throw new Error("cut");
    });
    await assert.rejects(syncBook(book, slowlyCut), /cut/);
    assert.equal((await book.read(readSyncState)).clockOffset, 50);
});
