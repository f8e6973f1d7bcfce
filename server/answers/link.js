// Which visits an answer link stands for. It names one client, who is found by an index.
import { answerToken, readAnswerToken } from "../../core/linkTokens.js";
import { spanOfDays, toMs } from "../../core/time.js";
import { isUpcoming } from "../../core/visits.js";
import { isSameSecret } from "../secrets.js";
import { readFields } from "../sync/fields.js";
import { ownRecords } from "../sync/records.js";

/** Bounds on the work for one link, all far above a real book's. */
const MOST = { namesakes: 5, joins: 20, visits: 300 };

const CLIENT_FIELDS = ["phone", "joinedTo", "deletedAt"];

/** The client herself or, if she was joined, the one that she was joined into. */
async function keptClient(db, ownerId, client) {
    let kept = client;
    for (let joins = 0; kept?.deletedAt && kept.joinedTo && joins < MOST.joins; joins++)
        [kept] = await readFields(
            db,
            ownRecords(db, ownerId).where("type", "=", "client").where("id", "=", kept.joinedTo),
            CLIENT_FIELDS,
        );
    return kept;
}

async function signedClient(db, { business, secret }, { token, date, reference }) {
    const named = ownRecords(db, business.id).where("reference", "=", reference).limit(MOST.namesakes);
    for (const found of await readFields(db, named, CLIENT_FIELDS)) {
        const client = await keptClient(db, business.id, found);
        if (client && isSameSecret(answerToken(secret, { ...client, id: found.id }, date), token))
            return client;
    }
    return null;
}

/** Her visits of the link's day that are still ahead, as they are now. None on any mismatch. */
export async function visitsOfLink(db, salon, end) {
    const link = readAnswerToken(end);
    const client = link && (await signedClient(db, salon, link));
    if (!client) return [];
    const { from, to } = spanOfDays(salon.business.timezone, link.date);
    const hers = ownRecords(db, salon.business.id)
        .where("client_id", "=", client.id)
        .where("busy_from", ">=", toMs(from))
        .where("busy_from", "<", toMs(to))
        .orderBy("busy_from")
        .limit(MOST.visits);
    const visits = await readFields(db, hers, ["clientId", "start", "status", "serviceIds"]);
    return visits.filter((visit) => isUpcoming(visit, Date.now())).map((visit) => ({ ...visit, client }));
}
