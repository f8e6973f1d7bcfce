// A salon's templates: one for each kind that has default words, and her own. Each is `{ id, kind, name, body }`.
// A default stays here until she edits or deletes it, under an id that is the same on all her phones.
import { ascending } from "../lists.js";
import { fold } from "../text.js";
import { toClient } from "./drafts.js";
import { labelOf, MESSAGE_KINDS } from "./kinds.js";

const starter = (id, name, body) => ({ id: `template-own-${id}`, kind: "own", name, body });

export const LINK_TEMPLATE = starter(
    "link",
    "Link de agendamento",
    "Oi, {client}! Quer marcar um horário? É só me chamar por aqui 😊\nSe preferir, escolha o seu pelo link: {link}",
);

export const DEFAULT_TEMPLATES = [
    ...Object.entries(MESSAGE_KINDS)
        .filter(([, { body }]) => body)
        .map(([kind, { body }]) => ({ id: `template-${kind}`, kind, body })),
    starter("late", "Atraso", "Oi, {client}! Vou atrasar uns 15 minutinhos, me desculpa. Já já te atendo 🙏"),
    starter(
        "address",
        "Endereço",
        "Oi, {client}! O endereço é: {address}\nQualquer dúvida no caminho, me chama 😊",
    ),
    starter(
        "care",
        "Cuidados",
        "Oi, {client}! Para o resultado durar mais, evite água muito quente e produtos fortes nas primeiras 24 horas. Qualquer dúvida, me chama 😊",
    ),
    LINK_TEMPLATE,
];

export const isOwn = ({ kind }) => kind === "own";

/** `stored` are the book's templates, the last written last. */
export function templatesFrom(stored, deletedIds) {
    const storedFor = (usual) =>
        stored.findLast(({ id, kind }) => (isOwn(usual) ? id === usual.id : kind === usual.kind));
    const usual = DEFAULT_TEMPLATES.filter((each) => !(isOwn(each) && deletedIds.includes(each.id)));
    const added = stored.filter((each) => isOwn(each) && !usual.some(({ id }) => id === each.id));
    return [
        ...added.sort(ascending((each) => fold(labelOf(each)))),
        ...usual.map((each) => storedFor(each) ?? each),
    ];
}

/** A draft of her own template carries it; "Só abrir a conversa" has none. */
export const templateOf = (draft, templates) =>
    draft.template ?? templates.find(({ kind }) => kind === draft.kind) ?? { kind: draft.kind, body: "" };

export const ownDraft = (template, client, visit) => ({
    ...toClient("own", client, visit ? [visit] : []),
    template,
});
