// The tables `holding` and `clientCredit` keep the answers of `settle`, so that no screen reads a client's whole
// history. They are an index: never synced, and made again in the transaction that changes her visits or payments.
import { settle } from "../core/holdings.js";
import { groupBy } from "../core/lists.js";
import { Refusal } from "../core/refusal.js";
import { isOn } from "../core/visits.js";
import { IN_LIST } from "./sql.js";

export const MONEY_TYPES = ["appointment", "payment"];

/**
 * SQL for what the appointment `a` usually holds: its price once completed, and until then nothing. A visit whose own
 * payments come to just that neither gives nor takes credit, so it is left out of `settle` and has no `holding` row.
 */
export const USUAL_HOLDING = "iif(a.status = 'completed', a.priceCents, 0)";

async function readStale(tx) {
    const visits = await tx.rows(
        `SELECT a.id, a.clientId, a.start, a.status, a.priceCents
        FROM staleMoney s CROSS JOIN appointment a ON a.clientId = s.clientId
        WHERE ${USUAL_HOLDING} != (SELECT total(cents) FROM payment WHERE clientId = a.clientId AND appointmentId = a.id)`,
    );
    const payments = await tx.records(
        `SELECT p.data FROM staleMoney s CROSS JOIN payment p ON p.clientId = s.clientId
        WHERE p.appointmentId ${IN_LIST}
            OR NOT EXISTS (SELECT 1 FROM appointment WHERE id = p.appointmentId AND clientId = p.clientId)`,
        visits.map(({ id }) => id),
    );
    return [visits, payments].map((records) => groupBy(records, ({ clientId }) => clientId));
}

/** Works out again the money of each client whose visits or payments have changed. */
export async function refreshHoldings(tx) {
    const [visits, payments] = await readStale(tx);
    const [rows, credits] = [[], []];
    for (const clientId of new Set([...visits.keys(), ...payments.keys()])) {
        const hers = visits.get(clientId) ?? [];
        const { holdings, creditCents } = settle(hers, payments.get(clientId) ?? []);
        if (creditCents !== 0) credits.push([clientId, creditCents]);
        for (const visit of hers) {
            const { heldCents, fromCreditCents } = holdings.get(visit.id);
            const owedCents = visit.status === "completed" ? visit.priceCents - heldCents : 0;
            const keptCents = isOn(visit) ? 0 : heldCents;
            rows.push([visit.id, clientId, visit.start, heldCents, fromCreditCents, owedCents, keptCents]);
        }
    }
    for (const [table, values] of Object.entries({ holding: rows, clientCredit: credits })) {
        await tx.run(`DELETE FROM ${table} WHERE clientId IN staleMoney`);
        if (values.length === 0) continue;
        const columns = values[0].map((_, index) => `value ->> ${index}`);
        await tx.run(`INSERT INTO ${table} SELECT ${columns.join()} FROM json_each(?)`, values);
    }
    await tx.run("DELETE FROM staleMoney");
}

/** Runs `work`, and refuses if it leaves anyone with more refunded than she paid. */
export async function withinWhatWasPaid(tx, work) {
    const shortfall = async () =>
        (await tx.row("SELECT total(cents) AS cents FROM clientCredit WHERE cents < 0")).cents;
    const before = await shortfall();
    await work();
    await refreshHoldings(tx);
    if ((await shortfall()) < before)
        throw new Refusal("Você já devolveu esse valor, ou parte dele. Remova antes a devolução.");
}
