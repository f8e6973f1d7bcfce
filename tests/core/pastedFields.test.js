import assert from "node:assert/strict";
import { test } from "node:test";
import { MESSAGE_KINDS } from "../../core/messaging/kinds.js";
import { inPortuguese, PLACEHOLDERS } from "../../core/messaging/placeholders.js";
import { fillTemplate } from "../../core/messaging/template.js";
import { pastedDoubt, templateFix, templateProblem } from "../../core/messaging/templateCheck.js";
import { upgradedTemplate } from "../../core/messaging/templateUpgrade.js";
import { readCases } from "../support/cases.js";

/** A stored body after the upgrade, as the editor shows it. */
const converted = (body) => inPortuguese(upgradedTemplate({ kind: "reminder", body }).body);

test("only braces are filled, and a suspect is asked about until she keeps it as her words", () => {
    const body = "Responda com (nome) e (horário) desejado. Cupom $MAE10";
    assert.equal(fillTemplate(body, { client: "Ana", time: "10h" }), body);
    assert.match(templateProblem("own", body), /^\(nome\) é o campo \{cliente\}/);
    assert.match(templateProblem("own", body, "(nome)\n(horário)"), /^\$MAE parece um campo/);
    const kept = { kind: "own", body, ownWords: "(nome)\n(horário)\n$MAE" };
    assert.deepEqual([templateProblem("own", body, kept.ownWords), upgradedTemplate(kept)], [null, kept]);
});

test("an earlier default becomes today's, unless she has saved it since", () => {
    const body =
        "Feliz aniversário, {cliente}! 🎉 Muita saúde, alegria e um ano lindo para você!\nCom carinho, {salão}";
    assert.equal(upgradedTemplate({ kind: "birthday", body }).body, MESSAGE_KINDS.birthday.body);
    assert.equal(upgradedTemplate({ kind: "birthday", body, ownWords: "" }).body, body);
});

for (const { body, isField } of readCases("saved-and-pasted").pasted) {
    test(`${JSON.stringify(body)} ${isField ? "has" : "has no"} pasted field`, () => {
        assert.equal(Boolean(templateProblem("reminder", body) && templateFix("reminder", body)), isField);
        assert.equal(converted(body) !== body, isField);
    });
}

test("every placeholder is read in every kind of marks", () => {
    for (const [name, { tag }] of Object.entries(PLACEHOLDERS)) {
        for (const marks of [
            "[x]",
            "[[x]]",
            "[ x ]",
            "<x>",
            "<<x>>",
            "«x»",
            "#x#",
            "%x%",
            "%%x%%",
            "${x}",
            "*|x|*",
        ]) {
            const body = `Veja ${marks.replace("x", tag.slice(1, -1).toUpperCase())} aqui`;
            assert.equal(fillTemplate(converted(body), { [name]: "isto" }), "Veja isto aqui", body);
        }
    }
});

test("a field is read under the names that other apps give it", () => {
    const names = {
        "{cliente}": [
            "$nome",
            "NOME",
            "(nome)",
            "[NOME DO CLIENTE]",
            "(nome da cliente)",
            "[Nome do(a) cliente]",
            "%first_name%",
            "<nomeCliente>",
            "[inserir nome aqui]",
            "NOME_DO_CLIENTE",
            "[NOME DO(A) CLIENTE]",
        ],
        "{data}": [
            "[dia]",
            "(data)",
            "[data do agendamento]",
            "[dia da semana]",
            "[DD/MM]",
            "[xx/xx]",
            "XX/XX/XXXX",
            "[__/__]",
        ],
        "{serviço}": ["[nome do serviço]", "[procedimento]", "[serviço contratado]"],
        "{salão}": ["[Nome do seu salão]", "[nome da empresa]"],
        "{valor}": ["[valor do serviço]", "[valor total]"],
        "{hora}": ["(xx:xx)", "XXh"],
        "{data}, {hora}": ["[data e hora]", "[dia/horário]", "[data, hora]", "[data - hora]"],
        "{serviço}, {data}, {hora}": ["[serviço, data e hora]"],
    };
    for (const [tag, all] of Object.entries(names))
        for (const written of all) assert.equal(converted(`Oi, ${written}!`), `Oi, ${tag}!`);
});

test("ordinary brackets, handles and tags stay her words", () => {
    for (const body of [
        "Às 9h (horário de Brasília), no (dia 15) [IMPORTANTE]",
        "Pagamento adiantado (Pix)",
        "R$ 50 (valor total)",
        "{valor} (valor do serviço)",
        "Me chama (WhatsApp) <3 >.<",
        "@nome @cliente #cliente #pix #unhas#nails #dia #hora",
        "10% hoje e 20% amanhã, R$50",
        "*Data*: {data} «obrigada»",
        "Envie: NOME, CPF. Veja @xxh e https://a.example/xx/xx",
        "[DIA DAS MÃES]\n[PAGAMENTO]\n[HORÁRIO ESPECIAL]\n[x] feito",
        "Pé e mão [valor promocional] às {hora} [horário de Brasília]",
        "[SINAL]\nPara agendar me envie:\nNOME, telefone e serviço",
        "Obs: [valor sujeito a alteração] [Pix, cartão]",
        "NOVO HORÁRIO DE ATENDIMENTO\nDATA: {data}, HORA: {hora}\nNOME: {cliente}",
        "Chegue no HORÁRIO! Hoje é DIA de unha. Mudança de DATA. Atenção: VALOR novo",
        "Bom dia, CLIENTE querida! Me mande NOME, CPF e ENDEREÇO. Estou em DIA.",
    ]) {
        assert.equal(converted(body), body);
        assert.equal(templateProblem("reminder", body), null, body);
    }
});

