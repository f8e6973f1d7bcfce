import { addDays, addMonths } from "../../core/calendar.js";
import { USUAL_RETURN_DAYS } from "../../core/limits.js";
import { instantAt, spanOfDays } from "../../core/time.js";
import { visitsByIds } from "./visits.js";

const CALLS_A_DAY = 10;
const MONTHS_GONE = 6;
const IS_CALL = "data ->> 'kind' = 'call_back'";

const RETURN_DAYS = `coalesce((
    SELECT min(s.data ->> 'returnDays') FROM json_each(a.data, '$.serviceIds') AS chosen
    CROSS JOIN service s ON s.id = chosen.value), ${USUAL_RETURN_DAYS})`;

/** SQL for "`a` is the last visit of a client who has nothing booked, owes nothing and hasn't been called since". */
const LEFT_HER_LAPSED = `a.status IN ('scheduled', 'completed')
    AND NOT EXISTS (SELECT 1 FROM appointment WHERE clientId = a.clientId AND start > a.start AND status IN ('scheduled', 'completed'))
    AND NOT EXISTS (SELECT 1 FROM messageLog INDEXED BY messageByClient WHERE clientId = a.clientId AND sentAt > a.start AND ${IS_CALL}
        AND (data ->> 'isFromTwin' OR coalesce(data ->> 'phone' = (SELECT phone FROM client WHERE id = a.clientId), 1)))
    AND NOT EXISTS (SELECT 1 FROM holding WHERE clientId = a.clientId AND owedCents > 0)
    AND EXISTS (SELECT 1 FROM client WHERE id = a.clientId AND deletedAt IS NULL AND data ->> 'isNotCalledBack' IS NOT 1)`;

/**
 * For Hora de voltar, the last visits of those `called` or skipped since yesterday, and of as many `lapsed` clients as
 * today has room for, the most recently lapsed first.
 */
export async function visitsToCallBack(sql, { zone, today }) {
    const { from, to } = spanOfDays(zone, today);
    const calls = await sql.records(
        `SELECT data FROM messageLog WHERE ${IS_CALL} AND sentAt >= ?`,
        instantAt(zone, addDays(today, -1)),
    );
    const calledToday = new Set(calls.filter(({ sentAt }) => sentAt >= from).map(({ clientId }) => clientId));
    const lapsed = await sql.rows(
        `SELECT a.id FROM appointment a WHERE a.start >= ? AND a.start < ?
            AND julianday(a.start) + ${RETURN_DAYS} < julianday(?) AND ${LEFT_HER_LAPSED}
         ORDER BY a.start DESC LIMIT ?`,
        instantAt(zone, addMonths(today, -MONTHS_GONE)),
        from,
        to,
        Math.max(0, CALLS_A_DAY - calledToday.size),
    );
    const visitsOf = (rows) =>
        visitsByIds(
            sql,
            rows.map(({ id }) => id),
        );
    return { lapsed: await visitsOf(lapsed), called: await visitsOf(calls.flatMap(({ about }) => about)) };
}
