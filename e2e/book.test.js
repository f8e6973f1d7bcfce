import assert from "node:assert/strict";
import { test } from "node:test";
import { appointment, booked, client, dayFromNow, tomorrowAt } from "../tests/support/salon.js";
import { at, wire } from "../tests/support/samples.js";
import { audit } from "./support/audit.js";
import { openTomorrows, showTomorrow } from "./support/journeys.js";
import { fromMore } from "./support/visit.js";
import { startWorld } from "./support/world.js";

const { owner } = await startWorld();
const figure = (her, words) => her.find("group", words).waitFor();

test("a visit is completed, left owing, paid, and thanked; paid ones ask before they go", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await openTomorrows(her);
    await fromMore(her, "Concluir");
    await her.tap("Ainda não pagou");
    await her.sees("A receber");
    assert.match((await her.send("Enviar agradecimento")).text, /^Oi, Conceição! Foi um prazer te atender/);
    await her.tap("Marcar como pago");
    await her.tap("Dinheiro");
    await her.tap("Ver cliente");
    await figure(her, "Total gasto: R$ 80,00");
    await her.tap("Voltar");

    await fromMore(her, "Voltar para agendado");
    await her.sees("Agendado");
    await fromMore(her, "Cancelar horário");
    await her.sees(/já recebeu R\$ 80,00/);
    await her.tap("Fechar");
    await fromMore(her, "Faltou");
    await her.sees(/já recebeu R\$ 80,00/);
    await her.tap("Fechar");
    await fromMore(her, "Concluir");
    await her.sees("Concluído");
    await her.tap(/^Remover R\$/);
    await her.sees("A receber");
    await fromMore(her, "Excluir");
    await her.sees("Não dá para desfazer.");
    await her.tap("Excluir");
    await her.sees("Nenhum agendamento neste dia");
});

test("several services add up, and a missed visit frees its time and can't come back over another", async (t) => {
    const pedicure = wire("service", "pedicure", { name: "Pedicure", durationMin: 45, priceCents: 3550 });
    const { her } = await owner(t, { records: [...booked(), pedicure] });
    await openTomorrows(her);
    await fromMore(her, "Faltou");
    await her.tap("Voltar");
    await her.tap("Agendar às 14h30");
    await her.fill({ Cliente: "conceicao d'avila" });
    await her.tap("Conceição D'Ávila");
    await her.tap("Manicure", "checkbox");
    await her.tap("Pedicure", "checkbox");
    await her.tap("Salvar");
    await her.find("button", /^14h30 · .* até 16h15 Manicure e Pedicure R\$\s115,50/).waitFor();
    await her.tap(/^14h · .*Faltou/);
    await fromMore(her, "Voltar para agendado");
    await her.sees(/^Conflito de horário: Conceição D'Ávila já tem horário das 14h30 às 16h15/);
});

test("an overlap made on two phones is kept and flagged", async (t) => {
    const { her } = await owner(t, {
        records: [...booked(), client("bia", "Bia"), appointment("b", "bia", tomorrowAt("14:30"))],
    });
    await showTomorrow(her);
    await her.sees("Conflito com Bia");
});

test("bad input gets a message at each field, and the form keeps the rest", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.tap("Agendar");
    await her.fill({ Data: "", "Valor (R$)": "oitenta", Observações: "francesinha" });
    await her.tap("Salvar");
    for (const message of [
        /^Escolha quem/,
        /^Escolha pelo menos um serviço/,
        /^Escolha uma data/,
        /^Valor inválido/,
    ])
        await her.sees(message);
    assert.equal(await her.field("Observações").inputValue(), "francesinha");
    await her.tap("Voltar");
    await her.tap("Descartar");

    await her.tab("Clientes");
    await her.tap("Adicionar cliente");
    await her.fill({
        Nome: "  ",
        "Telefone (WhatsApp)": "11 98765-4321 / 11 3456-7890",
        Aniversário: "31/02",
    });
    await her.tap("Salvar");
    for (const message of ["Digite o nome.", "Digite um telefone só.", /^Data inválida/])
        await her.sees(message);
});

test("a shared phone asks whether it is the same person, and the greeting follows the name", async (t) => {
    const { her } = await owner(t, { records: booked() });
    await her.tab("Clientes");
    for (const [name, answer, shown] of [
        ["BIA FILHA 💅", "Não, é outra pessoa", "Chamar de: Bia"],
        ["Ceição", "Sim, é Conceição D'Ávila", "Aniversário: 14/05"],
    ]) {
        await her.tap("Adicionar cliente");
        await her.fill({ Nome: name, "Telefone (WhatsApp)": "021 8765-4321", Aniversário: "1405" });
        await her.tap("Salvar");
        await her.tap(answer);
        await her.sees(shown);
        await her.tap("Voltar");
    }
    assert.equal(await her.find("button", /98765-4321$/).count(), 2);
});

