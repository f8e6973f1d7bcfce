import { hourWords } from "../../core/dateWords";
import * as edits from "../../data/edits/answers";
import { offerFreedTime } from "../messages/offers";
import { writeUndoably } from "../runtime/book";
import { salonClock } from "../runtime/clock";
import { choose } from "../runtime/sheets";
import { cancelVisits } from "./appointments";

export function setAnswer(visits, isComing) {
    const { name } = visits[0].client;
    return writeUndoably(
        isComing ? `${name} confirmou` : `Você tirou a confirmação de ${name}`,
        edits.setAnswer,
        visits.map(({ id }) => id),
        isComing,
    );
}

/** "Desmarcou": asks which, if she has several visits that day, cancels, and offers the time that is freed. */
export async function cancelForClient(visits) {
    const options = visits.map((visit) => ({
        label: `O das ${hourWords(salonClock().zone, visit.start)}`,
        value: [visit],
    }));
    const chosen =
        visits.length > 1
            ? await choose("Qual horário?", null, [...options, { label: "Todos", value: visits }])
            : visits;
    if (chosen && (await cancelVisits(chosen, true))) await offerFreedTime(chosen);
}
