import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, space } from "../../theme";
import AppText from "../AppText";
import Tappable from "../Tappable";

/** Switches a screen between views. `options` maps each value to its title. */
export default function Segments({ options, value, onChange }) {
    return (
        <View style={styles.track} role="tablist">
            {Object.entries(options).map(([option, title]) => (
                <Tappable
                    key={option}
                    role="tab"
                    aria-selected={option === value}
                    style={[styles.segment, option === value && styles.on]}
                    onPress={() => onChange(option)}
                >
                    <AppText
                        variant="label"
                        color={option === value ? colors.text : colors.accent}
                        maxFontSizeMultiplier={1.4}
                        centered
                    >
                        {title}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    segment: { flexGrow: 1, paddingHorizontal: space.sm, borderRadius: radius.pill },
    on: { backgroundColor: colors.primary },
});
