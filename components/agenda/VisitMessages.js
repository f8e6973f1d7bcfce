import { StyleSheet } from "react-native";
import { chargeDraft } from "../../core/messaging/charges";
import { confirmationDraft, dayReminderDraft, reminderDraft, thanksDraft } from "../../core/messaging/drafts";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { isChargeable } from "../../core/payments";
import { holdsTime, isUpcoming } from "../../core/visits";
import { useSalonClock } from "../../store/clock";
import { offerMessages } from "../../store/offers";
import Row from "../layout/Row";
import SendButton from "../messages/SendButton";
import { StampCard } from "../messages/Stamp";
import Shortcut from "../Shortcut";

/** The messages that an appointment can send, and the stamps of those already opened. */
export default function VisitMessages({ visit, sameDay, charge }) {
    const clock = useSalonClock();
    const isScheduled = visit.status === "scheduled";
    const messages = [
        isScheduled && {
            label: "Enviar lembrete",
            draft: dayReminderDraft(visit, sameDay, clock),
            own: reminderDraft([visit], clock),
        },
        isScheduled && {
            label: "Enviar confirmação",
            draft: confirmationDraft(visit),
        },
        holdsTime(visit) &&
            !isUpcoming(visit, clock.now) && {
                label: "Enviar agradecimento",
                draft: thanksDraft([visit]),
            },
        isChargeable(visit) && {
            title: "Cobrança",
            label: "Enviar cobrança",
            draft: chargeDraft([visit]),
        },
    ].filter(Boolean);
    if (visit.client.deletedAt) return null;
    return (
        <>
            <Row wrap style={styles.shortcuts}>
                {messages.map(({ own: _own, ...send }) => (
                    <SendButton
                        key={send.label}
                        round
                        title={labelOf(send.draft)}
                        icon={kindOf(send.draft).icon}
                        {...send}
                    />
                ))}
                <Shortcut
                    isChat
                    icon="chatbubbles-outline"
                    title="Mensagem"
                    onPress={() => offerMessages(visit.clientId, visit.id)}
                />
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
