import { fold } from "../text.js";
import { fillsBlank, pastedFieldReader, PASTED } from "./pastedFields.js";

const NEEDS_VISIT = "Esta mensagem precisa de um horário marcado.";

/**
 * `tag` is what a chip inserts; the key and each of `also` are read as the same placeholder.
 * - `mayBeEmpty`: a message must still say something without it.
 * - `isLink`: stands clear of the text around it; when empty, it takes its line along.
 * - `isPayment`: stands clear too, and its line is never left out.
 * - `lack`: what she is told when it has no value, in place of a message with a hole.
 * - `asks`: the sheet that asks her for it on first use; until then a preview shows `standIn`.
 * - `isEverydayWord`: in round brackets, even its bare name may be her own aside: "Pagamento adiantado (Pix)".
 */
export const PLACEHOLDERS = {
    client: {
        label: "Cliente",
        tag: "{cliente}",
        also: ["nome", "name", "fulana", "fulano"],
        mayBeEmpty: true,
    },
    date: { label: "Data", tag: "{data}", also: ["dia", "ddmm", "ddmmaa", "ddmmaaaa"], lack: NEEDS_VISIT },
    time: { label: "Hora", tag: "{hora}", also: ["horario", "horas", "hhmm"], lack: NEEDS_VISIT },
    service: { label: "Serviço", tag: "{serviço}", also: ["servicos", "procedimento"], lack: NEEDS_VISIT },
    price: { label: "Valor", tag: "{valor}", also: ["preco"], lack: NEEDS_VISIT },
    business: {
        label: "Salão",
        tag: "{salão}",
        also: ["negocio", "empresa", "estabelecimento", "studio", "estudio", "espaco"],
        isEverydayWord: true,
    },
    pixcode: {
        label: "Código Pix",
        tag: "{pix}",
        also: ["codigopix", "pixcopiaecola"],
        isPayment: true,
        isEverydayWord: true,
        asks: "pixKey",
        standIn: "(seu código Pix)",
    },
    pixlink: {
        label: "Link do Pix",
        tag: "{pixlink}",
        also: ["linkpix", "linkdopix", "linkpagamento"],
        isLink: true,
        isPayment: true,
        asks: "pixKey",
        standIn: "(link do seu Pix)",
    },
    pixkey: {
        label: "Chave Pix",
        tag: "{chave pix}",
        also: ["chave"],
        isPayment: true,
        asks: "pixKey",
        standIn: "(sua chave Pix)",
    },
    total: { label: "Total", tag: "{total}", also: [], isEverydayWord: true, lack: NEEDS_VISIT },
    remaining: {
        label: "Restante",
        tag: "{restante}",
        also: ["saldo", "valorrestante"],
        isEverydayWord: true,
    },
    reason: { label: "Motivo", tag: "{motivo}", also: [], mayBeEmpty: true },
    when: { label: "Quando", tag: "{quando}", also: [], isEverydayWord: true, lack: NEEDS_VISIT },
    before: {
        label: "Horário antigo",
        tag: "{antes}",
        also: ["horarioantigo", "horarioanterior"],
        isEverydayWord: true,
    },
    next: {
        label: "Próximo horário",
        tag: "{próximo horário}",
        also: ["proximoatendimento", "proximoagendamento"],
        lack: "Esta mensagem cita o próximo horário, e não há nenhum marcado.",
    },
    times: {
        label: "Horários livres",
        tag: "{horários}",
        also: ["horarioslivres"],
        lack: "Não há horário livre nesse período.",
    },
    answer: {
        label: "Link para confirmar",
        tag: "{confirmar}",
        also: ["confirm", "linkconfirmacao"],
        isLink: true,
        isEverydayWord: true,
    },
    salutation: { label: "Bom dia", tag: "{saudação}", also: ["cumprimento"] },
    address: {
        label: "Endereço",
        tag: "{endereço}",
        also: ["localizacao"],
        asks: "address",
        standIn: "(seu endereço)",
    },
    link: {
        label: "Link de agendamento",
        tag: "{link}",
        also: ["linkagendamento", "linkdeagendamento"],
        isLink: true,
    },
};

export const spellingOf = (written) => fold(written).replace(/[^\p{L}\p{N}]/gu, "");

/** Every accepted spelling, with the placeholder that it names. */
export const SPELLINGS = new Map(
    Object.entries(PLACEHOLDERS).flatMap(([name, { tag, also }]) =>
        [tag, name, ...also].map((written) => [spellingOf(written), name]),
    ),
);

const readPasted = pastedFieldReader(SPELLINGS);
const FIELD = new RegExp(String.raw`(?:(?<![Rr])\$)?\{+[^{}\n]*\}+|${PASTED}`, "gu");

/** One word that is no everyday one, a mask, or somebody's name: "(data)", "(dd/mm)", "(nome da cliente)". */
const isPlainlyField = (written, name) =>
    /^\(\(|^\(nome [^,]*$/i.test(written) || (!/\S \S/.test(written) && !PLACEHOLDERS[name]?.isEverydayWord);

/**
 * Round brackets that explain rather than ask: "R$ 50 (valor)", "{valor} (valor)", "(Pix)" and, unless her text
 * `hasRoundFields`, "Aceito cartão (valor total)".
 */
function isAside(written, name, { isBlank, textBefore, fieldBefore, hasRoundFields }) {
    if (!written.startsWith("(")) return false;
    const followsItsValue =
        textBefore.trim() === "" ? name && fieldBefore?.name === name : /\dh? ?$/.test(textBefore);
    const isField =
        isBlank || isPlainlyField(written, name) || (hasRoundFields && !PLACEHOLDERS[name]?.isEverydayWord);
    return followsItsValue || spellingOf(written) === "pix" || !isField;
}

function split(text, hasRoundFields) {
    const parts = [];
    let from = 0;
    for (const { 0: written, index } of text.matchAll(FIELD)) {
        const isBraced = written.endsWith("}");
        const isBlank = !isBraced && fillsBlank(text.slice(0, index), text.slice(index + written.length));
        const names = isBraced ? [SPELLINGS.get(spellingOf(written))] : readPasted(written, isBlank);
        const before = text.slice(from, index);
        const place = { isBlank, textBefore: before, fieldBefore: parts.at(-1), hasRoundFields };
        if (names.length === 0 || isAside(written, names[0], place)) continue;
        // "[data e hora]" is several fields, so each is written under its own tag.
        for (const [at, name] of names.entries()) {
            parts.push(
                { text: at ? ", " : before },
                { written: names.length > 1 ? PLACEHOLDERS[name].tag : written, name },
            );
        }
        from = index + written.length;
    }
    return [...parts, { text: text.slice(from) }];
}

/**
 * Cuts text into `{ text }` for her words and `{ written, name }` for each placeholder, in turns and with her words
 * at both ends. `name` may be unknown.
 */
export function splitPlaceholders(text) {
    const parts = split(text, false);
    return parts.some(({ written }) => written?.startsWith("(")) ? split(text, true) : parts;
}

export const usesPlaceholder = (body, name) => splitPlaceholders(body).some((part) => part.name === name);

/** The same body with each known placeholder under its Portuguese name, as the editor shows it. */
export const inPortuguese = (body) =>
    splitPlaceholders(body)
        .map(({ text, written, name }) => text ?? PLACEHOLDERS[name]?.tag ?? written)
        .join("");
