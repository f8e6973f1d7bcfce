import * as z from "zod";
import { parseDuration } from "../duration.js";
import { LIMITS } from "../limits.js";
import { formatAmount } from "../money.js";
import { date, money, typed, wholeNumber, words } from "./fields.js";

const [SHORTEST, LONGEST] = LIMITS.durationMin;

export const serviceForm = z.object({
    name: words(LIMITS.name, { missing: "Digite o nome do serviço." }),
    durationMin: typed((text, refuse) => {
        const minutes = parseDuration(text);
        return minutes >= SHORTEST && minutes <= LONGEST
            ? minutes
            : refuse(`Use de ${SHORTEST} a ${LONGEST} minutos.`);
    }),
    priceCents: money({ missing: "Digite o preço, ou 0 se for de graça." }),
    returnDays: wholeNumber(LIMITS.returnDays, "dias", { isOptional: true }),
    bookable: z.boolean(),
});

export const serviceValues = (service) => ({
    name: service?.name ?? "",
    durationMin: String(service?.durationMin ?? 60),
    priceCents: service ? formatAmount(service.priceCents) : "",
    returnDays: String(service?.returnDays ?? ""),
    bookable: service?.bookable ?? true,
});

export const newPriceForm = z.object({ date });
