import { templatesFrom } from "../../core/messaging/templates.js";

export const SETUP_TYPES = ["business", "workingHours", "messageTemplate", "service"];

/** Open ones first, since the form shows the first record of each weekday. */
export const readHours = (sql) =>
    sql.records("SELECT data FROM workingHours ORDER BY coalesce(data ->> 'closed', 0), id");

/** SQL for whether the server may still hold other settings than this phone does. */
const IS_BUSINESS_UNSENT =
    "EXISTS (SELECT 1 FROM ledger WHERE type = 'business' AND (queued > 0 OR refusal IS NOT NULL))";

/** The small part of the book that stays in memory, so that a tap can write a message without waiting. */
export async function readSetup(sql) {
    const templates = await sql.records(
        `SELECT data FROM messageTemplate t CROSS JOIN ledger l ON l.type = 'messageTemplate' AND l.id = t.id
         ORDER BY l.updatedAt`,
    );
    const deleted = await sql.rows("SELECT id FROM ledger WHERE type = 'messageTemplate' AND deleted");
    return {
        business: await sql.record(
            `SELECT json_set(data, '$.linkSecret', linkSecret, '$.isUnsent', ${IS_BUSINESS_UNSENT}) AS data
             FROM business JOIN syncState ON id = ownerId`,
        ),
        hours: await readHours(sql),
        services: await sql.records("SELECT data FROM service ORDER BY searchKey"),
        templates: templatesFrom(
            templates,
            deleted.map(({ id }) => id),
        ),
    };
}
