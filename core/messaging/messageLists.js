// One message to many. A list keeps its words and its clients, and the log's rows about it say who has had it.
import { LIMITS } from "../limits.js";
import { groupBy, groupsOf } from "../lists.js";
import { joinList } from "../text.js";
import { toClient } from "./drafts.js";
import { hasFreeTimes } from "./freeTimes.js";

/** Our own caution: WhatsApp is reported to limit numbers that send many unanswered messages. */
export const PAUSE_AFTER = 30;

export const GROUPS = {
    recent: { title: "Vieram em 6 meses", has: (client) => client.cameLately },
    booked: { title: "Têm horário", has: (client) => client.hasVisit },
    unbooked: { title: "Nada marcado", has: (client) => !client.hasVisit },
    service: { title: "Fizeram um serviço", has: (client) => client.hadService },
    everyone: { title: "Todas", has: () => true },
};

/** Why a client can't be on a list, in words that follow a count; or nothing. */
export function whyLeftOut(client, { needsVisit }) {
    if (client.deletedAt) return "com cadastro excluído";
    if (!client.phone) return "sem telefone";
    if (client.wantsNoNews) return "com “Não quer novidades”";
    if (client.isBookedThen) return "já com horário nesse período";
    return needsVisit && !client.hasVisit ? "sem o horário marcado que a mensagem cita" : undefined;
}

/** The `recipients` among these clients, one for each number, and who is `leftOut`: "2 sem telefone". */
export function sortOutRecipients(clients, list) {
    const fitting = clients.filter((client) => !whyLeftOut(client, list));
    const recipients = groupsOf(fitting, ({ phone }) => phone).map(
        (sharing) => sharing.find(({ messagesTo }) => !messagesTo) ?? sharing[0],
    );
    const counts = [...groupBy(clients, (client) => whyLeftOut(client, list))].map(([why, some]) =>
        why ? [some.length, why] : [some.length - recipients.length, "com número repetido"],
    );
    return {
        recipients,
        leftOut: joinList(counts.filter(([count]) => count > 0).map((pair) => pair.join(" "))),
    };
}

/** Why a list can't have this many recipients, or null. */
export function listSizeProblem(count) {
    if (count === 0) return "Não há ninguém para receber. Marque alguém, ou escolha outro grupo.";
    return count > LIMITS.listRecipients
        ? `Uma lista vai até ${LIMITS.listRecipients} pessoas, e esta tem ${count}. Escolha um grupo menor.`
        : null;
}

/** Who is still `waiting`, given the `{ clientId, phone, skipped }` of the list's `rows`. A skip isn't counted as sent. */
export function listProgress(list, members, rows) {
    const handled = new Set(rows.flatMap(({ clientId, phone }) => [clientId, phone]).filter(Boolean));
    const { recipients: waiting, leftOut } = sortOutRecipients(
        members.filter(({ id, phone }) => !handled.has(id) && !handled.has(phone)),
        list,
    );
    const sent = new Set(rows.filter(({ skipped }) => !skipped).map(({ phone }) => phone)).size;
    return { waiting, leftOut, sent, total: sent + waiting.length };
}

/** Why a list has no row to send now: it is "finished", has "noTimes" left to offer, or is "paused". */
export function listStop({ waiting, days, isPaused }) {
    if (waiting.length === 0) return "finished";
    if (days && !hasFreeTimes(days)) return "noTimes";
    return isPaused ? "paused" : null;
}

/** `rows` are those of the list that went to this client, and `visit` is her next where the words need one. */
export function listDraft({ id, kind, name, body, days }, { client, visit, rows }) {
    const draft = toClient(kind, client, visit ? [visit] : []);
    return {
        ...draft,
        days,
        listId: id,
        template: { kind, name, body },
        about: [{ id, isList: true }, ...draft.about],
        dealtWith: [rows],
    };
}
