// When the book syncs. No screen waits for it.
import { create } from "zustand";
import { MINUTE } from "../../core/time";
import { queueStatus, retryRefused } from "../../data/queue";
import { syncBook } from "../../data/syncClient";
import { readSyncState } from "../../data/writes";
import { reportFailure } from "../../device/crashReports";
import { pushGateway } from "../../device/pushGateway";
import { onBackground, onConnection, onForeground } from "../../device/signals";
import { currentBook, onBookChange, writeBook } from "../runtime/book";
import { coalesce } from "../runtime/coalesce";
import { troubleOf } from "../runtime/errors";
import { preferences, setPreferences } from "../runtime/preferences";
import { useQuery } from "../runtime/useQuery";

const AFTER_CHANGE_MS = 500;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * MINUTE;

const troubled = (trouble) => ({ trouble, isOffline: trouble === "offline" });

/**
 * `trouble` is why the last sync failed, as `troubleOf` names it, or null.
 * `hasPulled` is whether the whole book has ever reached this phone, `progress` runs from 0 to 1 through a
 * pull, and `rounds` counts the syncs that have ended.
 */
export const useSync = create(() => ({ ...troubled(null), hasPulled: false, progress: 0, rounds: 0 }));

let running = null;

const delayAfter = (failures) =>
    failures === 0 ? MINUTE : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

/** Keeps the open book in step until the returned function is called. `onRejected` gets the server's own 401 or 410. */
export async function startSync(api, onRejected) {
    const book = currentBook();
    const { syncedAt } = await book.read(readSyncState);
    let timer;
    let hasRetried = false;

    async function syncOnce() {
        // The server may have been upgraded since it refused a record.
        if (!hasRetried) await book.write(retryRefused);
        hasRetried = true;
        await syncBook(book, api.sync, (progress) => useSync.setState({ progress }));
    }

    function runIn(delay) {
        clearTimeout(timer);
        timer = setTimeout(run, delay);
    }

    const run = coalesce(async () => {
        if (running !== run) return;
        clearTimeout(timer);
        const error = await syncOnce().catch((failure) => failure);
        if (running !== run) return;
        if (error?.isSessionEnded || error?.isAccountGone) return void onRejected(error);

        const { syncFailures } = preferences();
        if (error && syncFailures === 0) reportFailure(error);
        if (error || syncFailures > 0) setPreferences({ syncFailures: error ? syncFailures + 1 : 0 });
        useSync.setState(({ rounds, hasPulled }) => ({
            ...troubled(error ? troubleOf(error) : null),
            hasPulled: hasPulled || !error,
            rounds: rounds + 1,
        }));
        runIn(delayAfter(preferences().syncFailures));
    });

    running = run;
    useSync.setState({ ...troubled(null), hasPulled: Boolean(syncedAt), progress: 0 });
    const stops = [
        onBookChange(({ isLocal }) => isLocal && !useSync.getState().trouble && runIn(AFTER_CHANGE_MS)),
        onForeground(run),
        // Android stops timers while WhatsApp is in front, and a link that she has just sent needs its visit on the server.
        onBackground(run),
        onConnection((isConnected) => (isConnected ? run() : useSync.setState(troubled("offline")))),
        pushGateway.onMessage(run),
    ];
    run();
    return () => {
        running = null;
        clearTimeout(timer);
        stops.forEach((stop) => stop());
    };
}

/**
 * Syncs now, but waits for it no longer than `patienceMs`: a slow network mustn't hold her up.
 * Resolves to the sync's trouble, if any; one that takes too long counts as offline.
 */
export async function syncNow(patienceMs = 10_000) {
    let timer;
    const isLate = await Promise.race([
        running?.(),
        new Promise((resolve) => (timer = setTimeout(() => resolve(true), patienceMs))),
    ]);
    clearTimeout(timer);
    return isLate ? "offline" : useSync.getState().trouble;
}

export async function resendRefused() {
    await writeBook(retryRefused);
    await syncNow();
}

/** `{ syncedAt, unsent, refused }`, read again after each sync. */
export const useQueueStatus = () =>
    useQuery(
        queueStatus,
        useSync((state) => state.rounds),
    );
