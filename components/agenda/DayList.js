import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { hourWords, nearDateWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { useSalonClock } from "../../store/clock";
import { space } from "../../theme";
import Button from "../Button";
import EmptyState from "../EmptyState";
import List from "../layout/List";
import AgendaHeading from "./AgendaHeading";
import AgendaRow from "./AgendaRow";
import AppointmentCard from "./AppointmentCard";
import BlockCard from "./BlockCard";
import FreeSlots from "./FreeSlots";
import { agenda } from "./measures";

const ROWS_IN_VIEW = 12;

/** One day's appointments, blocks, pending requests and free times, in order. `offer` and `notice` go above them. */
export default function DayList({ day, offer, notice, onAdd, onToday, ...list }) {
    const navigation = useNavigation();
    const { today, zone } = useSalonClock();
    const isToday = day.date === today;

    function renderRow({ item: { slots, block, visit, clash, request } }) {
        if (slots) return <FreeSlots slots={slots} />;
        if (block) return <BlockCard block={block} dayStart={day.from} />;
        if (visit) return <AppointmentCard visit={visit} clash={clash} sameDay={day.visits} />;
        return (
            <AgendaRow
                from={hourWords(zone, request.start)}
                until={`até ${hourWords(zone, request.end)}`}
                title={request.clientName}
                detail="Pedido esperando a sua resposta"
                tone="warning"
                onPress={() => navigation.navigate("Requests")}
            />
        );
    }

    const heading = (
        <>
            {offer}
            <AgendaHeading
                title={capitalize(nearDateWords(day.date, today))}
                visits={day.visits}
                onToday={isToday ? undefined : onToday}
            />
            {notice}
            {day.visits.length === 0 && day.blocks.length === 0 && (
                <EmptyState
                    icon="calendar-clear-outline"
                    title={`Nenhum agendamento ${isToday ? "hoje" : "neste dia"}`}
                    text={day.isClosed && "Você não abre neste dia, mas pode encaixar alguém."}
                >
                    <Button title="Adicionar" icon="add" onPress={onAdd} />
                </EmptyState>
            )}
        </>
    );

    return (
        <List
            data={day.rows}
            renderItem={renderRow}
            initialNumToRender={ROWS_IN_VIEW}
            contentContainerStyle={[agenda.list, offer && styles.withOffer]}
            ListHeaderComponent={heading}
            {...list}
        />
    );
}

const styles = StyleSheet.create({
    withOffer: { paddingTop: space.sm },
});
