import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { composeMessage, holeIn } from "../../core/messaging/compose";
import { shortNameOf } from "../../core/messaging/greeting";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { useOffers } from "../../store/messages/offers";
import { sendMessage, useSalon } from "../../store/messages/send";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Row, { inRow } from "../layout/Row";
import { ChatText, DraftBubble } from "../messages/ChatBubble";
import Tappable from "../Tappable";
import SheetFrame from "./SheetFrame";

const nameOf = (draft) => labelOf(draft.template ?? draft);

const keyOf = (draft) => draft.template?.id ?? draft.kind;

const Heading = ({ draft }) => (
    <Row>
        <Icon name={kindOf(draft).icon} size={20} color={colors.chatInk} />
        <AppText variant="strong" color={colors.chatInk} style={inRow.fill}>
            {nameOf(draft)}
        </AppText>
    </Row>
);

function LikelyOffer({ draft, onSend }) {
    const salon = useSalon();
    return (
        <Tappable style={styles.likely} onPress={() => onSend(draft)}>
            <Heading draft={draft} />
            <ChatText text={holeIn(draft, salon) ?? composeMessage(draft, salon, { isFolded: true })} small />
        </Tappable>
    );
}

/** One line, which sends. Its words are made only when she asks to see them. */
function OtherOffer({ draft, onSend }) {
    const [isOpen, setOpen] = useState(false);
    return (
        <View style={styles.other}>
            <Row>
                <Tappable style={inRow.fill} onPress={() => onSend(draft)}>
                    <Heading draft={draft} />
                </Tappable>
                {draft.kind !== "chat" && (
                    <IconButton
                        icon={isOpen ? "eye-off-outline" : "eye-outline"}
                        label={`Ver o texto de ${nameOf(draft)}`}
                        aria-expanded={isOpen}
                        onPress={() => setOpen(!isOpen)}
                    />
                )}
            </Row>
            {isOpen && <DraftBubble draft={draft} />}
        </View>
    );
}

/** "Mensagem": one tap on any of these opens the client's chat with it. */
export default function MessagesSheet({ answer, ...place }) {
    const offers = useOffers(place);
    if (!offers) return offers === null && <SheetFrame title="Este registro foi excluído" answer={answer} />;
    const send = async (draft) => (await sendMessage(draft)) && answer(true);
    return (
        <SheetFrame title={`Mensagem para ${shortNameOf(offers.client)}`} answer={answer}>
            {offers.likely.map((draft) => (
                <LikelyOffer key={keyOf(draft)} draft={draft} onSend={send} />
            ))}
            <View>
                {offers.others.map((draft) => (
                    <OtherOffer key={keyOf(draft)} draft={draft} onSend={send} />
                ))}
            </View>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    likely: {
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        backgroundColor: colors.chat,
    },
    other: { borderTopWidth: 1, borderTopColor: colors.line },
});
