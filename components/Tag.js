import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../theme";
import AppText from "./AppText";

export default function Tag({ tone, children }) {
    return (
        <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
            <AppText variant="caption" color={tones[tone].ink}>
                {children}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { maxWidth: "100%", paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.card },
});
