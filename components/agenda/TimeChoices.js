import { useController } from "react-hook-form";
import { hourWords } from "../../core/dateWords";
import { timeIn } from "../../core/time";
import { useZone } from "../../store/book";
import { useFreeDays } from "../../store/offers";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import Row from "../layout/Row";

/** The day's free times for `durationMin`, to fill the form's hour in a tap. The visit `exceptId` takes up none. */
export default function TimeChoices({ date, durationMin, exceptId }) {
    const { field } = useController({ name: "time" });
    const zone = useZone();
    const slots = useFreeDays([date], durationMin, exceptId)?.[0].slots;
    if (!slots) return null;
    return (
        <FieldFrame
            label="Horários livres"
            hint={slots.length === 0 && "Nenhum neste dia, mas você pode encaixar."}
        >
            <Row wrap role="radiogroup" aria-label="Horários livres">
                {slots.map((start) => (
                    <Chip
                        key={start}
                        role="radio"
                        title={hourWords(zone, start)}
                        isOn={timeIn(zone, start) === field.value}
                        onPress={() => field.onChange(timeIn(zone, start))}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}
