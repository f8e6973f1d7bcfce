// The phone keeps no totals. Those that the server hasn't turned into payments yet become payments here.
import { without } from "../core/lists.js";
import { keyOf } from "../core/merge.js";
import { paymentsInTotals, TOTAL_FIELDS } from "../core/totals.js";
import { IN_LIST } from "./sql.js";
import { storedRecords, storeRecords } from "./storage.js";

/**
 * Stores the payments in these visits' totals. Only those of an unsent visit are `queued`. The others stand in for
 * what the server makes of its own copy, and give way when the visit next comes from there. They are dated 0, so
 * that any other version wins, and their `rev` is their visit's id, by which they are found.
 */
export async function storePaymentsIn(tx, visits, { queued }) {
    const records = visits
        .flatMap((visit) => paymentsInTotals(visit))
        .map((data) => ({
            type: "payment",
            id: data.id,
            updatedAt: Number(queued),
            rev: data.appointmentId,
            deleted: false,
            data,
        }));
    if (records.length === 0) return;
    const known = await storedRecords(tx, records);
    await storeRecords(
        tx,
        records.filter((record) => !known.has(keyOf(record))),
        { queued },
    );
}

async function dropStandIns(tx, visits) {
    const rows = await tx.rows(
        `SELECT id FROM ledger INDEXED BY ledgerStandIn
         WHERE type = 'payment' AND updatedAt = 0 AND NOT queued AND refusal IS NULL AND rev ${IN_LIST}`,
        visits.map(({ id }) => id),
    );
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    await tx.run(`DELETE FROM payment WHERE id ${IN_LIST}`, ids);
    await tx.run(`DELETE FROM ledger WHERE type = 'payment' AND id ${IN_LIST}`, ids);
    tx.noteChange("payment", false);
}

/** Takes the totals off records from the server, and returns the records without them. */
export async function takeTotals(tx, records) {
    const isVisit = ({ type }) => type === "appointment";
    const visits = records.filter(isVisit).map(({ id, data }) => ({ ...data, id }));
    if (visits.length === 0) return records;
    await dropStandIns(tx, visits);
    await storePaymentsIn(tx, visits, { queued: false });
    return records.map((record) =>
        isVisit(record) ? { ...record, data: without(record.data, TOTAL_FIELDS) } : record,
    );
}
