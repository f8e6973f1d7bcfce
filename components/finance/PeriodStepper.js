import { addMonths, partsOf } from "../../core/calendar";
import { monthWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import Stepper from "../inputs/Stepper";
import SectionTitle from "../layout/SectionTitle";

export default function PeriodStepper({ date, period = "month", onChange }) {
    const isYear = period === "year";
    const unit = isYear ? "ano" : "mês";
    return (
        <Stepper
            labels={[`${capitalize(unit)} anterior`, `Próximo ${unit}`]}
            onStep={(step) => onChange(addMonths(date, step * (isYear ? 12 : 1)))}
        >
            <SectionTitle centered style={{ flex: 1 }}>
                {isYear ? partsOf(date).year : capitalize(monthWords(date))}
            </SectionTitle>
        </Stepper>
    );
}
