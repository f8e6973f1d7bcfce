export const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

export const range = (length) => Array.from({ length }, (_, index) => index);

/** A Map from each key to its items, in their first order. */
export function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(item);
    }
    return groups;
}

/** A comparator on one string or number of each item. */
export const ascending = (pick) => (a, b) => Number(pick(a) > pick(b)) - Number(pick(a) < pick(b));

/** For a key that takes some work: it is asked of each item once. */
export const sortedBy = (items, keyOf) =>
    items
        .map((item) => ({ item, key: keyOf(item) }))
        .sort(ascending(({ key }) => key))
        .map(({ item }) => item);

/** Those of `fields` that the object has. */
export const pick = (object, fields) =>
    Object.fromEntries(
        fields.filter((field) => Object.hasOwn(object, field)).map((field) => [field, object[field]]),
    );

/** For JSON values, where a missing one is the same as null. */
export const isSameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

export const without = (object, fields) =>
    Object.fromEntries(Object.entries(object).filter(([field]) => !fields.includes(field)));

export const chunksOf = (items, size) =>
    range(Math.ceil(items.length / size)).map((index) => items.slice(index * size, (index + 1) * size));

/** The first item for each key. */
export const uniqueBy = (items, keyOf) => groupsOf(items, keyOf).map(([first]) => first);

const isObject = (value) => typeof value === "object" && value !== null;
const keyOf = (item) => item?.key ?? item?.id;

/**
 * `next`, but with each part that equals its like in `last` replaced by that very object, so that a screen can skip
 * what hasn't changed. A list's items are matched by `key` or `id`, since they shift.
 */
export function sharingEqualParts(last, next) {
    if (last === next || !isObject(last) || !isObject(next) || Array.isArray(last) !== Array.isArray(next))
        return next;
    const lastByKey = Array.isArray(last) && new Map(last.map((item) => [keyOf(item), item]));
    const shared = lastByKey ? [] : {};
    let isEqual = Object.keys(last).length === Object.keys(next).length;
    for (const name of Object.keys(next)) {
        const hasShifted = lastByKey && keyOf(last[name]) !== keyOf(next[name]);
        shared[name] = sharingEqualParts(
            hasShifted ? lastByKey.get(keyOf(next[name])) : last[name],
            next[name],
        );
        isEqual &&= name in last && shared[name] === last[name];
    }
    return isEqual ? last : shared;
}
