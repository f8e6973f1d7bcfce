import { useMemo, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { partsOf } from "../../core/calendar";
import { dayAndMonth } from "../../core/dateWords";
import { weekChart } from "../../core/weekChart";
import { useSetup } from "../../store/runtime/book";
import { space } from "../../theme";
import { page } from "../layout/page";
import { inRow } from "../layout/Row";
import AgendaHeading from "./AgendaHeading";
import { TEXT_SCALE, WEEK_MARGIN } from "./measures";
import WeekColumn, { LARGEST_TEXT } from "./WeekColumn";

/** Half an hour keeps room for its time and a name. A longer day scrolls. */
const LEAST_POINTS_A_MINUTE = 0.9 * Math.min(TEXT_SCALE, LARGEST_TEXT);

/** The week: a column under each day of the strip, with time running down. */
export default function WeekChart({ week, onOpen, onToday, ...pull }) {
    const { business } = useSetup();
    const [room, setRoom] = useState(0);
    const { from, to, columns } = useMemo(() => weekChart(week, business.slotStepMin), [week, business]);
    const height = Math.max(room, (to - from) * LEAST_POINTS_A_MINUTE);
    const yOf = (minute) => Math.round(((minute - from) / (to - from)) * height);
    return (
        <View style={[page.column, styles.frame]}>
            <ScrollView
                style={inRow.fill}
                contentContainerStyle={[styles.columns, { height }]}
                refreshControl={<RefreshControl {...pull} />}
                onLayout={({ nativeEvent }) =>
                    nativeEvent.layout.height > 0 && setRoom(nativeEvent.layout.height)
                }
            >
                {columns.map(({ day, pieces }, index) => (
                    <WeekColumn
                        key={index}
                        day={day}
                        pieces={pieces}
                        yOf={yOf}
                        zone={business.timezone}
                        onOpen={() => onOpen(day.date)}
                    />
                ))}
            </ScrollView>
            <AgendaHeading
                title={[week[0], week[6]].map(({ date }) => dayAndMonth(partsOf(date))).join(" a ")}
                visits={week.flatMap((day) => day.visits)}
                onToday={onToday}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, paddingHorizontal: WEEK_MARGIN, paddingTop: space.xs },
    columns: { flexDirection: "row" },
});
