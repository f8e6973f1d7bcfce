import { StyleSheet, View } from "react-native";
import { colors, radius, size, space } from "../../theme";
import Icon from "../Icon";

/** The shape of every input. */
export default function Pill({ icon, isFocused, isInvalid, children }) {
    return (
        <View style={[styles.pill, isFocused && styles.focused, isInvalid && styles.invalid]}>
            {icon && <Icon name={icon} size={20} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        minHeight: size.control,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderRadius: radius.pill,
        borderColor: colors.inputLine,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
    invalid: { borderColor: colors.danger },
});
