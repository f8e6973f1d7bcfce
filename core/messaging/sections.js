// The sections of Para enviar, each described once, in their order on the screen.
// - `isDue`: its rows wait to be sent. She can skip them, or turn the section off.
// - `isCounted`: its rows are in the badge.
// - `isSoon`: all of it concerns today or tomorrow.
// - `isForSpareTime`: she is up to date even while it has rows.
import { ascending } from "../lists.js";

export const SECTIONS = {
    notices: { title: "Avisos", isDue: true, isCounted: true },
    replies: { title: "Respostas", isDue: true, isCounted: true },
    reminders: { title: "Lembretes", isDue: true, isCounted: true, isSoon: true },
    birthdays: { title: "Aniversários", isDue: true, isCounted: true, isSoon: true },
    charges: { title: "Cobranças", isDue: true, isCounted: true },
    declined: { title: "Não vão poder", isCounted: true },
    thanks: { title: "Agradecimentos", isDue: true },
    awaitingAnswer: { title: "Aguardando resposta" },
    awaitingPayment: { title: "Aguardando pagamento" },
    callBacks: { title: "Hora de voltar", isDue: true, isForSpareTime: true },
    skipped: { title: "Puladas" },
    done: { title: "Feitas hoje" },
};

/**
 * The sections that have rows, as `{ key, id, title, data }`. What concerns today or tomorrow comes first, so a
 * counted section may be in two parts. `isSoon(row)` tells which part a row is in.
 */
export function arrange(rowsOf, isSoon) {
    const parts = Object.entries(SECTIONS).map(([id, section]) => {
        const rows = rowsOf(id);
        const soon = new Set(section.isSoon ? rows : rows.filter((row) => section.isCounted && isSoon(row)));
        const title = soon.size > 0 ? `${section.title} de outros dias` : section.title;
        return [
            { ...section, id, key: `${id} soon`, data: [...soon] },
            { ...section, id, key: id, title, data: rows.filter((row) => !soon.has(row)) },
        ];
    });
    return [...parts.map(([soon]) => soon), ...parts.map(([, later]) => later)].filter(
        ({ data }) => data.length > 0,
    );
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
