import { openDatabaseAsync } from "expo-sqlite";
import { keepingStatements } from "./keptStatements";

export { randomUUID as newId } from "expo-crypto";
export { deleteDatabaseAsync as deleteBookFile } from "expo-sqlite";

// A browser's files cost by the call, so these ask for fewer calls. Every commit is still journalled and flushed.
const TUNING = "PRAGMA page_size = 16384; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000;";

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
