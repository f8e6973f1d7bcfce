// Where the agenda is open. As a route's params, each step would draw every navigator again.
import { create } from "zustand";
import { salonClock } from "../runtime/clock";

/** With no `date` it is on today. `bookedId` is the visit whose confirmation is on offer. */
export const useAgendaPlace = create(() => ({ date: undefined, view: "day", bookedId: undefined }));

export function showOnAgenda(changes) {
    const place = { ...useAgendaPlace.getState(), bookedId: undefined, ...changes };
    // Today is never kept as a date, so that the agenda follows it across midnight.
    useAgendaPlace.setState({ ...place, date: place.date === salonClock().today ? undefined : place.date });
}

export const showDay = (date) => showOnAgenda({ date, view: "day" });

export const resetAgendaPlace = () => useAgendaPlace.setState(useAgendaPlace.getInitialState());
