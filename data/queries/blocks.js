import { isUpcoming } from "../../core/visits.js";
import { visitsDuring } from "./visits.js";

/** Every block that touches the span, in order. */
export const blocksDuring = (sql, { from, to }) =>
    sql.records('SELECT data FROM timeBlock WHERE "end" > ? AND start < ? ORDER BY start, id', from, to);

/** The visits that a block would call off. One that has begun may have taken place, so it is left to her. */
export const visitsUnder = async (sql, { start, end }, now) =>
    (await visitsDuring(sql, { from: start, to: end })).filter((visit) => isUpcoming(visit, now));
