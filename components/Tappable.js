import { useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { attempt } from "../store/errors";
import { size } from "../theme";

/** The base of everything that she taps. It shows the press, ignores taps while its action runs, and reports a failure. */
export default function Tappable({ onPress, label, role = "button", disabled, style, ...props }) {
    const isRunning = useRef(false);

    async function press() {
        if (isRunning.current) return;
        isRunning.current = true;
        await attempt(onPress);
        isRunning.current = false;
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={press}
            style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
    dimmed: { opacity: 0.6 },
});
