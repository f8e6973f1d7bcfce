import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Note from "../Note";
import Tappable from "../Tappable";

const ICON_SIZE = 16;

/** A small button or, with the role "radio" or "checkbox", one option among several. */
export default function Chip({ title, detail, icon, isOn, style, ...props }) {
    const shownIcon = isOn ? "checkmark" : icon;
    const isBareOption = !icon && ["radio", "checkbox"].includes(props.role);
    return (
        <Tappable
            takesQuickTaps
            aria-checked={isOn}
            style={[
                styles.chip,
                isOn && styles.on,
                isBareOption && (isOn ? styles.ticked : styles.unticked),
                style,
            ]}
            {...props}
        >
            {shownIcon && (
                <Icon name={shownIcon} size={ICON_SIZE} color={isOn ? colors.text : colors.accent} />
            )}
            <AppText
                variant="label"
                color={isOn ? colors.text : colors.accent}
                numberOfLines={detail ? 3 : 2}
                style={styles.title}
            >
                {title}
                {detail && <Note>{`\n${detail}`}</Note>}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        maxWidth: "100%",
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderWidth: 1,
        borderRadius: radius.pill,
        borderColor: colors.primarySoft,
        backgroundColor: colors.surface,
    },
    on: { borderColor: colors.primary, backgroundColor: colors.primary },
    // The tick takes its room from the padding, so that the chip keeps its width and its neighbours stay put.
    ticked: { paddingHorizontal: space.sm },
    unticked: { paddingHorizontal: space.sm + (ICON_SIZE + space.xs) / 2 },
    title: { flexShrink: 1 },
});
