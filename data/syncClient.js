import { SYNC_LIMITS } from "../core/limits.js";
import { keyOf } from "../core/merge.js";
import { toIso } from "../core/time.js";
import { takeIncoming } from "./incoming.js";
import { hasQueued, markAnswered, nextUpload, startOver } from "./queue.js";
import { byServerClock, readSyncState } from "./writes.js";

const TOO_LARGE = 413;

/** Each commit rewrites and flushes much of every index, so a long pull commits this many pages at a time. */
export const PAGES_A_COMMIT = 20;

/** A page commits with its cursor. */
async function applyPage(tx, { sent, reply, receivedAt }) {
    const refusals = new Map(reply.refused.map((refused) => [keyOf(refused), refused.reason]));
    await markAnswered(
        tx,
        sent.map((record) => ({ ...record, refusal: refusals.get(keyOf(record)) })),
    );
    if (sent.some(({ type }) => type === "business")) tx.noteChange("business", false);
    if (reply.restored) await startOver(tx);
    await takeIncoming(tx, reply.records);
    if (reply.linkSecret && reply.linkSecret !== (await readSyncState(tx)).linkSecret) {
        await tx.run("UPDATE syncState SET linkSecret = ?", reply.linkSecret);
        tx.noteChange("business", false);
    }
    await tx.run(
        "UPDATE syncState SET cursor = ?, syncCount = ?, clockOffset = ?, syncedAt = coalesce(?, syncedAt)",
        reply.cursor,
        reply.syncCount ?? 0,
        reply.serverTime - receivedAt,
        reply.more ? null : toIso(tx.now),
    );
}

async function applyPages(tx, pages) {
    for (const page of pages) await applyPage(tx, page);
}

/** The pages after `reply`, up to a commit's worth. Those that came before a `failure` are still worth storing. */
async function pagesAfter(reply, exchange) {
    const pages = [];
    try {
        for (
            let last = reply;
            last.more && !last.restored && pages.length < PAGES_A_COMMIT;
            last = pages.at(-1).reply
        )
            pages.push(await exchange({ cursor: last.cursor, syncCount: last.syncCount ?? 0, records: [] }));
        return { pages };
    } catch (failure) {
        return { pages, failure };
    }
}

/**
 * Stores `first` and, while she has nothing to send, the pages after it, fetching the next ones as it stores these.
 * Returns whether the server has more.
 */
async function storeFrom(first, book, exchange, onProgress) {
    let [batch, more] = [{ pages: [first] }, true];
    while (batch.pages.length > 0) {
        const { pages, failure } = batch;
        const { reply } = pages.at(-1);
        more = reply.more;
        const readsAhead = more && !failure && !(await book.read(hasQueued));
        const next = readsAhead ? pagesAfter(reply, exchange) : { pages: [], failure };
        await (more ? book.writeQuietly : book.write)(applyPages, pages);
        onProgress(more ? reply.cursor / reply.latest : 1);
        batch = await next;
    }
    if (batch.failure) throw batch.failure;
    return more;
}

/** Sends the queue and pulls what is new, until both are done. `post` calls `POST /sync`. */
export async function syncBook(book, post, onProgress = () => {}) {
    const exchange = async (upload) => ({
        sent: upload.records,
        reply: await post(upload),
        receivedAt: book.now(),
    });
    let pageSize = SYNC_LIMITS.recordsUp;
    for (let more = true; more;) {
        const upload = await book.read(nextUpload, pageSize);
        const { records } = upload;
        const sentAt = await book.read(byServerClock, book.now());
        // A proxy may take less than the server does.
        const page = await exchange({ ...upload, sentAt }).catch((error) => {
            if (error.status !== TOO_LARGE || records.length === 0) throw error;
        });
        if (page) more = (await storeFrom(page, book, exchange, onProgress)) || (await book.read(hasQueued));
        else if (records.length > 1) pageSize = Math.ceil(records.length / 2);
        else await book.write(markAnswered, [{ ...records[0], refusal: "grande demais para o servidor" }]);
    }
}
