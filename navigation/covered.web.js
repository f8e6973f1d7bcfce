// Left alone, the stack takes a covered screen out of the page, so every row of every tab is measured and drawn again
// on the way out and on the way back. Here it stays laid out, out of sight and out of reach.
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../theme";

export const STACK_OPTIONS = { presentation: "transparentModal" };

function Coverable({ children }) {
    return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }) => <Coverable>{children}</Coverable>;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
    // Not `content-visibility`: a list must still be able to measure the rows that reach it.
    covered: { visibility: "hidden" },
});
