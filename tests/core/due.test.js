import assert from "node:assert/strict";
import { test } from "node:test";
import { composeMessage, logEntry } from "../../core/messaging/compose.js";
import { chargeDraft, dayReminderDraft, openedMessage, reminderDraft } from "../../core/messaging/drafts.js";
import { dueList } from "../../core/messaging/due.js";
import { aBusiness, aSalon, at, aVisit, clockAt, ZONE } from "../support/samples.js";

const bia = { id: "bia", name: "Bia Lima" };
const listAt = (wallClock, book) =>
    dueList({
        visits: [],
        debts: [],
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

/** Writes the log's row onto the visits that it names, as the book's queries do. */
function log(draft, wallClock, text = "…") {
    const message = logEntry(draft, text, clockAt(wallClock));
    for (const visit of draft.visits) visit.messages.push(message);
}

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
        /sexta, 14\/05, às 9h30 e 14h \(Manicure, Pedicure e Escova\)/,
    );
    assert.deepEqual(
        dayReminderDraft(visits[6], visits, { zone: ZONE, now: clockAt("2027-05-13 18:00") }),
        draft,
    );
});

test("a reminder counts for the time that it announced", () => {
    const visit = aVisit("v", "2027-05-14 14:00");
    log(reminderDraft([visit]), "2027-05-13 18:05");
    const done = listAt("2027-05-13 18:10", { visits: [visit] });
    assert.deepEqual([outline(done), done.dueCount, done.doneCount], [{ "Feitas hoje": ["v"] }, 0, 1]);
    assert.deepEqual(outline(listAt("2027-05-14 00:00", { visits: [visit] })), {});

    const moved = { ...visit, start: at("2027-05-14 15:00") };
    assert.deepEqual(outline(listAt("2027-05-13 18:10", { visits: [moved] })), { Lembretes: ["v"] });
    assert.equal(openedMessage(reminderDraft([moved])), undefined);
});

test("a skipped reminder leaves the list without a stamp", () => {
    const visit = aVisit("v", "2027-05-14 14:00");
    log(reminderDraft([visit]), "2027-05-13 18:05", null);
    assert.equal(listAt("2027-05-13 18:10", { visits: [visit] }).dueCount, 0);
    assert.equal(openedMessage(reminderDraft([visit])), undefined);
});

test("thank-yous are for today and yesterday, and lapse at the salon's midnight", () => {
    const visits = [aVisit("v", "2027-05-12 23:30", { status: "completed", paymentStatus: "paid" })];
    assert.deepEqual(outline(listAt("2027-05-13 23:59", { visits })), { Agradecimentos: ["v"] });
    assert.deepEqual(outline(listAt("2027-05-14 00:00", { visits })), {});
});

test("dates and times are the salon's, whatever the zone", () => {
    const draft = reminderDraft([aVisit("v", "2027-05-14 00:30")]);
    const inAcre = aSalon({ business: aBusiness({ timezone: "America/Rio_Branco" }) });
    assert.equal(composeMessage(draft, inAcre, "{date} {time}"), "quinta, 13/05 22h30");
});

test("debts make one charge per client, wait three days, and settle only the visits named", () => {
    const owed = (id, wallClock, changes) => aVisit(id, wallClock, { status: "completed", ...changes });
    const debts = [
        owed("a", "2027-05-01 10:00"),
        owed("b", "2027-05-08 10:00"),
        owed("free", "2027-05-09 10:00", { priceCents: 0 }),
    ];
    const [{ draft }] = listAt("2027-05-13 18:00", { debts }).sections[0].data;
    assert.match(
        composeMessage(draft, aSalon()),
        /Ficou R\$ 160,00 \(Manicure – sábado, 01\/05 e sábado, 08\/05\)/,
    );

    log(draft, "2027-05-13 18:00");
    const waiting = listAt("2027-05-15 23:59", { debts });
    assert.deepEqual([outline(waiting), waiting.dueCount], [{ "Aguardando pagamento": ["a+b"] }, 0]);
    assert.deepEqual(outline(listAt("2027-05-16 00:00", { debts })), { Cobranças: ["a+b"] });

    const [grown] = listAt("2027-05-14 12:00", { debts: [...debts, owed("c", "2027-05-14 10:00")] })
        .sections[0].data;
    assert.deepEqual([grown.draft.amountCents, grown.charged.map(({ id }) => id)], [24000, ["a", "b"]]);
});

test("an edited amount is charged again until the price changes", () => {
    const visit = aVisit("v", "2027-05-13 10:00", { status: "completed" });
    log(chargeDraft([visit], 7000), "2027-05-13 11:00");
    assert.equal(chargeDraft([visit]).amountCents, 7000);
    assert.equal(chargeDraft([{ ...visit, priceCents: 9000 }]).amountCents, 9000);
});

test("a birthday is due once a year", () => {
    const client = { ...bia, birthDay: 13, birthMonth: 5, messages: [] };
    const { draft } = listAt("2027-05-13 09:00", { celebrating: [client] }).sections[0].data[0];
    client.messages.push(logEntry(draft, "…", clockAt("2027-05-13 09:01")));
    assert.equal(listAt("2027-05-13 10:00", { celebrating: [client] }).dueCount, 0);
    assert.equal(listAt("2028-05-13 10:00", { celebrating: [client] }).dueCount, 1);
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
    assert.deepEqual(outline(listAt("2027-05-13 18:00", { requests })), { Respostas: ["no", "yes"] });
    assert.deepEqual(outline(listAt("2027-05-20 10:00", { requests })), {});
});
