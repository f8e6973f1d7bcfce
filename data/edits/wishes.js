import { Refusal } from "../../core/refusal.js";
import { toIso } from "../../core/time.js";
import { wishesOn } from "../queries/wishes.js";
import { byServerClock, patch, save } from "../writes.js";
import { clientIdOf } from "./clients.js";

export const removeWish = (tx, id) => patch(tx, "timeWish", id, { removedAt: toIso(tx.now) });

/** Asking again for a day changes her wish and keeps her place. `client` without an id is a quick-add. */
export async function saveWish(tx, { client, ...wish }) {
    const { timezone } = await tx.find("business", tx.ownerId);
    const clientId = await clientIdOf(tx, client);
    const hers = async () =>
        (await wishesOn(tx, timezone, wish.date, wish.date)).find((each) => each.clientId === clientId);
    const { id, createdAt = toIso(await byServerClock(tx, tx.now)) } = (await hers()) ?? {};
    await save(tx, "timeWish", { ...wish, id, clientId, createdAt });
    if (!(await hers()))
        throw new Refusal("Essa pessoa já tem horário nesse período. Escolha outro período ou outro dia.");
}
