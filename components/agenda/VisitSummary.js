import { useNavigation } from "@react-navigation/native";
import { nearDateWords, spanWords } from "../../core/dateWords";
import { remindedWith } from "../../core/messaging/drafts";
import { formatMoney } from "../../core/money";
import { isOwing, paymentWords } from "../../core/payments";
import { phoneWords } from "../../core/phone";
import { capitalize } from "../../core/text";
import { dateIn } from "../../core/time";
import { findClash, isUpcoming, NAMELESS, serviceWords } from "../../core/visits";
import { useSalonClock } from "../../store/runtime/clock";
import { statusTones, tones } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import ItemCard from "../ItemCard";
import Row from "../layout/Row";
import Note from "../Note";
import Notice from "../Notice";
import OtherNotes from "../OtherNotes";
import Tag from "../Tag";
import { AnswerButtons } from "./Answer";
import VisitTags from "./VisitTags";

export default function VisitSummary({ visit, sameDay }) {
    const clash = findClash(visit, sameDay);
    const navigation = useNavigation();
    const { zone, today, now } = useSalonClock();
    const { id, name, phone, notes, deletedAt } = visit.client;
    const isDeleted = deletedAt && id !== NAMELESS.id;
    return (
        <ItemCard
            title={name}
            detail={deletedAt ? isDeleted && "Cadastro excluído" : phoneWords(phone)}
            tone={tones[statusTones[visit.status]]}
            action={
                !deletedAt && (
                    <IconButton
                        icon="person-circle-outline"
                        label="Ver cliente"
                        onPress={() => navigation.navigate("Client", { id })}
                    />
                )
            }
        >
            <AppText variant="heading">
                {capitalize(nearDateWords(dateIn(zone, visit.start), today))}, {spanWords(zone, visit)}
            </AppText>
            <AppText>
                {serviceWords(visit)} · {formatMoney(visit.priceCents)}
            </AppText>
            <Row wrap>
                <VisitTags visit={visit} clash={clash} />
                {visit.seriesId && <Tag tone="neutral">Horário fixo</Tag>}
                {!isOwing(visit) && visit.heldCents === 0 && (
                    <Tag tone="neutral">{paymentWords(visit, now)}</Tag>
                )}
            </Row>
            <Notice text={notes && `Observações do cadastro: ${notes}`} />
            {Boolean(visit.notes) && <Note>{visit.notes}</Note>}
            <OtherNotes record={visit} />
            {isDeleted && (
                <Button
                    title="Cadastrar de novo"
                    icon="person-add-outline"
                    small
                    onPress={() => navigation.navigate("ClientForm", { former: visit.client })}
                />
            )}
            {isUpcoming(visit, now) && !deletedAt && (
                <AnswerButtons visits={[visit]} reminded={remindedWith(visit, sameDay, { zone, now })} />
            )}
        </ItemCard>
    );
}
