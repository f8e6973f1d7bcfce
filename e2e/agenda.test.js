import assert from "node:assert/strict";
import { test } from "node:test";
import { weekOf } from "../core/calendar.js";
import { appointment, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { audit } from "./support/audit.js";
import { PHONE } from "./support/browser.js";
import { showTomorrow, tomorrowWords } from "./support/journeys.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();

const NAMES = [
    "Alice Lima",
    "Maria Aparecida dos Santos Albuquerque",
    "Carla Reis",
    "Dora",
    "Eva Souza",
    "Flávia Nunes",
    "Gina Prado",
];
const TIMES = ["09:00", "10:00", "11:30", "13:00", "14:00", "15:30", "17:00"];
const SMALL = { width: 320, height: 568 };

const clients = NAMES.map((name, index) => client(`c${index}`, name, `+551198765000${index}`));
const visitsOn = (date, times = TIMES, more = {}) =>
    times.map((time, index) => appointment(`${date}-${index}`, `c${index}`, at(`${date} ${time}`), more));

/** The names of those found that are scrolled away or covered, at any of their edges. */
const outOfView = (locator) =>
    locator.evaluateAll((elements) =>
        elements
            .filter((element) => {
                const { left, right, top, bottom, width, height } = element.getBoundingClientRect();
                const [x, y] = [left + width / 2, top + height / 2];
                const edges = [
                    [x, top + 1],
                    [x, bottom - 1],
                    [left + 1, y],
                    [right - 1, y],
                ];
                return edges.some((point) => !element.contains(document.elementFromPoint(...point)));
            })
            .map((element) => element.ariaLabel ?? element.textContent),
    );

async function auditSizes({ page }, name) {
    await page.setViewportSize(SMALL);
    const faults = await audit(page, `${name}-320`);
    await page.setViewportSize(PHONE.viewport);
    assert.deepEqual([...faults, ...(await audit(page, name))], []);
}

test("seven visits, reminded or not and with gaps between them, are in view with their actions", async (t) => {
    const cancelled = appointment("off", "c0", tomorrowAt("19:00"), { status: "cancelled" });
    const { her } = await owner(t, { records: [...clients, ...visitsOn(dayFromNow(1)), cancelled] });
    await showTomorrow(her);
    await her.sees(/^7 horários · R\$\s560,00$/);
    for (const name of NAMES.slice(0, 5)) await her.send(new RegExp(`^Lembrar: ${name}`));
    await her.tap("Confirmou: Alice Lima");
    await her.find("button", /^9h · Alice Lima.*Confirmou/).waitFor();
    await her.find("button", /^13h · Dora.*Sem resposta/).waitFor();
    await her.tap("Fechar aviso");
    await auditSizes(her, "agenda-full");

    const rows = her.find("button", /^(?!19h)\d+h\d* · /);
    assert.equal(await rows.count(), 7);
    const controls = her.find("button", /^(Lembrar: |Confirmou: |Agendar|Horários livres|Bloquear horário)/);
    assert.deepEqual(await outOfView(rows.or(controls)), []);
    const lefts = await Promise.all(
        NAMES.map(async (name) => (await her.text(name).first().boundingBox()).x),
    );
    assert.equal(new Set(lefts).size, 1);
});

test("a visit whose time has passed is finished from its row", async (t) => {
    const { her } = await owner(t, { records: [...clients, ...visitsOn(dayFromNow(-1))] });
    await her.fill({ "Ir para a data": dayFromNow(-1) });
    await her.tap("Concluir: Dora, 13h");
    await her.tap(/^Pix/);
    await her.find("button", /^13h · Dora.*Concluído · Pago/).waitFor();
    assert.equal(await her.find("button", /^Concluir: /).count(), 6);
    await auditSizes(her, "agenda-past");
});

test("a notice counts the visits left open and leads to them, until none is left", async (t) => {
    const records = [
        ...clients,
        ...visitsOn(dayFromNow(-40), ["09:00"], { priceCents: 4500 }),
        ...visitsOn(dayFromNow(-2), ["10:00", "11:30"]),
        ...visitsOn(dayFromNow(-3), ["10:00"], { status: "no_show" }),
        ...visitsOn(dayFromNow(1)),
    ];
    const { her } = await owner(t, { records });
    await her.sees(/^3 horários para concluir/);
    await auditSizes(her, "agenda-notice");
    await her.tap(/3 horários para concluir · R\$\s205,00/);
    await auditSizes(her, "open-visits");
    for (const hour of ["11h30", "10h", "9h"]) {
        await her.tap(new RegExp(`^Concluir: .*, ${hour}$`));
        await her.tap(/^Pix/);
    }
    await her.sees("Tudo em dia");
    await her.tap("Voltar");
    await her.sees("Nenhum agendamento hoje");
    await her.seesNo(/horários? para concluir/);
});

test("the week shows its gaps, blocks and requests, and a column opens its day", async (t) => {
    const others = weekOf(dayFromNow(1)).filter((date) => date !== dayFromNow(1));
    const records = [
        ...clients,
        ...others.flatMap((date, index) =>
            visitsOn(date, TIMES.slice(index), index === 0 ? { status: "completed" } : {}),
        ),
        ...visitsOn(dayFromNow(1), ["11:00"]),
        wire("timeBlock", "doctor", {
            start: tomorrowAt("14:00"),
            end: tomorrowAt("16:00"),
            label: "Médico",
        }),
    ];
    const { her, salon } = await owner(t, { records });
    await salon.ask({ start: tomorrowAt("17:00") });
    await her.page.reload();
    await showTomorrow(her);
    await her.tap("Semana", "tab");
    const tomorrow = `Ver ${tomorrowWords}: 1 agendamento, 1 pedido, 1 bloqueio, 10 livres`;
    await her.find("button", tomorrow).waitFor();
    for (const words of ["Pedido", "Médico", /^28 horários · /]) await her.sees(words);
    await auditSizes(her, "week-full");

    const columns = her.find("button", /^Ver .*agendamento/);
    assert.equal(await columns.count(), 7);
    await her.page.setViewportSize(SMALL);
    await her.sees("Alice");
    await her.tap(tomorrow);
    await her.find("button", "Agendar às 9h").waitFor();
});
