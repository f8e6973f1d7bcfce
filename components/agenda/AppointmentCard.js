import { useNavigation } from "@react-navigation/native";
import { answerOf } from "../../core/answers";
import { hourWords } from "../../core/dateWords";
import { dayReminderDraft, reminderDraft } from "../../core/messaging/drafts";
import { openedStamp } from "../../core/messaging/stamps";
import { formatMoney } from "../../core/money";
import { isUpcoming, serviceWords } from "../../core/visits";
import { useSalonClock } from "../../store/clock";
import { statusTones, tones } from "../../theme";
import ItemCard from "../ItemCard";
import Row from "../layout/Row";
import SendButton from "../messages/SendButton";
import { StampText } from "../messages/Stamp";
import { ConfirmButton } from "./Answer";
import VisitTags from "./VisitTags";

export default function AppointmentCard({ visit, clash, sameDay }) {
    const navigation = useNavigation();
    const clock = useSalonClock();
    const [from, to] = [visit.start, visit.end].map((instant) => hourWords(clock.zone, instant));
    const isRemindable = isUpcoming(visit, clock.now) && !visit.client.deletedAt;
    const reminded = isRemindable && openedStamp(reminderDraft([visit], clock));
    const verb = reminded ? "Reenviar" : "Lembrar";
    return (
        <ItemCard
            title={`${from} · ${visit.client.name}`}
            detail={`${serviceWords(visit)} · até ${to} · ${formatMoney(visit.priceCents)}`}
            tags={<VisitTags visit={visit} clash={clash} isReminded={reminded} />}
            tone={tones[statusTones[visit.status]]}
            action={
                isRemindable && (
                    <SendButton
                        round
                        draft={dayReminderDraft(visit, sameDay, clock)}
                        title={verb}
                        label={`${verb}: ${visit.client.name}, ${from}`}
                    />
                )
            }
            onPress={() => navigation.navigate("Appointment", { id: visit.id })}
        >
            {reminded && answerOf(visit) === null && (
                <Row spread wrap>
                    <StampText message={reminded} />
                    <ConfirmButton visits={[visit]} />
                </Row>
            )}
        </ItemCard>
    );
}
