import { readsAnyOf, recording } from "./sources.js";

/** How long what she sees has the book to itself before the rest is read. */
export const QUIET_MS = 250;

/**
 * Keeps the answers of the queries that are being watched on `book`. Watchers of one query and arguments share a read.
 * A change outdates only the answers that it touched. Those in view are read at once, and the others one by one when
 * all is quiet, since the book has one connection. An outcome is `{ data }` or `{ error }`.
 */
export function liveQueries(book) {
    const entries = new Set();
    let reading = 0;
    let timer;
    let isStopped = false;

    const find = (query, args) => [...entries].find((entry) => entry.query === query && entry.args === args);

    async function read(entry) {
        const texts = new Set();
        Object.assign(entry, { isOutdated: false, texts });
        reading++;
        const outcome = await book
            // By its turn its screen may be gone, as a form is once it has saved.
            .read(
                (sql) => entries.has(entry) && entry.query(recording(sql, texts), ...JSON.parse(entry.args)),
            )
            .then(
                (data) => ({ data }),
                (error) => ({ error }),
            );
        reading--;
        if (isStopped) return;
        if (entry.texts === texts && !entry.isOutdated) entry.outcome = outcome;
        for (const watcher of entry.watchers) watcher.onOutcome(outcome);
        refresh();
    }

    function refresh() {
        clearTimeout(timer);
        if (isStopped) return;
        // The newest first: it is what she last asked for.
        for (const entry of [...entries].reverse()) {
            if (entry.isOutdated && [...entry.watchers].some((watcher) => watcher.isInView())) read(entry);
        }
        if (reading === 0 && [...entries].some(isWaiting)) timer = setTimeout(readHidden, QUIET_MS);
    }

    const isWaiting = (entry) => entry.isOutdated && entry.watchers.size > 0;

    async function readHidden() {
        // Anything else being read means that she has done something, and its end starts the wait again.
        for (const entry of entries) if (reading === 0 && !isStopped && isWaiting(entry)) await read(entry);
    }

    return {
        /** The outcome, if one is at hand and up to date. `args` is a JSON array. */
        peek: (query, args) => find(query, args)?.outcome,

        /** `watcher` is `{ isInView(), onOutcome(outcome) }`. Returns a function that stops it. */
        watch(query, args, watcher) {
            const entry = find(query, args) ?? { query, args, watchers: new Set(), isOutdated: true };
            entries.add(entry);
            entry.watchers.add(watcher);
            if (entry.outcome) watcher.onOutcome(entry.outcome);
            refresh();
            return () => {
                entry.watchers.delete(watcher);
                // Another watcher may take it over in the same commit, as when next week becomes this one.
                Promise.resolve().then(() => entry.watchers.size === 0 && entries.delete(entry));
            };
        },

        /** Call when a watcher has come into view. */
        refresh,

        noteChange(types) {
            for (const entry of entries) {
                // A read that hasn't ended may not have shown all its tables yet.
                if (!entry.outcome || entry.outcome.error || readsAnyOf(entry.texts, types))
                    Object.assign(entry, { isOutdated: true, outcome: undefined });
            }
            refresh();
        },

        stop() {
            isStopped = true;
            clearTimeout(timer);
        },
    };
}
