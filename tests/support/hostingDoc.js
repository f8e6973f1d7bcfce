import { readFileSync } from "node:fs";

const DOC = readFileSync(new URL("../../docs/hosting.md", import.meta.url), "utf8");
const BLOCKS = [...DOC.matchAll(/^```sh\n([^]*?)^```/gm)].map(([, block]) => block);

/** The shell block of docs/hosting.md that holds these words. */
export function documented(words) {
    const block = BLOCKS.find((text) => text.includes(words));
    if (!block) throw new Error(`docs/hosting.md has no shell block with "${words}"`);
    return block;
}
