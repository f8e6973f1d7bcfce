import { View } from "react-native";
import AgendaActions from "../../components/agenda/AgendaActions";
import AgendaToolbar from "../../components/agenda/AgendaToolbar";
import ConfirmationOffer from "../../components/agenda/ConfirmationOffer";
import DayList from "../../components/agenda/DayList";
import OpenVisitsNotice from "../../components/agenda/OpenVisitsNotice";
import WeekChart from "../../components/agenda/WeekChart";
import { inRow } from "../../components/layout/Row";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import { weekOf } from "../../core/calendar";
import { instantAt } from "../../core/time";
import { useAgendaWeek, useOpenTotals } from "../../store/agenda";
import { useSalonClock } from "../../store/clock";
import { offerFreeTimes } from "../../store/offers";

export default function AgendaScreen({ navigation, route }) {
    const { today, zone } = useSalonClock();
    // Today is never kept as a date, so that the agenda follows it across midnight.
    const { date = today, view = "day", bookedId } = route.params ?? {};
    const week = useAgendaWeek(date);
    const day = week?.find((each) => each.date === date);
    const leftOpen = useOpenTotals();
    const pull = usePullToSync();

    function show(changes) {
        const next = { date, view, bookedId: undefined, ...changes };
        navigation.setParams({ ...next, date: next.date === today ? undefined : next.date });
    }

    const add = () =>
        navigation.navigate("AppointmentForm", { start: day?.slots[0] ?? instantAt(zone, date, "09:00") });

    return (
        <TabScreen>
            <AgendaToolbar date={date} today={today} week={week} view={view} onShow={show} />
            <View style={inRow.fill}>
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
                        notice={date === today && <OpenVisitsNotice {...leftOpen} />}
                        onAdd={add}
                        onToday={() => show({ date: today })}
                        {...pull}
                    />
                )}
                {week && view === "week" && (
                    <WeekChart
                        week={week}
                        onOpen={(picked) => show({ date: picked, view: "day" })}
                        onToday={weekOf(date).includes(today) ? undefined : () => show({ date: today })}
                        {...pull}
                    />
                )}
            </View>
            <AgendaActions
                onFreeTimes={() => offerFreeTimes(view === "week" ? weekOf(date) : [date])}
                onBlock={() => navigation.navigate("BlockForm", { date })}
                onAdd={add}
            />
        </TabScreen>
    );
}
