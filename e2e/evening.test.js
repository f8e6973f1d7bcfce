import assert from "node:assert/strict";
import { test } from "node:test";
import { parsePix } from "pix-utils";
import { partsOf } from "../core/calendar.js";
import { eventually } from "../tests/support/eventually.js";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at } from "../tests/support/samples.js";
import { goOffline, openTomorrows, reminderText, showTomorrow } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const NAMES = ["Alice", "Bruna", "Carla", "Dora", "Eva", "Flávia", "Gina", "Helô", "Íris", "Júlia"];
const phoneOf = (index) => `551198765000${index}`;
const hourOf = (index) => 8 + index;
const nextSend = (her) => her.find("button", /^Enviar para /).first();

/** Ten clients tomorrow: Alice comes twice and Júlia has no phone. A cancelled visit, a birthday and a debt. */
function eveningBook() {
    const { day, month } = partsOf(dayFromNow(0));
    return [
        ...NAMES.flatMap((name, index) => [
            client(name, `${name} Lima`, name === "Júlia" ? null : `+${phoneOf(index)}`),
            appointment(name, name, tomorrowAt(`${String(hourOf(index)).padStart(2, "0")}:00`)),
        ]),
        appointment("again", "Alice", tomorrowAt("19:30")),
        client("off", "Cancelada Reis", "+5511987651111"),
        appointment("off", "off", tomorrowAt("07:00"), { status: "cancelled" }),
        client("party", "DONA CIDA vizinha", "+5511987652222", { birthDay: day, birthMonth: month }),
        client("owes", "Rita 💅 Unha", "+5511987653333"),
        ...[5, 6, 7].map((days) =>
            appointment(`owed-${days}`, "owes", at(`${dayFromNow(-days)} 10:00`), { status: "completed" }),
        ),
    ];
}

test("an evening with the API unreachable: ten reminders in eleven taps, a birthday and a debt", async (t) => {
    const { her } = await owner(t, { records: eveningBook() });
    await her.context.route("**/sync", (route) => route.abort());
    await her.page.reload();
    await her.sees(/^Sem conexão/);

    her.taps = 0;
    await her.tap("Mensagens, 12 para enviar", "tab");
    await her.sees("0 de 12 feitas hoje");
    const thumb = await nextSend(her).boundingBox();
    for (const [index, name] of NAMES.entries()) {
        if (index === 5) {
            await her.page.reload();
            await her.find("tab", "Mensagens, 7 para enviar").click();
            await her.sees(/^Sem conexão/);
        }
        await her.sees(`${index} de 12 feitas hoje`);
        assert.deepEqual(await nextSend(her).boundingBox(), thumb, "the next row is under her thumb");
        if (name === "Júlia") {
            await her.tap(nextSend(her));
            assert.equal(her.taps, 11);
            await her.fill({ "Telefone (WhatsApp)": "98765-0009" });
        }
        const chat = await her.send(name === "Júlia" ? "Salvar e abrir o WhatsApp" : nextSend(her));
        assert.deepEqual(chat, {
            phone: phoneOf(index),
            text: reminderText(name, index === 0 ? "8h e 19h30" : `${hourOf(index)}h`),
        });
    }

    await her.sees("10 de 12 feitas hoje");
    assert.deepEqual(await her.send(nextSend(her)), {
        phone: "5511987652222",
        text: "Feliz aniversário, Dona Cida! 🎉 Muita saúde, alegria e um ótimo ano para você!\nUm abraço, Studio Bela",
    });
    await her.sees("11 de 12 feitas hoje");
    const charge = await her.send(nextSend(her));
    assert.equal(charge.phone, "5511987653333");
    assert.match(charge.text, /^Oi, Rita! Tudo bem\? Ficou R\$ 240,00 \(Manicure – .+, .+ e .+\)\./);
    assert.equal(parsePix(charge.text.split("\n").at(-1)).transactionAmount, 240);
    await her.sees("12 de 12 feitas hoje");
    assert.deepEqual([her.chats.length, her.taps], [12, 14]);

    await her.page.mouse.wheel(0, 3000);
    await her.sees("Aguardando pagamento");
    await her.tap("Marcar como pago (R$ 240,00)");
    await her.tap("Pix");
    await her.seesNo("Aguardando pagamento");
});

test("Pular, Não enviei and Reenviar keep the record honest, and the client's screen lists it", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await her.tab("Mensagens");
    await her.tap(/^Pular/);
    await her.sees(/^Você pulou às/);
    await her.tap("Desfazer");
    await her.send(nextSend(her));
    await her.sees("Aguardando resposta");
    await her.tap(/^Conceição/);
    await her.send("Reenviar");
    await eventually(async () =>
        assert.equal((await salon.stored("messageLog")).filter(({ deleted }) => !deleted).length, 2),
    );
    await her.tap("Não enviei");
    await her.sees("0 de 1 feitas hoje");
    await her.send(nextSend(her));
    await her.sees("Aguardando resposta");
    await her.tap(/^Conceição/);
    assert.equal((await her.send("Reenviar")).text, reminderText("Conceição"));

    await her.tab("Clientes");
    await her.tap(/^Conceição/);
    await her.tap("Mensagens", "tab");
    await her.sees(/^Você abriu o WhatsApp às/);
    assert.equal(await her.text(/^Você abriu o WhatsApp às/).count(), 2);
});

