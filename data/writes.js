// The one write path. Each change is checked, versioned and queued in the transaction that makes it.
import { BORN_AT, keyOf } from "../core/merge.js";
import { checkRecord } from "../core/records.js";
import { Refusal } from "../core/refusal.js";
import { storedVersions, storeRecords } from "./storage.js";

export const readSyncState = (sql) => sql.row("SELECT * FROM syncState");

async function write(tx, type, items, { deleted = false, born = false } = {}) {
    const { ownerId, clockOffset } = await readSyncState(tx);
    const owner = type === "business" ? { ownerId } : { businessId: ownerId };
    const changes = items.map((item) => ({ type, id: item.id ?? tx.newId(), item }));
    const versions = await storedVersions(tx, changes);
    const records = changes.flatMap(({ id, item }) => {
        const previous = versions.get(keyOf({ type, id }));
        if (previous && (born || previous.deleted)) return [];
        const updatedAt = born
            ? BORN_AT
            : Math.max(tx.now + clockOffset, (previous?.updatedAt ?? BORN_AT) + 1);
        const { record, reason } = checkRecord({
            type,
            id,
            updatedAt,
            rev: tx.newId(),
            deleted,
            data: { ...item, ...owner, id },
        });
        if (reason) throw new TypeError(`Invalid ${type}: ${reason}`);
        return [record];
    });
    await storeRecords(tx, records, { queued: true });
    return changes.map(({ id }) => id);
}

export const putAll = (tx, type, items) => write(tx, type, items);

/** Creates or replaces one record, and returns its id. */
export const put = async (tx, type, item) => (await write(tx, type, [item]))[0];

/** Creates records that another phone may create too. It never overwrites, here or after a sync. */
export const putBorn = (tx, type, items) => write(tx, type, items, { born: true });

export const remove = (tx, type, ids) =>
    write(
        tx,
        type,
        ids.map((id) => ({ id })),
        { deleted: true },
    );

export async function mustFind(sql, type, id) {
    const record = await sql.find(type, id);
    if (!record) throw new Refusal("Este registro foi excluído em outro aparelho.");
    return record;
}

/** Replaces a record with `edit(record)`. Changing nothing writes nothing, so it can't undo another phone's edit. */
export async function change(tx, type, id, edit) {
    const current = await mustFind(tx, type, id);
    const next = edit(current);
    const differs = (name) => JSON.stringify(next[name] ?? null) !== JSON.stringify(current[name] ?? null);
    if (Object.keys({ ...current, ...next }).some(differs)) await put(tx, type, next);
    return id;
}

export const patch = (tx, type, id, changes) =>
    change(tx, type, id, (current) => ({ ...current, ...changes }));

/** What a form does: patches the record with this id or, without one, creates it. */
export const save = (tx, type, { id, ...fields }) =>
    id ? patch(tx, type, id, fields) : put(tx, type, fields);
