import { create } from "zustand";
import { withoutDraft } from "../../core/messaging/sections";
import { readDueList, ROWS_READ } from "../../data/queries/due";
import { readBook } from "../runtime/book";
import { shownClock, useSalonClock } from "../runtime/clock";
import { forgetLastAction } from "../runtime/lastAction";
import { preferences, usePreferences } from "../runtime/preferences";
import { choose } from "../runtime/sheets";
import { useLateQuery, useQuery } from "../runtime/useQuery";
import { setAlertPreferences } from "./alerts";
import { endList } from "./messageLists";
import { useDraftBeingLogged } from "./messageLog";
import { skipMessages } from "./send";

const useRowsRead = create(() => ROWS_READ);

export const readMoreRows = () => useRowsRead.setState((rows) => rows * 3, true);

export const readFewRows = () => useRowsRead.setState(ROWS_READ, true);

function useDueChoices() {
    const { zone, now } = useSalonClock();
    const remindThrough = usePreferences((state) => state.remindThrough);
    const sectionsOff = usePreferences((state) => state.sectionsOff);
    return { zone, now, remindThrough, sectionsOff, rowsRead: useRowsRead() };
}

export function useDueList() {
    const list = useQuery(readDueList, useDueChoices());
    const draft = useDraftBeingLogged();
    return list && draft ? withoutDraft(list, draft) : list;
}

/** The tab's badge. Reading it also leaves the list at hand for when she opens the tab. */
export function useDueCount() {
    const { dueCount = 0, declinedCount = 0 } = useLateQuery(readDueList, useDueChoices()) ?? {};
    return dueCount + declinedCount;
}

function changeDesk(changes) {
    forgetLastAction();
    setAlertPreferences(changes);
}

export const remindThrough = (date) => changeDesk({ remindThrough: date });

export const turnSectionOn = (id) =>
    changeDesk({ sectionsOff: preferences().sectionsOff.filter((each) => each !== id) });

async function skipSection({ key, data, unread }) {
    const choices = { ...preferences(), ...shownClock(), rowsRead: data.length + unread };
    const rows =
        unread > 0
            ? (await readBook(readDueList, choices)).sections.find((each) => each.key === key).data
            : data;
    await skipMessages(rows.map(({ draft }) => draft));
}

export async function offerSectionOptions(section) {
    const { id, title, data, unread, list } = section;
    const turnOff = () => changeDesk({ sectionsOff: [...preferences().sectionsOff, id] });
    const action = await (list
        ? choose(title, list.leftOut ? `Ficaram de fora: ${list.leftOut}.` : null, [
              { label: "Encerrar a lista", value: () => endList(list) },
          ])
        : choose(title, "Uma seção desligada some desta lista até você ligá-la de novo.", [
              { label: `Pular todas (${data.length + unread})`, value: () => skipSection(section) },
              { label: "Desligar esta seção", value: turnOff },
          ]));
    await action?.();
}
