import { addDays } from "../../core/calendar.js";
import { dateIn } from "../../core/time.js";
import { aBusiness, at, everyDay, wire, ZONE } from "./samples.js";

/** A date counted from today in the salon's zone. */
export const dayFromNow = (days) => addDays(dateIn(ZONE, Date.now()), days);

export const tomorrowAt = (time) => at(`${dayFromNow(1)} ${time}`);

/** Signs up a salon that is open every day from 9h to 18h, with the service "manicure" and any other `records`. */
export async function openSalon(server, { business, records = [] } = {}) {
    const owner = await server.signUp();
    const reply = await owner.sync([
        wire("business", owner.ownerId, aBusiness(business)),
        ...everyDay().map((day) => wire("workingHours", `hours-${day.weekday}`, day)),
        wire("service", "manicure", { name: "Manicure", durationMin: 60, priceCents: 8000 }),
        ...records,
    ]);
    if (reply.refused.length > 0) throw new Error(JSON.stringify(reply.refused));
    const slug = reply.records[0].data.bookingSlug;
    return {
        ...owner,
        slug,
        ask: (changes, options) =>
            server.call(
                `POST /public/${slug}/requests`,
                {
                    name: "Lia Reis",
                    phone: "(21) 98765-4321",
                    serviceId: "manicure",
                    start: tomorrowAt("09:00"),
                    ...changes,
                },
                options,
            ),
        stored: async (type) => (await owner.sync()).records.filter((record) => record.type === type),
    };
}
