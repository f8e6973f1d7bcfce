import * as z from "zod";
import { answerLink } from "../../core/links.js";
import { Refusal } from "../../core/refusal.js";
import { MINUTE } from "../../core/time.js";
import { parseInput } from "../errors.js";
import { sendPage } from "../pages.js";
import { countAttempt } from "../throttle.js";
import { readLink } from "./link.js";
import { answerPage, neutralPage } from "./page.js";
import { storeAnswer, withDetails } from "./visits.js";

const WRONG_LINKS = {
    max: 30,
    message: "Muitos links errados vieram desta conexão. Tente de novo em 15 minutos.",
};

const answerBody = z.object({ answer: z.enum(["yes", "no"]) });

export async function answerRoutes(app, { db }) {
    app.addContentTypeParser(
        "application/x-www-form-urlencoded",
        { parseAs: "string" },
        async (_request, text) => Object.fromEntries(new URLSearchParams(text)),
    );

    /** Only wrong links are counted, so a flood from her network can't lock out a client who holds a right one. */
    async function mismatch(business, address) {
        try {
            await countAttempt(db, {
                subject: address,
                windowMs: 15 * MINUTE,
                limits: [{ key: `answer ${address}`, ...WRONG_LINKS }],
            });
            return { status: 404, html: neutralPage(business) };
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return { status: error.status, html: neutralPage(null, error.message) };
        }
    }

    // Opening a link changes nothing, since WhatsApp fetches links for its previews.
    async function handler({ method, params: { "*": path = "" }, body, address }, reply) {
        const [, slug, end] = path.toLowerCase().match(/^([a-z0-9-]*)\/?([a-z0-9]*)/);
        const { business, visits = [] } = (await readLink(db, slug, end)) ?? {};
        if (visits.length === 0) return sendPage(reply, await mismatch(business, address));
        if (method !== "POST") {
            return sendPage(reply, {
                status: 200,
                html: answerPage(business, await withDetails(db, business.id, visits)),
            });
        }
        await storeAnswer(db, business.id, visits, parseInput(answerBody, body).answer === "yes");
        return reply.redirect(answerLink("", slug, end), 303);
    }

    for (const url of ["/c", "/c/*"]) app.route({ method: ["GET", "POST"], url, handler });
}
