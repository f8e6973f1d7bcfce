import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { request as forward } from "node:http";
import { createServer } from "node:https";
import { after } from "node:test";

/** A reverse proxy on loopback, with a certificate made for this run. Resolves to its address. */
export async function startHttpsProxy(target) {
    const options =
        "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=127.0.0.1 -keyout -";
    const pem = execFileSync("openssl", options.split(" "), { stdio: ["ignore", "pipe", "ignore"] });
    const proxy = createServer({ key: pem, cert: pem }, (request, response) => {
        const { method, headers, url } = request;
        const upstream = forward(target + url, { method, headers }, (reply) =>
            reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
        );
        request.pipe(upstream.on("error", () => response.writeHead(502).end()));
    });
    await once(proxy.listen(0, "127.0.0.1"), "listening");
    after(() => proxy.close().closeAllConnections());
    return `https://127.0.0.1:${proxy.address().port}`;
}
