// The open book, as the rest of the app sees it.
import { create } from "zustand";
import { areaCodeOf } from "../../core/phone";
import { openBook } from "../../data/book";
import { liveQueries } from "../../data/liveQueries";
import { readSetup, SETUP_TYPES } from "../../data/queries/setup";
import { journalled, undo } from "../../data/undo";
import { newId, openBookFile } from "../../device/bookFile";
import { forgetLastAction, useLastAction } from "./lastAction";

/** `queries` keeps the screens' answers; `setup` is the business, its hours, services and templates. */
export const useBook = create(() => ({ book: null, queries: null, setup: null }));

const listeners = new Set();

export const currentBook = () => useBook.getState().book;

export const currentSetup = () => useBook.getState().setup;

export const readBook = (query, ...args) => currentBook().read(query, ...args);

/**
 * Makes an edit that Desfazer can take back, and that the bar names with `words`. Every edit that changes a record
 * comes through here, so the bar can never stand for an older action than her last.
 */
export async function writeUndoably(words, edit, ...args) {
    const { result, journal } = await currentBook().write(journalled, edit, ...args);
    if (journal.length > 0) useLastAction.setState(words && { words, journal }, true);
    return result;
}

/** Makes an edit that has no Desfazer. */
export const writeBook = (edit, ...args) => writeUndoably(null, edit, ...args);

export async function undoLastAction() {
    const last = useLastAction.getState();
    forgetLastAction();
    if (last) await writeBook(undo, last.journal);
}

/** An edit of the data layer, as an action on the open book. */
export const actionOf =
    (edit) =>
    (...args) =>
        writeBook(edit, ...args);

/** Calls `listener({ types, isLocal })` after each change. Returns a function that stops it. */
export function onBookChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export async function loadBook(fileName, ownerId) {
    const database = await openBookFile(fileName);
    try {
        const book = await openBook(database, {
            ownerId,
            newId,
            async onChange(change) {
                if (SETUP_TYPES.some((type) => change.types.has(type)))
                    useBook.setState({ setup: await book.read(readSetup) });
                queries.noteChange(change.types);
                for (const listener of listeners) listener(change);
            },
        });
        const queries = liveQueries(book);
        useBook.setState({ book, queries, setup: await book.read(readSetup) });
    } catch (error) {
        await database.closeAsync();
        throw error;
    }
}

/** `setup` stays until the next book replaces it, for the screens that are still leaving. */
export async function unloadBook() {
    const { book, queries } = useBook.getState();
    queries?.stop();
    forgetLastAction();
    useBook.setState({ book: null, queries: null });
    await book?.close();
}

export const useSetup = () => useBook((state) => state.setup);

export const useZone = () => useBook((state) => state.setup.business.timezone);

export const useAreaCode = () => useBook((state) => areaCodeOf(state.setup.business.whatsappPhone));
