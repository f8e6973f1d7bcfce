import assert from "node:assert/strict";
import { test } from "node:test";
import { composeMessage } from "../../core/messaging/compose.js";
import { dayReminderDraft, reminderDraft } from "../../core/messaging/drafts.js";
import { dueList } from "../../core/messaging/due.js";
import { aBusiness, aSalon, at, aVisit, clockAt, saying, ZONE } from "../support/samples.js";

const bia = { id: "bia", name: "Bia Lima" };
const listAt = (wallClock, book) =>
    dueList({
        visits: [],
        unpaid: [],
        thankedIds: [],
        lists: [],
        vacancies: [],
        lapsed: [],
        called: [],
        celebrating: [],
        requests: [],
        zone: ZONE,
        now: clockAt(wallClock),
        ...book,
    });
const outline = ({ sections }) =>
    Object.fromEntries(
        sections.map(({ title, data }) => [
            title,
            data.map(({ draft }) => draft.about.map(({ id }) => id).join("+")),
        ]),
    );

test("one reminder per client and day, for what is still to come", () => {
    const visits = [
        aVisit("past", "2027-05-13 09:00"),
        aVisit("tonight", "2027-05-13 19:00"),
        aVisit("first", "2027-05-14 09:30"),
        aVisit("cancelled", "2027-05-14 11:00", { client: bia, status: "cancelled" }),
        aVisit("missed", "2027-05-14 12:00", { client: bia, status: "no_show" }),
        aVisit("removed", "2027-05-14 13:00", { client: { ...bia, deletedAt: at("2027-05-01") } }),
        aVisit("second", "2027-05-14 14:00", { serviceNames: ["Pedicure", "Escova"] }),
    ];
    const list = listAt("2027-05-13 18:00", { visits });
    assert.deepEqual(outline(list), { Lembretes: ["tonight", "first+second"] });
    const { draft } = list.sections[0].data[1];
    assert.match(
        composeMessage(draft, aSalon()),
        /amanhã, 14\/05, às 9h30 e 14h \(Manicure, Pedicure e Escova\)/,
    );
    assert.deepEqual(
        dayReminderDraft(visits[6], visits, { zone: ZONE, now: clockAt("2027-05-13 18:00") }),
        draft,
    );
});

test("thank-yous are for today and yesterday, and lapse at the salon's midnight", () => {
    const visits = [aVisit("v", "2027-05-12 23:30", { status: "completed", heldCents: 8000 })];
    assert.deepEqual(outline(listAt("2027-05-13 23:59", { visits })), { Agradecimentos: ["v"] });
    assert.deepEqual(outline(listAt("2027-05-14 00:00", { visits })), {});
});

test("dates and times are the salon's, whatever the zone", () => {
    const draft = reminderDraft([aVisit("v", "2027-05-14 00:30")], { zone: ZONE, now: 0 });
    const inAcre = aSalon({ business: aBusiness({ timezone: "America/Rio_Branco" }) });
    assert.equal(composeMessage(saying(draft, "{date} {time}"), inAcre), "quinta, 13/05 22h30");
});

test("decided requests wait for an answer while they are ahead", () => {
    const request = (id, status, changes) => ({
        ...aVisit(id, "2027-05-20 10:00"),
        status,
        clientName: "Lia",
        clientPhone: "+5511987654321",
        ...changes,
    });
    const requests = [
        request("pending", "pending"),
        request("no", "rejected"),
        request("yes", "accepted", { visit: aVisit("yes", "2027-05-20 10:00") }),
        request("undone", "accepted", {
            visit: aVisit("undone", "2027-05-20 10:00", { status: "cancelled" }),
        }),
    ];
    assert.deepEqual(outline(listAt("2027-05-13 18:00", { requests })), { Respostas: ["yes", "no"] });
    assert.deepEqual(outline(listAt("2027-05-20 10:00", { requests })), {});
});
