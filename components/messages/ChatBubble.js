import { StyleSheet, Text, View } from "react-native";
import { styledRuns } from "../../core/messaging/whatsappMarks";
import { colors, radius, space } from "../../theme";

/** A message as WhatsApp will draw it, in the phone's own typeface. */
export default function ChatBubble({ text, label }) {
    return (
        <View style={styles.bubble} role={label && "group"} aria-label={label}>
            <Text style={styles.text}>
                {styledRuns(text).map((run, index) => (
                    <Text key={index} style={run.styles.map((name) => styles[name])}>
                        {run.text}
                    </Text>
                ))}
            </Text>
        </View>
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
    bold: { fontWeight: "bold" },
    italic: { fontStyle: "italic" },
    strike: { textDecorationLine: "line-through" },
});
