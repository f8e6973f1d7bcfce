import { Refusal } from "../../core/refusal.js";
import { difference, isLow, quantityWords } from "../../core/stock.js";
import { toIso, toMs } from "../../core/time.js";
import { allProducts, productById } from "../queries/stock.js";
import { IN_LIST } from "../sql.js";
import { byServerClock, mustFind, put, remove, save } from "../writes.js";

/** A movement is dated after those that she has seen, so a wrong clock can't change the replay's order. */
export async function moveStock(tx, productId, { delta, reason }) {
    await mustFind(tx, "product", productId);
    const product = await productById(tx, productId);
    if (difference(product.quantity, -delta) < 0) {
        throw new Refusal(`Só há ${quantityWords(product)} no estoque.`, { field: "amount" });
    }
    const { latest } = await tx.row(
        "SELECT max(createdAt) AS latest FROM stockMovement WHERE productId = ?",
        productId,
    );
    const createdAt = toIso(Math.max(await byServerClock(tx, tx.now), toMs(latest) + 1));
    await put(tx, "stockMovement", { productId, delta, reason, createdAt });
}

/** A typed `quantity` becomes the movement that reaches it; without one the stock is left alone. */
export async function saveProduct(tx, { quantity, ...fields }) {
    const id = await save(tx, "product", fields);
    const delta = quantity === undefined ? 0 : difference(quantity, (await productById(tx, id)).quantity);
    if (delta !== 0) await moveStock(tx, id, { delta, reason: "adjust" });
    return id;
}

export async function deleteProduct(tx, id) {
    const movements = await tx.rows("SELECT id FROM stockMovement WHERE productId = ?", id);
    await remove(
        tx,
        "stockMovement",
        movements.map((movement) => movement.id),
    );
    await remove(tx, "product", [id]);
}

/** Returns the products that have just run low, once each; one that rises above its minimum is armed again. */
export async function takeLowStockAlerts(tx) {
    const low = (await allProducts(tx)).filter((product) => product.hasMoved && isLow(product));
    const ids = low.map((product) => product.id);
    await tx.run(`DELETE FROM lowStockAlert WHERE productId NOT ${IN_LIST}`, ids);
    await tx.run("INSERT OR IGNORE INTO lowStockAlert SELECT value, ? FROM json_each(?)", toIso(tx.now), ids);
    return low.filter((product) => !product.lowAlertSentAt);
}
