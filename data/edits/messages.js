import { put, putAll, remove } from "../writes.js";
import { setPrices } from "./payments.js";

/** A charge with a discount or a higher amount brings the visits' new `prices`. */
export async function logMessage(tx, { prices = [], ...entry }) {
    await setPrices(tx, prices);
    return put(tx, "messageLog", entry);
}

export const retractMessages = (tx, ids) => remove(tx, "messageLog", ids);

export const logSkips = (tx, entries) => putAll(tx, "messageLog", entries);
