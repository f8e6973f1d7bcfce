import { Refusal } from "../../core/refusal";
import { termsWords } from "../../core/requests";
import { countOf, fold } from "../../core/text";
import { instantAt } from "../../core/time";
import * as edits from "../../data/edits/setup";
import { visitsAtListPrice } from "../../data/queries/servicePrices";
import { currentSetup, readBook, useSetup, writeBook } from "../runtime/book";
import { salonClock } from "../runtime/clock";
import { ask, choose, confirmThen } from "../runtime/sheets";
import { showToast } from "../runtime/toast";

export const useActiveServices = () => useSetup().services.filter((service) => service.active);

async function offerNewPrice(id, servicesBefore) {
    const { zone, today } = salonClock();
    const { length: count } = await readBook(visitsAtListPrice, id, servicesBefore, instantAt(zone, today));
    async function onSave({ date }) {
        const changed = await writeBook(edits.applyNewPrice, id, servicesBefore, instantAt(zone, date));
        showToast(`${countOf(changed, "horário")} com o preço novo.`);
    }
    if (count > 0) await ask("newPrice", { count, onSave });
}

/** Two services with one name can't be told apart, so a new one either updates the other or gets another name. */
async function askAboutNamesake(namesake, isNew) {
    const updates =
        isNew &&
        (await choose(`Você já tem ${namesake.name}`, termsWords(namesake), [
            { label: "Atualizar o que já existe", value: true },
            { label: "Escolher outro nome", value: false },
        ]));
    if (!updates) throw new Refusal("Você já tem um serviço com este nome.", { field: "name" });
}

/** Resolves to the service's id. */
export async function saveService(fields) {
    const { services } = currentSetup();
    const namesake =
        fields.name &&
        services.find(
            ({ id, name, active }) => active && id !== fields.id && fold(name) === fold(fields.name),
        );
    if (namesake) await askAboutNamesake(namesake, !fields.id);
    const id = await writeBook(edits.saveService, { ...fields, id: fields.id ?? namesake?.id });
    const before = services.find((service) => service.id === id);
    if (before && (fields.priceCents ?? before.priceCents) !== before.priceCents)
        await offerNewPrice(id, services);
    return id;
}

export const removeService = ({ id, name }) =>
    confirmThen(
        [`Excluir ${name}?`, "Os agendamentos com este serviço continuam como estão.", "Excluir"],
        () => writeBook(edits.removeService, id),
    );
