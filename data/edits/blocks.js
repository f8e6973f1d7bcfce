import { visitsUnder } from "../queries/blocks.js";
import { requestsUnder } from "../queries/requests.js";
import { remove, save } from "../writes.js";
import { setStatus } from "./appointments.js";
import { rejectRequest } from "./requests.js";

/** Its `span` is `{ start, end }`, which are only valid together. */
export const saveBlock = (tx, { span, ...fields }) => save(tx, "timeBlock", { ...fields, ...span });

/** Saves the block, and cancels the visits and rejects the requests that she was shown, except any that has since left it. */
export async function callOffDay(tx, block, { visitIds, requestIds = [], reason }) {
    await saveBlock(tx, block);
    for (const { id } of await requestsUnder(tx, block.span, tx.now))
        if (requestIds.includes(id)) await rejectRequest(tx, id, reason);
    for (const { id } of await visitsUnder(tx, block.span, tx.now)) {
        if (visitIds.includes(id))
            await setStatus(tx, id, "cancelled", { cancelledBy: "dayOff", cancelReason: reason || null });
    }
}

export const deleteBlock = (tx, id) => remove(tx, "timeBlock", [id]);
