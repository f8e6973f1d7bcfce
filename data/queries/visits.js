import { answerOf, isExpected } from "../../core/answers.js";
import { LIMITS } from "../../core/limits.js";
import { addMinutes, toIso } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { messagesAbout } from "./messages.js";
import { CREDIT, MONEY_OF_VISIT } from "./payments.js";

export const LONGEST_VISIT_MIN = LIMITS.servicesPerVisit * LIMITS.durationMin[1];

/** SQL for the client who gets the messages of `c`, while the two share a number. She may have been joined since. */
export const PHONE_OWNER = `iif(c.data ->> 'messagesTo' IS NULL, NULL, (
    SELECT json_object('id', o.id, 'name', o.data ->> 'name', 'greeting', o.data ->> 'greeting')
    FROM client named CROSS JOIN client o ON o.id = coalesce(named.data ->> 'joinedTo', named.id)
    WHERE named.id = c.data ->> 'messagesTo' AND o.phone = c.phone AND o.id != c.id))`;

/** SQL for the client `c`, with her `creditCents` and any `phoneOwner`. */
export const CLIENT = `json_set(c.data, '$.creditCents', ${CREDIT}, '$.phoneOwner', json(${PHONE_OWNER}))`;

/** SQL for the clients, other than `exceptId`, who got messages about one id. */
export const clientsTold = (idColumn, exceptId) => `json((
    SELECT json_group_array(json(${CLIENT})) FROM client c WHERE c.id != ${exceptId} AND c.id IN (
        SELECT m.clientId FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
        WHERE s.subjectId = ${idColumn})))`;

export const answersTo = (idColumn) =>
    `json((SELECT json_group_array(json(data)) FROM visitAnswer WHERE appointmentId = ${idColumn}))`;

/** SQL for the ids of the visits with a "no" for a time after its one parameter. */
export const DECLINED_AFTER =
    "SELECT appointmentId FROM visitAnswer WHERE start > ? AND NOT data ->> 'isComing'";

/** SQL for the appointment `a` as a visit. A client who hasn't synced yet reads as a removed one. */
export const VISIT = `json_set(a.data,
    '$.client', json(coalesce(
        (SELECT ${CLIENT} FROM client c WHERE c.id = a.clientId),
        json_object('id', a.clientId, 'name', 'Cliente', 'deletedAt', a.start))),
    '$.answers', ${answersTo("a.id")},
    ${MONEY_OF_VISIT},
    '$.formerClients', ${clientsTold("a.id", "a.clientId")},
    '$.serviceNames', json((
        SELECT json_group_array(s.data ->> 'name') FROM json_each(a.data, '$.serviceIds') AS chosen
        CROSS JOIN service s ON s.id = chosen.value)),
    '$.messages', ${messagesAbout("a.id")})`;

export const VISITS = `SELECT ${VISIT} AS data FROM appointment a`;

const during =
    (select) =>
    (sql, { from, to }) =>
        sql.records(
            `${select} WHERE a.start >= ? AND a.start < ? AND a."end" > ? ORDER BY a.start, a.id`,
            addMinutes(from, -LONGEST_VISIT_MIN),
            to,
            from,
        );

/** Every visit that touches the span, in order. */
export const visitsDuring = during(VISITS);

/** The same, as bare records, which are much quicker to read. */
export const appointmentsDuring = during("SELECT data FROM appointment a");

export const visitById = async (sql, id) => (await sql.record(`${VISITS} WHERE a.id = ?`, id)) ?? null;

export const visitsByIds = (sql, ids) => sql.records(`${VISITS} WHERE a.id ${IN_LIST} ORDER BY a.start`, ids);

/** The scheduled visits after `from` whose clients have said that they can't come. */
export async function declinedVisits(sql, from) {
    const visits = await sql.records(`${VISITS} WHERE a.id IN (${DECLINED_AFTER}) ORDER BY a.start`, from);
    return visits.filter((visit) => answerOf(visit) === false);
}

/** Gives each of these clients her `next` visit, as `{ id, start }`, for the messages that name it. */
export async function addNextVisits(sql, clients, now) {
    const nearest = await sql.records(
        `SELECT json_object('id', a.id, 'clientId', a.clientId, 'start', a.start, 'status', a.status, 'answers', ${answersTo("a.id")}) AS data
         FROM json_each(?) AS wanted CROSS JOIN appointment a ON a.rowid IN (
            SELECT rowid FROM appointment INDEXED BY appointmentScheduled
            WHERE clientId = wanted.value AND status = 'scheduled' AND start > ? ORDER BY start LIMIT 3)
         ORDER BY a.start DESC`,
        [...new Set(clients.map(({ id }) => id))],
        toIso(now),
    );
    const next = new Map(
        nearest
            .filter((visit) => isExpected(visit, now))
            .map(({ clientId, id, start }) => [clientId, { id, start }]),
    );
    for (const client of clients) client.next = next.get(client.id) ?? null;
}

export const debtsOf = (sql, clientId) =>
    sql.records(
        `${VISITS} WHERE a.id IN (SELECT appointmentId FROM holding WHERE clientId = ? AND owedCents > 0) ORDER BY a.start`,
        clientId,
    );

/** Latest first, after skipping some. */
export const clientVisits = (sql, clientId, limit, skipped = 0) =>
    sql.records(
        `${VISITS} WHERE a.clientId = ? ORDER BY a.start DESC LIMIT ? OFFSET ?`,
        clientId,
        limit,
        skipped,
    );

export const countVisitsFrom = async (sql, clientId, from) =>
    (
        await sql.row(
            "SELECT count(*) AS count FROM appointment WHERE clientId = ? AND start >= ?",
            clientId,
            from,
        )
    ).count;

export const OF_A_CURRENT_CLIENT =
    "EXISTS (SELECT 1 FROM client c WHERE c.id = a.clientId AND c.deletedAt IS NULL)";

export const nextScheduledVisit = (sql, from) =>
    sql.record(
        `${VISITS} WHERE a.start >= ? AND a.status = 'scheduled' AND ${OF_A_CURRENT_CLIENT} ORDER BY a.start LIMIT 1`,
        from,
    );

export const hasAnyVisit = async (sql) => Boolean(await sql.row("SELECT 1 FROM appointment LIMIT 1"));
