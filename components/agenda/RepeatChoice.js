import { REPEATS } from "../../core/series";
import Choices from "../inputs/Choices";
import FieldFrame from "../inputs/FieldFrame";

/** How often a new booking repeats, in weeks, or 0. */
export default function RepeatChoice({ value, onChange }) {
    return (
        <FieldFrame label="Repetir" hint={value > 0 && "No mesmo dia da semana e hora, por seis meses."}>
            <Choices label="Repetir" options={[[0, "Não"], ...REPEATS]} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
