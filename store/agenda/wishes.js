import { Refusal } from "../../core/refusal";
import * as edits from "../../data/edits/wishes";
import { readVacancies } from "../../data/queries/wishes";
import { settleNewClient } from "../clients/clients";
import { writeUndoably } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { ask } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";

/** The Vagou drafts of one day. */
export const useVacancies = (date) => useQuery(readVacancies, useSalonClock(), date, date) ?? [];

async function saveWish(wish) {
    const client = await settleNewClient(wish.client);
    if (!client) throw new Refusal("Escolha quem é, ou mude o nome ou o telefone.");
    await writeUndoably("Se vagar, aparece em Para enviar", edits.saveWish, {
        ...wish,
        client,
    });
}

/** "Avisar se vagar", for a `date` and perhaps a `client`. */
export const askForWish = (preset) => ask("wish", { preset, onSave: saveWish });

export const removeWish = ({ id, client }) =>
    writeUndoably(`${client.name} saiu da espera`, edits.removeWish, id);
