import Ionicons from "@expo/vector-icons/Ionicons";
import { colors, size as sizes } from "../theme";

/** Always decorative: the control around it carries the label. */
export default function Icon({ name, size = sizes.icon, color = colors.accent }) {
    return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
