import { Image, StyleSheet, Text, View } from "react-native";
import { colors, fonts, space } from "../theme";

export default function Wordmark({ large }) {
    const scale = large ? 1.7 : 1;
    const color = large ? colors.text : colors.accent;
    return (
        <View
            style={[styles.wordmark, large && styles.stacked]}
            accessible
            role="img"
            aria-label="Hora Marcada"
        >
            <Image
                source={large ? require("../assets/mark.png") : require("../assets/icon.png")}
                style={large ? styles.mark : styles.icon}
                alt=""
            />
            <Text allowFontScaling={false} style={{ color, fontFamily: fonts.display, fontSize: 22 * scale }}>
                Hora
                <Text style={{ fontFamily: fonts.strong, fontSize: 16 * scale }}>Marcada</Text>
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    wordmark: { flexDirection: "row", alignItems: "center", gap: space.sm },
    stacked: { flexDirection: "column", gap: 0 },
    icon: { width: 32, height: 32, borderRadius: 16 },
    mark: { width: 140, height: 140, margin: -30 },
});
