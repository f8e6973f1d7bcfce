import { colors } from "../theme";
import AppText from "./AppText";

/** Secondary text. */
export default function Note(props) {
    return <AppText variant="note" color={colors.quiet} {...props} />;
}
