// Keeps the phone's notifications in step with the book.
import { create } from "zustand";
import { quantityWords } from "../../core/stock";
import { takeLowStockAlerts } from "../../data/edits/stock";
import { plannedAlerts } from "../../data/queries/due";
import { reportFailure } from "../../device/crashReports";
import {
    HAS_NOTIFICATIONS,
    notificationsAllowed,
    postAlert,
    scheduleAlerts,
} from "../../device/notifications";
import { onForeground } from "../../device/signals";
import { currentBook, currentSetup, onBookChange, readBook, writeBook } from "../runtime/book";
import { coalesce } from "../runtime/coalesce";
import { preferences, setPreferences } from "../runtime/preferences";

export { HAS_NOTIFICATIONS, onAlertOpened } from "../../device/notifications";
export { openPhoneSettings } from "../../device/system";

const PLANNED_FROM = ["appointment", "client", "messageLog", "business"];
const STOCK_FROM = ["product", "stockMovement"];

export const useAlertsDenied = create(() => false);

/** She is asked once, when there is first something to tell her. */
async function isAllowed(hasNews) {
    const mayAsk = hasNews && !preferences().hasAskedToNotify;
    if (mayAsk) setPreferences({ hasAskedToNotify: true });
    const allowed = await notificationsAllowed({ mayAsk });
    useAlertsDenied.setState(HAS_NOTIFICATIONS && !allowed && preferences().hasAskedToNotify, true);
    return allowed;
}

async function refill() {
    if (!HAS_NOTIFICATIONS) return;
    const zone = currentBook() && currentSetup().business?.timezone;
    const alerts = zone ? await readBook(plannedAlerts, { ...preferences(), zone, now: Date.now() }) : [];
    await scheduleAlerts((await isAllowed(alerts.length > 0)) ? alerts : []);
}

/** Plans the notifications again. With no book open, none is left waiting. */
export const refillAlerts = coalesce(() => refill().catch(reportFailure));

async function warnOfLowStock() {
    const products = await writeBook(takeLowStockAlerts);
    if (products.length === 0 || !preferences().lowStockOn || !(await isAllowed(true))) return;
    for (const product of products) {
        await postAlert({
            title: `${product.name} está acabando`,
            body: `No estoque: ${quantityWords(product)}.`,
            opens: "Stock",
        });
    }
}

export function setAlertPreferences(changes) {
    setPreferences(changes);
    refillAlerts();
}

/** Returns a function that stops listening. */
export function startAlerts() {
    const stops = [
        onForeground(refillAlerts),
        onBookChange(({ types }) => {
            if (PLANNED_FROM.some((type) => types.has(type))) refillAlerts();
            if (STOCK_FROM.some((type) => types.has(type))) warnOfLowStock().catch(reportFailure);
        }),
    ];
    refillAlerts();
    return () => stops.forEach((stop) => stop());
}
