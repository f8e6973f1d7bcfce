import { StyleSheet } from "react-native";
import { formatMoney } from "../../core/money";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";

const readAsOne = (name, cents) => ({
    accessible: true,
    role: "group",
    "aria-label": `${name}: ${formatMoney(cents)}`,
});

/** A name at the left and an amount at the right, in red when it is negative. With `leads`, the amount is large. */
export default function Figure({ name, cents, leads }) {
    return (
        <Row spread wrap {...readAsOne(name, cents)} style={leads && styles.lead}>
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

/** A part of the Figure above it. */
export const FigurePart = ({ name, cents }) => (
    <Row {...readAsOne(name, cents)} style={styles.part}>
        <Note style={inRow.fill}>{name}</Note>
        <Note>{formatMoney(cents)}</Note>
    </Row>
);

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
    part: { paddingLeft: space.md },
});