test("the list turns at the salon's midnight without a restart, and can reach further days", async (t) => {
    const records = [
        ...booked(),
        appointment("later", "conceicao", at(`${dayFromNow(2)} 10:00`)),
        appointment("far", "conceicao", at(`${dayFromNow(5)} 11:00`)),
    ];
    const { her } = await owner(t, { records, browser: { timezoneId: "Europe/Lisbon" } });
    await her.page.clock.install({ time: new Date(at(`${dayFromNow(0)} 23:58`)) });
    await her.page.reload();
    await her.tap("Mensagens, 1 para enviar", "tab");
    await her.sees("Amanhã, às 14h");

    await her.page.clock.fastForward("02:00");
    await her.sees("Hoje, às 14h");
    await her.sees("Amanhã, às 10h");
    await her.tap(/^Incluir lembretes de /);
    await her.sees("0 de 3 feitas hoje");
    await her.tab("Agenda");
    await her.sees("14h · Conceição D'Ávila");
});

test("after she books, the confirmation is one tap away", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await showTomorrow(her);
    her.taps = 0;
    await her.tap("Agendar às 9h");
    await her.tap("Conceição D'Ávila");
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    assert.match(
        (await her.send("Avisar pelo WhatsApp")).text,
        /Seu horário está confirmado: .*, às 9h \(Manicure\)/,
    );
    assert.equal(her.taps, 5);
});

test("a name that isn't her own is left out, and her row asks what to call her", async (t) => {
    const records = [
        client("c", "Amiga da Carla", "+5521987654321"),
        appointment("a", "c", tomorrowAt("14:00")),
    ];
    const { her } = await owner(t, { records });
    await her.tab("Mensagens");
    await her.sees(/^Oi! Tudo bem\?/);
    await her.tap("Como chamar Amiga da Carla?");
    await her.fill({ "Chamar de": " Rô " });
    await her.tap("Salvar");
    await her.sees(/^Oi, Rô!/);
    assert.equal((await her.send(nextSend(her))).text, reminderText("Rô"));
});

test("a visit still ahead offers no thanks, and a deleted client's visit sends nothing", async (t) => {
    const { her, salon } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await her.find("button", "Enviar lembrete").waitFor();
    assert.equal(await her.find("button", "Enviar agradecimento").count(), 0);
    await salon.edit("client", "conceicao", { deletedAt: at(dayFromNow(0)) });
    await her.page.reload();
    await openTomorrows(her);
    await her.sees("Cadastro excluído");
    assert.equal(await her.find("button", /^Enviar|^Avisar/).count(), 0);
});

test("five rows are in view, and neither an undo nor a row from another phone takes the next one's place", async (t) => {
    const { her, salon } = await owner(t, { records: eveningBook() });
    await her.tab("Mensagens");
    const thumb = await nextSend(her).boundingBox();
    const fifth = await her.find("button", "Enviar para Eva Lima").boundingBox();
    assert.ok(fifth.y + fifth.height < (await her.find("tab", "Agenda").boundingBox()).y);
    assert.equal(await her.text(/^Oi, /).count(), 1);
    await her.tap(/^Carla Lima/);
    await her.sees(/^Oi, Carla!/);

    await her.send(nextSend(her));
    await her.tap("Desfazer");
    await her.sees("0 de 12 feitas hoje");
    await salon.edit("appointment", "off", { status: "scheduled" });
    await goOffline(her);
    await her.sees(/^Sem conexão/);
    assert.deepEqual(await nextSend(her).boundingBox(), thumb);
    await her.context.setOffline(false);
    await her.sees("0 de 13 feitas hoje");
    assert.deepEqual(await her.find("button", "Enviar para Bruna Lima").boundingBox(), thumb);
    await her.tap(her.find("button", "Ver horário").first());
    await her.sees("Horário");
});

test("a section can be skipped whole, brought back, and turned off and on", async (t) => {
    const { her } = await owner(t, { records: eveningBook() });
    await her.tab("Mensagens");
    await her.tap("Opções de Lembretes");
    await her.tap("Pular todas (10)");
    await her.sees("0 de 2 feitas hoje");
    await her.tap("Desfazer");
    await her.tap("Opções de Lembretes");
    await her.tap("Desligar esta seção");
    await her.find("tab", "Mensagens, 2 para enviar").waitFor();
    await her.tap(/^Rita/);
    await her.tap(/\[código Pix\]/);
    await her.sees(/br\.gov\.bcb\.pix/);
    await her.tap("Ligar a seção Lembretes");
    await her.sees("0 de 12 feitas hoje");
});
