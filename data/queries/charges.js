import { CHARGE_KINDS, chargesRestSince } from "../../core/messaging/charges.js";
import { IN_LIST } from "../sql.js";
import { DEBTS } from "./finance.js";
import { VISITS } from "./visits.js";

/**
 * For Cobranças: the `unpaid` visits, which are debts and the visits from `since` on with a deposit or a fee asked for.
 * A debtor who hasn't been charged lately, and doesn't pay by the month, is always one due row. So only the `limit`
 * oldest of those are read, and the rest are counted as `unread`.
 */
export async function readUnpaid(sql, clock, since, limit) {
    const { readIds, unread } = await sql.record(
        `WITH debtor AS (
            SELECT h.clientId, min(h.start) AS since,
                c.data ->> 'paysMonthly' IS NOT 1 AND h.clientId NOT IN (
                    SELECT clientId FROM messageLog WHERE kind ${IN_LIST} AND sentAt >= ? AND clientId IS NOT NULL) AS isPlain
            FROM ${DEBTS} GROUP BY h.clientId),
         placed AS (SELECT clientId, isPlain AND row_number() OVER (PARTITION BY isPlain ORDER BY since) > ? AS isUnread FROM debtor)
         SELECT json_object('readIds', json_group_array(clientId) FILTER (WHERE NOT isUnread), 'unread', total(isUnread)) AS data FROM placed`,
        CHARGE_KINDS,
        chargesRestSince(clock),
        limit,
    );
    const unpaid = await sql.records(
        `${VISITS} WHERE a.id IN (
            SELECT appointmentId FROM holding WHERE clientId ${IN_LIST} AND owedCents > 0
            UNION ALL SELECT v.id FROM appointment v CROSS JOIN messageSubject s ON s.subjectId = v.id
            WHERE v.start >= ? AND v.status != 'completed' AND s.kind ${IN_LIST})
         ORDER BY a.start`,
        readIds,
        since,
        CHARGE_KINDS,
    );
    return { unpaid, unread };
}
