import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, size } from "../../theme";

const COVER = {
    position: "absolute",
    inset: 0,
    width: "100%",
    height: "100%",
    opacity: 0,
    border: 0,
    padding: 0,
    cursor: "pointer",
};

/** The browser's own date or time input lies, unseen, over the children. */
export default function ClockPicker({ mode, label, value, onChange, children }) {
    const [isFocused, setFocused] = useState(false);
    return (
        <View style={[styles.target, isFocused && styles.focused]}>
            {children}
            <input
                type={mode}
                aria-label={label}
                value={value}
                style={COVER}
                onChange={(event) => onChange(event.target.value)}
                onClick={(event) => event.target.showPicker()}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: size.touch,
        minWidth: size.touch,
        justifyContent: "center",
        borderRadius: radius.pill,
    },
    focused: { outlineStyle: "solid", outlineWidth: 1, outlineOffset: 3, outlineColor: colors.accent },
});
