// Which visits an answer link was made for. Its token names neither client nor visit, so the day's are tried.
import { answerToken, readAnswerToken } from "../../core/answers.js";
import { ascending, groupBy } from "../../core/lists.js";
import { spanOfDays, toMs } from "../../core/time.js";
import { isUpcoming } from "../../core/visits.js";
import { readSalon } from "../booking/offer.js";
import { digest } from "../secrets.js";
import { fieldOf, readFields } from "../sync/fields.js";
import { ownRecords } from "../sync/records.js";

/** Bounds on the work for one link, all far above a real book's. A day has room for 288 of the shortest visits. */
const MOST = { visits: 300, twins: 2000, visitsToChooseFrom: 6, tries: 2000 };

/** The visits of a date that weren't cancelled. A missed one holds no time, so only its JSON says when it was. */
async function visitsOn(db, business, date) {
    const { from, to } = spanOfDays(business.timezone, date);
    const read = (query) =>
        readFields(db, query.limit(MOST.visits), ["clientId", "start", "status", "serviceIds"]);
    const appointments = ownRecords(db, business.id).where("type", "=", "appointment");
    const held = await read(
        appointments
            .where("busy_until", ">", toMs(from))
            .where("busy_from", ">=", toMs(from))
            .where("busy_from", "<", toMs(to))
            .orderBy("busy_from"),
    );
    if (held.length === 0) return [];
    const missed = await read(
        appointments
            .where("busy_until", "is", null)
            .where(fieldOf(db, "status"), "=", "no_show")
            .where(fieldOf(db, "start"), ">=", from)
            .where(fieldOf(db, "start"), "<", to),
    );
    return [...held, ...missed].sort(ascending(({ start }) => start));
}

/** A function that gives a client's id and those of every record that was joined into her. */
async function readJoins(db, ownerId) {
    const joined = ownRecords(db, ownerId)
        .where("type", "=", "client")
        .where(fieldOf(db, "joinedTo"), "is not", null)
        .limit(MOST.twins);
    const twins = groupBy(await readFields(db, joined, ["joinedTo"]), ({ joinedTo }) => joinedTo);
    return (clientId) => {
        const ids = new Set([clientId]);
        for (const id of ids) for (const twin of twins.get(id) ?? []) ids.add(twin.id);
        return ids;
    };
}

const subsetsOf = (items) =>
    items
        .reduce((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]])
        .slice(1);

/**
 * A link signs the visits that were scheduled when it was made. Since then some may be over, and a join or a booking
 * may have brought her others.
 */
function* candidates(day, idsOf) {
    for (const [keptId, hers] of groupBy(day, ({ clientId }) => clientId)) {
        const choices =
            hers.length > MOST.visitsToChooseFrom
                ? [hers, hers.filter(({ status }) => status === "scheduled")]
                : subsetsOf(hers);
        for (const clientId of idsOf(keptId)) for (const visits of choices) yield { clientId, visits };
    }
}

async function signedVisits(db, business, secret, { token, date }) {
    const day = await visitsOn(db, business, date);
    if (day.length === 0) return [];
    const given = digest(token);
    let tries = 0;
    for (const { clientId, visits } of candidates(day, await readJoins(db, business.id))) {
        const starts = visits.map(({ start }) => start);
        if (digest(answerToken(secret, { clientId, date, starts })) === given) return visits;
        if (++tries === MOST.tries) break;
    }
    return [];
}

/** The salon that a link names, with `visits` that are still ahead: none on any mismatch. Null for an unknown salon. */
export async function readLink(db, slug, end) {
    const account = await db
        .selectFrom("accounts")
        .select(["id", "link_secret"])
        .where("slug", "=", slug)
        .executeTakeFirst();
    if (!account) return null;
    const { business } = await readSalon(db, account.id);
    const link = readAnswerToken(end);
    const visits =
        link && account.link_secret ? await signedVisits(db, business, account.link_secret, link) : [];
    return { business, visits: visits.filter((visit) => isUpcoming(visit, Date.now())) };
}
