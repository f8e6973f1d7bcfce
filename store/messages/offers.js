// The messages that she can choose from: for a client, and of her free times.
import { daysFrom } from "../../core/calendar";
import { offersFor } from "../../core/messaging/offers";
import { freeDays, shortestVisit } from "../../core/slots";
import { dateIn } from "../../core/time";
import { busyOn } from "../../data/queries/freeTimes";
import { readSituation } from "../../data/queries/situation";
import { useSetup } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { ask } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

const DAYS_OFFERED = 7;

export const offerMessages = (clientId, visitId) => ask("messages", { clientId, visitId });

export const offerFreeTimes = (dates) => ask("freeTimes", { dates });

/** The same, for only the time that these cancelled visits of one day held. */
export const offerFreedTime = (visits) =>
    ask("freeTimes", {
        dates: [dateIn(salonClock().zone, visits[0].start)],
        within: visits.map(({ start, end }) => ({ start, end })),
    });

export const useBusy = (dates) => useQuery(busyOn, dates, useSalonClock());

/** Her free times on `dates` for `durationMin`, or for her shortest service. The visit `exceptId` takes up none. */
export function useFreeDays(dates, durationMin, exceptId) {
    const setup = useSetup();
    const { now } = useSalonClock();
    const busy = useBusy(dates)?.filter(({ id }) => id !== exceptId);
    return busy && freeDays({ ...setup, busy, dates, now, durationMin: durationMin || shortestVisit(setup) });
}

/** The drafts for "Mensagem": undefined while they are read, and null once the client or the visit is gone. */
export function useOffers(place) {
    const clock = useSalonClock();
    const { templates } = useSetup();
    const situation = useQuery(readSituation, place, clock);
    const days = useFreeDays(daysFrom(clock.today, DAYS_OFFERED));
    if (situation === undefined || !days) return undefined;
    return situation && offersFor({ ...situation, freeDays: days, clock }, templates);
}
