// Visits whose time is over and that are still scheduled: they are in no report, thanks or charge yet.
import { VISIT } from "./visits.js";

const LEFT_OPEN = `FROM appointment a WHERE a.status = 'scheduled' AND a."end" <= ?`;

export const openTotals = (sql, now) =>
    sql.record(
        `SELECT json_object('count', count(*), 'totalCents', coalesce(sum(a.priceCents), 0)) AS data ${LEFT_OPEN}`,
        now,
    );

/** The latest first, since those are the ones that she remembers. */
export const openVisits = (sql, now, limit) =>
    sql.records(`SELECT ${VISIT} AS data ${LEFT_OPEN} ORDER BY a."end" DESC LIMIT ?`, now, limit);
