import * as z from "zod";
import { LIMITS } from "../limits.js";
import { instant, recordId } from "../records.js";
import { phone, words } from "./fields.js";

/** What a visitor sends from the booking page. Whoever knows a `formId` can correct its request, so it is long. */
export const bookingRequestForm = (areaCode) =>
    z.object({
        name: words(LIMITS.name, { missing: "Digite o seu nome." }),
        phone: phone(areaCode, { missing: "Digite o seu WhatsApp, com DDD." }),
        serviceId: recordId,
        start: instant,
        priceCents: z.int().optional(),
        id: recordId.optional(),
        formId: recordId.min(16).optional(),
    });

export const reasonForm = z.object({ reason: words(LIMITS.reason, { multiline: true }) });
