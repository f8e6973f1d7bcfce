import { answerOf } from "../../core/answers";
import { hourWords } from "../../core/dateWords";
import * as edits from "../../data/edits/answers";
import { offerFreedTime } from "../messages/offers";
import { writeBook } from "../runtime/book";
import { salonClock } from "../runtime/clock";
import { offerUndo } from "../runtime/lastAction";
import { choose } from "../runtime/sheets";
import { cancelVisit, reopenVisit } from "./appointments";

export async function setAnswer(visits, isComing) {
    const ids = visits.map(({ id }) => id);
    await writeBook(edits.setAnswer, ids, isComing);
    if (isComing)
        offerUndo(`${visits[0].client.name} confirmou`, () =>
            writeBook(edits.setAnswer, ids, answerOf(visits[0])),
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
    for (const visit of chosen ?? []) if (!(await cancelVisit(visit, true))) return;
    if (!chosen) return;
    offerUndo(`Você cancelou o horário de ${chosen[0].client.name}`, async () => {
        for (const visit of chosen) await reopenVisit(visit);
    });
    await offerFreedTime(chosen);
}
