// Generated salons, and the free times that each should offer.
import * as fc from "fast-check";
import { twoDigits } from "../../core/text.js";

const UTC_OFFSETS = {
    "America/Noronha": -2,
    "America/Sao_Paulo": -3,
    "America/Manaus": -4,
    "America/Rio_Branco": -5,
};
const EPOCH = Date.UTC(2027, 11, 28) / 60_000;
const iso = (minute) => new Date(minute * 60_000).toISOString();
const wall = (minute) => `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

/** Tries every minute of every day, with fixed offsets and none of the product's date code. */
export function bruteForce({ zone, step, notice, ahead, week, busy, blocks, duration, now }) {
    const offset = UTC_OFFSETS[zone] * 60;
    const taken = new Set(
        [...busy, ...blocks].flatMap(([start, length]) =>
            Array.from({ length }, (_, index) => start + index),
        ),
    );
    const today = Math.floor((now + offset) / 1440);
    return Array.from({ length: ahead + 1 }, (_, index) => {
        const midnight = (today + index) * 1440;
        const { closed, lunch, marks } = week[new Date(midnight * 60_000).getUTCDay()];
        const [opens, breaks, resumes, closes] = marks;
        const works = (minute) =>
            !closed && minute >= opens && minute < closes && !(lunch && minute >= breaks && minute < resumes);
        const slots = [];
        for (let minute = 0; minute < 1440; minute++) {
            const start = midnight + minute - offset;
            let fits =
                (minute - (lunch && minute >= resumes ? resumes : opens)) % step === 0 &&
                start >= now + notice * 60;
            for (let into = 0; fits && into < duration; into++)
                fits = works(minute + into) && !taken.has(start + into);
            if (fits) slots.push(iso(start));
        }
        return { date: iso(midnight).slice(0, 10), slots };
    });
}

const fives = (min, max) => fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
const marks = fc
    .uniqueArray(fc.oneof(fives(0, 1435), fc.constant(1440)), { minLength: 4, maxLength: 4 })
    .map((list) => list.sort((a, b) => a - b));
/** Times are minutes. Blocks last hours or days, and may have begun before `now`. */
export const anySalon = fc.record({
    zone: fc.constantFrom(...Object.keys(UTC_OFFSETS)),
    step: fc.constantFrom(15, 30, 60),
    notice: fc.nat(72),
    ahead: fc.integer({ min: 1, max: 8 }),
    week: fc.array(fc.record({ closed: fc.nat(5).map((n) => n === 0), lunch: fc.boolean(), marks }), {
        minLength: 7,
        maxLength: 7,
    }),
    busy: fc.array(fc.tuple(fives(EPOCH, EPOCH + 9 * 1440), fives(5, 480)), {
        maxLength: 25,
        size: "max",
    }),
    blocks: fc.array(
        fc.tuple(fives(EPOCH - 2 * 1440, EPOCH + 9 * 1440), fc.oneof(fives(5, 1440), fives(1440, 5 * 1440))),
        { maxLength: 3 },
    ),
    duration: fives(5, 240),
    now: fc.integer({ min: EPOCH, max: EPOCH + 2 * 1440 }),
});

/** The same salon at another minute, with its visits and blocks moved along by whole days. */
export function movedTo(given, now) {
    const shift = Math.round((now - given.now) / 1440) * 1440;
    const moved = ([start, length]) => [start + shift, length];
    return { ...given, now, busy: given.busy.map(moved), blocks: given.blocks.map(moved) };
}

const spanOf = ([start, length]) => ({ start: iso(start), end: iso(start + length) });

/** A generated salon as the product stores it. */
export const inProductTerms = (given) => ({
    business: {
        timezone: given.zone,
        slotStepMin: given.step,
        minNoticeHours: given.notice,
        maxDaysAhead: given.ahead,
    },
    hours: given.week.map(({ closed, lunch, marks: [start, breakStart, breakEnd, end] }, weekday) => ({
        weekday,
        closed,
        start: wall(start),
        end: wall(end),
        ...(lunch && { breakStart: wall(breakStart), breakEnd: wall(breakEnd) }),
    })),
    visits: given.busy.map(spanOf),
    blocks: given.blocks.map(spanOf),
    durationMin: given.duration,
    now: given.now * 60_000,
});
