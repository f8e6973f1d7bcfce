import * as z from "zod";
import { pick } from "../lists.js";
import { PERIODS } from "../messaging/vacancies.js";
import { chosenClient, clientChoiceValues, withClientChoice } from "./appointment.js";
import { date } from "./fields.js";

export const wishForm = ({ areaCode, today }) =>
    withClientChoice(areaCode, {
        date: date.refine((chosen) => chosen >= today, "Esse dia já passou."),
        serviceId: z.string("Escolha um serviço."),
        period: z.enum(Object.keys(PERIODS)),
    }).transform((form) => ({ client: chosenClient(form), ...pick(form, ["date", "serviceId", "period"]) }));

export const wishValues = ({ client, ...wish }) => ({
    ...clientChoiceValues(client),
    period: "any",
    ...wish,
});
