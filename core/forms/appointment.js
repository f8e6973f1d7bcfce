import * as z from "zod";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { dateIn, instantAt, timeIn } from "../time.js";
import { date, money, phone, time, words } from "./fields.js";

/** A form with the `fields` given, whose client is one from the book (`clientId`) or a quick-add (`isNewClient`). */
export const withClientChoice = (areaCode, fields) =>
    z
        .object({
            clientId: z.string(),
            isNewClient: z.boolean(),
            clientName: words(LIMITS.name),
            clientPhone: phone(areaCode),
            ...fields,
        })
        .refine((form) => form.clientId || (form.isNewClient && form.clientName), {
            path: ["clientName"],
            error: "Escolha quem será atendido ou adicione um nome.",
            when: () => true,
        });

export const chosenClient = (form) =>
    form.clientId ? { id: form.clientId } : { name: form.clientName, phone: form.clientPhone };

export const clientChoiceValues = (client) => ({
    clientId: client?.id ?? "",
    isNewClient: false,
    clientName: client?.name ?? "",
    clientPhone: "",
});

export const appointmentForm = ({ areaCode, zone }) =>
    withClientChoice(areaCode, {
        serviceIds: z
            .array(z.string())
            .min(1, "Escolha pelo menos um serviço.")
            .max(LIMITS.servicesPerVisit, `Escolha até ${LIMITS.servicesPerVisit} serviços.`),
        date,
        time,
        price: money({ missing: "Digite o valor, ou 0 se for de graça." }),
        notes: words(LIMITS.notes, { multiline: true }),
    }).transform((form) => ({
        client: chosenClient(form),
        serviceIds: form.serviceIds,
        start: instantAt(zone, form.date, form.time),
        priceCents: form.price,
        notes: form.notes,
    }));

export const appointmentValues = ({ client, start, serviceIds = [], priceCents = 0, notes }, zone) => ({
    ...clientChoiceValues(client),
    serviceIds,
    date: dateIn(zone, start),
    time: timeIn(zone, start),
    price: formatAmount(priceCents),
    notes: notes ?? "",
});
