import { distance } from "fastest-levenshtein";
import { LIMITS } from "../limits.js";
import { HALF_EMOJI_PROBLEM, hasHalfEmoji, withoutInvisibles } from "../text.js";
import { MESSAGE_KINDS } from "./kinds.js";
import { PLACEHOLDERS, SPELLINGS, spellingOf, splitPlaceholders, usesPlaceholder } from "./placeholders.js";

/** The allowed placeholder that `written` most resembles, if it resembles any. */
function likelyPlaceholder(written, allowed) {
    const typed = spellingOf(written);
    const gapTo = (spelling) =>
        typed.includes(spelling) || (typed.length > 2 && spelling.startsWith(typed))
            ? 1
            : distance(typed, spelling);
    const [best] = [...SPELLINGS]
        .filter(([, name]) => allowed.includes(name))
        .map(([spelling, name]) => ({ name, gap: gapTo(spelling) }))
        .sort((a, b) => a.gap - b.gap);
    return best.gap <= Math.ceil(typed.length / 3) ? best.name : null;
}

function partProblem({ text, written, name }, allowed) {
    if (text !== undefined) {
        const [stray] = text.match(/\{[^\s{]{0,20}|[^\s}]{0,20}\}/) ?? [];
        return stray && `Falta uma chave em “${stray}”. Um campo fica entre duas, como {cliente}.`;
    }
    if (name) return allowed.includes(name) ? null : `${written} não tem valor neste tipo de mensagem.`;
    const likely = likelyPlaceholder(written, allowed);
    const advice = likely ? `Você quis dizer ${PLACEHOLDERS[likely].tag}?` : "Use um dos botões de campo.";
    return `O campo ${written} não existe. ${advice}`;
}

/** Why this body can't be saved, in her words, or null. */
export function templateProblem(kind, body) {
    if (withoutInvisibles(body).trim() === "") return "Escreva a mensagem.";
    if (body.length > LIMITS.template) {
        return `A mensagem tem ${body.length} caracteres; o limite é ${LIMITS.template}.`;
    }
    if (hasHalfEmoji(body)) return HALF_EMOJI_PROBLEM;
    const problem = splitPlaceholders(body)
        .map((part) => partProblem(part, MESSAGE_KINDS[kind].placeholders))
        .find(Boolean);
    if (problem) return problem;
    if (kind === "pix" && !usesPlaceholder(body, "pixcode") && !usesPlaceholder(body, "pixlink")) {
        return "A cobrança precisa do código {pix} ou do link {pixlink}.";
    }
    return null;
}
