import { mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Refusal } from "../../core/refusal.js";
import { HOUR, MINUTE } from "../../core/time.js";
import { requireSession } from "../accounts/sessions.js";
import { AS_PAGE } from "../errors.js";
import { lanes } from "../lanes.js";
import { digest, newToken } from "../secrets.js";
import { asAttempt, countAttempt } from "../throttle.js";
import { writeWorkbook } from "./workbook.js";

const LINK_MINUTES = 10;
const LONGEST_QUEUE = 4;
const TOO_MANY = "Você já baixou os seus dados muitas vezes. Tente de novo em uma hora.";

const exportLimits = (ownerId, step, max) => ({
    subject: ownerId,
    windowMs: HOUR,
    limits: [{ key: `export ${step} ${ownerId}`, max, message: TOO_MANY }],
});

/** It goes through a file, so that a slow download holds neither memory nor the next salon's turn. */
async function workbookStream(db, ownerId) {
    const folder = await mkdtemp(join(tmpdir(), "salon-export-"));
    try {
        await writeWorkbook(db, ownerId, join(folder, "book.xlsx"));
        return (await open(join(folder, "book.xlsx"))).createReadStream();
    } finally {
        await rm(folder, { recursive: true });
    }
}

export async function exportRoutes(app, { db }) {
    const inTurn = lanes(1);

    app.post("/export", { onRequest: requireSession(db) }, async ({ session }) => {
        await countAttempt(db, exportLimits(session.owner_id, "link", 10));
        const token = newToken();
        await db.deleteFrom("export_links").where("expires_at", "<=", Date.now()).execute();
        await db
            .insertInto("export_links")
            .values({
                token_hash: digest(token),
                owner_id: session.owner_id,
                expires_at: Date.now() + LINK_MINUTES * MINUTE,
            })
            .execute();
        return { path: `/export/${token}` };
    });

    app.get("/export/:token", AS_PAGE, async ({ params }, reply) => {
        const link = await db
            .selectFrom("export_links")
            .select("owner_id")
            .where("token_hash", "=", digest(params.token))
            .where("expires_at", ">", Date.now())
            .executeTakeFirst();
        if (!link)
            throw new Refusal("Este link venceu. Toque de novo em Baixar meus dados.", { status: 404 });
        const stream = await asAttempt(db, exportLimits(link.owner_id, "file", 30), () =>
            inTurn(LONGEST_QUEUE, () => workbookStream(db, link.owner_id)),
        );
        return reply
            .headers({
                "cache-control": "no-store",
                "content-disposition": 'attachment; filename="hora-marcada.xlsx"',
            })
            .type("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet")
            .send(stream);
    });
}
