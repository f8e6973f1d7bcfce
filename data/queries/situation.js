import { noticesFor } from "../../core/messaging/notices.js";
import { settlingStamp } from "../../core/messaging/stamps.js";
import { isChargeable } from "../../core/payments.js";
import { toIso } from "../../core/time.js";
import { holdsTime, isUpcoming } from "../../core/visits.js";
import { clientById } from "./clients.js";
import { keyVisitsOf, visitInContext } from "./visits.js";

/** What "Mensagem" needs to know of a client, from her page or from the visit `visitId`. */
export async function readSituation(sql, { clientId, visitId }, { zone, now, today }) {
    const client = await clientById(sql, clientId, today);
    if (!client) return null;
    const { next, last, owing, cancelled } = await keyVisitsOf(sql, clientId, toIso(now));
    const { visit, sameDay } = await visitInContext(sql, visitId ?? next?.id ?? null, zone);
    const awaitsNotice = (each) =>
        noticesFor([each], now).some((draft) => draft.client.id === clientId && !settlingStamp(draft));
    if (!visitId)
        return {
            client,
            visit,
            sameDay,
            served: last,
            cancelled: cancelled.find(awaitsNotice),
            unpaid: owing,
        };
    return (
        visit && {
            client,
            visit,
            sameDay,
            served: holdsTime(visit) && !isUpcoming(visit, now) && visit,
            cancelled: visit.status === "cancelled" && visit,
            unpaid: [visit].filter(isChargeable),
        }
    );
}
