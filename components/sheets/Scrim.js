import { useEffect, useState } from "react";
import { Animated, Platform, Pressable, StyleSheet } from "react-native";
import { colors } from "../../theme";

/** Dims the app behind a sheet. Modalize's own overlay takes its taps natively, past the double-tap guard. */
export default function Scrim({ isLeaving, fadeMs, onPress }) {
    const [opacity] = useState(() => new Animated.Value(0));

    useEffect(() => {
        const fade = Animated.timing(opacity, {
            toValue: isLeaving ? 0 : 1,
            duration: fadeMs,
            useNativeDriver: Platform.OS !== "web",
        });
        fade.start();
        return fade.stop;
    }, [opacity, isLeaving, fadeMs]);

    return (
        <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
            <Pressable style={styles.scrim} accessible={false} tabIndex={-1} onPress={onPress} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
});
