import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../theme";
import AppText from "./AppText";

/** A sentence on a tinted ground, with an optional control under it. Draws nothing without `text`. */
export default function Notice({ text, tone = "warning", children }) {
    if (!text) return null;
    return (
        <View style={[styles.notice, { backgroundColor: tones[tone].ground }]}>
            <AppText
                variant="note"
                color={tones[tone].ink}
                role={tone === "danger" ? "alert" : undefined}
                aria-live="polite"
            >
                {text}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
    },
});
