import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { addDays, isDate } from "../../core/calendar";
import { monthWords } from "../../core/dateWords";
import { showDay, showOnAgenda } from "../../store/agenda/agendaPlace";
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

const Controls = memo(function Controls({ date, view }) {
    return (
        <Row spread wrap style={styles.controls}>
            <Stepper
                labels={["Semana anterior", "Próxima semana"]}
                onStep={(step) => showOnAgenda({ date: addDays(date, 7 * step) })}
            >
                <ClockPicker
                    mode="date"
                    label="Ir para a data"
                    value={date}
                    onChange={(picked) => isDate(picked) && showOnAgenda({ date: picked })}
                >
                    <AppText variant="strong" color={colors.accent} maxFontSizeMultiplier={1.4}>
                        {monthWords(date).replace(/^(...).* de/, "$1")}
                    </AppText>
                </ClockPicker>
            </Stepper>
            <Segments options={VIEWS} value={view} onChange={(chosen) => showOnAgenda({ view: chosen })} />
        </Row>
    );
});

export default function AgendaToolbar({ date, today, week, view }) {
    return (
        <View style={[page.column, styles.toolbar]}>
            <Controls date={date} view={view} />
            <WeekStrip
                date={date}
                picked={view === "day" ? date : undefined}
                today={today}
                week={week}
                onPick={showDay}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    toolbar: { gap: space.xs, paddingHorizontal: WEEK_MARGIN, paddingTop: 6 },
    controls: { paddingRight: 10 },
});
