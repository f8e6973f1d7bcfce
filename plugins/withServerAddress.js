const { parseArgs } = require("node:util");

/** Whether this Expo command bundles a release for a phone. Gradle and Xcode bundle with `export:embed`. */
function isPhoneRelease([command, ...args]) {
    const isEmbedding = command === "export:embed";
    if (!isEmbedding && command !== "export") return false;
    const { values } = parseArgs({
        args,
        strict: false,
        options: {
            platform: { type: "string", short: "p", multiple: true, default: ["all"] },
            dev: { type: isEmbedding ? "string" : "boolean" },
        },
    });
    const isRelease = isEmbedding ? values.dev === "false" : !values.dev;
    return isRelease && values.platform.some((platform) => platform !== "web");
}

/** A phone's release has no dev server or page from which to learn the server's address. */
module.exports = (config) => {
    if (!process.env.EXPO_PUBLIC_API_URL && isPhoneRelease(process.argv.slice(2)))
        throw new Error(
            "Set EXPO_PUBLIC_API_URL to your server's address to build for a phone. See docs/phone.md.",
        );
    return config;
};
