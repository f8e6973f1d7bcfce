import { addMonths } from "../../core/calendar.js";
import { inOrder } from "../../core/messaging/heard.js";
import { listProgress, listStop, PAUSE_AFTER } from "../../core/messaging/messageLists.js";
import { dateIn, instantAt, spanOfDays, toIso, toMs } from "../../core/time.js";
import { readOfferableDays } from "./freeTimes.js";
import { addNextVisits, CLIENT, visitsByIds } from "./visits.js";

/** SQL for what `whyLeftOut` asks of the client `c`. Its parameters are `paramsOf(list, clock)`. */
const RECIPIENT = `'id', c.id, 'phone', c.phone, 'deletedAt', c.deletedAt,
    'wantsNoNews', c.data ->> 'wantsNoNews', 'messagesTo', c.data ->> 'messagesTo',
    'hasVisit', EXISTS (SELECT 1 FROM appointment INDEXED BY appointmentScheduled WHERE clientId = c.id AND status = 'scheduled' AND start > ?),
    'isBookedThen', c.id IN (SELECT clientId FROM appointment WHERE status = 'scheduled' AND start >= ? AND start < ?)`;

function paramsOf({ from, to }, { zone, now }) {
    const days = from
        ? spanOfDays(zone, dateIn(zone, from), dateIn(zone, toMs(to) - 1))
        : { from: null, to: null };
    return [toIso(now), days.from, days.to];
}

/** Every client, by name, with what the groups ask of her. */
export const listCandidates = (sql, list, serviceId, clock) =>
    sql.record(
        `SELECT json_group_array(json_object(${RECIPIENT}, 'name', c.data ->> 'name', 'searchKey', c.searchKey,
            'cameLately', c.id IN (SELECT clientId FROM appointment WHERE start >= ? AND start < ? AND status IN ('scheduled', 'completed')),
            'hadService', ? IS NOT NULL AND c.id IN (SELECT clientId FROM appointment a, json_each(a.data, '$.serviceIds')
                WHERE start < ? AND status IN ('scheduled', 'completed') AND value = ?))) AS data
         FROM (SELECT * FROM client WHERE deletedAt IS NULL ORDER BY searchKey) c`,
        ...paramsOf(list, clock),
        instantAt(clock.zone, addMonths(clock.today, -6)),
        toIso(clock.now),
        serviceId,
        toIso(clock.now),
        serviceId,
    );

/** A list's clients as they are now. One who was joined since is the client that she was joined into. */
const membersOf = (sql, list, clock) =>
    sql.record(
        `SELECT json_group_array(json_patch('{}', json_object(${RECIPIENT}))) AS data
         FROM messageList l, json_each(l.data, '$.clientIds') AS listed CROSS JOIN client named ON named.id = listed.value
         CROSS JOIN client c ON c.id = iif(named.deletedAt IS NULL, named.id, coalesce(named.data ->> 'joinedTo', named.id))
         WHERE l.id = ?`,
        ...paramsOf(list, clock),
        list.id,
    );

const ROWS_OF_LIST =
    "FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId WHERE s.subjectId = ?";

/** `{ client, visit, rows }` for these clients of a list. */
async function entriesOf(sql, list, clientIds, now) {
    const entries = await sql.records(
        `SELECT json_object('client', ${CLIENT}, 'rows', json((SELECT json_group_array(json(m.data)) ${ROWS_OF_LIST} AND s.clientId = c.id))) AS data
         FROM json_each(?) AS wanted CROSS JOIN client c ON c.id = wanted.value`,
        list.id,
        [...new Set(clientIds)],
    );
    await addNextVisits(
        sql,
        entries.map(({ client }) => client),
        now,
    );
    if (!list.needsVisit) return entries;
    const visits = await visitsByIds(
        sql,
        entries.map(({ client }) => client.next?.id),
    );
    return entries
        .map((entry) => ({ ...entry, visit: visits.find(({ id }) => id === entry.client.next?.id) }))
        .filter(({ visit }) => visit);
}

async function readList(sql, list, { clock, rowsRead, isPaused }) {
    const [members, rows, days] = await Promise.all([
        membersOf(sql, list, clock),
        sql.record(
            `SELECT json_group_array(json_object('clientId', m.clientId, 'phone', m.data ->> 'phone', 'skipped', m.data ->> 'skipped', 'sentAt', m.sentAt)) AS data ${ROWS_OF_LIST}`,
            list.id,
        ),
        list.from && readOfferableDays(sql, list, clock),
    ]);
    const { waiting, ...progress } = listProgress(list, members, rows);
    const stop = listStop({ waiting, days, isPaused });
    const next = stop ? [] : waiting.slice(0, rowsRead);
    const ids = [
        ...next.map(({ id }) => id),
        ...inOrder(rows)
            .slice(-rowsRead)
            .reverse()
            .map(({ clientId }) => clientId),
    ];
    return {
        ...list,
        ...progress,
        days,
        stop,
        unread: stop ? 0 : waiting.length - next.length,
        entries: await entriesOf(sql, list, ids, clock.now),
    };
}

/** The lists that she hasn't ended, each with the `entries` of its next and its latest `rowsRead` clients. */
export async function openLists(sql, clock, rowsRead) {
    const lists = await sql.records(
        `SELECT json_remove(data, '$.clientIds') AS data FROM messageList
         WHERE endedAt IS NULL AND coalesce(data ->> 'to' > ?, 1) ORDER BY data ->> 'createdAt' DESC`,
        toIso(clock.now),
    );
    if (lists.length === 0) return [];
    const { isPaused } = await sql.row(
        `SELECT count(DISTINCT clientId) >= ? AND NOT EXISTS (SELECT 1 FROM messageList WHERE resumedOn = ?) AS isPaused FROM messageLog
         WHERE kind IN ('own', 'free_times') AND sentAt >= ? AND data ->> '$.about[0].isList' AND NOT data ->> 'skipped'`,
        PAUSE_AFTER,
        clock.today,
        instantAt(clock.zone, clock.today),
    );
    return Promise.all(lists.map((list) => readList(sql, list, { clock, rowsRead, isPaused })));
}
