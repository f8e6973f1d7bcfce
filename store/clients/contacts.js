import { useCallback, useEffect, useState } from "react";
import { importCandidates } from "../../core/contacts";
import { countOf } from "../../core/text";
import { importClients } from "../../data/edits/clients";
import { knownPhones } from "../../data/queries/clients";
import { readAddressBook, shareMoreContacts } from "../../device/addressBook";
import { onForeground } from "../../device/signals";
import { readBook, useAreaCode, writeBook } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { explain } from "../runtime/errors";
import { showToast } from "../runtime/toast";

/**
 * The phone's contacts as import candidates: `{ access, lacksBirthdays, candidates, skipped }`, or `{ failure }`.
 * They are read again when she comes back from the phone's settings.
 */
export function useAddressBook() {
    const areaCode = useAreaCode();
    const { today } = useSalonClock();
    const [found, setFound] = useState({});

    const load = useCallback(
        (mayAsk) =>
            Promise.all([readAddressBook({ mayAsk }), readBook(knownPhones)])
                .then(([{ entries, ...reading }, known]) => ({
                    ...reading,
                    ...importCandidates(entries, { areaCode, today, knownPhones: known }),
                }))
                .catch((error) => ({ failure: explain(error) }))
                .then(setFound),
        [areaCode, today],
    );

    useEffect(() => {
        load(true);
        return onForeground(() => load(false));
    }, [load]);

    return {
        ...found,
        retry: () => load(true),
        shareMore: () => shareMoreContacts().then(() => load(false)),
    };
}

export async function importContacts(candidates) {
    const added = await writeBook(importClients, candidates);
    showToast(`${countOf(added, "contato importado", "contatos importados")}.`);
}
