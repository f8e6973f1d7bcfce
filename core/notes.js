// Notes that two phones both wrote in. `notesHistory` starts with a mark of the notes as this release saved them,
// and goes on with one for each line that she has removed. So a line that is missing and unmarked is one she never saw.
import { digestOf } from "./digest.js";
import { LIMITS } from "./limits.js";
import { edited, merge } from "./merge.js";

export const HAS_NOTES = ["client", "appointment"];

const LINES_REMEMBERED = 200;

export const linesOf = (notes) => (notes ? notes.split("\n") : []);

export const linesBeyond = (lines, notes) => lines.filter((line) => !linesOf(notes).includes(line));

const markOf = (text) => digestOf(text ?? "", 8);

const removedMarks = ({ notesHistory }) => notesHistory?.split(" ").slice(1) ?? [];

/** A program or an older phone changes the notes and not their history, which then says nothing. */
const hasHistory = ({ notes, notesHistory }) => notesHistory?.startsWith(markOf(notes));

/** A record's data `after` an edit, with what that did to its notes. */
export function withNotesHistory(before, after) {
    if ((before.notes ?? "") === (after.notes ?? "")) return after;
    const removed = [...removedMarks(before), ...linesBeyond(linesOf(before.notes), after.notes).map(markOf)];
    return {
        ...after,
        notesHistory: [markOf(after.notes), ...removed.slice(-LINES_REMEMBERED)].join(" "),
        otherNotes: undefined,
    };
}

/** `notes` with `lines` after them. Lines that don't fit become `otherNotes`, which are shown until her next edit. */
export function withLines(notes, lines) {
    const whole = [...linesOf(notes), ...lines].join("\n");
    return whole.length <= LIMITS.notes ? { notes: whole } : { notes, otherNotes: lines.join("\n") };
}

/** As `merge`, but keeping any line of the notes that the losing version wrote and the winning one never saw. */
export function mergeKeepingNotes(...rivals) {
    const merged = merge(...rivals);
    const { data } = merged;
    const isErased = data.deletedAt && !data.joinedTo;
    const lost = rivals.find((rival) => rival.data.notes !== data.notes)?.data;
    if (!HAS_NOTES.includes(merged.type) || !lost || isErased || !hasHistory(data) || !hasHistory(lost))
        return merged;
    const unseen = linesBeyond(linesOf(lost.notes), `${data.notes}\n${data.otherNotes}`).filter(
        (line) => line && !removedMarks(data).includes(markOf(line)),
    );
    if (unseen.length === 0) return merged;
    const notes = withLines(data.notes, unseen);
    const change = { at: merged.updatedAt + 1, rev: markOf(notes), fields: ["notes"] };
    return edited(merged, { ...withNotesHistory(data, { ...data, ...notes }), ...notes }, change);
}
