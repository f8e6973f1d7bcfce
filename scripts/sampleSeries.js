import { addDays } from "../core/calendar.js";
import { range } from "../core/lists.js";
import { confirmationDraft } from "../core/messaging/drafts.js";
import { logEntry } from "../core/messaging/logEntry.js";
import { startsAfter } from "../core/series.js";
import { addMinutes, DAY, instantAt } from "../core/time.js";

const EVENING = ["19:00", "20:00", "21:00", "22:00"];

/** `[type, data]` for `count` weekly series from `firstDate` on, each with its Confirmação. They leave her hours free. */
export function* sampleSeries({ count, clients, service, firstDate, zone }) {
    for (const index of range(count)) {
        const [client, seriesId] = [clients[index], `series-${index}`];
        const first = instantAt(zone, addDays(firstDate, index % 7), EVENING[index % EVENING.length]);
        const visits = [first, ...startsAfter(first, 1, zone)].map((start, week) => ({
            id: `${seriesId}-${week}`,
            clientId: client.id,
            start,
            end: addMinutes(start, service.durationMin),
            serviceIds: [service.id],
            priceCents: service.priceCents,
            status: "scheduled",
            seriesId,
            seriesStart: start,
        }));
        yield ["visitSeries", { id: seriesId, everyWeeks: 1, lastStart: visits.at(-1).start }];
        for (const visit of visits) yield ["appointment", visit];
        const draft = confirmationDraft({ ...visits[0], client, messages: [], repeats: visits.slice(1) });
        yield [
            "messageLog",
            { id: seriesId, ...logEntry(draft, "Seu horário está confirmado.", Date.now() - 2 * DAY) },
        ];
    }
}
