import { addDays, addMonths } from "../../core/calendar.js";
import { USUAL_RETURN_DAYS } from "../../core/limits.js";
import { CHANGED } from "../../core/messaging/heard.js";
import { instantAt, toIso } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { PHONE_OWNER, VISIT } from "./visits.js";

const CALLS_A_DAY = 10;
const MONTHS_GONE = 6;
const DAYS_LEFT_ALONE = 14;

const RETURN_DAYS = `coalesce((
    SELECT min(s.data ->> 'returnDays') FROM json_each(a.data, '$.serviceIds') AS chosen
    CROSS JOIN service s ON s.id = chosen.value), ${USUAL_RETURN_DAYS})`;

/** Each query here starts with this, and its first parameter is `limitsAt(clock)`. */
const LIMITS_ROW = `WITH limits AS MATERIALIZED (
    SELECT value ->> 'today' AS today, value ->> 'gone' AS gone, value ->> 'lately' AS lately, value ->> 'now' AS now FROM json_each(?))`;

const limitsAt = ({ zone, today, now }) => [
    {
        today: instantAt(zone, today),
        gone: instantAt(zone, addMonths(today, -MONTHS_GONE)),
        lately: instantAt(zone, addDays(today, -DAYS_LEFT_ALONE)),
        now: toIso(now),
    },
];

/** SQL for the midnight, in the salon, that starts the day on which the client of `a` is due back. */
const DUE_BACK_AT = `strftime('%Y-%m-%dT%H:%M:%fZ',
    unixepoch(a.start) - (unixepoch(a.start) - unixepoch(today) % 86400) % 86400 + ${RETURN_DAYS} * 86400, 'unixepoch')`;

const WITH_DUE_DATE = `${LIMITS_ROW} SELECT json_set(${VISIT}, '$.dueBackAt', ${DUE_BACK_AT}) AS data FROM limits CROSS JOIN appointment a`;

/** SQL for "`a` is the last visit of a client who is due back and has nothing booked". */
const IS_DUE_BACK = `a.start >= gone AND a.start < today AND a.status IN ('scheduled', 'completed')
    AND NOT EXISTS (SELECT 1 FROM appointment WHERE clientId = a.clientId AND start > a.start AND status IN ('scheduled', 'completed'))
    AND ${DUE_BACK_AT} <= today`;

const lastRowOfHers = (condition) => `(SELECT max(sentAt) FROM messageLog INDEXED BY messageByClient
    WHERE clientId = a.clientId AND sentAt > a.start AND ${condition})`;

/** When she last lost a visit: the day of a no-show, or the moment of a cancellation, where the log has it. */
const LAST_CALLED_OFF = `max(
    coalesce((SELECT max(start) FROM appointment WHERE clientId = a.clientId AND start > a.start AND status = 'no_show'), ''),
    coalesce(${lastRowOfHers(`kind = '${CHANGED}'`)},
        (SELECT max(start) FROM appointment WHERE clientId = a.clientId AND start > a.start AND status = 'cancelled'), ''))`;

const LAST_CALL = lastRowOfHers(`kind = 'call_back' AND (data ->> 'isFromTwin' OR data ->> 'skipped'
    OR coalesce(data ->> 'phone' = (SELECT phone FROM client WHERE id = a.clientId), 1))`);

const MAY_BE_CALLED = `coalesce(${LAST_CALL}, '') < ${DUE_BACK_AT} AND ${LAST_CALLED_OFF} < lately
    AND NOT EXISTS (SELECT 1 FROM holding WHERE clientId = a.clientId AND owedCents > 0)
    AND EXISTS (SELECT 1 FROM client c WHERE id = a.clientId AND deletedAt IS NULL AND data ->> 'isNotCalledBack' IS NOT 1
        AND ${PHONE_OWNER} IS NULL AND NOT EXISTS (SELECT 1 FROM bookingRequest r
            WHERE r.start > now AND r.data ->> 'status' = 'pending' AND r.data ->> 'clientPhone' = c.phone))`;

/** The last visit that a client came to, with its `dueBackAt`. */
export const lastVisitOf = (sql, clientId, clock) =>
    sql.record(
        `${WITH_DUE_DATE} WHERE a.id = (SELECT id FROM appointment
            WHERE clientId = ? AND (status = 'completed' OR status = 'scheduled' AND start <= now) ORDER BY start DESC LIMIT 1)`,
        limitsAt(clock),
        clientId,
    );

/** The last visits of the clients to call back, the most recently lapsed first. */
export const lapsedVisits = (sql, clock, limit) =>
    sql.records(
        `${WITH_DUE_DATE} WHERE a.id IN (
            SELECT a.id FROM appointment a WHERE ${IS_DUE_BACK} AND ${MAY_BE_CALLED} ORDER BY a.start DESC LIMIT ?)
         ORDER BY a.start DESC`,
        limitsAt(clock),
        limit,
    );

/**
 * For Hora de voltar, the last visits of those `called` or skipped since yesterday, and of as many `lapsed` clients as
 * today has room for, the most recently lapsed first.
 */
export async function visitsToCallBack(sql, clock) {
    const limits = limitsAt(clock);
    const calls = await sql.records(
        "SELECT data FROM messageLog WHERE kind = 'call_back' AND sentAt >= ?",
        instantAt(clock.zone, addDays(clock.today, -1)),
    );
    const calledToday = new Set(
        calls.filter(({ sentAt }) => sentAt >= limits[0].today).map(({ clientId }) => clientId),
    );
    const [lapsed, called] = await Promise.all([
        lapsedVisits(sql, clock, Math.max(0, CALLS_A_DAY - calledToday.size)),
        sql.records(
            `${WITH_DUE_DATE} WHERE a.id ${IN_LIST}`,
            limits,
            calls.flatMap(({ about }) => about.map(({ id }) => id)),
        ),
    ]);
    return { lapsed, called };
}
