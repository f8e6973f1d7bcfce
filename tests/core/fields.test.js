import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../../core/lists.js";
import { chargeDraft } from "../../core/messaging/charges.js";
import {
    composeMessage,
    detailToAsk,
    holeIn,
    linksLeftOut,
    previewDraft,
} from "../../core/messaging/compose.js";
import { ANYONE } from "../../core/messaging/drafts.js";
import { freeTimesDraft, freeTimesWords } from "../../core/messaging/freeTimes.js";
import { kindOf } from "../../core/messaging/kinds.js";
import { PLACEHOLDERS } from "../../core/messaging/placeholders.js";
import { withHeadKept } from "../../core/messaging/sections.js";
import { DEFAULT_TEMPLATES, ownDraft } from "../../core/messaging/templates.js";
import { aBusiness, aSalon, at, aVisit, clockAt, ZONE } from "../support/samples.js";

const visit = aVisit("v", "2027-05-14 14:00", {
    client: { id: "ana", name: "Ana", next: { start: at("2027-05-14 14:00") } },
});
const own = (body, client = visit.client, named = visit) => ownDraft({ kind: "own", body }, client, named);
const PUBLIC = {
    serverUrl: "https://agenda.example",
    business: aBusiness({ bookingSlug: "bela", linkSecret: "s", address: "Rua A, 1" }),
};

test("every default fills every field of its kind, with nothing missing", () => {
    const clock = { zone: ZONE, now: aSalon().now, today: "2027-05-13" };
    for (const template of DEFAULT_TEMPLATES) {
        for (const field of kindOf(template).fields) {
            const draft = previewDraft({ ...template, body: PLACEHOLDERS[field].tag }, {}, clock);
            if (field === "invite") draft.client.next = null;
            assert.notEqual(composeMessage(draft, aSalon(PUBLIC)), "", `${template.kind} ${field}`);
        }
    }
});

test("the day and the greeting follow the salon's clock", () => {
    const words = (wallClock) =>
        composeMessage(own("{saudação}, até {quando}"), aSalon({ now: clockAt(wallClock) }));
    assert.equal(words("2027-05-12 11:59"), "Bom dia, até sexta, 14/05");
    assert.equal(words("2027-05-13 12:00"), "Boa tarde, até amanhã, 14/05");
    assert.equal(words("2027-05-14 00:30"), "Boa noite, até hoje, 14/05");
});

test("the next visit, the key and a deposit's parts read as a person would write them", () => {
    const salon = aSalon({ business: aBusiness({ pixKeyType: "cpf", pixKey: "24681357928" }) });
    assert.equal(
        composeMessage(own("{próximo horário}\n{chave pix}"), salon),
        "amanhã, 14/05, às 14h\n246.813.579-28",
    );
    assert.match(
        composeMessage(chargeDraft([visit], salon.now, 3000), salon, {
            isFolded: true,
        }),
        /fica em R\$ 30,00\. O total é R\$ 80,00, e depois deste Pix ficam faltando R\$ 50,00\.\nChave Pix: 246.813.579-28\nPix Copia e Cola:\n\[código Pix\]$/,
    );
});

test("a link that a client couldn't open takes its line along, and the editor says why", () => {
    const body = "Oi!\nMarque em {link}.";
    assert.equal(
        composeMessage(own(body), aSalon(PUBLIC)),
        "Oi!\nMarque em https://agenda.example/agendar/bela",
    );
    for (const [changes, why] of [
        [{ serverUrl: "http://192.168.0.7:3000" }, /não está na internet/],
        [{ business: aBusiness() }, /não se conectou/],
        [{ business: { ...PUBLIC.business, bookingEnabled: false } }, /desligado/],
    ]) {
        const salon = aSalon({ ...PUBLIC, ...changes });
        assert.equal(composeMessage(own(body), salon), "Oi!");
        assert.match(linksLeftOut(body, salon)[0], why);
    }
});

test("what is missing is asked for or named, and never sent as a hole", () => {
    const stranger = { name: "Bia", booked: [] };
    assert.equal(detailToAsk(own("Fica na {endereço}"), aSalon()), "address");
    assert.match(holeIn(own("Às {hora}", stranger, null), aSalon()), /precisa de um horário marcado/);
    assert.match(holeIn(own("Até {próximo horário}", stranger), aSalon()), /não há nenhum marcado/);
    assert.match(
        holeIn(freeTimesDraft(ANYONE, [{ date: "2027-05-14", slots: [] }]), aSalon()),
        /Não há horário livre/,
    );
});

test("free times are a line a day, from its first to its last, and not too many", () => {
    const day = (date, times) => ({ date, slots: times.map((time) => at(`${date} ${time}`)) });
    const days = [
        day("2027-05-14", ["09:00", "10:30", "15:00"]),
        day("2027-05-15", []),
        day(
            "2027-05-17",
            range(9).map((hour) => `${10 + hour}:00`),
        ),
    ];
    assert.equal(
        freeTimesWords(days, ZONE),
        "sexta, 14/05: 9h, 10h30 e 15h\nsegunda, 17/05: 10h, 12h, 14h, 16h e 18h, entre outros",
    );
});

test("the row under her thumb stays first when another arrives", () => {
    const section = (title, ...keys) => ({ key: title, isDue: true, data: keys.map((key) => ({ key })) });
    const sections = [section("Avisos", "new"), section("Lembretes", "undone", "next")];
    assert.deepEqual(withHeadKept(sections, { section: "Lembretes", row: "next" }), [
        section("Lembretes", "next", "undone"),
        sections[0],
    ]);
});
