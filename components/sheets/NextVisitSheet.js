import { useState } from "react";
import { dateWords, hourWords, momentWords } from "../../core/dateWords";
import { datesAround, nearestTo, nextVisitChoices, servicesToRepeat, whyNotAt } from "../../core/nextVisit";
import { capitalize, joinList } from "../../core/text";
import { dateIn } from "../../core/time";
import { visitTotals } from "../../core/visits";
import { useBusy } from "../../store/messages/offers";
import { useSetup } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";
import RepeatChoice from "../agenda/RepeatChoice";
import Button from "../Button";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import Row from "../layout/Row";
import Notice from "../Notice";
import SheetFrame from "./SheetFrame";

const namesOf = (services) => joinList(services.map(({ name }) => name));

/** Answers with `{ serviceIds, start, everyWeeks }`, without a `start` when she wants the form. */
export default function NextVisitSheet({ visit, answer }) {
    const [everyWeeks, setEveryWeeks] = useState(0);
    const { business, hours, services } = useSetup();
    const clock = useSalonClock();
    const [taken, setTaken] = useState(null);
    const { kept, removed } = servicesToRepeat(visit, services);
    const serviceIds = kept.map(({ id }) => id);
    const choices = kept.length > 0 ? nextVisitChoices(visit, kept, clock) : [];
    const dates = choices.flatMap(({ start }) => datesAround(dateIn(clock.zone, start))).sort();
    const busy = useBusy([clock.today, dates.at(-1) ?? clock.today]);
    if (!busy) return null;

    const { durationMin } = visitTotals(serviceIds, services);
    const words = (start) => momentWords(clock.zone, start, clock.today);
    const book = (start) => answer({ serviceIds, start, everyWeeks });

    function choose(start) {
        const why = whyNotAt(start, { clientId: visit.clientId, busy, durationMin, zone: clock.zone });
        if (!why) return book(start);
        return setTaken({
            ...why,
            nearest: why.isHers
                ? []
                : nearestTo(start, { business, hours, busy, durationMin, now: clock.now }),
        });
    }

    return (
        <SheetFrame
            title="Agendar a próxima"
            message={`${[visit.client.name, namesOf(kept)].filter(Boolean).join(" · ")}, às ${hourWords(clock.zone, visit.start)}`}
            answer={answer}
        >
            {removed.length > 0 && (
                <Notice
                    text={`${namesOf(removed)} ${removed.length > 1 ? "saíram dos seus serviços e não entram" : "saiu dos seus serviços e não entra"} na próxima.`}
                />
            )}
            <RepeatChoice value={everyWeeks} onChange={setEveryWeeks} />
            <FieldFrame label={everyWeeks > 0 ? "A partir de" : "Data"}>
                <Row wrap>
                    {choices.map(({ days, start }) => (
                        <Chip
                            key={days}
                            title={`${days} dias · ${dateWords(dateIn(clock.zone, start))}`}
                            onPress={() => choose(start)}
                        />
                    ))}
                </Row>
            </FieldFrame>
            {taken && (
                <Notice
                    text={
                        taken.words + (taken.nearest.length > 0 ? " Os horários livres mais próximos:" : "")
                    }
                >
                    <Row wrap>
                        {taken.nearest.map((start) => (
                            <Chip key={start} title={capitalize(words(start))} onPress={() => book(start)} />
                        ))}
                    </Row>
                </Notice>
            )}
            <Button
                title={kept.length > 0 ? "Outra data" : "Escolher o serviço"}
                kind={kept.length > 0 ? "plain" : "primary"}
                onPress={() => book()}
            />
        </SheetFrame>
    );
}
