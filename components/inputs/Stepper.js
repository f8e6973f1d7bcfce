import IconButton from "../IconButton";
import Row from "../layout/Row";

/** Arrows around a period's name. `labels` are the two arrows' names; `onStep` gets -1 or 1. */
export default function Stepper({ labels, onStep, style, children }) {
    return (
        <Row spread style={[{ gap: 0 }, style]}>
            <IconButton takesQuickTaps icon="chevron-back" label={labels[0]} onPress={() => onStep(-1)} />
            {children}
            <IconButton takesQuickTaps icon="chevron-forward" label={labels[1]} onPress={() => onStep(1)} />
        </Row>
    );
}
