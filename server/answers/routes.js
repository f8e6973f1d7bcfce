import * as z from "zod";
import { answerOf } from "../../core/answers.js";
import { answerLink } from "../../core/links.js";
import { parseInput } from "../errors.js";
import { addSignedRoutes } from "../links/signed.js";
import { sendPage } from "../pages.js";
import { visitsOfLink } from "./link.js";
import { answerPage } from "./page.js";
import { storeAnswer, withDetails } from "./visits.js";

const answerBody = z.object({ answer: z.enum(["yes", "no"]), shown: z.string().optional() });

export async function answerRoutes(app, { db }) {
    app.addContentTypeParser(
        "application/x-www-form-urlencoded",
        { parseAs: "string" },
        async (_request, text) => Object.fromEntries(new URLSearchParams(text)),
    );

    /** A visit that she has declined is shown only while she has no other, so that no "Confirmo" for another touches it. */
    async function read(salon, end) {
        const found = await visitsOfLink(db, salon, end);
        if (found.length === 0) return null;
        const visits = await withDetails(db, salon.business.id, found);
        const expected = visits.filter((visit) => answerOf(visit) !== false);
        return expected.length > 0 ? expected : visits;
    }

    // Opening a link changes nothing, since WhatsApp fetches links for its previews.
    async function serve({ business, found: visits, end }, { method, body }, reply) {
        if (method !== "POST") return sendPage(reply, { status: 200, html: answerPage(business, visits) });
        const { answer, shown } = parseInput(answerBody, body);
        const answered = visits.filter(({ start }) => shown?.includes(start) ?? true);
        await storeAnswer(db, business.id, answered, answer === "yes");
        return reply.redirect(answerLink("", business.bookingSlug, end), 303);
    }

    addSignedRoutes(app, db, { prefix: "/c", method: ["GET", "POST"], read, serve });
}
