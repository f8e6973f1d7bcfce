import { FORMAT } from "../core/records.js";
import { TOTAL_FIELDS } from "../core/totals.js";
import { storePaymentsIn } from "./totals.js";
import { readSyncState } from "./writes.js";

// Converts what an earlier release stored on this phone, once, after the migrations have changed the tables.

async function convertTotals(tx) {
    for (const queued of [true, false]) {
        const visits = await tx.records(
            `SELECT a.data FROM appointment a CROSS JOIN ledger l ON l.type = 'appointment' AND l.id = a.id
             WHERE (l.queued > 0 OR l.refusal IS NOT NULL) = ?`,
            Number(queued),
        );
        await storePaymentsIn(tx, visits, { queued });
    }
    await tx.run(
        `UPDATE appointment SET data = json_remove(data, ${TOTAL_FIELDS.map((field) => `'$.${field}'`)})`,
    );
}

export async function upgrade(tx) {
    if ((await readSyncState(tx)).format === FORMAT) return;
    await convertTotals(tx);
    await tx.run("UPDATE syncState SET format = ?", FORMAT);
}
