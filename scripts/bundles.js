// Exports the Android and iOS bundles, which catches imports that only the web accepts, and prints their sizes.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { ensureInstalled, exportApp, ROOT } from "./checkout.js";

const OUTPUT = join(ROOT, ".out/bundles");
// Hermes ships no compiler for Linux on Arm.
const lacksHermes = process.platform === "linux" && process.arch !== "x64";

// These bundles are only measured, so any address will do.
process.env.EXPO_PUBLIC_API_URL ||= "https://agenda.example.com";

ensureInstalled();
exportApp(
    "--platform",
    "android",
    "--platform",
    "ios",
    "--output-dir",
    OUTPUT,
    ...(lacksHermes ? ["--no-bytecode"] : []),
);

const megabytes = (paths) =>
    (paths.reduce((total, path) => total + statSync(join(OUTPUT, path)).size, 0) / 1e6).toFixed(1);
const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, "metadata.json")));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    console.log(
        `${platform}: ${megabytes([bundle])} MB of code, ${megabytes(assets.map((asset) => asset.path))} MB of fonts and images`,
    );
}
