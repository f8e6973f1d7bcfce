import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { isCharge } from "../../core/messaging/charges";
import { composeMessage, holeIn } from "../../core/messaging/compose";
import { styledRuns } from "../../core/messaging/whatsappMarks";
import { useSalon } from "../../store/messages/send";
import { colors, radius, space } from "../../theme";
import Notice from "../Notice";
import Tappable from "../Tappable";
import { unbroken } from "../unbroken";

/** A message's words as WhatsApp will draw them, in the phone's own typeface. */
export const ChatText = ({ text, small }) => (
    <Text style={[styles.text, small && styles.small]} maxFontSizeMultiplier={2}>
        {styledRuns(text).map((run, index) => (
            <Text key={index} style={run.styles.map((name) => styles[name])}>
                {unbroken(run.text)}
            </Text>
        ))}
    </Text>
);

export default function ChatBubble({ text, label, small }) {
    return (
        <View style={styles.bubble} role={label && "group"} aria-label={label}>
            <ChatText text={text} small={small} />
        </View>
    );
}

/** What a draft would send, or why it can't be sent. A charge's code and link stay folded until she asks. */
export function DraftBubble({ draft }) {
    const salon = useSalon();
    const [isFolded, setFolded] = useState(true);
    const hole = holeIn(draft, salon);
    if (hole) return <Notice text={hole} />;
    const bubble = <ChatBubble text={composeMessage(draft, salon, { isFolded })} />;
    return isCharge(draft) ? (
        <Tappable aria-expanded={!isFolded} onPress={() => setFolded(!isFolded)}>
            {bubble}
        </Tappable>
    ) : (
        bubble
    );
}

const styles = StyleSheet.create({
    bubble: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        borderTopRightRadius: 2,
        backgroundColor: colors.chat,
    },
    text: { fontSize: 15, lineHeight: 21, color: colors.text },
    small: { fontSize: 14, lineHeight: 19 },
    bold: { fontWeight: "bold" },
    italic: { fontStyle: "italic" },
    strike: { textDecorationLine: "line-through" },
});
