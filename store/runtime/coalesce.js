/** Runs `work` one call at a time. Calls made during a run share a single run after it. */
export function coalesce(work) {
    let running = Promise.resolve();
    let next = null;
    return () => {
        next ??= running.then(() => {
            next = null;
            return work();
        });
        running = next.catch(() => {});
        return next;
    };
}
