// Records hold quantities as plain decimals; all arithmetic is done in whole thousandths, so nothing drifts.
import { parseDecimal, splitDecimal } from "./decimal.js";
import { oneLine } from "./text.js";

const PLACES = 3;
const SCALE = 10 ** PLACES;
const scaled = (quantity) => Math.round(quantity * SCALE);

export const MOVEMENT_REASONS = { use: "Uso", purchase: "Compra", adjust: "Ajuste" };

/** A quantity as typed ("2", "0,5"), or null. */
export function parseQuantity(typed) {
    const thousandths = parseDecimal(oneLine(typed), PLACES);
    return thousandths === null ? null : thousandths / SCALE;
}

export const formatQuantity = (quantity) =>
    splitDecimal(scaled(quantity), PLACES).join(",").replace(/,?0*$/, "");

export const quantityWords = ({ quantity, unit }) => `${formatQuantity(quantity)} ${unit}`;

export const difference = (a, b) => (scaled(a) - scaled(b)) / SCALE;

/** What is left after these movements, in their order. Two phones may both use the last one, so it stops at zero. */
export const replayStock = (deltas) =>
    deltas.reduce((left, delta) => Math.max(0, left + scaled(delta)), 0) / SCALE;

export const isLow = (product) => product.quantity <= product.minQuantity;
