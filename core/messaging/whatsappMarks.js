const STYLE_OF_MARK = { "*": "bold", _: "italic", "~": "strike" };
const MARKED = /(^|[^\p{L}\p{N}])([*_~])(?!\2)(\S|\S.*?\S)\2(?![\p{L}\p{N}])/u;

/** Splits a message into `{ text, styles }` runs, reading *bold*, _italic_ and ~strike~ as WhatsApp does. */
export function styledRuns(text, styles = []) {
    const runs = [];
    let rest = text;
    for (let found = rest.match(MARKED); found; found = rest.match(MARKED)) {
        const [whole, before, mark, inside] = found;
        runs.push({ text: rest.slice(0, found.index) + before, styles });
        runs.push(...styledRuns(inside, [...styles, STYLE_OF_MARK[mark]]));
        rest = rest.slice(found.index + whole.length);
    }
    return [...runs, { text: rest, styles }].filter((run) => run.text !== "");
}
