import compress from "@fastify/compress";
import cors from "@fastify/cors";
import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import Fastify from "fastify";
import { ERROR_SOURCE } from "../core/errorSource.js";
import { Refusal } from "../core/refusal.js";
import { resetMailer } from "./accounts/mail.js";
import { accountRoutes } from "./accounts/routes.js";
import { answerRoutes } from "./answers/routes.js";
import { bookingRoutes } from "./booking/routes.js";
import { isAnswering } from "./database.js";
import { answerError } from "./errors.js";
import { exportRoutes } from "./export/routes.js";
import { fileRoutes } from "./files.js";
import { pixRoutes } from "./pix/routes.js";
import { SECURITY_HEADERS } from "./securityHeaders.js";
import { syncRoutes } from "./sync/routes.js";

const FORM_BYTES = 16 * 1024;

function readable(segment) {
    try {
        decodeURIComponent(segment);
        return segment;
    } catch {
        return "-";
    }
}

/** A link cut inside an escape would stop at the router. With that segment blanked, it is a wrong one like any other. */
const readableUrl = ({ url }) =>
    url.includes("%") ? url.replace(/^[^?]*/, (path) => path.split("/").map(readable).join("/")) : url;

export async function buildApp(db, settings) {
    const app = Fastify({
        // Only failures are logged, and by route: a URL may hold a salon's name.
        logger: { level: "warn", serializers: { req: (request) => ({ route: request.routeOptions?.url }) } },
        trustProxy: settings.TRUST_PROXY,
        bodyLimit: FORM_BYTES,
        requestTimeout: 60_000,
        rewriteUrl: readableUrl,
        routerOptions: { ignoreTrailingSlash: true },
    });
    app.decorateRequest("session", null);
    // What every limit counts by. One IPv6 subscriber holds a whole /64, so that is one address.
    app.decorateRequest("address", {
        getter() {
            return normalizeIP(this.ip ?? "");
        },
    });
    app.setErrorHandler(answerError);
    app.setNotFoundHandler((_request, reply) =>
        reply.code(404).send({ error: "Endereço não encontrado.", source: ERROR_SOURCE }),
    );

    app.addHook("onRequest", async (_request, reply) => {
        reply.headers(SECURITY_HEADERS);
    });
    // Any origin may call: sessions are bearer tokens, never cookies.
    await app.register(cors, { methods: ["GET", "POST", "DELETE"], maxAge: 7200 });
    // Brotli saves little here, and holds megabytes for each reply under way.
    await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
    if (settings.RATE_LIMIT > 0) {
        await app.register(rateLimit, {
            max: settings.RATE_LIMIT,
            keyGenerator: (request) => request.address,
            timeWindow: "1 minute",
            errorResponseBuilder: () =>
                new Refusal("Muitos acessos seguidos. Espere um minuto.", { status: 429 }),
        });
    }

    await app.register(accountRoutes, {
        db,
        mailCode: resetMailer(settings),
        limitsSignUps: settings.RATE_LIMIT > 0,
    });
    await app.register(syncRoutes, { db });
    await app.register(bookingRoutes, { db });
    await app.register(answerRoutes, { db });
    await app.register(pixRoutes, { db });
    await app.register(exportRoutes, { db });
    await app.register(fileRoutes);
    app.get("/health", async (_request, reply) => {
        const ok = await isAnswering(db);
        return reply
            .code(ok ? 200 : 503)
            .header("cache-control", "no-store")
            .send({ ok });
    });
    return app;
}
