import { StyleSheet } from "react-native";
import AppointmentCard from "../../components/agenda/AppointmentCard";
import { agenda, ROW_GAP } from "../../components/agenda/measures";
import EmptyState from "../../components/EmptyState";
import List from "../../components/layout/List";
import SectionTitle from "../../components/layout/SectionTitle";
import StackScreen from "../../components/layout/StackScreen";
import Note from "../../components/Note";
import { nearDateWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { dateIn } from "../../core/time";
import { useOpenVisits } from "../../store/agenda/agenda";
import { useSalonClock } from "../../store/runtime/clock";
import { space } from "../../theme";

export default function OpenVisitsScreen() {
    const [visits, showMore] = useOpenVisits();
    const { zone, today } = useSalonClock();

    function renderVisit({ item, index }) {
        const date = dateIn(zone, item.start);
        const opensDay = index === 0 || dateIn(zone, visits[index - 1].start) !== date;
        return (
            <>
                {opensDay && (
                    <SectionTitle style={styles.words}>{capitalize(nearDateWords(date, today))}</SectionTitle>
                )}
                <AppointmentCard visit={item} />
            </>
        );
    }

    return (
        <StackScreen title="Horários para concluir">
            <List
                data={visits}
                renderItem={renderVisit}
                onEndReached={showMore}
                gap={ROW_GAP}
                contentContainerStyle={[agenda.list, { gap: 0 }]}
                ListHeaderComponent={
                    visits?.length > 0 && (
                        <Note style={styles.words}>
                            Só entram nas finanças depois de concluídos. Se alguém faltou ou desmarcou, toque
                            no nome.
                        </Note>
                    )
                }
                empty={
                    <EmptyState
                        icon="checkmark-done"
                        title="Tudo em dia"
                        text="Não há nenhum horário para concluir."
                    />
                }
            />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    words: { paddingHorizontal: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
