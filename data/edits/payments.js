import { ownHolding, totalCents } from "../../core/holdings.js";
import { formatMoney, MAX_CENTS } from "../../core/money.js";
import { asEntered, balanceOf, isChargeable, pourInto, totalBalance } from "../../core/payments.js";
import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { isOn, NAMELESS } from "../../core/visits.js";
import { refreshHoldings, withinWhatWasPaid } from "../holdings.js";
import { CREDIT, paymentsAsEntered } from "../queries/payments.js";
import { visitById, visitsByIds } from "../queries/visits.js";
import { byServerClock, mustFind, patch, putAll, remove } from "../writes.js";

/** Stores one payment of hers: a record for each of its `parts` that has any cents. */
async function enter(tx, method, parts) {
    const filled = parts.filter(({ cents }) => cents !== 0);
    const shared = {
        method,
        paidAt: toIso(await byServerClock(tx, tx.now)),
        ...(filled.length > 1 && { groupId: tx.newId() }),
    };
    await putAll(
        tx,
        "payment",
        filled.map((part) => ({ ...part, ...shared })),
    );
}

/** Money that she takes for a cancelled or missed visit is a fee, which she keeps. */
const partFor = (visit, cents) => ({
    clientId: visit.clientId,
    appointmentId: visit.id,
    cents,
    ...(!isOn(visit) && { isKept: true }),
});

async function mustBeUnpaid(tx, ids) {
    for (const id of ids) await mustFind(tx, "appointment", id);
    await refreshHoldings(tx);
    const unpaid = (await visitsByIds(tx, ids)).filter(isChargeable);
    if (unpaid.length === 0) throw new Refusal("Este valor já está marcado como pago.");
    return unpaid;
}

/** Changes the prices of these visits so that `amountCents` is what they lack. The oldest keep theirs longest. */
export async function reprice(tx, ids, amountCents) {
    for (const { item: visit, cents } of pourInto(await mustBeUnpaid(tx, ids), amountCents, balanceOf)) {
        const priceCents = visit.priceCents - balanceOf(visit) + cents;
        if (priceCents > MAX_CENTS)
            throw new Refusal(`O preço vai até ${formatMoney(MAX_CENTS)}.`, { field: "amountCents" });
        await patch(tx, "appointment", visit.id, { priceCents });
    }
}

/**
 * Takes `amountCents`, or all that is owed, for these visits, the oldest first. Less leaves the rest owed and more
 * becomes credit, unless it `changesPrice`: Desconto, or Valor maior.
 */
export async function receivePayment(tx, ids, { method, amountCents, changesPrice }) {
    const unpaid = await mustBeUnpaid(tx, ids);
    const shares = pourInto(unpaid, amountCents ?? totalBalance(unpaid), balanceOf);
    if (changesPrice) await reprice(tx, ids, totalCents(shares));
    await enter(
        tx,
        method,
        shares.map(({ item, cents }) => partFor(item, cents)),
    );
}

/** Money left in advance, for no visit in particular. */
export const addCredit = (tx, clientId, { method, amountCents }) =>
    enter(tx, method, [{ clientId, appointmentId: null, cents: amountCents }]);

const refuseAbove = (limitCents, amountCents, words) => {
    if (amountCents > limitCents)
        throw new Refusal(
            `${words} ${formatMoney(Math.max(0, limitCents))}. Não dá para devolver mais que isso.`,
            { field: "amountCents" },
        );
};

/**
 * Gives credit back. It leaves first from the visits that it was paid for, so that it doesn't come back as their deposit
 * when one of them is booked again or gets a higher price.
 */
export async function returnCredit(tx, clientId, { method, amountCents }) {
    const { credit = 0 } =
        (await tx.row(`SELECT ${CREDIT} AS credit FROM client c WHERE id = ?`, clientId)) ?? {};
    refuseAbove(credit, amountCents, "O crédito é de");
    const ids = await tx.rows("SELECT appointmentId FROM holding WHERE clientId = ?", clientId);
    const visits = await visitsByIds(
        tx,
        ids.map(({ appointmentId }) => appointmentId),
    );
    const excessOf = (visit) => totalCents(visit.payments) - ownHolding(visit, visit.payments);
    const shares = pourInto([...visits, { id: null }], amountCents, excessOf);
    await enter(
        tx,
        method,
        shares.map(({ item, cents }) => ({ clientId, appointmentId: item.id, cents: -cents })),
    );
}

/** Gives back money that a visit holds. A completed one's price falls by as much, unless it `isStillOwed`. */
export async function refundVisit(tx, id, { method, amountCents, isStillOwed }) {
    await mustFind(tx, "appointment", id);
    const visit = await visitById(tx, id);
    refuseAbove(visit.heldCents, amountCents, "Por este horário você recebeu");
    await enter(tx, method, [partFor(visit, -amountCents)]);
    if (visit.status === "completed" && !isStillOwed)
        await patch(tx, "appointment", id, { priceCents: visit.priceCents - amountCents });
}

/** Removes the payment that the record `id` belongs to, from every visit that it reached. */
export const removePayment = (tx, id) =>
    withinWhatWasPaid(tx, async () => {
        const [payment] = await paymentsAsEntered(tx, [id]);
        if (!payment) throw new Refusal("Este pagamento já foi removido.");
        if (payment.clientId === NAMELESS.id)
            throw new Refusal(
                "Um atendimento sem cadastro fica sempre pago. Para corrigir, exclua-o na agenda e registre de novo.",
            );
        await remove(tx, "payment", payment.ids);
    });

/** Her "no" to "Marcado duas vezes?". */
export const markChecked = (tx, id) => patch(tx, "payment", id, { isChecked: true });

/**
 * What becomes of a visit's money when its status or its client changes. `fate` is "kept", "returned", "passedOn" (to
 * `newClientId`, who really paid) or, as when she isn't asked, "credit".
 */
export async function decideMoney(tx, id, fate = "credit", newClientId) {
    const visit = await visitById(tx, id);
    if (!visit?.payments.length) return;
    const clientId = fate === "passedOn" ? newClientId : visit.clientId;
    await putAll(
        tx,
        "payment",
        visit.payments.map((payment) => ({ ...payment, clientId, isKept: fate === "kept" || null })),
    );
    if (fate !== "returned") return;
    await enter(tx, asEntered(visit.payments).at(-1).method, [
        { clientId, appointmentId: id, cents: -ownHolding(visit, visit.payments) },
    ]);
}
