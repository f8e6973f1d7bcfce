import { NO_BIRTHDAY } from "../../core/birthday.js";
import { LIMITS } from "../../core/limits.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { knownPhones } from "../queries/clients.js";
import { mustFind, patch, put, putAll, remove } from "../writes.js";

export const newClient = (tx, source, fields) => ({
    phone: null,
    ...NO_BIRTHDAY,
    notes: "",
    ...fields,
    source,
    createdAt: toIso(tx.now),
    deletedAt: null,
});

export const saveClient = (tx, { id, ...fields }) =>
    id ? patch(tx, "client", id, fields) : put(tx, "client", newClient(tx, "manual", fields));

const recordsOf = (tx, type, clientId) => tx.records(`SELECT data FROM ${type} WHERE clientId = ?`, clientId);

/** Always a soft delete, since another phone may have booked her offline. Without history, only the name stays. */
export async function deleteClient(tx, id) {
    const hasHistory = await tx.row("SELECT 1 FROM appointment WHERE clientId = ? LIMIT 1", id);
    const erased = hasHistory ? {} : { phone: null, ...NO_BIRTHDAY, notes: "" };
    await patch(tx, "client", id, { ...erased, deletedAt: toIso(tx.now) });
    if (!hasHistory)
        await remove(
            tx,
            "messageLog",
            (await recordsOf(tx, "messageLog", id)).map((message) => message.id),
        );
}

/** She says that `twin`, typed or already saved, is the client `keptId`: that one gains what she lacked. */
export async function mergeClient(tx, keptId, twin) {
    const kept = await mustFind(tx, "client", keptId);
    const { birthDay, birthMonth, birthYear } = kept.birthDay ? kept : twin;
    const notes = [...new Set([kept.notes, twin.notes])].filter(Boolean).join("\n");
    if (notes.length > LIMITS.notes) {
        throw new Refusal(
            `Juntas, as observações dos dois cadastros passam de ${LIMITS.notes} caracteres. Encurte-as.`,
            { field: "notes" },
        );
    }
    await patch(tx, "client", keptId, {
        birthDay,
        birthMonth,
        birthYear,
        greeting: kept.greeting ?? twin.greeting,
        notes,
    });
    if (twin.id) {
        for (const type of ["appointment", "messageLog"]) {
            const moved = (await recordsOf(tx, type, twin.id)).map((record) => ({
                ...record,
                clientId: keptId,
            }));
            await putAll(tx, type, moved);
        }
        await deleteClient(tx, twin.id);
    }
    return keptId;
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
