import { StyleSheet, View } from "react-native";
import { hourWords } from "../../core/dateWords";
import { useSalonClock } from "../../store/runtime/clock";
import { colors, space } from "../../theme";
import AppText from "../AppText";
import Row from "../layout/Row";

/** Parts what is over from what is under way or still to come. */
export default function NowMark() {
    const { zone, now } = useSalonClock();
    return (
        <Row style={styles.mark}>
            <AppText variant="caption" color={colors.accent}>
                Agora, {hourWords(zone, now)}
            </AppText>
            <View style={styles.line} />
        </Row>
    );
}

const styles = StyleSheet.create({
    mark: { paddingHorizontal: space.sm },
    line: { flex: 1, height: 2, backgroundColor: colors.primaryDeep },
});
