import * as z from "zod";
import { COMMON_SERVICES } from "../commonServices.js";
import { formatAmount } from "../money.js";
import { businessForm, businessValues } from "./business.js";
import { refuseField } from "./fields.js";
import { serviceForm } from "./service.js";

/** A row that isn't ticked reads as null, whatever its price says. */
const offeredService = z
    .object({ id: z.string(), isTicked: z.boolean(), priceCents: z.string() })
    .transform(({ id, isTicked, priceCents }, context) => {
        if (!isTicked) return null;
        const { data, error } = serviceForm.shape.priceCents.safeParse(priceCents);
        return error ? refuseField(context, "priceCents", error.issues[0].message) : { id, priceCents: data };
    });

export const firstBusinessForm = businessForm.extend({
    services: z.array(offeredService).transform((rows) => rows.filter(Boolean)),
});

export const firstBusinessValues = (timezone) => ({
    ...businessValues({ timezone }),
    services: COMMON_SERVICES.map(({ id, priceCents }) => ({
        id,
        isTicked: false,
        priceCents: formatAmount(priceCents),
    })),
});
