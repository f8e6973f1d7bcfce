import { formatMoney } from "../../core/money";
import { colors } from "../../theme";
import AppText from "../AppText";
import Row from "../layout/Row";

/** A name at the left and an amount at the right, in red when it is negative. */
export default function Figure({ name, cents, variant = "body" }) {
    return (
        <Row spread wrap accessible role="group" aria-label={`${name}: ${formatMoney(cents)}`}>
            <AppText variant={variant}>{name}</AppText>
            <AppText variant="strong" color={cents < 0 ? colors.danger : colors.text}>
                {formatMoney(cents)}
            </AppText>
        </Row>
    );
}
