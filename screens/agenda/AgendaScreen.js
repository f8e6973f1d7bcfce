import { useEffect } from "react";
import { View } from "react-native";
import AgendaActions from "../../components/agenda/AgendaActions";
import AgendaToolbar from "../../components/agenda/AgendaToolbar";
import ConfirmationOffer from "../../components/agenda/ConfirmationOffer";
import DayList from "../../components/agenda/DayList";
import TodayNotices from "../../components/agenda/TodayNotices";
import WeekChart from "../../components/agenda/WeekChart";
import { inRow } from "../../components/layout/Row";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import { weekOf } from "../../core/calendar";
import { suggestStart, useAgendaWeek, useOpenTotals } from "../../store/agenda/agenda";
import { resetAgendaPlace, showDay, showOnAgenda, useAgendaPlace } from "../../store/agenda/agendaPlace";
import { useSeriesToRenew } from "../../store/agenda/series";
import { offerFreeTimes } from "../../store/messages/offers";
import { salonClock, useSalonClock } from "../../store/runtime/clock";

const showToday = () => showOnAgenda({ date: undefined });

const shownDate = () => useAgendaPlace.getState().date ?? salonClock().today;

const offerShownTimes = () =>
    offerFreeTimes(useAgendaPlace.getState().view === "week" ? weekOf(shownDate()) : [shownDate()]);

function Agenda({ onAdd }) {
    const { today } = useSalonClock();
    const { date = today, view, bookedId } = useAgendaPlace();
    const week = useAgendaWeek(date);
    const day = week?.find((each) => each.date === date);
    const booked = day?.visits.find(({ id }) => id === bookedId);
    const leftOpen = useOpenTotals();
    const ending = useSeriesToRenew();
    const pull = usePullToSync();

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
                                    id={bookedId}
                                    title="Horário marcado"
                                    onDismiss={() => showOnAgenda({})}
                                />
                            )
                        }
                        notice={date === today && <TodayNotices leftOpen={leftOpen} ending={ending} />}
                        onAdd={onAdd}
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
        </>
    );
}

/** The frame is apart from the agenda, so that changing the day doesn't draw it again. */
export default function AgendaScreen({ navigation }) {
    useEffect(() => resetAgendaPlace, []);

    async function add() {
        const start = await suggestStart(shownDate(), { orLater: shownDate() === salonClock().today });
        navigation.navigate("AppointmentForm", { start });
    }

    const block = () => navigation.navigate("BlockForm", { date: shownDate() });

    return (
        <TabScreen footer={<AgendaActions onFreeTimes={offerShownTimes} onBlock={block} onAdd={add} />}>
            <Agenda onAdd={add} />
        </TabScreen>
    );
}
