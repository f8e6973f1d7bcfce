import { weekdayOf } from "./calendar.js";
import { ascending } from "./lists.js";
import { freeSlots, overlaps, workingPeriods } from "./slots.js";
import { dateIn, MINUTE, spanOfDays } from "./time.js";
import { findClash, holdsTime } from "./visits.js";

/**
 * One day of the agenda, in order: `{ block }`, `{ visit, clash }`, `{ request }` and, between them, `{ slots }`.
 * `blocks`, `visits` and the pending `requests` may reach outside the day. The slot under way still counts as free.
 */
export function agendaDay({ business, hours, visits, blocks, requests, date, now }) {
    const startsToday = ({ start }) => dateIn(business.timezone, start) === date;
    const ownVisits = visits.filter(startsToday);
    const { from, to } = spanOfDays(business.timezone, date);
    const ownBlocks = blocks.filter((block) => overlaps(block, { start: from, end: to }));
    const slots = freeSlots({
        business,
        hours,
        date,
        busy: [...visits.filter(holdsTime), ...requests, ...ownBlocks],
        durationMin: business.slotStepMin,
        notBefore: now - business.slotStepMin * MINUTE + 1,
    });
    const entries = [
        ...ownBlocks.map((block) => ({ key: `block ${block.id}`, start: block.start, block })),
        ...ownVisits.map((visit) => ({
            key: visit.id,
            start: visit.start,
            visit,
            clash: findClash(visit, visits),
        })),
        ...requests
            .filter(startsToday)
            .map((request) => ({ key: `request ${request.id}`, start: request.start, request })),
        ...slots.map((start) => ({ key: start, start, slots: [start] })),
    ].sort(ascending((entry) => entry.start));

    const rows = [];
    for (const entry of entries) {
        if (entry.slots && rows.at(-1)?.slots) rows.at(-1).slots.push(entry.start);
        else rows.push(entry);
    }
    return {
        date,
        rows,
        slots,
        visits: ownVisits,
        blocks: ownBlocks,
        isClosed: workingPeriods(hours, weekdayOf(date)).length === 0,
    };
}
