// What the answer page shows of a link's visits, and the storing of an answer.
import { randomUUID } from "node:crypto";
import { answerIdOf, answerOf, answerRecord } from "../../core/answers.js";
import { keyOf } from "../../core/merge.js";
import { withAccountLock } from "../accounts/accounts.js";
import { findRecords, storeRecords } from "../sync/records.js";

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
