import { create } from "zustand";
import { logEntry } from "../../core/messaging/logEntry";
import { logMessage } from "../../data/edits/messages";
import { newId } from "../../device/bookFile";
import { reportFailure } from "../../device/crashReports";
import { readBook, writeUndoably } from "../runtime/book";
import { preferences, setPreferences } from "../runtime/preferences";
import { showToast } from "../runtime/toast";

/** The draft whose chat has just been opened, until the screens have read its row. */
export const useDraftBeingLogged = create(() => null);

/**
 * Writes the row that is waiting, if any, and resolves to its id. It never rejects: the chat matters more.
 * `words` are for the undo bar.
 */
export async function writeWaitingRow(words = null) {
    const { waitingRow } = preferences();
    if (!waitingRow) return undefined;
    try {
        return await writeUndoably(words, logMessage, waitingRow);
    } catch (error) {
        reportFailure(error);
        showToast("Não deu para registrar esta mensagem. Veja se há espaço no aparelho.");
        return undefined;
    } finally {
        setPreferences({ waitingRow: null });
    }
}

/**
 * Logs a draft as opened with `text`. A browser can't wait for its database before it opens
 * the chat, and may then close this page, so the row is first kept where the next launch will find it.
 */
export async function recordMessage(words, draft, text, template) {
    setPreferences({ waitingRow: { id: newId(), ...logEntry(draft, text, Date.now(), template) } });
    useDraftBeingLogged.setState(draft, true);
    const id = await writeWaitingRow(words);
    // Reads take turns, so this one ends once the screen's own have the new row.
    readBook(() => useDraftBeingLogged.setState(null, true));
    return id;
}
