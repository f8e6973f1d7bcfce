import * as z from "zod";
import { beats, keyOf, versionOf } from "../core/merge.js";
import { RECORD_SHAPES } from "../core/records.js";
import { toIso } from "../core/time.js";
import { hasQueued, markAnswered, nextUpload, startOver } from "./queue.js";
import { storedVersions, storeRecords } from "./storage.js";

/** A Wi-Fi sign-in page also answers 200. Only a real reply may take changes off the queue. */
const syncReply = z.looseObject({
    cursor: z.int(),
    more: z.boolean(),
    serverTime: z.int(),
    records: z.array(z.any()),
    refused: z.array(z.any()),
});

/** The server adds to these (the slug, a request's content) without a new revision. */
const AMENDED_BY_SERVER = ["business", "bookingRequest"];

async function takeIncoming(tx, incoming) {
    const records = incoming.filter((record) => Object.hasOwn(RECORD_SHAPES, record.type));
    const versions = await storedVersions(tx, records);
    const [echoes, news] = [[], []];
    for (const record of records) {
        const local = versions.get(keyOf(record));
        if (local && beats(local, versionOf(record))) continue;
        const isEcho = local && !beats(versionOf(record), local) && !AMENDED_BY_SERVER.includes(record.type);
        (isEcho ? echoes : news).push(record);
    }
    await markAnswered(tx, echoes);
    await storeRecords(tx, news, { queued: false });
}

/** One page commits with its cursor. Returns whether there is more to do. */
async function applyReply(tx, sent, reply) {
    const refusals = new Map(reply.refused.map((refused) => [keyOf(refused), refused.reason]));
    await markAnswered(
        tx,
        sent.map((record) => ({ ...record, refusal: refusals.get(keyOf(record)) })),
    );
    if (reply.restored) await startOver(tx);
    await takeIncoming(tx, reply.records);
    tx.isPartOfPull = reply.more;
    await tx.run(
        "UPDATE syncState SET cursor = ?, syncCount = ?, clockOffset = ?, syncedAt = coalesce(?, syncedAt)",
        reply.cursor,
        reply.syncCount ?? 0,
        reply.serverTime - tx.now,
        reply.more ? null : toIso(tx.now),
    );
    return reply.more || hasQueued(tx);
}

/** Sends the queue and pulls what is new, a page at a time, until both are done. `post` calls `POST /sync`. */
export async function syncBook(book, post, onProgress = () => {}) {
    for (let more = true; more;) {
        const upload = await book.read(nextUpload);
        const reply = syncReply.parse(await post(upload));
        more = await book.write(applyReply, upload.records, reply);
        onProgress(reply.more ? reply.cursor / reply.latest : 1);
    }
}
