import assert from "node:assert/strict";
import { test } from "node:test";
import { range } from "../core/lists.js";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { audit } from "./support/audit.js";
import { showTomorrow } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();
const pedicure = wire("service", "pedicure", { name: "Pedicure", durationMin: 120, priceCents: 3500 });

test("a visit shows the client's notes and one next step at a time", async (t) => {
    const records = [
        client("ana", "Ana", "+5521987654321", { notes: "Alérgica a acetona" }),
        appointment("a", "ana", at(`${dayFromNow(0)} 14:00`)),
    ];
    const { her } = await owner(t, { records });
    await her.tap(/^14h/);
    await her.sees("Hoje, das 14h às 15h");
    await her.sees(/Alérgica a acetona/);
    assert.deepEqual(await audit(her.page, "visit"), []);
    await her.tap("Concluir");
    await her.tap("Ainda não pagou");
    await her.sees("A receber");
    assert.deepEqual(await audit(her.page, "visit-owing"), []);
    await her.tap("Marcar como pago");
    await her.tap("Pix");
    await her.sees("Pago · Pix");
    assert.equal(await her.find("button", /agradec/i).count(), 1);
    await her.send("Enviar agradecimento");
    await her.sees(/^Você abriu o WhatsApp/);
    assert.equal(await her.find("button", /^Agendar a próxima|Excluir/).count(), 1);
});

test("the form suggests recent clients, the usual services and the times that fit them, and keeps a typed price", async (t) => {
    const past = { status: "completed", paymentStatus: "paid", serviceIds: ["manicure", "pedicure"] };
    const records = [
        ...booked(),
        pedicure,
        ...range(6).map((index) => client(`c${index}`, `Adriana ${index}`)),
        client("zelia", "Zélia"),
        appointment("past", "zelia", at(`${dayFromNow(-2)} 10:00`), past),
    ];
    const { her } = await owner(t, { records });
    await showTomorrow(her);
    await her.tap("Agendar");
    await her.tap("Zélia");
    await her.tap("O de sempre: Manicure e Pedicure");
    await her.find("radio", "11h30").waitFor({ state: "hidden" });
    const times = await her.find("radiogroup", "Horários livres").getByRole("radio").allInnerTexts();
    assert.deepEqual(
        times.map((text) => text.match(/\d+h\d*/)[0]),
        ["9h", "9h30", "10h", "10h30", "11h", "15h"],
    );
    await her.tap("15h", "radio");
    await her.fill({ "Valor (R$)": "100" });
    await her.tap("Pedicure", "checkbox");
    await her.tap("Pedicure", "checkbox");
    assert.deepEqual(await audit(her.page, "booking-form"), []);
    await her.tap("Salvar");
    await her.tap(/^15h · Zélia/);
    await her.sees("Manicure e Pedicure · R$ 100,00");
    assert.equal(
        await her
            .text("R$ 100,00")
            .first()
            .evaluate((amount) => getComputedStyle(amount).whiteSpace),
        "nowrap",
    );
});

/** Her phone with its clock at `time` of tomorrow, the day of Conceição's visit. */
async function ownerAt(t, time, records) {
    const { her } = await owner(t, { records });
    await her.page.clock.install({ time: new Date(tomorrowAt(time)) });
    await her.page.reload();
    return her;
}

const startInForm = (her) => Promise.all(["Data", "Início"].map((label) => her.field(label).inputValue()));

test("the form opens on a time that can be booked: not one under way, and tomorrow once today is over", async (t) => {
    for (const [time, expected] of [
        ["13:40", [dayFromNow(1), "15:00"]],
        ["20:30", [dayFromNow(2), "09:00"]],
    ]) {
        const her = await ownerAt(t, time, booked());
        await her.tap("Agendar");
        assert.deepEqual(await startInForm(her), expected);
    }
});

test("a visit later today leads with its reminder, and after a move only with the Remarcação", async (t) => {
    const her = await ownerAt(t, "09:00", booked());
    await her.tap(/^14h · /);
    await her.sees("Enviar lembrete");
    await her.tap("Editar");
    await her.fill({ Início: "16:00" });
    await her.tap("Salvar");
    await her.sees("Horário alterado");
    assert.equal(await her.find("button", "Enviar lembrete").count(), 0);
});

test("a service added to a visit adds to its own price", async (t) => {
    const done = { status: "completed", paymentStatus: "paid", serviceIds: ["pedicure"], priceCents: 3000 };
    const { her } = await owner(t, {
        records: [
            pedicure,
            booked()[0],
            appointment("past", "conceicao", at(`${dayFromNow(-1)} 10:00`), done),
        ],
    });
    await her.fill({ "Ir para a data": dayFromNow(-1) });
    await her.tap(/^10h · /);
    await her.tap("Editar");
    await her.tap("Manicure", "checkbox");
    assert.equal(await her.field("Valor (R$)").inputValue(), "110,00");
});
