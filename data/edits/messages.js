import { toClient } from "../../core/messaging/drafts.js";
import { CALLED_OFF } from "../../core/messaging/heard.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { visitById } from "../queries/visits.js";
import { put, putAll, remove } from "../writes.js";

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

export const logMessage = async (tx, { nextStart, ...entry }) =>
    put(tx, "messageLog", {
        ...entry,
        about: nextStart ? await withMention(tx, entry, nextStart) : entry.about,
    });

export const removeMessages = (tx, ids) => remove(tx, "messageLog", ids);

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
