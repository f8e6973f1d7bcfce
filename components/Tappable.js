import { useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { attempt } from "../store/runtime/errors";
import { size } from "../theme";
import { tapJudge } from "./taps/judge";

/**
 * The base of everything that she taps. It shows the press, ignores taps while its action runs, and reports a failure.
 * With `takesQuickTaps`, a double tap on it counts as two taps.
 */
export default function Tappable({
    onPress,
    label,
    role = "button",
    disabled,
    takesQuickTaps,
    style,
    ...props
}) {
    const isRunning = useRef(false);

    async function press() {
        if (takesQuickTaps) tapJudge.allowRepeat();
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
            // Without this, VoiceOver presses by imitating a touch, which could pass for half a double tap.
            onAccessibilityTap={disabled ? undefined : press}
            style={({ pressed }) => [
                styles.target,
                takesQuickTaps && styles.oneTarget,
                style,
                (pressed || disabled) && styles.dimmed,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
    // Its icon and its words would otherwise count as different targets.
    oneTarget: { pointerEvents: "box-only" },
    dimmed: { opacity: 0.6 },
});
