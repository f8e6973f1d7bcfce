import { answerOf } from "../../core/answers.js";
import { isForRequester, requestStatus } from "../../core/requests.js";
import { overlaps } from "../../core/slots.js";
import { dateIn, DAY, spanOfDays, toIso } from "../../core/time.js";
import { holdsTime } from "../../core/visits.js";
import { byServerClock } from "../writes.js";
import { blocksDuring } from "./blocks.js";
import { messagesAbout } from "./messages.js";
import { declinedVisits, VISIT, visitsDuring } from "./visits.js";

/** A request that doesn't carry its own price or end takes the service's. */
const REQUESTS = `SELECT json_set(r.data,
    '$.serviceNames', json_array(coalesce(s.data ->> 'name', 'Serviço')),
    '$.priceCents', coalesce(r.data ->> 'priceCents', s.data ->> 'priceCents', 0),
    '$.end', coalesce(r.data ->> 'end',
        strftime('%Y-%m-%dT%H:%M:%fZ', r.start, coalesce(s.data ->> 'durationMin', 0) || ' minutes')),
    '$.messages', ${messagesAbout("r.id")},
    '$.visit', json((SELECT ${VISIT} FROM appointment a WHERE a.id = r.data ->> 'appointmentId'))) AS data
    FROM bookingRequest r LEFT JOIN service s ON s.id = r.data ->> 'serviceId'`;

const IS_WAITING = "(r.data ->> 'status' = 'pending' AND r.start > ?)";

/** Requests expire by the server's clock, which is the first parameter of `clauses`. */
async function readRequests(sql, now, clauses, ...params) {
    const serverNow = await byServerClock(sql, now);
    const requests = await sql.records(`${REQUESTS} ${clauses}`, toIso(serverNow), ...params);
    return requests.map((request) => ({ ...request, status: requestStatus(request, serverNow) }));
}

export const pendingRequests = (sql, now) => readRequests(sql, now, `WHERE ${IS_WAITING} ORDER BY r.start`);

const DAYS_TO_REPLY = 2;

/** SQL for "whoever has the number of `r` has been booked since, or for about then, so her request didn't go unseen". */
const WAS_SERVED = `EXISTS (SELECT 1 FROM client c CROSS JOIN appointment a ON a.clientId = c.id
    WHERE c.phone = r.data ->> 'clientPhone' AND c.deletedAt IS NULL AND a.status != 'cancelled' AND a.start > r.createdAt
        AND (a.data ->> 'bookedAt' > r.createdAt OR abs(julianday(a.start) - julianday(r.start)) < 0.5))`;

/** The requests that may need a reply: those ahead, and those that have just lapsed unanswered (`isReplyOwed`). */
export async function requestsToReply(sql, now) {
    const requests = await readRequests(
        sql,
        now,
        `WHERE (r.start > ? OR r.data ->> 'status' = 'pending' AND NOT ${WAS_SERVED}) AND r.start > ? ORDER BY r.start`,
        toIso(now - DAYS_TO_REPLY * DAY),
    );
    return requests.map((request) => ({ ...request, isReplyOwed: request.status === "expired" }));
}

/** Accepted, rejected and expired requests, newest first. */
export const requestHistory = (sql, now, limit) =>
    readRequests(sql, now, `WHERE NOT ${IS_WAITING} ORDER BY r.createdAt DESC LIMIT ?`, limit);

export const requestById = (sql, id) => sql.record(`${REQUESTS} WHERE r.id = ?`, id);

export const requestsUnder = async (sql, span, now) =>
    (await pendingRequests(sql, now)).filter((request) => overlaps(request, span));

/**
 * What stands in a request's way: a visit for its service that the same person has `declined`, one that was `booked`
 * for her by hand on that day, any `clash`, any `block`.
 */
export async function inTheWayOf(sql, request) {
    const { timezone } = await sql.record("SELECT data FROM business");
    const { from, to } = spanOfDays(timezone, dateIn(timezone, request.start));
    const visits = (await visitsDuring(sql, { from, to: [to, request.end].sort()[1] })).filter(holdsTime);
    const clashes = visits.filter((visit) => overlaps(visit, request));
    const [block] = await blocksDuring(sql, { from: request.start, to: request.end });
    const hasService = ({ serviceIds }) => serviceIds.includes(request.serviceId);
    const hers = [...clashes, ...visits.filter(({ status }) => status === "scheduled")].filter(
        (visit) => !visit.bookingRequestId && isForRequester(visit, request) && answerOf(visit) !== false,
    );
    const declined = (await declinedVisits(sql, request.createdAt)).find(
        (visit) => isForRequester(visit, request) && hasService(visit),
    );
    return {
        declined,
        booked: hers.find(hasService) ?? hers[0],
        clash: clashes.find(({ id }) => id !== declined?.id),
        block,
    };
}

export async function requestsToDecide(sql, now) {
    const requests = [];
    for (const request of await pendingRequests(sql, now))
        requests.push({ ...request, inTheWay: await inTheWayOf(sql, request) });
    return requests;
}
