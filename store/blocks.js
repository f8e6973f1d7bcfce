import * as edits from "../data/edits/blocks";
import { visitsUnder } from "../data/queries/blocks";
import { readBook, writeBook } from "./book";
import { ask, confirmThen } from "./sheets";

/** Asks first about the visits under a new `span`. Resolves to `{ isDayOff }`, or to undefined when she backs out. */
export async function saveBlock(block) {
    const visits = block.span ? await readBook(visitsUnder, block.span, Date.now()) : [];
    if (visits.length > 0) {
        const visitIds = visits.map(({ id }) => id);
        const isDayOff = await ask("dayOff", {
            visits,
            onSave: ({ reason }) => writeBook(edits.callOffDay, block, { visitIds, reason }),
        });
        if (isDayOff === undefined) return undefined;
        if (isDayOff) return { isDayOff };
    }
    await writeBook(edits.saveBlock, block);
    return { isDayOff: false };
}

export const deleteBlock = ({ id }) =>
    confirmThen(
        [
            "Remover este bloqueio?",
            "Os horários voltam a ficar livres. O que foi desmarcado continua desmarcado.",
            "Remover",
        ],
        () => writeBook(edits.deleteBlock, id),
    );
