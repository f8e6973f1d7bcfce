import { birthdayAlerts, REMINDER_ALERT_DAYS, reminderAlerts } from "../../core/alerts.js";
import { addDays } from "../../core/calendar.js";
import { dueList } from "../../core/messaging/due.js";
import { dateIn, spanOfDays, toIso } from "../../core/time.js";
import { celebratingOn, clientsWithBirthday } from "./clients.js";
import { requestsAhead } from "./requests.js";
import { nextScheduledVisit, owingVisits, visitsDuring } from "./visits.js";

/** Para enviar, with reminders up to tomorrow or to `remindThrough`, and the next day that she could reach for. */
export async function readDueList(sql, { zone, now, remindThrough }) {
    const today = dateIn(zone, now);
    const tomorrow = addDays(today, 1);
    const span = spanOfDays(zone, addDays(today, -1), remindThrough > tomorrow ? remindThrough : tomorrow);
    const further = await nextScheduledVisit(sql, span.to);
    const list = dueList({
        zone,
        now,
        visits: await visitsDuring(sql, span),
        debts: await owingVisits(sql),
        celebrating: await celebratingOn(sql, [today]),
        requests: await requestsAhead(sql, toIso(now)),
    });
    return { ...list, furtherDate: further ? dateIn(zone, further.start) : null };
}

/** The notifications that should be waiting, given her switches. */
export async function plannedAlerts(sql, { zone, now, remindersOn, reminderTime, birthdaysOn }) {
    const today = dateIn(zone, now);
    const days = spanOfDays(zone, today, addDays(today, REMINDER_ALERT_DAYS));
    return [
        ...(remindersOn
            ? reminderAlerts(await visitsDuring(sql, days), { zone, now, time: reminderTime })
            : []),
        ...(birthdaysOn ? birthdayAlerts(await clientsWithBirthday(sql), { zone, now }) : []),
    ];
}
