import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { hourWords, nearDateWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { useSalonClock } from "../../store/clock";
import { offerFreeTimes } from "../../store/offers";
import { size, tones } from "../../theme";
import Button from "../Button";
import EmptyState from "../EmptyState";
import ItemCard from "../ItemCard";
import Column from "../layout/Column";
import List from "../layout/List";
import Row from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";
import AppointmentCard from "./AppointmentCard";
import BlockCard from "./BlockCard";
import FreeSlots from "./FreeSlots";

/** One day's appointments, blocks, pending requests and free times, in order. `offer` goes above them. */
export default function DayList({ day, offer, onAdd, onToday, ...list }) {
    const navigation = useNavigation();
    const { today, zone } = useSalonClock();
    const isToday = day.date === today;

    function renderRow({ item: { slots, block, visit, clash, request } }) {
        if (slots) return <FreeSlots slots={slots} />;
        if (block) return <BlockCard block={block} />;
        if (visit) return <AppointmentCard visit={visit} clash={clash} sameDay={day.visits} />;
        return (
            <ItemCard
                title={`${hourWords(zone, request.start)} · ${request.clientName}`}
                detail="Pedido esperando a sua resposta"
                tone={tones.warning}
                onPress={() => navigation.navigate("Requests")}
            />
        );
    }

    const heading = (
        <Column gap="xs">
            {offer}
            <Row spread wrap style={styles.title}>
                <SectionTitle>{capitalize(nearDateWords(day.date, today))}</SectionTitle>
                {!isToday && <Button title="Ir para hoje" kind="plain" small onPress={onToday} />}
                <Button
                    title="Horários livres"
                    icon="logo-whatsapp"
                    kind="plain"
                    small
                    onPress={() => offerFreeTimes([day.date])}
                />
            </Row>
            {day.visits.length === 0 && day.blocks.length === 0 && (
                <EmptyState
                    icon="calendar-clear-outline"
                    title={`Nenhum agendamento ${isToday ? "hoje" : "neste dia"}`}
                    text={day.isClosed && "Você não abre neste dia, mas pode encaixar alguém."}
                >
                    <Button title="Adicionar" icon="add" onPress={onAdd} />
                </EmptyState>
            )}
        </Column>
    );

    const blocking = (
        <Button
            title="Bloquear horário"
            icon="lock-closed-outline"
            small
            onPress={() => navigation.navigate("BlockForm", { date: day.date })}
        />
    );

    return (
        <List
            data={day.rows}
            renderItem={renderRow}
            ListHeaderComponent={heading}
            ListFooterComponent={blocking}
            {...list}
        />
    );
}

const styles = StyleSheet.create({
    title: { minHeight: size.touch, alignContent: "center" },
});
