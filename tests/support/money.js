// Her taps about money, and the figures that she then sees.
import { chargeDraft } from "../../core/messaging/charges.js";
import { paymentWords } from "../../core/payments.js";
import { setStatus } from "../../data/edits/appointments.js";
import { receivePayment } from "../../data/edits/payments.js";
import { clientById } from "../../data/queries/clients.js";
import { readReport } from "../../data/queries/finance.js";
import { visitInContext } from "../../data/queries/situation.js";
import { journalled, undo } from "../../data/undo.js";
import { openDesk } from "./desk.js";
import { ZONE } from "./samples.js";

/** Ana, with a completed and unpaid visit at each price, the oldest first. */
export async function owing(...prices) {
    const desk = await openDesk();
    const ana = await desk.addClient("Ana", "+5521987654321");
    const ids = [];
    for (const [index, priceCents] of prices.entries()) {
        ids.push(await desk.add(ana, `2027-05-0${index + 1} 10:00`, { priceCents }));
        await desk.book.write(setStatus, ids.at(-1), "completed");
    }
    return { desk, ana, ids, id: ids[0] };
}

/** Ana, booked for tomorrow at R$ 180, with any deposit paid. */
export async function bookedAhead(depositCents) {
    const { desk, ana } = await owing();
    const id = await desk.add(ana, "2027-05-14 10:00", { priceCents: 18000 });
    if (depositCents) await pay(desk, [id], depositCents);
    return { desk, ana, id };
}

export const pay = (desk, ids, amountCents, more) =>
    desk.book.write(receivePayment, ids, { method: "pix", amountCents, ...more });

export const chargeOf = async (desk, id, amountCents) =>
    chargeDraft([await desk.visit(id)], desk.clock().now, amountCents);

export const amounts = async (desk, title) => (await desk.rows(title)).map(({ draft }) => draft.amountCents);

export const statesOf = (desk, ids) =>
    Promise.all(ids.map(async (id) => paymentWords(await desk.visit(id), desk.clock().now)));

export const paymentsOn = async ({ book, clock }, id) =>
    (await book.read(visitInContext, id, clock())).payments;

/** What a client owes, her credit, and the salon's revenue in May. */
export async function figures({ book }, clientId) {
    const { owedCents, creditCents } = await book.read(clientById, clientId, "2027-05-13");
    const { revenue } = (await book.read(readReport, ZONE, "2027-05-01", "month")).total;
    return { owed: owedCents, credit: creditCents, revenue };
}

/** Makes an edit, and returns its Desfazer. */
export async function undoable({ book }, edit, ...args) {
    const { journal } = await book.write(journalled, edit, ...args);
    return () => book.write(undo, journal);
}
