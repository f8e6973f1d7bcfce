import assert from "node:assert/strict";
import { test } from "node:test";
import { eventually } from "../tests/support/eventually.js";
import { appointment, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { PASSWORD } from "../tests/support/server.js";
import { showTomorrow } from "./support/journeys.js";
import { settled } from "./support/settled.js";
import { fromMore } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { server, owner, visitor } = await startWorld();

const HANDS = [
    { name: "a mouse, 200 ms apart", gapMs: 200, browser: {} },
    { name: "a finger, 450 ms apart", gapMs: 450, browser: { hasTouch: true } },
];
/** Time for a second action to show, had there been one. */
const LATER = dayFromNow(5);

/** Reminders for Alice (no phone), Bruna, Carla, Dora and Eva; and Zélia's later visits, one for each case. */
const records = () => [
    ...["Alice", "Bruna", "Carla", "Dora", "Eva"].flatMap((name, index) => [
        client(name, name, index === 0 ? null : `+551198765000${index}`),
        appointment(name, name, tomorrowAt(`1${index}:00`)),
    ]),
    client("zelia", "Zélia", "+5511987651111"),
    ...[10, 11, 12, 13, 14].map((hour) =>
        appointment(
            `at-${hour}`,
            "zelia",
            at(`${LATER} ${hour}:00`),
            hour === 13 ? { status: "no_show" } : {},
        ),
    ),
    wire("product", "acetona", { name: "Acetona", unit: "un", minQuantity: 0, unitCostCents: 500 }),
];

const sheets = (her) => her.page.getByRole("dialog");
const inSheet = (her, name) => sheets(her).getByRole("button", { name });
const firstOf = (her, name) => her.find("button", name).first();
const dataOf = async (salon, type, id) => (await salon.stored(type)).find((each) => each.id === id).data;
const countIn = async (salon, type, matches = () => true) =>
    (await salon.stored(type)).filter(({ data }) => matches(data)).length;
const requestsThatAre = (salon, status) => countIn(salon, "bookingRequest", (data) => data.status === status);

async function openVisit(her, hour) {
    await her.fill({ "Ir para a data": LATER });
    await her.tap(new RegExp(`^${hour}h · `));
}

/** Also counts the clicks that reach the app, so that a case holds whatever the layout puts under the finger. */
function doubleTapper(her, gapMs) {
    async function twice(target, { presses = 1 } = {}) {
        const clicks = await her.page.evaluateHandle(() => {
            const seen = { count: 0 };
            document.body.addEventListener("click", () => seen.count++, true);
            return seen;
        });
        await her.doubleTap(target, gapMs);
        await eventually(async () => assert.equal((await clicks.jsonValue()).count, presses));
    }
    return Object.assign(twice, { gapMs });
}

/**
 * The cases share one salon, and each starts from the agenda. `act` gets `twice`, which double-taps.
 * Afterwards `observe` must give `expected`, with as many `chats` opened and `sheets` showing as the case says.
 */
const CASES = {
    "Enviar opens one chat, and never the next person's": {
        async act(her, twice) {
            await her.tab("Mensagens");
            await twice("Enviar para Bruna");
        },
        observe: (her, salon) => countIn(salon, "messageLog"),
        expected: 1,
        chats: 1,
    },
    "Pular skips one person": {
        async act(her, twice) {
            await her.tab("Mensagens");
            await her.tap(/^Carla/);
            await twice("Pular Carla");
        },
        observe: (her, salon) => countIn(salon, "messageLog", (data) => data.skipped),
        expected: 1,
    },
    "Enviar without a phone leaves its sheet open, with the cursor in the field": {
        async act(her, twice) {
            await her.tab("Mensagens");
            await twice("Enviar para Alice");
        },
        observe: (her) => her.field("Telefone (WhatsApp)").evaluate((field) => field.matches(":focus")),
        expected: true,
        sheets: 1,
    },
    "the backdrop closes a sheet, and presses nothing behind it": {
        async act(her, twice) {
            await her.tab("Mensagens");
            const overMenu = await her.spotOf("Menu");
            await her.tap("Enviar para Alice");
            await her.tap(her.field("Telefone (WhatsApp)"));
            await twice(overMenu);
        },
        observe: (her) => her.find("button", "Fechar menu").count(),
        expected: 0,
    },
    "Recusar pedido accepts nobody else": {
        async act(her, twice) {
            await her.tap(/^Pedidos/);
            await her.tap(firstOf(her, "Recusar"));
            await twice("Recusar pedido");
        },
        observe: async (her, salon) => [
            await requestsThatAre(salon, "rejected"),
            await requestsThatAre(salon, "pending"),
        ],
        expected: [1, 4],
    },
    "Aceitar accepts one request": {
        async act(her, twice) {
            await her.tap(/^Pedidos/);
            await twice(firstOf(her, "Aceitar"));
        },
        observe: (her, salon) => requestsThatAre(salon, "accepted"),
        expected: 1,
    },
    "Salvar e continuar on the key sheet stops at the charge": {
        async act(her, twice) {
            await openVisit(her, 10);
            await her.tap("Cobrar com Pix");
            await her.tap("E-mail", "radio");
            await her.fill({ "Chave Pix": "bela@example.com" });
            await twice("Salvar e continuar");
        },
        observe: (her) => her.find("img", "QR Code do Pix").count(),
        expected: 1,
        sheets: 1,
    },
    "Concluir asks how she paid, and sends no thank-you": {
        async act(her, twice) {
            await openVisit(her, 11);
            await twice("Mais opções");
            await twice("Concluir");
            await twice(inSheet(her, /^Dinheiro/));
        },
        observe: async (her, salon) => (await dataOf(salon, "appointment", "at-11")).status,
        expected: "completed",
    },
    "Marcar como pago sends no thank-you": {
        async act(her, twice) {
            await openVisit(her, 12);
            await fromMore(her, "Concluir");
            await her.tap("Ainda não pagou");
            await her.tap("Cobrar com Pix");
            await twice(inSheet(her, /^Marcar como pago/));
        },
        observe: async (her, salon) => (await dataOf(salon, "appointment", "at-12")).paymentStatus,
        expected: "paid",
    },
    "Voltar para agendado ends as scheduled": {
        async act(her, twice) {
            await openVisit(her, 13);
            await her.tap("Mais opções");
            await twice("Voltar para agendado");
        },
        observe: async (her, salon) => (await dataOf(salon, "appointment", "at-13")).status,
        expected: "scheduled",
    },
    "Excluir waits for its confirmation, which only deletes": {
        async act(her, twice) {
            await openVisit(her, 14);
            await her.tap("Mais opções");
            await twice("Excluir");
            await twice(inSheet(her, "Excluir"));
        },
        observe: (her) => her.find("button", /^\d+h · Zélia/).count(),
        expected: 4,
    },
    "Salvar adds one client, and stays on her page": {
        async act(her, twice) {
            await her.tab("Clientes");
            await her.tap("Adicionar cliente");
            await her.fill({ Nome: "Nina" });
            await twice("Salvar");
        },
        observe: async (her, salon) => [
            await countIn(salon, "client", (data) => data.name === "Nina"),
            await her.find("button", "Salvar").count(),
        ],
        expected: [1, 0],
    },
    "Registrar moves the stock once, and opens no new product": {
        async act(her, twice) {
            await her.menu("Estoque");
            await twice("Ajustar Acetona");
            await her.tap("Compra", "radio");
            await twice("Registrar");
        },
        observe: async (her, salon) => [
            await countIn(salon, "stockMovement"),
            await her.find("button", "Salvar").count(),
        ],
        expected: [1, 0],
    },
    "a switch flips once": {
        async act(her, twice) {
            await her.menu("Link de agendamento");
            await twice(her.find("switch", "Receber pedidos"));
        },
        observe: (her) => her.find("switch", "Receber pedidos").isChecked(),
        expected: false,
    },
    "a stepper takes both taps": {
        async act(her, twice) {
            await her.fill({ "Ir para a data": "2040-01-03" });
            await twice("Próxima semana", { presses: 2 });
        },
        observe: (her) => her.field("Ir para a data").inputValue(),
        expected: "2040-01-17",
    },
    "days take quick taps": {
        async act(her, { gapMs }) {
            await her.fill({ "Ir para a data": "2040-01-03" });
            await her.quickTaps([her.find("tab", "qua 4"), her.find("tab", "qui 5")], gapMs);
        },
        observe: (her) => her.field("Ir para a data").inputValue(),
        expected: "2040-01-05",
    },
    "a chip takes both taps": {
        async act(her, twice) {
            await her.menu("Modelos de mensagem");
            await her.tap(/^Lembrete/);
            await her.fill({ Mensagem: "Oi " });
            await twice(firstOf(her, /^Inserir /), { presses: 2 });
        },
        observe: async (her) => (await her.field("Mensagem").inputValue()).match(/\{/g).length,
        expected: 2,
    },
    "a chip's second half presses nothing on the screen that it opens": {
        async act(her, twice) {
            await showTomorrow(her);
            await twice("Agendar às 9h");
        },
        observe: (her) => her.page.getByRole("button", { name: "Trocar" }).count(),
        expected: 0,
    },
    "a quick tap elsewhere counts": {
        act: (her, { gapMs }) =>
            her.quickTaps([her.find("tab", /^Finanças/), her.find("tab", /^Clientes/)], gapMs),
        observe: (her) => her.find("tab", /^Clientes/).getAttribute("aria-selected"),
        expected: "true",
    },
    "a key pressed right after a double tap counts": {
        async act(her, twice) {
            await her.menu("Ajustes");
            await twice(her.find("switch", "Estoque baixo"));
            await her.find("switch", "Estoque baixo").press("Space");
        },
        observe: (her) => her.find("switch", "Estoque baixo").isChecked(),
        expected: true,
    },
    "Sair stops at its warning about unsent work": {
        async act(her, twice) {
            await her.menu("Link de agendamento");
            await her.context.setOffline(true);
            await her.tap("Receber pedidos", "switch");
            await her.tap("Voltar");
            await her.menu("Ajustes");
            await twice("Sair");
        },
        observe: (her) => her.find("button", /^Sair e perder/).count(),
        expected: 1,
        sheets: 1,
    },
};

for (const { name, gapMs, browser } of HANDS) {
    test(`a double tap is one action, with ${name}`, async (t) => {
        const { her, salon } = await owner(t, { records: records(), business: { pixKey: null }, browser });
        for (const hour of [10, 11, 12, 13, 14])
            await salon.ask({ phone: `219876500${hour}`, start: at(`${dayFromNow(3)} ${hour}:00`) });
        const twice = doubleTapper(her, gapMs);

        for (const [title, { act, observe, expected, ...opened }] of Object.entries(CASES)) {
            await t.test(title, async () => {
                her.chats.length = 0;
                await her.page.reload();
                await act(her, twice);
                await settled(her.page);
                await eventually(async () =>
                    assert.deepEqual(
                        {
                            seen: await observe(her, salon),
                            chats: her.chats.length,
                            sheets: await sheets(her).count(),
                        },
                        { seen: expected, chats: 0, sheets: 0, ...opened },
                    ),
                );
                await Promise.all(
                    her.context
                        .pages()
                        .slice(1)
                        .map((chat) => chat.close()),
                );
            });
        }
    });

    test(`Continuar takes one onboarding step, with ${name}`, async (t) => {
        const her = await visitor(t, "/", browser);
        await her.goToSignIn();
        await her.fill({ "E-mail": (await server.signUp()).email, Senha: PASSWORD });
        await her.tap("Entrar");
        await her.fill({ "Nome do negócio": "Studio Bela", "Seu WhatsApp, com DDD": "11 91234-5678" });
        await her.doubleTap("Continuar", gapMs);
        await settled(her.page);
        await her.sees("Seus horários");
    });
}

test("a double click in a text field selects a word", async (t) => {
    const her = await visitor(t);
    await her.fill({ "E-mail": "a".repeat(60) });
    await her.doubleTap(her.field("E-mail"), 200);
    await her.page.keyboard.type("b");
    assert.equal(await her.field("E-mail").inputValue(), "b");
});
