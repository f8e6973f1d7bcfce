/**
 * An expo-sqlite `database` that prepares each statement once. In a browser, preparing and finalizing are each a trip to
 * the worker, and compiling a visit's SQL takes longer than running it.
 */
export function keepingStatements(database) {
    const idle = new Map();

    async function execute(text, params, finish) {
        if (!idle.has(text)) idle.set(text, []);
        // A statement has one cursor, so calls that overlap each take their own.
        const statement = idle.get(text).pop() ?? (await database.prepareAsync(text));
        try {
            const result = await finish(await statement.executeAsync(params));
            idle.get(text).push(statement);
            return result;
        } catch (error) {
            // Finalizing repeats the statement's own error.
            await statement.finalizeAsync().catch(() => {});
            throw error;
        }
    }

    return {
        getAllAsync: (text, params) => execute(text, params, (result) => result.getAllAsync()),
        runAsync: (text, params) => execute(text, params, ({ changes }) => ({ changes })),
        execAsync: (text) => database.execAsync(text),
        withTransactionAsync: (task) => database.withTransactionAsync(task),
        async closeAsync() {
            for (const statements of idle.values())
                for (const statement of statements.splice(0)) await statement.finalizeAsync();
            await database.closeAsync();
        },
    };
}
