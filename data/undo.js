// The one undo. The write path lists what each record was before an action, and this puts it back.
import { digestOf } from "../core/digest.js";
import { groupsOf, pick, without } from "../core/lists.js";
import { keyOf } from "../core/merge.js";
import { asParts, changedFields, fromParts } from "../core/parts.js";
import { Refusal } from "../core/refusal.js";
import { holdsTime } from "../core/visits.js";
import { refuseClash } from "./edits/appointments.js";
import { withinWhatWasPaid } from "./holdings.js";
import { put, remove } from "./writes.js";

/** Runs an edit, and returns its `result` with the `journal` that `undo` takes. */
export async function journalled(tx, edit, ...args) {
    const journal = [];
    return { result: await edit({ ...tx, journal }, ...args), journal };
}

function isAsLeft(type, current, before, after) {
    if (!current) return false;
    const changedSince = changedFields(type, after, current);
    return !changedFields(type, before ?? {}, after).some((field) => changedSince.includes(field));
}

async function restore(tx, { type, id, before, after }) {
    // A tombstone is final, so the record returns under a new id: the same one on every phone that undoes this.
    if (!after) return before && put(tx, type, { ...before, id: digestOf(["restored", id], 32) });
    const current = await tx.find(type, id);
    if (!isAsLeft(type, current, before, after))
        throw new Refusal("Não dá para desfazer: isso já foi alterado depois. Nada mudou agora.");
    if (!before) return remove(tx, type, [id]);
    const fields = changedFields(type, before, after);
    const restored = fromParts(type, {
        ...without(asParts(type, current), fields),
        ...pick(asParts(type, before), fields),
    });
    if (type === "appointment" && !holdsTime(current))
        await refuseClash(tx, restored, "Não dá para desfazer");
    return put(tx, type, restored);
}

/** Takes back all of an action or, if any part that it wrote has changed since, refuses and changes nothing. */
export const undo = (tx, journal) =>
    withinWhatWasPaid(tx, async () => {
        for (const writes of groupsOf(journal, keyOf))
            await restore(tx, { ...writes[0], after: writes.at(-1).after });
    });
