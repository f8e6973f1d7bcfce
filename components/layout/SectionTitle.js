import { colors } from "../../theme";
import AppText from "../AppText";

export default function SectionTitle(props) {
    return <AppText variant="heading" color={colors.accent} {...props} />;
}
