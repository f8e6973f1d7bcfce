import { answerOf } from "../../core/answers";
import { isOwing, paymentWords } from "../../core/payments";
import { STATUS_LABELS } from "../../core/visits";
import { statusTones } from "../../theme";

/** What is worth saying about a visit, most pressing first, as `{ words, tone }`. Being scheduled goes without saying. */
export function visitMarks({ visit, now, clash, isBlocked, isReminded, isOpen }) {
    const answer = isOpen ? null : answerOf(visit);
    return [
        clash && { words: `Conflito com ${clash.client.name}`, tone: "danger" },
        isBlocked && !isOpen && { words: "No bloqueio", tone: "danger" },
        isOpen && { words: "Para concluir", tone: "warning" },
        visit.status !== "scheduled" && {
            words: STATUS_LABELS[visit.status],
            tone: statusTones[visit.status],
        },
        answer === true && { words: "Confirmou", tone: "good" },
        answer === false && { words: "Não vai poder", tone: "danger" },
        answer === null && isReminded && { words: "Sem resposta", tone: "warning" },
        (isOwing(visit) || visit.heldCents > 0) && {
            words: paymentWords(visit, now),
            tone: isOwing(visit) ? "warning" : "good",
        },
    ].filter(Boolean);
}
