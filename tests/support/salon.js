import { randomUUID } from "node:crypto";
import { addDays } from "../../core/calendar.js";
import { dateIn } from "../../core/time.js";
import { aBusiness, anAppointment, at, everyDay, wire, ZONE } from "./samples.js";

/** A date counted from today in the salon's zone. */
export const dayFromNow = (days) => addDays(dateIn(ZONE, Date.now()), days);

export const tomorrowAt = (time) => at(`${dayFromNow(1)} ${time}`);

/** A salon that is open every day from 9h to 18h, with the service "manicure". */
export const salonRecords = (ownerId, business) => [
    wire("business", ownerId, aBusiness(business)),
    ...everyDay().map((day) => wire("workingHours", `hours-${day.weekday}`, day)),
    wire("service", "manicure", { name: "Manicure", durationMin: 60, priceCents: 8000 }),
];

export const client = (id, name, phone, more) => wire("client", id, { name, phone, ...more });

export const appointment = (id, clientId, start, more) =>
    wire("appointment", id, anAppointment(start, { clientId, ...more }));

/** Conceição, booked for tomorrow at 14:00. */
export const booked = () => [
    client("conceicao", "Conceição D'Ávila", "+5521987654321"),
    appointment("visit", "conceicao", tomorrowAt("14:00")),
];

/** Signs up such a salon, with any other `records`. */
export async function openSalon(server, { business, records = [] } = {}) {
    const owner = await server.signUp();
    const reply = await owner.sync([...salonRecords(owner.ownerId, business), ...records]);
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
        /** Changes a record as a program would, with a plain upload. */
        async edit(type, id, changes) {
            const { data, updatedAt } = (await owner.sync()).records.find(
                (record) => record.type === type && record.id === id,
            );
            return owner.sync([
                wire(
                    type,
                    id,
                    { ...data, ...changes },
                    { updatedAt: Math.max(Date.now(), updatedAt + 1), rev: randomUUID() },
                ),
            ]);
        },
        stored: async (type) => (await owner.sync()).records.filter((record) => record.type === type),
    };
}
