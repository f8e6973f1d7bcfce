import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { blockTitle, blockWords } from "../../core/blocks";
import { hourWords, nearDateWords } from "../../core/dateWords";
import { capitalize, countOf } from "../../core/text";
import { STATUS_LABELS } from "../../core/visits";
import { useSalonClock } from "../../store/clock";
import { radius, space, statusTones, tones } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Row, { inRow } from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";
import Note from "../Note";
import Tappable from "../Tappable";

/** One day of the week view: a line for each appointment, and a way into the day's free times. */
export default function WeekDayCard({ day, onOpen }) {
    const navigation = useNavigation();
    const { zone, today } = useSalonClock();
    const name = nearDateWords(day.date, today);
    const free = day.slots.length > 0 ? countOf(day.slots.length, "livre") : "Ver dia";
    return (
        <Card style={styles.card}>
            <Row spread wrap>
                <SectionTitle>{capitalize(name)}</SectionTitle>
                <Button title={free} label={`${free}: ${name}`} kind="plain" small onPress={onOpen} />
            </Row>
            {day.blocks.map((block) => (
                <Note key={block.id}>
                    {blockTitle(block)}: {blockWords(block, zone)}
                </Note>
            ))}
            {day.visits.length === 0 && <Note>{day.isClosed ? "Fechado" : "Nenhum agendamento"}</Note>}
            {day.rows
                .filter((row) => row.visit)
                .map(({ visit, clash }) => {
                    const tone = tones[clash ? "danger" : statusTones[visit.status]];
                    return (
                        <Tappable
                            key={visit.id}
                            style={[styles.line, { backgroundColor: tone.ground }]}
                            onPress={() => navigation.navigate("Appointment", { id: visit.id })}
                        >
                            <AppText variant="label" numberOfLines={1} style={inRow.fill}>
                                {hourWords(zone, visit.start)} · {visit.client.name}
                            </AppText>
                            <AppText variant="caption" color={tone.ink}>
                                {clash ? "Conflito" : STATUS_LABELS[visit.status]}
                            </AppText>
                        </Tappable>
                    );
                })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingTop: space.xs },
    line: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        borderRadius: radius.card,
    },
});
