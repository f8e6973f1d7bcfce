import * as z from "zod";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { dateIn, instantAt, timeIn } from "../time.js";
import { date, money, phone, time, words } from "./fields.js";

/** A form with the `fields` given, whose client is one from the book (`clientId`) or a quick-add (`isNewClient`). */
export const withClientChoice = (areaCode, fields, { isOptional } = {}) =>
    z
        .object({
            clientId: z.string(),
            isNewClient: z.boolean(),
            clientName: words(LIMITS.name),
            clientPhone: phone(areaCode),
            ...fields,
        })
        .refine(
            (form) => form.clientId || (form.isNewClient ? form.clientName : isOptional && !form.clientName),
            {
                path: ["clientName"],
                error: "Escolha quem será atendido ou adicione um nome.",
                when: () => true,
            },
        );

export const chosenClient = (form) =>
    form.clientId ? { id: form.clientId } : { name: form.clientName, phone: form.clientPhone };

export const clientChoiceValues = (client) => ({
    clientId: client?.id ?? "",
    isNewClient: false,
    clientName: client?.name ?? "",
    clientPhone: "",
});

const SERVICES_AND_PRICE = {
    serviceIds: z
        .array(z.string())
        .min(1, "Escolha pelo menos um serviço.")
        .max(LIMITS.servicesPerVisit, `Escolha até ${LIMITS.servicesPerVisit} serviços.`),
    price: money({ missing: "Digite o valor, ou 0 se for de graça." }),
};

export const walkInForm = (areaCode) =>
    withClientChoice(areaCode, SERVICES_AND_PRICE, { isOptional: true }).transform((form) => ({
        client: form.clientName ? chosenClient(form) : null,
        serviceIds: form.serviceIds,
        priceCents: form.price,
    }));

export const walkInValues = () => ({ ...clientChoiceValues(), serviceIds: [], price: "" });

export const appointmentForm = ({ areaCode, zone }) =>
    withClientChoice(areaCode, {
        ...SERVICES_AND_PRICE,
        date,
        time,
        everyWeeks: z.int(),
        notes: words(LIMITS.notes, { multiline: true }),
    }).transform((form) => ({
        client: chosenClient(form),
        serviceIds: form.serviceIds,
        start: instantAt(zone, form.date, form.time),
        priceCents: form.price,
        notes: form.notes,
        everyWeeks: form.everyWeeks,
    }));

export const appointmentValues = (
    { client, start, serviceIds = [], priceCents = 0, notes, everyWeeks = 0 },
    zone,
) => ({
    ...clientChoiceValues(client),
    serviceIds,
    date: dateIn(zone, start),
    time: timeIn(zone, start),
    price: formatAmount(priceCents),
    notes: notes ?? "",
    everyWeeks,
});
