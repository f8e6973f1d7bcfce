import { StyleSheet } from "react-native";
import { chargeDraft } from "../../core/messaging/charges";
import { confirmationDraft, dayReminderDraft, reminderDraft, thanksDraft } from "../../core/messaging/drafts";
import { isChargeable } from "../../core/payments";
import { holdsTime, isUpcoming } from "../../core/visits";
import { useSalonClock } from "../../store/clock";
import Row from "../layout/Row";
import SendButton from "../messages/SendButton";
import { StampCard } from "../messages/Stamp";

/** The messages that an appointment can send, and the stamps of those already opened. */
export default function VisitMessages({ visit, sameDay, charge }) {
    const clock = useSalonClock();
    const isScheduled = visit.status === "scheduled";
    const messages = [
        isScheduled && {
            title: "Lembrete",
            label: "Enviar lembrete",
            icon: "alarm-outline",
            draft: dayReminderDraft(visit, sameDay, clock),
            own: reminderDraft([visit], clock),
        },
        isScheduled && {
            title: "Confirmação",
            label: "Enviar confirmação",
            icon: "checkmark-done",
            draft: confirmationDraft(visit),
        },
        holdsTime(visit) &&
            !isUpcoming(visit, clock.now) && {
                title: "Agradecimento",
                label: "Enviar agradecimento",
                icon: "heart-outline",
                draft: thanksDraft([visit]),
            },
        isChargeable(visit) && {
            title: "Cobrança",
            label: "Enviar cobrança",
            icon: "cash-outline",
            draft: chargeDraft([visit]),
        },
    ].filter(Boolean);
    if (messages.length === 0 || visit.client.deletedAt) return null;
    return (
        <>
            <Row wrap style={styles.shortcuts}>
                {messages.map(({ own: _own, ...send }) => (
                    <SendButton key={send.label} round {...send} />
                ))}
            </Row>
            {messages.map(({ label, draft, own = draft }) => (
                <StampCard key={label} draft={own} resend={draft} />
            ))}
            {charge && <StampCard draft={charge} />}
        </>
    );
}

const styles = StyleSheet.create({
    shortcuts: { justifyContent: "space-around", columnGap: 0 },
});
