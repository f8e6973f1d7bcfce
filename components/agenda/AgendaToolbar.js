import { StyleSheet, View } from "react-native";
import { addDays, isDate } from "../../core/calendar";
import { monthWords } from "../../core/dateWords";
import { colors, space } from "../../theme";
import AppText from "../AppText";
import ClockPicker from "../inputs/ClockPicker";
import Segments from "../inputs/Segments";
import Stepper from "../inputs/Stepper";
import { page } from "../layout/page";
import Row from "../layout/Row";
import { WEEK_MARGIN } from "./measures";
import WeekStrip from "./WeekStrip";

const VIEWS = { day: "Dia", week: "Semana" };

export default function AgendaToolbar({ date, today, week, view, onShow }) {
    return (
        <View style={[page.column, styles.toolbar]}>
            <Row spread wrap style={styles.controls}>
                <Stepper
                    labels={["Semana anterior", "Próxima semana"]}
                    onStep={(step) => onShow({ date: addDays(date, 7 * step) })}
                >
                    <ClockPicker
                        mode="date"
                        label="Ir para a data"
                        value={date}
                        onChange={(picked) => isDate(picked) && onShow({ date: picked })}
                    >
                        <AppText variant="strong" color={colors.accent} maxFontSizeMultiplier={1.4}>
                            {monthWords(date).replace(/^(...).* de/, "$1")}
                        </AppText>
                    </ClockPicker>
                </Stepper>
                <Segments options={VIEWS} value={view} onChange={(chosen) => onShow({ view: chosen })} />
            </Row>
            <WeekStrip
                date={date}
                picked={view === "day" ? date : undefined}
                today={today}
                week={week}
                onPick={(picked) => onShow({ date: picked, view: "day" })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { gap: space.xs, paddingHorizontal: WEEK_MARGIN, paddingTop: 6 },
    controls: { paddingRight: 10 },
});
