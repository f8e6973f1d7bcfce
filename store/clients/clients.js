import { useCallback, useState } from "react";
import { wishDates } from "../../core/birthday";
import { daysFrom, weekOf } from "../../core/calendar";
import { joinOutcome } from "../../core/joins";
import { formatMoney } from "../../core/money";
import { formatPhone, phoneWords } from "../../core/phone";
import { Refusal } from "../../core/refusal";
import { countOf } from "../../core/text";
import { spanOfDays } from "../../core/time";
import * as edits from "../../data/edits/clients";
import { mergeClient } from "../../data/edits/joins";
import {
    celebratingOn,
    clientById,
    clientsNamed,
    clientsWithPhone,
    searchClients,
} from "../../data/queries/clients";
import { clientPayments } from "../../data/queries/finance";
import { clientToJoin, suggestedTwins } from "../../data/queries/joins";
import { clientMessages } from "../../data/queries/messages";
import { clientVisits, countVisitsFrom, debtsOf } from "../../data/queries/visits";
import { readBook, writeBook, writeUndoably } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { ask, choose, confirmThen } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { PAGE, readThen, usePaging, useQuery } from "../runtime/useQuery";
import { withUnseenNotes } from "./notes";

const readClientList = async (sql, typed, limit) => ({
    clients: await searchClients(sql, typed, limit),
    isSearch: typed !== "",
});

/** The last answer's `clients`, whether it `isSearch`, and `loadMore`. */
export function useClientList(typed) {
    const [limit, moreAfter] = usePaging();
    const { clients, isSearch } = useQuery(readClientList, typed, limit) ?? {};
    return { clients, isSearch, loadMore: useCallback(() => moreAfter(clients), [moreAfter, clients]) };
}

export const useClientMatches = (typed, limit) => useQuery(searchClients, typed, limit);

/** A fixed time would put six months of visits above her next one and her history. */
const VISITS_AHEAD = 2;

async function readClientPage(sql, id, { zone, today }, limit, showsLater) {
    const ahead = showsLater ? 0 : await countVisitsFrom(sql, id, spanOfDays(zone, today).from);
    const laterCount = Math.max(0, ahead - VISITS_AHEAD);
    const [client, debts, visits, payments, messages] = await Promise.all([
        clientById(sql, id, today),
        debtsOf(sql, id),
        clientVisits(sql, id, limit, laterCount),
        clientPayments(sql, id, limit),
        clientMessages(sql, id, limit),
    ]);
    return { client, debts, visits, laterCount, payments, messages };
}

/** Read at once, so that her page is drawn once. `moreAfter(rows)` asks for more of any of its lists. */
export function useClientPage(id) {
    const [limit, moreAfter] = usePaging();
    const [showsLater, setShowsLater] = useState(false);
    const { zone, today } = useSalonClock();
    const page = useQuery(readClientPage, id, { zone, today }, limit, showsLater);
    return { ...page, moreAfter, showLater: () => setShowsLater(true) };
}

export function withClientPage(id, show) {
    const { zone, today } = salonClock();
    return readThen(show, readClientPage, id, { zone, today }, PAGE, false);
}

export const usePhoneOwners = (phone) => useQuery(clientsWithPhone, phone) ?? [];

export const useSuggestedTwins = ({ id, name, phone }) => useQuery(suggestedTwins, { id, name, phone });

/** Birthdays from this Monday, or the ones just missed, to six days from today. */
export function useWeekBirthdays() {
    const { today } = useSalonClock();
    return useQuery(
        celebratingOn,
        [...new Set([...weekOf(today), ...wishDates(today), ...daysFrom(today, 7)])].sort(),
    );
}

/** "É a mesma pessoa?" Resolves to one of the `clients`, to `someoneElse`, to the value of one of `more`, or to undefined. */
export const askWhichOf = (clients, message, someoneElse, { more = [], nameOf = ({ name }) => name } = {}) =>
    choose("É a mesma pessoa?", message, [
        ...clients.map((client) => ({ label: `Sim, é ${nameOf(client)}`, value: client })),
        { label: "Não, é outra pessoa", value: someoneElse },
        ...more,
    ]);

/**
 * For a client who is being saved with a new phone: asks about whoever has it already. Resolves to that other client,
 * or to `typed` as it is to be saved, or to undefined when she backs out.
 */
