import { weekdayOf } from "./calendar.js";
import { ascending } from "./lists.js";
import { freeSlots, overlaps, workingPeriods } from "./slots.js";
import { MINUTE, spanOfDays, toIso } from "./time.js";
import { findClash, holdsTime, isOn, totalPrice } from "./visits.js";

/**
 * One day of the agenda, in order: `{ block }`, `{ visit, clash, isBlocked }`, `{ request }` and, between them, `{ slots }`.
 * `blocks`, `visits` and the pending `requests` may reach outside the day. The slot under way still counts as free.
 * Today, `{ isNow }` follows what is already over.
 */
export function agendaDay({ business, hours, visits, blocks, requests, wishes = [], date, now }) {
    const { from, to } = spanOfDays(business.timezone, date);
    const startsToday = ({ start }) => start >= from && start < to;
    const ownVisits = visits.filter(startsToday);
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
            isBlocked: visit.status === "scheduled" && blocks.some((block) => overlaps(block, visit)),
        })),
        ...requests
            .filter(startsToday)
            .map((request) => ({ key: `request ${request.id}`, start: request.start, request })),
        ...slots.map((start) => ({ start, slots: [start] })),
    ].sort(ascending((entry) => entry.start));

    const rows = [];
    for (const entry of entries) {
        if (entry.slots && rows.at(-1)?.slots) rows.at(-1).slots.push(entry.start);
        else rows.push(entry);
    }
    // A gap is known by its end, so that booking its first time leaves it the same row.
    for (const row of rows) if (row.slots) row.key = row.slots.at(-1);
    const firstAhead = rows.findIndex(
        (row) => row.slots || (row.visit ?? row.block ?? row.request).end > toIso(now),
    );
    if (startsToday({ start: toIso(now) }) && firstAhead !== 0 && rows.length > 0)
        rows.splice(firstAhead < 0 ? rows.length : firstAhead, 0, { key: "now", isNow: true });
    const periods = workingPeriods(hours, weekdayOf(date));
    return {
        date,
        from,
        rows,
        slots,
        visits: ownVisits,
        blocks: ownBlocks,
        wishes: wishes.filter((wish) => wish.date === date && to > toIso(now)),
        periods,
        isClosed: periods.length === 0,
    };
}

/** How many of the visits are on, and what they are worth. */
export function bookedTotals(visits) {
    const on = visits.filter(isOn);
    return { count: on.length, totalCents: totalPrice(on) };
}

/** Its time is over, and she hasn't said how it went. */
export const isLeftOpen = (visit, now) => visit.status === "scheduled" && visit.end <= toIso(now);
