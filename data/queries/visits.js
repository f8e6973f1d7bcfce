import { LIMITS } from "../../core/limits.js";
import { addMinutes, dateIn, spanOfDays } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { ANSWER } from "./answers.js";
import { messagesAbout } from "./messages.js";
import { CREDIT, MONEY_OF_VISIT, paymentsAsEntered } from "./payments.js";

const LONGEST_VISIT_MIN = LIMITS.servicesPerVisit * LIMITS.durationMin[1];

/** SQL for the client `c`, with her `creditCents`, and the starts of her scheduled visits as `booked`. */
export const CLIENT = `json_set(c.data, '$.creditCents', ${CREDIT}, '$.booked', json((
    SELECT json_group_array(start) FROM appointment INDEXED BY appointmentScheduled
    WHERE clientId = c.id AND status = 'scheduled')))`;

/** SQL for the clients, other than `exceptId`, who got messages about one id. */
const clientsTold = (idColumn, exceptId) => `json((
    SELECT json_group_array(json(${CLIENT})) FROM client c WHERE c.id != ${exceptId} AND c.id IN (
        SELECT m.clientId FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
        WHERE s.subjectId = ${idColumn})))`;

/** SQL for the appointment `a` as a visit. A client who hasn't synced yet reads as a removed one. */
export const VISIT = `json_set(a.data,
    '$.client', json(coalesce(
        (SELECT ${CLIENT} FROM client c WHERE c.id = a.clientId),
        json_object('id', a.clientId, 'name', 'Cliente', 'deletedAt', a.start))),
    '$.answer', ${ANSWER},
    ${MONEY_OF_VISIT},
    '$.formerClients', ${clientsTold("a.id", "a.clientId")},
    '$.serviceNames', json((
        SELECT json_group_array(s.data ->> 'name') FROM json_each(a.data, '$.serviceIds') AS chosen
        CROSS JOIN service s ON s.id = chosen.value)),
    '$.messages', ${messagesAbout("a.id")})`;

const VISITS = `SELECT ${VISIT} AS data FROM appointment a`;

/** Every visit that touches the span, in order. */
export const visitsDuring = (sql, { from, to }) =>
    sql.records(
        `${VISITS} WHERE a.start >= ? AND a.start < ? AND a."end" > ? ORDER BY a.start, a.id`,
        addMinutes(from, -LONGEST_VISIT_MIN),
        to,
        from,
    );

export const visitById = async (sql, id) => (await sql.record(`${VISITS} WHERE a.id = ?`, id)) ?? null;

export const visitsByIds = (sql, ids) => sql.records(`${VISITS} WHERE a.id ${IN_LIST} ORDER BY a.start`, ids);

/**
 * A visit with its `payments` as she entered them, and the others that a message about it may also name: those of its
 * day, and those charged with it.
 */
export async function visitInContext(sql, id, zone) {
    const visit = await visitById(sql, id);
    if (!visit) return { visit };
    return {
        visit,
        payments: await paymentsAsEntered(
            sql,
            visit.payments.map((payment) => payment.id),
        ),
        sameDay: await visitsDuring(sql, spanOfDays(zone, dateIn(zone, visit.start))),
        namedWith: await visitsByIds(
            sql,
            visit.messages.flatMap(({ about }) => about.map((subject) => subject.id)),
        ),
    };
}

export const debtsOf = (sql, clientId) =>
    sql.records(
        `${VISITS} WHERE a.id IN (SELECT appointmentId FROM holding WHERE clientId = ? AND owedCents > 0) ORDER BY a.start`,
        clientId,
    );

/** Of a client's visits: the next scheduled one, the last that she came to, those that she owes and those called off. */
export const keyVisitsOf = async (sql, clientId, now) => ({
    next: await sql.record(
        `${VISITS} WHERE a.clientId = ? AND a.status = 'scheduled' AND a.start > ? ORDER BY a.start LIMIT 1`,
        clientId,
        now,
    ),
    last: await sql.record(
        `${VISITS} WHERE a.clientId = ? AND (a.status = 'completed' OR a.status = 'scheduled' AND a.start <= ?)
         ORDER BY a.start DESC LIMIT 1`,
        clientId,
        now,
    ),
    owing: await debtsOf(sql, clientId),
    cancelled: await sql.records(
        `${VISITS} WHERE a.clientId = ? AND a.status = 'cancelled' AND a.start > ? ORDER BY a.start`,
        clientId,
        now,
    ),
});

export const clientVisits = (sql, clientId, limit) =>
    sql.records(`${VISITS} WHERE a.clientId = ? ORDER BY a.start DESC LIMIT ?`, clientId, limit);

const WAS_CHARGED = `EXISTS (SELECT 1 FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
    WHERE s.subjectId = a.id AND m.data ->> 'amountCents' IS NOT NULL)`;

/** Every debt, then the other visits from `since` on that she has sent a charge for: a deposit or a fee. */
export const unpaidVisits = async (sql, since) => [
    ...(await sql.records(
        `${VISITS} WHERE a.id IN (SELECT appointmentId FROM holding WHERE owedCents > 0) ORDER BY a.start`,
    )),
    ...(await sql.records(
        `${VISITS} WHERE a.start >= ? AND a.status != 'completed' AND ${WAS_CHARGED} ORDER BY a.start`,
        since,
    )),
];

const TOLD_AHEAD = "SELECT subjectId FROM messageSubject WHERE told > ?";

/** The visits that may need a notice or an answer: told of a time that is ahead, or ahead and answered, told of or called off. */
export const changedVisits = async (sql, now) => [
    ...(await sql.records(
        `${VISITS} WHERE a.id IN (${TOLD_AHEAD} UNION ALL SELECT appointmentId FROM visitAnswer WHERE start > ?
            UNION ALL SELECT id FROM appointment WHERE start > ? AND (
            data ->> 'cancelledBy' = 'dayOff' OR EXISTS (SELECT 1 FROM messageSubject WHERE subjectId = id AND told != start)))
         ORDER BY a.start`,
        now,
        now,
        now,
    )),
    // A deleted visit was taken from everyone who had heard of it.
    ...(await sql.records(
        `SELECT json_object('id', l.id, 'client', json_object('deletedAt', 1), 'serviceNames', json_array(), 'priceCents', 0, 'heldCents', 0,
            'messages', ${messagesAbout("l.id")}, 'formerClients', ${clientsTold("l.id", "''")}) AS data
         FROM ledger l WHERE l.type = 'appointment' AND l.deleted AND l.id IN (${TOLD_AHEAD})`,
        now,
    )),
];

const OF_A_CURRENT_CLIENT = "EXISTS (SELECT 1 FROM client c WHERE c.id = a.clientId AND c.deletedAt IS NULL)";

export const nextScheduledVisit = (sql, from) =>
    sql.record(
        `${VISITS} WHERE a.start >= ? AND a.status = 'scheduled' AND ${OF_A_CURRENT_CLIENT} ORDER BY a.start LIMIT 1`,
        from,
    );

/** The next visit or else the latest, in its context, to fill a template's preview. */
export async function exampleVisit(sql, from, zone) {
    const visit =
        (await nextScheduledVisit(sql, from)) ??
        (await sql.record(`${VISITS} WHERE ${OF_A_CURRENT_CLIENT} ORDER BY a.start DESC LIMIT 1`));
    return visit ? visitInContext(sql, visit.id, zone) : {};
}

export const hasAnyVisit = async (sql) => Boolean(await sql.row("SELECT 1 FROM appointment LIMIT 1"));
