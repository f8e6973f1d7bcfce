import { MESSAGE_KINDS } from "../../core/messaging/kinds.js";

export const SETUP_TYPES = ["business", "workingHours", "messageTemplate", "service"];

/** The small part of the book that stays in memory, so that a tap can write a message without waiting. */
export async function readSetup(sql) {
    const templates = await sql.records(
        `SELECT data FROM messageTemplate t CROSS JOIN ledger l ON l.type = 'messageTemplate' AND l.id = t.id
         ORDER BY l.updatedAt`,
    );
    const bodyOf = (kind) =>
        templates.findLast((template) => template.kind === kind)?.body ?? MESSAGE_KINDS[kind].body;
    return {
        business: await sql.record("SELECT data FROM business WHERE id = (SELECT ownerId FROM syncState)"),
        hours: await sql.records("SELECT data FROM workingHours"),
        services: await sql.records("SELECT data FROM service ORDER BY searchKey"),
        templates: Object.fromEntries(Object.keys(MESSAGE_KINDS).map((kind) => [kind, bodyOf(kind)])),
    };
}
