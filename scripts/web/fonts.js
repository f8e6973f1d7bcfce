// Cuts each font down to what the app can draw. metro.config.js hands the results to the web build.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import subsetFont from "subset-font";
import { ROOT } from "../checkout.js";

const OUTPUT = join(ROOT, "generated/fonts");
const ICONS = join(ROOT, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");
/** Latin letters, loose accents and punctuation, for what she types. The browser's own fonts draw the rest. */
const TYPED = [
    [0x20, 0x17f],
    [0x300, 0x30c],
    [0x327, 0x327],
    [0x2010, 0x2026],
    [0x20ac, 0x20ac],
];
/** What a browser applies unasked, and figures of one width. The rest bring small capitals and other spare glyphs. */
const FEATURES = ["ccmp", "locl", "liga", "calt", "kern", "mark", "mkmk", "tnum"];

const filesIn = (folder, ending) =>
    readdirSync(join(ROOT, folder), { recursive: true })
        .filter((name) => name.endsWith(ending))
        .map((name) => join(ROOT, folder, name));

const source = ["components", "core", "navigation", "screens", "store", "theme"]
    .flatMap((folder) => filesIn(folder, ".js"))
    .map((file) => readFileSync(file, "utf8"))
    .join("");

const typed = TYPED.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
);
const letters = String.fromCodePoint(...typed) + [...new Set(source)].join("");

/** Any icon whose name is quoted in the source, with its outline, which the tab bar works out. */
const icons = Object.entries(JSON.parse(readFileSync(join(ICONS, "glyphmaps/Ionicons.json"))))
    .filter(([name]) => [name, name.replace(/-outline$/, "")].some((word) => source.includes(`"${word}"`)))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join("");

const textFonts = [...source.matchAll(/"(@expo-google-fonts\/[^"]+)"/g)].flatMap(([, folder]) =>
    filesIn(join("node_modules", folder), ".ttf"),
);

async function cut(file, text) {
    const font = await subsetFont(readFileSync(file), text, {
        targetFormat: "woff2",
        keepFeatures: FEATURES,
    });
    writeFileSync(join(OUTPUT, `${basename(file, ".ttf")}.woff2`), font);
}

mkdirSync(OUTPUT, { recursive: true });
for (const file of textFonts) await cut(file, letters);
await cut(join(ICONS, "Fonts/Ionicons.ttf"), icons);
