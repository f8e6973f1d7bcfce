import { setTimeout as sleep } from "node:timers/promises";

const LOOK_AGAIN_MS = 50;
const MOST_LOOKS = 400;

/** Resolves once `check` stops throwing: for what happens in the background. */
export async function eventually(check) {
    for (let looks = 1; ; looks++) {
        try {
            return await check();
        } catch (error) {
            if (looks === MOST_LOOKS) throw error;
            await sleep(LOOK_AGAIN_MS);
        }
    }
}
