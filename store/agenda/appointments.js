import { formatMoney } from "../../core/money";
import { isChargeable, receivedOf } from "../../core/payments";
import { toIso } from "../../core/time";
import { endOf, holdsTime } from "../../core/visits";
import * as edits from "../../data/edits/appointments";
import { logCalledOff } from "../../data/edits/messages";
import { recentClients, searchClients, usualServiceIds } from "../../data/queries/clients";
import { visitInContext, visitsByIds } from "../../data/queries/visits";
import { askSamePerson } from "../clients/clients";
import { askAboutMoney } from "../money/payments";
import { actionOf, currentSetup, useZone, writeBook } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { ask, confirmThen } from "../runtime/sheets";
import { readThen, useQuery } from "../runtime/useQuery";
import { confirmIfBlocked } from "./blocks";

/** `{ visit, sameDay, namedWith }`; `visit` is null once it is deleted. */
export const useVisit = (id) => useQuery(visitInContext, id, useZone()) ?? {};

export const withVisit = (id, show) => readThen(show, visitInContext, id, currentSetup().business.timezone);

export const useVisits = (ids) => useQuery(visitsByIds, ids);

/** Books, or edits the visit `saved`. Resolves to its id, or to undefined when she backs out. */
export async function saveAppointment(fields, saved) {
    const { start, serviceIds } = { ...saved, ...fields };
    const end = endOf({ start, serviceIds }, currentSetup().services, saved);
    const takesNewTime = start !== saved?.start || end > saved.end;
    if (takesNewTime && !(await confirmIfBlocked({ start, end }))) return undefined;
    const sameAs = fields.client?.phone ? await askSamePerson(fields.client) : null;
    if (sameAs === undefined) return undefined;
    const client = sameAs ?? fields.client;
    const isGivenAway = saved && client && saved.clientId !== client.id;
    const money = isGivenAway ? await askAboutMoney(saved, "Passar o horário para outra pessoa?", true) : {};
    return money && writeBook(edits.saveAppointment, { ...fields, ...money, client, id: saved?.id });
}

const setStatus = (visit, status, details) => writeBook(edits.setStatus, visit.id, status, details);

/** "Voltar para agendado". A visit that had freed its time asks before it takes blocked time. */
export const reopenVisit = async (visit) =>
    (holdsTime(visit) || (await confirmIfBlocked(visit))) && setStatus(visit, "scheduled");

export function completeVisit(visit) {
    const complete = (payment) => setStatus(visit, "completed", { payment });
    return isChargeable(visit)
        ? ask("payment", { ids: [visit.id], onPaid: complete, onOwing: complete })
        : complete();
}

async function callOff(visit, status, question, details) {
    const money = await askAboutMoney(visit, question);
    if (money) await setStatus(visit, status, { ...money, ...details });
    return Boolean(money);
}

/** Resolves to whether it was cancelled. */
export const cancelVisit = (visit, isByClient) =>
    callOff(visit, "cancelled", "Cancelar este horário?", { isByClient });

export const markMissed = (visit) => callOff(visit, "no_show", "Marcar a falta?");

export const askCancelReason = (visit) =>
    ask("reason", {
        kind: "cancellation",
        title: "Qual é o motivo?",
        submit: { title: "Salvar" },
        reason: visit.cancelReason,
        onSave: ({ reason }) => writeBook(edits.explainCancellation, visit.id, reason || null),
    });

export const markCancelledByClient = actionOf(logCalledOff);

export const deleteVisit = (visit) =>
    confirmThen(
        [
            "Excluir este agendamento?",
            receivedOf(visit) > 0
                ? `Você já recebeu ${formatMoney(receivedOf(visit))} por ele, e o valor sai dos relatórios.`
                : "Não dá para desfazer.",
            "Excluir",
        ],
        () => writeBook(edits.deleteAppointment, visit.id),
    );

/** Whom the booking form offers: the matches for what she typed or, before that, the recent clients. */
const suggestedClients = (sql, typed, now, limit) =>
    typed.trim() ? searchClients(sql, typed, limit) : recentClients(sql, now, limit);

export const useSuggestedClients = (typed, limit) =>
    useQuery(suggestedClients, typed, toIso(useSalonClock().now), limit) ?? [];

export const useUsualServiceIds = (clientId) => useQuery(usualServiceIds, clientId);
