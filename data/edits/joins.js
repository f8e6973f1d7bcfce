import {
    hasMoreToGive,
    joinedDetails,
    joinedNotes,
    joinedParts,
    keptClients,
    lateParts,
    passedOn,
    removedNotes,
} from "../../core/joins.js";
import { LIMITS } from "../../core/limits.js";
import { pick } from "../../core/lists.js";
import { partsWith } from "../../core/parts.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { changedAt, mustFind, patch, put, putCorrected } from "../writes.js";

export const OF_A_CLIENT = ["appointment", "payment", "messageLog", "visitAnswer", "timeWish"];

export const JOINED_TYPES = ["client", ...OF_A_CLIENT];

/** Every twin, and the clients that they were joined into. */
async function readJoins(sql) {
    const twins = await sql.records("SELECT data FROM client WHERE data ->> 'joinedTo' IS NOT NULL");
    if (twins.length === 0) return { twins };
    const targets = await sql.records(
        `SELECT data FROM client WHERE id ${IN_LIST}`,
        twins.map(({ joinedTo }) => joinedTo),
    );
    const deletedIds = targets
        .filter(({ deletedAt, joinedTo }) => deletedAt && !joinedTo)
        .map(({ id }) => id);
    return {
        twins,
        deletedIds,
        keptIds: keptClients(twins, deletedIds),
        clients: new Map([...twins, ...targets].map((client) => [client.id, client])),
    };
}

/** The records that were joined into this client. */
export async function twinsOf(sql, id) {
    const { twins, keptIds } = await readJoins(sql);
    return twins.filter((twin) => twin.id !== id && keptIds.get(twin.id) === id);
}

/** Her own edit of a client. A note that she removes is marked on the twins who gave it, or they would give it again. */
export async function editClient(tx, id, fields) {
    const before = await mustFind(tx, "client", id);
    const after = { ...before, ...fields };
    for (const twin of await twinsOf(tx, id))
        await put(tx, "client", { ...twin, removedNotes: removedNotes(twin, before.notes, after.notes) });
    return put(tx, "client", after);
}

/** What follows from a join is no edit of hers, and must not undo one. */
async function correct(tx, id, fields, notBefore) {
    for (const part of partsWith("client", Object.keys(fields))) {
        const client = { ...(await tx.find("client", id)), ...pick(fields, part) };
        await putCorrected(tx, "client", [client], part, notBefore);
    }
}

/** She says that `twin`, typed or saved with these changes, is the client `keptId`. */
export async function mergeClient(tx, keptId, { id, ...typed }) {
    const twin = { ...(id && (await mustFind(tx, "client", id))), ...typed, removedNotes: null };
    const details = joinedDetails(await mustFind(tx, "client", keptId), twin);
    if (details.notes.length > LIMITS.notes) {
        throw new Refusal(
            `Juntas, as observações dos dois cadastros passam de ${LIMITS.notes} caracteres. Encurte-as.`,
            { field: "notes" },
        );
    }
    if (!id) return editClient(tx, keptId, details);
    await editClient(tx, id, {
        ...twin,
        joinedTo: keptId,
        deletedAt: toIso(tx.now),
        passedOn: passedOn(twin),
    });
    await correct(tx, keptId, details);
    return keptId;
}

/** A late part goes to the kept client unless hers is later still. Notes that don't fit wait on the twin. */
async function passOn(tx, twin, keptId) {
    const kept = await tx.find("client", keptId);
    const notes = joinedNotes(kept, twin);
    if (notes.length <= LIMITS.notes && notes) await correct(tx, keptId, { notes });
    for (const part of lateParts(twin)) {
        const at = await changedAt(tx, "client", twin.id, part);
        if (kept[part[0]] && at <= (await changedAt(tx, "client", keptId, part))) continue;
        await correct(tx, keptId, pick({ ...twin, ...joinedParts(twin, kept) }, part), at);
    }
    await patch(tx, "client", twin.id, { passedOn: passedOn(twin) });
}

/** Whether a program has replaced the client whole since the twin's `part` changed. It then saw what the twin gave. */
const isReplacedSince = async (tx, clientId, twin, part) =>
    (await changedAt(tx, "client", clientId, [])) > (await changedAt(tx, "client", twin.id, part));

/** Does for such a program's delete or notes what `deleteClient` and `editClient` do for hers. Returns whether it wrote. */
async function followPlainUploads(tx, { twins, clients, deletedIds }) {
    let isWritten = false;
    for (const twin of twins.filter(({ deletedAt }) => deletedAt)) {
        const client = clients.get(twin.joinedTo);
        const isDeleted = deletedIds.includes(twin.joinedTo);
        const lacksNotes = client && !client.joinedTo && joinedNotes(client, twin) !== (client.notes ?? "");
        if (
            !(isDeleted || lacksNotes) ||
            !(await isReplacedSince(tx, client.id, twin, ["joinedTo", "notes"]))
        )
            continue;
        await patch(
            tx,
            "client",
            twin.id,
            isDeleted ? { joinedTo: null } : { removedNotes: removedNotes(twin, twin.notes, client.notes) },
        );
        isWritten = true;
    }
    return isWritten;
}

/**
 * Shows one client of each group, and brings her whatever has reached the others, from this phone or another. A twin
 * who is shown again keeps her `joinedTo`, so that what comes late for a deleted client still finds her.
 */
export async function followJoins(tx) {
    const joins = await readJoins(tx);
    const { twins, deletedIds, keptIds, clients } = joins;
    if (twins.length === 0) return;
    if (await followPlainUploads(tx, joins)) return followJoins(tx);
    for (const twin of twins) {
        const kept = clients.get(keptIds.get(twin.id));
        if (!kept) continue;
        if (kept.id === twin.id) {
            if (twin.deletedAt) await correct(tx, twin.id, { deletedAt: null });
            continue;
        }
        if (!twin.deletedAt || deletedIds.includes(twin.joinedTo)) {
            await correct(tx, twin.id, { joinedTo: kept.id, deletedAt: toIso(tx.now) });
            await correct(tx, kept.id, joinedParts(await tx.find("client", kept.id), twin));
        }
        if (hasMoreToGive(kept, twin)) await passOn(tx, twin, kept.id);
    }
    const formerIds = [...keptIds.keys()].filter((id) => keptIds.get(id) !== id);
    for (const type of OF_A_CLIENT) {
        const strays = await tx.records(`SELECT data FROM ${type} WHERE clientId ${IN_LIST}`, formerIds);
        if (strays.length === 0) continue;
        const moved = strays.map((record) => {
            const [twin, kept] = [record.clientId, keptIds.get(record.clientId)].map((id) => clients.get(id));
            const isOnOtherNumber =
                type === "messageLog" &&
                kept?.phone &&
                kept.phone !== twin.phone &&
                record.phone === twin.phone;
            return {
                ...record,
                clientId: keptIds.get(record.clientId),
                ...(isOnOtherNumber && { isFromTwin: true }),
            };
        });
        await putCorrected(tx, type, moved, ["clientId"]);
    }
}
