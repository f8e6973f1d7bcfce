import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { chatLinks, isLocalAddress } from "../../core/links.js";
import { fillTemplate } from "../../core/messaging/template.js";
import { templateProblem } from "../../core/messaging/templateCheck.js";
import { DEFAULT_TEMPLATES } from "../../core/messaging/templates.js";
import { styledRuns } from "../../core/messaging/whatsappMarks.js";
import { readCases } from "../support/cases.js";
import { holds } from "../support/property.js";

const { templates } = readCases("messages");
const textOf = (link) => new URL(link).searchParams.get("text") ?? "";

for (const { body, values, expected } of templates) {
    test(`template ${JSON.stringify(body)} is filled and survives the link`, () => {
        assert.equal(fillTemplate(body, values), expected);
        assert.equal(textOf(chatLinks("+5511987654321", expected).universal), expected);
    });
}

const awkward = fc.constantFrom(..."&#%+?='\"\\\n *_{}", "$&", "💅", "👩🏽‍🦱", "ç", "%20", "{price}");
const anyText = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: "binary", maxLength: 1 })) });

test("any text reaches the chat as written, through each of the three links", () => {
    holds([anyText], (text) => {
        for (const link of Object.values(chatLinks("+5521987654321", text))) assert.equal(textOf(link), text);
    });
});

test("any value goes in once and as it is", () => {
    holds([anyText.filter((text) => text.trim())], (client) =>
        assert.equal(fillTemplate("<{client}> {price}", { client, price: "R$ 1" }), `<${client}> R$ 1`),
    );
});

test("a body that the editor accepts leaves no brace for a client to see", () => {
    const piece = fc.constantFrom("{", "}", "cliente", "{data}", "{{hora}}", " ", "\n", "oi");
    holds([fc.string({ unit: piece })], (body) => {
        const filled = fillTemplate(body, { client: "Ana", date: "hoje", time: "9h" });
        assert.ok(templateProblem("reminder", body) || !/[{}]/.test(filled));
    });
});

test("half an emoji is stopped in the editor and never breaks a link", () => {
    assert.match(templateProblem("thanks", "Oi \ud83d"), /emoji pela metade/);
    assert.equal(textOf(chatLinks("+5511987654321", "Oi \ud83d💅\udc85").browser), "Oi 💅");
});

test("the editor names each mistake", () => {
    assert.equal(
        templateProblem("reminder", "Oi {clinte}"),
        "O campo {clinte} não existe. Você quis dizer {cliente}?",
    );
    assert.match(templateProblem("reminder", "Oi {nome da cliente}"), /quis dizer \{cliente\}/);
    assert.match(templateProblem("reminder", "{cupom}"), /\{cupom\} não existe. Use um dos botões/);
    assert.match(templateProblem("birthday", "às {hora}"), /\{hora\} não tem valor/);
    assert.match(templateProblem("reminder", "Oi {cliente, tudo bem?"), /Falta uma chave em “\{cliente,”/);
    assert.match(templateProblem("reminder", " \n "), /Escreva/);
    assert.match(templateProblem("pix", "Ficou {valor}"), /precisa do código/);
    assert.match(templateProblem("thanks", "a".repeat(1001)), /1001 caracteres/);
    for (const { kind, body } of DEFAULT_TEMPLATES) assert.equal(templateProblem(kind, body), null);
});

test("the preview draws WhatsApp's marks and leaves other asterisks alone", () => {
    const drawn = (text) => styledRuns(text).map((run) => `${run.styles.join("+")}:${run.text}`);
    assert.deepEqual(drawn("*Oi* e *_já_*!"), ["bold:Oi", ": e ", "bold+italic:já", ":!"]);
    for (const plain of ["2*3*4", "ana_maria_1", "* item *", "***", "*a\nb*"])
        assert.deepEqual(drawn(plain), [`:${plain}`]);
});

test("an address that only this computer or Wi-Fi reaches is local", () => {
    const local = [
        "http://localhost:3000",
        "http://127.0.0.1",
        "http://192.168.0.7:3000",
        "http://[::1]",
        "http://mac.local",
    ];
    assert.deepEqual(
        local.filter((url) => !isLocalAddress(url)),
        [],
    );
    assert.equal(isLocalAddress("https://agenda.example.com"), false);
});
