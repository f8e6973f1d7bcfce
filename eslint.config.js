const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const UI = ["navigation", "screens", "components", "theme"];
const REACT = ["react", "react-*", "expo", "expo-*", "@expo*/*", "@react-*/*", "zustand"];

/** Imports point down: each room lists the rooms, and the packages, that it may not reach. */
const room = (files, rooms, packages = []) => ({
    files,
    rules: {
        "no-restricted-imports": [
            "error",
            {
                patterns: [
                    { regex: `^(\\.\\./|\\./)+(${rooms.join("|")})(/|$)` },
                    ...packages.map((name) => ({ group: [name] })),
                ],
            },
        ],
    },
});

module.exports = defineConfig([
    { ignores: ["dist/", ".out/", ".data/", ".expo/"] },
    expo,
    {
        rules: {
            "no-unused-vars": ["error", { varsIgnorePattern: "^_", argsIgnorePattern: "^_" }],
            "prefer-const": "error",
            eqeqeq: "error",
            "import/order": [
                "error",
                { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" },
            ],
        },
    },
    {
        files: ["*.config.js", "{server,scripts,tests,e2e,bench,plugins}/**"],
        languageOptions: { globals: globals.node },
        rules: { "expo/no-env-var-destructuring": "off" },
    },
    // The public pages import by URL; server/files.js maps those to files.
    { files: ["server/public/**"], rules: { "import/no-unresolved": "off" } },
    { files: ["tests/screens/**"], languageOptions: { globals: globals.jest } },
    room(["App.js", "index.js", "navigation/**", "screens/**"], ["data", "device", "server"]),
    room(["components/**", "theme/**"], ["navigation", "screens", "data", "device", "server"]),
    room(["store/**"], [...UI, "server"]),
    room(["device/**"], [...UI, "store", "data", "server"]),
    room(["data/**"], [...UI, "store", "device", "server"], [...REACT, "node:*"]),
    room(["core/**"], [...UI, "store", "data", "device", "server"], [...REACT, "node:*"]),
    room(["server/**"], [...UI, "store", "data", "device"], REACT),
]);
