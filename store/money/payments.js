import { formatMoney } from "../../core/money";
import { receivedOf } from "../../core/payments";
import * as edits from "../../data/edits/payments";
import { updateBusiness } from "../../data/edits/setup";
import { recordMessage } from "../messages/messageLog";
import { actionOf, currentSetup, writeBook } from "../runtime/book";
import { copy } from "../runtime/clipboard";
import { offerUndo } from "../runtime/lastAction";
import { ask, choose } from "../runtime/sheets";

/** Asks how, and how much. `amountCents` is what a charge asked for. Resolves to whether she marked it. */
export const markPaid = (visits, amountCents) =>
    ask("payment", {
        ids: visits.map((visit) => visit.id),
        amountCents,
        onPaid: (payment) => receivePayment(visits, payment),
    });

export async function receivePayment(visits, payment) {
    const paidIds = await writeBook(
        edits.receivePayment,
        visits.map((visit) => visit.id),
        payment,
    );
    offerUndo(`Você marcou ${formatMoney(payment.amountCents)} como pago`, async () => {
        for (const id of paidIds) await undoPayment(id);
    });
}

export const undoPayment = actionOf(edits.undoPayment);

/**
 * What becomes of the money on a visit that is called off or `isGivenAway`: `{ isKept }`, `{ isReturned }`,
 * `{}` when it stays on the visit, or undefined when she backs out.
 */
export async function askAboutMoney(visit, title, isGivenAway) {
    if (receivedOf(visit) === 0) return {};
    return choose(
        title,
        `Você já recebeu ${formatMoney(receivedOf(visit))} de ${visit.client.name} por este horário.`,
        [
            { label: "Fiquei com o valor", value: { isKept: true } },
            { label: "Devolvi o valor", value: { isReturned: true } },
            ...(isGivenAway ? [{ label: "Foi a outra pessoa que pagou", value: {} }] : []),
        ],
    );
}

export const askForPixKey = () => ask("pixKey", { onSave: actionOf(updateBusiness) });

/** The PIX sheet, after asking for a key if there is none. */
export async function chargeWithPix(visit) {
    if (currentSetup().business.pixKey || (await askForPixKey())) await ask("charge", { visitId: visit.id });
}

/** A copied code is as good as a sent one: a discount takes effect, and a deposit waits to be paid. */
export const copyCharge = (charge, code) =>
    Promise.all([
        copy(code, "Código Pix copiado."),
        charge.kind === "deposit"
            ? recordMessage({ ...charge, isCopied: true }, code)
            : writeBook(edits.setPrices, charge.prices),
    ]);
