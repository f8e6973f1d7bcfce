import { hourWords } from "../core/dateWords";
import * as edits from "../data/edits/answers";
import { cancelVisit } from "./appointments";
import { writeBook } from "./book";
import { salonClock } from "./clock";
import { offerFreedTime } from "./offers";
import { choose } from "./sheets";

export const setAnswer = (visits, isComing) =>
    writeBook(
        edits.setAnswer,
        visits.map(({ id }) => id),
        isComing,
    );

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
    if (chosen) await offerFreedTime(chosen);
}
