// Finds the visits that may need a notice. core/messaging/notices.js decides which do.
import { groupBy } from "../../core/lists.js";
import { CALLED_OFF } from "../../core/messaging/heard.js";
import { noticesFor } from "../../core/messaging/notices.js";
import { toIso } from "../../core/time.js";
import { IN_LIST } from "../sql.js";
import { messagesAbout } from "./messages.js";
import { addNextVisits, answersTo, clientsTold, VISITS } from "./visits.js";

/** `{ id, clientId, told }` for each row of the log that the book may contradict, while either time is ahead. */
function readDoubts(sql, now, clientIds) {
    const ofClients = clientIds ? `AND s.clientId ${IN_LIST}` : "";
    const params = clientIds ? [toIso(now), clientIds] : [toIso(now)];
    return sql.rows(
        `SELECT s.subjectId AS id, s.clientId, s.told FROM messageSubject s LEFT JOIN appointment a ON a.id = s.subjectId
         WHERE s.told > ? ${ofClients} AND (
            a.status IS NOT 'scheduled' OR a.start != s.told OR a.clientId != s.clientId
            OR s.kind IN ('cancellation', '${CALLED_OFF}'))
         UNION SELECT a.id, s.clientId, s.told FROM appointment a CROSS JOIN messageSubject s ON s.subjectId = a.id
         WHERE a.start > ? ${ofClients} AND s.told != a.start`,
        ...params,
        ...params,
    );
}

/** A deleted visit has no client: it was taken from everyone who had heard of it. */
const deletedVisits = (sql, ids) =>
    sql.records(
        `SELECT json_object('id', gone.value, 'serviceNames', json_array(), 'priceCents', 0, 'heldCents', 0,
            'answers', ${answersTo("gone.value")}, 'messages', ${messagesAbout("gone.value")},
            'formerClients', ${clientsTold("gone.value", "''")}) AS data
         FROM json_each(?) AS gone WHERE EXISTS (SELECT 1 FROM deletedAppointment d WHERE d.id = gone.value)`,
        ids,
    );

/**
 * The visits that may need a notice, for everyone or for `clientIds`, with those that may have replaced them and any
 * `alsoIds`. Their clients have their `next` visits.
 */
export async function visitsToTell(sql, now, { clientIds, alsoIds = [] }) {
    const doubts = await readDoubts(sql, now, clientIds);
    const ids = [...new Set(doubts.map(({ id }) => id))];
    const visits = [
        ...(await sql.records(
            `${VISITS} WHERE a.id IN (SELECT value FROM json_each(?) UNION
                SELECT other.id FROM json_each(?) AS doubted
                CROSS JOIN appointment other INDEXED BY appointmentScheduled ON other.clientId = doubted.key
                WHERE other.status = 'scheduled' AND other.start > ? AND (other.seriesId IS NULL OR instr(doubted.value, other.start)))
             ORDER BY a.start, a.id`,
            [...ids, ...alsoIds],
            Object.fromEntries(
                [...groupBy(doubts, ({ clientId }) => clientId)].map(([id, hers]) => [
                    id,
                    hers.map(({ told }) => told),
                ]),
            ),
            toIso(now),
        )),
        ...(ids.length > 0 ? await deletedVisits(sql, ids) : []),
    ];
    await addNextVisits(
        sql,
        visits.flatMap(({ client, formerClients }) => [client, ...formerClients]).filter(Boolean),
        now,
    );
    return visits;
}

export const noticesOfClients = async (sql, clientIds, now) =>
    noticesFor(await visitsToTell(sql, now, { clientIds }), now).filter(({ client }) =>
        clientIds.includes(client.id),
    );
