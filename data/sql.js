/** The few calls that queries make, over an expo-sqlite database. An array or object parameter is bound as JSON. */
export function sqlOver(database) {
    const bound = (params) =>
        params.map((value) => (value && typeof value === "object" ? JSON.stringify(value) : value));
    const rows = (text, ...params) => database.getAllAsync(text, bound(params));
    const records = async (text, ...params) =>
        (await rows(text, ...params)).map((row) => JSON.parse(row.data));
    return {
        rows,
        row: async (...query) => (await rows(...query))[0],
        /** For a query whose `data` column is JSON. */
        records,
        record: async (...query) => (await records(...query))[0],
        find: async (type, id) => (await records(`SELECT data FROM ${type} WHERE id = ?`, id))[0],
        run: (text, ...params) => database.runAsync(text, bound(params)),
    };
}

/** After a column: it is one of the values of a list parameter. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Matches the ledger's rows for a parameter that lists `{ type, id }`. */
export const IN_KEYS = "(type, id) IN (SELECT value ->> 'type', value ->> 'id' FROM json_each(?))";
