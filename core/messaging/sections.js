// The sections of Para enviar, each described once, in their order on the screen.
// - `isDue`: its rows wait to be sent. She can skip them, or turn the section off.
// - `isCounted`: its rows are in the badge.
// - `isSoon`: all of it concerns today or tomorrow.
// - `isForSpareTime`: she is up to date even while it has rows.
import { ascending } from "../lists.js";

export const SECTIONS = {
    notices: { title: "Avisos", isDue: true, isCounted: true },
    replies: { title: "Respostas", isDue: true, isCounted: true },
    vacancies: { title: "Vagou", isDue: true, isCounted: true },
    reminders: { title: "Lembretes", isDue: true, isCounted: true, isSoon: true },
    birthdays: { title: "Aniversários", isDue: true, isCounted: true, isSoon: true },
    charges: { title: "Cobranças", isDue: true, isCounted: true },
    declined: { title: "Não vão poder", isCounted: true },
    lists: { title: "Listas", isDue: true },
    thanks: { title: "Agradecimentos", isDue: true },
    awaitingAnswer: { title: "Aguardando resposta" },
    awaitingPayment: { title: "Aguardando pagamento" },
    callBacks: { title: "Hora de voltar", isDue: true, isForSpareTime: true },
    skipped: { title: "Puladas" },
    done: { title: "Feitas hoje" },
};

/** A section as its two parts: what `isSoon`, which concerns today or tomorrow and so comes first, and the rest. */
export function partsOfSection(id, rows, isSoon, unread = 0) {
    const section = { ...SECTIONS[id], id };
    const soon = new Set(section.isSoon ? rows : rows.filter((row) => section.isCounted && isSoon(row)));
    const title = soon.size > 0 ? `${section.title} (outros dias)` : section.title;
    return [
        { ...section, key: `${id} soon`, isSoon: true, unread: 0, data: [...soon] },
        { ...section, key: id, title, unread, data: rows.filter((row) => !soon.has(row)) },
    ];
}

/**
 * The sections with the row that she was about to send still first or, once it is done, the next of its section.
 * `head` has the keys of that `section` and `row`. Whatever an undo or a sync brings in goes after it.
 */
export function withHeadKept(sections, head) {
    const section = sections.find(({ key, isDue }) => isDue && key === head?.section);
    if (!section) return sections;
    const data = [...section.data].sort(ascending(({ key }) => key !== head.row));
    return [{ ...section, data }, ...sections.filter((each) => each !== section)];
}

/** Para enviar as it will be once `draft` is in the log, so that the next row needn't wait for the database. */
export function withoutDraft(list, draft) {
    const section = list.sections.find(({ isDue, data }) => isDue && data.some((row) => row.draft === draft));
    // Only the book knows what follows a section's last row.
    if (!section || section.data.length === 1) return list;
    const shorter = {
        ...section,
        data: section.data.filter((row) => row.draft !== draft),
        list: section.list && { ...section.list, sent: section.list.sent + 1 },
    };
    const counted = section.isCounted ? 1 : 0;
    return {
        ...list,
        sections: list.sections.map((each) => (each === section ? shorter : each)),
        dueCount: list.dueCount - counted,
        doneCount: list.doneCount + counted,
    };
}
