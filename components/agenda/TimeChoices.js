import { memo } from "react";
import { useController } from "react-hook-form";
import { hourWords } from "../../core/dateWords";
import { timeIn } from "../../core/time";
import { useFreeDays } from "../../store/messages/offers";
import { useZone } from "../../store/runtime/book";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import Row from "../layout/Row";

/** The form is drawn again at each step of a save, and these are most of it. */
const TimeChip = memo(function TimeChip({ start, zone, chosen, onChoose }) {
    const time = timeIn(zone, start);
    return (
        <Chip
            role="radio"
            title={hourWords(zone, start)}
            isOn={time === chosen}
            onPress={() => onChoose(time)}
        />
    );
});

/** The day's free times for `durationMin`, to fill the form's hour in a tap. The visit `exceptId` takes up none. */
export default function TimeChoices({ date, durationMin, exceptId }) {
    const { field } = useController({ name: "time" });
    const zone = useZone();
    const slots = useFreeDays([date], durationMin, exceptId)?.[0].slots;
    if (!slots) return null;
    return (
        <FieldFrame
            label="Horários livres"
            hint={slots.length === 0 && "Nenhum no seu expediente deste dia."}
        >
            <Row wrap role="radiogroup" aria-label="Horários livres">
                {slots.map((start) => (
                    <TimeChip
                        key={start}
                        start={start}
                        zone={zone}
                        chosen={field.value}
                        onChoose={field.onChange}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}
