import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { colors } from "../../theme";
import { AboveKeyboard } from "./keyboard";

/** What every screen stands on. Android draws edge to edge, so it too needs padding for the keyboard. */
export default function Ground({ shades = [colors.ground, colors.tint], children }) {
    return (
        <LinearGradient colors={shades} style={styles.fill}>
            <AboveKeyboard style={styles.fill}>{children}</AboveKeyboard>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
