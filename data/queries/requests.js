import { messagesAbout } from "./messages.js";
import { VISIT } from "./visits.js";

const REQUESTS = `SELECT json_set(r.data,
    '$.serviceNames', json_array(coalesce(s.data ->> 'name', 'Serviço')),
    '$.priceCents', coalesce(s.data ->> 'priceCents', 0),
    '$.end', coalesce(r.data ->> 'end', r.start),
    '$.messages', ${messagesAbout("r.id")},
    '$.visit', json((SELECT ${VISIT} FROM appointment a WHERE a.id = r.data ->> 'appointmentId'))) AS data
    FROM bookingRequest r LEFT JOIN service s ON s.id = r.data ->> 'serviceId'`;

const IS_WAITING = "(r.data ->> 'status' = 'pending' AND r.start > ?)";

export const pendingRequests = (sql, now) =>
    sql.records(`${REQUESTS} WHERE ${IS_WAITING} ORDER BY r.start`, now);

export const requestsAhead = (sql, now) => sql.records(`${REQUESTS} WHERE r.start > ? ORDER BY r.start`, now);

/** Accepted, rejected and expired requests, newest first. */
export const requestHistory = (sql, now, limit) =>
    sql.records(`${REQUESTS} WHERE NOT ${IS_WAITING} ORDER BY r.createdAt DESC LIMIT ?`, now, limit);

export const requestById = (sql, id) => sql.record(`${REQUESTS} WHERE r.id = ?`, id);
