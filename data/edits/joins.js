import { detailsDigest, joinedDetails, keptClients } from "../../core/joins.js";
import { LIMITS } from "../../core/limits.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { mustFind, patch, put, putCorrected } from "../writes.js";

const OF_A_CLIENT = ["appointment", "messageLog", "visitAnswer"];

export const JOINED_TYPES = ["client", ...OF_A_CLIENT];

/** The records that were joined into others. */
export const allTwins = (sql) => sql.records("SELECT data FROM client WHERE data ->> 'joinedTo' IS NOT NULL");

/** Gives the kept client what only `twin` has. Returns false, changing nothing, when their notes don't fit. */
async function passOn(tx, kept, twin) {
    const details = joinedDetails(kept, twin);
    if (details.notes.length > LIMITS.notes) return false;
    await patch(tx, "client", kept.id, details);
    if (twin.id) await put(tx, "client", { ...twin, passedOn: detailsDigest(twin) });
    return true;
}

/** She says that `twin`, typed or saved with these changes, is the client `keptId`. */
export async function mergeClient(tx, keptId, twin) {
    const saved = twin.id && {
        ...(await mustFind(tx, "client", twin.id)),
        ...twin,
        joinedTo: keptId,
        deletedAt: toIso(tx.now),
    };
    if (!(await passOn(tx, await mustFind(tx, "client", keptId), saved || twin))) {
        throw new Refusal(
            `Juntas, as observações dos dois cadastros passam de ${LIMITS.notes} caracteres. Encurte-as.`,
            { field: "notes" },
        );
    }
    return keptId;
}

/** Brings to each kept client whatever has reached her twins, from this phone or another. */
export async function followJoins(tx) {
    const twins = await allTwins(tx);
    if (twins.length === 0) return;
    const keptIds = keptClients(twins);
    for (const twin of twins.filter(({ id }) => keptIds.get(id) === id)) {
        await patch(tx, "client", twin.id, { joinedTo: null, deletedAt: null });
        keptIds.delete(twin.id);
    }
    for (const twin of twins.filter(
        (each) => keptIds.has(each.id) && each.passedOn !== detailsDigest(each),
    )) {
        const kept = await tx.find("client", keptIds.get(twin.id));
        if (kept && !kept.deletedAt) await passOn(tx, kept, twin);
    }
    for (const type of OF_A_CLIENT) {
        const strays = await tx.records(`SELECT data FROM ${type} WHERE clientId ${IN_LIST}`, [
            ...keptIds.keys(),
        ]);
        if (strays.length === 0) continue;
        const moved = strays.map((record) => ({ ...record, clientId: keptIds.get(record.clientId) }));
        await putCorrected(tx, type, moved, "clientId");
    }
}
