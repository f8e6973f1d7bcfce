import { StyleSheet, View } from "react-native";
import { colors } from "../theme";

export default function ProgressBar({ fraction, label }) {
    const percent = Math.round(fraction * 100);
    return (
        <View
            style={styles.track}
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.line },
    fill: { height: "100%", backgroundColor: colors.primaryDeep },
});
