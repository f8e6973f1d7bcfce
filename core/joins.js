// Two records of one person. The twin stays, hidden, and points to the kept one through `joinedTo`.
import { formatBirthday, NO_BIRTHDAY } from "./birthday.js";
import { digestOf } from "./digest.js";
import { pick } from "./lists.js";
import { greetingName } from "./messaging/greeting.js";
import { linesBeyond, linesOf } from "./notes.js";
import { BIRTHDAY } from "./parts.js";
import { formatPhone } from "./phone.js";
import { searchWords } from "./text.js";

/** The kept client's notes with each line of the twin's that they lack, unless she has removed it from them. */
export const joinedNotes = (kept, twin) =>
    [kept.notes, ...linesBeyond(linesBeyond(linesOf(twin.notes), twin.removedNotes), kept.notes)]
        .filter(Boolean)
        .join("\n");

/** The twin's `removedNotes` once the kept client's notes have gone from `before` to `after`. */
export function removedNotes(twin, before, after) {
    const removed = [...linesOf(twin.removedNotes), ...linesBeyond(linesOf(before), after)];
    const lines = linesOf(twin.notes).filter((line) => line && removed.includes(line));
    return lines.join("\n") || null;
}

function joinedBirthday(kept, twin) {
    const isSameDay = kept.birthDay === twin.birthDay && kept.birthMonth === twin.birthMonth;
    const knowsMore = twin.birthDay && (!kept.birthDay || (isSameDay && !kept.birthYear));
    return { ...NO_BIRTHDAY, ...pick(knowsMore ? twin : kept, BIRTHDAY) };
}

/** On for the joined client if it was on for either record. */
const KEPT_SWITCHES = ["paysMonthly", "wantsNoNews"];

export const joinedParts = (kept, twin) => ({
    phone: kept.phone ?? twin.phone,
    greeting: kept.greeting ?? twin.greeting,
    ...joinedBirthday(kept, twin),
    ...pick(
        twin,
        KEPT_SWITCHES.filter((field) => twin[field]),
    ),
});

/** The kept client's details once she has gained what only her twin had. */
export const joinedDetails = (kept, twin) => ({ ...joinedParts(kept, twin), notes: joinedNotes(kept, twin) });

/** How each detail reads, or "" when she hasn't it. */
const DETAILS = {
    name: ["Nome", ({ name }) => name],
    phone: ["Telefone", ({ phone }) => formatPhone(phone ?? "")],
    greeting: ["Chamar de", ({ greeting }) => greeting ?? ""],
    birthday: ["Aniversário", formatBirthday],
    notes: ["Observações", ({ notes }) => notes ?? ""],
    paysMonthly: ["Pagamento", ({ paysMonthly }) => (paysMonthly ? "no fim do mês" : "")],
    isNotCalledBack: ["Hora de voltar", ({ isNotCalledBack }) => (isNotCalledBack ? "não chamar" : "")],
    visitCount: ["Atendimentos", ({ visitCount }) => String(visitCount ?? "")],
};

const detailsOf = (client) =>
    Object.entries(DETAILS)
        .map(([field, [label, read]]) => ({ field, label, text: read(client) }))
        .filter(({ text }) => text !== "");

/** The details, as `{ field, label, text }`, that the joined client has (`stays`) and that the twin loses (`goes`). */
export function joinOutcome(kept, twin) {
    const visitCount = kept.visitCount + (twin.visitCount ?? 0);
    const stays = detailsOf({ ...kept, ...joinedDetails(kept, twin), visitCount });
    function isKept({ field, text }) {
        const staying = stays.find((detail) => detail.field === field)?.text;
        if (field === "birthday") return staying.startsWith(text);
        return field === "notes" || field === "visitCount" || staying === text;
    }
    return { stays, goes: detailsOf(twin).filter((detail) => !isKept(detail)) };
}

/** The word that two records of one person are likeliest to share: her first name, past any label. */
export const nameKeyOf = ({ name }) => searchWords(greetingName(name) || name)[0];

/** Of `others`, those with her phone and then those with her first name, by how much of the name they share. */
export function likelyTwins(client, others) {
    const [key, words] = [nameKeyOf(client), searchWords(client.name)];
    const hasHerPhone = ({ phone }) => Boolean(phone) && phone === client.phone;
    const sharedWords = ({ name }) => searchWords(name).filter((word) => words.includes(word)).length;
    return others
        .filter((other) => hasHerPhone(other) || searchWords(other.name).includes(key))
        .sort((a, b) => hasHerPhone(b) - hasHerPhone(a) || sharedWords(b) - sharedWords(a));
}

/** The parts that a twin can pass on whole. One whose first field is empty has nothing to give. */
const PASSED_PARTS = [
    ["phone"],
    ["greeting"],
    BIRTHDAY,
    ["isNotCalledBack"],
    ...KEPT_SWITCHES.map((field) => [field]),
];

const filledParts = (twin) => PASSED_PARTS.filter(([field]) => twin[field]);

const markOf = (twin, part) => digestOf([part, part.map((field) => twin[field] ?? null)], 8);

/** The twin's `passedOn` once each of her parts has been given or dropped. */
export const passedOn = (twin) =>
    filledParts(twin)
        .map((part) => markOf(twin, part))
        .join(" ");

/** The parts that reached the twin after that, from a phone that didn't know of the join. */
export const lateParts = (twin) =>
    filledParts(twin).filter((part) => !String(twin.passedOn).includes(markOf(twin, part)));

export const hasMoreToGive = (kept, twin) =>
    joinedNotes(kept, twin) !== (kept.notes ?? "") || lateParts(twin).length > 0;

/**
 * The client that each twin's id leads to. A client among `deletedIds` was deleted by someone who didn't know of her
 * twins, so she leads back to the first of them. Of a circle, the least id that isn't deleted leads to itself.
 */
export function keptClients(twins, deletedIds) {
    const next = new Map(twins.map(({ id, joinedTo }) => [id, joinedTo]));
    for (const deletedId of deletedIds)
        next.set(
            deletedId,
            twins
                .filter(({ joinedTo }) => joinedTo === deletedId)
                .map(({ id }) => id)
                .sort()[0],
        );
    function follow(id, path) {
        if (path.includes(id))
            return path
                .slice(path.indexOf(id))
                .sort()
                .find((each) => !deletedIds.includes(each));
        return next.has(id) ? follow(next.get(id), [...path, id]) : id;
    }
    return new Map([...next.keys()].map((id) => [id, follow(id, [])]));
}
