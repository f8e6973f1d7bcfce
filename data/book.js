import { followJoins, JOINED_TYPES } from "./edits/joins.js";
import { MONEY_TYPES, refreshHoldings } from "./holdings.js";
import { takeParked } from "./incoming.js";
import { migrate } from "./migrations.js";
import { sqlOver } from "./sql.js";
import { storedRecords, storeRecords } from "./storage.js";
import { upgrade } from "./upgrade.js";
import { readSyncState } from "./writes.js";

/**
 * A book whose account was created again (the server lost it) carries on under the new owner's id. The business keeps
 * its change times, since another phone may have edited it there already.
 */
async function claim(tx, ownerId) {
    const { ownerId: previous } = await readSyncState(tx);
    if (previous === ownerId) return;
    await tx.run("UPDATE syncState SET ownerId = ?", ownerId);
    const [business] = (await storedRecords(tx, [{ type: "business", id: previous }])).values();
    if (!business) return;
    await tx.run("DELETE FROM business");
    await tx.run("DELETE FROM ledger WHERE type = 'business'");
    const data = { ...business.data, ownerId, bookingSlug: null };
    await storeRecords(tx, [{ ...business, id: ownerId, data }], { queued: true });
}

/**
 * One owner's book on an open expo-sqlite `database`.
 * `read(query, ...args)` calls `query(sql, ...args)`; `write(edit, ...args)` calls `edit(tx, ...args)` in a
 * transaction, then awaits `onChange({ types, isLocal })`. `writeQuietly` leaves that to the next `write`: half of a
 * long pull would show wrong totals and raise false alerts. Calls take turns, since overlapping transactions on one
 * connection would commit each other's rows.
 */
export async function openBook(database, { ownerId, newId, now = Date.now, onChange = () => {} }) {
    const sql = sqlOver(database);
    let untold = { types: new Set(), isLocal: false };
    let lastTurn = Promise.resolve();

    function takeTurn(work) {
        const turn = lastTurn.then(work);
        lastTurn = turn.catch(() => {});
        return turn;
    }

    function noteChange(type, isLocal) {
        untold.types.add(type);
        untold.isLocal ||= isLocal;
    }

    const writeQuietly = (edit, ...args) =>
        takeTurn(async () => {
            let result;
            await database.withTransactionAsync(async () => {
                result = await edit({ ...sql, ownerId, newId, now: now(), noteChange }, ...args);
            });
            return result;
        });

    async function write(edit, ...args) {
        let change;
        const result = await writeQuietly(async (tx) => {
            const outcome = await edit(tx, ...args);
            if (JOINED_TYPES.some((type) => untold.types.has(type))) await followJoins(tx);
            if (MONEY_TYPES.some((type) => untold.types.has(type))) await refreshHoldings(tx);
            [change, untold] = [untold, { types: new Set(), isLocal: false }];
            return outcome;
        });
        if (change.types.size > 0) await onChange(change);
        return result;
    }

    await migrate(database);
    await writeQuietly(async (tx) => {
        await claim(tx, ownerId);
        await takeParked(tx);
        await upgrade(tx);
        await refreshHoldings(tx);
    });
    return {
        read: (query, ...args) => takeTurn(() => query(sql, ...args)),
        write,
        now,
        writeQuietly,
        close: () => takeTurn(() => database.closeAsync()),
    };
}
