import { addDays, addMonths, partsOf } from "../../core/calendar";
import { monthWords, nearDateWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import Stepper from "../inputs/Stepper";
import { inRow } from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";

const PERIODS = {
    day: { unit: "dia", present: "hoje", move: addDays, nameOf: nearDateWords },
    month: { unit: "mês", present: "este mês", move: addMonths, nameOf: monthWords },
    year: {
        unit: "ano",
        present: "este ano",
        move: (date, step) => addMonths(date, 12 * step),
        nameOf: (date) => String(partsOf(date).year),
    },
};

/** The way back calls `onChange` with no date, so that the period follows the clock again. */
export default function PeriodStepper({ date, period = "month", onChange }) {
    const { today } = useSalonClock();
    const { unit, present, move, nameOf } = PERIODS[period];
    const name = nameOf(date, today);
    return (
        <>
            <Stepper
                labels={[`${capitalize(unit)} anterior`, `Próximo ${unit}`]}
                onStep={(step) => onChange(move(date, step))}
            >
                <SectionTitle centered style={inRow.fill}>
                    {capitalize(name)}
                </SectionTitle>
            </Stepper>
            {name !== nameOf(today, today) && (
                <Button
                    title={`Voltar para ${present}`}
                    kind="plain"
                    small
                    onPress={() => onChange(undefined)}
                />
            )}
        </>
    );
}
