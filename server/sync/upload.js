import { randomInt } from "node:crypto";
import { LIMITS } from "../../core/limits.js";
import { range } from "../../core/lists.js";
import { beats, keyOf, versionOf } from "../../core/merge.js";
import { checkRecord } from "../../core/records.js";
import { fold } from "../../core/text.js";
import { findRecords, storeRecords } from "./records.js";

const SLUG_LETTERS = "abcdefghjkmnpqrstuvwxyz23456789";
const DECISION = ["status", "rejectReason", "decidedAt", "appointmentId"];

/** "studio-bela-k7m2q". The random end keeps links apart and hard to guess. */
async function giveSlug(trx, account, name) {
    const words =
        fold(name)
            .slice(0, 30)
            .match(/[a-z0-9]+/g) ?? [];
    const slug = [
        ...words,
        range(5)
            .map(() => SLUG_LETTERS[randomInt(SLUG_LETTERS.length)])
            .join(""),
    ].join("-");
    await trx.updateTable("accounts").set({ slug }).where("id", "=", account.id).execute();
    return slug;
}

function ownershipFault({ type, id, deleted }, ownerId) {
    if (type !== "business") return undefined;
    if (deleted) return "the business goes only with DELETE /account";
    return id === ownerId ? undefined : "id: the business's id is the owner's id";
}

function sortOut(uploads, ownerId) {
    const [valid, refused] = [[], []];
    const echo = (value) => (typeof value === "string" ? value.slice(0, 4 * LIMITS.id) : null);
    for (const upload of uploads) {
        const { record, reason = ownershipFault(record, ownerId) } = checkRecord(upload);
        if (reason) refused.push({ type: echo(upload?.type), id: echo(upload?.id), reason });
        else valid.push(record);
    }
    return { valid, refused };
}

/** The server owns a request's content, and the phone its decision. */
function withStoredContent(request, stored) {
    const decision = Object.fromEntries(DECISION.map((field) => [field, request.data[field] ?? null]));
    return { ...request, data: { ...stored.data, ...decision } };
}

/** Stores the uploads that beat what the server has. Returns the account's cursor and the refusals. */
export async function takeUploads(trx, account, uploads) {
    const { valid, refused } = sortOut(uploads, account.id);
    const stored = await findRecords(trx, account.id, valid);
    const winners = new Map();
    for (const record of valid) {
        const rival = winners.get(keyOf(record)) ?? stored.get(keyOf(record));
        if (rival && !beats(versionOf(record), versionOf(rival))) continue;
        const isDecision = rival && record.type === "bookingRequest" && !record.deleted;
        winners.set(keyOf(record), isDecision ? withStoredContent(record, rival) : record);
    }
    const business = winners.get(keyOf({ type: "business", id: account.id }));
    if (business)
        business.data.bookingSlug = account.slug ?? (await giveSlug(trx, account, business.data.name));
    return { refused, latest: await storeRecords(trx, account, [...winners.values()]) };
}
