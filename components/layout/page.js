import { StyleSheet } from "react-native";
import { size, space } from "../../theme";

const column = { width: "100%", maxWidth: size.page, alignSelf: "center", paddingHorizontal: space.lg };

/** The margins that every screen shares. A list leaves room at its end for the floating button. */
export const page = StyleSheet.create({
    column,
    heading: { ...column, gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
    content: { ...column, gap: space.lg, paddingVertical: space.lg },
    list: { ...column, paddingTop: space.md, paddingBottom: 88 },
});
