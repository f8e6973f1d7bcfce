import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadow, space } from "../../theme";
import { page } from "./page";
import Row from "./Row";

export default function TopBar({ children }) {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingTop: top }]}>
            <Row style={[page.column, styles.row]}>{children}</Row>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        zIndex: 1,
        borderBottomLeftRadius: radius.bar,
        borderBottomRightRadius: radius.bar,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    row: { paddingVertical: space.sm },
});
