import { isDate } from "../../core/calendar";
import { dateWords, fullDateWords } from "../../core/dateWords";
import AppText from "../AppText";
import { inRow } from "../layout/Row";
import ClockPicker from "./ClockPicker";
import FieldFrame from "./FieldFrame";
import Pill from "./Pill";

function shown(mode, value, today) {
    if (mode === "time") return value;
    if (!isDate(value)) return "";
    return value.slice(0, 4) === today.slice(0, 4) ? dateWords(value) : fullDateWords(value);
}

/** A date, which needs `today` to know when to show its year, or a time. `spoken` replaces the label aloud. */
export default function ClockInput({ mode, label, spoken = label, value, today, onChange, error, style }) {
    return (
        <FieldFrame label={label} spoken={spoken} error={error} style={style}>
            <ClockPicker mode={mode} label={spoken} value={value} onChange={onChange}>
                <Pill icon={mode === "date" ? "calendar-outline" : "time-outline"} isInvalid={Boolean(error)}>
                    <AppText style={inRow.fill}>{shown(mode, value, today) || "Escolher"}</AppText>
                </Pill>
            </ClockPicker>
        </FieldFrame>
    );
}
