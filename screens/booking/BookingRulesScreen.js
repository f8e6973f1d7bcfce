import SetupForm from "../../components/business/SetupForm";
import TextField from "../../components/inputs/TextField";
import { bookingRulesForm, bookingRulesValues } from "../../core/forms/business";
import { useSetup } from "../../store/runtime/book";

export default function BookingRulesScreen() {
    return (
        <SetupForm
            title="Prazos do link"
            schema={bookingRulesForm}
            values={bookingRulesValues(useSetup().business)}
        >
            <TextField
                name="minNoticeHours"
                label="Antecedência mínima (horas)"
                icon="time-outline"
                inputMode="numeric"
                hint="De 0 a 72."
            />
            <TextField
                name="maxDaysAhead"
                label="Até quantos dias à frente"
                icon="calendar-outline"
                inputMode="numeric"
                hint="De 1 a 90."
            />
        </SetupForm>
    );
}
