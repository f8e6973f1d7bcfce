import { replayStock } from "../../core/stock.js";

const PRODUCTS = `SELECT json_set(p.data,
    '$.lowAlertSentAt', (SELECT sentAt FROM lowStockAlert WHERE productId = p.id),
    '$.deltas', json((SELECT json_group_array(delta ORDER BY createdAt, id) FROM stockMovement WHERE productId = p.id))
    ) AS data FROM product p`;

const withQuantity = ({ deltas, ...product }) => ({
    ...product,
    quantity: replayStock(deltas),
    hasMoved: deltas.length > 0,
});

export const allProducts = async (sql) =>
    (await sql.records(`${PRODUCTS} ORDER BY p.searchKey`)).map(withQuantity);

export const productById = async (sql, id) =>
    (await sql.records(`${PRODUCTS} WHERE p.id = ?`, id)).map(withQuantity)[0];
