import { StyleSheet, Text, View } from "react-native";
import { colors, fonts, radius, shadow, space, tones } from "../../theme";
import AppText from "../AppText";
import Note from "../Note";
import Tappable from "../Tappable";
import { TEXT_SCALE, TIME_WIDTH } from "./measures";

const LINES = TEXT_SCALE > 1.2 ? 2 : 1;

/**
 * Two lines of the agenda, with the times down the left. `marks` are `{ words, tone }`. They and the `amount` wrap, and
 * only the `detail` is ever cut. `action` is a separate control, which drops below the words when large text needs the room.
 */
export default function AgendaRow({ from, until, title, marks = [], detail, amount, tone, action, onPress }) {
    return (
        <View style={[styles.row, { borderLeftColor: tones[tone].bar }]}>
            <Tappable style={styles.body} onPress={onPress}>
                <View style={styles.line}>
                    <AppText variant="strong" color={colors.accent} style={styles.time}>
                        {from}
                        <Text style={styles.spokenOnly}> · </Text>
                    </AppText>
                    <AppText variant="strong" numberOfLines={LINES} style={styles.words}>
                        {title}
                    </AppText>
                </View>
                <View style={styles.line}>
                    <AppText variant="caption" color={colors.quiet} style={[styles.time, styles.until]}>
                        {until}
                    </AppText>
                    <View style={[styles.words, styles.facts]}>
                        {marks.map((mark, index) => (
                            <Note key={mark.words} color={tones[mark.tone].ink} style={styles.mark}>
                                {index < marks.length - 1 ? `${mark.words} ·` : mark.words}
                            </Note>
                        ))}
                        <Note numberOfLines={LINES} style={styles.detail}>
                            {detail}
                        </Note>
                        {amount && <Note>{amount}</Note>}
                    </View>
                </View>
            </Tappable>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        columnGap: space.xs,
        padding: 2,
        paddingLeft: space.sm,
        borderLeftWidth: 4,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    body: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
    line: { flexDirection: "row", alignItems: "baseline" },
    time: { minWidth: TIME_WIDTH, flexShrink: 0 },
    until: { paddingRight: space.xs, fontFamily: fonts.regular },
    // The column parts the time from the name for the eye; a screen reader needs the pause.
    spokenOnly: { color: "transparent" },
    words: { flex: 1 },
    facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, paddingRight: 2 },
    mark: { fontFamily: fonts.strong, maxWidth: "100%" },
    detail: { flexGrow: 1, flexShrink: 1, flexBasis: 36 },
});
