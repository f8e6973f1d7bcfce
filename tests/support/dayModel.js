// What each client last heard and owes, kept the plain way: nothing here comes from the product's rules.
// Days are whole numbers, and a visit's `slot` is its day times 100 plus its hour.
export const dayOf = (slot) => Math.floor(slot / 100);

export const balance = (visit) => Math.max(0, visit.price - visit.payments.reduce((a, b) => a + b, 0));

export function dayModel() {
    const model = { today: 0, phones: {}, visits: [], log: [] };

    /** The rows about a visit that reached its client's present number. */
    const rowsOf = (visit) =>
        model.log.filter(
            (row) =>
                row.client === visit.client &&
                row.phone === model.phones[visit.client] &&
                visit.id in row.said,
        );

    /** Walks back through what she was told of the time, stopping at the first thing that is no longer so. */
    function isReminded(visit) {
        for (const row of rowsOf(visit)
            .filter(({ kind }) => kind !== "pix")
            .reverse()) {
            const isSo = row.said[visit.id] === visit.slot;
            if (!isSo && !row.skipped) return false;
            if (isSo && row.kind === "reminder" && row.day >= dayOf(visit.slot) - 4) return true;
        }
        return false;
    }

    /** The last charge that named the visit, if all its visits still have the client, price and balance that they had. */
    function chargeOn(visit, counts) {
        const row = rowsOf(visit).findLast((each) => each.kind === "pix" && counts(each));
        const named = model.visits.filter(({ id }) => row && id in row.said);
        const sum = (pick) => named.reduce((total, each) => total + pick(each), 0);
        const holds =
            row &&
            named.every(
                (each) => each.client === visit.client && each.status === visit.status && balance(each) > 0,
            ) &&
            sum(balance) === sum(({ id }) => row.said[id].balance) &&
            sum(({ price }) => price) === sum(({ id }) => row.said[id].price);
        return holds ? row : null;
    }

    model.owed = (client) =>
        model.visits.filter(
            (visit) => visit.client === client && visit.status === "completed" && balance(visit) > 0,
        );

    /** Para enviar, as sorted lines. */
    model.expected = () => {
        const lines = new Set();
        const ahead = model.visits.filter(
            ({ status, slot }) => status === "scheduled" && dayOf(slot) >= model.today,
        );
        for (const visit of ahead.filter(({ slot }) => dayOf(slot) <= model.today + 1)) {
            if (!isReminded(visit)) lines.add(`Lembretes ${visit.client} day ${dayOf(visit.slot)}`);
        }
        const waiting = (client, row) =>
            !row.skipped && lines.add(`Aguardando pagamento ${client} ${row.amount}`);
        for (const client of Object.keys(model.phones)) {
            const owed = model.owed(client);
            const charges = owed.map((visit) => chargeOn(visit, (row) => row.day > model.today - 3));
            if (charges.every(Boolean)) charges.forEach((row) => waiting(client, row));
            else lines.add(`Cobranças ${client} ${owed.reduce((total, visit) => total + balance(visit), 0)}`);
        }
        for (const visit of model.visits.filter(
            ({ status, slot }) => status === "scheduled" && dayOf(slot) >= model.today - 1,
        )) {
            const row = chargeOn(visit, ({ skipped }) => !skipped);
            if (row) waiting(visit.client, row);
        }
        return [...lines].sort();
    };
    return model;
}
