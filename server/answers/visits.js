// The visits behind an answer link, and the storing of an answer.
import { randomUUID } from "node:crypto";
import { answerIdOf, answerOf, answerRecord, answerToken, readAnswerToken } from "../../core/answers.js";
import { groupsOf } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { spanOfDays, toMs } from "../../core/time.js";
import { isUpcoming } from "../../core/visits.js";
import { withAccountLock } from "../accounts/accounts.js";
import { readSalon } from "../booking/offer.js";
import { digest } from "../secrets.js";
import { findRecords, ownRecords, storeRecords } from "../sync/records.js";
import { readFields } from "./fields.js";

/** The salon that a link names, with `visits` that are still ahead: none on any mismatch. Null for an unknown salon. */
export async function readLink(db, slug, end) {
    const account = await db
        .selectFrom("accounts")
        .select(["id", "link_secret"])
        .where("slug", "=", slug)
        .executeTakeFirst();
    if (!account) return null;
    const { business } = await readSalon(db, account.id);
    const { token, date } = readAnswerToken(end) ?? {};
    if (!token || !account.link_secret) return { business, visits: [] };

    const { from, to } = spanOfDays(business.timezone, date);
    const ofTheDay = ownRecords(db, account.id)
        .where("type", "=", "appointment")
        .where("busy_until", ">", toMs(from))
        .where("busy_from", ">=", toMs(from))
        .where("busy_from", "<", toMs(to))
        .orderBy("busy_from");
    const scheduled = (await readFields(db, ofTheDay, ["clientId", "start", "status", "serviceIds"])).filter(
        ({ status }) => status === "scheduled",
    );
    const isSigned = (visits) => {
        const expected = answerToken(account.link_secret, {
            clientId: visits[0].clientId,
            date,
            starts: visits.map(({ start }) => start),
        });
        return digest(expected) === digest(token);
    };
    const hers = groupsOf(scheduled, ({ clientId }) => clientId).find(isSigned) ?? [];
    return { business, visits: hers.filter((visit) => isUpcoming(visit, Date.now())) };
}

const answerKey = (visit) => ({ type: "visitAnswer", id: answerIdOf(visit.id) });

/** The visits with their `answer` and `serviceNames`, as the phone has them. */
export async function withDetails(db, ownerId, visits) {
    const serviceKeys = (visit) => visit.serviceIds.map((id) => ({ type: "service", id }));
    const found = await findRecords(
        db,
        ownerId,
        visits.flatMap((visit) => [answerKey(visit), ...serviceKeys(visit)]),
    );
    const dataOf = (key) => found.get(keyOf(key))?.data;
    return visits.map((visit) => ({
        ...visit,
        answer: dataOf(answerKey(visit)),
        serviceNames: serviceKeys(visit)
            .map((key) => dataOf(key)?.name)
            .filter(Boolean),
    }));
}

/** Giving the same answer again stores nothing. */
export const storeAnswer = (db, ownerId, visits, isComing) =>
    withAccountLock(db, ownerId, async (trx, account) => {
        const stored = await findRecords(trx, ownerId, visits.map(answerKey));
        const records = visits.flatMap((visit) => {
            const previous = stored.get(keyOf(answerKey(visit)));
            if (answerOf({ ...visit, answer: previous?.data }) === isComing) return [];
            const updatedAt = Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);
            const data = { ...answerRecord(visit, isComing, Date.now()), businessId: ownerId };
            return [{ ...answerKey(visit), updatedAt, rev: randomUUID(), deleted: false, data }];
        });
        await storeRecords(trx, account, records);
    });