export async function askSamePerson(typed, { name = typed.name, isObvious = () => false } = {}) {
    const sharing = typed.phone ? await readBook(clientsWithPhone, typed.phone) : [];
    const others = sharing.filter(({ id }) => id !== typed.id);
    if (others.length === 0) return typed;
    const [owner] = others;
    const toOwner = {
        label: `Não, mas as mensagens vão para ${owner.name}`,
        value: { ...typed, messagesTo: owner.id },
    };
    return (
        others.find(isObvious) ??
        askWhichOf(
            others,
            `O telefone ${formatPhone(typed.phone)} já é de ${owner.name}, e você está salvando ${name} com ele.`,
            typed,
            { more: [toOwner] },
        )
    );
}

/** The same for a new name that someone has already. */
async function askSameName(typed) {
    const namesakes = (await readBook(clientsNamed, typed.name)).filter(({ id }) => id !== typed.id);
    if (namesakes.length === 0) return typed;
    return askWhichOf(namesakes, `Você já tem ${typed.name} na sua lista.`, typed, {
        nameOf: ({ name, phone }) => `${name} · ${phoneWords(phone)}`,
    });
}

/** Asks at most once: about her phone or, if nobody has it, about her name. */
async function askIfKnown(typed, name) {
    const isPhoneKnown = typed.phone && (await readBook(clientsWithPhone, typed.phone)).length > 0;
    return isPhoneKnown || !typed.name ? askSamePerson(typed, { name }) : askSameName(typed);
}

/** For a form's client. One who is already in the book is never asked about, and one who turns out to be gains the phone. */
export async function settleNewClient(client) {
    if (client.id) return client;
    const settled = await askIfKnown(client);
    return settled?.id ? (await joinTyped(settled.id, client)) && settled : settled;
}

async function readToJoin(id) {
    const client = await readBook(clientToJoin, id);
    if (!client) throw new Refusal("Este cadastro foi excluído.");
    return client;
}

/** Shows what joining two clients keeps. Resolves to the id of the one that stands, or to undefined when she backs out. */
export async function joinClients(id, otherId) {
    const pair = await ask("join", {
        kept: await readToJoin(id),
        twin: await readToJoin(otherId),
        canSwap: true,
    });
    if (!pair) return undefined;
    await writeBook(mergeClient, pair.kept.id, { id: pair.twin.id });
    showToast("Os dois cadastros agora são um só.");
    return pair.kept.id;
}

/** "Sim, é Ana" already gives up a newly typed name. Any other loss, or a saved record's end, is shown first. */
async function joinTyped(keptId, typed) {
    const kept = await readToJoin(keptId);
    const twin = { ...(typed.id && (await readToJoin(typed.id))), ...typed };
    const losesMore = typed.id || joinOutcome(kept, twin).goes.some(({ field }) => field !== "name");
    if (losesMore && !(await ask("join", { kept, twin }))) return undefined;
    return writeBook(mergeClient, keptId, typed);
}

/** Resolves to the id of the client that stands, or to undefined when she backs out. */
export async function saveClient(fields, saved) {
    const client = { ...(await withUnseenNotes("client", saved, fields)), id: saved?.id };
    const settled = await askIfKnown(client, fields.name ?? saved.name);
    if (!settled) return undefined;
    return settled.id === client.id ? writeBook(edits.saveClient, settled) : joinTyped(settled.id, client);
}

/** "Cadastrar de novo": saves a client, and gives her what the deleted record `former` still has. */
export async function registerAgain(fields, former) {
    const id = await saveClient(fields);
    if (id) await writeBook(edits.passRecords, former.id, id);
    return id;
}

export const askGreeting = (client) =>
    ask("greeting", {
        client,
        onSave: ({ greeting }) => writeBook(edits.saveClient, { id: client.id, greeting }),
    });

export const stopCallingBack = ({ id, name }) =>
    writeUndoably(`${name} saiu de Hora de voltar`, edits.saveClient, { id, isNotCalledBack: true });

export async function deleteClient({ id, name }) {
    const { scheduledCount, owedCents, creditCents } = await readBook(clientById, id, salonClock().today);
    const warning = [
        owedCents > 0 && `Ainda há ${formatMoney(owedCents)} a receber, e a cobrança sai da sua lista.`,
        creditCents > 0 &&
            `Ainda há ${formatMoney(creditCents)} de crédito. Se for devolver, marque antes de excluir.`,
        scheduledCount > 0 && `Na agenda ainda há ${countOf(scheduledCount, "horário")} em seu nome.`,
        "Os atendimentos já feitos continuam nos relatórios.",
    ];
    return confirmThen([`Excluir ${name}?`, warning.filter(Boolean).join(" "), "Excluir"], () =>
        writeBook(edits.deleteClient, id),
    );
}
