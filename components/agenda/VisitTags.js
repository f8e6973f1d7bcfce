import { STATUS_LABELS } from "../../core/visits";
import { useSalonClock } from "../../store/runtime/clock";
import { statusTones } from "../../theme";
import Tag from "../Tag";
import { visitMarks } from "./visitMarks";

export default function VisitTags({ visit, clash }) {
    const { now } = useSalonClock();
    const scheduled =
        visit.status === "scheduled" ? [{ words: STATUS_LABELS.scheduled, tone: statusTones.scheduled }] : [];
    return [...scheduled, ...visitMarks({ visit, now, clash })].map(({ words, tone }) => (
        <Tag key={words} tone={tone}>
            {words}
        </Tag>
    ));
}
