import { momentWords } from "../../core/dateWords";
import { letSeriesEnd, renewSeries, useSeriesToRenew } from "../../store/agenda/series";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import ItemCard from "../ItemCard";
import { SheetUndo } from "../layout/UndoBar";
import SheetFrame from "./SheetFrame";

export default function RenewalSheet({ answer }) {
    const { zone, today } = useSalonClock();
    const ending = useSeriesToRenew();
    return (
        <SheetFrame
            title="Horários fixos acabando"
            message="Renove para que o seu link não ofereça esses horários."
            answer={answer}
        >
            {ending.length > 0 && (
                <Button
                    title="Renovar todos por 6 meses"
                    kind="primary"
                    isSlow
                    onPress={() => renewSeries().then(answer)}
                />
            )}
            {ending.map((series) => (
                <ItemCard
                    key={series.id}
                    title={series.name}
                    detail={`Até ${momentWords(zone, series.lastStart, today)}`}
                    action={
                        <Button
                            title="Deixar acabar"
                            label={`Deixar acabar: ${series.name}`}
                            kind="plain"
                            small
                            onPress={() => letSeriesEnd(series)}
                        />
                    }
                />
            ))}
            <SheetUndo />
        </SheetFrame>
    );
}
