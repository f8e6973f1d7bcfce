import { pick } from "../../core/lists.js";
import { followsSeries, renewalHorizon, shiftedStart, startsAfter } from "../../core/series.js";
import { overlaps } from "../../core/slots.js";
import { addMinutes, minutesBetween } from "../../core/time.js";
import { endOf, findClash } from "../../core/visits.js";
import { IN_LIST } from "../sql.js";
import { mustFind } from "../writes.js";
import { blocksDuring } from "./blocks.js";
import { LONGEST_VISIT_MIN } from "./visits.js";

/** `{ id, start, seriesStart, status }` of the visits after this one in its series. */
export const laterInSeries = async (sql, { seriesId, seriesStart }) =>
    seriesId
        ? sql.rows(
              "SELECT id, start, seriesStart, status FROM appointment WHERE seriesId = ? AND seriesStart > ? ORDER BY seriesStart",
              seriesId,
              seriesStart,
          )
        : [];

/**
 * These visits, each with what is `inTheWay` of its time, in words, if anything is. They aren't in each other's way,
 * since they move together.
 */
async function withObstacles(sql, visits) {
    const [near, blocks] = await Promise.all([
        sql.records(
            `SELECT json_set(a.data, '$.name', c.data ->> 'name') AS data FROM json_each(?) AS span
         CROSS JOIN appointment a ON a.start >= span.value ->> 0 AND a."end" > span.value ->> 1 AND a.start < span.value ->> 2
         LEFT JOIN client c ON c.id = a.clientId`,
            visits.map(({ start, end }) => [addMinutes(start, -LONGEST_VISIT_MIN), start, end]),
        ),
        blocksDuring(sql, { from: visits[0].start, to: visits.at(-1).end }),
    ]);
    const others = near.filter((other) => !visits.some(({ id }) => id === other.id));
    return visits.map((visit) => {
        const clash = findClash({ ...visit, status: "scheduled" }, others);
        const isBlocked = blocks.some((block) => overlaps(block, visit));
        return { ...visit, inTheWay: clash ? (clash.name ?? "ocupado") : isBlocked && "bloqueado" };
    });
}

/** The visits that would repeat `model` for six months after `start`, as for `withObstacles`. */
export async function plannedRepeats(sql, model, start, everyWeeks) {
    const { timezone } = await sql.record("SELECT data FROM business");
    const length = minutesBetween(model.start, model.end);
    const shared = pick(model, ["clientId", "serviceIds", "priceCents", "notes", "seriesId"]);
    return withObstacles(
        sql,
        startsAfter(start, everyWeeks, timezone).map((each) => ({
            ...shared,
            start: each,
            seriesStart: each,
            end: addMinutes(each, length),
        })),
    );
}

/** What "Este e os próximos" would do with `changes`: the visits as changed, that one first. */
export async function plannedChange(sql, id, changes = {}) {
    const [first, { timezone }, services] = await Promise.all([
        mustFind(sql, "appointment", id),
        sql.record("SELECT data FROM business"),
        sql.records("SELECT data FROM service"),
    ]);
    const later = await laterInSeries(sql, first);
    const following = await sql.records(
        `SELECT data FROM appointment WHERE id ${IN_LIST} ORDER BY start`,
        later.filter(followsSeries).map((visit) => visit.id),
    );
    const saved = [first, ...following];
    const changed = saved.map((visit) => {
        const start =
            changes.start &&
            shiftedStart(visit.seriesStart, { from: first.seriesStart, to: changes.start }, timezone);
        const next = { ...visit, ...changes, ...(start && { start, seriesStart: start }) };
        return { ...next, end: endOf(next, services, visit) };
    });
    const takesNewTime = (visit, before) => visit.start !== before.start || visit.end > before.end;
    return (await withObstacles(sql, changed)).map((visit, index) =>
        takesNewTime(visit, saved[index]) ? visit : { ...visit, inTheWay: null },
    );
}

/** The series that are about to run out, each with its client's `name` and the `model` visit to repeat. */
export async function seriesToRenew(sql, now) {
    return sql.records(
        `SELECT json_set(s.data, '$.model', json(a.data), '$.name', c.data ->> 'name') AS data FROM visitSeries s
         CROSS JOIN appointment a ON a.id = (SELECT id FROM appointment WHERE seriesId = s.id ORDER BY seriesStart DESC LIMIT 1)
         CROSS JOIN client c ON c.id = a.clientId
         WHERE s.isEnded IS NOT 1 AND s.lastStart < ? AND c.deletedAt IS NULL ORDER BY s.lastStart`,
        renewalHorizon(await sql.record("SELECT data FROM business"), now),
    );
}
