/**
 * An expo-sqlite `database` that prepares each statement once. In a browser, preparing and finalizing are each a trip to
 * the worker, and compiling a visit's SQL takes longer than running it.
 */
export function keepingStatements(database) {
    const idle = new Map();

    async function execute(text, params, finish) {
        if (!idle.has(text)) idle.set(text, []);
        // A statement has one cursor, so calls that overlap each take their own.
        const kept = idle.get(text).pop() ?? { statement: await database.prepareAsync(text) };
        const { statement } = kept;
        try {
            const result = await finish(await statement.executeForRawResultAsync(params), kept);
            idle.get(text).push(kept);
            return result;
        } catch (error) {
            // Finalizing repeats the statement's own error.
            await statement.finalizeAsync().catch(() => {});
            throw error;
        }
    }

    /** The library would ask the worker for the columns' names at every call. */
    async function namedRows(result, kept) {
        const rows = await result.getAllAsync();
        if (rows.length > 0) kept.names ??= await kept.statement.getColumnNamesAsync();
        return rows.map((row) => Object.fromEntries(kept.names.map((name, index) => [name, row[index]])));
    }

    return {
        getAllAsync: (text, params) => execute(text, params, namedRows),
        runAsync: (text, params) => execute(text, params, ({ changes }) => ({ changes })),
        execAsync: (text) => database.execAsync(text),
        withTransactionAsync: (task) => database.withTransactionAsync(task),
        async closeAsync() {
            for (const statements of idle.values())
                for (const { statement } of statements.splice(0)) await statement.finalizeAsync();
            await database.closeAsync();
        },
    };
}
