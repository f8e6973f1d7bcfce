// How two versions of a record become one. The phone and the server both merge with this, so they agree.
//
// A version's `changes` say when each part was last changed: `{ at, rev, fields }` for each edit that still shows,
// after a first `{ at, rev }` that stands for every other field. Without them, it was changed whole at `updatedAt`.
import { digestOf } from "./digest.js";
import { groupBy, pick, sum } from "./lists.js";
import { asParts, fromParts, partsWith } from "./parts.js";

const DECISION_RANK = { pending: 0, expired: 0, rejected: 1, accepted: 2 };

export const keyOf = ({ type, id }) => `${type} ${id}`;

/** Some changes outrank any later edit: a delete, a client's removal, a request's decision. */
function rankOf({ type, deleted, data }) {
    if (deleted) return 3;
    if (type === "bookingRequest") return DECISION_RANK[data.status];
    return type === "client" && data.deletedAt && !data.joinedTo ? 1 : 0;
}

const isLater = (a, b) => (a.at === b.at ? a.rev > b.rev : a.at > b.at);

const latestOf = (changes) => changes.reduce((latest, change) => (isLater(change, latest) ? change : latest));

const changesOf = ({ changes, updatedAt, rev }) => changes ?? [{ at: updatedAt, rev }];

/** The change that last set the part which these fields make. */
export const lastChangeTo = (version, part) =>
    latestOf(
        changesOf(version).filter(({ fields }) => !fields || fields.some((field) => part.includes(field))),
    );

const sortable = (number) => number.toString(36).padStart(10, "0");

/** The envelope for these changes. Its `rev` depends only on them, and sorts after that of any version they include. */
function envelopeOf(type, changes) {
    const { at, rev } = latestOf(changes.filter(({ fields }) => !fields));
    const later = partsWith(
        type,
        changes.flatMap(({ fields = [] }) => fields),
    )
        .map((part) => ({ ...lastChangeTo({ changes }, part), fields: part }))
        .filter((change) => isLater(change, { at, rev }));
    if (later.length === 0) return { updatedAt: at, rev };
    const edits = [...groupBy(later, (change) => `${change.at} ${change.rev}`).values()].map((parts) => ({
        at: parts[0].at,
        rev: parts[0].rev,
        fields: parts.flatMap(({ fields }) => fields),
    }));
    const all = [{ at, rev }, ...edits];
    const updatedAt = latestOf(all).at;
    const growth = sum(later, (change) => change.at - at);
    return {
        updatedAt,
        rev: [...[updatedAt, at, growth].map(sortable), digestOf(all)].join("."),
        changes: all,
    };
}

/** The version with `data` after `change` (`{ at, rev, fields }`) was made to it. */
export const edited = ({ type, id, ...version }, data, change) => ({
    type,
    id,
    ...envelopeOf(type, [...changesOf(version), change]),
    deleted: false,
    data,
});

/** The version with each change made after `limit` moved to `timeOf(at)`, in the same order. Without one, itself. */
export function redated(version, limit, timeOf) {
    if (version.updatedAt <= limit) return version;
    let previous = -1;
    const changes = [...changesOf(version)]
        .sort((a, b) => (isLater(a, b) ? 1 : -1))
        .map((change) => {
            previous = change.at > limit ? Math.max(timeOf(change.at), previous + 1) : change.at;
            return { ...change, at: previous };
        });
    const { type, id, deleted, data } = version;
    return { type, id, ...envelopeOf(type, changes), deleted, data };
}

/** A program may edit what it was given and send it back with the old `changes`, which then describe nothing. */
export const hasOwnChanges = ({ changes, updatedAt, rev }) =>
    Boolean(changes) && updatedAt === latestOf(changes).at && rev.endsWith(digestOf(changes));

export const isSameVersion = (a, b) => a.updatedAt === b.updatedAt && a.rev === b.rev;

/** A program, or release 1.0, may send back what it was given without its `changes`. That is no new edit. */
const isKnownCopy = (copy, known) =>
    !copy.changes && copy.rev.startsWith(`${sortable(copy.updatedAt)}.`) && copy.updatedAt <= known.updatedAt;

/** Rank comes first; at equal rank each part goes to the later change. Returns `a` itself when `b` adds nothing. */
export function merge(a, b) {
    if (rankOf(a) !== rankOf(b)) return rankOf(a) > rankOf(b) ? a : b;
    if (isSameVersion(a, b)) return b.changes && !a.changes ? { ...a, changes: b.changes } : a;
    if (isKnownCopy(b, a)) return a;
    if (isKnownCopy(a, b)) return b;

    const { type, id, deleted } = a;
    const envelope = envelopeOf(type, [...changesOf(a), ...changesOf(b)]);
    const whole = [a, b].find((version) => isSameVersion(version, envelope));
    if (whole) return whole;
    const parts = partsWith(type, Object.keys({ ...a.data, ...b.data })).map((part) =>
        pick(asParts(type, (isLater(lastChangeTo(b, part), lastChangeTo(a, part)) ? b : a).data), part),
    );
    return { type, id, ...envelope, deleted, data: fromParts(type, Object.assign({}, ...parts)) };
}
