import { openDatabaseAsync } from "expo-sqlite";
import { keepingStatements } from "./keptStatements";

export { randomUUID as newId } from "expo-crypto";
export { deleteDatabaseAsync as deleteBookFile } from "expo-sqlite";

// A browser's files cost by the call, so these ask for fewer calls. Every commit is still journalled and flushed.
// Only one tab has the book open (see storageClaim), so the lock is kept and the file isn't checked before each read.
// That keeps the journal too, so it is emptied at each commit: no old page may outlive a deleted book.
const TUNING = `PRAGMA page_size = 16384; PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY;
    PRAGMA journal_size_limit = 0; PRAGMA cache_size = -16000;`;

export async function openBookFile(name) {
    const database = await openDatabaseAsync(name);
    try {
        await database.execAsync(TUNING);
    } catch (error) {
        await database.closeAsync();
        throw error;
    }
    return keepingStatements(database);
}
