// What each client last heard, kept the plain way: nothing here comes from the product's rules.
// Days are whole numbers, and a visit's `slot` is its day times 100 plus its hour.
export const dayOf = (slot) => Math.floor(slot / 100);

export function dayModel() {
    const model = { today: 0, phones: {}, visits: [], log: [] };

    /** The rows about a visit that reached a client's present number, or that she got as a twin. */
    const rowsOf = (visit, client = visit.client) =>
        model.log.filter(
            (row) =>
                row.client === client &&
                (row.isOnAnyNumber || row.phone === model.phones[client]) &&
                row.ids.includes(visit.id),
        );

    /** What the book says to that client: the visit's slot, or "off". */
    const truthOf = (visit, client) =>
        visit.client === client && visit.status !== "cancelled" ? visit.slot : "off";

    /** Walks back through what she was told, stopping at the first opened thing that is no longer so. */
    function recall(visit, client) {
        const since = [];
        for (const row of rowsOf(visit, client)
            .filter(({ told }) => visit.id in told)
            .reverse()) {
            if (row.told[visit.id] === truthOf(visit, client)) since.push(row);
            else if (!row.skipped) return { since, wrong: row.told[visit.id] };
        }
        return { since };
    }

    const isAhead = (slot) => dayOf(slot) >= model.today;

    /** The kind of notice that a client still needs about a visit, if any. */
    function noticeFor(visit, client) {
        const { since, wrong } = recall(visit, client);
        const truth = truthOf(visit, client);
        if (
            !wrong ||
            (truth !== "off" && visit.status !== "scheduled") ||
            !(isAhead(wrong) || isAhead(truth))
        )
            return null;
        const isRebooked = model.visits.some(
            (other) => other.client === client && other.status === "scheduled" && other.slot === wrong,
        );
        const heard = rowsOf(visit, client).findLast((row) => !row.skipped && row.told[visit.id] === wrong);
        const isReplaced = model.log
            .slice(model.log.indexOf(heard) + 1)
            .some(
                (row) =>
                    !row.skipped &&
                    model.visits.some(
                        (other) =>
                            other !== visit &&
                            row.told[other.id] === wrong &&
                            rowsOf(other, client).includes(row),
                    ),
            );
        if (
            truth === "off" &&
            (isRebooked || isReplaced || rowsOf(visit, client).some(({ kind }) => kind === "her own"))
        )
            return null;
        const kind = truth === "off" ? "cancellation" : wrong === "off" ? "booking_accept" : "reschedule";
        return since.some((row) => !row.skipped || row.kind === kind) ? null : kind;
    }

    const isReminded = (visit) =>
        recall(visit, visit.client).since.some(
            (row) =>
                (row.kind === "reminder" || (row.kind === "reschedule" && !row.skipped)) &&
                row.day >= dayOf(visit.slot) - 4 &&
                row.phone === model.phones[visit.client],
        );

    /** The visit is its client's again, so nothing excuses the notice of its next cancellation. */
    model.reopen = (visit) => {
        const isExcuse = ({ skipped, kind, client, ids }) =>
            skipped &&
            ["cancellation", "her own"].includes(kind) &&
            client === visit.client &&
            ids.includes(visit.id);
        model.log = model.log.filter((row) => !isExcuse(row));
    };

    model.takeBack = (ids) => (model.log = model.log.filter(({ id }) => !ids.includes(id)));

    /** Avisos and Lembretes, as sorted lines. */
    model.expected = () => {
        const lines = new Set();
        const ahead = model.visits.filter(
            ({ status, slot }) => status === "scheduled" && dayOf(slot) >= model.today,
        );
        for (const visit of ahead.filter(({ slot }) => dayOf(slot) <= model.today + 1)) {
            if (!isReminded(visit) && !noticeFor(visit, visit.client))
                lines.add(`Lembretes ${visit.client} day ${dayOf(visit.slot)}`);
        }
        for (const client of Object.keys(model.phones)) {
            for (const visit of model.visits.filter((each) => noticeFor(each, client)))
                lines.add(`Avisos ${client} ${noticeFor(visit, client)} ${visit.id}`);
        }
        return [...lines].sort();
    };
    return model;
}
