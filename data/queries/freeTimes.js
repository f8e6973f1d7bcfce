import { spanOfDays } from "../../core/time.js";
import { holdsTime } from "../../core/visits.js";
import { pendingRequests } from "./requests.js";
import { visitsDuring } from "./visits.js";

/** Everything that keeps time from being offered on `dates`. */
export async function busyOn(sql, dates, { zone, now }) {
    const visits = await visitsDuring(sql, spanOfDays(zone, dates[0], dates.at(-1)));
    return [...visits.filter(holdsTime), ...(await pendingRequests(sql, now))].map(({ id, start, end }) => ({
        id,
        start,
        end,
    }));
}
