import { readFileSync } from "node:fs";
import escapeHtml from "escape-html";

/** A function that fills the `{{names}}` of an HTML file with values, as text. */
export function pageFrom(file) {
    const html = readFileSync(file, "utf8");
    return (values) => html.replace(/\{\{(\w+)\}\}/g, (_, name) => escapeHtml(values[name] ?? ""));
}

export const sendPage = (reply, { status, html }) =>
    reply.code(status).header("cache-control", "no-store").type("text/html; charset=utf-8").send(html);

/** A class for an element of a page. */
export const hiddenUnless = (isShown) => (isShown ? "" : "absent");
