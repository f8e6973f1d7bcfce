import { birthdayIn, birthdaysKeptOn } from "../../core/birthday.js";
import { addDays, partsOf } from "../../core/calendar.js";
import { ascending, groupsOf, uniqueBy } from "../../core/lists.js";
import { searchWords } from "../../core/text.js";
import { RECENT_MESSAGES } from "./messages.js";
import { CLIENT } from "./visits.js";

const WITH_MESSAGES = `SELECT json_set(${CLIENT}, '$.messages', ${RECENT_MESSAGES}) AS data FROM client c`;

/** Far enough before `date` for any birthday wish that counts for it, in any zone. */
const weekBefore = (date) => addDays(date, -9);

/**
 * Clients whose name or phone holds every typed word, ignoring accents and case. Whoever has just that name comes first,
 * then names that start with it, then those with a word that does, each by name.
 */
export function searchClients(sql, typed, limit) {
    const words = searchWords(typed);
    const filters = words.map(() => "AND instr(searchKey, ?)").join(" ");
    const phrase = words.join(" ");
    // A key is the name, a space and any phone.
    const starts = [`${phrase} +`, `${phrase} `, `${words[0]} `, words[0]];
    const closeness = words.length > 0 ? [...starts, ` ${words[0]}`] : [];
    const order =
        words.length > 0
            ? `${"instr(searchKey || '+', ?) != 1, ".repeat(starts.length)} instr(searchKey, ?) = 0,`
            : "";
    return sql.records(
        `SELECT data FROM client WHERE deletedAt IS NULL ${filters} ORDER BY ${order} searchKey LIMIT ?`,
        ...words,
        ...closeness,
        limit,
    );
}

/** Those who came last, then others by name. */
export async function recentClients(sql, now, limit) {
    const recent = await sql.records(
        `SELECT c.data FROM appointment a CROSS JOIN client c ON c.id = a.clientId
         WHERE a.start < ? AND c.deletedAt IS NULL ORDER BY a.start DESC LIMIT ?`,
        now,
        3 * limit,
    );
    return uniqueBy([...recent, ...(await searchClients(sql, "", limit))], ({ id }) => id).slice(0, limit);
}

/** The services that a client has had together most often in her last five visits, or null. */
export async function usualServiceIds(sql, clientId) {
    const visits = await sql.records(
        "SELECT data FROM appointment WHERE clientId = ? AND status != 'cancelled' ORDER BY start DESC LIMIT 5",
        clientId,
    );
    const sets = groupsOf(visits, ({ serviceIds }) => [...serviceIds].sort().join());
    return sets.sort(ascending((set) => -set.length))[0]?.[0].serviceIds ?? null;
}

/** With her recent messages, what she has paid and owes, and how many visits are still scheduled. */
export async function clientById(sql, id, today) {
    const [client, totals] = await Promise.all([
        sql.record(`${WITH_MESSAGES} WHERE c.id = ? AND c.deletedAt IS NULL`, weekBefore(today), id),
        sql.row(
            `SELECT priced - owedCents + kept AS spentCents, owedCents, scheduledCount FROM
                (SELECT total(priceCents) FILTER (WHERE status = 'completed') AS priced,
                    count(*) FILTER (WHERE status = 'scheduled') AS scheduledCount
                FROM appointment WHERE clientId = ?),
                (SELECT total(owedCents) AS owedCents, total(keptCents) AS kept FROM holding WHERE clientId = ?)`,
            id,
            id,
        ),
    ]);
    return client ? { ...client, ...totals } : null;
}

/** The number's owner comes first. */
export const clientsWithPhone = (sql, phone) =>
    sql.records(
        "SELECT data FROM client WHERE phone = ? AND deletedAt IS NULL ORDER BY data ->> 'messagesTo', data ->> 'createdAt'",
        phone,
    );

export const clientsNamed = async (sql, name) =>
    (await searchClients(sql, name, 5)).filter(
        (client) => searchWords(client.name).join() === searchWords(name).join(),
    );

export async function knownPhones(sql) {
    const rows = await sql.rows("SELECT phone FROM client WHERE phone IS NOT NULL AND deletedAt IS NULL");
    return new Set(rows.map((row) => row.phone));
}

/** The clients whose birthday is kept on one of `dates`, each with that date as `birthdayOn`, in date order. */
export async function celebratingOn(sql, dates) {
    const clients = await sql.records(
        `${WITH_MESSAGES} WHERE c.deletedAt IS NULL
         AND (c.birthMonth, c.birthDay) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?)) ORDER BY +c.searchKey`,
        weekBefore(dates[0]),
        dates.flatMap(birthdaysKeptOn),
    );
    return dates.flatMap((date) =>
        clients
            .filter((client) => birthdayIn(partsOf(date).year, client) === date)
            .map((client) => ({ ...client, birthdayOn: date })),
    );
}

export const clientsWithBirthday = (sql, today) =>
    sql.records(
        `${WITH_MESSAGES} WHERE c.deletedAt IS NULL AND c.birthMonth > 0 AND c.birthDay > 0`,
        weekBefore(today),
    );
