import AgendaToolbar from "../../components/agenda/AgendaToolbar";
import AppointmentCard from "../../components/agenda/AppointmentCard";
import ConfirmationOffer from "../../components/agenda/ConfirmationOffer";
import FreeSlots from "../../components/agenda/FreeSlots";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ItemCard from "../../components/ItemCard";
import Column from "../../components/layout/Column";
import List from "../../components/layout/List";
import Row from "../../components/layout/Row";
import SectionTitle from "../../components/layout/SectionTitle";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import Note from "../../components/Note";
import { hourWords, nearDateWords } from "../../core/dateWords";
import { capitalize, countOf } from "../../core/text";
import { instantAt } from "../../core/time";
import { useAgendaWeek } from "../../store/appointments";
import { useSalonClock } from "../../store/clock";
import { size, tones } from "../../theme";

/** A day's title, then its rows. The week view leaves out free times, which its titles count. */
const rowsOf = (day, view) => [
    { key: day.date, day, isTitle: true },
    ...day.rows.filter((row) => view === "day" || !row.slots).map((row) => ({ ...row, day })),
];

export default function AgendaScreen({ navigation, route }) {
    const { today, zone } = useSalonClock();
    // Without a chosen date the agenda follows today, across midnight too.
    const { date = today, view = "day", bookedId } = route.params ?? {};
    const week = useAgendaWeek(date);
    const shownDay = week?.find((day) => day.date === date);
    const pull = usePullToSync();

    const show = (changes) =>
        navigation.setParams({
            bookedId: undefined,
            ...changes,
            ...(changes.date === today && { date: undefined }),
        });
    const add = () =>
        navigation.navigate("AppointmentForm", {
            start: shownDay?.slots[0] ?? instantAt(zone, date, "09:00"),
        });

    function renderTitle(day) {
        const free = day.isClosed ? "Fechado" : countOf(day.slots.length, "livre");
        return (
            <Column gap="xs">
                <Row spread wrap style={{ minHeight: size.touch }}>
                    <SectionTitle>{capitalize(nearDateWords(day.date, today))}</SectionTitle>
                    {view === "week" && (
                        <Button
                            title={free}
                            label={`${free}, ver ${nearDateWords(day.date, today)}`}
                            kind="plain"
                            small
                            onPress={() => show({ date: day.date, view: "day" })}
                        />
                    )}
                    {view === "day" && day.date !== today && (
                        <Button
                            title="Ir para hoje"
                            kind="plain"
                            small
                            onPress={() => show({ date: today })}
                        />
                    )}
                </Row>
                {day.visits.length === 0 && view === "week" && <Note>Nenhum agendamento</Note>}
                {day.visits.length === 0 && view === "day" && (
                    <EmptyState
                        icon="calendar-clear-outline"
                        title={`Nenhum agendamento ${day.date === today ? "hoje" : "neste dia"}`}
                        text={day.isClosed ? "Você não abre neste dia, mas pode encaixar alguém." : null}
                    >
                        <Button title="Adicionar" icon="add" onPress={add} />
                    </EmptyState>
                )}
            </Column>
        );
    }

    function renderRow({ item: { day, isTitle, slots, visit, clash, request } }) {
        if (isTitle) return renderTitle(day);
        if (slots) return <FreeSlots slots={slots} />;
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

    return (
        <TabScreen add={{ title: "Agendar", onPress: add }}>
            <AgendaToolbar date={date} today={today} week={week} view={view} onShow={show} />
            <List
                key={`${view} ${date} ${bookedId}`}
                data={shownDay && (view === "day" ? [shownDay] : week).flatMap((day) => rowsOf(day, view))}
                renderItem={renderRow}
                ListHeaderComponent={
                    bookedId && (
                        <ConfirmationOffer
                            visitId={bookedId}
                            title="Horário marcado"
                            onDismiss={() => show({})}
                        />
                    )
                }
                {...pull}
            />
        </TabScreen>
    );
}
