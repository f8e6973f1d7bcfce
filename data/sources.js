// Which changes can alter a query's answer. It is read from the SQL that the query ran, so no list can fall behind.

import { MONEY_TYPES } from "./holdings.js";

/** Tables that are filled from the records of other types. */
const FILLED_FROM = {
    messageSubject: ["messageLog"],
    deletedAppointment: ["appointment"],
    holding: MONEY_TYPES,
    clientCredit: MONEY_TYPES,
};

/** Tables that any write may change. */
const SHARED_TABLES = /\b(ledger|syncState|lowStockAlert)\b/;

/** `sql`, adding the text of each call to the set `texts`. */
export const recording = (sql, texts) =>
    Object.fromEntries(
        Object.entries(sql).map(([name, call]) => [
            name,
            // `find` takes a type where the others take SQL, and that names its table just as well.
            (text, ...params) => {
                texts.add(text);
                return call(text, ...params);
            },
        ]),
    );

/** Whether SQL `texts` may read a record of one of `types`. A word that only looks like a table costs a needless read. */
export function readsAnyOf(texts, types) {
    const derived = Object.keys(FILLED_FROM).filter((table) =>
        FILLED_FROM[table].some((type) => types.has(type)),
    );
    const changed = new RegExp(`\\b(${[...types, ...derived].join("|")})\\b`);
    return [...texts].some((text) => changed.test(text) || SHARED_TABLES.test(text));
}
