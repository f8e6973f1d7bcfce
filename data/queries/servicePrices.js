import { visitTotals } from "../../core/visits.js";

/** The scheduled visits from `from` on that have the service at its list price, given the `services` as they were. */
export async function visitsAtListPrice(sql, serviceId, services, from) {
    const visits = await sql.records(
        "SELECT data FROM appointment WHERE start >= ? AND status = 'scheduled' ORDER BY start",
        from,
    );
    return visits.filter(
        ({ serviceIds, priceCents }) =>
            serviceIds.includes(serviceId) && priceCents === visitTotals(serviceIds, services).priceCents,
    );
}
