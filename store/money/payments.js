import { ownHolding } from "../../core/holdings";
import { formatMoney } from "../../core/money";
import { totalBalance } from "../../core/payments";
import { NAMELESS } from "../../core/visits";
import * as edits from "../../data/edits/payments";
import { writeUndoably } from "../runtime/book";
import { ask, choose } from "../runtime/sheets";

const idsOf = (visits) => visits.map(({ id }) => id);

export const receivePayment = (visits, payment) =>
    writeUndoably(
        `Você recebeu ${formatMoney(payment.amountCents)} de ${visits[0].client.name}`,
        edits.receivePayment,
        idsOf(visits),
        payment,
    );

/** Lowers the price until the visits lack only `amountCents`. */
export const giveDiscount = (visits, amountCents) =>
    writeUndoably(
        `Você deu ${formatMoney(totalBalance(visits) - amountCents)} de desconto para ${visits[0].client.name}`,
        edits.reprice,
        idsOf(visits),
        amountCents,
    );

/** Asks how, and how much. `amountCents` is what a charge asked for. Resolves to whether she marked it. */
export const markPaid = (visits, amountCents) =>
    ask("payment", {
        ids: idsOf(visits),
        amountCents,
        onPaid: (payment) => receivePayment(visits, payment),
        onForgiven: () => giveDiscount(visits, 0),
    });

export const removePayment = ({ id, cents }) =>
    writeUndoably(
        `Você removeu ${cents > 0 ? "o pagamento" : "a devolução"} de ${formatMoney(Math.abs(cents))}`,
        edits.removePayment,
        id,
    );

export const markChecked = ({ ids }) =>
    writeUndoably("Você manteve os dois valores", async (tx) => {
        for (const id of ids) await edits.markChecked(tx, id);
    });

export const askToAddCredit = ({ id, name }) =>
    ask("money", {
        title: "Adicionar crédito",
        message: `O que ${name} pagou adiantado. Ele paga os atendimentos sozinho, conforme você conclui.`,
        submit: { title: "Adicionar" },
        onSave: (money) =>
            writeUndoably(
                `${name} deixou ${formatMoney(money.amountCents)} de crédito`,
                edits.addCredit,
                id,
                money,
            ),
    });

const askToReturn = ({ name }, edit, id, sheet) =>
    ask("money", {
        submit: { title: "Devolver" },
        onSave: (money) =>
            writeUndoably(`Você devolveu ${formatMoney(money.amountCents)} para ${name}`, edit, id, money),
        ...sheet,
    });

export const askToReturnCredit = (client) =>
    askToReturn(client, edits.returnCredit, client.id, {
        title: "Devolver crédito",
        message: `${client.name} tem ${formatMoney(client.creditCents)} de crédito.`,
        amountCents: client.creditCents,
    });

export const askToRefund = ({ id, client, heldCents, status }) =>
    askToReturn(client, edits.refundVisit, id, {
        title: "Devolver valor",
        message: `Você recebeu ${formatMoney(heldCents)} de ${client.name} por este horário.`,
        amountCents: heldCents,
        mayStayOwed: status === "completed" && client.id !== NAMELESS.id,
    });

/**
 * What becomes of the money on a visit that is called off, deleted or `isGivenAway`, as `decideMoney` takes it; or
 * undefined when she backs out.
 */
export async function askAboutMoney(visit, title, isGivenAway) {
    const cents = ownHolding(visit, visit.payments);
    if (cents === 0) return "credit";
    return choose(title, `Você já recebeu ${formatMoney(cents)} de ${visit.client.name} por este horário.`, [
        { label: "Fica de crédito", value: "credit" },
        { label: "Fiquei com o valor", value: "kept" },
        { label: "Devolvi", value: "returned" },
        ...(isGivenAway ? [{ label: "Foi a outra pessoa que pagou", value: "passedOn" }] : []),
    ]);
}
