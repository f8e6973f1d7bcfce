import { useNavigation } from "@react-navigation/native";
import { useState, memo } from "react";
import { StyleSheet } from "react-native";
import { isCharge } from "../../core/messaging/charges";
import { isNotice } from "../../core/messaging/heard";
import { kindOf } from "../../core/messaging/kinds";
import { capitalize } from "../../core/text";
import { stopCallingBack } from "../../store/clients/clients";
import { skipMessages } from "../../store/messages/send";
import { markPaid } from "../../store/money/payments";
import { useSalonClock } from "../../store/runtime/clock";
import { space } from "../../theme";
import { AnswerButtons } from "../agenda/Answer";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import { openScreen } from "../salonNavigation";
import Tappable from "../Tappable";
import { DraftBubble } from "./ChatBubble";
import GreetingPrompt from "./GreetingPrompt";
import SendButton from "./SendButton";
import Stamp from "./Stamp";

function Actions({ draft }) {
    const [skip, spoken] = isNotice(draft) ? ["Já sabe", "Já sabe:"] : ["Pular", "Pular"];
    return (
        <>
            <Button
                title={skip}
                label={`${spoken} ${draft.client.name}`}
                kind="plain"
                small
                onPress={() => skipMessages([draft])}
            />
            <GreetingPrompt client={draft.client} />
            {draft.kind === "call_back" && (
                <Button
                    title="Não chamar mais"
                    kind="plain"
                    small
                    onPress={() => stopCallingBack(draft.client)}
                />
            )}
            {isCharge(draft) && (
                <Button title="Marcar como pago" small onPress={() => markPaid(draft.visits)} />
            )}
        </>
    );
}

/** The way to the visit that a row is about, or else to its client. */
function Source({ draft: { visits, client } }) {
    const navigation = useNavigation();
    const visit = visits.find(({ clientId }) => clientId);
    const [title, screen, id] = visit
        ? ["Ver horário", "Appointment", visit.id]
        : ["Ver cliente", "Client", client.id];
    return (
        id && <Button title={title} kind="plain" small onPress={() => navigation.navigate(screen, { id })} />
    );
}

/**
 * One row of Para enviar. "Enviar" is at its top, so the next row's lands where her thumb already is.
 * The row that `isNext` shows its words; the others open on a tap. `toAnswer` are the visits whose answer she can note here.
 */
function DueCard({ draft, stamp, isNext, toAnswer }) {
    const clock = useSalonClock();
    const [isTappedOpen, setOpen] = useState(false);
    const { name, phone } = draft.client;
    const isOpen = isNext || isTappedOpen;
    const isDue = !stamp && !toAnswer;
    return (
        <Card role="group" aria-label={name} style={styles.card}>
            <Row style={styles.top}>
                <Tappable style={inRow.fill} aria-expanded={isOpen} onPress={() => setOpen(!isTappedOpen)}>
                    <AppText variant="strong" numberOfLines={isOpen ? 2 : 1}>
                        {name}
                    </AppText>
                    <Note>
                        {capitalize(kindOf(draft).why(draft, clock))}
                        {phone ? "" : " · sem telefone"}
                    </Note>
                </Tappable>
                {isDue && <SendButton draft={draft} title="Enviar" label={`Enviar para ${name}`} small />}
            </Row>
            {isOpen && (isDue || stamp?.skipped === false) && <DraftBubble draft={draft} />}
            {toAnswer && <AnswerButtons visits={toAnswer} />}
            {stamp && (isOpen || !toAnswer) && <Stamp stamp={stamp} draft={draft} />}
            {isOpen && (
                <Row wrap>
                    {isDue && <Actions draft={draft} />}
                    {draft.kind === "vacancy" && (
                        <Button
                            title="Agendar"
                            kind="plain"
                            small
                            onPress={() => openScreen("AppointmentForm", draft.visits[0])}
                        />
                    )}
                    <Source draft={draft} />
                </Row>
            )}
        </Card>
    );
}

export default memo(DueCard);

const styles = StyleSheet.create({
    card: { gap: space.xs, paddingVertical: space.sm },
    top: { alignItems: "flex-start" },
});