test("a field that doesn't exist here is named, and a stored template never shows it", () => {
    for (const written of [
        "[Seu nome]",
        "[nome da profissional]",
        "(nome da manicure)",
        "[telefone]",
        "%cupom_novo%",
        "[clinte]",
        "[valor do sinal]",
        "[forma de pagamento]",
        "[link de avaliação]",
        "[data de retorno]",
        "[xxx]",
        "XX,XX",
        "(xx,xx)",
    ]) {
        assert.ok(templateProblem("reminder", `Oi, ${written}!`).includes(written));
        assert.equal(fillTemplate(converted(`Oi, ${written}!`), { client: "Ana" }), "Oi!");
    }
});

test("one tap mends the field that is named", () => {
    const fixed = (body) => Object.values(templateFix("birthday", body));
    for (const wrong of ["[clinte]", "{clinte}", "{nome da cliente}", "{cliente", "cliente}", "{nome]"])
        assert.deepEqual(fixed(`Oi, ${wrong}, tudo bem?`), [
            "Trocar por {cliente}",
            "Oi, {cliente}, tudo bem?",
        ]);
    assert.deepEqual(fixed("Oi!\nBeijo, {profissional}!"), ["Apagar {profissional}", "Oi!\nBeijo!"]);
    assert.deepEqual(fixed("Oi!\n{hora}\nBeijo"), ["Apagar {hora}", "Oi!\nBeijo"]);
    assert.deepEqual(fixed("Oi!\nHorário: {hora}"), ["Apagar {hora}", "Oi!"]);
    assert.equal(templateFix("birthday", "Oi, {nome}!"), null);
});

test("round brackets after a finished phrase are her aside", () => {
    for (const body of [
        "Aceito cartão (valor total)",
        "Atendo em casa (estúdio), ou no Centro (salão)",
        "Chegue na hora (horário marcado)",
        "Use o meu celular (chave Pix)",
        "Me diga quando prefere (dia e horário)",
        "Me mande os seus dados (nome, telefone)",
        "*Pode parcelar* (valor do serviço).",
        "(Pix) Pode pagar na hora",
        "Pagamento: (Pix) ou dinheiro",
    ]) {
        assert.equal(converted(body), body);
        assert.equal(templateProblem("reminder", body), null, body);
    }
});

test("round brackets where the sentence lacks a word are a field", () => {
    for (const [body, read] of Object.entries({
        "Agende aqui: (link)": "Agende aqui: {link}",
        "Acesse (link) e escolha": "Acesse {link} e escolha",
        "Oi (nome), te espero (dia da semana), às (horário). Pagamento: (Pix)":
            "Oi {cliente}, te espero {data}, às {hora}. Pagamento: (Pix)",
        "Oi (nome)! Está confirmado (data e hora).": "Oi {cliente}! Está confirmado {data}, {hora}.",
        "Fica (valor total), aqui no (estúdio)": "Fica {valor}, aqui no {salão}",
        "Oi!\n📅 (data do agendamento)\nBeijo": "Oi!\n📅 {data}\nBeijo",
        "Parabéns (nome da cliente)! Até amanhã (data)": "Parabéns {cliente}! Até amanhã {data}",
    }))
        assert.equal(converted(body), read);
});

test("a word in capitals is a field where it can't be her own", () => {
    for (const [body, read] of Object.entries({
        "Bom dia, NOME! Tudo bem?": "Bom dia, {cliente}! Tudo bem?",
        "{saudação} NOME 💅": "{saudação} {cliente} 💅",
        "Feliz aniversário, *NOME*!": "Feliz aniversário, *{cliente}*!",
        "Data: DATA, Hora: HORA": "Data: {data}, Hora: {hora}",
        "NOME, tudo bem?": "{cliente}, tudo bem?",
        "Oi *nome da cliente*": "Oi *{cliente}*",
        "Olá NOME, dia DATA às HORÁRIO": "Olá {cliente}, dia {data} às {hora}",
        "Ficou para DATA às HORA, por R$ VALOR.": "Ficou para {data} às {hora}, por R$ {valor}.",
        "Serviço: SERVIÇO\n*Data:* DATA\nOnde: ENDEREÇO":
            "Serviço: {serviço}\n*Data:* {data}\nOnde: {endereço}",
    }))
        assert.equal(converted(body), read);
});

test("a field of other apps is named wherever it stands", () => {
    for (const written of ["[valor do sinal]", "[forma de pagamento]"])
        assert.equal(pastedDoubt("own", `Oi! Confira ${written} hoje`).written, written);
});
