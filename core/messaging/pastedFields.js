// Templates get pasted from other apps and from the web, each with its own way of writing a field.
import { distance } from "fastest-levenshtein";
import { fold } from "../text.js";

const INSIDE = String.raw`(?:[\p{L}\p{M}\p{N} _.,:/*$-]|\([aoAO]\)){1,60}`;
const NAME = String.raw`\p{L}(?:[\p{L}\p{M}_ .-]{0,40}[\p{L}\p{M}])?`;

const GREETING = String.raw`[Oo]i+e?|OI|[Oo]l[aá]|OLÁ|[Bb]om dia|BOM DIA|[Bb]oa (?:tarde|noite)|BOA (?:TARDE|NOITE)|[Oo]brigada|[Pp]arabéns|[Qq]uerida`;
const SHOUTED = "NOME|DATA|HORA|HOR[AÁ]RIO|SERVI[CÇ]O|PROCEDIMENTO|VALOR|LINK|ENDERE[CÇ]O";
const CLAUSE_END = String.raw`(?=[*_]?(?: *(?:[.!?\n\r]|$)|,? (?:às |no dia |por |\p{L}+:)))`;

/** A bare `word` after `lead`, where it can't be a word of her own. */
const bare = (lead, word) => String.raw`(?<=(?:${lead})[*_]?,? [*_]?)(?:${word})(?![\p{L}:])`;
const whole = (source) => String.raw`(?<![\p{L}\p{N}])(?:${source})`;

/** The source of a pattern for whatever could be a pasted field. "#unhas#nails" is two tags, not one field. */
export const PASTED = [
    String.raw`\[{1,2}${INSIDE}\]{1,2}`,
    String.raw`\(\(${INSIDE}\)\)|\(${INSIDE}\)`,
    String.raw`<{1,2}${INSIDE}>{1,2}`,
    String.raw`[«‹【⟨]${INSIDE}[»›】⟩]`,
    String.raw`\*\|${NAME}\|\*|__${NAME}__`,
    ...["#", "%", "@", "\\$"].map((mark) => String.raw`${mark}{1,2}${NAME}${mark}{1,2}(?![\p{L}\p{N}])`),
    String.raw`(?<![\p{L}\p{N}])\$\p{L}[\p{L}\p{M}_]*`,
    String.raw`(?<![\p{L}\p{N}@#/_.=])NOME(?:[_ ]D[AO])?[_ ]CLIENTE(?![\p{L}:])`,
    bare(String.raw`${whole(GREETING)}|\}`, "[Nn]ome d[ao] [Cc]liente|NOME"),
    String.raw`(?<=, [*_]?)NOME(?=[*_]?[!?])|(?<=(?:^|[^:\s]\s*\n)[*_]?)NOME(?=[*_]?(?:!|, \p{Ll}))`,
    bare(whole("[Dd]ia|DIA"), "DATA"),
    bare(whole("[Ààa]s|ÀS"), "HORA|HOR[AÁ]RIO"),
    bare(String.raw`R\$`, "VALOR"),
    bare(`:|${whole("para|em|é|fica|ficou")}`, SHOUTED) + CLAUSE_END,
    String.raw`(?<![^\s*_~$])[xX]{2}(?:(?:[/:,][xX]{2,4})+|h(?:[xX]{2})?)(?![\p{L}\p{N}])`,
].join("|");

const words = (...lists) => new Set(lists.join(" ").split(" "));

