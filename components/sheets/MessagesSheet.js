import { StyleSheet } from "react-native";
import { composeMessage, holeIn } from "../../core/messaging/compose";
import { shortNameOf } from "../../core/messaging/greeting";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { useOffers } from "../../store/messages/offers";
import { sendMessage, useSalon } from "../../store/messages/send";
import { colors, radius, space, tones } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Row, { inRow } from "../layout/Row";
import { ChatText } from "../messages/ChatBubble";
import Note from "../Note";
import Tappable from "../Tappable";
import SheetFrame from "./SheetFrame";

function Offer({ draft, onSent }) {
    const salon = useSalon();
    const hole = holeIn(draft, salon);
    const words = hole ?? composeMessage(draft, salon, { isFolded: true });
    const name = labelOf(draft.template ?? draft);
    return (
        <Tappable
            style={[styles.offer, hole && styles.unusable]}
            onPress={async () => (await sendMessage(draft)) && onSent()}
        >
            <Row>
                <Icon name={kindOf(draft).icon} size={20} color={hole ? colors.quiet : colors.chatInk} />
                <AppText variant="strong" color={hole ? colors.quiet : colors.chatInk} style={inRow.fill}>
                    {name}
                </AppText>
            </Row>
            {hole ? <Note>{hole}</Note> : words !== "" && <ChatText text={words} small />}
        </Tappable>
    );
}

/** "Mensagem": one tap on any of these opens the client's chat with it. */
export default function MessagesSheet({ answer, ...place }) {
    const drafts = useOffers(place);
    if (!drafts) return null;
    const title =
        drafts.length > 0 ? `Mensagem para ${shortNameOf(drafts[0].client)}` : "Este registro foi excluído";
    return (
        <SheetFrame title={title} answer={answer}>
            {drafts.map((draft) => (
                <Offer key={draft.template?.id ?? draft.kind} draft={draft} onSent={() => answer(true)} />
            ))}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    offer: {
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        backgroundColor: colors.chat,
    },
    unusable: { backgroundColor: tones.neutral.ground },
});
