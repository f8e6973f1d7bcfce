import HoursFields from "../../components/business/HoursFields";
import SetupForm from "../../components/business/SetupForm";
import { hoursForm, hoursValues } from "../../core/forms/business";
import { useSetup } from "../../store/runtime/book";
import { saveHours } from "../../store/salon/setup";

export default function HoursScreen() {
    const { hours, business } = useSetup();
    return (
        <SetupForm
            title="Horários"
            schema={hoursForm}
            values={hoursValues(hours, business.slotStepMin)}
            onSave={saveHours}
        >
            <HoursFields />
        </SetupForm>
    );
}
