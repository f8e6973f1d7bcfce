const preset = require("jest-expo/jest-preset");

/** The screens under each phone's preset. Rules, data and the server are tested with node:test. */
const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests/screens"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/screens/support/setup.js"],
    // axios's phone build needs the phone's XMLHttpRequest; its Node build reaches the same server.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", "(?!(gifted-charts-core|@noble|@sentry|"),
    ),
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
