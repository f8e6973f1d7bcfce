// One message to many, and a freed time for whoever waits. Each count of taps is made offline.
import assert from "node:assert/strict";
import { test } from "node:test";
import { range, sortedBy } from "../core/lists.js";
import { twoDigits } from "../core/text.js";
import { samplePhone } from "../scripts/sampleBook.js";
import { appointment, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { goOffline, showTomorrow, tomorrowAsSaid, tomorrowWords } from "./support/journeys.js";
import { fromMore } from "./support/visit.js";
import { auditWidths } from "./support/widths.js";
import { startWorld } from "./support/world.js";

const { owner, visitor } = await startWorld();

const NAMES = ["Alice", "Bruna", "Carla", "Dora", "Eva", "Flávia", "Gina", "Helena", "Irene", "Júlia"];

const people = (count) =>
    range(count).map((index) =>
        client(`c${index}`, `${NAMES[index % 10]} Lima ${index}`, samplePhone(index)),
    );

const chatsFor = (count, textFor) =>
    range(count).map((index) => ({ phone: samplePhone(index).slice(1), text: textFor(NAMES[index % 10]) }));

const nextSend = (her) => her.find("button", /^Enviar para (?!várias)/).first();

test("her template reaches 120 clients in at most 130 taps, on one spot", async (t) => {
    const prices = wire("messageTemplate", "prices", {
        kind: "own",
        name: "Preços",
        body: "Oi, {cliente}! A mão passa a R$ 40.",
    });
    const leftOut = [
        client("none", "Sem Número"),
        client("no", "Não Quer", samplePhone(200), { wantsNoNews: true }),
        client("twice", "Zélia", samplePhone(0)),
    ];
    const { her } = await owner(t, { records: [prices, ...people(120), ...leftOut] });
    await goOffline(her);
    await her.tab("Clientes");
    await her.tap("Enviar para várias");
    await her.tap("Preços");
    await her.sees("Ficam de fora: 1 com número repetido, 1 com “Não quer novidades” e 1 sem telefone.");
    await auditWidths(her, "new-list");
    await her.tap("Começar (120 pessoas)");
    await her.sees("0 de 120");
    await auditWidths(her, "list");
    const thumb = await her.spotOf(nextSend(her));
    const isUnderThumb = async (target) => {
        const { x, y } = await her.spotOf(target);
        assert.ok(Math.hypot(x - thumb.x, y - thumb.y) < 10);
    };
    for (const index of range(120)) {
        await her.sees(`${index} de 120`);
        if (index === 30) {
            await auditWidths(her, "list-paused");
            await isUnderThumb("Continuar");
            await her.tap("Continuar");
        }
        await isUnderThumb(nextSend(her));
        await her.send(nextSend(her));
    }
    await her.sees("Lista concluída");
    assert.equal(her.taps, 125);
    assert.deepEqual(
        sortedBy(her.chats, ({ phone }) => phone),
        chatsFor(120, (name) => `Oi, ${name}! A mão passa a R$ 40.`),
    );
});

test("a day's free times reach the ten with nothing booked in at most 16 taps, across a restart", async (t) => {
    const { her } = await owner(t, {
        records: [...people(11), appointment("far", "c10", at(`${dayFromNow(20)} 10:00`))],
    });
    await her.context.route("**/sync", (route) => route.abort());
    await showTomorrow(her);
    her.taps = 1;
    await her.tap("Horários livres");
    await her.tap("Enviar para várias");
    await her.tap("Nada marcado", "radio");
    await her.tap("Começar (10 pessoas)");
    for (const index of range(10)) {
        await her.sees(`${index} de 10`);
        if (index === 5) await her.page.reload().then(() => her.tab("Mensagens"));
        await her.send(nextSend(her));
    }
    assert.equal(her.taps, 16);
    const times = `${tomorrowWords}: 9h, 11h, 13h, 15h e 17h, entre outros`;
    assert.deepEqual(
        her.chats,
        chatsFor(
            10,
            (name) => `Oi, ${name}! Tenho estes horários livres:\n${times}\nQual fica melhor para você? 😊`,
        ),
    );
});

const fullDay = () => [
    ...people(10),
    ...range(9).map((index) =>
        appointment(`v${index}`, `c${index + 1}`, tomorrowAt(`${twoDigits(9 + index)}:00`)),
    ),
];

test("noting who wants a full day takes three taps, and offering her a cancelled time one", async (t) => {
    const { her } = await owner(t, { records: fullDay() });
    await showTomorrow(her);
    await goOffline(her);
    await her.tap("Avisar se vagar");
    await her.tap("Alice Lima 0");
    await auditWidths(her, "wish");
    await her.tap("Salvar");
    await her.find("button", /^Espera · Alice/).scrollIntoViewIfNeeded();
    assert.equal(her.taps, 3);
    await auditWidths(her, "day-waiting");

    await her.tap(/^14h · /);
    await fromMore(her, "Cancelar horário");
    await her.sees("Esperando uma vaga");
    await auditWidths(her, "vacancy");
    assert.deepEqual(
        [await her.send("Oferecer pelo WhatsApp")],
        chatsFor(
            1,
            (name) =>
                `Oi, ${name}! Vagou um horário: ${tomorrowAsSaid}, às 14h (Manicure).\nQuer ficar com ele? É só me responder 😊`,
        ),
    );
    await her.tap("Voltar");
    await her.tap(/^Espera · Alice/);
    await her.tap("Salvar");
    await her.find("button", /^14h · Alice/).waitFor();
    assert.equal(await her.find("button", /^Espera/).count(), 0);
});

test("the link offers the chat on a full day, on the receipt and once it is closed", async (t) => {
    const { salon } = await owner(t, { records: fullDay() });
    const guest = await visitor(t, `/agendar/${salon.slug}`);
    const textOf = (link) => new URL(link).searchParams.get("text");
    await guest.tap(new RegExp(tomorrowWords.slice(-5)), "radio");
    assert.match(
        textOf(await guest.find("link", "Me avise se vagar").getAttribute("href")),
        new RegExp(`Manicure para .*${tomorrowWords.slice(-5)}`),
    );
    await auditWidths(guest, "public-full-day");
    const { body } = await salon.ask({ start: at(`${dayFromNow(2)} 09:30`) });
    assert.match(
        textOf(body.chat),
        /^Oi! Aqui é Lia Reis\. Pedi Manicure pelo seu link, para .+, \d\d\/\d\d, às 9h30\./,
    );
    await salon.edit("business", salon.ownerId, { bookingEnabled: false });
    await guest.page.reload();
    assert.equal(
        await guest.find("link", "Falar no WhatsApp").getAttribute("href"),
        "https://wa.me/5511912345678",
    );
});

test("a shared phone is asked about once, and its owner gets the daughter's messages", async (t) => {
    const came = appointment("came", "marcia", at(`${dayFromNow(0)} 14:00`), {
        status: "completed",
        paymentStatus: "paid",
    });
    const { her } = await owner(t, { records: [client("marcia", "Márcia", "+5521987654321"), came] });
    await showTomorrow(her);
    await her.tap("Agendar às 9h");
    await her.fill({ Cliente: "Luana" });
    await her.tap(/^Adicionar “/);
    await her.fill({ "Telefone (WhatsApp)": "21 98765-4321" });
    await her.tap("Manicure", "checkbox");
    await her.tap("Salvar");
    await her.sees(/já é de Márcia/);
    await her.tap("Não, mas as mensagens vão para Márcia");
    assert.match((await her.send("Avisar pelo WhatsApp")).text, /^Oi, Márcia! .*\(Manicure de Luana\)/);
    await her.tap("Ir para hoje");
    await her.tap(/^14h · /);
    await her.tap("Agendar a próxima");
    await her.tap(/^7 dias/);
    await her.sees("Horário marcado");
});
