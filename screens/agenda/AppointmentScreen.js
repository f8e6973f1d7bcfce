import { useBookNext } from "../../components/agenda/useBookNext";
import VisitFollowUps from "../../components/agenda/VisitFollowUps";
import VisitMessages from "../../components/agenda/VisitMessages";
import VisitSummary from "../../components/agenda/VisitSummary";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import GoneScreen from "../../components/layout/GoneScreen";
import Row, { inRow } from "../../components/layout/Row";
import Scroll from "../../components/layout/Scroll";
import StackScreen from "../../components/layout/StackScreen";
import SendButton from "../../components/messages/SendButton";
import { standingCharge } from "../../core/messaging/charges";
import { thanksDraft } from "../../core/messaging/drafts";
import { openedStamp } from "../../core/messaging/stamps";
import { isChargeable, receivedOf } from "../../core/payments";
import { toIso } from "../../core/time";
import { findClash } from "../../core/visits";
import {
    cancelVisit,
    completeVisit,
    deleteVisit,
    markMissed,
    reopenVisit,
    useVisit,
} from "../../store/appointments";
import { useSalonClock } from "../../store/clock";
import { offerFreedTime } from "../../store/offers";
import { chargeWithPix, markPaid, undoPayment } from "../../store/payments";

/** The next thing to do: finish the visit, then thank the client. */
function nextStep(visit) {
    if (visit.status === "scheduled")
        return (
            <Button title="Concluir" kind="primary" icon="checkmark" onPress={() => completeVisit(visit)} />
        );
    const thanks = thanksDraft([visit]);
    return (
        visit.status === "completed" &&
        !openedStamp(thanks) && <SendButton draft={thanks} title="Agradecer pelo WhatsApp" />
    );
}

export default function AppointmentScreen({ navigation, route }) {
    const { id } = route.params;
    const { visit, sameDay, namedWith } = useVisit(id);
    const bookNext = useBookNext();
    const { now } = useSalonClock();
    if (!visit) return <GoneScreen title="Agendamento" record={visit} />;

    const isScheduled = visit.status === "scheduled";
    const charge = standingCharge(visit, namedWith);
    const actions = [
        visit.status === "completed" &&
            !visit.client.deletedAt && {
                title: "Agendar a próxima",
                icon: "calendar-outline",
                onPress: () => bookNext(visit),
            },
        isChargeable(visit) && {
            title: "Cobrar com Pix",
            icon: "qr-code-outline",
            onPress: () => chargeWithPix(visit),
        },
        isChargeable(visit) &&
            charge?.visits.length !== 1 && { title: "Marcar como pago", onPress: () => markPaid([visit]) },
        receivedOf(visit) > 0 && { title: "Desfazer pagamento", onPress: () => undoPayment(id) },
        isScheduled && { title: "Faltou", onPress: () => markMissed(visit) },
        isScheduled && { title: "Cancelar horário", onPress: () => cancelVisit(visit) },
        !isScheduled && { title: "Voltar para agendado", onPress: () => reopenVisit(visit) },
        {
            title: "Excluir",
            kind: "danger",
            onPress: async () => (await deleteVisit(visit)) && navigation.goBack(),
        },
    ].filter(Boolean);

    return (
        <StackScreen
            title="Agendamento"
            action={
                <IconButton
                    icon="create-outline"
                    label="Editar"
                    onPress={() => navigation.navigate("AppointmentForm", { visit })}
                />
            }
            footer={nextStep(visit)}
        >
            {/* A new status starts again at the top, where its message is offered. */}
            <Scroll key={visit.status}>
                <VisitFollowUps visit={visit} />
                {visit.status === "cancelled" &&
                    visit.start > toIso(now) &&
                    visit.cancelledBy !== "dayOff" && (
                        <Button
                            title="Oferecer este horário"
                            kind="chat"
                            icon="logo-whatsapp"
                            small
                            onPress={() => offerFreedTime([visit])}
                        />
                    )}
                <VisitSummary visit={visit} clash={findClash(visit, sameDay)} />
                <VisitMessages visit={visit} sameDay={sameDay} charge={charge} />
                <Row wrap>
                    {actions.map((action) => (
                        <Button key={action.title} small style={inRow.grow} {...action} />
                    ))}
                </Row>
            </Scroll>
        </StackScreen>
    );
}
