// Keeps one whole build in the browser. finish.js puts `BUILD` above this: its name, and each file's digest by URL.
const { name, files } = self.BUILD;

/** The digests make it all or nothing, even if the server is upgraded halfway through. */
async function keepBuild() {
    const requests = Object.entries(files).map(([url, integrity]) => new Request(url, { integrity }));
    await (await caches.open(name)).addAll(requests);
    await self.skipWaiting();
}

/** The build before this one stays, since a page that is still open may yet ask for its files. */
async function dropOldBuilds() {
    const others = (await caches.keys()).filter((key) => key !== name);
    // A failed install leaves an empty cache behind.
    const pages = await Promise.all(
        others.map((cacheName) => caches.match("/", { cacheName, ignoreVary: true })),
    );
    const previous = others.findLast((_, index) => pages[index]);
    await Promise.all(others.filter((key) => key !== previous).map((key) => caches.delete(key)));
    await self.clients.claim();
}

async function answer(request, path, cacheName) {
    return (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(keepBuild()));
self.addEventListener("activate", (event) => event.waitUntil(dropOldBuilds()));

// The API and the public pages are left to the browser.
self.addEventListener("fetch", (event) => {
    const { origin, pathname } = new URL(event.request.url);
    if (event.request.method !== "GET" || origin !== self.location.origin) return;
    if (Object.hasOwn(files, pathname)) event.respondWith(answer(event.request, pathname, name));
    // These are named by their content, so any build's copy is the right one.
    else if (/^\/(_expo|assets)\//.test(pathname)) event.respondWith(answer(event.request, pathname));
});
