import { MESSAGE_KINDS } from "../../core/messaging/kinds.js";
import { patch, put, putBorn, save } from "../writes.js";

// These ids come from the kind or the weekday, so that two phones make one record.
const templateRecord = (kind, body) => ({ id: `template-${kind}`, kind, body });
const hoursRecord = (day) => ({ id: `hours-${day.weekday}`, ...day });

async function upsert(tx, type, item) {
    if (await tx.find(type, item.id)) await patch(tx, type, item.id, item);
    else await put(tx, type, item);
}

export async function openBusiness(tx, { days, ...business }) {
    await put(tx, "business", { ...business, id: tx.ownerId });
    await putBorn(tx, "workingHours", days.map(hoursRecord));
    await putBorn(
        tx,
        "messageTemplate",
        Object.entries(MESSAGE_KINDS).map(([kind, { body }]) => templateRecord(kind, body)),
    );
}

export const updateBusiness = (tx, changes) => patch(tx, "business", tx.ownerId, changes);

export async function saveHours(tx, { days, slotStepMin }) {
    for (const day of days) await upsert(tx, "workingHours", hoursRecord(day));
    await updateBusiness(tx, { slotStepMin });
}

/** `bodies` maps each kind to its new words. */
export async function saveTemplates(tx, bodies) {
    for (const [kind, body] of Object.entries(bodies))
        await upsert(tx, "messageTemplate", templateRecord(kind, body));
}

export const saveService = (tx, service) => save(tx, "service", service);

/** History and pending requests keep a removed service's name and length. */
export const removeService = (tx, id) => patch(tx, "service", id, { active: false });
