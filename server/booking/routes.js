import { LRUCache } from "lru-cache";
import * as z from "zod";
import { date } from "../../core/forms/fields.js";
import { recordId } from "../../core/records.js";
import { MINUTE } from "../../core/time.js";
import { AS_PAGE, parseInput } from "../errors.js";
import { sendPage } from "../pages.js";
import { accountBySlug, readOffer } from "./offer.js";
import { bookingPage } from "./page.js";
import { requestBooking } from "./requests.js";

const offerQuery = z.object({ serviceId: recordId.optional(), date: date.optional() });

export async function bookingRoutes(app, { db }) {
    // An answer holds until the book changes or the minute turns. Both are in its key, and the cursor is read
    // afresh for every request, so no process can serve a stale slot.
    const answers = new LRUCache({
        maxSize: 8_000_000,
        sizeCalculation: (json, key) => json.length + key.length,
    });

    app.addHook("onRequest", async (_request, reply) => {
        reply.header("cache-control", "no-store");
    });

    app.get("/public/:slug", async ({ params, query }, reply) => {
        const { id, cursor } = await accountBySlug(db, params.slug);
        const key = JSON.stringify([
            id,
            cursor,
            Math.floor(Date.now() / MINUTE),
            query.serviceId,
            query.date,
        ]);
        let json = answers.get(key);
        if (!json) {
            json = JSON.stringify(await readOffer(db, id, parseInput(offerQuery, query)));
            answers.set(key, json);
        }
        return reply.type("application/json").send(json);
    });

    app.post("/public/:slug/requests", async ({ params, body, address }, reply) => {
        const { id } = await accountBySlug(db, params.slug);
        return reply.code(201).send(await requestBooking(db, id, body, address));
    });

    app.get("/agendar/:slug", AS_PAGE, async ({ params }, reply) =>
        sendPage(reply, await bookingPage(db, params.slug)),
    );
}
