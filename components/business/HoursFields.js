import { useFormContext, useWatch } from "react-hook-form";
import { WEEKDAYS } from "../../core/dateWords";
import { durationWords } from "../../core/duration";
import { SLOT_STEPS } from "../../core/limits";
import { capitalize } from "../../core/text";
import Button from "../Button";
import Card from "../Card";
import ChoiceField from "../inputs/ChoiceField";
import ClockField from "../inputs/ClockField";
import SwitchField from "../inputs/SwitchField";
import Row, { inRow } from "../layout/Row";

const COPIED = ["start", "end", "hasBreak", "breakStart", "breakEnd"];

function TimePair({ path, weekday, labels }) {
    return (
        <Row style={{ alignItems: "flex-start" }}>
            {Object.entries(labels).map(([field, label]) => (
                <ClockField
                    key={field}
                    mode="time"
                    name={`${path}.${field}`}
                    label={label}
                    spoken={`${label}, ${weekday}`}
                    style={inRow.fill}
                />
            ))}
        </Row>
    );
}

export default function HoursFields() {
    const { setValue } = useFormContext();
    const days = useWatch({ name: "days" });
    const firstOpen = days.find((day) => day.open);

    function copyToOthers() {
        for (const index of days.keys()) {
            for (const field of COPIED)
                setValue(`days.${index}.${field}`, firstOpen[field], { shouldDirty: true });
        }
    }

    return (
        <>
            <ChoiceField
                name="slotStepMin"
                label="Horários a cada"
                options={SLOT_STEPS.map((step) => [step, durationWords(step)])}
            />
            {days.map((day, index) => {
                const [path, weekday] = [`days.${index}`, WEEKDAYS[day.weekday]];
                return (
                    <Card key={weekday}>
                        <SwitchField
                            name={`${path}.open`}
                            title={capitalize(weekday)}
                            detail={day.open ? null : "Fechado"}
                        />
                        {day.open && (
                            <>
                                <TimePair
                                    path={path}
                                    weekday={weekday}
                                    labels={{ start: "Abre", end: "Fecha" }}
                                />
                                <SwitchField
                                    name={`${path}.hasBreak`}
                                    title="Pausa para o almoço"
                                    label={`Pausa para o almoço, ${weekday}`}
                                />
                                {day.hasBreak && (
                                    <TimePair
                                        path={path}
                                        weekday={weekday}
                                        labels={{ breakStart: "Sai", breakEnd: "Volta" }}
                                    />
                                )}
                                {day === firstOpen && (
                                    <Button
                                        title="Repetir nos outros dias"
                                        icon="copy-outline"
                                        small
                                        onPress={copyToOthers}
                                    />
                                )}
                            </>
                        )}
                    </Card>
                );
            })}
        </>
    );
}
