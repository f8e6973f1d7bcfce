import { StyleSheet, View } from "react-native";
import { space } from "../../theme";

/** Children side by side. `spread` pushes them apart; with `wrap` they move to another line when they don't fit. */
export default function Row({ wrap, spread, style, ...props }) {
    return <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />;
}

/** For a child of a Row: `fill` takes the room that is left, `grow` shares it and may wrap. */
export const inRow = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, grow: { flexGrow: 1 } });

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    wrap: { flexWrap: "wrap" },
    spread: { justifyContent: "space-between" },
});
