// Her actions around money, chosen at random, for the property tests.
import { sortedBy } from "../../core/lists.js";
import { Refusal } from "../../core/refusal.js";
import { spanOfDays } from "../../core/time.js";
import { setAnswer } from "../../data/edits/answers.js";
import {
    completeVisit,
    deleteAppointment,
    saveAppointment,
    setStatus,
} from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { mergeClient } from "../../data/edits/joins.js";
import {
    addCredit,
    receivePayment,
    refundVisit,
    removePayment,
    reprice,
    returnCredit,
} from "../../data/edits/payments.js";
import { visitsDuring } from "../../data/queries/visits.js";
import { bookAt, contentsOf } from "./phone.js";
import { ZONE } from "./samples.js";

export const allVisits = (book) => book.read(visitsDuring, spanOfDays(ZONE, "2027-05-01", "2027-05-31"));

/** Four clients with three visits each, on and around 14 May. */
export async function bookRegulars(book) {
    for (const [index, name] of ["Ana", "Bia", "Cris", "Dani"].entries()) {
        const id = await book.write(saveClient, { name, phone: `+552198765000${index}` });
        for (const day of [12, 13, 14]) await bookAt(book, `2027-05-${day} 1${index}:00`, { client: { id } });
    }
}

/** `[edit, ...args]` for each thing that she might do next: those with a Desfazer, and the `final` ones. */
export async function possibleActions(book, random) {
    const { client: clients, payment: payments } = await contentsOf(book);
    // By name, since ids are random and a seed must replay.
    const current = sortedBy(
        clients.filter(({ deletedAt }) => !deletedAt),
        ({ name }) => name,
    );
    const visits = await allVisits(book);
    const { id, clientId } = random.pick(visits);
    const hers = visits.filter((visit) => visit.clientId === clientId).map((visit) => visit.id);
    const other = random.pick(current).id;
    const sum = { method: random.pick(["pix", "cash"]), amountCents: random.pick([1000, 3000, 8000, 12000]) };
    const money = random.pick(["credit", "kept", "returned"]);
    return {
        undoable: [
            [receivePayment, [id], sum],
            [receivePayment, hers, { ...sum, changesPrice: random.chance(50) }],
            [reprice, [id], 2000],
            [completeVisit, id, { payment: random.chance(50) && sum }],
            [addCredit, other, sum],
            [returnCredit, other, sum],
            [refundVisit, id, { ...sum, isStillOwed: random.chance(50) }],
            [setStatus, id, random.pick(["cancelled", "no_show"]), { money, isByClient: random.chance(50) }],
            [setStatus, id, "scheduled"],
            [setAnswer, hers, random.pick([true, false, null])],
            [saveClient, { id: other, isNotCalledBack: true }],
            ...(payments.length > 0
                ? [[removePayment, random.pick(sortedBy(payments, ({ paidAt }) => paidAt)).id]]
                : []),
        ],
        final: [
            [saveAppointment, { id, client: { id: other }, money }],
            ...(visits.length > 8 ? [[deleteAppointment, id, money]] : []),
            ...(other === clientId ? [] : [[mergeClient, other, { id: clientId }]]),
        ],
    };
}

/** A refusal is one of the things that may happen to a random action. */
export function unlessRefused(error) {
    if (!(error instanceof Refusal)) throw error;
}
