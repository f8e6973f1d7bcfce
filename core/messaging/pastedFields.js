// Templates get pasted from other apps and from the web, each with its own way of writing a field.
import { distance } from "fastest-levenshtein";
import { fold } from "../text.js";

const INSIDE = String.raw`(?:[\p{L}\p{M}\p{N} _.:/*$-]|\([ao]\)){1,60}`;
const NAME = String.raw`\p{L}(?:[\p{L}\p{M}_ .-]{0,40}[\p{L}\p{M}])?`;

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
    String.raw`(?<=(?:Oi+|Ol[aá]|OI|OLÁ),? [*_]?)NOME(?!\p{L})`,
].join("|");

const words = (...lists) => new Set(lists.join(" ").split(" "));

const PROMPTS = words("inserir insira digite digitar coloque colocar preencha preencher");
const FILLERS = words("a o da do de das dos aqui r", ...PROMPTS);
/** Words that narrow a field without making it another: "primeiro nome", "data do atendimento". */
const QUALIFIERS = words(
    "primeiro completo first full customer contato pessoa tipo total semana mes seu sua",
    "atendimento agendamento consulta sessao reserva marcado marcada agendado agendada realizado escolhido appointment",
);
/** What other apps have fields for. Where this one has none, she is told, and the client doesn't see it. */
const FOREIGN = words(
    "endereco local localizacao cidade telefone celular whatsapp numero email site link url instagram chave codigo",
    "profissional manicure atendente responsavel assinatura sobrenome apelido duracao vencimento prazo desconto cupom",
);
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
 * none when it is her own words, and `[undefined]` for a field that doesn't exist here.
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

    function asksForValue(written, all) {
        const meant = all.filter((word) => !FILLERS.has(word));
        const isAllFieldWords = meant.every((word) => isKnown(word) || FOREIGN.has(word) || isMistyped(word));
        if (PROMPTS.has(all[0]) && isAllFieldWords) return true;
        if (written.startsWith("(")) return isAllFieldWords && meant.includes("nome");
        return (
            ONLY_FOR_FIELDS.test(written) ||
            meant[0] === "nome" ||
            all[0] === "inserir" ||
            (isAllFieldWords && meant.some((word) => !QUALIFIERS.has(word)))
        );
    }

    return (written) => {
        const all = wordsIn(written);
        const isPair = all.length === 3 && all[1] === "e";
        const pair = isPair || (all.length === 2 && written.includes("/")) ? [all[0], all.at(-1)] : [];
        const both = [...new Set(pair.map((word) => spellings.get(word)))];
        if (both.length === 2 && both.every(Boolean)) return both;
        const name = nameOf(all);
        return name || asksForValue(written, all) ? [name] : [];
    };
}
