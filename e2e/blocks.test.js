import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { wire } from "../tests/support/samples.js";
import { goOffline, openTomorrows, showTomorrow, tomorrowAsSaid } from "./support/journeys.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner, server } = await startWorld();

const NAMES = ["Alice", "Bruna", "Carla", "Dora", "Eva", "Flávia", "Gina"];
/** Opening the date picker and choosing a day, which `fill` doesn't count. */
const PICKER_TAPS = 2;
const QUESTION = "Agendar em horário bloqueado?";

const offeredTomorrow = async ({ slug }) =>
    (await server.call(`GET /public/${slug}?serviceId=manicure&date=${dayFromNow(1)}`)).body.days[0].slots;

test("a holiday is blocked in four taps, then shortened and removed, and the link follows", async (t) => {
    const { her, salon } = await owner(t);
    her.taps = PICKER_TAPS;
    await showTomorrow(her);
    await her.sees("Amanhã");
    await her.tap("Bloquear horário");
    await her.tap("Salvar");
    await her.sees("Bloqueado");
    assert.equal(her.taps, 4);
    assert.equal(await her.find("button", /^Agendar às/).count(), 0);
    await eventually(async () => assert.deepEqual(await offeredTomorrow(salon), []));

    await her.tap(/Bloqueado/);
    await her.tap("Dia inteiro", "switch");
    await her.fill({ Início: "10:00", Fim: "09:00", "Nome (opcional)": "Médico" });
    await her.tap("Salvar");
    await her.sees("O fim precisa ser depois do início.");
    await auditWidths(her, "block-form");
    await her.fill({ Fim: "18:00" });
    await her.tap("Salvar");
    await her.sees("Das 10h às 18h");
    await auditWidths(her, "block-agenda");
    await eventually(async () => assert.deepEqual(await offeredTomorrow(salon), [tomorrowAt("09:00")]));

    await her.tap(/Bloqueado · Médico/);
    await her.tap("Remover bloqueio");
    await her.tap("Remover");
    await her.find("button", "Agendar às 14h").waitFor();
    await eventually(async () => assert.equal((await offeredTomorrow(salon)).length, 17));
});

test("offline, a day is called off and seven clients are told in thirteen taps", async (t) => {
    const records = NAMES.flatMap((name, index) => [
        client(name, `${name} Lima`, `+551198765000${index}`),
        appointment(name, name, tomorrowAt(`${10 + index}:00`), index === 0 && { receivedCents: 2000 }),
    ]);
    const { her, salon } = await owner(t, { records });
    await goOffline(her);
    her.taps = PICKER_TAPS;
    await showTomorrow(her);
    await her.sees("Amanhã");
    await her.tap("Bloquear horário");
    await her.fill({ "Nome (opcional)": "Médico" });
    await her.tap("Salvar");
    await her.sees("Desmarcar 7 horários?");
    await her.sees(/às 16h · Gina Lima\s+Você já recebeu R\$\s20,00, e o valor fica de crédito/);
    await auditWidths(her, "day-off");
    await her.tap(her.field("Motivo (opcional)"));
    await her.fill({ "Motivo (opcional)": "Estou doente." });
    await her.tap("Desmarcar e avisar");
    for (const [index, name] of NAMES.entries()) {
        assert.deepEqual(await her.send(`Enviar para ${name} Lima`), {
            phone: `551198765000${index}`,
            text: `Oi, ${name}! Vou precisar cancelar o seu horário (${tomorrowAsSaid}, às ${10 + index}h). Desculpe o transtorno!\nEstou doente.\nQuando quiser marcar um novo horário, é só me chamar.`,
        });
    }
    assert.equal(her.taps, 13);
    await her.context.setOffline(false);
    await eventually(async () => assert.deepEqual(await offeredTomorrow(salon), []));
});

test("she may block and keep a visit; moving it inside the block asks first, and a note doesn't", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await showTomorrow(her);
    await her.sees("Amanhã");
    await her.tap("Bloquear horário");
    await her.tap("Salvar");
    await her.tap("Bloquear sem desmarcar");
    await her.sees("Bloqueado");
    await openTomorrows(her);
    await her.tap(/^Editar/);
    await her.fill({ Observações: "Francesinha" });
    await her.tap("Salvar");
    await her.seesNo("Editar agendamento");
    await her.tap(/^Editar/);
    await her.fill({ Início: "16:00" });
    await her.tap("Salvar");
    await her.sees(QUESTION);
    await her.tap("Agendar mesmo assim");
    await her.seesNo("Editar agendamento");
    await her.sees(/16h/);
});

test("a visit under another phone's block is marked, and is called off from the block's form", async (t) => {
    const block = wire("timeBlock", "away", { start: tomorrowAt("13:00"), end: tomorrowAt("16:00") });
    const { her } = await owner(t, {
        records: [...booked(), client("bia", "Bia"), appointment("after", "bia", tomorrowAt("16:00")), block],
    });
    await showTomorrow(her);
    await her.find("button", /^14h.*No bloqueio/).waitFor();
    assert.equal(await her.find("button", /No bloqueio/).count(), 1);
    await auditWidths(her, "block-over-visit");
    await her.tap(/Bloqueado/);
    await her.fill({ "Nome (opcional)": "Médico" });
    await auditWidths(her, "block-call-off");
    await her.tap("Desmarcar quem está no bloqueio");
    await her.sees("Desmarcar 1 horário?");
    await her.tap("Desmarcar e avisar");
    assert.match((await her.send(/^Enviar para Conceição/)).text, /Vou precisar cancelar.*às 14h/);

    await her.tab("Agenda");
    await her.seesNo(/No bloqueio/);
    await her.tap(/Bloqueado · Médico/);
    await her.sees("Editar bloqueio");
    await her.seesNo("Desmarcar quem está no bloqueio");
});

test("accepting a request asks first when another phone has blocked its time", async (t) => {
    const { her, salon } = await owner(t);
    await salon.ask();
    await salon.sync([wire("timeBlock", "away", { start: tomorrowAt("09:30"), end: tomorrowAt("12:00") })]);
    await her.page.reload();
    await openTomorrows(her, /^9h · Lia/);
    await her.tap("Aceitar");
    await her.sees(QUESTION);
    await her.tap(her.find("dialog", QUESTION).getByRole("button", { name: "Voltar" }));
    await her.tap("Aceitar");
    await her.tap("Agendar mesmo assim");
    await eventually(async () => assert.equal((await salon.stored("appointment")).length, 1));
});
