import { Fragment } from "react";
import { StyleSheet, Text, View } from "react-native";
import { colors, fonts, inks, radius, shadow, space, tones } from "../../theme";
import AppText from "../AppText";
import Note from "../Note";
import Tappable from "../Tappable";
import { TEXT_SCALE, TIME_WIDTH } from "./measures";

const LINES = TEXT_SCALE > 1.2 ? 2 : 1;

/**
 * Two lines of the agenda, with the times down the left. `marks` are `{ words, tone }`, and go before the detail so that
 * they are the last to be cut. `action` is a separate control, which drops below the words when large text needs the room.
 */
export default function AgendaRow({ from, until, title, marks = [], detail, tone, action, onPress }) {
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
                    <Note numberOfLines={LINES} style={styles.words}>
                        {marks.map((mark) => (
                            <Fragment key={mark.words}>
                                <Text style={[styles.mark, inks[tones[mark.tone].ink]]}>{mark.words}</Text>
                                {" · "}
                            </Fragment>
                        ))}
                        {detail}
                    </Note>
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
    mark: { fontFamily: fonts.strong },
});
