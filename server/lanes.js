import { range } from "../core/lists.js";
import { Refusal } from "../core/refusal.js";

/**
 * A function that runs heavy work `width` at a time. Given `longestQueue` or more already waiting, it refuses at
 * once: a prompt "busy" is better than a long wait.
 */
export function lanes(width) {
    const queues = range(width).map(() => Promise.resolve());
    let unfinished = 0;
    return async (longestQueue, work) => {
        if (unfinished >= width + longestQueue)
            throw new Refusal("O servidor está ocupado. Tente de novo em instantes.", { status: 503 });
        unfinished++;
        const result = queues
            .shift()
            .then(work)
            .finally(() => unfinished--);
        queues.push(result.catch(() => {}));
        return result;
    };
}
