import { ownHolding } from "../../core/holdings";
import { formatMoney } from "../../core/money";
import { creditToUse, isChargeable } from "../../core/payments";
import { holdsTime, NAMELESS } from "../../core/visits";
import * as edits from "../../data/edits/appointments";
import { logCalledOff } from "../../data/edits/messages";
import { deleteNamelessVisit } from "../../data/edits/walkIns";
import { visitInContext } from "../../data/queries/situation";
import { visitsByIds } from "../../data/queries/visits";
import { askAboutMoney } from "../money/payments";
import { currentSetup, writeBook, writeUndoably } from "../runtime/book";
import { shownClock, useSalonClock } from "../runtime/clock";
import { ask, choose, confirm, confirmThen } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { readThen, useQuery } from "../runtime/useQuery";
import { confirmIfBlocked } from "./blocks";
import { askHowMany, cancelFollowing, deleteFollowing } from "./series";

/** As `visitInContext`; `visit` is null once it is deleted. */
export const useVisit = (id) => useQuery(visitInContext, id, useSalonClock()) ?? {};

export const withVisit = (id, show) => readThen(show, visitInContext, id, shownClock());

export const useVisits = (ids) => useQuery(visitsByIds, ids);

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
export async function cancelVisits(visits, isByClient) {
    const question = "Cancelar este horário?";
    const howMany = visits.length === 1 ? await askHowMany(visits[0], question) : "one";
    if (howMany === "following") return cancelFollowing(visits[0], isByClient).then(() => true);
    return (
        howMany && callOff(visits, "cancelled", { question, words: "Você cancelou o horário de", isByClient })
    );
}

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

/** For a Cancelamento that she needn't send, since the client called its visits off herself. */
export const markCancelledByClient = ({ visits, client }) =>
    writeUndoably(`${client.name} desmarcou`, async (tx) => {
        for (const { id } of visits.filter(({ clientId }) => clientId === client.id))
            await logCalledOff(tx, id);
    });

export async function addDoneService({ id, serviceIds }) {
    const others = currentSetup().services.filter(
        (service) => service.active && !serviceIds.includes(service.id),
    );
    const service = await choose(
        "Qual serviço?",
        others.length > 0 ? "O valor aumenta, e o horário fica igual." : "Não há outro serviço cadastrado.",
        others.map((each) => ({ label: `${each.name} · ${formatMoney(each.priceCents)}`, value: each })),
    );
    if (service) await writeUndoably(`Você adicionou ${service.name}`, edits.addDoneService, id, service.id);
}

/** Resolves to whether the visit is gone: one whose money she keeps stays, as cancelled. */
export async function deleteVisit(visit) {
    const question = "Excluir este agendamento?";
    if (visit.clientId === NAMELESS.id)
        return confirmThen([question, "O pagamento também sai das finanças.", "Excluir"], () =>
            writeBook(deleteNamelessVisit, visit.id),
        );
    const howMany = await askHowMany(visit, question);
    if (howMany !== "one") return howMany && deleteFollowing(visit);
    const money =
        ownHolding(visit, visit.payments) > 0
            ? await askAboutMoney(visit, question)
            : (await confirm(question, "Não dá para desfazer.", "Excluir")) && "credit";
    if (!money) return false;
    await writeBook(edits.deleteAppointment, visit.id, money);
    if (money === "kept") showToast("O horário está livre. O agendamento fica no histórico, com o valor.");
    return money !== "kept";
}
