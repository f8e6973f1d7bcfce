import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { firstNamesMatch, greetingName, shortNameOf } from "../../core/messaging/greeting.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

const named = Object.entries({
    "dra.ana paula lima": "Dra. Ana Paula",
    "SEU JOÃO": "Seu João",
    "maria de lourdes souza": "Maria de Lourdes",
    "Maria da Silva": "Maria",
    "CLIENTE - Rô": "Rô",
    "(Cliente) Tati": "Tati",
    "(filha da Rose) Bia": "Bia",
    "~Gabi~✨": "Gabi",
    "Lu/Unha": "Lu",
    "01 Marta": "Marta",
    "ANNE-MARIE D'ÁVILA": "Anne-Marie",
    "Cliente-Ana": "Ana",
    cliente_bia: "Bia",
    "AAA Rita": "Rita",
    "Dentista Paula": "Paula",
    "Ju da padaria": "Ju",
    Dé: "Dé",
    "Nora Ney": "Nora",
    Isadora: "Isadora",
    "Irmã Dulce": "Irmã Dulce",
    "D. Cida": "D. Cida",
    "𝓐𝓷𝓪": "Ana",
    "Kethellyn 11 98765-4321": "Kethellyn",
    "Ana @ana.nails": "Ana",
    "Maria da Graça": "Maria da Graça",
    "Ana do Carmo": "Ana",
    "Joana da Academia": "Joana",
    "Kethellyn da Conceição": "Kethellyn",
    "Wanderleia dos Anjos": "Wanderleia",
    "Jucilene de Osasco": "Jucilene",
    "Ana do Pedro": "Ana",
    "Neide da Sorveteria": "Neide",
    Rosemaria: "Rosemaria",
    "Dona Zefa do bolo": "Dona Zefa",
    "Cliente Dona Cida": "Dona Cida",
    "Cliente Aparecida": "Aparecida",
    "Cliente Rodrigo": "Rodrigo",
    "Ju do Pedro": "Ju",
    "Marli da Rosa": "Marli",
    "Keila do Pilates": "Keila",
    "Vizinha Dona Maria": "Dona Maria",
    Apolinária: "Apolinária",
    "Kethellyn do pilates": "Kethellyn",
    "Cliente Wanderleia": "Wanderleia",
    "Zenaida Souza": "Zenaida",
    "Kethellyn Vitória": "Kethellyn",
    "kelly.souza": "Kelly",
    "Qui 15h Maria": "Maria",
    "Sáb. 9hs Ana": "Ana",
    "Tim Ana": "Ana",
    "Clte. Rose": "Rose",
    "Mº José": "Maria José",
});
const nameless = [
    "Cliente",
    "Cliente nova",
    "Cliente exigente",
    "Tia da Ju",
    "Tia",
    "Dona do mercado",
    "Nora da Cida",
    "Mãe Ju",
    "Mãe da cliente Ana",
    "Fisioterapeuta da Ana",
    "Amiga da Carla (Centro)",
    "Indicação - Rita",
    "A moça do 302",
    "Loira alta",
    "Sem nome",
    "Secretária Dr Paulo",
    "Cuidadora Dona Rosa",
    "Faxineira - Dona Rosa",
    "Irma d Ana",
    "Cliente d Ana",
    "CLIENTE EXIGENTE",
    "Cliente Sumida",
    "Cliente Osasco",
    "Possível cliente",
    "Amiguinha da Ju",
    "Viúva do João",
    "Doces da Ju",
    "doces da ju",
    "Volume russo Ana",
    "Fornec. Marta",
    "Deus é fiel",
    "Pastelaria Central",
    "Jesus te ama",
    "Não atender",
    "Padaria São José",
    "J. Barros",
    "Ex-cunhada do Zé",
    "ana@example.com",
    "@ana.nails",
    "www.example.com",
    "+55 11 98765-4321",
    "$&",
    "...",
    "",
];

for (const { name, expected, accept = [expected] } of [
    ...readCases("messages").greetings,
    ...readCases("saved-and-pasted").greetings,
    ...named.map(([name, expected]) => ({ name, expected })),
    ...nameless.map((name) => ({ name, expected: "" })),
]) {
    test(`${JSON.stringify(name)} is greeted as ${JSON.stringify(accept)}`, () =>
        assert.ok(accept.includes(greetingName(name)), greetingName(name)));
}

test("nobody is greeted by the name of the person that she is filed under", () => {
    const word = (list) => fc.constantFrom(...list.split(","));
    holds(
        [
            word(",Cliente ,💅 ,Z ,12 "),
            word("Amiga,irmã,SOGRA,Tia,Cliente,Faxineira,Prima,Profª"),
            word("da,DO,de"),
            word("Carla,Dona Cida,cliente Ju"),
        ],
        (prefix, relation, of, other) =>
            assert.equal(greetingName(`${prefix}${relation} ${of} ${other}`), ""),
    );
});

test("a greeting is made of letters, whatever was saved", () => {
    holds([fc.string({ unit: "grapheme" })], (name) =>
        assert.match(greetingName(name), /^[\p{L}\p{M} .'’-]*$/u),
    );
});

test("two contacts without a name, or with only a title in common, are not one person", () => {
    assert.equal(firstNamesMatch("Cliente 12", "Amiga da Carla"), false);
    assert.equal(firstNamesMatch("Dona Cida", "Dona Rosa"), false);
    assert.equal(firstNamesMatch("Dona Cida", "cida souza"), true);
});

test("the app's own screens fall back on the saved name", () => {
    assert.equal(shortNameOf({ name: "Amiga da Carla" }), "Amiga da Carla");
    assert.equal(shortNameOf({ name: "Amiga da Carla", greeting: "Jô" }), "Jô");
    assert.equal(shortNameOf({ name: "Ana Souza" }), "Ana");
});
