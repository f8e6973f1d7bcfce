import { randomInt } from "node:crypto";
import { LIMITS } from "../../core/limits.js";
import { ascending, pick, range } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { upgradedTemplate } from "../../core/messaging/templateUpgrade.js";
import { mergeKeepingNotes } from "../../core/notes.js";
import { DECISION } from "../../core/parts.js";
import { checkRecord } from "../../core/records.js";
import { fold } from "../../core/text.js";
import { writeAnswers } from "../answers/visits.js";
import { refreshTotals } from "../money/totals.js";
import { hasTotals, readImpliedPayments, withStoredTotals } from "../money/uploadedTotals.js";
import { byOwnClock, notAhead } from "./clock.js";
import { quotaFault } from "./quota.js";
import { findRecords, storeRecords } from "./records.js";
import { addUse, growthOf, readUse } from "./storageUse.js";

const SLUG_LETTERS = "abcdefghjkmnpqrstuvwxyz23456789";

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

/** The server owns a request's content, and the phone its decision. A template may have pasted fields. */
function dataMeant({ type, data }, stored) {
    if (type === "messageTemplate") return upgradedTemplate(data);
    if (type !== "bookingRequest" || !stored) return data;
    const { isReplySkipped: _earlier, ...asked } = stored;
    return { ...asked, rejectReason: null, decidedAt: null, appointmentId: null, ...pick(data, DECISION) };
}

/** The visits that a plain upload moved, as they were. A phone clears the answer itself when it moves one. */
const movedPlainly = (changed, stored) =>
    [...stored.values()]
        .filter((before) => {
            const after = changed.get(keyOf(before));
            return (
                after?.type === "appointment" &&
                !after.changes &&
                !after.deleted &&
                after.data.start !== before.data.start
            );
        })
        .map(({ id, data }) => ({ ...data, id }));

/** An appointment as it is stored, once its upload has led to these changes of `payments`. */
function withOwnTotals(record, rival, payments) {
    if (record.type !== "appointment" || record.deleted) return record;
    const data = withStoredTotals(record.data, rival?.data);
    if (payments.some(({ deleted }) => deleted)) data.timesLowered = (data.timesLowered ?? 0) + 1;
    return { ...record, data };
}

/** Merges the uploads with what the server has. Returns the refusals. */
export async function takeUploads(trx, account, { records, sentAt }, now) {
    const { valid, refused } = sortOut(records, account.id);
    const stored = await findRecords(trx, account.id, valid);
    const changed = new Map();
    const use = await readUse(trx, account.id);
    const paymentsImpliedBy = await readImpliedPayments(trx, account.id, valid);
    // Deletes go first, to make room for the rest.
    for (const upload of valid.sort(ascending(({ deleted }) => !deleted))) {
        const rival = changed.get(keyOf(upload)) ?? stored.get(keyOf(upload));
        const meant =
            upload.deleted || rival?.deleted ? upload : { ...upload, data: dataMeant(upload, rival?.data) };
        const sent = byOwnClock(meant, now, sentAt);
        const merged = notAhead(rival ? mergeKeepingNotes(rival, sent) : sent, now, sentAt);
        // A payment marked on an older phone counts even when a later edit has beaten the rest of its record.
        const payments =
            hasTotals(upload) && (upload.changes || merged !== rival)
                ? await paymentsImpliedBy(upload, rival)
                : [];
        // A sender whose dates were moved can't work out the result, so it is stored again for the reply to carry.
        if (merged === rival && sent === meant && payments.length === 0) continue;
        const record = withOwnTotals(merged, rival, payments);
        const lacksRoom = () =>
            quotaFault(use, record, rival) ??
            payments.map((payment) => !payment.deleted && quotaFault(use, payment)).find(Boolean);
        // Two versions within the size limits may add up to one that isn't.
        const { reason = lacksRoom() } = merged === sent ? {} : checkRecord(merged);
        if (!reason) {
            for (const each of [...payments, record]) {
                changed.set(keyOf(each), each);
                addUse(use, each.type, growthOf(each, each === record && rival));
            }
        }
        // A delete lacks room only when its record was never stored, so it is done without a tombstone.
        else if (!merged.deleted) refused.push({ type: upload.type, id: upload.id, reason });
    }
    const business = changed.get(keyOf({ type: "business", id: account.id }));
    if (business)
        business.data.bookingSlug = account.slug ?? (await giveSlug(trx, account, business.data.name));
    await storeRecords(trx, account, [...changed.values()]);
    await refreshTotals(
        trx,
        account,
        [...changed].flatMap(([key, record]) => [record, stored.get(key) ?? record]),
    );
    await writeAnswers(trx, account, movedPlainly(changed, stored), null);
    return refused;
}
