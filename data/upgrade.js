// Converts what an earlier release stored on this phone, once, after the migrations have changed the tables.
import { digestOf } from "../core/digest.js";
import { CHANGED } from "../core/messaging/heard.js";
import { upgradedTemplate } from "../core/messaging/templateUpgrade.js";
import { FORMAT } from "../core/records.js";
import { toIso } from "../core/time.js";
import { TOTAL_FIELDS } from "../core/totals.js";
import { storePaymentsIn } from "./totals.js";
import { putBorn, readSyncState } from "./writes.js";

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

/** The server converts its own copies alike, so versions stay. */
async function convertTemplates(tx) {
    for (const template of await tx.records("SELECT data FROM messageTemplate"))
        await tx.run(
            "UPDATE messageTemplate SET data = ? WHERE id = ?",
            upgradedTemplate(template),
            template.id,
        );
}

/** Release 1.1 owed a notice for each visit that a day off had cancelled, whatever its client had been sent. */
async function convertDaysOff(tx) {
    const visits = await tx.records(
        "SELECT data FROM appointment WHERE start > ? AND data ->> 'cancelledBy' = 'dayOff'",
        toIso(tx.now),
    );
    await putBorn(
        tx,
        "messageLog",
        visits.map(({ id, clientId, start }) => ({
            id: digestOf([CHANGED, id], 32),
            kind: CHANGED,
            clientId,
            about: [{ id, when: start }],
            text: "",
            sentAt: toIso(tx.now),
            skipped: true,
        })),
    );
}

export async function upgrade(tx) {
    if ((await readSyncState(tx)).format === FORMAT) return;
    await convertTotals(tx);
    await convertTemplates(tx);
    await convertDaysOff(tx);
    await tx.run("UPDATE syncState SET format = ?", FORMAT);
}
