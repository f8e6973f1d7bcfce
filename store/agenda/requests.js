import { firstNamesMatch } from "../../core/messaging/greeting";
import { formatPhone } from "../../core/phone";
import * as edits from "../../data/edits/requests";
import { pendingRequests, requestById, requestHistory, requestsToDecide } from "../../data/queries/requests";
import { syncNow, useSync } from "../account/sync";
import { askSamePerson, askWhichOf } from "../clients/clients";
import { writeBook } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { ask, confirmThen } from "../runtime/sheets";
import { usePagedQuery, useQuery } from "../runtime/useQuery";
import { confirmIfBlocked } from "./blocks";

const SYNC_PATIENCE_MS = 4000;

export const usePendingRequests = () => useQuery(pendingRequests, useSalonClock().now);

export const useRequestsToDecide = () => useQuery(requestsToDecide, useSalonClock().now);

export const useRequestHistory = () => usePagedQuery(requestHistory, useSalonClock().now);

export const useRequest = (id) => useQuery(requestById, id);

/** Syncs first, in case another phone took the time. */
async function mayTakeTimeOf({ start, end }) {
    if (!useSync.getState().isOffline) await syncNow(SYNC_PATIENCE_MS);
    return confirmIfBlocked({ start, end });
}

export async function acceptAsMove(request) {
    if (!(await mayTakeTimeOf(request))) return false;
    await writeBook(edits.acceptAsMove, request.id);
    return true;
}

/** Each of these answers resolves to whether she decided. */
export async function acceptRequest({ id, clientName: name, clientPhone: phone, ...request }) {
    if (!(await mayTakeTimeOf(request))) return false;
    const client = await askSamePerson(
        { name, phone },
        { isObvious: (known) => firstNamesMatch(known.name, name) },
    );
    if (client === undefined) return false;
    await writeBook(edits.acceptRequest, id, client.id, client.messagesTo);
    return true;
}

export async function acceptAsBooked({ id, clientName: name, clientPhone: phone, inTheWay }) {
    const { client } = inTheWay.booked;
    if (
        !firstNamesMatch(client.name, name) &&
        !(await askWhichOf(
            [client],
            `O pedido é de ${name}, e o telefone ${formatPhone(phone)} é de ${client.name}.`,
            null,
        ))
    )
        return false;
    await writeBook(edits.acceptAsBooked, id);
    return true;
}

export const rejectRequest = (request) =>
    ask("reason", {
        kind: "booking_reject",
        title: "Recusar este pedido?",
        message: request.clientName,
        submit: { title: "Recusar pedido" },
        onSave: ({ reason }) => writeBook(edits.rejectRequest, request.id, reason),
    });

export const rejectAllRequests = (requests) =>
    confirmThen(
        [
            `Recusar os ${requests.length} pedidos?`,
            "Os horários voltam a ficar livres e ninguém é avisado. Não dá para desfazer: aceite antes os pedidos que você quer atender.",
            "Recusar todos",
        ],
        () =>
            writeBook(
                edits.rejectWithoutReply,
                requests.map(({ id }) => id),
            ),
    );
