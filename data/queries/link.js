/** Whether the server may still hold other settings for the link than this phone does. */
export const isBusinessUnsent = async (sql) =>
    Boolean(
        await sql.row("SELECT 1 FROM ledger WHERE type = 'business' AND (queued > 0 OR refusal IS NOT NULL)"),
    );
