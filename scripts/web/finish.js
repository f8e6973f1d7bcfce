// Turns Expo's export into what the server sends: installable, able to open offline, and compressed once.
import { createHash } from "node:crypto";
import { copyFileSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzipSync } from "node:zlib";
import { ROOT } from "../checkout.js";

const inDist = (url) => join(ROOT, "dist", url);
const digest = (bytes) => createHash("sha256").update(bytes).digest("base64");

const urlsInDist = () =>
    readdirSync(inDist("/"), { recursive: true })
        .map((path) => `/${path.replaceAll(sep, "/")}`)
        .filter((url) => statSync(inDist(url)).isFile())
        .sort();

function writeManifest() {
    const { name, icon, orientation, web } = JSON.parse(readFileSync(join(ROOT, "app.json"))).expo;
    copyFileSync(join(ROOT, icon), inDist("/icon.png"));
    const manifest = {
        name,
        orientation,
        lang: web.lang,
        start_url: "/",
        display: "standalone",
        theme_color: web.themeColor,
        background_color: web.themeColor,
        icons: ["any", "maskable"].map((purpose) => ({
            src: "/icon.png",
            sizes: "1024x1024",
            type: "image/png",
            purpose,
        })),
    };
    writeFileSync(inDist("/manifest.json"), JSON.stringify(manifest));
}

/** The fonts come down beside the script instead of after it, and the splash needs no request of its own. */
function fillPage() {
    const preloads = urlsInDist()
        .filter((url) => url.endsWith(".woff2"))
        .map((url) => `<link rel="preload" href="${url}" as="font" crossorigin>`);
    const page = readFileSync(inDist("/index.html"), "utf8")
        .replace("<!-- fonts -->", preloads.join(""))
        .replace("<!-- mark -->", readFileSync(join(ROOT, "assets/mark.svg"), "utf8"));
    writeFileSync(inDist("/index.html"), page);
}

function writeServiceWorker() {
    // Pictures for denser screens belong to navigation headers that the app doesn't show.
    const files = Object.fromEntries(
        urlsInDist()
            .filter((url) => !/@\dx\.png$/.test(url))
            .map((url) => [url === "/index.html" ? "/" : url, `sha256-${digest(readFileSync(inDist(url)))}`]),
    );
    const build = { name: digest(JSON.stringify(files)), files };
    const code = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
    writeFileSync(inDist("/sw.js"), `self.BUILD = ${JSON.stringify(build)};\n${code}`);
}

async function compress(url) {
    const bytes = readFileSync(inDist(url));
    const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
    writeFileSync(inDist(`${url}.br`), await promisify(brotliCompress)(bytes, { params }));
    writeFileSync(inDist(`${url}.gz`), gzipSync(bytes, { level: constants.Z_BEST_COMPRESSION }));
}

rmSync(inDist("/metadata.json"));
writeManifest();
fillPage();
writeServiceWorker();
await Promise.all(
    urlsInDist()
        .filter((url) => /\.(html|js|wasm|ico)$/.test(url))
        .map(compress),
);
