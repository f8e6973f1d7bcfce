import { useNavigation } from "@react-navigation/native";
import { addDays } from "../../core/calendar";
import { dateIn, instantAt, timeIn } from "../../core/time";
import { visitTotals } from "../../core/visits";
import { showOnAgenda } from "../../store/agenda/agendaPlace";
import { saveAppointment } from "../../store/agenda/booking";
import { useSetup } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";
import { ask } from "../../store/runtime/sheets";

/** Goes to the agenda's day of a visit that was just booked, where its confirmation is offered. */
export function useShowBooked() {
    const navigation = useNavigation();
    const { zone } = useSalonClock();
    return (bookedId, start) => {
        showOnAgenda({ date: dateIn(zone, start), view: "day", bookedId });
        // Naming the tab draws every navigator a second time, so it is named only when another is open.
        const isOnAgenda = !navigation.getState().routes[0].state?.index;
        navigation.popTo("Tabs", isOnAgenda ? undefined : { screen: "Agenda" });
    };
}

/** "Agendar a próxima": the same client, and the services that she still offers, at today's prices. */
export function useBookNext() {
    const navigation = useNavigation();
    const { services } = useSetup();
    const { zone, today } = useSalonClock();
    const showBooked = useShowBooked();
    return async (visit) => {
        const chosen = await ask("nextVisit", { visit });
        if (!chosen) return undefined;
        const { serviceIds, everyWeeks } = chosen;
        const start = chosen.start ?? instantAt(zone, addDays(today, 7), timeIn(zone, visit.start));
        const next = {
            client: visit.client,
            serviceIds,
            start,
            everyWeeks,
            priceCents: visitTotals(serviceIds, services).priceCents,
        };
        if (!chosen.start) return navigation.navigate("AppointmentForm", next);
        const id = await saveAppointment(next);
        return id && showBooked(id, start);
    };
}
