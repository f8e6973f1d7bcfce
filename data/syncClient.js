import { SYNC_LIMITS } from "../core/limits.js";
import { keyOf } from "../core/merge.js";
import { toIso } from "../core/time.js";
import { takeIncoming } from "./incoming.js";
import { hasQueued, markAnswered, nextUpload, startOver } from "./queue.js";
import { readSyncState } from "./writes.js";

const TOO_LARGE = 413;

/** One page commits with its cursor. */
async function applyReply(tx, sent, reply) {
    const refusals = new Map(reply.refused.map((refused) => [keyOf(refused), refused.reason]));
    await markAnswered(
        tx,
        sent.map((record) => ({ ...record, refusal: refusals.get(keyOf(record)) })),
    );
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
        reply.serverTime - tx.now,
        reply.more ? null : toIso(tx.now),
    );
}

/** Sends the queue and pulls what is new, a page at a time, until both are done. `post` calls `POST /sync`. */
export async function syncBook(book, post, onProgress = () => {}) {
    let pageSize = SYNC_LIMITS.recordsUp;
    for (let more = true; more;) {
        const upload = await book.read(nextUpload, pageSize);
        const { records } = upload;
        // A proxy may take less than the server does.
        const reply = await post(upload).catch((error) => {
            if (error.status !== TOO_LARGE || records.length === 0) throw error;
        });
        if (reply) {
            await (reply.more ? book.writeQuietly : book.write)(applyReply, records, reply);
            onProgress(reply.more ? reply.cursor / reply.latest : 1);
            more = reply.more || (await book.read(hasQueued));
        } else if (records.length > 1) pageSize = Math.ceil(records.length / 2);
        else await book.write(markAnswered, [{ ...records[0], refusal: "grande demais para o servidor" }]);
    }
}
