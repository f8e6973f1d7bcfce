import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { hourWords, nearDateWords } from "../../core/dateWords";
import { capitalize } from "../../core/text";
import { useIsNewBook } from "../../store/agenda/agenda";
import { offerWalkIn } from "../../store/agenda/booking";
import { askForWish } from "../../store/agenda/wishes";
import { useSalonClock } from "../../store/runtime/clock";
import { size } from "../../theme";
import Button from "../Button";
import EmptyState from "../EmptyState";
import InstallOffer from "../InstallOffer";
import Scroll from "../layout/Scroll";
import AgendaHeading from "./AgendaHeading";
import AgendaRow from "./AgendaRow";
import AppointmentCard from "./AppointmentCard";
import BlockCard from "./BlockCard";
import FreeSlots from "./FreeSlots";
import { agenda } from "./measures";
import NowMark from "./NowMark";
import WishCard from "./WishCard";

function EmptyDay({ day, isToday, onAdd }) {
    const isNewBook = useIsNewBook();
    const closed = day.isClosed && "Você não abre neste dia, mas pode encaixar alguém.";
    return (
        <EmptyState
            icon="calendar-clear-outline"
            title={`Nenhum agendamento ${isToday ? "hoje" : "neste dia"}`}
            text={
                closed || (isNewBook && "Comece passando para cá o próximo horário da sua agenda de papel.")
            }
        >
            <Button
                title={isNewBook ? "Marcar o primeiro horário" : "Adicionar"}
                kind={isNewBook ? "primary" : "outline"}
                icon="add"
                onPress={onAdd}
            />
        </EmptyState>
    );
}

/**
 * One day's appointments, blocks, pending requests and free times, in order. `offer` and `notice` go above them.
 * A day is too short to gain from a virtualised list, which measures every row.
 */
export default function DayList({ day, offer, offerId, notice, onAdd, onToday, ...pull }) {
    const navigation = useNavigation();
    const { today, zone } = useSalonClock();
    const isToday = day.date === today;

    const scroll = useRef(null);
    const isScrolled = useRef(false);
    const hasShownNow = useRef(false);
    useEffect(() => () => void (hasShownNow.current = false), [day.date]);
    useEffect(() => {
        // Scrolling makes a browser lay the page out at once, even when there is nowhere to go.
        if (isScrolled.current) scroll.current.scrollTo({ y: 0, animated: false });
    }, [day.date, offerId]);

    /** Today opens at the mark for now, with the last row before it in view, unless there is an offer to see. */
    function showNow({ nativeEvent: { layout } }) {
        if (!hasShownNow.current && !offerId)
            scroll.current?.scrollTo({ y: layout.y - 2 * size.touch, animated: false });
        hasShownNow.current = true;
    }

    function renderRow({ isNow, slots, block, visit, clash, isBlocked, request }) {
        if (isNow) return <NowMark />;
        if (slots) return <FreeSlots slots={slots} />;
        if (block) return <BlockCard block={block} dayStart={day.from} />;
        if (visit)
            return <AppointmentCard visit={visit} clash={clash} isBlocked={isBlocked} sameDay={day.visits} />;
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

    return (
        <>
            <View style={[agenda.list, styles.heading]}>
                <AgendaHeading
                    title={capitalize(nearDateWords(day.date, today))}
                    visits={day.visits}
                    waiting={day.wishes.length}
                    onToday={isToday ? undefined : onToday}
                >
                    {isToday && <Button title="Atender agora" kind="plain" small onPress={offerWalkIn} />}
                </AgendaHeading>
                {notice}
            </View>
            <Scroll
                ref={scroll}
                scrollEventThrottle={100}
                onScroll={() => (isScrolled.current = true)}
                contentContainerStyle={agenda.list}
                refreshControl={<RefreshControl {...pull} />}
            >
                {offer}
                {day.visits.length === 0 && day.blocks.length === 0 && (
                    <EmptyDay day={day} isToday={isToday} onAdd={onAdd} />
                )}
                {day.rows.map((row) => (
                    <View key={row.key} onLayout={row.isNow && showNow}>
                        {renderRow(row)}
                    </View>
                ))}
                {day.wishes.map((wish) => (
                    <WishCard key={wish.id} wish={wish} />
                ))}
                {day.date >= today && (
                    <Button
                        title="Avisar se vagar"
                        icon="hourglass-outline"
                        kind="plain"
                        small
                        onPress={() => askForWish({ date: day.date })}
                    />
                )}
                {isToday && <InstallOffer isOnce />}
            </Scroll>
        </>
    );
}

const styles = StyleSheet.create({
    heading: { gap: 0, paddingBottom: 0 },
});
