/** SQL for the log's rows about one id, as a JSON array. */
export const messagesAbout = (idColumn) => `json((
    SELECT json_group_array(json(m.data)) FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
    WHERE s.subjectId = ${idColumn}))`;

/** SQL for the client `c`'s rows since the instant that is its one parameter, as a JSON array. */
export const RECENT_MESSAGES = `json((
    SELECT json_group_array(json(m.data)) FROM messageLog m WHERE m.clientId = c.id AND m.sentAt >= ?))`;

export const clientMessages = (sql, clientId, limit) =>
    sql.records(
        "SELECT data FROM messageLog WHERE clientId = ? AND data ->> 'text' != '' ORDER BY sentAt DESC LIMIT ?",
        clientId,
        limit,
    );
