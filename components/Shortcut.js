import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, size, space } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** A circle with its caption below. `isChat` paints it WhatsApp's green. */
export default function Shortcut({ icon, title, isChat, ...props }) {
    return (
        <Tappable style={styles.shortcut} {...props}>
            <View style={[styles.circle, isChat && styles.chat]}>
                <Icon name={icon} color={isChat ? colors.chatInk : colors.accent} />
            </View>
            <AppText variant="caption">{title}</AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    shortcut: { alignItems: "center", gap: space.xs },
    circle: {
        width: size.control,
        height: size.control,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    chat: { backgroundColor: colors.chat },
});
