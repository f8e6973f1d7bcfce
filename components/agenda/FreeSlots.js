import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { hourWords } from "../../core/dateWords";
import { useZone } from "../../store/runtime/book";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Tappable from "../Tappable";
import { ROW_GAP } from "./measures";

/** Drawn smaller than its target, so that the lines need no room between them. */
const Slot = memo(function Slot({ start }) {
    const navigation = useNavigation();
    const hour = hourWords(useZone(), start);
    return (
        <Tappable
            takesQuickTaps
            label={`Agendar às ${hour}`}
            onPress={() => navigation.navigate("AppointmentForm", { start })}
        >
            <AppText variant="label" color={colors.accent} centered style={styles.slot}>
                + {hour}
            </AppText>
        </Tappable>
    );
});

/** A gap in the day. */
export default function FreeSlots({ slots }) {
    return (
        <View style={styles.gap}>
            {slots.map((start) => (
                <Slot key={start} start={start} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    gap: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginVertical: -ROW_GAP },
    slot: {
        minWidth: 70,
        paddingHorizontal: space.xs,
        paddingVertical: 6,
        borderWidth: 1,
        borderRadius: radius.pill,
        borderStyle: "dashed",
        borderColor: colors.primaryDeep,
    },
});
