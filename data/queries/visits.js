import { LIMITS } from "../../core/limits.js";
import { addMinutes, dateIn, spanOfDays } from "../../core/time.js";
import { messagesAbout } from "./messages.js";

const LONGEST_VISIT_MIN = LIMITS.servicesPerVisit * LIMITS.durationMin[1];

/** SQL for the appointment `a` as a visit. A client who hasn't synced yet reads as a removed one. */
export const VISIT = `json_set(a.data,
    '$.client', json(coalesce(
        (SELECT data FROM client WHERE id = a.clientId),
        json_object('id', a.clientId, 'name', 'Cliente', 'deletedAt', a.start))),
    '$.serviceNames', json((
        SELECT json_group_array(s.data ->> 'name') FROM json_each(a.data, '$.serviceIds') AS chosen
        CROSS JOIN service s ON s.id = chosen.value)),
    '$.messages', ${messagesAbout("a.id")})`;

/** SQL for an appointment that counts as revenue. */
export const IS_EARNED = "status = 'completed' AND paymentStatus = 'paid'";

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

/** A visit with the others of its day, which its reminder may also name. */
export async function visitInItsDay(sql, id, zone) {
    const visit = await visitById(sql, id);
    return {
        visit,
        sameDay: visit ? await visitsDuring(sql, spanOfDays(zone, dateIn(zone, visit.start))) : [],
    };
}

export const clientVisits = (sql, clientId, limit) =>
    sql.records(`${VISITS} WHERE a.clientId = ? ORDER BY a.start DESC LIMIT ?`, clientId, limit);

export const owingVisits = (sql) =>
    sql.records(
        `${VISITS} WHERE a.status = 'completed' AND a.paymentStatus = 'unpaid' AND a.priceCents > 0 ORDER BY a.start`,
    );

const OF_A_CURRENT_CLIENT = "EXISTS (SELECT 1 FROM client c WHERE c.id = a.clientId AND c.deletedAt IS NULL)";

export const nextScheduledVisit = (sql, from) =>
    sql.record(
        `${VISITS} WHERE a.start >= ? AND a.status = 'scheduled' AND ${OF_A_CURRENT_CLIENT} ORDER BY a.start LIMIT 1`,
        from,
    );

/** The next visit or else the latest, to fill a template's preview. */
export const exampleVisit = async (sql, from) =>
    (await nextScheduledVisit(sql, from)) ??
    (await sql.record(`${VISITS} WHERE ${OF_A_CURRENT_CLIENT} ORDER BY a.start DESC LIMIT 1`)) ??
    null;
