// Converts the books that an earlier release stored. Each account is converted once, in a transaction of its own.
import { upgradedTemplate } from "../core/messaging/templateUpgrade.js";
import { FORMAT } from "../core/records.js";
import { paymentsInTotals } from "../core/totals.js";
import { withAccountLock } from "./accounts/accounts.js";
import { refreshTotals } from "./money/totals.js";
import { paymentRecord, withStoredTotals } from "./money/uploadedTotals.js";
import { columnsOf } from "./sync/columns.js";
import { pagesOf, storeRecords } from "./sync/records.js";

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

/** Only its row changes, so no phone has to pull the record again. */
async function fillColumns(trx, account, records) {
    for (const record of records) {
        await trx
            .updateTable("records")
            .set(columnsOf(record))
            .where("owner_id", "=", account.id)
            .where("type", "=", record.type)
            .where("id", "=", record.id)
            .execute();
    }
}

const convertTemplates = (trx, account, records) =>
    storeRecords(
        trx,
        account,
        records.map((record) => ({ ...record, data: upgradedTemplate(record.data) })),
    );

const CONVERSIONS = {
    appointment: convertVisits,
    client: fillColumns,
    visitAnswer: fillColumns,
    messageTemplate: convertTemplates,
};

async function upgrade(trx, account) {
    // Another server process may have come first.
    if (account.format === FORMAT) return;
    for (const [type, convert] of Object.entries(CONVERSIONS))
        for await (const records of pagesOf(trx, account.id, type)) await convert(trx, account, records);
    await trx.updateTable("accounts").set({ format: FORMAT }).where("id", "=", account.id).execute();
}

export async function upgradeAccounts(db) {
    const accounts = await db.selectFrom("accounts").select("id").where("format", "<", FORMAT).execute();
    for (const { id } of accounts) await withAccountLock(db, id, upgrade);
}
