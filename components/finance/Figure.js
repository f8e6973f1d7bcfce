import { StyleSheet } from "react-native";
import { formatMoney } from "../../core/money";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Row from "../layout/Row";

/** A name at the left and an amount at the right, in red when it is negative. With `leads`, the amount is large. */
export default function Figure({ name, cents, leads }) {
    return (
        <Row
            spread
            wrap
            accessible
            role="group"
            aria-label={`${name}: ${formatMoney(cents)}`}
            style={leads && styles.lead}
        >
            <AppText variant={leads ? "strong" : "body"} color={leads ? colors.accent : colors.text}>
                {name}
            </AppText>
            <AppText
                variant="strong"
                color={cents < 0 ? colors.danger : colors.text}
                maxFontSizeMultiplier={leads ? 1.2 : 2}
                centered={leads}
                style={leads && styles.large}
            >
                {formatMoney(cents)}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    lead: {
        flexDirection: "column",
        flexWrap: "nowrap",
        gap: 0,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: colors.tint,
    },
    large: { fontSize: 28, lineHeight: 36 },
});
