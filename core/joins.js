// Two records of one person. The twin stays, hidden, and points to the kept one through `joinedTo`.
import { NO_BIRTHDAY } from "./birthday.js";
import { digestOf } from "./digest.js";
import { pick } from "./lists.js";
import { BIRTHDAY } from "./parts.js";

const linesOf = (notes) => notes?.split("\n") ?? [];

function joinedBirthday(kept, twin) {
    const isSameDay = kept.birthDay === twin.birthDay && kept.birthMonth === twin.birthMonth;
    const knowsMore = twin.birthDay && (!kept.birthDay || (isSameDay && !kept.birthYear));
    return { ...NO_BIRTHDAY, ...pick(knowsMore ? twin : kept, BIRTHDAY) };
}

/** The kept client's details once she has gained what only her twin had. */
export const joinedDetails = (kept, twin) => ({
    phone: kept.phone ?? twin.phone,
    greeting: kept.greeting ?? twin.greeting,
    ...joinedBirthday(kept, twin),
    notes: [kept.notes, ...linesOf(twin.notes).filter((line) => !linesOf(kept.notes).includes(line))]
        .filter(Boolean)
        .join("\n"),
});

/** Changes whenever the twin gains something more to pass on. */
export const detailsDigest = (twin) => digestOf(joinedDetails({}, twin));

/** The client that each twin's id leads to. Of twins joined in a circle, the least id leads to itself. */
export function keptClients(twins) {
    const next = new Map(twins.map(({ id, joinedTo }) => [id, joinedTo]));
    function follow(id, path) {
        if (path.includes(id)) return path.slice(path.indexOf(id)).sort()[0];
        return next.has(id) ? follow(next.get(id), [...path, id]) : id;
    }
    return new Map(twins.map(({ id }) => [id, follow(id, [])]));
}
