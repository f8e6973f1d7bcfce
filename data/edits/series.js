import { digestOf } from "../../core/digest.js";
import { shiftedStart } from "../../core/series.js";
import { toIso } from "../../core/time.js";
import { plannedChange, plannedRepeats, seriesToRenew } from "../queries/series.js";
import { byServerClock, mustFind, patch, put, putBorn } from "../writes.js";
import { deleteAppointment, NEW_APPOINTMENT, saveAppointment, setStatus } from "./appointments.js";
import { clientIdOf } from "./clients.js";

/** Books the next six months, less the dates that are past or taken, and returns the taken ones. */
async function bookRepeats(tx, series, model) {
    const planned = await plannedRepeats(tx, model, series.lastStart, series.everyWeeks);
    const ahead = planned.filter(({ start }) => start > toIso(tx.now));
    const bookedAt = toIso(await byServerClock(tx, tx.now));
    // The ids are derived, so two phones that both renew make the same visits.
    await putBorn(
        tx,
        "appointment",
        ahead
            .filter(({ inTheWay }) => !inTheWay)
            .map(({ inTheWay: _none, ...visit }) => ({
                ...NEW_APPOINTMENT,
                ...visit,
                bookedAt,
                id: digestOf([series.id, visit.start], 32),
            })),
    );
    await put(tx, "visitSeries", { ...series, lastStart: planned.at(-1).start });
    return ahead.filter(({ inTheWay }) => inTheWay);
}

/** Books a visit as `saveAppointment` does, and repeats it. Returns the first one's id. */
export async function bookSeries(tx, { everyWeeks, ...fields }) {
    const series = { id: tx.newId(), everyWeeks, lastStart: fields.start };
    const id = await saveAppointment(tx, { ...fields, seriesId: series.id, seriesStart: fields.start });
    await bookRepeats(tx, series, await tx.find("appointment", id));
    return id;
}

/** Renews every series that is about to run out. Returns the dates that were taken, each with its client's `name`. */
export async function renewSeries(tx) {
    const skipped = [];
    for (const { model, name, ...series } of await seriesToRenew(tx, tx.now))
        skipped.push(...(await bookRepeats(tx, series, model)).map((visit) => ({ ...visit, name })));
    return skipped;
}

/** Its visits stay, and it isn't offered for renewal. */
export const endSeries = (tx, id) => patch(tx, "visitSeries", id, { isEnded: true });

/** Edits a visit and those that follow it. One whose new time is taken stays as it is, as if moved singly. */
export async function changeFollowing(tx, id, { client, ...changes }) {
    const { timezone } = await tx.find("business", tx.ownerId);
    const { seriesId, seriesStart: from } = await mustFind(tx, "appointment", id);
    const visits = await plannedChange(tx, id, changes);
    const newClient = client && { client: { id: await clientIdOf(tx, client) }, seriesId };
    // Each moves into a time that its neighbour has already left.
    for (const { inTheWay, start, seriesStart, ...visit } of changes.start > from
        ? visits.reverse()
        : visits) {
        const edit = inTheWay && visit.id !== id ? {} : { ...changes, start };
        await saveAppointment(tx, { id: visit.id, seriesStart, ...newClient, ...edit });
    }
    if (!changes.start) return id;
    const { lastStart } = await mustFind(tx, "visitSeries", seriesId);
    await patch(tx, "visitSeries", seriesId, {
        lastStart: shiftedStart(lastStart, { from, to: changes.start }, timezone),
    });
    return id;
}

async function endFrom(tx, id, end) {
    const visits = await plannedChange(tx, id);
    for (const visit of visits) await end(visit.id);
    await endSeries(tx, visits[0].seriesId);
}

export const cancelFollowing = (tx, id, isByClient) =>
    endFrom(tx, id, (each) => setStatus(tx, each, "cancelled", { isByClient }));

export const deleteFollowing = (tx, id) => endFrom(tx, id, (each) => deleteAppointment(tx, each));
