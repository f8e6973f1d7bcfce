import { ownHolding } from "../../core/holdings";
import { formatMoney } from "../../core/money";
import { creditToUse, isChargeable } from "../../core/payments";
import { toIso } from "../../core/time";
import { endOf, holdsTime } from "../../core/visits";
import * as edits from "../../data/edits/appointments";
import { logCalledOff } from "../../data/edits/messages";
import { recentClients, searchClients, usualServiceIds } from "../../data/queries/clients";
import { visitInContext } from "../../data/queries/situation";
import { visitsByIds } from "../../data/queries/visits";
import { settleNewClient } from "../clients/clients";
import { askAboutMoney } from "../money/payments";
import { currentSetup, writeBook, writeUndoably } from "../runtime/book";
import { shownClock, useSalonClock } from "../runtime/clock";
import { ask, confirm } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { readThen, useQuery } from "../runtime/useQuery";
import { confirmIfBlocked } from "./blocks";

/** As `visitInContext`; `visit` is null once it is deleted. */
export const useVisit = (id) => useQuery(visitInContext, id, useSalonClock()) ?? {};

export const withVisit = (id, show) => readThen(show, visitInContext, id, shownClock());

export const useVisits = (ids) => useQuery(visitsByIds, ids);

/** Books, or edits the visit `saved`. Resolves to its id, or to undefined when she backs out. */
export async function saveAppointment(fields, saved) {
    const { start, serviceIds } = { ...saved, ...fields };
    const end = endOf({ start, serviceIds }, currentSetup().services, saved);
    const takesNewTime = start !== saved?.start || end > saved.end;
    if (takesNewTime && !(await confirmIfBlocked({ start, end }))) return undefined;
    const client = fields.client && (await settleNewClient(fields.client));
    if (fields.client && !client) return undefined;
    const isGivenAway = saved && client && saved.clientId !== client.id;
    const money = isGivenAway
        ? await askAboutMoney(saved, "Passar o horário para outra pessoa?", true)
        : "credit";
    return money && writeBook(edits.saveAppointment, { ...fields, money, client, id: saved?.id });
}

/** "Voltar para agendado". A visit that had freed its time asks before it takes blocked time. */
export const reopenVisit = async (visit) =>
    (holdsTime(visit) || (await confirmIfBlocked(visit))) &&
    writeUndoably(
        `O horário de ${visit.client.name} voltou para a agenda`,
        edits.setStatus,
        visit.id,
        "scheduled",
    );

/** Concluir asks how the visit was paid, unless its own payments and her credit already cover it. */
export function completeVisit(visit) {
    const { name, creditCents } = visit.client;
    const complete = (words, how) =>
        writeUndoably(`Você concluiu ${name}${words}`, edits.completeVisit, visit.id, how);
    if (isChargeable(visit)) {
        return ask("payment", {
            ids: [visit.id],
            onPaid: (payment) => complete(` e recebeu ${formatMoney(payment.amountCents)}`, { payment }),
            onForgiven: () => complete(", com desconto", { isForgiven: true }),
            onOwing: () => complete(", que ainda não pagou"),
        });
    }
    const used = creditToUse(visit);
    const left = creditCents > used ? `sobram ${formatMoney(creditCents - used)}` : "ele acabou";
    return complete(used > 0 ? `. Pago com o crédito; ${left}` : "");
}

/** Asks about each visit's money, and then changes them all in one write, which one Desfazer takes back. */
async function callOff(visits, status, { question, words, isByClient }) {
    const fates = new Map();
    for (const visit of visits) {
        fates.set(visit.id, await askAboutMoney(visit, question));
        if (!fates.get(visit.id)) return false;
    }
    await writeUndoably(`${words} ${visits[0].client.name}`, async (tx) => {
        for (const [id, money] of fates) await edits.setStatus(tx, id, status, { money, isByClient });
    });
    return true;
}

/** For visits of one client. Resolves to whether they were cancelled. */
export const cancelVisits = (visits, isByClient) =>
    callOff(visits, "cancelled", {
        question: "Cancelar este horário?",
        words: "Você cancelou o horário de",
        isByClient,
    });

export const markMissed = (visit) =>
    callOff([visit], "no_show", { question: "Marcar a falta?", words: "Você marcou a falta de" });

export const askCancelReason = (visit) =>
    ask("reason", {
        kind: "cancellation",
        title: "Qual é o motivo?",
        submit: { title: "Salvar" },
        reason: visit.cancelReason,
        onSave: ({ reason }) => writeBook(edits.explainCancellation, visit.id, reason || null),
    });

export const markCancelledByClient = ({ id, client }) =>
    writeUndoably(`${client.name} desmarcou`, logCalledOff, id);

/** Resolves to whether the visit is gone: one whose money she keeps stays, as cancelled. */
export async function deleteVisit(visit) {
    const question = "Excluir este agendamento?";
    const money =
        ownHolding(visit, visit.payments) > 0
            ? await askAboutMoney(visit, question)
            : (await confirm(question, "Não dá para desfazer.", "Excluir")) && "credit";
    if (!money) return false;
    await writeBook(edits.deleteAppointment, visit.id, money);
    if (money === "kept") showToast("O horário está livre. O agendamento fica no histórico, com o valor.");
    return money !== "kept";
}

/** Whom the booking form offers: the matches for what she typed or, before that, the recent clients. */
const suggestedClients = (sql, typed, now, limit) =>
    typed.trim() ? searchClients(sql, typed, limit) : recentClients(sql, now, limit);

export const useSuggestedClients = (typed, limit) =>
    useQuery(suggestedClients, typed, toIso(useSalonClock().now), limit) ?? [];

export const useUsualServiceIds = (clientId) => useQuery(usualServiceIds, clientId);
