import { readDueList } from "../data/queries/due";
import { useSalonClock } from "./clock";
import { setPreferences, usePreferences } from "./preferences";
import { useQuery } from "./useQuery";

export function useDueList() {
    const { zone, now } = useSalonClock();
    const remindThrough = usePreferences((state) => state.remindThrough);
    return useQuery(readDueList, { zone, now, remindThrough });
}

export const remindThrough = (date) => setPreferences({ remindThrough: date });
