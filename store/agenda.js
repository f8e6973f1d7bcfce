import { useMemo } from "react";
import { agendaDay } from "../core/agenda";
import { weekOf } from "../core/calendar";
import { spanOfDays, toIso } from "../core/time";
import { blocksDuring } from "../data/queries/blocks";
import { openTotals, openVisits } from "../data/queries/openVisits";
import { visitsDuring } from "../data/queries/visits";
import { useSetup } from "./book";
import { useSalonClock } from "./clock";
import { usePendingRequests } from "./requests";
import { usePagedQuery, useQuery } from "./useQuery";

async function readWeek(sql, zone, dates) {
    const span = spanOfDays(zone, dates[0], dates[6]);
    return { dates, visits: await visitsDuring(sql, span), blocks: await blocksDuring(sql, span) };
}

/** The seven agenda days around `date`. The week is read at once, so that changing the day reads nothing. */
export function useAgendaWeek(date) {
    const { business, hours } = useSetup();
    const { zone, now } = useSalonClock();
    const week = useQuery(readWeek, zone, weekOf(date));
    const requests = usePendingRequests();
    return useMemo(
        () =>
            requests &&
            week?.dates.map((each) =>
                agendaDay({
                    business,
                    hours,
                    visits: week.visits,
                    blocks: week.blocks,
                    requests,
                    date: each,
                    now,
                }),
            ),
        [week, requests, business, hours, now],
    );
}

export const useOpenTotals = () => useQuery(openTotals, toIso(useSalonClock().now));

export const useOpenVisits = () => usePagedQuery(openVisits, toIso(useSalonClock().now));
