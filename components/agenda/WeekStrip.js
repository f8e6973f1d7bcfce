import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { partsOf, weekdayOf, weekOf } from "../../core/calendar";
import { WEEKDAYS } from "../../core/dateWords";
import { isOn } from "../../core/visits";
import { colors, radius } from "../../theme";
import AppText from "../AppText";
import Tappable from "../Tappable";

const Day = memo(function Day({ day, isToday, isPicked, isBooked, onPick }) {
    return (
        <Tappable
            role="tab"
            takesQuickTaps
            aria-selected={isPicked}
            style={[styles.day, isToday && styles.today, isPicked && styles.picked]}
            onPress={() => onPick(day)}
        >
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
                {WEEKDAYS[weekdayOf(day)].slice(0, 3)}
            </AppText>
            <AppText variant="strong" maxFontSizeMultiplier={1.3}>
                {partsOf(day).day}
            </AppText>
            <View style={[styles.dot, isBooked && styles.booked]} />
        </Tappable>
    );
});

/** Monday to Sunday, with a dot under the days that have someone booked. Another week reuses the same seven columns. */
export default function WeekStrip({ date, picked, today, week, onPick }) {
    const isBooked = (day) => Boolean(week?.some((each) => each.date === day && each.visits.some(isOn)));
    return (
        <View style={styles.strip} role="tablist">
            {weekOf(date).map((day, column) => (
                <Day
                    key={column}
                    day={day}
                    isToday={day === today}
                    isPicked={day === picked}
                    isBooked={isBooked(day)}
                    onPick={onPick}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: "row" },
    day: {
        flex: 1,
        alignItems: "center",
        paddingVertical: 2,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: "transparent",
    },
    today: { borderColor: colors.primaryDeep },
    picked: { backgroundColor: colors.primary },
    dot: { width: 5, height: 5, borderRadius: 3 },
    booked: { backgroundColor: colors.accent },
});
