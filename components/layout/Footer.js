import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, space } from "../../theme";
import { useFooterLayout } from "./keyboard";
import { page } from "./page";

/**
 * Keeps a screen's main action under her thumb, and its content clear of the home bar.
 * One that is `inModal` covers none of the screen's fields.
 */
export default function Footer({ inModal, children }) {
    const { bottom } = useSafeAreaInsets();
    const onLayout = useFooterLayout();
    return (
        <View
            style={[children && styles.filled, { paddingBottom: bottom }]}
            onLayout={inModal ? undefined : onLayout}
        >
            {children && <View style={[page.column, styles.content]}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    filled: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
    content: { gap: space.sm, paddingVertical: space.md },
});
