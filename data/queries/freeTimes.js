import { spanOfDays } from "../../core/time.js";
import { holdsTime } from "../../core/visits.js";
import { blocksDuring } from "./blocks.js";
import { pendingRequests } from "./requests.js";
import { visitsDuring } from "./visits.js";

/** Everything that keeps time from being offered on `dates`. */
export async function busyOn(sql, dates, { zone, now }) {
    const span = spanOfDays(zone, dates[0], dates.at(-1));
    const busy = [
        ...(await visitsDuring(sql, span)).filter(holdsTime),
        ...(await pendingRequests(sql, now)),
        ...(await blocksDuring(sql, span)),
    ];
    return busy.map(({ id, start, end }) => ({ id, start, end }));
}
