import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToast } from "../store/runtime/toast";
import { colors, radius, shadow, size, space } from "../theme";
import AppText from "./AppText";

const READING_MS_PER_LETTER = 60;

/** At the top, where neither the keyboard nor a sheet can cover it. */
export default function Toast() {
    const { toast } = useToast();
    const { top } = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(hideToast, 2000 + toast.text.length * READING_MS_PER_LETTER);
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) return null;
    return (
        <View style={[styles.place, { top: top + space.sm }]}>
            <View style={styles.toast} role="status">
                <AppText variant="label" color={colors.surface} centered>
                    {toast.text}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    place: {
        position: "absolute",
        left: space.lg,
        right: space.lg,
        zIndex: 10000,
        alignItems: "center",
        pointerEvents: "none",
    },
    toast: {
        maxWidth: size.page,
        padding: space.lg,
        borderRadius: radius.bar,
        backgroundColor: colors.text,
        ...shadow.raised,
    },
});
