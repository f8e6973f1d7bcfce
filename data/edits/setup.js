import { commonService } from "../../core/commonServices.js";
import { hoursForm, hoursValues, pixForm, pixValues } from "../../core/forms/business.js";
import { LIMITS } from "../../core/limits.js";
import { kindOf } from "../../core/messaging/kinds.js";
import { DEFAULT_TEMPLATES, isOwn } from "../../core/messaging/templates.js";
import { Refusal } from "../../core/refusal.js";
import { guessZone } from "../../core/time.js";
import { readSetup } from "../queries/setup.js";
import { patch, put, putBorn, remove, save } from "../writes.js";

// The id comes from the weekday, so that two phones make one record.
const hoursRecord = (day) => ({ id: `hours-${day.weekday}`, ...day });

/** Only what she chose beats another phone's first run. */
export async function openBusiness(tx, { days, services = [], ...business }) {
    const { days: usualDays, slotStepMin } = hoursForm.parse(hoursValues([]));
    const usual = pixForm({ keyRequired: false }).parse(pixValues({ name: business.name }));
    await putBorn(tx, "business", [{ ...business, id: tx.ownerId }], () => ({
        ...usual,
        slotStepMin,
        timezone: guessZone(),
        address: "",
    }));
    await putBorn(tx, "workingHours", days.map(hoursRecord), (day) =>
        usualDays.find(({ weekday }) => weekday === day.weekday),
    );
    await putBorn(
        tx,
        "service",
        services.map((service) => ({ ...commonService(service.id), ...service })),
        ({ id }) => commonService(id),
    );
    await putBorn(
        tx,
        "messageTemplate",
        DEFAULT_TEMPLATES.filter((template) => kindOf(template).isStored),
    );
}

const upsert = async (tx, type, item) => put(tx, type, { ...(await tx.find(type, item.id)), ...item });

export const updateBusiness = (tx, changes) => patch(tx, "business", tx.ownerId, changes);

export async function saveHours(tx, { days = [], ...business }) {
    for (const day of days) await upsert(tx, "workingHours", hoursRecord(day));
    await updateBusiness(tx, business);
}

/** Changes the template `id`, which may still be a default, or adds one of her own. */
export async function saveTemplate(tx, { id, ...fields }) {
    await putBorn(
        tx,
        "messageTemplate",
        DEFAULT_TEMPLATES.filter((template) => template.id === id),
    );
    if (id) return patch(tx, "messageTemplate", id, fields);
    if ((await readSetup(tx)).templates.filter(isOwn).length >= LIMITS.ownTemplates) {
        throw new Refusal(
            `Você já tem ${LIMITS.ownTemplates} modelos, que é o limite. Exclua um para criar outro.`,
        );
    }
    return put(tx, "messageTemplate", { kind: "own", ...fields });
}

export const deleteTemplate = (tx, id) => remove(tx, "messageTemplate", [id]);

export const saveService = (tx, service) => save(tx, "service", service);

/** History and pending requests keep a removed service's name and length. */
export const removeService = (tx, id) => patch(tx, "service", id, { active: false });
