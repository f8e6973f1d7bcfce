import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, shadow, size, space } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const KINDS = {
    primary: { ink: colors.text, face: { backgroundColor: colors.primary, ...shadow.card } },
    outline: { ink: colors.accent, face: { backgroundColor: colors.surface, borderColor: colors.primary } },
    chat: { ink: colors.chatInk, face: { backgroundColor: colors.chat, borderColor: colors.gain } },
    danger: { ink: colors.danger, face: { backgroundColor: colors.surface, borderColor: colors.danger } },
    plain: { ink: colors.accent, face: { paddingHorizontal: space.sm } },
};

/** A pill. `label`, when given, is read aloud in place of the title. With `isSlow` it spins while its action runs. */
export default function Button({ title, kind = "outline", icon, small, isSlow, onPress, style, ...props }) {
    const { ink, face } = KINDS[kind];
    const [busy, setBusy] = useState(false);

    function pressAndSpin() {
        setBusy(true);
        return onPress().finally(() => setBusy(false));
    }

    return (
        <Tappable
            aria-busy={busy}
            onPress={isSlow ? pressAndSpin : onPress}
            style={[styles.pill, small && styles.small, face, style]}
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
    title: { flexShrink: 1 },
});
