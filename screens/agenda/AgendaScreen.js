import { useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useMemo, useRef } from "react";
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
import { suggestStart, useAgendaWeek, useOpenTotals } from "../../store/agenda/agenda";
import { resetAgendaPlace, showDay, showOnAgenda, useAgendaPlace } from "../../store/agenda/agendaPlace";
import { offerFreeTimes } from "../../store/messages/offers";
import { useSalonClock } from "../../store/runtime/clock";

const showToday = () => showOnAgenda({ date: undefined });

function Agenda() {
    const navigation = useNavigation();
    const { today } = useSalonClock();
    const { date = today, view, bookedId } = useAgendaPlace();
    const week = useAgendaWeek(date);
    const day = week?.find((each) => each.date === date);
    const booked = day?.visits.find(({ id }) => id === bookedId);
    const leftOpen = useOpenTotals();
    const pull = usePullToSync();

    // The same functions on every day, so that the bar below is drawn once.
    const shown = useRef(null);
    useLayoutEffect(() => {
        shown.current = { date, today, dates: view === "week" ? weekOf(date) : [date] };
    });
    const actions = useMemo(
        () => ({
            onFreeTimes: () => offerFreeTimes(shown.current.dates),
            onBlock: () => navigation.navigate("BlockForm", { date: shown.current.date }),
            async onAdd() {
                const start = await suggestStart(shown.current.date, {
                    orLater: shown.current.date === shown.current.today,
                });
                navigation.navigate("AppointmentForm", { start });
            },
        }),
        [navigation],
    );

    return (
        <>
            <AgendaToolbar date={date} today={today} week={week} view={view} />
            <View style={inRow.fill}>
                {day && view === "day" && (
                    <DayList
                        day={day}
                        offerId={bookedId}
                        offer={
                            booked && (
                                <ConfirmationOffer
                                    key={bookedId}
                                    visit={booked}
                                    title="Horário marcado"
                                    onDismiss={() => showOnAgenda({})}
                                />
                            )
                        }
                        notice={date === today && <OpenVisitsNotice {...leftOpen} />}
                        onAdd={actions.onAdd}
                        onToday={showToday}
                        {...pull}
                    />
                )}
                {week && view === "week" && (
                    <WeekChart
                        week={week}
                        onOpen={showDay}
                        onToday={weekOf(date).includes(today) ? undefined : showToday}
                        {...pull}
                    />
                )}
            </View>
            <AgendaActions {...actions} />
        </>
    );
}

/** The frame is apart from the agenda, so that changing the day doesn't draw it again. */
export default function AgendaScreen() {
    useEffect(() => resetAgendaPlace, []);
    return (
        <TabScreen>
            <Agenda />
        </TabScreen>
    );
}
