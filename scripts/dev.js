// The server and Expo's dev server together, both reachable from a phone on the same Wi-Fi.
import { spawn } from "node:child_process";
import { EXPO, ROOT } from "./checkout.js";

// These are for Expo; the server would read them as its own command.
const expoArguments = process.argv.splice(2);

process.env.HOST ||= "0.0.0.0";
await import("./server.js");

if (!process.exitCode) {
    const { PORT, ...env } = process.env;
    const expo = spawn(process.execPath, [EXPO, "start", ...expoArguments], {
        cwd: ROOT,
        stdio: "inherit",
        env: { ...env, EXPO_PUBLIC_API_PORT: PORT || "3000" },
    });
    process.once("SIGTERM", () => expo.kill());
    expo.once("exit", (code) => process.exit(code ?? 0));
}
