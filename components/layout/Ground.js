import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { colors } from "../../theme";

/** What every screen stands on. Android draws edge to edge, so it too needs padding for the keyboard. */
export default function Ground({ shades = [colors.ground, colors.tint], children }) {
    return (
        <LinearGradient colors={shades} style={styles.fill}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {children}
            </KeyboardAvoidingView>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
