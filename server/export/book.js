// Her book, for the workbook. Only a few short fields of each record stay in memory; whole ones are read as needed.
import { setImmediate } from "node:timers/promises";
import { settle } from "../../core/holdings.js";
import { SYNC_LIMITS } from "../../core/limits.js";
import { chunksOf, groupBy, pick, sortedBy } from "../../core/lists.js";
import { keyOf } from "../../core/merge.js";
import { fold } from "../../core/text.js";
import { findRecords, pagesOf } from "../sync/records.js";

/** The first field of each type is its order. */
const SHORT_FIELDS = {
    client: ["name"],
    service: ["name"],
    product: ["name"],
    appointment: ["start", "clientId", "status", "priceCents"],
    payment: ["paidAt", "clientId", "appointmentId", "cents", "isKept"],
    expense: ["date", "amountCents"],
    stockMovement: ["createdAt", "productId", "delta"],
    business: ["timezone"],
};

async function readShort(db, ownerId, type) {
    const fields = SHORT_FIELDS[type];
    const records = [];
    for await (const page of pagesOf(db, ownerId, type))
        records.push(...page.map(({ id, data }) => ({ id, ...pick(data, fields) })));
    return sortedBy(records, (record) => (record.name ? fold(record.name) : record[fields[0]]));
}

/** Gives each appointment its `heldCents`, and returns each client's credit. */
async function settleAll({ appointment, payment }) {
    const [visits, payments] = [appointment, payment].map((records) =>
        groupBy(records, ({ clientId }) => clientId),
    );
    const credits = new Map();
    for (const [clientId, paid] of payments) {
        const hers = visits.get(clientId) ?? [];
        const { holdings, creditCents } = settle(hers, paid);
        for (const visit of hers) visit.heldCents = holdings.get(visit.id).heldCents;
        credits.set(clientId, creditCents);
        await setImmediate();
    }
    return credits;
}

export async function readBookToExport(db, ownerId) {
    const short = {};
    for (const type of Object.keys(SHORT_FIELDS)) short[type] = await readShort(db, ownerId, type);
    const credits = await settleAll(short);
    const byId = (type, field) => new Map(short[type].map((record) => [record.id, record[field]]));
    return {
        short,
        credits,
        zone: short.business[0]?.timezone ?? "UTC",
        held: byId("appointment", "heldCents"),
        clientNames: byId("client", "name"),
        serviceNames: byId("service", "name"),
        movements: groupBy(short.stockMovement, ({ productId }) => productId),

        /** The whole records of a type, in order. */
        async *whole(type) {
            for (const chunk of chunksOf(short[type], SYNC_LIMITS.recordsUp)) {
                const keys = chunk.map(({ id }) => ({ type, id }));
                const found = await findRecords(db, ownerId, keys);
                for (const record of keys.map((key) => found.get(keyOf(key))))
                    if (record && !record.deleted) yield { ...record.data, id: record.id };
                await setImmediate();
            }
        },
    };
}
