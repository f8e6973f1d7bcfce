// What the public may know of a salon: its name, its bookable services and its free times. Nothing else leaves here.
import { ascending } from "../../core/lists.js";
import { Refusal } from "../../core/refusal.js";
import { bookableDays } from "../../core/slots.js";
import { fold } from "../../core/text.js";
import { DAY, msAt } from "../../core/time.js";
import { ownRecords } from "../sync/records.js";

export const CLOSED = "Agenda fechada no momento";

export async function accountBySlug(db, slug) {
    const account =
        /^[a-z0-9-]+$/i.test(slug) &&
        (await db
            .selectFrom("accounts")
            .select(["id", "cursor"])
            .where("slug", "=", slug.toLowerCase())
            .executeTakeFirst());
    if (!account)
        throw new Refusal("Não encontramos esta agenda. Confira o link com quem o enviou.", { status: 404 });
    return account;
}

export async function readSalon(db, ownerId) {
    const rows = await ownRecords(db, ownerId)
        .select(["type", "id", "data"])
        .where("type", "in", ["business", "workingHours", "service"])
        .where("deleted", "=", 0)
        .execute();
    const ofType = (type) =>
        rows.filter((row) => row.type === type).map((row) => ({ ...JSON.parse(row.data), id: row.id }));
    const [business] = ofType("business");
    const services = ofType("service").filter(
        (service) => business.bookingEnabled && service.active && service.bookable,
    );
    return {
        business,
        hours: ofType("workingHours"),
        services: services.sort(ascending((service) => fold(service.name))),
    };
}

export function serviceOf({ services }, serviceId) {
    const service = services.find(({ id }) => id === serviceId);
    if (!service)
        throw new Refusal("Este serviço não está mais disponível. Abra o link de novo.", {
            field: "serviceId",
        });
    return service;
}

/** Appointments, blocks and held requests. A pending request lets go when its start passes, for then it has expired. */
function busySpans(db, { id, maxDaysAhead, timezone }, now, onlyDate) {
    const [from, until] = onlyDate
        ? ["00:00", "24:00"].map((time) => msAt(timezone, onlyDate, time))
        : [now, now + (maxDaysAhead + 2) * DAY];
    const releasingAppointment = (query) =>
        query
            .selectFrom("records as visit")
            .select("visit.id")
            .where("visit.owner_id", "=", id)
            .where("visit.type", "=", "appointment")
            .whereRef("visit.id", "=", "records.released_by");
    return ownRecords(db, id)
        .select(["busy_from as start", "busy_until as end"])
        .where("busy_until", ">", from)
        .where("busy_from", "<", until)
        .where((query) => query.not(query.exists(releasingAppointment)))
        .where((query) =>
            query.or([
                query("type", "!=", "bookingRequest"),
                query("released_by", "is not", null),
                query("busy_from", ">", now),
            ]),
        )
        .execute();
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
