// Which local notifications should be waiting. iOS keeps 64, so only the nearest are planned, and the
// plan is made again at launch and after each change.
import { birthdayIn } from "./birthday.js";
import { addDays, partsOf } from "./calendar.js";
import { ascending, groupBy } from "./lists.js";
import { birthdayDraft } from "./messaging/drafts.js";
import { dueReminders } from "./messaging/due.js";
import { shortNameOf } from "./messaging/greeting.js";
import { settlingStamp } from "./messaging/stamps.js";
import { countOf, joinList } from "./text.js";
import { dateIn, instantAt, toIso } from "./time.js";

export const REMINDER_ALERT_DAYS = 14;
const BIRTHDAY_ALERTS = 48;
const BIRTHDAY_TIME = "09:00";
const NAMES_SHOWN = 6;

/** One alert on the evening before each day that has reminders waiting. */
export function reminderAlerts(visits, { zone, now, time, sectionsOff, remindUntil }) {
    const waiting = dueReminders({ visits, sectionsOff, remindUntil }, { zone, now });
    return [...groupBy(waiting, ({ draft }) => dateIn(zone, draft.visits[0].start))]
        .map(([date, items]) => ({
            id: `reminders-${date}`,
            at: instantAt(zone, addDays(date, -1), time),
            title: "Lembretes de amanhã",
            body: `${countOf(items.length, "lembrete")} esperando para enviar.`,
            opens: "Messages",
        }))
        .filter((alert) => alert.at > toIso(now))
        .slice(0, REMINDER_ALERT_DAYS);
}

function namesOf(clients) {
    const greetings = clients.map(shortNameOf);
    const isShared = (greeting) => greetings.indexOf(greeting) !== greetings.lastIndexOf(greeting);
    const names = clients.map((client, index) =>
        isShared(greetings[index]) ? client.name : greetings[index],
    );
    const others = names.length - NAMES_SHOWN;
    return joinList(others > 0 ? [...names.slice(0, NAMES_SHOWN), `mais ${others}`] : names);
}

/** One alert for each of the next days with a birthday that she hasn't dealt with yet. */
export function birthdayAlerts(clients, { zone, now }) {
    const today = dateIn(zone, now);
    const firstDay = instantAt(zone, today, BIRTHDAY_TIME) > toIso(now) ? today : addDays(today, 1);
    const { year } = partsOf(firstDay);
    const nextBirthday = (client) =>
        [year, year + 1].map((each) => birthdayIn(each, client)).find((date) => date >= firstDay);
    const isWaiting = (client) =>
        !client.phoneOwner &&
        (client.messages.length === 0 || !settlingStamp(birthdayDraft(client, nextBirthday(client), zone)));
    return [...groupBy(clients.filter(isWaiting), nextBirthday)]
        .sort(ascending(([date]) => date))
        .slice(0, BIRTHDAY_ALERTS)
        .map(([date, celebrating]) => ({
            id: `birthdays-${date}`,
            at: instantAt(zone, date, BIRTHDAY_TIME),
            title: "Aniversário hoje 🎉",
            body: `Mande os parabéns para ${namesOf(celebrating)}.`,
            opens: "Messages",
        }));
}
