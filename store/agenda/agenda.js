import { useMemo } from "react";
import { agendaDay } from "../../core/agenda";
import { addDays, daysFrom, weekOf } from "../../core/calendar";
import { freeDays, shortestVisit } from "../../core/slots";
import { instantAt, spanOfDays, toIso } from "../../core/time";
import { blocksDuring } from "../../data/queries/blocks";
import { busyOn } from "../../data/queries/freeTimes";
import { openTotals, openVisits } from "../../data/queries/openVisits";
import { hasAnyVisit, visitsDuring } from "../../data/queries/visits";
import { currentSetup, readBook, useSetup } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { usePagedQuery, useQuery, useReadAhead } from "../runtime/useQuery";
import { usePendingRequests } from "./requests";

async function readWeek(sql, zone, dates) {
    const span = spanOfDays(zone, dates[0], dates[6]);
    const [visits, blocks] = await Promise.all([visitsDuring(sql, span), blocksDuring(sql, span)]);
    return { dates, visits, blocks };
}

/** The seven agenda days around `date`. The week is read at once, and its neighbours ahead, so that a step reads nothing. */
export function useAgendaWeek(date) {
    const { business, hours } = useSetup();
    const { zone, now } = useSalonClock();
    const week = useQuery(readWeek, zone, weekOf(date));
    useReadAhead(readWeek, zone, weekOf(addDays(date, -7)));
    useReadAhead(readWeek, zone, weekOf(addDays(date, 7)));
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

/** Whether she has yet to book anyone. */
export const useIsNewBook = () => useQuery(hasAnyVisit) === false;

const DAYS_SEARCHED = 14;

/** Where the booking form opens: on the first free time of `date` or, with `orLater`, of the days after it. */
export async function suggestStart(date, { orLater }) {
    const [setup, clock] = [currentSetup(), salonClock()];
    const dates = daysFrom(date, orLater ? DAYS_SEARCHED : 1);
    const busy = await readBook(busyOn, dates, clock);
    const free = freeDays({ ...setup, busy, dates, now: clock.now, durationMin: shortestVisit(setup) });
    return free.flatMap(({ slots }) => slots)[0] ?? instantAt(clock.zone, date, "09:00");
}
