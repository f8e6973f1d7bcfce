import { useState } from "react";
import { dateWords, hourWords, momentWords } from "../../core/dateWords";
import { datesAround, insteadOf, nextVisitChoices } from "../../core/nextVisit";
import { capitalize } from "../../core/text";
import { dateIn } from "../../core/time";
import { serviceWords, visitTotals } from "../../core/visits";
import { useSetup } from "../../store/book";
import { useSalonClock } from "../../store/clock";
import { useBusy } from "../../store/offers";
import Button from "../Button";
import Chip from "../inputs/Chip";
import Row from "../layout/Row";
import Notice from "../Notice";
import SheetFrame from "./SheetFrame";

/** Answers with `{ start }`, or with `{}` when she wants another date. */
export default function NextVisitSheet({ visit, answer }) {
    const { business, hours, services } = useSetup();
    const clock = useSalonClock();
    const [taken, setTaken] = useState(null);
    const choices = nextVisitChoices(visit, services, clock);
    const dates = choices.flatMap(({ start }) => datesAround(dateIn(clock.zone, start))).sort();
    const busy = useBusy([clock.today, dates.at(-1) ?? clock.today]);
    if (!busy) return null;

    const { durationMin } = visitTotals(visit.serviceIds, services);
    const words = (start) => momentWords(clock.zone, start, clock.today);
    function choose(start) {
        const nearest = insteadOf(start, { business, hours, busy, durationMin, now: clock.now });
        if (nearest) setTaken({ start, nearest });
        else answer({ start });
    }

    return (
        <SheetFrame
            title="Agendar a próxima"
            message={`${visit.client.name} · ${serviceWords(visit)}, às ${hourWords(clock.zone, visit.start)}`}
            answer={answer}
        >
            <Row wrap>
                {choices.map(({ days, start }) => (
                    <Chip
                        key={days}
                        title={`${days} dias · ${dateWords(dateIn(clock.zone, start))}`}
                        onPress={() => choose(start)}
                    />
                ))}
            </Row>
            {taken && (
                <Notice
                    text={`Não dá ${words(taken.start)}. ${taken.nearest.length > 0 ? "Os horários livres mais próximos:" : "Não há horário livre perto dessa data."}`}
                >
                    <Row wrap>
                        {taken.nearest.map((start) => (
                            <Chip
                                key={start}
                                title={capitalize(words(start))}
                                onPress={() => answer({ start })}
                            />
                        ))}
                    </Row>
                </Notice>
            )}
            <Button title="Outra data" kind="plain" onPress={() => answer({})} />
        </SheetFrame>
    );
}
