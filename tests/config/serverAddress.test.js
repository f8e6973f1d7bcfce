import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import withServerAddress from "../../plugins/withServerAddress.js";
import { EXPO, ROOT } from "../../scripts/checkout.js";

const EMBED = "export:embed --entry-file index.js --bundle-output .out/refused.js";

for (const command of [
    "export --output-dir .out/refused",
    "export -p web -p ios --output-dir .out/refused",
    `${EMBED} --platform android --dev false`,
    `${EMBED} --platform ios --dev false`,
]) {
    test(`without the server's address, "expo ${command}" fails`, () => {
        const { status, stderr } = spawnSync(process.execPath, [EXPO, ...command.split(" ")], {
            cwd: ROOT,
            encoding: "utf8",
            env: {
                ...process.env,
                EXPO_OFFLINE: "1",
                EXPO_NO_TELEMETRY: "1",
                EXPO_NO_DOTENV: "1",
                EXPO_PUBLIC_API_URL: "",
            },
        });
        assert.equal(status, 1);
        assert.match(stderr, /Set EXPO_PUBLIC_API_URL/);
    });
}

test("the web build and development need no address", () => {
    delete process.env.EXPO_PUBLIC_API_URL;
    for (const command of [
        "export --platform web",
        "export --dev --platform ios",
        `${EMBED} --platform ios --dev true`,
        "start --android",
    ]) {
        process.argv = ["node", EXPO, ...command.split(" ")];
        assert.doesNotThrow(() => withServerAddress({}), command);
    }
});
