import AgendaToolbar from "../../components/agenda/AgendaToolbar";
import ConfirmationOffer from "../../components/agenda/ConfirmationOffer";
import DayList from "../../components/agenda/DayList";
import WeekDayCard from "../../components/agenda/WeekDayCard";
import Button from "../../components/Button";
import List from "../../components/layout/List";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import { weekOf } from "../../core/calendar";
import { instantAt } from "../../core/time";
import { useAgendaWeek } from "../../store/agenda";
import { useSalonClock } from "../../store/clock";
import { offerFreeTimes } from "../../store/offers";

export default function AgendaScreen({ navigation, route }) {
    const { today, zone } = useSalonClock();
    // Today is never kept as a date, so that the agenda follows it across midnight.
    const { date = today, view = "day", bookedId } = route.params ?? {};
    const week = useAgendaWeek(date);
    const day = week?.find((each) => each.date === date);
    const pull = usePullToSync();

    function show(changes) {
        const next = { date, view, bookedId: undefined, ...changes };
        navigation.setParams({ ...next, date: next.date === today ? undefined : next.date });
    }

    const add = () =>
        navigation.navigate("AppointmentForm", { start: day?.slots[0] ?? instantAt(zone, date, "09:00") });

    return (
        <TabScreen add={{ title: "Agendar", onPress: add }}>
            <AgendaToolbar date={date} today={today} week={week} view={view} onShow={show} />
            {day && view === "day" && (
                <DayList
                    key={`${date} ${bookedId}`}
                    day={day}
                    offer={
                        bookedId && (
                            <ConfirmationOffer
                                visitId={bookedId}
                                title="Horário marcado"
                                onDismiss={() => show({})}
                            />
                        )
                    }
                    onAdd={add}
                    onToday={() => show({ date: today })}
                    {...pull}
                />
            )}
            {day && view === "week" && (
                <List
                    data={week}
                    ListHeaderComponent={
                        <Button
                            title="Horários livres"
                            icon="logo-whatsapp"
                            kind="chat"
                            small
                            onPress={() => offerFreeTimes(weekOf(date))}
                        />
                    }
                    keyExtractor={(each) => each.date}
                    renderItem={({ item }) => (
                        <WeekDayCard day={item} onOpen={() => show({ date: item.date, view: "day" })} />
                    )}
                    {...pull}
                />
            )}
        </TabScreen>
    );
}
