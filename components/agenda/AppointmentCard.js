import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { isLeftOpen } from "../../core/agenda";
import { answerOf, isExpected } from "../../core/answers";
import { hourWords } from "../../core/dateWords";
import { dayReminderDraft, remindedWith, reminderDraft } from "../../core/messaging/drafts";
import { openedStamp } from "../../core/messaging/stamps";
import { formatMoney } from "../../core/money";
import { isUpcoming, serviceWords } from "../../core/visits";
import { completeVisit, withVisit } from "../../store/agenda/appointments";
import { useSalonClock } from "../../store/runtime/clock";
import { statusTones } from "../../theme";
import Button from "../Button";
import SendButton from "../messages/SendButton";
import AgendaRow from "./AgendaRow";
import { ConfirmButton } from "./Answer";
import { agenda } from "./measures";
import { visitMarks } from "./visitMarks";

/** A visit's row, with its one next step: remind, note the answer, or finish. */
function AppointmentCard({ visit, clash, isBlocked, sameDay }) {
    const navigation = useNavigation();
    const clock = useSalonClock();
    const [from, to] = [visit.start, visit.end].map((instant) => hourWords(clock.zone, instant));
    const isAhead = isUpcoming(visit, clock.now);
    const isRemindable = isExpected(visit, clock.now) && !visit.client.deletedAt;
    const isReminded = isRemindable && Boolean(openedStamp(reminderDraft([visit], clock)));

    function nextStep() {
        const look = { small: true, style: [agenda.stacked, styles.action] };
        const named = (title) => ({ ...look, title, label: `${title}: ${visit.client.name}, ${from}` });
        if (visit.status === "scheduled" && !isAhead)
            return (
                <Button {...named("Concluir")} icon="checkmark-done" onPress={() => completeVisit(visit)} />
            );
        if (isReminded)
            return (
                answerOf(visit) === null && (
                    <ConfirmButton visits={remindedWith(visit, sameDay, clock)} {...look} />
                )
            );
        return (
            isRemindable && (
                <SendButton {...named("Lembrar")} draft={dayReminderDraft(visit, sameDay, clock)} />
            )
        );
    }

    return (
        <AgendaRow
            from={from}
            until={`até ${to}`}
            title={visit.client.name}
            marks={visitMarks({
                visit,
                now: clock.now,
                clash,
                isBlocked,
                isReminded,
                isOpen: isLeftOpen(visit, clock.now),
            })}
            detail={serviceWords(visit)}
            amount={formatMoney(visit.priceCents)}
            tone={clash ? "danger" : statusTones[visit.status]}
            action={nextStep()}
            onPress={() => withVisit(visit.id, () => navigation.navigate("Appointment", { id: visit.id }))}
        />
    );
}

export default memo(AppointmentCard);

const styles = StyleSheet.create({
    action: { minWidth: 82 },
});
