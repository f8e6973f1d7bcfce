// Booking and editing a visit, with the questions that come first.
import { formatMoney } from "../../core/money";
import { toIso } from "../../core/time";
import { endOf } from "../../core/visits";
import * as edits from "../../data/edits/appointments";
import * as walkIns from "../../data/edits/walkIns";
import { recentClients, searchClients, usualServiceIds } from "../../data/queries/clients";
import { settleNewClient } from "../clients/clients";
import { withUnseenNotes } from "../clients/notes";
import { askAboutMoney } from "../money/payments";
import { currentSetup, writeBook, writeUndoably } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { ask, choose } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";
import { confirmIfBlocked } from "./blocks";
import { askHowMany, bookSeries, changeFollowing } from "./series";

/** For a finished visit that is given a time ahead. Resolves to "new" or "same", or to undefined when she backs out. */
const askAboutOutcome = ({ status }) =>
    choose(
        status === "no_show" ? "Este horário está como falta" : "Este horário já foi concluído",
        `Um novo horário deixa ${status === "no_show" ? "a falta" : "o atendimento"} no histórico.`,
        [
            { label: "Marcar um novo horário", value: "new", kind: "primary" },
            ...(status === "completed" ? [{ label: "Não aconteceu: remarcar este", value: "same" }] : []),
        ],
    );

/** Books, or edits the visit `saved`. Resolves to its id, or to undefined when she backs out. */
export async function saveAppointment({ everyWeeks, ...fields }, saved) {
    const { start, serviceIds, priceCents, client: chosen } = { ...saved, ...fields };
    const end = endOf({ start, serviceIds }, currentSetup().services, saved);
    const isFinished = ["completed", "no_show"].includes(saved?.status);
    if (
        isFinished &&
        (fields.start || fields.client) &&
        edits.isBookedAgain({ ...saved, start, end }, Date.now())
    ) {
        const which = await askAboutOutcome(saved);
        if (which !== "same")
            return which && saveAppointment({ client: chosen, serviceIds, priceCents, start, ...fields });
    }
    const howMany =
        saved && Object.keys(fields).length > 0 ? await askHowMany(saved, "Mudar quais horários?") : "one";
    if (!howMany) return undefined;
    const takesNewTime = start !== saved?.start || end > saved.end;
    if (takesNewTime && !(await confirmIfBlocked({ start, end }))) return undefined;
    const client = fields.client && (await settleNewClient(fields.client));
    if (fields.client && !client) return undefined;
    if (everyWeeks) return bookSeries({ ...fields, client, everyWeeks }, end);
    if (howMany === "following") return changeFollowing(saved, { ...fields, client });
    const isGivenAway = saved && client && saved.clientId !== client.id;
    const money = isGivenAway
        ? await askAboutMoney(saved, "Passar o horário para outra pessoa?", true)
        : "credit";
    return (
        money &&
        writeBook(edits.saveAppointment, {
            ...(await withUnseenNotes("appointment", saved, fields)),
            money,
            client,
            id: saved?.id,
        })
    );
}

export const offerWalkIn = () => ask("walkIn", {});

/** Resolves to the visit's id, or to undefined when she backs out. */
export async function serveNow(visit) {
    const client = visit.client && (await settleNewClient(visit.client));
    if (visit.client && !client) return undefined;
    return writeUndoably(
        `Você registrou um atendimento de ${formatMoney(visit.priceCents)}`,
        walkIns.serveNow,
        { ...visit, client },
    );
}

/** Whom the booking form offers: the matches for what she typed or, before that, the recent clients. */
const suggestedClients = (sql, typed, now, limit) =>
    typed.trim() ? searchClients(sql, typed, limit) : recentClients(sql, now, limit);

export const useSuggestedClients = (typed, limit) =>
    useQuery(suggestedClients, typed, toIso(useSalonClock().now), limit) ?? [];

export const useUsualServiceIds = (clientId) => useQuery(usualServiceIds, clientId);
