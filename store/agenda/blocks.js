import { blockTitle, blockWords } from "../../core/blocks";
import * as edits from "../../data/edits/blocks";
import { blocksDuring, visitsUnder } from "../../data/queries/blocks";
import { requestsUnder } from "../../data/queries/requests";
import { currentSetup, readBook, writeBook } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { ask, choose, confirmThen } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

export const useVisitsUnder = ({ start, end }) =>
    useQuery(visitsUnder, { start, end }, useSalonClock().now) ?? [];

/** Asks first about the visits and requests under its `span`, if that is given. Resolves to `{ isDayOff }`, or to undefined when she backs out. */
export async function saveBlock(block) {
    const under = (query) => (block.span ? readBook(query, block.span, Date.now()) : []);
    const [visits, requests] = [await under(visitsUnder), await under(requestsUnder)];
    if (visits.length + requests.length > 0) {
        const [visitIds, requestIds] = [visits, requests].map((records) => records.map(({ id }) => id));
        const isDayOff = await ask("dayOff", {
            visits,
            requests,
            onSave: ({ reason }) => writeBook(edits.callOffDay, block, { visitIds, requestIds, reason }),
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

/** Resolves to whether a visit may take this time: it asks when that meets a block. */
export async function confirmIfBlocked({ start, end }) {
    const [block] = await readBook(blocksDuring, { from: start, to: end });
    if (!block) return true;
    return choose(
        "Agendar em horário bloqueado?",
        `${blockTitle(block)}: ${blockWords(block, currentSetup().business.timezone)}.`,
        [
            { label: "Agendar mesmo assim", value: true, kind: "primary" },
            { label: "Voltar", value: false },
        ],
    );
}
