import { readFileSync } from "node:fs";

export const readCases = (name) =>
    JSON.parse(readFileSync(new URL(`../cases/${name}.json`, import.meta.url)));
