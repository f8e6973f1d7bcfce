import { birthdayAlerts, REMINDER_ALERT_DAYS, reminderAlerts } from "../../core/alerts.js";
import { wishDates } from "../../core/birthday.js";
import { addDays } from "../../core/calendar.js";
import { REMINDER_DAYS } from "../../core/messaging/drafts.js";
import { dueList } from "../../core/messaging/due.js";
import { dateIn, spanOfDays, toIso } from "../../core/time.js";
import { visitsToCallBack } from "./callBacks.js";
import { celebratingOn, clientsWithBirthday } from "./clients.js";
import { requestsAhead } from "./requests.js";
import { changedVisits, nextScheduledVisit, unpaidVisits, visitsDuring } from "./visits.js";

/** Para enviar, with reminders up to tomorrow or to `remindThrough`, and the next day that she could reach for. */
export async function readDueList(sql, { zone, now, remindThrough, sectionsOff }) {
    const today = dateIn(zone, now);
    const [tomorrow, furthest] = [addDays(today, 1), addDays(today, REMINDER_DAYS)];
    const lastDay = remindThrough > tomorrow && remindThrough <= furthest ? remindThrough : tomorrow;
    const span = spanOfDays(zone, addDays(today, -1), lastDay);
    const further = await nextScheduledVisit(sql, span.to);
    const furtherDate = further && dateIn(zone, further.start);
    const list = dueList({
        zone,
        now,
        sectionsOff,
        visits: await visitsDuring(sql, span),
        changed: await changedVisits(sql, toIso(now)),
        unpaid: await unpaidVisits(sql, span.from),
        ...(await visitsToCallBack(sql, { zone, today })),
        celebrating: await celebratingOn(sql, wishDates(today)),
        requests: await requestsAhead(sql, now),
    });
    return { ...list, furtherDate: furtherDate <= furthest ? furtherDate : null };
}

/** The notifications that should be waiting, given her switches. */
export async function plannedAlerts(sql, { zone, now, remindersOn, reminderTime, birthdaysOn }) {
    const today = dateIn(zone, now);
    const days = spanOfDays(zone, today, addDays(today, REMINDER_ALERT_DAYS));
    return [
        ...(remindersOn
            ? reminderAlerts(await visitsDuring(sql, days), { zone, now, time: reminderTime })
            : []),
        ...(birthdaysOn ? birthdayAlerts(await clientsWithBirthday(sql, today), { zone, now }) : []),
    ];
}
