import { fold } from "../text.js";

const NEEDS_VISIT = "Esta mensagem precisa de um horário marcado.";

/**
 * `tag` is what a chip inserts; the key and each of `also` are read as the same placeholder.
 * - `mayBeEmpty`: a message must still say something without it.
 * - `isLink`: stands clear of the text around it; when empty, it takes its line along.
 * - `isPayment`: stands clear too, and its line is never left out.
 * - `takesLine`: when empty it takes its line along, unless nothing else would be said.
 * - `gives`: an example of its value, for its chip.
 * - `lack`: what she is told when it has no value, in place of a message with a hole.
 * - `asks`: the sheet that asks her for it on first use; until then a preview shows `standIn`.
 * - `isEverydayWord`: in round brackets, even its bare name may be her own aside: "Pagamento adiantado (Pix)".
 */
export const PLACEHOLDERS = {
    client: {
        label: "Cliente",
        tag: "{cliente}",
        gives: "Ana",
        also: ["nome", "name", "fulana", "fulano"],
        mayBeEmpty: true,
    },
    date: {
        label: "Data",
        tag: "{data}",
        gives: "quinta, 07/01",
        also: ["dia", "ddmm", "ddmmaa", "ddmmaaaa"],
        lack: NEEDS_VISIT,
    },
    time: {
        label: "Hora",
        tag: "{hora}",
        gives: "9h30",
        also: ["horario", "horas", "hhmm"],
        lack: NEEDS_VISIT,
    },
    service: {
        label: "Serviço",
        tag: "{serviço}",
        gives: "Corte",
        also: ["servicos", "procedimento"],
        lack: NEEDS_VISIT,
    },
    price: { label: "Valor", tag: "{valor}", gives: "R$ 80,00", also: ["preco"], lack: NEEDS_VISIT },
    business: {
        label: "Salão",
        tag: "{salão}",
        gives: "o nome do negócio",
        also: ["negocio", "empresa", "estabelecimento", "studio", "estudio", "espaco"],
        isEverydayWord: true,
    },
    pixcode: {
        label: "Código Pix",
        tag: "{pix}",
        gives: "Copia e Cola",
        also: ["codigopix", "pixcopiaecola"],
        isPayment: true,
        isEverydayWord: true,
        asks: "pixKey",
        standIn: "(seu código Pix)",
    },
    pixlink: {
        label: "Link do Pix",
        tag: "{pixlink}",
        gives: "página com o QR",
        also: ["linkpix", "linkdopix", "linkpagamento"],
        isLink: true,
        isPayment: true,
        asks: "pixKey",
        standIn: "(link do seu Pix)",
    },
    pixkey: {
        label: "Chave Pix",
        tag: "{chave pix}",
        gives: "só a chave",
        also: ["chave"],
        isPayment: true,
        asks: "pixKey",
        standIn: "(sua chave Pix)",
    },
    total: {
        label: "Total",
        tag: "{total}",
        gives: "o preço inteiro",
        also: [],
        isEverydayWord: true,
        lack: NEEDS_VISIT,
    },
    remaining: {
        label: "Restante",
        tag: "{restante}",
        gives: "o que falta pagar",
        also: ["saldo", "valorrestante"],
        isEverydayWord: true,
        lack: NEEDS_VISIT,
    },
    reason: { label: "Motivo", tag: "{motivo}", gives: "se você disser um", also: [], mayBeEmpty: true },
    when: {
        label: "Quando",
        tag: "{quando}",
        gives: "amanhã, 07/01",
        also: [],
        isEverydayWord: true,
        lack: NEEDS_VISIT,
    },
    before: {
        label: "Horário antigo",
        tag: "{antes}",
        gives: "terça, 05/01, às 16h",
        also: ["horarioantigo", "horarioanterior"],
        isEverydayWord: true,
    },
    next: {
        label: "Próximo horário",
        tag: "{próximo horário}",
        gives: "sexta, 22/01, às 10h",
        also: ["proximoatendimento", "proximoagendamento"],
        takesLine: true,
        lack: "Esta mensagem cita o próximo horário, e não há nenhum marcado.",
    },
    invite: {
        label: "Convite",
        tag: "{convite}",
        gives: "se não há horário marcado",
        also: [],
        mayBeEmpty: true,
        isEverydayWord: true,
    },
    times: {
        label: "Horários livres",
        tag: "{horários}",
        gives: "9h, 10h30 e 15h",
        also: ["horarioslivres"],
        lack: "Não há horário livre nesse período.",
    },
    answer: {
        label: "Link para confirmar",
        tag: "{confirmar}",
        gives: "para responder se vem",
        also: ["confirm", "linkconfirmacao"],
        isLink: true,
        isEverydayWord: true,
    },
    salutation: {
        label: "Bom dia",
        tag: "{saudação}",
        gives: "ou boa tarde, boa noite",
        also: ["cumprimento"],
    },
    address: {
        label: "Endereço",
        tag: "{endereço}",
        gives: "o do seu negócio",
        also: ["localizacao"],
        asks: "address",
        standIn: "(seu endereço)",
    },
    link: {
        label: "Link de agendamento",
        tag: "{link}",
        gives: "para pedir horário",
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

/** The source of a pattern for a field. The "$" of "R${valor}" is hers. */
export const BRACED = String.raw`(?:(?<![Rr])\$)?\{+[^{}\n]*\}+`;

const FIELDS = new RegExp(`(${BRACED})`, "u");

/**
 * Cuts text into `{ text }` for her words and `{ written, name }` for each field in braces, in turns and with her
 * words at both ends. `name` may be unknown.
 */
export const splitPlaceholders = (body) =>
    body
        .split(FIELDS)
        .map((piece, index) =>
            index % 2 ? { written: piece, name: SPELLINGS.get(spellingOf(piece)) } : { text: piece },
        );

export const usesPlaceholder = (body, name) => splitPlaceholders(body).some((part) => part.name === name);

/** The same body with each known placeholder under its Portuguese name, as the editor shows it. */
export const inPortuguese = (body) =>
    splitPlaceholders(body)
        .map(({ text, written, name }) => text ?? PLACEHOLDERS[name]?.tag ?? written)
        .join("");
