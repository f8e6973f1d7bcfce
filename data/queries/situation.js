// A visit or a client with all that the messages about her need.
import { isCharge } from "../../core/messaging/charges.js";
import { subjectIn } from "../../core/messaging/heard.js";
import { settlingStamp } from "../../core/messaging/stamps.js";
import { isChargeable } from "../../core/payments.js";
import { followsSeries } from "../../core/series.js";
import { dateIn, spanOfDays, toIso } from "../../core/time.js";
import { isOn, isUpcoming } from "../../core/visits.js";
import { lastVisitOf } from "./callBacks.js";
import { clientById } from "./clients.js";
import { noticesOfClients } from "./notices.js";
import { paymentsAsEntered } from "./payments.js";
import { laterInSeries } from "./series.js";
import {
    addNextVisits,
    debtsOf,
    nextScheduledVisit,
    OF_A_CURRENT_CLIENT,
    visitById,
    VISITS,
    visitsByIds,
    visitsDuring,
} from "./visits.js";

/** `{ visit, sameDay }`: the visit with the `repeats` of its series and its client's `next`, and the visits of its day. */
async function withItsDay(sql, visit, { zone, now }) {
    const [sameDay, later] = await Promise.all([
        visitsDuring(sql, spanOfDays(zone, dateIn(zone, visit.start))),
        followsSeries(visit) ? laterInSeries(sql, visit) : [],
        addNextVisits(sql, [visit.client], now),
    ]);
    return { visit: { ...visit, repeats: later.filter(followsSeries) }, sameDay };
}

/**
 * A visit with its `payments` as she entered them, the `notices` about it, and the others that a message may also
 * name: those of its day, and those charged with it.
 */
export async function visitInContext(sql, id, clock) {
    const visit = await visitById(sql, id);
    if (!visit) return { visit };
    const clientIds = [visit.client, ...visit.formerClients].map((client) => client.id);
    const [day, payments, namedWith, notices] = await Promise.all([
        withItsDay(sql, visit, clock),
        paymentsAsEntered(
            sql,
            visit.payments.map((payment) => payment.id),
        ),
        visitsByIds(
            sql,
            visit.messages.filter(isCharge).flatMap(({ about }) => about.map((subject) => subject.id)),
        ),
        noticesOfClients(sql, clientIds, clock.now),
    ]);
    return { ...day, payments, namedWith, notices: notices.filter((draft) => subjectIn(draft, visit)) };
}

/** The next visit or else the latest, in its context, to fill a template's preview. */
export async function exampleVisit(sql, clock) {
    const visit =
        (await nextScheduledVisit(sql, toIso(clock.now))) ??
        (await sql.record(`${VISITS} WHERE ${OF_A_CURRENT_CLIENT} ORDER BY a.start DESC LIMIT 1`));
    return visit ? visitInContext(sql, visit.id, clock) : {};
}

async function situationOfClient(sql, { client, last }, clock) {
    const [next, notices, unpaid] = await Promise.all([
        client.next && visitById(sql, client.next.id),
        noticesOfClients(sql, [client.id], clock.now),
        debtsOf(sql, client.id),
    ]);
    return {
        client,
        ...(next ? await withItsDay(sql, next, clock) : { visit: null }),
        served: last && { ...last, client },
        unpaid,
        notices: notices.filter((draft) => !settlingStamp(draft)),
    };
}

async function situationOfVisit(sql, id, { client, last }, clock) {
    const { visit, sameDay, notices } = await visitInContext(sql, id, clock);
    if (!visit) return null;
    const isServed = isOn(visit) && !isUpcoming(visit, clock.now);
    return {
        client,
        visit,
        sameDay,
        served: isServed ? { ...(last?.id === visit.id && last), ...visit } : undefined,
        unpaid: [visit].filter((each) => isChargeable(each) && each.status !== "cancelled"),
        notices: notices.filter((draft) => draft.client.id === client.id),
    };
}

/** What "Mensagem" needs to know of a client, from her page or from the visit `visitId`. */
export async function readSituation(sql, { clientId, visitId }, clock) {
    const [client, last] = await Promise.all([
        clientById(sql, clientId, clock.today),
        lastVisitOf(sql, clientId, clock),
    ]);
    if (!client) return null;
    await addNextVisits(sql, [client], clock.now);
    return visitId
        ? situationOfVisit(sql, visitId, { client, last }, clock)
        : situationOfClient(sql, { client, last }, clock);
}
