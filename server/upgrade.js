import { SYNC_LIMITS } from "../core/limits.js";
import { FORMAT } from "../core/records.js";
import { paymentsInTotals } from "../core/totals.js";
import { withAccountLock } from "./accounts/accounts.js";
import { refreshTotals } from "./money/totals.js";
import { paymentRecord, withStoredTotals } from "./money/uploadedTotals.js";
import { fromRow, ownRecords, storeRecords } from "./sync/records.js";

// Converts the books that an earlier release stored. Each account is converted once, in a transaction of its own.

async function* pagesOf(trx, ownerId, type) {
    const live = ownRecords(trx, ownerId).selectAll().where("type", "=", type).where("deleted", "=", 0);
    for (let after = ""; ;) {
        const rows = await live.where("id", ">", after).orderBy("id").limit(SYNC_LIMITS.recordsUp).execute();
        if (rows.length === 0) return;
        yield rows.map(fromRow);
        after = rows.at(-1).id;
    }
}

async function convertVisits(trx, account, visits) {
    const payments = visits.flatMap(({ id, data }) =>
        paymentsInTotals({ ...data, id, businessId: account.id }),
    );
    await storeRecords(trx, account, [
        ...payments.map(paymentRecord),
        ...visits.map((visit) => ({ ...visit, data: withStoredTotals(visit.data) })),
    ]);
    await refreshTotals(trx, account, visits);
}

async function upgrade(trx, account) {
    // Another server process may have come first.
    if (account.format === FORMAT) return;
    for await (const visits of pagesOf(trx, account.id, "appointment"))
        await convertVisits(trx, account, visits);
    await trx.updateTable("accounts").set({ format: FORMAT }).where("id", "=", account.id).execute();
}

export async function upgradeAccounts(db) {
    const accounts = await db.selectFrom("accounts").select("id").where("format", "<", FORMAT).execute();
    for (const { id } of accounts) await withAccountLock(db, id, upgrade);
}
