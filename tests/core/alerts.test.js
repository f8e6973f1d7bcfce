import assert from "node:assert/strict";
import { test } from "node:test";
import { birthdayAlerts, reminderAlerts } from "../../core/alerts.js";
import { daysFrom, partsOf } from "../../core/calendar.js";
import { range } from "../../core/lists.js";
import { reminderDraft } from "../../core/messaging/drafts.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { at, aVisit, clockAt, ZONE } from "../support/samples.js";

const born = (name, birthDay, birthMonth) => ({ name, birthDay, birthMonth, messages: [] });
const plan = (clients, wallClock, zone = ZONE) =>
    birthdayAlerts(clients, { zone, now: clockAt(wallClock, zone) });

test("the birthday alert names the day's clients at 09:00 in the salon's zone", () => {
    const clients = [born("BIA LIMA", 14, 5), born("Ana Souza", 14, 5), born("Ana Reis", 14, 5)];
    const [alert] = plan(clients, "2027-05-14 08:59", "America/Manaus");
    assert.equal(alert.at, "2027-05-14T13:00:00.000Z");
    assert.equal(alert.body, "Mande os parabéns para Bia, Ana Souza e Ana Reis.");
    assert.equal(plan(clients, "2027-05-14 09:00")[0].at, at("2028-05-14 09:00"));
});

test("29 February is kept on the 28th, except in leap years", () => {
    assert.equal(plan([born("Lia", 29, 2)], "2027-01-06 10:00")[0].at, at("2027-02-28 09:00"));
    assert.equal(plan([born("Lia", 29, 2)], "2027-03-01 10:00")[0].at, at("2028-02-29 09:00"));
});

test("500 birthdays and a full diary fit iOS's 64 pending notifications, and daily refills miss no one", () => {
    const year = daysFrom("2027-12-20", 366);
    const clients = range(500).map((index) => {
        const { day, month } = partsOf(year[(index * 7) % 366]);
        return born(`Nome${"abcdefghij"[index % 10]} ${index}`, day, month);
    });
    const visits = year.slice(1, 60).map((date) => aVisit(date, `${date} 10:00`));
    const reminders = reminderAlerts(visits, { zone: ZONE, now: clockAt("2027-12-20 08:00"), time: "18:00" });
    assert.ok(reminders.length + plan(clients, "2027-12-20 08:00").length <= 64);

    const everyMonth = year.filter((_, index) => index % 30 === 0);
    const announced = new Set(
        everyMonth.flatMap((date) => plan(clients, `${date} 08:00`).map((alert) => alert.at)),
    );
    for (const date of year) {
        const isBirthday = clients.some(
            (client) => client.birthDay === partsOf(date).day && client.birthMonth === partsOf(date).month,
        );
        assert.equal(announced.has(at(`${date} 09:00`)), isBirthday, date);
    }
});

test("the evening alert counts tomorrow's waiting reminders, and is absent when there are none", () => {
    const visits = [
        aVisit("a", "2027-05-14 10:00"),
        aVisit("b", "2027-05-14 11:00", { client: { id: "bia", name: "Bia" } }),
    ];
    const evening = (wallClock) =>
        reminderAlerts(visits, { zone: ZONE, now: clockAt(wallClock), time: "19:30" });
    assert.deepEqual(
        evening("2027-05-13 12:00").map((alert) => [alert.at, alert.body]),
        [[at("2027-05-13 19:30"), "2 lembretes esperando para enviar."]],
    );
    assert.deepEqual(evening("2027-05-13 19:31"), []);
    for (const visit of visits)
        visit.messages.push(
            logEntry(reminderDraft([visit], { zone: ZONE, now: 0 }), "…", clockAt("2027-05-13 12:00")),
        );
    assert.deepEqual(evening("2027-05-13 12:01"), []);
});
