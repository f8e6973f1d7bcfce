import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, shadow, size, space } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const INKS = {
    primary: colors.text,
    outline: colors.accent,
    chat: colors.chatInk,
    danger: colors.danger,
    plain: colors.accent,
};

/** A pill. `label`, when given, is read aloud in place of the title. With `isSlow` it spins while its action runs. */
export default function Button({ title, kind = "outline", icon, small, isSlow, onPress, style, ...props }) {
    const ink = INKS[kind];
    const [busy, setBusy] = useState(false);

    function pressAndSpin() {
        setBusy(true);
        return onPress().finally(() => setBusy(false));
    }

    return (
        <Tappable
            aria-busy={busy}
            onPress={isSlow ? pressAndSpin : onPress}
            style={[styles.pill, small && styles.small, styles[kind], style]}
            {...props}
        >
            {busy ? (
                <ActivityIndicator color={ink} aria-hidden />
            ) : (
                icon && <Icon name={icon} color={ink} size={20} />
            )}
            <AppText variant={small ? "label" : "strong"} color={ink} centered style={styles.title}>
                {title}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        minHeight: size.control,
        maxWidth: "100%",
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: "transparent",
    },
    small: { minHeight: size.touch, paddingHorizontal: space.md },
    primary: { backgroundColor: colors.primary, ...shadow.card },
    outline: { backgroundColor: colors.surface, borderColor: colors.primary },
    chat: { backgroundColor: colors.chat, borderColor: colors.gain },
    danger: { backgroundColor: colors.surface, borderColor: colors.danger },
    plain: { paddingHorizontal: space.sm },
    title: { flexShrink: 1 },
});
