import { keyOf, merge } from "../../core/merge.js";

/** The API of data/api.js without a server: any e-mail gets one fixed session, and records stay in memory. */
export function standInApi() {
    const session = async () => ({ token: "stand-in-token", ownerId: "stand-in-owner" });
    const stored = new Map();
    let latest = 0;
    return {
        signUp: session,
        signIn: session,
        async sync({ cursor, syncCount = 0, records }) {
            for (const record of records) {
                const rival = stored.get(keyOf(record))?.record;
                const merged = rival ? merge(rival, record) : record;
                if (merged !== rival) stored.set(keyOf(record), { record: merged, seq: ++latest });
            }
            const newer = [...stored.values()].filter(({ seq }) => seq > cursor).map(({ record }) => record);
            return {
                cursor: latest,
                more: false,
                latest,
                syncCount: syncCount + 1,
                restored: false,
                linkSecret: "stand-in-secret",
                serverTime: Date.now(),
                records: newer,
                refused: [],
            };
        },
    };
}
