import { migrate } from "./migrations.js";
import { sqlOver } from "./sql.js";
import { put, readSyncState } from "./writes.js";

/** A book whose account was created again (the server lost it) carries on under the new owner's id. */
async function claim(tx, ownerId) {
    const { ownerId: previous } = await readSyncState(tx);
    if (previous === ownerId) return;
    await tx.run("UPDATE syncState SET ownerId = ?", ownerId);
    const business = await tx.find("business", previous);
    if (!business) return;
    await tx.run("DELETE FROM business");
    await tx.run("DELETE FROM ledger WHERE type = 'business'");
    await put(tx, "business", { ...business, id: ownerId, bookingSlug: null });
}

/**
 * One owner's book on an open expo-sqlite `database`.
 * `read(query, ...args)` calls `query(sql, ...args)`; `write(edit, ...args)` calls `edit(tx, ...args)` in a
 * transaction, then awaits `onChange({ types, isLocal })`. Calls take turns: overlapping transactions on one
 * connection would commit each other's rows.
 */
export async function openBook(database, { ownerId, newId, now = Date.now, onChange = () => {} }) {
    const sql = sqlOver(database);
    // A long pull is told once, at its end: half a book would show wrong totals and raise false alerts.
    const untold = new Set();
    let lastTurn = Promise.resolve();

    function takeTurn(work) {
        const turn = lastTurn.then(work);
        lastTurn = turn.catch(() => {});
        return turn;
    }

    async function transact(edit, ...args) {
        const tx = { ...sql, ownerId, newId, now: now(), changed: new Set(), hasQueued: false };
        let result;
        await database.withTransactionAsync(async () => {
            result = await edit(tx, ...args);
        });
        return { result, tx };
    }

    await migrate(database);
    await transact(claim, ownerId);
    return {
        read: (query, ...args) => takeTurn(() => query(sql, ...args)),
        async write(edit, ...args) {
            const { result, tx } = await takeTurn(() => transact(edit, ...args));
            for (const type of tx.changed) untold.add(type);
            if (untold.size > 0 && !tx.isPartOfPull) {
                const types = new Set(untold);
                untold.clear();
                await onChange({ types, isLocal: tx.hasQueued });
            }
            return result;
        },
        close: () => takeTurn(() => database.closeAsync()),
    };
}