test("search ignores accents and case, and a swipe deletes without opening the client", async (t) => {
    const { her } = await owner(t, { records: [...booked(), client("bia", "Bia")] });
    await her.tab("Clientes");
    await her.fill({ "Buscar cliente": "CONCEICAO" });
    await her.seesNo("Bia");
    const { x, y, width } = await her.find("button", /^Conceição/).boundingBox();
    await her.page.mouse.move(x + width - 10, y + 20);
    await her.page.mouse.down();
    await her.page.mouse.move(x + width - 160, y + 20, { steps: 10 });
    await her.page.mouse.up();
    await her.tap(her.text("Excluir"));
    await her.sees(/Na agenda ainda há 1 horário/);
    await her.tap("Excluir");
    await her.sees("Ninguém com esse nome ou telefone");
});

test("closing a day and adding a lunch break change the free times", async (t) => {
    const { her } = await owner(t);
    await her.menu("Ajustes");
    await her.tap(/^Horários/);
    await her.tap("1h", "radio");
    await her.tap("Pausa para o almoço, segunda", "switch");
    await her.fill({ "Volta, segunda": "19:00" });
    await her.tap("Salvar");
    await her.sees("A pausa precisa caber dentro do expediente.");
    await her.fill({ "Volta, segunda": "13:30", "Fecha, segunda": "15:30" });
    await her.tap("Repetir nos outros dias");
    await her.tap("Domingo", "switch");
    await her.tap("Salvar");
    await her.sees("Ajustes");
    await her.tap("Voltar");
    await her.fill({ "Ir para a data": "2040-01-03" });
    await her.find("button", "Agendar às 9h").waitFor();
    assert.deepEqual(
        (await her.find("button", /^Agendar às/).allInnerTexts()).map((text) => text.match(/\d+h\d*/)[0]),
        ["9h", "10h", "11h", "13h30", "14h30"],
    );
    await her.tap("dom 8", "tab");
    await her.sees(/^Você não abre neste dia/);
});

test("acceptance check 9: May shows revenue R$ 150, expenses R$ 30 and profit R$ 120", async (t) => {
    const year = dayFromNow(0).slice(0, 4);
    const earned = (id, day, priceCents) =>
        appointment(id, "ana", at(`${year}-05-${day} 10:00`), {
            priceCents,
            status: "completed",
            paymentStatus: "paid",
        });
    const { her } = await owner(t, {
        records: [client("ana", "Ana"), earned("a", "03", 10000), earned("b", "31", 5000)],
    });
    await her.tab("Finanças");
    await her.tap("Despesas", "tab");
    for (const [date, amount, category] of [
        [`${year}-06-01`, "200", "Cursos"],
        [`${year}-05-10`, "R$ 30", " MATERIAIS"],
    ]) {
        await her.tap("Adicionar despesa");
        await her.tap("Criar categoria", "radio");
        await her.fill({ "Valor (R$)": amount, Data: date, "Nome da categoria": category });
        await her.tap("Salvar");
    }
    await her.sees("Materiais");
    await her.tap("Resultado", "tab");
    await her.sees(`Maio de ${year}`);
    for (const words of ["Receita: R$ 150,00", "Despesas: R$ 30,00", "Lucro: R$ 120,00"])
        await figure(her, words);

    await her.tap("Próximo mês");
    await figure(her, "Lucro: -R$ 200,00");
    assert.deepEqual(await audit(her.page, "loss-month"), []);
    await her.tap("Ano", "tab");
    await figure(her, "Lucro: -R$ 80,00");
    assert.deepEqual(await audit(her.page, "loss-year"), []);

    await her.tap("Despesas", "tab");
    await her.tap(/^Cursos/);
    await her.tap("Excluir despesa");
    await her.tap("Excluir");
    await her.sees("Nenhuma despesa neste mês");
});

test("acceptance check 10: using one of three with a minimum of two shows the low badge", async (t) => {
    const { her } = await owner(t);
    await her.menu("Estoque");
    await her.tap("Novo produto");
    await her.fill({ Nome: "Acetona", Quantidade: "3", Mínimo: "2" });
    await her.tap("Salvar");
    await her.sees("3 un · mínimo 2");
    assert.equal(await her.text("Estoque baixo").count(), 0);

    async function use(amount) {
        await her.tap("Ajustar Acetona");
        await her.fill({ "Quantidade (un)": amount });
        await her.tap("Registrar");
    }
    await use("1");
    await her.sees("Estoque baixo");
    await use("0,5");
    await her.sees("1,5 un · mínimo 2");
    await use("2");
    await her.sees("Só há 1,5 un no estoque.");
    await her.tap("Compra", "radio");
    await her.tap("Registrar");
    await her.sees("3,5 un · mínimo 2");
    await her.seesNo("Estoque baixo");
});
