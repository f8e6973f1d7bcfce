// Light settings that belong to this phone and are never synced.
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { without } from "../../core/lists";
import { SECTIONS } from "../../core/messaging/sections";
import { keyValueStorage } from "../../device/system";

const DEFAULTS = {
    remindersOn: true,
    reminderTime: "18:00",
    birthdaysOn: true,
    lowStockOn: true,
    hasAskedToNotify: false,
    hasSeenInstallSteps: false,
    /** Which WhatsApp opens: a key of WHATSAPP_APPS, or null to let the phone pick. */
    whatsappScheme: null,
    /** The furthest day that she has reached for in Para enviar. */
    remindThrough: null,
    /** The ids of the sections of Para enviar that she has turned off. */
    sectionsOff: [],
    /** Failed syncs in a row, from which the next retry's delay follows. */
    syncFailures: 0,
    /** A row of the message log on its way into the book. */
    waitingRow: null,
    /** By form, the fields that she changed and has neither saved nor discarded. */
    unsaved: {},
};

/**
 * `bookFiles` maps an e-mail to its database file, which outlives a session that the server forgot.
 * `hasHadAccount` outlives a sign-out too, and names nobody.
 */
export const usePreferences = create(
    persist(() => ({ ...DEFAULTS, bookFiles: {}, hasHadAccount: false }), {
        name: "preferences",
        storage: createJSONStorage(() => keyValueStorage),
        skipHydration: true,
        version: 1,
        // Version 0 kept the sections' titles.
        migrate: (stored) => ({
            ...stored,
            sectionsOff: Object.keys(SECTIONS).filter((id) =>
                stored.sectionsOff?.includes(SECTIONS[id].title),
            ),
        }),
    }),
);

export const loadPreferences = () => usePreferences.persist.rehydrate();

export const preferences = usePreferences.getState;

export const setPreferences = (changes) => usePreferences.setState(changes);

/** Forgets her book's file and her unsaved forms and, if she `isLast` on this phone, its settings too. */
export function forgetPreferencesOf({ email, ownerId }, isLast) {
    const { bookFiles, unsaved } = preferences();
    const hers = Object.keys(unsaved).filter((key) => [email, ownerId].includes(key.split("/")[0]));
    return setPreferences({
        unsaved: without(unsaved, hers),
        ...(isLast && DEFAULTS),
        bookFiles: without(bookFiles, [email]),
    });
}
