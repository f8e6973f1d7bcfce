import { useMemo } from "react";
import { agendaDay } from "../core/agenda";
import { weekOf } from "../core/calendar";
import { formatMoney } from "../core/money";
import { spanOfDays } from "../core/time";
import { isChargeable, isPaid } from "../core/visits";
import * as edits from "../data/edits/appointments";
import { visitInItsDay, visitsDuring } from "../data/queries/visits";
import { useSetup, useZone, writeBook } from "./book";
import { askSamePerson } from "./clients";
import { useSalonClock } from "./clock";
import { askPayment, STILL_OWING } from "./payments";
import { usePendingRequests } from "./requests";
import { confirm, confirmThen } from "./sheets";
import { useQuery } from "./useQuery";

const readWeek = async (sql, zone, dates) => ({
    dates,
    visits: await visitsDuring(sql, spanOfDays(zone, dates[0], dates[6])),
});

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
                agendaDay({ business, hours, visits: week.visits, requests, date: each, now }),
            ),
        [week, requests, business, hours, now],
    );
}

/** `{ visit, sameDay }`; `visit` is null once it is deleted. */
export const useVisit = (id) => useQuery(visitInItsDay, id, useZone()) ?? {};

/** Resolves to `{ id, isNewTime }`, or to undefined when she backs out of "É a mesma pessoa?". */
export async function saveAppointment(appointment) {
    const sameAs = appointment.client.id ? null : await askSamePerson(appointment.client);
    if (sameAs === undefined) return undefined;
    return writeBook(edits.saveAppointment, { ...appointment, client: sameAs ?? appointment.client });
}

export const setStatus = (visit, status, payment) => writeBook(edits.setStatus, visit.id, status, payment);

export async function completeVisit(visit) {
    if (!isChargeable(visit)) return setStatus(visit, "completed");
    const payment = await askPayment([visit], { mayOwe: true });
    return payment && setStatus(visit, "completed", payment === STILL_OWING ? undefined : payment);
}

const paidWarning = (visit) =>
    `Ele já foi pago (${formatMoney(visit.priceCents)}), e o valor não entrará nos relatórios.`;

export async function cancelVisit(visit) {
    if (isPaid(visit) && !(await confirm("Cancelar este horário?", paidWarning(visit), "Cancelar horário")))
        return;
    await setStatus(visit, "cancelled");
}

export const deleteVisit = (visit) =>
    confirmThen(
        [
            "Excluir este agendamento?",
            isPaid(visit) ? paidWarning(visit) : "Não dá para desfazer.",
            "Excluir",
        ],
        () => writeBook(edits.deleteAppointment, visit.id),
    );
