import { put, remove } from "../writes.js";

export const logMessage = (tx, entry) => put(tx, "messageLog", entry);

export const retractMessage = (tx, id) => remove(tx, "messageLog", [id]);
