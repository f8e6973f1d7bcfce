import { useMemo } from "react";
import { agendaDay } from "../../core/agenda";
import { addDays, daysFrom, weekOf } from "../../core/calendar";
import { isWished } from "../../core/messaging/vacancies";
import { freeDays, shortestVisit } from "../../core/slots";
import { instantAt, spanOfDays, toIso } from "../../core/time";
import { blocksDuring } from "../../data/queries/blocks";
import { busyOn } from "../../data/queries/freeTimes";
import { openTotals, openVisits } from "../../data/queries/openVisits";
import { hasAnyVisit, visitsDuring } from "../../data/queries/visits";
import { wishesOn } from "../../data/queries/wishes";
import { currentSetup, readBook, useSetup } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { usePagedQuery, useQuery, useReadAhead } from "../runtime/useQuery";
import { usePendingRequests } from "./requests";

async function readWeek(sql, zone, dates) {
    const span = spanOfDays(zone, dates[0], dates[6]);
    const [visits, blocks, wishes] = await Promise.all([
        visitsDuring(sql, span),
        blocksDuring(sql, span),
        wishesOn(sql, zone, dates[0], dates[6]),
    ]);
    return { dates, visits, blocks, wishes };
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
                    ...week,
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

/** Where the booking form opens: on the first free time of `date` or, with `orLater`, of the days after it. For a `wish`, one that suits it. */
export async function suggestStart(date, { orLater, wish }) {
    const [setup, clock] = [currentSetup(), salonClock()];
    const dates = daysFrom(date, orLater ? DAYS_SEARCHED : 1);
    const busy = await readBook(busyOn, dates, clock);
    const free = freeDays({
        ...setup,
        busy,
        dates,
        now: clock.now,
        durationMin: wish?.service.durationMin ?? shortestVisit(setup),
    });
    return (
        free.flatMap(({ slots }) => slots).find((start) => !wish || isWished(wish, start, clock.zone)) ??
        instantAt(clock.zone, date, "09:00")
    );
}
