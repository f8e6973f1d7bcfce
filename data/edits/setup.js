import { hoursForm, hoursValues, pixForm, pixValues } from "../../core/forms/business.js";
import { MESSAGE_KINDS } from "../../core/messaging/kinds.js";
import { guessZone } from "../../core/time.js";
import { patch, put, putBorn, save } from "../writes.js";

// These ids come from the kind or the weekday, so that two phones make one record.
const templateRecord = (kind, body) => ({ id: `template-${kind}`, kind, body });
const hoursRecord = (day) => ({ id: `hours-${day.weekday}`, ...day });

/** Only what she chose beats another phone's first run. */
export async function openBusiness(tx, { days, ...business }) {
    const { days: usualDays, slotStepMin } = hoursForm.parse(hoursValues([]));
    const usual = pixForm({ keyRequired: false }).parse(pixValues({ name: business.name }));
    await putBorn(tx, "business", [{ ...business, id: tx.ownerId }], () => ({
        ...usual,
        slotStepMin,
        timezone: guessZone(),
    }));
    await putBorn(tx, "workingHours", days.map(hoursRecord), (day) =>
        usualDays.find(({ weekday }) => weekday === day.weekday),
    );
    await putBorn(
        tx,
        "messageTemplate",
        Object.entries(MESSAGE_KINDS).map(([kind, { body }]) => templateRecord(kind, body)),
    );
}

const upsert = async (tx, type, item) => put(tx, type, { ...(await tx.find(type, item.id)), ...item });

export const updateBusiness = (tx, changes) => patch(tx, "business", tx.ownerId, changes);

export async function saveHours(tx, { days = [], ...business }) {
    for (const day of days) await upsert(tx, "workingHours", hoursRecord(day));
    await updateBusiness(tx, business);
}

/** `bodies` maps each kind to its new words. */
export async function saveTemplates(tx, bodies) {
    for (const [kind, body] of Object.entries(bodies))
        await upsert(tx, "messageTemplate", templateRecord(kind, body));
}

export const saveService = (tx, service) => save(tx, "service", service);

/** History and pending requests keep a removed service's name and length. */
export const removeService = (tx, id) => patch(tx, "service", id, { active: false });
