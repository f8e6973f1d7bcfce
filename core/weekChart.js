// The week as seven columns on one scale of time, in minutes from each day's midnight.
import { addMinutes, minutesBetween } from "./time.js";
import { holdsTime } from "./visits.js";

const WHOLE_DAY = 24 * 60;
const WHEN_NEVER_OPEN = { from: 9 * 60, to: 18 * 60 };

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Free times that follow each other are one gap; her break parts two. */
function gapsOf(slots, stepMin) {
    const gaps = [];
    for (const start of slots) {
        const end = addMinutes(start, stepMin);
        if (gaps.at(-1)?.end === start) gaps.at(-1).end = end;
        else gaps.push({ key: start, start, end, isFree: true });
    }
    return gaps;
}

/** Visits come last, so that one booked over a block or a request is drawn over it. */
function piecesOf(day, stepMin) {
    const taken = [
        ...day.rows.filter((row) => row.block),
        ...day.rows.filter((row) => row.request),
        ...day.rows.filter((row) => row.visit && holdsTime(row.visit)),
    ].map((row) => ({ ...row, end: (row.block ?? row.request ?? row.visit).end }));
    return [...gapsOf(day.slots, stepMin), ...taken].map((piece) => ({
        ...piece,
        from: minutesBetween(day.from, piece.start),
        to: Math.min(WHOLE_DAY, minutesBetween(day.from, piece.end)),
    }));
}

/**
 * `{ from, to, columns }` for the agenda days of a week. The scale spans her working hours and whoever is booked outside
 * them. A column's `pieces` are its day's rows and its gaps (`isFree`), each with a `from` and a `to` cut to the scale.
 */
export function weekChart(week, stepMin) {
    const columns = week.map((day) => ({ day, pieces: piecesOf(day, stepMin) }));
    const working = week
        .flatMap((day) => day.periods)
        .map(({ start, end }) => ({ from: minutesOf(start), to: minutesOf(end) }));
    const spans = [
        ...(working.length > 0 ? working : [WHEN_NEVER_OPEN]),
        ...columns.flatMap(({ pieces }) => pieces.filter((piece) => !piece.block)),
    ];
    const from = Math.min(...spans.map((span) => span.from));
    const to = Math.max(...spans.map((span) => span.to));
    const cutToScale = (piece) => ({
        ...piece,
        from: Math.max(from, piece.from),
        to: Math.min(to, piece.to),
    });
    return {
        from,
        to,
        columns: columns.map(({ day, pieces }) => ({
            day,
            pieces: pieces.map(cutToScale).filter((piece) => piece.from < piece.to),
        })),
    };
}
