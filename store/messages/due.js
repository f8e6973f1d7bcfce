import { readDueList } from "../../data/queries/due";
import { useSalonClock } from "../runtime/clock";
import { forgetLastAction } from "../runtime/lastAction";
import { preferences, setPreferences, usePreferences } from "../runtime/preferences";
import { choose } from "../runtime/sheets";
import { useLateQuery, useQuery } from "../runtime/useQuery";
import { skipMessages } from "./send";

function useDueChoices() {
    const { zone, now } = useSalonClock();
    const remindThrough = usePreferences((state) => state.remindThrough);
    const sectionsOff = usePreferences((state) => state.sectionsOff);
    return { zone, now, remindThrough, sectionsOff };
}

export const useDueList = () => useQuery(readDueList, useDueChoices());

/** The tab's badge. Reading it also leaves the list at hand for when she opens the tab. */
export function useDueCount() {
    const { dueCount = 0, declinedCount = 0 } = useLateQuery(readDueList, useDueChoices()) ?? {};
    return dueCount + declinedCount;
}

function changeDesk(changes) {
    forgetLastAction();
    setPreferences(changes);
}

export const remindThrough = (date) => changeDesk({ remindThrough: date });

export const turnSectionOn = (id) =>
    changeDesk({ sectionsOff: preferences().sectionsOff.filter((each) => each !== id) });

export async function offerSectionOptions({ id, title, data }) {
    const action = await choose(title, "Uma seção desligada some desta lista até você ligá-la de novo.", [
        { label: `Pular todas (${data.length})`, value: () => skipMessages(data.map(({ draft }) => draft)) },
        {
            label: "Desligar esta seção",
            value: () => changeDesk({ sectionsOff: [...preferences().sectionsOff, id] }),
        },
    ]);
    await action?.();
}
