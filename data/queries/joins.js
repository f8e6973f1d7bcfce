import { likelyTwins, nameKeyOf } from "../../core/joins.js";

/** A client with her `visitCount`, or null once she is deleted. */
export const clientToJoin = (sql, id) =>
    sql.record(
        `SELECT json_set(data, '$.visitCount', (SELECT count(*) FROM appointment WHERE clientId = c.id)) AS data
         FROM client c WHERE id = ? AND deletedAt IS NULL`,
        id,
    );

/** The other clients who may be the same person, likeliest first. */
export async function suggestedTwins(sql, client) {
    const candidates = await sql.records(
        `SELECT data FROM client WHERE deletedAt IS NULL AND id != ? AND (phone = ? OR instr(searchKey, ?))
         ORDER BY searchKey`,
        client.id,
        client.phone ?? null,
        nameKeyOf(client) ?? null,
    );
    return likelyTwins(client, candidates);
}
