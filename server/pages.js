import { readFileSync } from "node:fs";
import escapeHtml from "escape-html";

const SHARED_HEAD = `<head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#F79489" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/paginas/style.css" />`;

/** A function that fills the `{{names}}` of a page with values, as text. Its file has its own head and body. */
export function pageFrom(file) {
    const page = readFileSync(file, "utf8").replace("<head>", SHARED_HEAD);
    const html = `<!doctype html>\n<html lang="pt-BR">\n${page}</html>\n`;
    return (values) => html.replace(/\{\{(\w+)\}\}/g, (_, name) => escapeHtml(values[name] ?? ""));
}

export const sendPage = (reply, { status, html }) =>
    reply.code(status).header("cache-control", "no-store").type("text/html; charset=utf-8").send(html);

/** A class for an element of a page. */
export const hiddenUnless = (isShown) => (isShown ? "" : "absent");
