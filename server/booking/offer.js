// What the public may know of a salon: its name, its bookable services and its free times. Nothing else leaves here.
// Every visitor runs these queries, so they are plain SQL: Kysely's builder takes longer than the database does.
import { sql } from "kysely";
import { sortedBy } from "../../core/lists.js";
import { Refusal } from "../../core/refusal.js";
import { bookableDays } from "../../core/slots.js";
import { fold } from "../../core/text.js";
import { DAY, msAt } from "../../core/time.js";

export const CLOSED = "Agenda fechada no momento";

const rowsOf = async (db, query) => (await query.execute(db)).rows;

export async function accountBySlug(db, slug) {
    const [account] = /^[a-z0-9-]+$/i.test(slug)
        ? await rowsOf(db, sql`SELECT id, cursor FROM accounts WHERE slug = ${slug.toLowerCase()}`)
        : [];
    if (!account)
        throw new Refusal("Não encontramos esta agenda. Confira o link com quem o enviou.", { status: 404 });
    return account;
}

export async function readSalon(db, ownerId) {
    const rows = await rowsOf(
        db,
        sql`SELECT type, id, data FROM records
            WHERE owner_id = ${ownerId} AND type IN ('business', 'workingHours', 'service') AND deleted = 0`,
    );
    const ofType = (type) =>
        rows.filter((row) => row.type === type).map((row) => ({ ...JSON.parse(row.data), id: row.id }));
    const [business] = ofType("business");
    const services = ofType("service").filter(
        (service) => business.bookingEnabled && service.active && service.bookable,
    );
    return {
        business,
        hours: ofType("workingHours"),
        services: sortedBy(services, ({ name }) => fold(name)),
    };
}

export function serviceOf({ services }, serviceId) {
    const service = services.find(({ id }) => id === serviceId);
    if (!service)
        throw new Refusal("Este serviço não está mais disponível. Escolha outro.", {
            field: "serviceId",
        });
    return service;
}

/** Appointments, blocks and held requests. A pending request lets go when its start passes, for then it has expired. */
function busySpans(db, { id, maxDaysAhead, timezone }, now, onlyDate) {
    const [from, until] = onlyDate
        ? ["00:00", "24:00"].map((time) => msAt(timezone, onlyDate, time))
        : [now, now + (maxDaysAhead + 2) * DAY];
    return rowsOf(
        db,
        sql`SELECT busy_from AS start, busy_until AS "end" FROM records
            WHERE owner_id = ${id} AND busy_until > ${from} AND busy_from < ${until}
            AND (type != 'bookingRequest' OR released_by IS NOT NULL OR busy_from > ${now})
            AND NOT EXISTS (SELECT 1 FROM records visit
                WHERE visit.owner_id = ${id} AND visit.type = 'appointment' AND visit.id = records.released_by)`,
    );
}

export async function freeDays(db, { business, hours }, { durationMin }, onlyDate) {
    const now = Date.now();
    return bookableDays({
        business,
        hours,
        busy: await busySpans(db, business, now, onlyDate),
        durationMin,
        now,
        onlyDate,
    });
}

export async function readOffer(db, ownerId, { serviceId, date }) {
    const salon = await readSalon(db, ownerId);
    const { name, bookingEnabled: open, timezone } = salon.business;
    const services = salon.services.map(({ id, name, durationMin, priceCents }) => ({
        id,
        name,
        durationMin,
        priceCents,
    }));
    if (!serviceId) return { name, open, timezone, services };
    return {
        name,
        open,
        timezone,
        services,
        days: open ? await freeDays(db, salon, serviceOf(salon, serviceId), date) : [],
    };
}
