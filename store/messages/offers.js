// The messages that she can choose from: for a client, and of her free times.
import { addDays } from "../../core/calendar";
import { offersFor } from "../../core/messaging/offers";
import { freeDays, shortestVisit } from "../../core/slots";
import { spanOfDays } from "../../core/time";
import { busyOn, readOfferableDays } from "../../data/queries/freeTimes";
import { readSituation } from "../../data/queries/situation";
import { likelyTakers } from "../../data/queries/wishes";
import { syncNow } from "../account/sync";
import { currentSetup, useSetup } from "../runtime/book";
import { salonClock, shownClock, useSalonClock } from "../runtime/clock";
import { ask } from "../runtime/sheets";
import { readThen, useQuery } from "../runtime/useQuery";

const DAYS_OFFERED = 7;

/** "Mensagem". It is read first, so that the sheet is drawn once. */
export const offerMessages = (clientId, visitId) =>
    readThen(
        () => ask("messages", { clientId, visitId }),
        readOffers,
        { clientId, visitId },
        shortestVisit(currentSetup()),
        shownClock(),
    );

async function readOffers(sql, place, durationMin, clock) {
    const week = spanOfDays(clock.zone, clock.today, addDays(clock.today, DAYS_OFFERED - 1));
    const [situation, freeDays] = await Promise.all([
        readSituation(sql, place, clock),
        readOfferableDays(sql, { ...week, durationMin }, clock),
    ]);
    return situation && { ...situation, freeDays, clock };
}

function offerTimesIn(span) {
    // A request may have just taken one of them. The sheet doesn't wait, and follows whatever arrives.
    syncNow();
    return ask("freeTimes", { span });
}

export const offerFreeTimes = (dates) => offerTimesIn(spanOfDays(salonClock().zone, dates[0], dates.at(-1)));

/** The same, for only the time that these cancelled visits of one day held. */
export const offerFreedTime = (visits) => offerTimesIn({ from: visits[0].start, to: visits.at(-1).end });

/** `times` is `{ from, to, durationMin }`. */
export const useOfferableDays = (times) => useQuery(readOfferableDays, times, useSalonClock());

export const useLikelyTakers = (span, limit) => useQuery(likelyTakers, span, useSalonClock(), limit);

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
    const setup = useSetup();
    const situation = useQuery(readOffers, place, shortestVisit(setup), useSalonClock());
    return situation && offersFor(situation, setup.templates);
}
