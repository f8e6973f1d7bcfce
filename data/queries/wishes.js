import { groupBy, uniqueBy } from "../../core/lists.js";
import { CHANGED, subjectIn } from "../../core/messaging/heard.js";
import { isWished, vacanciesFor } from "../../core/messaging/vacancies.js";
import { dateIn, spanOfDays, toMs } from "../../core/time.js";
import { lapsedVisits } from "./callBacks.js";
import { readSalonOn } from "./freeTimes.js";
import { messagesAbout } from "./messages.js";
import { CLIENT } from "./visits.js";

/** SQL for the starts around the day of the wish `w` that its client has, or has had since she asked. */
const HER_STARTS = `json((SELECT json_group_array(start) FROM (
    SELECT start FROM appointment WHERE clientId = w.clientId AND status IN ('scheduled', 'completed')
        AND start BETWEEN date(w.date, '-1 day') AND date(w.date, '+2 days')
    UNION ALL SELECT data ->> '$.about[0].when' FROM messageLog INDEXED BY messageByClient
    WHERE clientId = w.clientId AND sentAt > w.data ->> 'createdAt' AND kind = '${CHANGED}')))`;

/** The wishes from the date `first` to `last`, in the order of asking. One ends once she is booked in its period. */
export async function wishesOn(sql, zone, first, last = "9999") {
    const wishes = await sql.records(
        `SELECT json_set(w.data, '$.client', ${CLIENT}, '$.service', json(service.data), '$.messages', ${messagesAbout("w.id")}, '$.starts', ${HER_STARTS}) AS data
         FROM timeWish w CROSS JOIN client c ON c.id = w.clientId CROSS JOIN service ON service.id = w.data ->> 'serviceId'
         WHERE w.date BETWEEN ? AND ? AND w.data ->> 'removedAt' IS NULL AND c.deletedAt IS NULL
         ORDER BY w.data ->> 'createdAt', w.id`,
        first,
        last,
    );
    return wishes.filter((wish) => !wish.starts.some((start) => isWished(wish, start, zone)));
}

async function vacanciesOf(sql, wishes, clock) {
    const days = [...groupBy(wishes, ({ date }) => date)].map(async ([date, ofDay]) => {
        const { from, to } = spanOfDays(clock.zone, date);
        const [salon, freed] = await Promise.all([
            readSalonOn(sql, [date], clock),
            sql.rows(
                `SELECT s.told AS start, m.sentAt AS at FROM messageSubject s CROSS JOIN messageLog m ON m.id = s.messageId
                 WHERE s.told >= ? AND s.told < ? AND s.kind = '${CHANGED}'`,
                from,
                to,
            ),
        ]);
        return vacanciesFor({ wishes: ofDay, salon, freed }, clock);
    });
    return (await Promise.all(days)).flat();
}

/** The Vagou drafts, due or not, from the date `first` to `last`. */
export const readVacancies = async (sql, clock, first = clock.today, last) =>
    vacanciesOf(sql, await wishesOn(sql, clock.zone, first, last), clock);

/** Whom to offer free times to, as `{ client, why, about }`: those who wait for these days, then those who are due back. */
export async function likelyTakers(sql, { from, to }, clock, limit) {
    const dates = [from, toMs(to) - 1].map((instant) => dateIn(clock.zone, instant));
    const [wishes, lapsed] = await Promise.all([
        wishesOn(sql, clock.zone, ...dates),
        lapsedVisits(sql, clock, limit),
    ]);
    const vacancies = await vacanciesOf(sql, wishes, clock);
    // Her free times say what Vagou would, so they settle it.
    const aboutOf = (wish) => vacancies.find((draft) => subjectIn(draft, wish))?.about ?? [];
    return uniqueBy(
        [
            ...wishes.map((wish) => ({ client: wish.client, why: "espera uma vaga", about: aboutOf(wish) })),
            ...lapsed.map(({ client }) => ({ client, why: "hora de voltar", about: [] })),
        ],
        ({ client }) => client.id,
    ).slice(0, limit);
}
