// What the answer page shows of a link's visits, and the storing of an answer.
import { randomUUID } from "node:crypto";
import { answerOf, nextAnswer } from "../../core/answers.js";
import { keyOf } from "../../core/merge.js";
import { withAccountLock } from "../accounts/accounts.js";
import { readFields } from "../sync/fields.js";
import { findRecords, ownRecords, storeRecords } from "../sync/records.js";

const ANSWER_FIELDS = ["appointmentId", "clientId", "start", "isComing", "answeredAt"];
const MOST_ANSWERS = 1000;

/** The visits with their `answers`. */
async function withAnswers(db, ownerId, visits) {
    const answers = await readFields(
        db,
        ownRecords(db, ownerId)
            .where(
                "client_id",
                "in",
                visits.map(({ clientId }) => clientId),
            )
            .where(
                "visit_id",
                "in",
                visits.map(({ id }) => id),
            )
            .where("cents", "is", null)
            .orderBy("updated_at", "desc")
            .limit(MOST_ANSWERS),
        ANSWER_FIELDS,
    );
    return visits.map((visit) => ({
        ...visit,
        answers: answers.filter(({ appointmentId }) => appointmentId === visit.id),
    }));
}

/** The visits with their `answers` and `serviceNames`, as the phone has them. */
export async function withDetails(db, ownerId, visits) {
    const serviceKeys = (visit) => visit.serviceIds.map((id) => ({ type: "service", id }));
    const services = await findRecords(db, ownerId, visits.flatMap(serviceKeys));
    return (await withAnswers(db, ownerId, visits)).map((visit) => ({
        ...visit,
        serviceNames: serviceKeys(visit)
            .map((key) => services.get(keyOf(key))?.data.name)
            .filter(Boolean),
    }));
}

/** Stores under the account's lock. Giving the same answer again stores nothing. */
export async function writeAnswers(trx, account, visits, isComing) {
    if (visits.length === 0) return;
    const ownerId = account.id;
    const answers = (await withAnswers(trx, ownerId, visits))
        .filter((visit) => answerOf(visit) !== isComing)
        .map((visit) => nextAnswer(visit, isComing, Date.now()))
        .map(({ id = randomUUID(), ...data }) => ({ type: "visitAnswer", id, data }));
    const stored = await findRecords(trx, ownerId, answers);
    const records = answers.map((answer) => {
        const previous = stored.get(keyOf(answer));
        return {
            ...answer,
            updatedAt: Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1),
            rev: randomUUID(),
            deleted: false,
            data: { ...previous?.data, ...answer.data, id: answer.id, businessId: ownerId },
        };
    });
    await storeRecords(trx, account, records, stored);
}

export const storeAnswer = (db, ownerId, visits, isComing) =>
    withAccountLock(db, ownerId, (trx, account) => writeAnswers(trx, account, visits, isComing));
