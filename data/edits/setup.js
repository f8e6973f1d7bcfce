import { commonService } from "../../core/commonServices.js";
import { hoursForm, hoursValues, pixForm, pixValues } from "../../core/forms/business.js";
import { LIMITS } from "../../core/limits.js";
import { kindOf } from "../../core/messaging/kinds.js";
import { DEFAULT_TEMPLATES, isOwn } from "../../core/messaging/templates.js";
import { Refusal } from "../../core/refusal.js";
import { guessZone } from "../../core/time.js";
import { visitTotals } from "../../core/visits.js";
import { visitsAtListPrice } from "../queries/servicePrices.js";
import { readHours, readSetup } from "../queries/setup.js";
import { patch, put, putAll, putBorn, remove, save } from "../writes.js";

/** A derived id lets two phones make one record, but a program may have used or deleted it. */
const unusedId = async (tx, type, id) =>
    (await tx.row("SELECT 1 FROM ledger WHERE type = ? AND id = ?", type, id)) ? tx.newId() : id;

/** A weekday's records with `day` as its only hours. A program may have stored several, under any ids. */
async function hoursRecords(tx, day) {
    const [shown, ...others] = (await readHours(tx)).filter(({ weekday }) => weekday === day.weekday);
    const id = shown?.id ?? (await unusedId(tx, "workingHours", `hours-${day.weekday}`));
    return [{ ...shown, ...day, id }, ...others.map((other) => ({ ...other, closed: true }))];
}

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
    for (const day of days) {
        await putBorn(tx, "workingHours", await hoursRecords(tx, day), () =>
            usualDays.find(({ weekday }) => weekday === day.weekday),
        );
    }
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

export const updateBusiness = (tx, changes) => patch(tx, "business", tx.ownerId, changes);

export async function saveHours(tx, { days = [], ...business }) {
    for (const day of days) await putAll(tx, "workingHours", await hoursRecords(tx, day));
    await updateBusiness(tx, business);
}

/** The id of a template's record, which a default gets at its first edit. */
async function recordIdOf(tx, template) {
    if (await tx.find("messageTemplate", template.id)) return template.id;
    const id = await unusedId(tx, "messageTemplate", template.id);
    await putBorn(tx, "messageTemplate", [{ ...template, id }]);
    return id;
}

/** Changes the template `id`, which may still be a default, or adds one of her own. */
export async function saveTemplate(tx, { id, ...changes }) {
    const { templates } = await readSetup(tx);
    const shown = templates.find((template) => template.id === id);
    // `ownWords` also shows that a body is no earlier release's default (templateUpgrade.js).
    const fields = { ...(changes.body && { ownWords: shown?.ownWords ?? "" }), ...changes };
    if (id) return patch(tx, "messageTemplate", shown ? await recordIdOf(tx, shown) : id, fields);
    if (templates.filter(isOwn).length >= LIMITS.ownTemplates) {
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

/** Gives a service's new price to the visits that had its old one. Returns how many there were. */
export async function applyNewPrice(tx, serviceId, servicesBefore, from) {
    const services = await tx.records("SELECT data FROM service");
    const visits = await visitsAtListPrice(tx, serviceId, servicesBefore, from);
    await putAll(
        tx,
        "appointment",
        visits.map((visit) => ({ ...visit, priceCents: visitTotals(visit.serviceIds, services).priceCents })),
    );
    return visits.length;
}
