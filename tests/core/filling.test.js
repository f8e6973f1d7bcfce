import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { fillTemplate } from "../../core/messaging/template.js";
import { templateFix, templateProblem } from "../../core/messaging/templateCheck.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

const values = {
    service: "Manicure",
    time: "14h",
    next: "sexta, 08/01, às 9h30",
    price: "R$ 80,00",
    total: "R$ 160,00",
    pixlink: "https://a.example/pix#1",
    pixcode: "000201",
};
const { pixlink: link, pixcode: code } = values;

const filled = Object.entries({
    "{cliente}, tudo bem?": "Tudo bem?",
    "Oi! {cliente}, tudo bem?": "Oi! Tudo bem?",
    "🎉 {cliente}, parabéns!": "🎉 Parabéns!",
    "Oi, {cliente}, tudo bem?": "Oi, tudo bem?",
    "Oi {cliente} tudo bem?": "Oi tudo bem?",
    "Oi, {cliente} :)": "Oi :)",
    "Oi, {cliente} 💅": "Oi 💅",
    "Oi, *_{cliente}_*!": "Oi!",
    "Oi, *{cliente}!* Vem?": "Oi! Vem?",
    "*Oi, {cliente}*!": "*Oi*!",
    "*{cliente}, tudo bem?*": "*Tudo bem?*",
    "*Oi* {cliente} *linda*": "*Oi* *linda*",
    "Não dá ({motivo}). Outro dia?": "Não dá. Outro dia?",
    "Não dá: {motivo}.": "Não dá.",
    "Não dá. {motivo}. Outro dia?": "Não dá. Outro dia?",
    "Seu horário ({serviço} – {motivo})": "Seu horário (Manicure)",
    "Seu horário ({motivo} – {serviço})": "Seu horário (Manicure)",
    "Poxa!\n\n- “{motivo}”.\n\nOutro dia?": "Poxa!\n\nOutro dia?",
    "Poxa!\n\n{motivo}": "Poxa!",
    "Poxa!\nMotivo: {motivo}\nOutro dia?": "Poxa!\nOutro dia?",
    "Poxa!\n📝 *Motivo:* _{motivo}_": "Poxa!",
    "Poxa!\n*Motivo: {motivo}*": "Poxa!",
    "Poxa!\n\n*Motivo*:\n{motivo}\n\nOutro dia?": "Poxa!\n\nOutro dia?",
    "Poxa! O motivo é {motivo}. Outro dia?": "Poxa! Outro dia?",
    "*Poxa!* Motivo: {motivo}": "*Poxa!*",
    "Poxa 😢 Motivo do cancelamento: {motivo}": "Poxa 😢",
    "Não dá às {hora}. Motivo - {motivo}": "Não dá às 14h.",
    "Não dá (motivo: {motivo}), desculpa": "Não dá, desculpa",
    "Nome: {cliente} | Hora: {hora}": "Hora: 14h",
    "Serviço:\n{motivo}\n{serviço}": "Serviço:\nManicure",
    "Preciso cancelar: {motivo}": "Preciso cancelar",
    "*Preciso cancelar:* {motivo} 😢": "*Preciso cancelar* 😢",
    "Preciso cancelar: {motivo} Outro dia?": "Preciso cancelar. Outro dia?",
    "Tive um bom motivo: {motivo}": "Tive um bom motivo",
    "Aviso: {cliente}, chegue cedo": "Aviso: chegue cedo",
    "Ficou R$ {valor}": "Ficou R$ 80,00",
    "*R$* {valor} de R$: {total}": "R$ 80,00 de R$ 160,00",
    "R$ {valor},00 ou *{total}* reais.": "R$ 80,00 ou *R$ 160,00*.",
    "{valor},00 Reais, realmente": "R$ 80,00, realmente",
    "{valor} R$ {total}": "R$ 80,00 R$ 160,00",
    "às {HORÁRIO}h, {hora}hs, {hora} HRS ou {hora}:00h": "às 14h, 14h, 14h ou 14h",
    "*{hora} horas* ou {próximo horário}h!": "*14h* ou sexta, 08/01, às 9h30!",
    "{hora} hoje, {hora} há vaga, {hora} hora de Brasília": "14h hoje, 14h há vaga, 14h hora de Brasília",
    "{serviço} horas depois": "Manicure horas depois",
    "{pixlink}{pix}": `${link}\n${code}`,
    "Pague:{pixlink}.": `Pague: ${link}`,
    "Pague (*{pixlink}*)💅": `Pague ${link} 💅`,
    "*Pague em {pixlink}*": `*Pague em* ${link}`,
    "Código:{pix}obrigada": `Código: ${code} obrigada`,
}).map(([body, expected]) => ({ body, values, expected }));

for (const each of [...readCases("saved-and-pasted").filled, ...filled]) {
    test(`${JSON.stringify(each.body)} is filled`, () =>
        assert.equal(fillTemplate(each.body, each.values), each.expected));
}

test("an empty link takes its line along, but never the code", () => {
    assert.equal(fillTemplate("Oi!\nPague aqui: {pixlink} 💅\n{pix}", { pixcode: code }), `Oi!\n${code}`);
    assert.equal(fillTemplate("Pix: {pixlink} {pix}", { pixcode: code }), `Pix: ${code}`);
});

test("a link and a code stand clear of whatever the template puts around them", () => {
    const around = fc.string({ unit: fc.constantFrom(..."*_~().,!:\n a", "💅", "{cliente}", "{valor}") });
    holds(
        [around, around, around],
        (before, between, after) => {
            const words = fillTemplate(`${before}{pixlink}${between}{pix}${after}`, values).split(/\s/);
            assert.ok(words.includes(link) && words.includes(code));
        },
        2000,
    );
});

test("a body that could come out empty is refused", () => {
    for (const body of ["{motivo}", "{cliente}", "*{cliente}*, {motivo}!", "**", "_ _\n~"])
        assert.match(templateProblem("booking_reject", body), /pode chegar vazia/);
    for (const body of ["💛", "{data}", "Oi {cliente}"])
        assert.equal(templateProblem("booking_reject", body), null);
    assert.equal(templateProblem("pix", "{pixlink}"), null);
});

test("a link that would take the whole message along is named, and one tap gives it a line", () => {
    for (const [body, tag, mended] of [
        ["Oi, {cliente}! Escolha aqui: {link}", "{link}", "Oi, {cliente}! Escolha aqui:\n{link}"],
        ["Responda em *{confirmar}*. Beijo!", "{confirmar}", "Responda em\n{confirmar}\nBeijo!"],
        ["{link} ou {confirmar}", "{link}", "{link}\nou\n{confirmar}"],
    ]) {
        assert.ok(templateProblem("own", body).includes(`não pode abrir o ${tag}, a linha inteira`), body);
        assert.deepEqual(templateFix("own", body), { title: `Pôr ${tag} em outra linha`, body: mended });
        assert.equal(templateProblem("own", mended), null);
    }
    assert.equal(templateFix("own", "Oi!\nEscolha aqui: {link}"), null);
    assert.match(templateProblem("own", "{cliente}: {link}"), /algumas palavras/);
    assert.equal(templateFix("own", "{cliente}: {link}"), null);
});
