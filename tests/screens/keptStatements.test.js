import { keepingStatements } from "../../device/keptStatements";

function open() {
    const statements = [];
    const database = keepingStatements({
        async prepareAsync() {
            const statement = {
                getColumnNamesAsync: async () => ["value"],
                async executeForRawResultAsync([value]) {
                    if (value instanceof Error) throw value;
                    statement.rows = [[value]];
                    return { getAllAsync: async () => statement.rows };
                },
                finalizeAsync: jest.fn(async () => {}),
            };
            statements.push(statement);
            return statement;
        },
        async closeAsync() {},
    });
    return {
        statements,
        database,
        ask: async (value) => (await database.getAllAsync("SELECT ?", [value])).map((row) => row.value),
    };
}

test("a statement is prepared once, is never shared by calls that overlap, and ends with the database", async () => {
    const { statements, database, ask } = open();
    expect([await ask(1), await ask(2), statements.length]).toEqual([[1], [2], 1]);
    expect(await Promise.all([ask(3), ask(4)])).toEqual([[3], [4]]);
    await database.closeAsync();
    expect(statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 1]);
});

test("a statement that failed is not used again", async () => {
    const { statements, ask } = open();
    await expect(ask(new Error("disk is full"))).rejects.toThrow("disk is full");
    expect(statements[0].finalizeAsync).toHaveBeenCalled();
    expect([await ask(1), statements.length]).toEqual([[1], 2]);
});
