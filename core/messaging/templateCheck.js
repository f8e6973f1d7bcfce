import { distance } from "fastest-levenshtein";
import { LIMITS } from "../limits.js";
import { HALF_EMOJI_PROBLEM, hasHalfEmoji, withoutInvisibles } from "../text.js";
import { kindOf } from "./kinds.js";
import { PLACEHOLDERS, spellingOf, SPELLINGS, splitPlaceholders, usesPlaceholder } from "./placeholders.js";
import { clearAround, closeGap } from "./seams.js";
import { suspectedFields, withFields } from "./suspectedFields.js";
import { fillTemplate, saysSomething } from "./template.js";

/** The allowed placeholder that `written` most resembles, if it resembles any. */
function likelyPlaceholder(written, allowed) {
    const typed = spellingOf(written);
    const [pasted] = suspectedFields(`[${written.replace(/[{}]/g, "")}]`)[0]?.names ?? [];
    if (allowed.includes(pasted)) return pasted;
    const gapTo = (spelling) =>
        typed.length > 2 && spelling.startsWith(typed) ? 1 : distance(typed, spelling);
    const [best] = [...SPELLINGS]
        .filter(([, name]) => allowed.includes(name))
        .map(([spelling, name]) => ({ name, gap: gapTo(spelling) }))
        .sort((a, b) => a.gap - b.gap);
    return best.gap <= Math.min(2, Math.ceil(typed.length / 3)) ? best.name : null;
}

/** What is wrong with one part, as `{ problem, wrong, tag }`: `tag` could take the place of the text `wrong`. */
function mistakeIn({ text, written, name }, allowed) {
    const tagLike = (typed) => PLACEHOLDERS[likelyPlaceholder(typed, allowed)]?.tag;
    if (text !== undefined) {
        const [stray] = text.match(/\{[^\s{]{0,20}|[^\s}]{0,20}\}/) ?? [];
        if (!stray) return null;
        const [wrong] = stray.match(/\{[\p{L}_]*[\])]?|[[(]?[\p{L}_]*\}/u);
        const problem = `Falta uma chave em “${stray}”. Um campo fica entre duas, como {cliente}.`;
        return { problem, wrong, tag: tagLike(wrong) };
    }
    if (allowed.includes(name)) return null;
    if (name) return { problem: `${written} não tem valor neste tipo de mensagem.`, wrong: written, name };
    const tag = tagLike(written);
    const advice = tag ? `Você quis dizer ${tag}?` : "Use um dos botões de campo.";
    return { problem: `O campo ${written} não existe. ${advice}`, wrong: written, tag };
}

/** The first mistake, with the text on each side of it. */
function firstMistake(kind, body) {
    const parts = splitPlaceholders(body);
    const pieces = parts.map((part) => part.text ?? part.written);
    for (const [at, part] of parts.entries()) {
        const mistake = mistakeIn(part, kindOf({ kind }).fields);
        if (!mistake) continue;
        const start = pieces.slice(0, at).join("").length + pieces[at].indexOf(mistake.wrong);
        const whole = pieces.join("");
        return {
            ...mistake,
            before: whole.slice(0, start),
            after: whole.slice(start + mistake.wrong.length),
        };
    }
    return null;
}

/** Each value that a message can count on. A payment link that is missing gives way to the code. */
const SURE_VALUES = Object.fromEntries(
    Object.entries(PLACEHOLDERS)
        .filter(([, { mayBeEmpty, isLink, isPayment }]) => isPayment || !(mayBeEmpty || isLink))
        .map(([name, { label }]) => [name, label]),
);

const mayArriveEmpty = (body) => !saysSomething(fillTemplate(body, SURE_VALUES));
const isUnsureLink = ({ name }) => PLACEHOLDERS[name]?.isLink && !SURE_VALUES[name];

