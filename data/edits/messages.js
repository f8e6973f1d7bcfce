import { isCharge } from "../../core/messaging/charges.js";
import { toClient } from "../../core/messaging/drafts.js";
import { CALLED_OFF } from "../../core/messaging/heard.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { visitById } from "../queries/visits.js";
import { IN_LIST } from "../sql.js";
import { put, putAll, remove } from "../writes.js";
import { setPrices } from "./payments.js";

/** A row's subjects, with the time of the client's visit that starts at `start` told too. */
async function withMention(tx, { clientId, about }, start) {
    const { id } =
        (await tx.row(
            "SELECT id FROM appointment WHERE clientId = ? AND start = ? AND status = 'scheduled'",
            clientId,
            start,
        )) ?? {};
    const subject = about.find((each) => each.id === id) ?? { id, isMention: true };
    return id ? [...about.filter((each) => each !== subject), { ...subject, when: start }] : about;
}

/** A charge with a discount or a higher amount brings the visits' new `prices`. */
export async function logMessage(tx, { prices = [], nextStart, ...entry }) {
    const repriced = await setPrices(tx, prices);
    const about = nextStart ? await withMention(tx, entry, nextStart) : entry.about;
    return put(tx, "messageLog", {
        ...entry,
        about: about.map((subject) => ({ ...subject, ...repriced.find(({ id }) => id === subject.id) })),
    });
}

export const removeMessages = (tx, ids) => remove(tx, "messageLog", ids);

/** "Não enviei": the rows go, and so does what they did to a price that nothing has relied on since. */
export async function retractMessages(tx, ids) {
    const rows = await tx.records(
        `SELECT data FROM messageLog WHERE id ${IN_LIST} ORDER BY sentAt DESC`,
        ids,
    );
    await removeMessages(tx, ids);
    for (const { sentAt, about } of rows) {
        for (const { id, priceBefore, priceSet } of about.filter((subject) => "priceSet" in subject)) {
            const visit = await visitById(tx, id);
            const isChargedSince = visit?.messages.some(
                (row) => isCharge(row) && !row.skipped && row.sentAt > sentAt,
            );
            const isUntouched =
                visit?.priceCents === priceSet && !(visit.paidAt >= sentAt) && !isChargedSince;
            if (isUntouched) await setPrices(tx, [{ id, priceCents: priceBefore }]);
        }
    }
}

export const logSkips = (tx, entries) => putAll(tx, "messageLog", entries);

/** Notes that the visit's client called it off herself, and so needs no notice. */
export async function logCalledOff(tx, id) {
    const visit = await visitById(tx, id);
    if (visit)
        await put(tx, "messageLog", logEntry(toClient(CALLED_OFF, visit.client, [visit]), null, tx.now));
}

/** For a visit that is hers again: what excused the notice of one cancellation doesn't excuse the next. */
export async function forgetCancellation(tx, { id, clientId }) {
    const rows = await tx.rows(
        `SELECT m.id FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
         WHERE s.subjectId = ? AND m.clientId = ? AND m.data ->> 'skipped' AND m.data ->> 'kind' IN ('cancellation', ?)`,
        id,
        clientId,
        CALLED_OFF,
    );
    await removeMessages(
        tx,
        rows.map((row) => row.id),
    );
}
