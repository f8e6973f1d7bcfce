// What the answer link and the payment link share: `/{prefix}/{slug}/{token}`, and one page for any mismatch.
import { MINUTE } from "../../core/time.js";
import { AS_PAGE } from "../errors.js";
import { sendPage } from "../pages.js";
import { findRecords } from "../sync/records.js";
import { countAttempt } from "../throttle.js";
import { neutralPage } from "./neutral.js";

const WRONG_LINKS = {
    max: 30,
    message: "Muitos links errados vieram desta conexão. Tente de novo em 15 minutos.",
};

async function salonAt(db, slug) {
    const account = await db
        .selectFrom("accounts")
        .select(["id", "link_secret"])
        .where("slug", "=", slug)
        .executeTakeFirst();
    if (!account) return null;
    const [{ data }] = (await findRecords(db, account.id, [{ type: "business", id: account.id }])).values();
    return { business: { ...data, id: account.id }, secret: account.link_secret };
}

/** Only wrong links are counted, so a flood from her network can't lock out a client who holds a right one. */
async function mismatch(db, business, address) {
    await countAttempt(db, {
        subject: address,
        windowMs: 15 * MINUTE,
        limits: [{ key: `answer ${address}`, ...WRONG_LINKS }],
    });
    return { status: 404, html: neutralPage(business) };
}

/**
 * Adds the routes of one kind of link. `read(salon, end)` gives what the link stands for, or null, and
 * `serve({ business, found, end }, request, reply)` answers for a right one.
 */
export function addSignedRoutes(app, db, { prefix, method, read, serve }) {
    async function handler(request, reply) {
        const [, slug, end] = (request.params["*"] ?? "").toLowerCase().match(/^([a-z0-9-]*)\/?([a-z0-9]*)/);
        const salon = await salonAt(db, slug);
        const found = salon?.secret && (await read(salon, end));
        if (!found) return sendPage(reply, await mismatch(db, salon?.business, request.address));
        return serve({ business: salon.business, found, end }, request, reply);
    }
    for (const url of [prefix, `${prefix}/*`]) app.route({ ...AS_PAGE, method, url, handler });
}
