import { StyleSheet, View } from "react-native";
import { tapJudge } from "./judge";

const touchOf = ({ nativeEvent: { pageX, pageY, timestamp, target } }) => ({
    x: pageX,
    y: pageY,
    time: timestamp,
    target,
});

// The touch is offered to no control, and isn't claimed here either: a responder at the root
// would also stop a scroll, and a text field's selection of a word.
function withholdSecondHalf(event) {
    if (tapJudge.down(touchOf(event))) event.stopPropagation();
    return false;
}

/** Keeps the second half of a double tap from every Pressable inside it, those of libraries and modals too. */
export default function DoubleTapGuard({ children }) {
    return (
        <View
            style={styles.fill}
            onStartShouldSetResponderCapture={withholdSecondHalf}
            onTouchEndCapture={(event) => tapJudge.up(touchOf(event))}
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
