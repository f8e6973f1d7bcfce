import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

/** Repeatable choices from a seed. */
export function seededRandom(seed) {
    const generator = xoroshiro128plus(seed);
    const between = (min, max) => unsafeUniformIntDistribution(min, max, generator);
    return {
        between,
        pick: (items) => items[between(0, items.length - 1)],
        chance: (percent) => between(1, 100) <= percent,
    };
}
