// The static files: the web build of the app, and what the public pages load.
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const own = (path) => new URL(path, import.meta.url);
const ofPackage = (name) => new URL(import.meta.resolve(name));
const SCRIPT = "text/javascript; charset=utf-8";

const PAGE_FILES = [
    ["/paginas/style.css", own("public/style.css"), "text/css; charset=utf-8"],
    ["/paginas/booking.js", own("public/booking.js"), SCRIPT],
    ["/paginas/pix.js", own("public/pix.js"), SCRIPT],
    [
        "/paginas/montserrat.woff2",
        ofPackage("@fontsource/montserrat/files/montserrat-latin-600-normal.woff2"),
        "font/woff2",
    ],
];

export async function fileRoutes(app) {
    for (const [url, file, type] of PAGE_FILES) {
        const bytes = readFileSync(file);
        app.get(url, (_request, reply) =>
            reply.type(type).header("cache-control", "max-age=600").send(bytes),
        );
    }
    await app.register(fastifyStatic, {
        root: fileURLToPath(own("../dist")),
        cacheControl: false,
        preCompressed: true,
        setHeaders(response, path) {
            response.setHeader("vary", "accept-encoding");
            const isNamedByContent = /[.-][0-9a-f]{32}[.@]/.test(path);
            response.setHeader(
                "cache-control",
                isNamedByContent ? "max-age=31536000, immutable" : "no-cache",
            );
        },
    });
}
