import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, Text } from "react-native";
import { colors, inks, size as sizes } from "../theme";

/** Always decorative: the control around it carries the label. Its font is loaded at launch, so it is a plain text. */
export default function Icon({ name, size = sizes.icon, color = colors.accent }) {
    return (
        <Text aria-hidden allowFontScaling={false} style={[styles.icon, inks[color], { fontSize: size }]}>
            {String.fromCodePoint(Ionicons.glyphMap[name])}
        </Text>
    );
}

const styles = StyleSheet.create({
    icon: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
