// Tells the second half of a double tap from a new tap. A touch is `{ x, y, time, target }`, as its event
// reports them: a clock read here would let the second half through whenever the app is busy.
export const DOUBLE_TAP = { ms: 500, points: 40 };

/** A finger that moves further than this is dragging. */
const TAP_SLOP = 15;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export function createTapJudge() {
    let current = null;
    let lastTap = null;

    const isSecondHalf = (touch) =>
        lastTap !== null &&
        touch.time - lastTap.liftedAt <= DOUBLE_TAP.ms &&
        distance(touch, lastTap) <= DOUBLE_TAP.points &&
        !(lastTap.mayRepeat && touch.target === lastTap.target);

    return {
        /** A finger came down. Returns whether to ignore it. */
        down(touch) {
            current = { ...touch, isIgnored: isSecondHalf(touch) };
            return current.isIgnored;
        },
        up(touch) {
            if (!current || current.isIgnored || distance(touch, current) > TAP_SLOP) return;
            lastTap = Object.assign(current, { liftedAt: touch.time });
        },
        /** Lets the target of the latest touch, and nothing else, be tapped again at once. */
        allowRepeat() {
            if (current) current.mayRepeat = true;
        },
    };
}
