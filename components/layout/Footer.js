import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../theme";
import { page } from "./page";

/** Keeps a screen's main action under her thumb, and its content clear of the home bar. */
export default function Footer({ children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View style={[children && styles.filled, { paddingBottom: bottom }]}>
            {children && <View style={[page.column, styles.content]}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    filled: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
    content: { gap: space.sm, paddingVertical: space.md },
});
