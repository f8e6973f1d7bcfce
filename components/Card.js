import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space } from "../theme";

/** `tone` paints a bar down its left edge. */
export default function Card({ tone, style, ...props }) {
    return (
        <View
            style={[styles.card, tone && { borderLeftWidth: 5, borderLeftColor: tone.bar }, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        gap: space.sm,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
});