const PROMPTS = words("inserir insira digite digitar coloque colocar preencha preencher");
const FILLERS = words("a o da do de das dos aqui r", ...PROMPTS);
/** Words that narrow a field without making it another: "primeiro nome", "data do atendimento". */
const QUALIFIERS = words(
    "primeiro completo first full customer contato pessoa tipo total semana mes seu sua",
    "atendimento agendamento consulta sessao reserva marcado marcada agendado agendada realizado escolhido contratado solicitado desejado appointment",
);
/** What other apps have fields for. Where this one has none, she is told, and the client doesn't see it. */
const FOREIGN = words(
    "endereco local localizacao cidade telefone celular whatsapp numero email site link url instagram chave codigo",
    "profissional manicure atendente responsavel assinatura sobrenome apelido duracao vencimento prazo desconto cupom",
    "forma",
);
/** What makes a field another, and is only a heading by itself: "data do pagamento". */
const TOPICS = words("pagamento sinal entrada taxa retorno manutencao");
/** Nouns that ask for a value whatever word follows them: "link de avaliação". */
const HEADS = words("valor preco data hora horario servico procedimento link numero codigo endereco");
/** Blanks drawn in the shape of their value, each with its field. "xx,xx" could be any amount, so it is named. */
const MASKS = [
    [/(?:xx|__)\/(?:xx|__)/i, "data"],
    [/(?:xx|__)[:h]/i, "hora"],
];
/** What separates the fields of "[data, hora]". Not the marks inside a mask. */
const LIST_MARK = /(?<!xx|__)[,/]|, | (?:e|-|[aà]s) /i;
/** Marks that nobody puts around a word of her own. */
const ONLY_FOR_FIELDS = /^(?:\[\[|<<|\*\||[%$#]+[^ ]+$)/;

/** Words and marks that can't end a phrase. */
const UNFINISHED =
    /(?:[:,$]|(?<![\p{L}\p{N}])(?:[oaàe]s?|é|d[aeo]|n[ao]|em|para|pra|por|pel[ao]|com|até|seu|sua|dia|será|fica|ficou|custa|oi+|ol[aá]))[ *_~]*$/iu;

/** Whether the line would be incomplete without what lies between `before` and `after`. */
export function fillsBlank(before, after) {
    const [left, right] = [before.slice(before.lastIndexOf("\n") + 1), after.split("\n")[0]];
    return UNFINISHED.test(left) || !/[\p{L}\p{N}]/u.test(left + right);
}

const wordsIn = (written) =>
    fold(written.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")).match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Given the placeholders' spellings, reads a match of PASTED as the names of the fields that it asks for:
 * none when it is her own words, and `[undefined]` for a field that doesn't exist here. `isBlank` is from `fillsBlank`.
 */
export function pastedFieldReader(spellings) {
    const isKnown = (word) => spellings.has(word) || QUALIFIERS.has(word);

    function nameOf(all) {
        const meant = all.filter((word) => !FILLERS.has(word));
        const exact = spellings.get(all.join("")) ?? spellings.get(meant.join(""));
        // "[Seu nome]" asks for the sender's.
        if (exact || !meant.every(isKnown) || /^seu nome/.test(meant.join(" "))) return exact;
        const fields = meant.filter((word) => spellings.has(word));
        const head = fields.find((word) => !/^n[oa]me$/.test(word)) ?? fields[0];
        const isOnlyQualifier = QUALIFIERS.has(head) && meant[0] !== head;
        return isOnlyQualifier ? undefined : spellings.get(head);
    }

    const isMistyped = (word) =>
        word.length > 4 &&
        [...spellings.keys()].some((each) => each.length > 4 && distance(word, each) === 1);

    function asksForValue(written, all, isBlank) {
        const meant = all.filter((word) => !FILLERS.has(word));
        const isAllFieldWords = meant.every(
            (word) => isKnown(word) || FOREIGN.has(word) || TOPICS.has(word) || isMistyped(word),
        );
        if ((PROMPTS.has(all[0]) && isAllFieldWords) || /^xxx+$/.test(meant.join(""))) return true;
        if (written.startsWith("(")) return isAllFieldWords && meant.includes("nome");
        // In capitals, "[HORÁRIO ESPECIAL]" is a heading.
        const isDescribed =
            HEADS.has(meant[0]) && /^\p{L}+ \p{L}+$/u.test(meant.join(" ")) && /\p{Ll}/u.test(written);
        return (
            ONLY_FOR_FIELDS.test(written) ||
            meant[0] === "nome" ||
            all[0] === "inserir" ||
            (isBlank && isDescribed) ||
            (isAllFieldWords && meant.some((word) => !QUALIFIERS.has(word) && !TOPICS.has(word)))
        );
    }

    function itemName(written) {
        const [, masked] = MASKS.find(([mask]) => mask.test(written)) ?? [];
        return nameOf(wordsIn(written)) ?? spellings.get(masked);
    }

    return (written, isBlank) => {
        const listed = [...new Set(written.split(LIST_MARK).map(itemName))];
        if (listed.length > 1 && listed.every(Boolean)) return listed;
        const name = itemName(written);
        return name || asksForValue(written, wordsIn(written), isBlank) ? [name] : [];
    };
}
