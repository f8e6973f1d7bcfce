import { bookingLink, isLocalAddress } from "../core/links";
import * as edits from "../data/edits/setup";
import { hasParked } from "../data/incoming";
import { serverUrl } from "../device/serverAddress";
import { actionOf, useSetup, writeBook } from "./book";
import { confirmThen } from "./sheets";
import { useQuery } from "./useQuery";

export const openBusiness = actionOf(edits.openBusiness);
export const updateBusiness = actionOf(edits.updateBusiness);
export const saveHours = actionOf(edits.saveHours);
export const saveService = actionOf(edits.saveService);

export const useActiveServices = () => useSetup().services.filter((service) => service.active);

export const removeService = ({ id, name }) =>
    confirmThen(
        [`Excluir ${name}?`, "Os agendamentos com este serviço continuam como estão.", "Excluir"],
        () => writeBook(edits.removeService, id),
    );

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
