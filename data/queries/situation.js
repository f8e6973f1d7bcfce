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

/**
 * A visit with its `payments` as she entered them, the `notices` about it, and the others that a message may also
 * name: those of its day, and those charged with it.
 */
export async function visitInContext(sql, id, { zone, now }) {
    const visit = await visitById(sql, id);
    if (!visit) return { visit };
    const clientIds = [visit.client, ...visit.formerClients].map((client) => client.id);
    const [payments, sameDay, namedWith, notices, later] = await Promise.all([
        paymentsAsEntered(
            sql,
            visit.payments.map((payment) => payment.id),
        ),
        visitsDuring(sql, spanOfDays(zone, dateIn(zone, visit.start))),
        visitsByIds(
            sql,
            visit.messages.filter(isCharge).flatMap(({ about }) => about.map((subject) => subject.id)),
        ),
        noticesOfClients(sql, clientIds, now),
        laterInSeries(sql, visit),
        addNextVisits(sql, [visit.client], now),
    ]);
    visit.repeats = followsSeries(visit) ? later.filter(followsSeries) : [];
    return {
        visit,
        payments,
        sameDay,
        namedWith,
        notices: notices.filter((draft) => subjectIn(draft, visit)),
    };
}

/** The next visit or else the latest, in its context, to fill a template's preview. */
export async function exampleVisit(sql, clock) {
    const visit =
        (await nextScheduledVisit(sql, toIso(clock.now))) ??
        (await sql.record(`${VISITS} WHERE ${OF_A_CURRENT_CLIENT} ORDER BY a.start DESC LIMIT 1`));
    return visit ? visitInContext(sql, visit.id, clock) : {};
}

/** What "Mensagem" needs to know of a client, from her page or from the visit `visitId`. */
export async function readSituation(sql, { clientId, visitId }, clock) {
    const [client, last] = await Promise.all([
        clientById(sql, clientId, clock.today),
        lastVisitOf(sql, clientId, clock),
    ]);
    if (!client) return null;
    await addNextVisits(sql, [client], clock.now);
    const { visit, sameDay, notices } = await visitInContext(sql, visitId ?? client.next?.id ?? null, clock);
    if (!visitId) {
        const [hers, unpaid] = await Promise.all([
            noticesOfClients(sql, [clientId], clock.now),
            debtsOf(sql, clientId),
        ]);
        return {
            client,
            visit,
            sameDay,
            served: last && { ...last, client },
            unpaid,
            notices: hers.filter((draft) => !settlingStamp(draft)),
        };
    }
    if (!visit) return null;
    const isServed = isOn(visit) && !isUpcoming(visit, clock.now);
    return {
        client,
        visit,
        sameDay,
        served: isServed ? { ...(last?.id === visit.id && last), ...visit } : undefined,
        unpaid: [visit].filter((each) => isChargeable(each) && each.status !== "cancelled"),
        notices: notices.filter((draft) => draft.client.id === clientId),
    };
}
