import { NO_BIRTHDAY } from "../../core/birthday.js";
import { toIso } from "../../core/time.js";
import { clientsWithPhone, knownPhones } from "../queries/clients.js";
import { mustFind, patch, put, putAll, remove } from "../writes.js";
import { clearAnswersOf } from "./answers.js";
import { editClient, OF_A_CLIENT, twinsOf } from "./joins.js";

export const newClient = (tx, source, fields) => ({
    phone: null,
    ...NO_BIRTHDAY,
    notes: "",
    ...fields,
    source,
    createdAt: toIso(tx.now),
    deletedAt: null,
});

export async function saveClient(tx, { id, ...fields }) {
    if (!id) return put(tx, "client", newClient(tx, "manual", fields));
    const before = await mustFind(tx, "client", id);
    await editClient(tx, id, fields);
    if (!before.phone || !fields.phone || fields.phone === before.phone) return id;
    await clearAnswersOf(tx, id);
    // Whoever gets her messages on this client's number follows it.
    for (const other of await clientsWithPhone(tx, before.phone))
        if (other.messagesTo === id) await saveClient(tx, { id: other.id, phone: fields.phone });
    return id;
}

/** For a form's client: one from the book or, without an id, a quick-add, which is saved. */
export const clientIdOf = async (tx, client) => client.id ?? saveClient(tx, client);

/**
 * Always a soft delete, since another phone may have booked her offline. Without history, only the name stays.
 * The twins known here go with her; one joined elsewhere meanwhile takes her place.
 */
export async function deleteClient(tx, id) {
    const hasHistory = await tx.row(
        "SELECT 1 FROM appointment WHERE clientId = ? UNION ALL SELECT 1 FROM payment WHERE clientId = ? LIMIT 1",
        id,
        id,
    );
    const details = !hasHistory && {
        phone: null,
        ...NO_BIRTHDAY,
        notes: "",
        removedNotes: null,
        passedOn: null,
    };
    for (const each of [{ id }, ...(await twinsOf(tx, id))])
        await patch(tx, "client", each.id, { ...details, deletedAt: toIso(tx.now), joinedTo: null });
    if (hasHistory) return;
    const messages = await tx.rows("SELECT id FROM messageLog WHERE clientId = ?", id);
    await remove(
        tx,
        "messageLog",
        messages.map((message) => message.id),
    );
}

/** A deletion is final, so a deleted client's visits, payments and messages move to her new record. */
export async function passRecords(tx, formerId, clientId) {
    for (const type of OF_A_CLIENT) {
        const records = await tx.records(`SELECT data FROM ${type} WHERE clientId = ?`, formerId);
        await putAll(
            tx,
            type,
            records.map((record) => ({ ...record, clientId })),
        );
    }
}

/** Adds the candidates whose phone isn't a client's yet, and returns how many. */
export async function importClients(tx, candidates) {
    const known = await knownPhones(tx);
    const fresh = candidates.filter((candidate) => !candidate.knownPhone && !known.has(candidate.phone));
    await putAll(
        tx,
        "client",
        fresh.map(({ name, phone, birthday }) => newClient(tx, "contacts", { name, phone, ...birthday })),
    );
    return fresh.length;
}
