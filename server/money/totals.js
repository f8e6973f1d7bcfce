// Keeps each appointment's totals true to what it holds, for programs and for phones before 1.2.
import { settle } from "../../core/holdings.js";
import { chunksOf, groupBy, isSameValue } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { TOTAL_FIELDS, totalsFor } from "../../core/totals.js";
import { columnsOf } from "../sync/columns.js";
import { readFields } from "../sync/fields.js";
import { findRecords, ownRecords, storeRecords } from "../sync/records.js";

const VISIT_FIELDS = ["start", "status", "priceCents", ...TOTAL_FIELDS];
const PAYMENT_FIELDS = ["appointmentId", "cents", "method", "paidAt", "isKept", "isFromUpload"];
const REWRITTEN_AT_ONCE = 50;

/**
 * The `visits` and `payments` that a change to these records can affect: those of their own visits, and whatever
 * gives or takes their clients' credit.
 */
export async function readMoney(db, ownerId, records) {
    const columns = records.map(columnsOf).filter(({ cents }) => cents !== null);
    if (columns.length === 0) return { visits: [], payments: [] };
    const [clientIds, visitIds] = ["client_id", "visit_id"].map((name) => [
        ...new Set(columns.map((each) => each[name])),
    ]);
    const theirs = ownRecords(db, ownerId).where("client_id", "in", clientIds).where("cents", "is not", null);
    const uneven = theirs
        .select("visit_id")
        .groupBy(["client_id", "visit_id"])
        .having(db.fn.sum("cents"), "!=", 0);
    const rows = await readFields(
        db,
        theirs.select("type").where((row) => row("visit_id", "in", visitIds).or("visit_id", "in", uneven)),
        [...new Set(["clientId", ...VISIT_FIELDS, ...PAYMENT_FIELDS])],
    );
    const ofType = (type) => rows.filter((row) => row.type === type);
    return { visits: ofType("appointment"), payments: ofType("payment") };
}

/** `{ type, id, totals }` for each of one client's visits whose totals are out of date. */
function outdatedTotals(visits, payments) {
    const { holdings } = settle(visits, payments);
    const byVisit = groupBy(payments, ({ appointmentId }) => appointmentId);
    return visits.flatMap((visit) => {
        const { type, id } = visit;
        const totals = totalsFor(visit, holdings.get(id).heldCents, byVisit.get(id) ?? []);
        return Object.keys(totals).every((field) => isSameValue(totals[field], visit[field]))
            ? []
            : [{ type, id, totals }];
    });
}

/** Call with the records that were just stored, and those that they replaced. Totals are no edit, so versions stay. */
export async function refreshTotals(trx, account, records) {
    const { visits, payments } = await readMoney(trx, account.id, records);
    const paidBy = groupBy(payments, ({ clientId }) => clientId);
    const outdated = [...groupBy(visits, ({ clientId }) => clientId)].flatMap(([clientId, hers]) =>
        outdatedTotals(hers, paidBy.get(clientId) ?? []),
    );
    for (const chunk of chunksOf(outdated, REWRITTEN_AT_ONCE)) {
        const stored = await findRecords(trx, account.id, chunk);
        const rewritten = chunk.map((visit) => {
            const record = stored.get(keyOf(visit));
            return { ...record, data: { ...record.data, ...visit.totals } };
        });
        await storeRecords(trx, account, rewritten, stored);
    }
}