function withLinksApart(parts) {
    const pieces = parts.map((part) => part.text ?? part.written);
    for (const [at, part] of parts.entries()) {
        if (!isUnsureLink(part)) continue;
        const place = { isFirst: at === 1, isLast: at === parts.length - 2 };
        const [before, after] = clearAround(pieces[at - 1], pieces[at + 1], place);
        pieces[at - 1] = before.replace(/\n? +$/, "\n");
        pieces[at + 1] = after.replace(/^ +\n?/, "\n");
    }
    return pieces.join("");
}

/** When all her words share a line with a link that may be left out: its `tag`, and the `body` that keeps them. */
function crowdedLink(body) {
    const parts = splitPlaceholders(body);
    const apart = withLinksApart(parts);
    if (!mayArriveEmpty(body) || mayArriveEmpty(apart)) return null;
    return { tag: PLACEHOLDERS[parts.find(isUnsureLink).name].tag, body: apart };
}

/**
 * The first suspected field that she hasn't answered about: what is `written`, the `question`, and the `fix` that makes
 * it a field, where this kind of message has one like it.
 */
export function pastedDoubt(kind, body, ownWords) {
    const [suspect] = body.length > LIMITS.template ? [] : suspectedFields(body, ownWords);
    if (!suspect) return null;
    const { written } = suspect;
    const { fields } = kindOf({ kind });
    const names = suspect.names.map((name) => name ?? likelyPlaceholder(written, fields));
    if (!names.every((name) => fields.includes(name)))
        return {
            written,
            question: `${written} parece um campo, mas esta mensagem não tem nenhum assim. Apague-o, ou mantenha como texto.`,
        };
    const tags = names.map((name) => PLACEHOLDERS[name].tag).join(", ");
    return {
        written,
        question: `${written} é o campo ${tags}, ou é texto seu?`,
        fix: { title: `Trocar por ${tags}`, body: withFields(body, [{ ...suspect, names }]) },
    };
}

/** Why this body can't be saved, in her words, or null. `ownWords` are as for `suspectedFields`. */
export function templateProblem(kind, body, ownWords) {
    if (withoutInvisibles(body).trim() === "") return "Escreva a mensagem.";
    if (body.length > LIMITS.template) {
        return `A mensagem tem ${body.length} caracteres; o limite é ${LIMITS.template}.`;
    }
    if (hasHalfEmoji(body)) return HALF_EMOJI_PROBLEM;
    const mistake = firstMistake(kind, body);
    if (mistake) return mistake.problem;
    const doubt = pastedDoubt(kind, body, ownWords);
    if (doubt) return doubt.question;
    const { needs } = kindOf({ kind });
    if (needs && !needs.oneOf.some((name) => usesPlaceholder(body, name))) return needs.problem;
    const link = crowdedLink(body);
    if (link) {
        return `Quando a cliente não pode abrir o ${link.tag}, a linha inteira fica de fora, e a mensagem chegaria vazia. Ponha o link em uma linha só dele.`;
    }
    return mayArriveEmpty(body)
        ? "Assim a mensagem pode chegar vazia. Escreva também algumas palavras."
        : null;
}

/** One tap that mends the field which `templateProblem` names, as `{ title, body }`, or null. */
export function templateFix(kind, body, ownWords) {
    if (body.length > LIMITS.template) return null;
    const mistake = firstMistake(kind, body);
    if (!mistake) {
        const doubt = pastedDoubt(kind, body, ownWords);
        if (doubt) return doubt.fix ?? null;
        const link = crowdedLink(body);
        return link && { title: `Pôr ${link.tag} em outra linha`, body: link.body };
    }
    const { wrong, name, tag, before, after } = mistake;
    if (tag) return { title: `Trocar por ${tag}`, body: before + tag + after };
    const [above, below] = [before.split("\n"), after.split("\n")];
    const line = closeGap(above.pop(), below.shift(), { name, isFirst: true, isLast: true });
    return { title: `Apagar ${wrong}`, body: [...above, ...(line ? [line] : []), ...below].join("\n") };
}
