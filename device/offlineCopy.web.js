import { onForeground } from "./signals";

/** Has the browser keep the app's files. `onUpgrade` is called once a newer build is ready for the next launch. */
export async function keepForOffline(onUpgrade) {
    const { serviceWorker } = navigator;
    if (__DEV__ || !serviceWorker) return;
    let hasCopy = Boolean(serviceWorker.controller);
    serviceWorker.addEventListener("controllerchange", () => {
        if (hasCopy) onUpgrade();
        hasCopy = true;
    });
    // The app works without the copy, and a failure is tried again when she comes back.
    const refresh = () =>
        serviceWorker
            .register("/sw.js")
            .then((registration) => registration.update())
            .catch(() => {});
    onForeground(refresh);
    await refresh();
}
