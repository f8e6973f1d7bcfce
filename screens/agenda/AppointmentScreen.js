import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useVisitActions } from "../../components/agenda/useVisitActions";
import VisitFollowUps from "../../components/agenda/VisitFollowUps";
import VisitMoney from "../../components/agenda/VisitMoney";
import VisitSummary from "../../components/agenda/VisitSummary";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import Gone from "../../components/layout/Gone";
import Row from "../../components/layout/Row";
import Scroll from "../../components/layout/Scroll";
import StackScreen from "../../components/layout/StackScreen";
import MessageOffer from "../../components/messages/MessageOffer";
import SendButton from "../../components/messages/SendButton";
import { StampCard } from "../../components/messages/Stamp";
import MoreButton from "../../components/MoreButton";
import Shortcut from "../../components/Shortcut";
import { answerOf } from "../../core/answers";
import { confirmationDraft, dayReminderDraft, reminderDraft, thanksDraft } from "../../core/messaging/drafts";
import { settlingStamp } from "../../core/messaging/stamps";
import { dateIn } from "../../core/time";
import { NAMELESS } from "../../core/visits";
import { useVisit } from "../../store/agenda/appointments";
import { useVacancies } from "../../store/agenda/wishes";
import { skipMessages } from "../../store/messages/send";
import { useZone } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";

const TITLE = "Horário";

function NextStep({ draft, label, ...button }) {
    return draft ? <SendButton draft={draft} title={label} /> : <Button kind="primary" {...button} />;
}

function Stamps({ visit, sameDay }) {
    const clock = useSalonClock();
    return (
        <>
            {visit.status === "scheduled" && answerOf(visit) !== false && (
                <>
                    <StampCard
                        draft={reminderDraft([visit], clock)}
                        resend={dayReminderDraft(visit, sameDay, clock)}
                    />
                    <StampCard draft={confirmationDraft(visit)} />
                </>
            )}
            <StampCard draft={thanksDraft([visit])} />
        </>
    );
}

/** For the cancelled visit whose time this one has just taken. */
function FormerFollowUps({ id }) {
    const context = useVisit(id);
    return context.visit && <VisitFollowUps {...context} />;
}

/** Whoever waits for the day on which this visit was cancelled. */
function Vacancies({ visit }) {
    return useVacancies(dateIn(useZone(), visit.start))
        .filter((draft) => !settlingStamp(draft))
        .map((draft) => (
            <MessageOffer
                key={draft.client.id}
                title="Esperando uma vaga"
                sendTitle="Oferecer pelo WhatsApp"
                draft={draft}
                onDismiss={() => skipMessages([draft])}
            />
        ));
}

function Visit({ formerId, ...context }) {
    const { visit, sameDay } = context;
    const navigation = useNavigation();
    const { charge, next, shortcuts, rare } = useVisitActions(context);
    return (
        <StackScreen
            title={TITLE}
            action={
                <>
                    {visit.clientId !== NAMELESS.id && (
                        <IconButton
                            icon="create-outline"
                            label="Editar"
                            onPress={() => navigation.navigate("AppointmentForm", { visit })}
                        />
                    )}
                    <MoreButton actions={rare} />
                </>
            }
            footer={next && <NextStep {...next} />}
        >
            {/* A new status starts again at the top, where its message is offered. */}
            <Scroll key={visit.status}>
                {formerId && <FormerFollowUps id={formerId} />}
                <VisitFollowUps {...context} />
                {visit.status === "cancelled" && <Vacancies visit={visit} />}
                <VisitSummary visit={visit} sameDay={sameDay} />
                <Row wrap style={styles.shortcuts}>
                    {shortcuts.map((action) =>
                        action.draft ? (
                            <SendButton key={action.title} round {...action} />
                        ) : (
                            <Shortcut key={action.title} {...action} />
                        ),
                    )}
                </Row>
                <VisitMoney visit={visit} payments={context.payments} charge={charge} />
                <Stamps {...context} />
            </Scroll>
        </StackScreen>
    );
}

export default function AppointmentScreen({ route }) {
    const context = useVisit(route.params.id);
    return context.visit ? (
        <Visit {...context} formerId={route.params.formerId} />
    ) : (
        <StackScreen title={TITLE}>
            <Gone record={context.visit} />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    shortcuts: { justifyContent: "space-around", alignItems: "flex-start", columnGap: 0 },
});
