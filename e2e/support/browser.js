import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

function findChromium() {
    const names = ["chromium", "chromium-browser", "google-chrome"];
    const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
        names.map((name) => join(folder, name)),
    );
    const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
    if (!found) throw new Error("Install Chromium, or set CHROMIUM to its path.");
    return found;
}

/** No host name resolves in this browser, so nothing that a test misses can leave the machine. */
const launchOptions = () => ({
    executablePath: findChromium(),
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1", "--disable-quic", "--no-proxy-server"],
});

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser that keeps its storage on disk, as a user's does. */
export const launchProfile = (folder) =>
    chromium.launchPersistentContext(folder, { ...launchOptions(), ...PHONE });

export const PHONE = {
    viewport: { width: 390, height: 844 },
    locale: "pt-BR",
    timezoneId: "America/Sao_Paulo",
    // Routes set by a test do not see what a service worker answers.
    serviceWorkers: "block",
    permissions: ["clipboard-read", "clipboard-write"],
};
