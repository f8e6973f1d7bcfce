// How the log shows under a message. The app can't know that she pressed send: only that she opened the chat.
import { stampWords } from "../../core/dateWords";
import { bareCodeDraft, isCharge } from "../../core/messaging/charges";
import { labelOf } from "../../core/messaging/kinds";
import { isStampOf, openedStamp } from "../../core/messaging/stamps";
import { formatMoney } from "../../core/money";
import { takeBack } from "../../store/messages/send";
import { markPaid } from "../../store/money/payments";
import { useSalonClock } from "../../store/runtime/clock";
import { colors } from "../../theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Note from "../Note";
import SendButton from "./SendButton";

function actWords({ skipped, isCopied }) {
    if (skipped) return "Você pulou";
    return isCopied ? "Você copiou o código" : "Você abriu o WhatsApp";
}

export function StampText({ message }) {
    const { zone, today } = useSalonClock();
    return (
        <Note color={message.skipped ? colors.quiet : colors.chatInk}>
            {actWords(message)} {stampWords(zone, message.sentAt, today)}
        </Note>
    );
}

export const TakeBackButton = ({ stamp }) => (
    <Button
        title={stamp.skipped ? "Voltar para a lista" : "Não enviei"}
        kind="plain"
        small
        onPress={() => takeBack(stamp)}
    />
);

/** The ways to repeat or correct a draft's `stamp`. */
export const StampActions = ({ stamp, draft }) => (
    <Row wrap>
        {!stamp.skipped && <SendButton draft={draft} title="Reenviar" small />}
        {!stamp.skipped && isCharge(draft) && (
            <SendButton draft={bareCodeDraft(draft)} title="Enviar só o código" small />
        )}
        <TakeBackButton stamp={stamp} />
    </Row>
);

/** A draft's `stamp`, with its actions. What stands under a charge agrees with that charge. */
export default function Stamp({ stamp, draft }) {
    return (
        <Column gap="xs">
            <StampText message={stamp} />
            {isCharge(draft) && (
                <Button
                    title={`Marcar como pago (${formatMoney(draft.amountCents)})`}
                    small
                    onPress={() => markPaid(draft.visits, draft.amountCents)}
                />
            )}
            <StampActions stamp={stamp} draft={draft} />
        </Column>
    );
}

/** The stamp under its kind's name; nothing until the chat has been opened. `resend` may name more than `draft`. */
export function StampCard({ draft, resend = draft }) {
    const stamp = openedStamp(draft);
    if (!isStampOf(draft, stamp)) return null;
    const label = labelOf(draft);
    return (
        <Card role="group" aria-label={label}>
            <AppText variant="strong">{label}</AppText>
            <Stamp stamp={stamp} draft={resend} />
        </Card>
    );
}

export function SendOrStamp({ draft, title = "Avisar pelo WhatsApp" }) {
    const stamp = openedStamp(draft);
    return stamp ? <Stamp stamp={stamp} draft={draft} /> : <SendButton draft={draft} title={title} small />;
}
