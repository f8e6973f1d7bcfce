// Which of two versions of a record stands. The phone and the server both decide with this, so they agree.

/** The `updatedAt` of a record that two phones may each create: any real edit is later. */
export const BORN_AT = 1;

const DECISION_RANK = { pending: 0, expired: 0, rejected: 1, accepted: 2 };

/** Some changes outrank any later edit: a delete, a client's removal, a request's decision. */
export function rankOf({ type, deleted, data }) {
    if (deleted) return 3;
    if (type === "bookingRequest") return DECISION_RANK[data.status];
    return type === "client" && data.deletedAt ? 1 : 0;
}

/** Whether version `a` beats version `b`, each `{ rank, updatedAt, rev }`. */
export function beats(a, b) {
    if (a.rank !== b.rank) return a.rank > b.rank;
    return a.updatedAt === b.updatedAt ? a.rev > b.rev : a.updatedAt > b.updatedAt;
}

export const versionOf = (record) => ({ rank: rankOf(record), updatedAt: record.updatedAt, rev: record.rev });

export const keyOf = ({ type, id }) => `${type} ${id}`;
