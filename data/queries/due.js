import { birthdayAlerts, REMINDER_ALERT_DAYS, reminderAlerts } from "../../core/alerts.js";
import { wishDates } from "../../core/birthday.js";
import { addDays } from "../../core/calendar.js";
import { REMINDER_DAYS, remindersEnd } from "../../core/messaging/drafts.js";
import { dueList } from "../../core/messaging/due.js";
import { dateIn, DAY, spanOfDays, toIso } from "../../core/time.js";
import { visitsToCallBack } from "./callBacks.js";
import { readUnpaid } from "./charges.js";
import { celebratingOn, clientsWithBirthday } from "./clients.js";
import { openLists } from "./messageLists.js";
import { visitsToTell } from "./notices.js";
import { requestsToReply } from "./requests.js";
import { DECLINED_AFTER, nextScheduledVisit } from "./visits.js";
import { readVacancies } from "./wishes.js";

const THANKS_EVERY_DAYS = 60;

/** How many rows of a long section are read at first. */
export const ROWS_READ = 10;

/** The visits in the span, those that may await an answer, and those that may need a notice. */
async function visitsInPlay(sql, span, clock) {
    const now = toIso(clock.now);
    const rows = await sql.rows(
        `SELECT id FROM appointment WHERE start >= ? AND start < ?
         UNION SELECT subjectId FROM messageSubject WHERE told > ? AND told < ? AND kind IN ('reminder', 'reschedule')
         UNION ${DECLINED_AFTER}`,
        span.from,
        span.to,
        now,
        remindersEnd(clock),
        now,
    );
    return visitsToTell(sql, clock.now, { alsoIds: rows.map(({ id }) => id) });
}

async function thankedLately(sql, span, now) {
    const rows = await sql.rows(
        `SELECT clientId FROM messageLog INDEXED BY messageByClient
         WHERE clientId IN (SELECT clientId FROM appointment WHERE status = 'completed' AND start >= ? AND start < ?)
            AND sentAt > ? AND kind = 'thanks' AND data ->> 'skipped' IS NOT 1`,
        span.from,
        span.to,
        toIso(now - THANKS_EVERY_DAYS * DAY),
    );
    return rows.map(({ clientId }) => clientId);
}

/** Para enviar, with reminders up to tomorrow or to `remindThrough`, and the next day that she could reach for. */
export async function readDueList(sql, { zone, now, remindThrough, sectionsOff, rowsRead = ROWS_READ }) {
    const today = dateIn(zone, now);
    const clock = { zone, now, today };
    const [tomorrow, furthest] = [addDays(today, 1), addDays(today, REMINDER_DAYS)];
    const lastDay = remindThrough > tomorrow && remindThrough <= furthest ? remindThrough : tomorrow;
    const span = spanOfDays(zone, addDays(today, -1), lastDay);
    const [
        further,
        visits,
        { unpaid, unread },
        thankedIds,
        callBacks,
        celebrating,
        requests,
        lists,
        vacancies,
    ] = await Promise.all([
        nextScheduledVisit(sql, span.to),
        visitsInPlay(sql, span, clock),
        readUnpaid(sql, clock, span.from, rowsRead),
        thankedLately(sql, span, now),
        visitsToCallBack(sql, clock),
        celebratingOn(sql, wishDates(today)),
        requestsToReply(sql, now),
        openLists(sql, clock, rowsRead),
        readVacancies(sql, clock),
    ]);
    const furtherDate = further && dateIn(zone, further.start);
    return {
        ...dueList({
            zone,
            now,
            sectionsOff,
            remindUntil: span.to,
            visits,
            unpaid,
            thankedIds,
            ...callBacks,
            celebrating,
            requests,
            lists,
            vacancies,
            unread: { charges: unread },
        }),
        furtherDate: furtherDate <= furthest ? furtherDate : null,
    };
}

/** The notifications that should be waiting, given her switches. */
export async function plannedAlerts(sql, { zone, now, remindersOn, reminderTime, birthdaysOn, sectionsOff }) {
    const today = dateIn(zone, now);
    const clock = { zone, now, today };
    const days = spanOfDays(zone, today, addDays(today, REMINDER_ALERT_DAYS));
    const visits = remindersOn ? await visitsInPlay(sql, days, clock) : [];
    return [
        ...reminderAlerts(visits, { ...clock, time: reminderTime, sectionsOff, remindUntil: days.to }),
        ...(birthdaysOn ? birthdayAlerts(await clientsWithBirthday(sql, today), clock) : []),
    ];
}
