import { useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { colors } from "../../theme";

/** In a browser, setting up the library's gestures takes longer than drawing any sheet, so CSS raises the panel. */
export default function SheetPanel({ topOffset, riseMs, style, onClosed, children }) {
    useEffect(() => {
        const closeOnEscape = ({ key }) => key === "Escape" && onClosed();
        document.addEventListener("keyup", closeOnEscape);
        return () => document.removeEventListener("keyup", closeOnEscape);
    }, [onClosed]);
    const timing = { animationDuration: `${riseMs}ms` };
    return (
        <View style={[StyleSheet.absoluteFill, styles.place, { paddingTop: topOffset }]}>
            <Pressable
                style={[StyleSheet.absoluteFill, styles.scrim, timing]}
                tabIndex={-1}
                onPress={onClosed}
            />
            <ScrollView style={[styles.panel, timing, style]} keyboardShouldPersistTaps="handled">
                {children}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { justifyContent: "flex-end" },
    scrim: { backgroundColor: colors.scrim, animationKeyframes: { from: { opacity: 0 } } },
    panel: {
        flexGrow: 0,
        backgroundColor: colors.surface,
        animationKeyframes: { from: { transform: "translateY(100%)" } },
    },
});
