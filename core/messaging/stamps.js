// A stamp is a row of the log with the `ids` of its attempt: each opening of that same message within ten minutes.
import { minutesBetween } from "../time.js";
import { isCharge } from "./charges.js";
import { inOrder } from "./heard.js";

const ATTEMPT_MINUTES = 10;

const subjectsOf = (message) =>
    message.about
        .map(({ id }) => id)
        .sort()
        .join();

/** Format 1 logged a part of the price as a plain charge. */
const isSameKind = (a, b) => a.kind === b.kind || (isCharge(a) && isCharge(b));

const isRepeat = (a, b) =>
    Math.abs(minutesBetween(a.sentAt, b.sentAt)) <= ATTEMPT_MINUTES &&
    isSameKind(a, b) &&
    Boolean(a.skipped) === Boolean(b.skipped) &&
    (a.amountCents ?? null) === (b.amountCents ?? null) &&
    (a.kind === "birthday" || subjectsOf(a) === subjectsOf(b));

/** The ids of the attempt that one message of a client's history belongs to. */
export const repeatsOf = (message, history) =>
    history.filter((other) => isRepeat(other, message) && other.text === message.text).map(({ id }) => id);

function stampFrom(answers) {
    if (answers.length === 0 || answers.some((rows) => rows.length === 0)) return undefined;
    const rows = inOrder(answers.flat());
    const latest = rows.at(-1);
    return { ...latest, ids: [...new Set(rows.filter((row) => isRepeat(row, latest)).map((row) => row.id))] };
}

/** What takes a draft off the list: its latest send or skip, provided that all of it has been dealt with. */
export const settlingStamp = (draft) => stampFrom(draft.dealtWith);

/** The same, counting only the chats that were really opened. */
export const openedStamp = (draft) =>
    stampFrom(draft.dealtWith.map((rows) => rows.filter((row) => !row.skipped)));

/** Whether a stamp is of this very message, and not of another that made it needless. */
export const isStampOf = (draft, stamp) => Boolean(stamp) && isSameKind(draft, stamp);
