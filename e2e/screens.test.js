// Walks every screen, empty, full and with very long names, checking each with axe and for cut-off text.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createApi } from "../data/api.js";
import { sampleBook, uploadRecords } from "../scripts/sampleBook.js";
import { PASSWORD } from "../tests/support/server.js";
import { audit } from "./support/audit.js";
import { showTomorrow } from "./support/journeys.js";
import { settled } from "./support/settled.js";
import { fromMore } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { server, visitor } = await startWorld();
const LONG = "Maria Aparecida Conceição dos Santos Albuquerque Vasconcelos-Bittencourt Neta 💅";

function lengthened([type, data]) {
    const name = `${data.name} ${LONG}`.slice(0, type === "business" ? 60 : 78);
    return [
        type,
        {
            ...data,
            ...(data.name && { name }),
            ...(data.clientName && { clientName: LONG }),
            ...(data.priceCents && { priceCents: 123456 }),
        },
    ];
}

/** Each step is a screen's name and how to get there from the one before. */
function tour(her, isEmpty) {
    const back = (then) => async () => {
        await her.tap("Voltar");
        await then();
    };
    const close = (then) => () => her.tap("Fechar").then(then);
    const first = (name) => () => her.tap(her.find("button", name).first());
    const whenFull = (steps) => (isEmpty ? [] : steps);
    return [
        ["agenda", () => showTomorrow(her)],
        ["agenda-week", () => her.tap("Semana", "tab")],
        ["free-times", () => her.tap("Horários livres")],
        ["free-times-again", close(() => {})],
        ["appointment-form", () => her.tap("Dia", "tab").then(() => her.tap("Agendar"))],
        ...whenFull([
            ["appointment", back(first(/^\d+h · /))],
            ["appointment-sent", () => her.send("Enviar lembrete")],
            ["messages", () => her.tap("Mensagem")],
            ["messages-again", close(() => {})],
            ["payment", () => fromMore(her, "Concluir")],
            ["charge", close(() => her.tap("Cobrar com Pix"))],
            ["appointment-edit", close(() => her.tap("Editar"))],
            ["appointment-again", back(() => {})],
        ]),
        ["due", back(() => her.tab("Mensagens"))],
        ["clients", () => her.tab("Clientes")],
        ...whenFull([
            ["birthdays", () => her.tap(/^Aniversariantes/)],
            ["client", first(/Hoje$/)],
            ["client-messages", () => her.tap("Mensagens", "tab")],
            ["clients-again", back(() => her.tap("Voltar"))],
        ]),
        ["client-form", () => her.tap("Adicionar cliente").then(() => her.tap("Salvar"))],
        ["import", back(() => her.tap("Importar contatos"))],
        ["result", back(() => her.tab("Finanças"))],
        ["takings", () => her.tap("Entradas", "tab")],
        ["expenses", () => her.tap("Despesas", "tab")],
        ["expense-form", () => her.tap("Adicionar despesa")],
        ["report-month", back(() => her.tap("Resultado", "tab"))],
        ["report-year", () => her.tap("Ano", "tab")],
        ["requests", () => her.tap(/^Pedidos/)],
        ...whenFull([
            ["rejection", () => her.tap("Recusar")],
            ["request-decided", () => her.tap("Recusar pedido")],
            ["request-history", () => her.tap("Histórico", "tab")],
        ]),
        ["menu", back(() => her.tap("Menu"))],
        ["services", () => her.tap("Serviços")],
        ["service-form", () => her.tap("Novo serviço")],
        ["templates", back(back(() => her.menu("Modelos de mensagem")))],
        ["template", () => her.tap(/^Lembrete/)],
        [
            "template-pix",
            back(() =>
                her
                    .tap(/^Cobrança Pix/)
                    .then(() => her.find("button", "Testar comigo").scrollIntoViewIfNeeded()),
            ),
        ],
        ["booking-link", back(back(() => her.menu("Link de agendamento")))],
        ["booking-rules", () => her.tap(/^Prazos/)],
        ["stock", back(back(() => her.menu("Estoque")))],
        ...whenFull([
            ["stock-sheet", first(/^Ajustar /)],
            ["stock-again", close(() => {})],
        ]),
        ["product-form", () => her.tap("Novo produto")],
        ["settings", back(back(() => her.menu("Ajustes")))],
        ["business", () => her.tap(/^Dados do negócio/)],
        ["hours", back(() => her.tap(/^Horários/))],
        ["pix-key", back(() => her.tap(/^Chave Pix/))],
        ["delete-account", back(() => her.tap("Excluir conta e dados"))],
    ];
}

const firstRun = (her, email) => [
    ["sign-in", () => her.goToSignIn()],
    [
        "reset",
        () =>
            her
                .tap("Esqueci a senha")
                .then(() => her.fill({ "E-mail": email }))
                .then(() => her.tap("Pedir código")),
    ],
    [
        "sign-up",
        () =>
            her
                .tap("Voltar")
                .then(() => her.tap("Criar uma conta"))
                .then(() => her.fill({ "E-mail": email, Senha: PASSWORD })),
    ],
    [
        "onboarding-business",
        () =>
            her
                .tap("Criar conta")
                .then(() =>
                    her.fill({ "Nome do negócio": "Studio Bela", "Seu WhatsApp, com DDD": "11912345678" }),
                ),
    ],
    ["onboarding-hours", () => her.tap("Continuar")],
    ["onboarding-pix", () => her.tap("Continuar")],
    ["first-agenda", () => her.tap("Abrir minha agenda")],
];

/** Runs in the page: as a phone's large text would, but for the tabs, which cap their own. */
function enlargeText() {
    for (const text of document.querySelectorAll(
        "[dir=auto]:not([aria-hidden], [data-large], [role=tab] *)",
    )) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        Object.assign(text.style, {
            fontSize: `calc(${fontSize} * 1.4)`,
            lineHeight: `calc(${lineHeight} * 1.4)`,
        });
        text.dataset.large = "";
    }
}

for (const [width, height, books] of [
    [390, 844, ["empty", "full", "long"]],
    [320, 568, ["empty", "full", "long", "large-text"]],
]) {
    for (const book of books) {
        test(`every screen at ${width} points, with the ${book} book`, async (t) => {
            const her = await visitor(t, "/", { viewport: { width, height } });
            const isEmpty = book === "empty";
            if (!isEmpty) {
                const owner = await server.signUp();
                const records = [
                    ...sampleBook({ ownerId: owner.ownerId, seed: 1, clients: 40, appointments: 400 }),
                ];
                await uploadRecords(
                    createApi(server.url, owner.token),
                    book === "long" ? records.map(lengthened) : records,
                );
                await her.signIn(owner);
            }
            const faults = [];
            for (const [name, getThere] of [
                ...(isEmpty ? firstRun(her, `nova${width}@example.com`) : []),
                ...tour(her, isEmpty),
            ]) {
                await getThere();
                if (book === "large-text") await settled(her.page).then(() => her.page.evaluate(enlargeText));
                if (!name.endsWith("-again"))
                    faults.push(...(await audit(her.page, `${width}-${book}-${name}`)));
            }
            assert.deepEqual(faults, []);
        });
    }
}
