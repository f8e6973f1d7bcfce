import Row from "../layout/Row";
import Chip from "./Chip";

/** One of a few, as chips. `options` are `[value, title]` pairs. */
export default function Choices({ label, options, value, onChange }) {
    return (
        <Row wrap role="radiogroup" aria-label={label}>
            {options.map(([option, title]) => (
                <Chip
                    key={option}
                    role="radio"
                    title={title}
                    isOn={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </Row>
    );
}
