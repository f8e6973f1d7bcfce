import { logEntry } from "../../core/compose.js";
import { put, remove } from "../writes.js";

/** Adds the log's row for an opened chat or, with no `text`, for a skipped one. Returns its id. */
export const logMessage = (tx, draft, text = null) => put(tx, "messageLog", logEntry(draft, text, tx.now));

export const retractMessage = (tx, id) => remove(tx, "messageLog", [id]);
