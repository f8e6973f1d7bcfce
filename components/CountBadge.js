import { StyleSheet, View } from "react-native";
import { colors, space } from "../theme";
import AppText from "./AppText";

/** Sits at the top right of an icon, whose control says the count aloud. */
export default function CountBadge({ count }) {
    if (!count) return null;
    return (
        <View style={styles.badge} aria-hidden>
            <AppText variant="caption" color={colors.surface} maxFontSizeMultiplier={1.2} centered>
                {count > 99 ? "99+" : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: "absolute",
        top: 2,
        left: "54%",
        minWidth: 18,
        paddingHorizontal: space.xs,
        paddingVertical: 1.5,
        borderRadius: 10,
        backgroundColor: colors.accent,
    },
});
