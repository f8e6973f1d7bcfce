// Her phone below the screens, with a clock that a test steps, and her taps in Para enviar.
import { composeMessage } from "../../core/messaging/compose.js";
import { logEntry } from "../../core/messaging/logEntry.js";
import { offersFor } from "../../core/messaging/offers.js";
import { DEFAULT_TEMPLATES, templateOf } from "../../core/messaging/templates.js";
import { dateIn, MINUTE, toIso } from "../../core/time.js";
import { saveAppointment } from "../../data/edits/appointments.js";
import { saveClient } from "../../data/edits/clients.js";
import { logMessage, removeMessages } from "../../data/edits/messages.js";
import { readDueList } from "../../data/queries/due.js";
import { clientMessages } from "../../data/queries/messages.js";
import { readSituation, visitInContext } from "../../data/queries/situation.js";
import { put } from "../../data/writes.js";
import { bookAt, onboard, openPhone } from "./phone.js";
import { aSalon, at, clockAt, ZONE } from "./samples.js";

export async function openDesk(wallClock = "2027-05-13 18:00") {
    let now = clockAt(wallClock);
    const book = await openPhone({ now: () => now });
    const serviceId = await onboard(book);
    const log = (draft, text) =>
        book.write(logMessage, {
            ...logEntry(
                draft,
                text,
                (now += 1000),
                text === null ? undefined : templateOf(draft, DEFAULT_TEMPLATES),
            ),
        });
    const desk = {
        book,
        serviceId,
        clock: () => ({ zone: ZONE, now, today: dateIn(ZONE, now) }),
        setClock: (later) => (now = clockAt(later)),
        addClient: (name, phone, more) => book.write(saveClient, { name, phone, ...more }),
        add: (clientId, start, changes) => bookAt(book, start, { client: { id: clientId }, ...changes }),
        /** A pending request, from Ana's number unless `changes` say otherwise. */
        request: (start, changes) =>
            book.write(put, "bookingRequest", {
                serviceId,
                start: at(start),
                clientName: "Ana",
                clientPhone: "+5521987654321",
                status: "pending",
                createdAt: toIso(now),
                ...changes,
            }),
        wait: (minutes) => (now += minutes * MINUTE),
        visit: async (id) => (await book.read(visitInContext, id, desk.clock())).visit,
        async edit(id, changes) {
            const { client, serviceIds, start } = await desk.visit(id);
            return book.write(saveAppointment, { id, client, serviceIds, start, ...changes });
        },
        move: (id, start) => desk.edit(id, { start: at(start) }),
        list: (options) => book.read(readDueList, { zone: ZONE, now, ...options }),
        rows: async (title, options) =>
            (await desk.list(options)).sections.find((section) => section.title === title)?.data ?? [],
        /** Each section's clients, by name. */
        outline: async (options) =>
            Object.fromEntries(
                (await desk.list(options)).sections.map(({ title, data }) => [
                    title,
                    data.map(({ draft }) => draft.client.name),
                ]),
            ),
        /** The kinds that "Mensagem" lists on a client's page. */
        async offeredTo(clientId) {
            const situation = await book.read(readSituation, { clientId }, desk.clock());
            const { likely, others } = offersFor({ ...situation, freeDays: [], clock: desk.clock() }, []);
            return [...likely, ...others].map(({ kind }) => kind);
        },
        words: (draft) => composeMessage(draft, aSalon({ now })),
        send: (draft) => log(draft, desk.words(draft)),
        skip: (draft) => log(draft, null),
        sendFirst: async (title) => desk.send((await desk.rows(title))[0].draft),
        takeBack: ({ ids }) => book.write(removeMessages, ids),
        history: async (clientId) => (await book.read(clientMessages, clientId, 99)).map(({ kind }) => kind),
    };
    return desk;
}
