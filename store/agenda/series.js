import { dateWords } from "../../core/dateWords";
import { followsSeries } from "../../core/series";
import { capitalize, countOf } from "../../core/text";
import { dateIn, msAt } from "../../core/time";
import * as edits from "../../data/edits/series";
import { laterInSeries, plannedChange, plannedRepeats, seriesToRenew } from "../../data/queries/series";
import { readBook, writeBook, writeUndoably } from "../runtime/book";
import { salonClock, useSalonClock } from "../runtime/clock";
import { ask, choose, confirmThen } from "../runtime/sheets";
import { showToast } from "../runtime/toast";
import { useQuery } from "../runtime/useQuery";

const dateLine = ({ start, inTheWay }) =>
    `${capitalize(dateWords(dateIn(salonClock().zone, start)))}: ${inTheWay}`;

/** Lists the dates that are taken, if any. Resolves to whether she goes on. */
async function acceptsSkipping(visits, outcome) {
    const taken = visits.filter(({ inTheWay }) => inTheWay);
    return (
        taken.length === 0 ||
        choose(
            countOf(taken.length, "data ocupada", "datas ocupadas"),
            `${taken.map(dateLine).join("\n")}\n\n${outcome}`,
            [
                { label: "Salvar as outras", value: true, kind: "primary" },
                { label: "Voltar", value: false },
            ],
        )
    );
}

/** Resolves to the first visit's id, or to undefined when she backs out. */
export async function bookSeries(fields, end) {
    const planned = await readBook(plannedRepeats, { ...fields, end }, fields.start, fields.everyWeeks);
    return (await acceptsSkipping(planned, "Nessas datas, nada é marcado."))
        ? writeBook(edits.bookSeries, fields)
        : undefined;
}

export async function changeFollowing({ id }, fields) {
    const visits = await readBook(plannedChange, id, fields);
    return (await acceptsSkipping(visits.slice(1), "Nessas datas, o horário fica como está."))
        ? writeBook(edits.changeFollowing, id, fields)
        : undefined;
}

/** Resolves to "one" or "following", or to undefined when she backs out. It asks only where others follow the visit. */
export async function askHowMany(visit, title) {
    const later = await readBook(laterInSeries, visit);
    const following = later.filter(followsSeries).length;
    if (visit.status !== "scheduled" || following === 0) return "one";
    const leftAlone = later.length - following;
    const message = [
        `É um horário fixo, com mais ${countOf(following, "data")} depois desta.`,
        leftAlone > 0 &&
            `O que já foi concluído, cancelado ou remarcado à parte fica como está (${leftAlone}).`,
    ];
    return choose(title, message.filter(Boolean).join(" "), [
        { label: "Só este", value: "one" },
        { label: "Este e os próximos", value: "following" },
    ]);
}

export const cancelFollowing = ({ id, client }, isByClient) =>
    writeUndoably(`Você cancelou o horário fixo de ${client.name}`, edits.cancelFollowing, id, isByClient);

export const deleteFollowing = ({ id }) =>
    confirmThen(
        [
            "Excluir este e os próximos?",
            "Não dá para desfazer. O que já foi pago fica de crédito.",
            "Excluir",
        ],
        () => writeBook(edits.deleteFollowing, id),
    );

export function useSeriesToRenew() {
    const { zone, today } = useSalonClock();
    return useQuery(seriesToRenew, msAt(zone, today, "24:00")) ?? [];
}

export const offerRenewal = () => ask("renewal", {});

export const letSeriesEnd = ({ id, name }) =>
    writeUndoably(`O horário fixo de ${name} vai acabar`, edits.endSeries, id);

export async function renewSeries() {
    const skipped = await writeBook(edits.renewSeries);
    if (skipped.length === 0) return showToast("Horários fixos renovados por mais seis meses.");
    return choose(
        "Renovados, menos estas datas",
        skipped.map((visit) => `${visit.name} · ${dateLine(visit)}`).join("\n"),
        [{ label: "Entendi" }],
    );
}
