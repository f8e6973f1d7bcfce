const SECTIONS = 4;
const EMPTY_STEP = 5000;

/** A chart's scale for these amounts: a round `step` in cents, and how many steps go above and below zero. */
export function moneyScale(amounts) {
    const [highest, lowest] = [Math.max(0, ...amounts), Math.min(0, ...amounts)];
    if (highest === lowest) return { step: EMPTY_STEP, above: SECTIONS, below: 0 };
    const least = Math.max(100, (highest - lowest) / SECTIONS);
    const power = 10 ** Math.floor(Math.log10(least));
    const step = [1, 2, 5, 10].map((times) => times * power).find((each) => each >= least);
    return { step, above: Math.max(1, Math.ceil(highest / step)), below: Math.ceil(Math.abs(lowest) / step) };
}

const UNITS = [
    [1e6, " mi"],
    [1e3, " mil"],
];

/** A mark on that scale, in reais: "500", "1,5 mil". */
export function scaleWords(cents) {
    const reais = cents / 100;
    const [size, unit] = UNITS.find(([each]) => Math.abs(reais) >= each) ?? [1, ""];
    return `${reais / size}${unit}`.replace(".", ",");
}
