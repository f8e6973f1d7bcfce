import { hourWords } from "../../core/dateWords";
import { bookingLink, isLocalAddress } from "../../core/links";
import { instantAt } from "../../core/time";
import * as edits from "../../data/edits/setup";
import { hasParked } from "../../data/incoming";
import { serverUrl } from "../../device/serverAddress";
import { actionOf, useSetup } from "../runtime/book";
import { salonClock } from "../runtime/clock";
import { confirm } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

export const openBusiness = actionOf(edits.openBusiness);
export const updateBusiness = actionOf(edits.updateBusiness);
export const saveHours = actionOf(edits.saveHours);

/** Bookings are instants, so another zone shows each at another hour. Resolves to whether she accepts that. */
export async function confirmZone(newZone) {
    const { zone, today } = salonClock();
    const example = instantAt(zone, today, "14:00");
    const [before, after] = [zone, newZone].map((each) => hourWords(each, example));
    if (before === after) return true;
    return confirm(
        "Mudar o fuso horário?",
        `Todos os agendamentos e bloqueios mudam de hora na agenda e nas mensagens: o que está às ${before} passa para ${after}. As clientes não são avisadas, e o seu expediente continua igual.`,
        "Mudar o fuso",
    );
}

/** `link` is null until the server has given the business its slug. */
export function useBookingLink() {
    const { bookingSlug } = useSetup().business;
    return {
        link: bookingSlug ? bookingLink(serverUrl, bookingSlug) : null,
        isLocal: isLocalAddress(serverUrl),
    };
}

/** Whether records from a newer release are waiting to be read. */
export const useNeedsUpdate = () => useQuery(hasParked);
