// The one write path. Each change is checked, versioned and queued in the transaction that makes it.
import { pick } from "../core/lists.js";
import { edited, keyOf, lastChangeTo } from "../core/merge.js";
import { HAS_NOTES, withNotesHistory } from "../core/notes.js";
import { changedFields } from "../core/parts.js";
import { checkRecord } from "../core/records.js";
import { Refusal } from "../core/refusal.js";
import { storedRecords, storeRecords } from "./storage.js";

const OWNERSHIP = ["id", "ownerId", "businessId"];

export const readSyncState = (sql) => sql.row("SELECT * FROM syncState");

/** The instant `now` of this phone, by the server's clock. */
export const byServerClock = async (sql, now) => now + (await readSyncState(sql)).clockOffset;

/** `make(fresh, previous)` gives each item's next version, or nothing. `fresh` is the item as if written whole, now. */
async function write(tx, type, items, make) {
    const now = await byServerClock(tx, tx.now);
    const owner = type === "business" ? { ownerId: tx.ownerId } : { businessId: tx.ownerId };
    const keyed = items.map((item) => ({ type, id: item.id ?? tx.newId(), item }));
    const stored = await storedRecords(tx, keyed);
    const records = keyed.flatMap(({ id, item }) => {
        const previous = stored.get(keyOf({ type, id }));
        const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
        const fresh = {
            type,
            id,
            updatedAt,
            rev: tx.newId(),
            deleted: false,
            data: { ...item, ...owner, id },
        };
        const next = !previous?.deleted && make(fresh, previous);
        if (!next) return [];
        const { record, reason } = checkRecord(next);
        if (reason) throw new TypeError(`Invalid ${type}: ${reason}`);
        tx.journal?.push({
            type,
            id,
            before: previous?.data,
            after: record.deleted ? undefined : record.data,
        });
        return [record];
    });
    await storeRecords(tx, records, { queued: true });
    return keyed.map(({ id }) => id);
}

/** Only the parts that differ are written, so a write can't undo what another phone did to the rest. */
function asEdit(previous, { type, updatedAt, rev, data: written }) {
    const data = HAS_NOTES.includes(type) ? withNotesHistory(previous.data, written) : written;
    const fields = changedFields(type, { ...previous.data, ...pick(data, OWNERSHIP) }, data);
    return fields.length > 0 && edited(previous, data, { at: updatedAt, rev, fields });
}

export const putAll = (tx, type, items) =>
    write(tx, type, items, (fresh, previous) => (previous ? asEdit(previous, fresh) : fresh));

/** Creates or replaces one record, and returns its id. */
export const put = async (tx, type, item) => (await putAll(tx, type, [item]))[0];

/**
 * Creates records that another phone may create too; it never overwrites one here. Only the parts that differ from
 * `defaultsOf(data)` count as her choice, so any edit on the other phone beats the rest.
 */
export const putBorn = (tx, type, items, defaultsOf = (data) => data) =>
    write(tx, type, items, (fresh, previous) => {
        const born = { ...fresh, updatedAt: 0 };
        return !previous && (asEdit({ ...born, data: defaultsOf(fresh.data) }, fresh) || born);
    });

/**
 * Changes one part of each record just after its last change, or at `notBefore`, so that any real edit of it on another
 * phone still wins.
 */
export const putCorrected = (tx, type, items, part, notBefore = 0) =>
    write(tx, type, items, (fresh, previous) =>
        asEdit(previous, { ...fresh, updatedAt: Math.max(lastChangeTo(previous, part).at + 1, notBefore) }),
    );

/** When a part of a record was last changed. */
export async function changedAt(sql, type, id, part) {
    const [version] = (await storedRecords(sql, [{ type, id }])).values();
    return lastChangeTo(version, part).at;
}

export const remove = (tx, type, ids) =>
    write(
        tx,
        type,
        ids.map((id) => ({ id })),
        (fresh) => ({ ...fresh, deleted: true }),
    );

export async function mustFind(sql, type, id) {
    const record = await sql.find(type, id);
    if (!record) throw new Refusal("Este registro foi excluído em outro aparelho.");
    return record;
}

export const patch = async (tx, type, id, changes) =>
    put(tx, type, { ...(await mustFind(tx, type, id)), ...changes });

/** What a form does: patches the record with this id or, without one, creates it. */
export const save = (tx, type, { id, ...fields }) =>
    id ? patch(tx, type, id, fields) : put(tx, type, fields);
