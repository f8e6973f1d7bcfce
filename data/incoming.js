// Records from the server. One that this release can't read is parked, whole, until a release that can.
import { isSameValue } from "../core/lists.js";
import { isSameVersion, keyOf } from "../core/merge.js";
import { mergeKeepingNotes } from "../core/notes.js";
import { changedFields } from "../core/parts.js";
import { checkRecord } from "../core/records.js";
import { markAnswered, unsentKeys } from "./queue.js";
import { IN_KEYS } from "./sql.js";
import { storedRecords, storeRecords } from "./storage.js";
import { takeTotals } from "./totals.js";

async function sortOut(tx, incoming) {
    const checked = incoming.map((sent) => ({ sent, record: checkRecord(sent).record }));
    await tx.run(
        `DELETE FROM parked WHERE ${IN_KEYS}`,
        incoming.map(({ type, id }) => ({ type, id })),
    );
    const unreadable = checked.filter(({ record }) => !record).map(({ sent }) => sent);
    await tx.run(
        "INSERT INTO parked SELECT value ->> 'type', value ->> 'id', value FROM json_each(?)",
        unreadable,
    );
    if (unreadable.length > 0) tx.noteChange("parked", false);
    return checked.map(({ record }) => record).filter(Boolean);
}

/**
 * Merges each record with what this phone has yet to send, which stays in the queue. A version that the server has
 * taken is simply replaced: the server has merged it already, and may have corrected its dates.
 */
export async function takeIncoming(tx, incoming) {
    if (incoming.length === 0) return;
    const records = await takeTotals(tx, await sortOut(tx, incoming));
    const stored = await storedRecords(tx, records);
    const unsent = stored.size > 0 ? await unsentKeys(tx, records) : new Set();
    const [echoes, news, blends] = [[], [], []];
    for (const record of records) {
        const local = stored.get(keyOf(record));
        const merged = unsent.has(keyOf(record)) ? mergeKeepingNotes(record, local) : record;
        if (!isSameVersion(merged, record)) {
            if (!isSameVersion(merged, local)) blends.push(merged);
            continue;
        }
        // The server adds to some records (the slug, a request's content) without a new version.
        const isEcho =
            local &&
            isSameVersion(merged, local) &&
            isSameValue(merged.changes, local.changes) &&
            (merged.deleted ||
                changedFields(merged.type, local.data, { ...merged.data, id: merged.id }).length === 0);
        (isEcho ? echoes : news).push(merged);
    }
    await markAnswered(tx, echoes);
    await storeRecords(tx, news, { queued: false });
    await storeRecords(tx, blends, { queued: true });
}

export const takeParked = async (tx) => takeIncoming(tx, await tx.records("SELECT data FROM parked"));

export const hasParked = async (sql) => Boolean(await sql.row("SELECT 1 FROM parked LIMIT 1"));
