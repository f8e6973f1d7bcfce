import Sqlite from "better-sqlite3";

/** The part of expo-sqlite's database that the app uses, on a real SQLite under Node. */
export function sqliteDatabase(path = ":memory:") {
    const database = new Sqlite(path);
    const call =
        (work) =>
        async (...args) => {
            try {
                return work(...args);
            } catch (error) {
                // Jest doesn't recognise errors made by a native addon.
                throw new Error(error.message);
            }
        };
    return {
        execAsync: call((text) => void database.exec(text)),
        runAsync: call((text, params) => database.prepare(text).run(params)),
        getAllAsync: call((text, params) => database.prepare(text).all(params)),
        closeAsync: call(() => void database.close()),
        async withTransactionAsync(task) {
            database.exec("BEGIN");
            try {
                await task();
                database.exec("COMMIT");
            } catch (error) {
                database.exec("ROLLBACK");
                throw error;
            }
        },
    };
}
